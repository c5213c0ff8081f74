import type { ReactNode } from 'react';

export const TimelineScreen: () => ReactNode = () => null;
