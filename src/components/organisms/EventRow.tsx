import type { ReactNode } from 'react';

import { formatDateTime } from '@/domain/format/times';
import type { EventRecord } from '@/domain/records/event';
import type { LocalDate } from '@/domain/time/localDate';

import { EVENT_KIND_GLYPHS } from '../glyphs';
import { ListRow } from '../molecules/ListRow';

interface Props {
  accessory?: ReactNode;
  accessoryLabel?: string;
  control?: ReactNode;
  event: EventRecord;
  isLastOccurrence: boolean;
  onPress: () => void;
  today: LocalDate;
  uses24HourClock: boolean;
}

export function EventRow({
  event,
  isLastOccurrence,
  today,
  uses24HourClock,
  ...rowProps
}: Props): ReactNode {
  const start = formatDateTime(event.startsAt, today, uses24HourClock);
  return (
    <ListRow
      {...rowProps}
      caption={isLastOccurrence ? `${start} · Last in the series` : start}
      glyph={EVENT_KIND_GLYPHS[event.kind]}
      title={event.title}
    />
  );
}
