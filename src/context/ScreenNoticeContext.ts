import { createContext, type ReactNode } from 'react';

/** A notice that every screen and sheet shows above its content. */
export const ScreenNoticeContext = createContext<ReactNode>(null);
