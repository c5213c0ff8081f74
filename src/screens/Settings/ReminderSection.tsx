import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ClockIcon from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { formatTime } from '@/domain/format/times';
import { getSecondReminderTime } from '@/domain/reminders/secondReminderTime';
import { describeOffsets } from '@/domain/reminders/summaries';
import { useAppSelector } from '@/hooks/store';
import {
  selectAreNotificationsOff,
  selectExpectsReminders,
} from '@/store/reminders/selectors';
import { selectSettings, selectUses24HourClock } from '@/store/selectors';

import { DailyReminderSwitch } from '../Reminders/DailyReminderSwitch';
import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';
import { ShowDetailsRow } from './ShowDetailsRow';

export function ReminderSection(): ReactNode {
  const navigation = useNavigation();
  const settings = useAppSelector(selectSettings);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const showsProblem = useAppSelector(
    (state) =>
      selectAreNotificationsOff(state) || selectExpectsReminders(state),
  );
  const firstTime = formatTime(settings.dailyReminderTime, uses24HourClock);
  const secondTime = formatTime(
    getSecondReminderTime(settings),
    uses24HourClock,
  );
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
        <ShowDetailsRow />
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
