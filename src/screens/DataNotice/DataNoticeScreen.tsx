import type { ReactNode } from 'react';

export const DataNoticeScreen: () => ReactNode = () => null;
