import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMeridiem, type Meridiem } from '@/domain/format/times';
import { parseTime, toTimeInput, type TimeInput } from '@/domain/input/time';

import { SegmentedControl } from '../SegmentedControl';
import { SEPARATOR_KEYBOARD, type FieldProps } from './fieldProps';
import { createTimeMask } from './masks';
import { TextField } from './TextField';

const MERIDIEM_OPTIONS = [
  { label: 'AM', value: 'AM' },
  { label: 'PM', value: 'PM' },
] as const;

interface Props extends FieldProps<TimeInput> {
  uses24HourClock: boolean;
}

export function TimeField({
  onChange,
  uses24HourClock,
  value,
  ...fieldProps
}: Props): ReactNode {
  const time = parseTime(value, uses24HourClock);
  const canonicalInput = time.isValid
    ? toTimeInput(time.value, uses24HourClock)
    : value;

  function changeMeridiem(meridiem: Meridiem): void {
    onChange({ meridiem, text: canonicalInput.text });
  }

  return (
    <TextField
      {...fieldProps}
      autoCorrect={false}
      icon={uses24HourClock ? ClockIcon : undefined}
      keyboardType={SEPARATOR_KEYBOARD}
      mask={createTimeMask}
      onBlur={() => onChange(canonicalInput)}
      onChange={(text) => onChange({ ...value, text })}
      placeholder={uses24HourClock ? 'hh:mm' : 'h:mm'}
      trailing={
        !uses24HourClock && (
          <View style={{ width: 92 }}>
            <SegmentedControl
              label={`${fieldProps.label}, AM or PM`}
              onChange={changeMeridiem}
              options={MERIDIEM_OPTIONS}
              value={time.isValid ? getMeridiem(time.value) : value.meridiem}
            />
          </View>
        )
      }
      value={value.text}
    />
  );
}
