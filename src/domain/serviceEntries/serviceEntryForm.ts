import { parsePastDate, toDateInput } from '../input/date';
import { parseHoursWorked } from '../input/decimal';
import type { FieldParsers } from '../input/form';
import { parseNotes, parseText } from '../input/text';
import type { ServiceEntry } from '../records/serviceEntry';
import type { LocalDate } from '../time/localDate';

type FieldName = 'date' | 'hours' | 'notes' | 'organization';

export function createServiceEntryFormValues(
  original: ServiceEntry | undefined,
  today: LocalDate,
): Record<FieldName, string> {
  return {
    date: toDateInput(original?.date ?? today),
    hours: String(original?.hours ?? ''),
    notes: original?.notes ?? '',
    organization: original?.organization ?? '',
  };
}

export function createServiceEntryParsers(
  original: ServiceEntry | undefined,
  today: LocalDate,
): FieldParsers<Record<FieldName, string>, Pick<ServiceEntry, FieldName>> {
  return {
    date: (values) => parsePastDate(values.date, today, original?.date),
    hours: (values) => parseHoursWorked(values.hours),
    notes: (values) => parseNotes(values.notes),
    organization: (values) => parseText(values.organization),
  };
}
