import type { ReactNode } from 'react';

export const PaywallScreen: () => ReactNode = () => null;
