import type { UnknownAction } from '@reduxjs/toolkit';

import { resetAllData } from '../actions';
import { setLoadState, setWriteError } from '../slices/storage';
import type { AppThunk } from '../types';
import { deleteQuarantine, quarantineRows } from './quarantine';
import { readRows } from './readRows';
import type { RowName } from './rows';

export function loadRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    dispatch(setLoadState({ status: 'loading' }));
    const result = await readRows(services.storage);
    if (result.status === 'loaded') {
      await persistence.start(result.rows);
      dispatch(setLoadState({ status: 'loaded' }));
    } else {
      dispatch(setLoadState(result));
    }
  };
}

/** Loads again afterwards. If quarantine failed, that load reports the same rows. */
export function quarantineAndLoad(
  rowNames: readonly RowName[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(setLoadState({ status: 'loading' }));
    await Promise.allSettled([
      quarantineRows(services.storage, rowNames, {
        instant: services.clock.getInstant(),
        now: getState().clock.now,
      }),
    ]);
    await dispatch(loadRecords());
  };
}

/**
 * Dispatches `actions` and resolves to true once the result is stored. With no
 * actions it retries earlier writes. A failure also sets `storage.writeError`.
 */
export function saveChanges(
  ...actions: UnknownAction[]
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { persistence }) => {
    for (const action of actions) {
      dispatch(action);
    }
    const error = await persistence.flush();
    dispatch(setWriteError(error));
    return error === null;
  };
}

/** Resolves to false, with the records untouched, if quarantine cannot be deleted. */
export function deleteAllData(options: {
  removeCalendarItems: boolean;
}): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await deleteQuarantine(services.storage);
    } catch {
      return false;
    }
    return dispatch(saveChanges(resetAllData(options)));
  };
}
