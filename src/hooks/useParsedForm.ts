import { useRef } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { FieldProps } from '@/components/molecules/fields/fieldProps';
import {
  parseForm,
  type FieldParsers,
  type ParsedForm,
} from '@/domain/input/form';

export interface Form<Values, Parsed> extends ParsedForm<Parsed> {
  /** `nextName` is the field that the return key moves to. */
  getFieldProps: <Name extends keyof Values>(
    name: Name,
    nextName?: keyof Values,
  ) => Omit<FieldProps<Values[Name]>, 'label'>;
  isDirty: boolean;
  /** Makes the current values the baseline for `isDirty`. */
  markClean: () => void;
  setValue: <Name extends keyof Values>(
    name: Name,
    value: Values[Name],
  ) => void;
  /** What the user typed, valid or not. */
  values: Values;
}

/**
 * Parses the whole form on each render, so that errors and previews always
 * match the text, also when one field's rule depends on another field.
 */
export function useParsedForm<Values extends FieldValues, Parsed>(
  initialValues: Values,
  parsers: FieldParsers<Values, Parsed>,
): Form<Values, Parsed> {
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
  });
  // With `compute`, equal values keep their identity and render no field again.
  const values = useWatch({
    compute: (current: Values) => current,
    control: form.control,
  });
  const inputsRef = useRef(new Map<keyof Values, TextInput | null>());
  const parsedForm = parseForm(parsers, values);

  const setValue: Form<Values, Parsed>['setValue'] = (name, value) =>
    form.setValue(name as string as Path<Values>, value, { shouldDirty: true });

  return {
    ...parsedForm,
    getFieldProps: (name, nextName) => ({
      error: parsedForm.errors[name as string as keyof Parsed],
      inputRef: (input) => {
        inputsRef.current.set(name, input);
      },
      onChange: (value) => setValue(name, value),
      onNext:
        nextName === undefined
          ? undefined
          : () => inputsRef.current.get(nextName)?.focus(),
      value: values[name],
    }),
    isDirty: form.formState.isDirty,
    markClean: () => form.reset(form.getValues()),
    setValue,
    values,
  };
}
