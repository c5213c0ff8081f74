import type { ReactNode } from 'react';

export const PaymentEditorScreen: () => ReactNode = () => null;
