import type { ReactNode } from 'react';

export const AmountsOwedScreen: () => ReactNode = () => null;
