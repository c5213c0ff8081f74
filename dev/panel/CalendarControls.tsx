import type { ReactNode } from 'react';

import type { ControlsProps } from './controls';

export const CalendarControls: (props: ControlsProps) => ReactNode = () => null;
