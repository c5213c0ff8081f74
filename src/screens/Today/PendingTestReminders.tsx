import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import type { PendingTest } from '@/domain/records/call';
import { describePendingTestReminders } from '@/domain/reminders/summaries';
import { useAppSelector } from '@/hooks/store';
import {
  selectReminderProblem,
  type ReminderProblem,
} from '@/store/reminders/selectors';
import { selectClock } from '@/store/selectors';

const NOTIFICATIONS_OFF_TEXT = 'No reminders, because notifications are off.';

const PROBLEM_TEXTS: Partial<Record<ReminderProblem, string>> = {
  denied: NOTIFICATIONS_OFF_TEXT,
  failed: 'Reminders may not be set for this test.',
  undetermined: NOTIFICATIONS_OFF_TEXT,
};

export function PendingTestReminders({
  pendingTest,
}: {
  pendingTest: PendingTest;
}): ReactNode {
  const clock = useAppSelector(selectClock);
  const problem = useAppSelector(selectReminderProblem);
  return (
    <AppText color="onSurfaceVariant">
      {(problem && PROBLEM_TEXTS[problem]) ??
        describePendingTestReminders(pendingTest, clock)}
    </AppText>
  );
}
