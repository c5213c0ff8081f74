import type { ReactNode } from 'react';

import type { ControlsProps } from './controls';

export const PdfControls: (props: ControlsProps) => ReactNode = () => null;
