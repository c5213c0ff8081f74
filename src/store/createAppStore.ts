import { configureStore } from '@reduxjs/toolkit';
import { setAutoFreeze } from 'immer';
import { persistStore, type Persistor } from 'redux-persist';

import type { Services } from '@/services/Services';

import { createRowReducers, replaceRow } from './persistence/persistRow';
import { RowWriter } from './persistence/RowWriter';
import { setWriteError } from './slices/storage';
import { transientReducers } from './transientReducers';
import type { AppStore, ThunkExtra } from './types';

// Freezing walks every record of a row on its first change, which more than
// doubles the time to log a call.
setAutoFreeze(false);

export function createAppStore(services: Services): AppStore {
  const writer = new RowWriter(services.storage, {
    onErrorChanged: (error) => store.dispatch(setWriteError(error)),
    onRowRefused: (row) => store.dispatch(replaceRow(row)),
  });
  let persistor: Persistor | undefined;

  const extraArgument: ThunkExtra = {
    persistence: {
      dismissRefusals: () => writer.dismissRefusals(),
      flush: () => {
        // This stages the changed rows synchronously; the writer has the result.
        void persistor?.flush();
        return writer.flush();
      },
      start: (rows) =>
        new Promise((resolve) => {
          writer.setLoadedRows(rows);
          persistor = persistStore(store, null, resolve);
        }),
    },
    services,
  };

  const store: AppStore = configureStore({
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // These development checks walk every record on each action.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument },
      }),
    reducer: { ...createRowReducers(writer), ...transientReducers },
  });
  return store;
}
