import type { UnknownAction } from '@reduxjs/toolkit';

import { hideToast, showToast } from '@/components/organisms/Toast';
import { saveChanges } from '@/store/persistence/thunks';

import { useAppDispatch } from './store';

interface SaveOptions {
  /** The toast that confirms the write. */
  message?: string;
  /** Adds Undo to the toast. */
  undoActions?: UnknownAction[];
}

/** Resolves to true once `actions` are stored. A failure shows a lasting notice. */
type Save = (
  actions: UnknownAction[],
  options?: SaveOptions,
) => Promise<boolean>;

/** The one way in which a screen changes stored data. */
export function useSave(): Save {
  const dispatch = useAppDispatch();
  return async (actions, { message, undoActions } = {}) => {
    // An earlier "Saved" or Undo must not seem to belong to this change.
    hideToast();
    const isStored = await dispatch(saveChanges(...actions));
    if (isStored && message !== undefined) {
      showToast(message, {
        onUndo: undoActions && (() => dispatch(saveChanges(...undoActions))),
      });
    }
    return isStored;
  };
}
