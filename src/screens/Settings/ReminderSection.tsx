import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ClockIcon from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { formatTime } from '@/domain/format/times';
import { describeOffsets } from '@/domain/reminders/summaries';
import { useAppSelector } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import {
  selectAreNotificationsOff,
  selectExpectsReminders,
} from '@/store/reminders/selectors';
import { selectSettings, selectUses24HourClock } from '@/store/selectors';
import { updateSettings } from '@/store/slices/settings';

import { DailyReminderSwitch } from '../Reminders/DailyReminderSwitch';
import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';

export function ReminderSection(): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const settings = useAppSelector(selectSettings);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const showsProblem = useAppSelector(
    (state) =>
      selectAreNotificationsOff(state) || selectExpectsReminders(state),
  );
  const firstTime = formatTime(settings.dailyReminderTime, uses24HourClock);
  const secondTime = formatTime(settings.secondReminderTime, uses24HourClock);
  return (
    <Section title="Reminders">
      {showsProblem && <ReminderProblemNotice />}
      <RowGroup>
        <DailyReminderSwitch />
        {settings.dailyReminderOn && (
          <ListRow
            caption={
              settings.secondReminderOn
                ? `${firstTime}, again at ${secondTime}`
                : `${firstTime}, no second reminder`
            }
            glyph={{ color: 'accent', icon: ClockIcon }}
            onPress={() => navigation.navigate('DailyReminder')}
            title="Call reminder times"
          />
        )}
        <ListRow
          caption={describeOffsets(settings.offsets)}
          glyph={{ color: 'warning', icon: Bell }}
          onPress={() => navigation.navigate('DeadlineReminders')}
          title="Deadline reminders"
        />
        <SwitchRow
          caption={
            settings.showDetails
              ? 'Reminders and widgets show titles and places'
              : 'Reminders and widgets just say “Appointment”'
          }
          glyph={{ color: 'violet', icon: Eye }}
          onChange={(showDetails) => save([updateSettings({ showDetails })])}
          title="Show details"
          value={settings.showDetails}
        />
        <ListRow
          caption="See what is set, or try one"
          glyph={{ color: 'teal', icon: ListChecks }}
          onPress={() => navigation.navigate('UpcomingReminders')}
          title="Upcoming reminders"
        />
      </RowGroup>
    </Section>
  );
}
