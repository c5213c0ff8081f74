import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { useOpenOverlay } from '@/context/OverlayContext';
import { formatFullDate } from '@/domain/format/dates';
import { parseDate, toDateInput } from '@/domain/input/date';
import type { LocalDate } from '@/domain/time/localDate';

import { IconButton } from '../atoms/IconButton';
import {
  SEPARATOR_KEYBOARD,
  type FieldProps,
} from '../molecules/fields/fieldProps';
import { createDateMask } from '../molecules/fields/masks';
import { TextField } from '../molecules/fields/TextField';
import { DatePickerSheet } from './DatePickerSheet';

interface Props extends FieldProps<string> {
  /** The last date that the month grid offers. */
  maxDate?: LocalDate;
  today: LocalDate;
}

/** A date that is typed or picked. It shows the weekday, to catch a wrong date. */
export function DateField({ maxDate, today, ...fieldProps }: Props): ReactNode {
  const openOverlay = useOpenOverlay();
  const { hint, label, onChange, value } = fieldProps;
  const parsedDate = parseDate(value);
  const date = parsedDate.isValid ? parsedDate.value : null;

  function openPicker(): void {
    openOverlay((close) => (
      <DatePickerSheet
        maxDate={maxDate}
        onClose={close}
        onSelect={(selectedDate) => onChange(toDateInput(selectedDate))}
        selectedDate={date}
        title={label}
        today={today}
      />
    ));
  }

  return (
    <TextField
      {...fieldProps}
      autoCorrect={false}
      hint={date === null ? hint : formatFullDate(date)}
      keyboardType={SEPARATOR_KEYBOARD}
      mask={createDateMask}
      onBlur={() => onChange(date === null ? value : toDateInput(date))}
      placeholder="mm/dd/yyyy"
      trailing={
        <IconButton
          color="accent"
          icon={CalendarDays}
          label={`Pick ${label.toLowerCase()}`}
          onPress={openPicker}
          size={20}
        />
      }
    />
  );
}
