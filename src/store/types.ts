import type {
  EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/Services';

import type { StoredRow } from './persistence/readRows';
import type { Rows } from './persistence/rows';
import type { TransientState } from './transientReducers';

export type RootState = Rows & TransientState;

interface Persistence {
  /** Clears the `rowTooLarge` error. */
  dismissRefusals: () => void;
  /** Resolves to whether the current state is stored. */
  flush: () => Promise<boolean>;
  /** Puts `rows` into the state. Nothing is written before this. */
  start: (rows: readonly StoredRow[]) => Promise<void>;
}

export interface ThunkExtra {
  persistence: Persistence;
  services: Services;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppStore = Omit<EnhancedStore<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
