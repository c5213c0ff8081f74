import type { ReactNode } from 'react';

export const ProfileEditorScreen: () => ReactNode = () => null;
