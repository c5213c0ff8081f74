import type { ReactNode } from 'react';

export const ConditionsScreen: () => ReactNode = () => null;
