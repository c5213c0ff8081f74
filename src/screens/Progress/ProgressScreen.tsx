import type { ReactNode } from 'react';

export const ProgressScreen: () => ReactNode = () => null;
