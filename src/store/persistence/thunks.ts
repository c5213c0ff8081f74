import type { Reducer, UnknownAction } from '@reduxjs/toolkit';

import { resetAllData } from '../actions';
import { setLoadState } from '../slices/storage';
import type { AppThunk, RootState } from '../types';
import { replaceRow } from './persistRow';
import { deleteQuarantine, quarantineRows } from './quarantine';
import { readRows } from './readRows';
import { ROW_NAMES, ROW_SLICES, type RowName } from './rows';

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
    // A row that has become readable since the confirmation keeps its records.
    const result = await readRows(services.storage);
    if (result.status === 'unreadable') {
      await Promise.allSettled([
        quarantineRows(
          services.storage,
          rowNames.filter((name) => result.rowNames.includes(name)),
          { instant: services.clock.getInstant(), now: getState().clock.now },
        ),
      ]);
    }
    await dispatch(loadRecords());
  };
}

/** Resolves to whether the state is stored. It leaves a `rowTooLarge` error set. */
export function retryWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}

/** Clears a `rowTooLarge` error that the user has read. */
export function dismissRefusals(): AppThunk {
  return (_dispatch, _getState, { persistence }) =>
    persistence.dismissRefusals();
}

/**
 * Dispatches `actions` and resolves to true once the result is stored. A failure
 * also sets `storage.writeError`.
 */
export function saveChanges(
  ...actions: UnknownAction[]
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    if (getState().storage.loadState.status !== 'loaded') {
      // The load would overwrite the change.
      return false;
    }
    for (const action of actions) {
      dispatch(action);
    }
    return persistence.flush();
  };
}

/** The row after `resetAction`, except that setup stays finished. */
function getErasedRow(
  state: RootState,
  name: RowName,
  resetAction: UnknownAction,
): object {
  const data = (ROW_SLICES[name].reducer as Reducer<object>)(
    state[name],
    resetAction,
  );
  return name === 'profile'
    ? { ...data, createdAt: state.profile.createdAt }
    : data;
}

/**
 * Rows are written one at a time, so first-run setup returns only after all are
 * erased. Resolves to false, with the records restored, if a write fails.
 */
export function deleteAllData(options: {
  removeCalendarItems: boolean;
}): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const saveRows = (getData: (name: RowName) => object): Promise<boolean> =>
      dispatch(
        saveChanges(
          ...ROW_NAMES.map((name) => replaceRow({ data: getData(name), name })),
        ),
      );

    try {
      await deleteQuarantine(services.storage);
    } catch {
      return false;
    }
    const state = getState();
    const resetAction = resetAllData(options);
    if (!(await saveRows((name) => getErasedRow(state, name, resetAction)))) {
      await saveRows((name) => state[name]);
      return false;
    }
    // No record is left in the storage, whatever the result of this write.
    await dispatch(saveChanges(resetAction));
    return true;
  };
}
