import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { Footnote } from '@/components/molecules/Footnote';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { StackScreen } from '@/components/templates/StackScreen';
import { formatWeekdays } from '@/domain/format/dates';
import { ALL_CLEAR_LABEL } from '@/domain/reminders/reminder';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import { selectCallWeekdays, selectSettings } from '@/store/selectors';

import { DailyReminderSwitch } from '../Reminders/DailyReminderSwitch';
import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';
import { TimeSettingRow } from '../Reminders/TimeSettingRow';
import { useSaveReminderSettings } from '../Reminders/useSaveReminderSettings';

export function DailyReminderScreen({
  navigation,
}: RootScreenProps<'DailyReminder'>): ReactNode {
  const saveSettings = useSaveReminderSettings();
  const { appLockOn, dailyReminderOn, secondReminderOn } =
    useAppSelector(selectSettings);
  const weekdays = useAppSelector(selectCallWeekdays);
  const hasSecondReminder = dailyReminderOn && secondReminderOn;
  return (
    <StackScreen onBack={() => navigation.goBack()} title="Call reminders">
      {dailyReminderOn && <ReminderProblemNotice />}
      <RowGroup>
        <DailyReminderSwitch />
        <TimeSettingRow
          hint="Pick a time when the test line is open."
          name="dailyReminderTime"
          title="Reminder time"
        />
        <ListRow
          caption={weekdays.length === 0 ? 'None' : formatWeekdays(weekdays)}
          glyph={{ color: 'teal', icon: CalendarDays }}
          onPress={() => navigation.navigate('ProfileEditor')}
          title="Call days"
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          caption={
            dailyReminderOn
              ? 'Only if the day’s call is not logged yet'
              : 'Turn on the daily reminder first'
          }
          disabled={!dailyReminderOn}
          glyph={{ color: 'warning', icon: BellPlus }}
          onChange={(isOn) => saveSettings({ secondReminderOn: isOn }, isOn)}
          title="Second reminder"
          value={hasSecondReminder}
        />
        {hasSecondReminder && (
          <TimeSettingRow
            hint="Leave yourself time to call and get there."
            name="secondReminderTime"
            title="Second reminder time"
          />
        )}
      </RowGroup>
      <Footnote>
        {appLockOn
          ? 'The app lock is on, so you log each call in the app.'
          : `No test today? Choose “${ALL_CLEAR_LABEL}” on the reminder to log it without opening the app.`}
      </Footnote>
    </StackScreen>
  );
}
