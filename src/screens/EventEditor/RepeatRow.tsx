import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';

import { SPACING } from '@/assets/theme/layout';
import { Icon } from '@/components/atoms/Icon';
import { Stack } from '@/components/atoms/Stack';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { WeekdayField } from '@/components/molecules/fields/WeekdayField';
import { ListRow } from '@/components/molecules/ListRow';
import { RowContent } from '@/components/molecules/RowContent';
import { DateField } from '@/components/organisms/DateField';
import {
  getWeekdays,
  type EventDraft,
  type EventFormValues,
} from '@/domain/events/eventForm';
import { getDefaultUntilDate } from '@/domain/events/recurrence';
import { formatDateWithYear, formatFullDate } from '@/domain/format/dates';
import {
  FREQUENCIES,
  FREQUENCY_LABELS,
  type EventRecord,
} from '@/domain/records/event';
import { getDate } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import type { Form } from '@/hooks/useParsedForm';
import { selectProfile, selectToday } from '@/store/selectors';

const GLYPH = { color: 'accent', icon: Repeat } as const;
const OPTIONS = ['never', ...FREQUENCIES] as const;

interface Props {
  form: Form<EventFormValues, EventDraft>;
  laterOccurrences: readonly EventRecord[];
  original: EventRecord | undefined;
}

function describeRepeat({
  form,
  original,
}: Omit<Props, 'laterOccurrences'>): string {
  const { frequency } = form.values;
  if (frequency === null) {
    return original?.seriesId
      ? 'This is the last one in the series'
      : 'Does not repeat';
  }
  const dates = form.validFields.repeatDates ?? [];
  const lastDate = dates.at(-1);
  return lastDate === undefined
    ? FREQUENCY_LABELS[frequency]
    : `${FREQUENCY_LABELS[frequency]} · ${dates.length + 1} times, last on ${formatFullDate(lastDate)}`;
}

function RepeatFields({ form }: Pick<Props, 'form'>): ReactNode {
  const today = useAppSelector(selectToday);
  const { endDate } = useAppSelector(selectProfile);
  const { errors, getFieldProps, setValue, validFields, values } = form;
  const defaultUntilDate = getDefaultUntilDate(
    validFields.date ?? today,
    endDate,
  );
  return (
    <Stack gap="lg" style={{ paddingBottom: SPACING.lg }}>
      <ChipGroup
        getOptionLabel={(option) =>
          option === 'never' ? 'Never' : FREQUENCY_LABELS[option]
        }
        label="How often"
        onChange={(option) =>
          setValue('frequency', option === 'never' ? null : option)
        }
        options={OPTIONS}
        value={values.frequency ?? 'never'}
      />
      {values.frequency === 'weekly' && (
        <WeekdayField
          {...getFieldProps('weekdays')}
          label="On these days"
          value={getWeekdays(values)}
        />
      )}
      {values.frequency !== null && (
        <DateField
          {...getFieldProps('untilDate')}
          error={errors.repeatDates}
          hint={`Leave empty to repeat until ${formatDateWithYear(defaultUntilDate)}.`}
          label="Repeat until"
          today={today}
        />
      )}
    </Stack>
  );
}

/** Only a single event, or the last one of a series, can start repeating. */
export function RepeatRow({
  form,
  laterOccurrences,
  original,
}: Props): ReactNode {
  const [isOpenedByUser, setIsOpenedByUser] = useState(false);
  const lastOccurrence = laterOccurrences.at(-1);
  if (original?.frequency && lastOccurrence) {
    return (
      <RowContent
        caption={`${laterOccurrences.length} more, last on ${formatFullDate(getDate(lastOccurrence.startsAt))}`}
        glyph={GLYPH}
        title={`Repeats ${FREQUENCY_LABELS[original.frequency].toLowerCase()}`}
      />
    );
  }
  // An invalid field disables Save, so it stays visible.
  const isOpen =
    isOpenedByUser || Boolean(form.errors.repeatDates ?? form.errors.weekdays);
  return (
    <>
      <ListRow
        caption={describeRepeat({ form, original })}
        control={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />}
        glyph={GLYPH}
        isExpanded={isOpen}
        onPress={() => setIsOpenedByUser(!isOpen)}
        title="Repeat"
      />
      {isOpen && <RepeatFields form={form} />}
    </>
  );
}
