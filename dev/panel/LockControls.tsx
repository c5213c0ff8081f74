import type { ReactNode } from 'react';

import type { ControlsProps } from './controls';

export const LockControls: (props: ControlsProps) => ReactNode = () => null;
