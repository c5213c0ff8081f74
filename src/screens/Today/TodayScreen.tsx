import type { ReactNode } from 'react';

export const TodayScreen: () => ReactNode = () => null;
