import type { ReactNode } from 'react';

export const DailyReminderScreen: () => ReactNode = () => null;
