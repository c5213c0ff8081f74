import type { ReactNode } from 'react';

export const WidgetsScreen: () => ReactNode = () => null;
