import { useConfirm } from './useConfirm';
import { useFormSave, type SavableForm, type SaveForm } from './useFormSave';

interface SheetForm {
  requestClose: () => Promise<void>;
  saveForm: SaveForm;
}

/** For a form in a sheet: saving closes it, and closing with edits asks first. */
export function useSheetForm(form: SavableForm, close: () => void): SheetForm {
  const { confirmDiscard } = useConfirm();
  return {
    requestClose: async () => {
      if (!form.isDirty || (await confirmDiscard())) {
        close();
      }
    },
    saveForm: useFormSave(form, close),
  };
}
