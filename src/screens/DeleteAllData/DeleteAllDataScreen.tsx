import type { ReactNode } from 'react';

export const DeleteAllDataScreen: () => ReactNode = () => null;
