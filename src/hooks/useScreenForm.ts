import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';
import { useFormSave, type SavableForm, type SaveForm } from './useFormSave';

/** For a form that is a screen: saving leaves it, and leaving with edits asks first. */
export function useScreenForm(form: SavableForm): SaveForm {
  const navigation = useNavigation();
  const { confirmDiscard } = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(form.isDirty, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return useFormSave(form, () => {
    isSavedRef.current = true;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}
