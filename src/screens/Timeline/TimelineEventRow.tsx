import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '@/components/atoms/Icon';
import { Pill } from '@/components/atoms/Pill';
import { EVENT_KIND_GLYPHS, EVENT_STATUS_GLYPHS } from '@/components/glyphs';
import { EventRow } from '@/components/organisms/EventRow';
import { isUnanswered, UNANSWERED_LABEL } from '@/domain/events/unanswered';
import { formatDayCountdown } from '@/domain/format/times';
import { getStatusLabel, type EventRecord } from '@/domain/records/event';
import { getDate, type LocalDateTime } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { selectLastOccurrenceIds } from '@/store/eventSelectors';
import { selectClock, selectUpcomingEvents } from '@/store/selectors';

function getPillProps(
  event: EventRecord,
  now: LocalDateTime,
  isNext: boolean,
): ComponentProps<typeof Pill> | null {
  const glyph = EVENT_STATUS_GLYPHS[event.status];
  if (event.status !== 'scheduled') {
    return { ...glyph, label: getStatusLabel(event.status, event.kind) };
  }
  if (isUnanswered(event, now)) {
    return { ...glyph, label: UNANSWERED_LABEL };
  }
  return isNext
    ? {
        color: EVENT_KIND_GLYPHS[event.kind].color,
        label: formatDayCountdown(getDate(event.startsAt), getDate(now)),
      }
    : null;
}

export function TimelineEventRow({ event }: { event: EventRecord }): ReactNode {
  const navigation = useNavigation();
  const { now, uses24HourClock } = useAppSelector(selectClock);
  const isNext = useAppSelector(
    (state) => selectUpcomingEvents(state)[0] === event,
  );
  const isLastOccurrence = useAppSelector((state) =>
    selectLastOccurrenceIds(state).has(event.id),
  );
  const pillProps = getPillProps(event, now, isNext);
  const repeats = event.seriesId !== null && !isLastOccurrence;
  return (
    <EventRow
      accessory={pillProps && <Pill {...pillProps} />}
      accessoryLabel={pillProps?.label ?? (repeats ? 'Repeats' : undefined)}
      control={
        repeats && !pillProps ? <Icon icon={Repeat} size={18} /> : undefined
      }
      event={event}
      isLastOccurrence={isLastOccurrence}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
      today={getDate(now)}
      uses24HourClock={uses24HourClock}
    />
  );
}
