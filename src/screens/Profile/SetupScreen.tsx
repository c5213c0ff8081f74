import type { ReactNode } from 'react';

export const SetupScreen: () => ReactNode = () => null;
