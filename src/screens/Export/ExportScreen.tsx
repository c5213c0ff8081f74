import type { ReactNode } from 'react';

export const ExportScreen: () => ReactNode = () => null;
