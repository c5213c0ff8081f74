import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/molecules/SwitchRow';
import { describeDailyReminder } from '@/domain/reminders/summaries';
import { useAppSelector } from '@/hooks/store';
import {
  selectCallWeekdays,
  selectSettings,
  selectUses24HourClock,
} from '@/store/selectors';

import { useSaveReminderSettings } from './useSaveReminderSettings';

export function DailyReminderSwitch(): ReactNode {
  const saveSettings = useSaveReminderSettings();
  const { dailyReminderOn, dailyReminderTime } = useAppSelector(selectSettings);
  const weekdays = useAppSelector(selectCallWeekdays);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  return (
    <SwitchRow
      caption={
        dailyReminderOn
          ? describeDailyReminder(weekdays, dailyReminderTime, uses24HourClock)
          : 'Off'
      }
      glyph={{ color: 'success', icon: Phone }}
      onChange={(isOn) => saveSettings({ dailyReminderOn: isOn }, isOn)}
      title="Daily call reminder"
      value={dailyReminderOn}
    />
  );
}
