import { parsePastDate, toDateInput } from '../input/date';
import type { FieldParsers } from '../input/form';
import { rejectInput } from '../input/parseResult';
import { parseText } from '../input/text';
import type { Profile } from '../records/profile';
import type { LocalDate } from '../time/localDate';
import type { DateRange } from './dateRange';

type Identity = Pick<Profile, 'caseNumber' | 'fullName'>;

export type ParsedExport = DateRange & Identity;
export type ExportValues = Record<keyof ParsedExport, string>;

export function toExportValues(
  { caseNumber, fullName }: Identity,
  { from, to }: DateRange,
): ExportValues {
  return {
    caseNumber: caseNumber ?? '',
    from: toDateInput(from),
    fullName: fullName ?? '',
    to: toDateInput(to),
  };
}

export function createExportParsers(
  today: LocalDate,
): FieldParsers<ExportValues, ParsedExport> {
  return {
    caseNumber: (values) => parseText(values.caseNumber),
    from: (values) => parsePastDate(values.from, today),
    fullName: (values) => parseText(values.fullName),
    to: (values) => {
      const from = parsePastDate(values.from, today);
      const to = parsePastDate(values.to, today);
      return from.isValid && to.isValid && to.value < from.value
        ? rejectInput('The last day cannot be before the first day.')
        : to;
    },
  };
}
