import type { ReactNode } from 'react';

export const DeadlineRemindersScreen: () => ReactNode = () => null;
