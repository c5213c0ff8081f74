import type { ReactNode } from 'react';

export const AppLockRow: () => ReactNode = () => null;
