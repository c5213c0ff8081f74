import { createAction, type Reducer } from '@reduxjs/toolkit';
import { FLUSH, persistReducer, type PersistedState } from 'redux-persist';

import type { StoredRow } from './readRows';
import { ROW_NAMES, ROW_SLICES, type RowName, type Rows } from './rows';
import type { RowWriter } from './RowWriter';

type RowReducers = { [Name in RowName]: Reducer<Rows[Name]> };

/** Sets the whole state of one row. */
export const replaceRow =
  createAction<Pick<StoredRow, 'data' | 'name'>>('storage/replaceRow');

function rejectUnusedCall(): Promise<never> {
  return Promise.reject(
    new Error('Rows are read by readRows and never purged.'),
  );
}

/**
 * By default redux-persist overwrites a row that it could not read in time.
 * Here it starts only after `readRows` succeeded, and reads from `writer`.
 */
function createRowReducer(name: RowName, writer: RowWriter): Reducer {
  const sliceReducer = ROW_SLICES[name].reducer as Reducer<object>;
  const persistedReducer = persistReducer<object>(
    {
      getStoredState: () =>
        Promise.resolve(writer.getRow(name).data as PersistedState),
      key: name,
      serialize: false,
      storage: {
        getItem: rejectUnusedCall,
        removeItem: rejectUnusedCall,
        setItem: (_key: string, state: Record<string, unknown>) => {
          const { _persist, ...data } = state;
          writer.stageRow(name, data);
          return Promise.resolve();
        },
      },
      timeout: 0,
    },
    (state, action) =>
      replaceRow.match(action) && action.payload.name === name
        ? action.payload.data
        : sliceReducer(state, action),
  );
  return (state: ReturnType<typeof persistedReducer> | undefined, action) => {
    const nextState = persistedReducer(state, action);
    // A flush copies every row's state, which would rerun every selector.
    return action.type === FLUSH ? state : nextState;
  };
}

export function createRowReducers(writer: RowWriter): RowReducers {
  return Object.fromEntries(
    ROW_NAMES.map((name) => [name, createRowReducer(name, writer)]),
  ) as RowReducers;
}
