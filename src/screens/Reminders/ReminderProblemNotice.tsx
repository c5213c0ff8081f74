import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { requestNotificationPermission } from '@/store/reminders/permission';
import { selectReminderProblem } from '@/store/reminders/selectors';
import { requestReconciliation } from '@/store/slices/reminderStatus';

const NOTIFICATIONS_OFF = 'Notifications off';

/** Says why reminders may not fire, with the way to fix it. Null if they will. */
export function ReminderProblemNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const { linkOpener, notifier } = useServices();
  const problem = useAppSelector(selectReminderProblem);

  switch (problem) {
    case 'denied':
      return (
        <Notice
          action={{
            label: 'Open phone settings',
            onPress: linkOpener.openSettings,
          }}
          icon={BellOff}
          message="You will not get reminders until you allow notifications for Daykeep."
          title={NOTIFICATIONS_OFF}
        />
      );
    case 'failed':
      return (
        <Notice
          action={{
            label: 'Try again',
            onPress: () => dispatch(requestReconciliation()),
          }}
          color="error"
          message="Your phone did not accept them. Daykeep will keep trying."
          title="Some reminders are not set"
        />
      );
    case 'inexact':
      return (
        <Notice
          action={{
            label: 'Allow alarms',
            onPress: notifier.openExactAlarmSettings,
          }}
          icon={ClockAlert}
          message="To get them on time, allow “Alarms & reminders” for Daykeep."
          title="Reminders may be late"
        />
      );
    case null:
      return null;
    case 'undetermined':
      return (
        <Notice
          action={{
            label: 'Allow notifications',
            onPress: () => dispatch(requestNotificationPermission()),
          }}
          icon={BellOff}
          message="Daykeep needs your OK to send reminders on this phone."
          title={NOTIFICATIONS_OFF}
        />
      );
  }
}
