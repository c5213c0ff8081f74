import type { ReactNode } from 'react';

import type { ControlsProps } from './controls';

export const BillingControls: (props: ControlsProps) => ReactNode = () => null;
