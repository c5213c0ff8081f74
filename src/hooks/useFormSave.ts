import type { UnknownAction } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '@/store/types';

import { useSave } from './useSave';

export interface SavableForm {
  isDirty: boolean;
  markClean: () => void;
}

/** Resolves to true once `actions` are stored. */
export type SaveForm = (
  actions: UnknownAction[],
  message?: string,
) => Promise<boolean>;

/** Calls `onSaved` once, after the write. If the write fails the form stays open. */
export function useFormSave(form: SavableForm, onSaved: () => void): SaveForm {
  const save = useSave();
  const store = useStore<RootState>();
  const isBusyRef = useRef(false);
  return async (actions, message = 'Saved') => {
    if (isBusyRef.current) {
      return false;
    }
    isBusyRef.current = true;
    if (await save(actions, { message })) {
      onSaved();
      return true;
    }
    isBusyRef.current = false;
    // The change is in the store, waiting for Try again, so leaving discards nothing.
    if (store.getState().storage.writeError === 'writeFailed') {
      form.markClean();
    }
    return false;
  };
}
