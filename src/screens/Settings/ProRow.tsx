import type { ReactNode } from 'react';

export const ProRow: () => ReactNode = () => null;
