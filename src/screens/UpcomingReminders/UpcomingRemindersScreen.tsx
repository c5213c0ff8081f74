import type { ReactNode } from 'react';

export const UpcomingRemindersScreen: () => ReactNode = () => null;
