import type { Ref } from 'react';
import {
  Platform,
  type KeyboardTypeOptions,
  type TextInput,
} from 'react-native';

/** What every field takes. `useParsedForm` supplies all but the label. */
export interface FieldProps<Value> {
  /** The reason that the value is invalid. */
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  inputRef?: Ref<TextInput>;
  label: string;
  onChange: (value: Value) => void;
  /** Moves the focus on. Without it the return key closes the keyboard. */
  onNext?: () => void;
  value: Value;
}

/** Digits with separators. Android's phone pad has "/", "-" and ".". */
export const SEPARATOR_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';
