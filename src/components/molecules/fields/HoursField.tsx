import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { parseHoursWorked } from '@/domain/input/decimal';
import { HOURS_STEP, MAX_HOURS_WORKED } from '@/domain/records/serviceEntry';

import { IconButton } from '../../atoms/IconButton';
import type { FieldProps } from './fieldProps';
import { createPermissiveMask } from './masks';
import { TextField } from './TextField';

export function HoursField(props: FieldProps<string>): ReactNode {
  const parsedHours = parseHoursWorked(props.value);
  const hours = parsedHours.isValid ? parsedHours.value : 0;
  // Stepping from invalid text would replace what was typed.
  const canStep = parsedHours.isValid || props.value === '';
  return (
    <TextField
      {...props}
      icon={Timer}
      keyboardType="decimal-pad"
      mask={createPermissiveMask}
      trailing={
        <>
          <IconButton
            color="accent"
            disabled={hours <= HOURS_STEP}
            icon={Minus}
            label="Subtract 15 minutes"
            onPress={() => props.onChange(String(hours - HOURS_STEP))}
          />
          <IconButton
            color="accent"
            disabled={!canStep || hours >= MAX_HOURS_WORKED}
            icon={Plus}
            label="Add 15 minutes"
            onPress={() => props.onChange(String(hours + HOURS_STEP))}
          />
        </>
      }
    />
  );
}
