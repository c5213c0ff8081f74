import type { ReactNode } from 'react';

export const ServiceEntryEditorScreen: () => ReactNode = () => null;
