import type { ReactNode } from 'react';

export const SupportScreen: () => ReactNode = () => null;
