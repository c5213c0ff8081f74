import DollarSign from 'lucide-react-native/icons/dollar-sign';
import type { ReactNode } from 'react';

import { formatDollars } from '@/domain/format/numbers';
import { parseAmount } from '@/domain/input/decimal';

import type { FieldProps } from './fieldProps';
import { createPermissiveMask } from './masks';
import { TextField } from './TextField';

export function AmountField(props: FieldProps<string>): ReactNode {
  function showParsedAmount(): void {
    const cents = parseAmount(props.value);
    if (cents.isValid) {
      props.onChange(formatDollars(cents.value));
    }
  }
  return (
    <TextField
      {...props}
      icon={DollarSign}
      keyboardType="decimal-pad"
      mask={createPermissiveMask}
      onBlur={showParsedAmount}
    />
  );
}
