import type { ReactNode } from 'react';

export const WelcomeScreen: () => ReactNode = () => null;
