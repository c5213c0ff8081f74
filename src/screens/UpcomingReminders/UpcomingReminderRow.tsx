import Bell from 'lucide-react-native/icons/bell';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Glyph } from '@/components/atoms/Icon';
import { Pill } from '@/components/atoms/Pill';
import { EVENT_KIND_GLYPHS } from '@/components/glyphs';
import { RowContent } from '@/components/molecules/RowContent';
import { formatTime } from '@/domain/format/times';
import type { Reminder } from '@/domain/reminders/reminder';
import { getTime } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { selectUpcomingEvents, selectUses24HourClock } from '@/store/selectors';

const KIND_GLYPHS: Record<Reminder['kind'], Glyph> = {
  daily: { color: 'success', icon: Phone },
  deadline: { color: 'warning', icon: Bell },
};

const REPEAT_LABELS = { daily: 'Daily', weekly: 'Weekly' };

export function UpcomingReminderRow({
  reminder: { body, eventId, fireAt, kind, repeat, title },
}: {
  reminder: Reminder;
}): ReactNode {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const eventKind = useAppSelector(
    (state) =>
      selectUpcomingEvents(state).find(({ id }) => id === eventId)?.kind,
  );
  return (
    <View accessible role="listitem">
      <RowContent
        accessory={
          repeat && <Pill icon={Repeat} label={REPEAT_LABELS[repeat]} />
        }
        caption={`${title}\n${body}`}
        glyph={eventKind ? EVENT_KIND_GLYPHS[eventKind] : KIND_GLYPHS[kind]}
        title={formatTime(getTime(fireAt), uses24HourClock)}
      />
    </View>
  );
}
