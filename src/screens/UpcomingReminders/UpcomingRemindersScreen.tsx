import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Footnote } from '@/components/molecules/Footnote';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { showToast } from '@/components/organisms/Toast';
import { StackScreen } from '@/components/templates/StackScreen';
import { formatRelativeDate } from '@/domain/format/dates';
import { formatCount } from '@/domain/format/numbers';
import type { Reminder } from '@/domain/reminders/reminder';
import { getDate } from '@/domain/time/localDateTime';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import {
  SAMPLE_DELAY_SECONDS,
  scheduleSampleReminder,
} from '@/store/reminders/sampleReminder';
import {
  selectAreNotificationsOff,
  selectExpectsReminders,
  selectUpcomingReminders,
} from '@/store/reminders/selectors';
import { selectToday } from '@/store/selectors';

import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';
import { UpcomingReminderRow } from './UpcomingReminderRow';

function ReminderList({ reminders }: { reminders: Reminder[] }): ReactNode {
  const today = useAppSelector(selectToday);
  const dates = [...new Set(reminders.map(({ fireAt }) => getDate(fireAt)))];
  return (
    <>
      <AppText color="onSurfaceVariant">
        {`Your phone has ${formatCount(reminders.length, 'reminder')} set.`}
      </AppText>
      {dates.map((date) => (
        <Section key={date} title={formatRelativeDate(date, today)}>
          <RowGroup role="list">
            {reminders
              .filter(({ fireAt }) => getDate(fireAt) === date)
              .map((reminder) => (
                <UpcomingReminderRow key={reminder.id} reminder={reminder} />
              ))}
          </RowGroup>
        </Section>
      ))}
      <Footnote>
        A phone holds only so many reminders. Daykeep adds later ones each time
        you open it.
      </Footnote>
      <Footnote>
        Do Not Disturb, Focus and battery savers can silence a reminder. Let
        Daykeep through in your phone’s settings.
      </Footnote>
    </>
  );
}

export function UpcomingRemindersScreen({
  navigation,
}: RootScreenProps<'UpcomingReminders'>): ReactNode {
  const dispatch = useAppDispatch();
  const reminders = useAppSelector(selectUpcomingReminders);
  const areNotificationsOff = useAppSelector(selectAreNotificationsOff);
  const expectsReminders = useAppSelector(selectExpectsReminders);

  async function sendSample(): Promise<void> {
    if (await dispatch(scheduleSampleReminder())) {
      showToast(`Look for it in ${SAMPLE_DELAY_SECONDS} seconds`);
    } else {
      showToast('Your phone did not accept the reminder', { isError: true });
    }
  }

  return (
    <StackScreen
      footer={
        <Button
          disabled={areNotificationsOff}
          icon={BellRing}
          label="Send a test reminder"
          onPress={sendSample}
        />
      }
      onBack={() => navigation.goBack()}
      title="Upcoming reminders"
    >
      <ReminderProblemNotice />
      {reminders?.length === 0 && (
        <EmptyState
          action={
            expectsReminders
              ? undefined
              : {
                  label: 'Add an event',
                  onPress: () => navigation.navigate('EventEditor'),
                  variant: 'tonal',
                }
          }
          icon={Bell}
          message="Call and event reminders show here."
          title="No reminders are set"
        />
      )}
      {reminders !== null && reminders.length > 0 && (
        <ReminderList reminders={reminders} />
      )}
    </StackScreen>
  );
}
