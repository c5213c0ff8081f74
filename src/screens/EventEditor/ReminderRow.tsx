import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { SPACING } from '@/assets/theme/layout';
import { Stack } from '@/components/atoms/Stack';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import type { EventTiming } from '@/domain/reminders/eventTriggers';
import { describeEventReminders } from '@/domain/reminders/summaries';
import { useAppSelector } from '@/hooks/store';
import { selectAreNotificationsOff } from '@/store/reminders/selectors';
import { selectClock, selectSettings } from '@/store/selectors';

import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';

interface Props {
  /** Null while the date or the time is invalid. */
  event: EventTiming | null;
  onChange: (value: boolean) => void;
  value: boolean;
}

export function ReminderRow({ event, onChange, value }: Props): ReactNode {
  const clock = useAppSelector(selectClock);
  const settings = useAppSelector(selectSettings);
  const isBlocked = useAppSelector(selectAreNotificationsOff) && value;

  function getCaption(): string | undefined {
    if (!value) {
      return 'No reminders for this event';
    }
    if (isBlocked) {
      return undefined;
    }
    return event === null
      ? 'Enter the date and time first'
      : describeEventReminders(event, settings, clock);
  }

  return (
    <Stack style={isBlocked && { paddingBottom: SPACING.md }}>
      <SwitchRow
        caption={getCaption()}
        glyph={{ color: 'accent', icon: value && !isBlocked ? Bell : BellOff }}
        onChange={onChange}
        title="Remind me"
        value={value}
      />
      {isBlocked && <ReminderProblemNotice />}
    </Stack>
  );
}
