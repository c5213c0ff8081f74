import type { ReactNode } from 'react';

export const ReminderSection: () => ReactNode = () => null;
