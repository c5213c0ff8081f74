import type { ReactNode } from 'react';

import { Button } from '../atoms/Button';

interface Props<Result> {
  label?: string;
  onSave: (result: Result) => unknown;
  /** A form's parsed values. Null disables the button. */
  result: Result | null;
}

export function SaveButton<Result>({
  label = 'Save',
  onSave,
  result,
}: Props<Result>): ReactNode {
  return (
    <Button
      disabled={result === null}
      label={label}
      onPress={() => result !== null && onSave(result)}
    />
  );
}
