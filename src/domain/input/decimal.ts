import { amountCentsSchema } from '../records/fields';
import { requiredHoursSchema } from '../records/profile';
import { hoursWorkedSchema } from '../records/serviceEntry';
import {
  acceptValue,
  rejectInput,
  validateValue,
  type ParseResult,
} from './parseResult';
import { normalizeInput } from './text';

/** Each captures the whole part and the fraction: 12,5 or 1,250.50 or 1.250,50. */
const DECIMAL_FORMATS = [
  /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];
const HOURS_AND_MINUTES = /^(\d{1,5}):(00|15|30|45)$/;

/** Works on digits, so that 19.99 is exactly 1999. */
function parseHundredths(text: string, example: string): ParseResult<number> {
  for (const format of DECIMAL_FORMATS) {
    const match = format.exec(text);
    if (match) {
      const [, whole = '', fraction = ''] = match;
      return acceptValue(
        Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0')),
      );
    }
  }
  if (text.startsWith('-')) {
    return rejectInput('Leave out the minus sign.');
  }
  if (/^[\d,]*[.,]\d{3,}$/.test(text)) {
    return rejectInput(`Use up to 2 decimal places, like ${example}.`);
  }
  return /\d\s+\d/.test(text)
    ? rejectInput(`Leave out spaces. Write it like ${example}.`)
    : rejectInput(`Use numbers, like ${example}.`);
}

/** Parses dollars into cents. */
export function parseAmount(text: string): ParseResult<number> {
  const digits = normalizeInput(text).replace(
    /^(?:us)?\$\s*|\s*(?:\$|usd|dollars?)$/g,
    '',
  );
  if (digits === '') {
    return rejectInput('Enter an amount.');
  }
  const cents = parseHundredths(digits, '12.50');
  return cents.isValid ? validateValue(amountCentsSchema, cents.value) : cents;
}

function parseHours(text: string): ParseResult<number> {
  const digits = normalizeInput(text).replace(/\s*(?:h|hrs?|hours?)\.?$/, '');
  if (digits === '') {
    return rejectInput('Enter the hours.');
  }
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(digits) ?? [];
  if (hours !== undefined) {
    return acceptValue(Number(hours) + Number(minutes) / 60);
  }
  const hundredths = parseHundredths(digits, '2.5');
  return hundredths.isValid ? acceptValue(hundredths.value / 100) : hundredths;
}

export function parseHoursWorked(text: string): ParseResult<number> {
  const hours = parseHours(text);
  return hours.isValid ? validateValue(hoursWorkedSchema, hours.value) : hours;
}

export function parseRequiredHours(text: string): ParseResult<number> {
  const hours = parseHours(text);
  return hours.isValid
    ? validateValue(requiredHoursSchema, hours.value)
    : hours;
}
