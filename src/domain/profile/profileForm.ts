import { parseDate, toDateInput } from '../input/date';
import { parseRequiredHours } from '../input/decimal';
import type { FieldParsers } from '../input/form';
import {
  acceptValue,
  parseOptional,
  rejectInput,
  type ParseResult,
} from '../input/parseResult';
import { parsePhone } from '../input/phone';
import { parseNotes, parseText } from '../input/text';
import type { Profile } from '../records/profile';
import type { LocalDate, Weekday } from '../time/localDate';

export interface ProfileFormValues {
  callWeekdays: readonly Weekday[];
  colorAssigned: string;
  endDate: string;
  requiredServiceHours: string;
  startDate: string;
  testLineNote: string;
  testLinePhone: string;
  type: Profile['type'];
}

export type ProfileDraft = Pick<ProfileFormValues, 'callWeekdays'> &
  Pick<Profile, Exclude<keyof ProfileFormValues, 'callWeekdays'>>;

export function createProfileFormValues(
  profile: Profile,
  callWeekdays: readonly Weekday[],
): ProfileFormValues {
  return {
    callWeekdays,
    colorAssigned: profile.colorAssigned ?? '',
    endDate: toDateInput(profile.endDate),
    requiredServiceHours: String(profile.requiredServiceHours ?? ''),
    startDate: toDateInput(profile.startDate),
    testLineNote: profile.testLineNote ?? '',
    testLinePhone: profile.testLinePhone ?? '',
    type: profile.type,
  };
}

function parseEndDate(
  values: ProfileFormValues,
): ParseResult<LocalDate | null> {
  const startDate = parseDate(values.startDate);
  return parseOptional(values.endDate, (text) => {
    const endDate = parseDate(text);
    return startDate.isValid &&
      endDate.isValid &&
      endDate.value <= startDate.value
      ? rejectInput('The end date must be after the start date.')
      : endDate;
  });
}

export const PROFILE_PARSERS: FieldParsers<ProfileFormValues, ProfileDraft> = {
  callWeekdays: (values) => acceptValue(values.callWeekdays),
  colorAssigned: (values) => parseText(values.colorAssigned),
  endDate: parseEndDate,
  requiredServiceHours: (values) =>
    parseOptional(values.requiredServiceHours, parseRequiredHours),
  startDate: (values) => parseOptional(values.startDate, parseDate),
  testLineNote: (values) => parseNotes(values.testLineNote),
  testLinePhone: (values) => parsePhone(values.testLinePhone),
  type: (values) => acceptValue(values.type),
};
