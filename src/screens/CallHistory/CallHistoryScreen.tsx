import type { ReactNode } from 'react';

export const CallHistoryScreen: () => ReactNode = () => null;
