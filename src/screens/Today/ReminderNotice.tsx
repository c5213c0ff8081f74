import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { selectExpectsReminders } from '@/store/reminders/selectors';

import { ReminderProblemNotice } from '../Reminders/ReminderProblemNotice';

export function ReminderNotice(): ReactNode {
  const expectsReminders = useAppSelector(selectExpectsReminders);
  return expectsReminders ? <ReminderProblemNotice /> : null;
}
