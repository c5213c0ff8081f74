import type { ReactNode } from 'react';

export const EventEditorScreen: () => ReactNode = () => null;
