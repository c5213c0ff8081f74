import type { ReactNode } from 'react';

import type { ControlsProps } from './controls';

export const ReminderControls: (props: ControlsProps) => ReactNode = () => null;
