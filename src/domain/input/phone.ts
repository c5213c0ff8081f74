import { rejectInput, type ParseResult } from './parseResult';
import { normalizeInput, parseText } from './text';

const KEYPAD_DIGITS = '22233344455566677778889999';
const EXTENSION_MARKER = /[\s,]*(?:extension|ext\.?|x)\s*(?=\d+#?$)/;
const PAUSES_AND_TONES = /[,;#*][\d,;#*]*$/;

/** U.S., toll-free with keypad letters, and other countries. */
const NUMBER_FORMATS = [
  /^(?:(?:\+?1)?[2-9]\d{2})?\d{7}$/,
  /^(?:\+?1)?8(\d)\1[\da-z]{7}$/,
  /^\+[2-9]\d{6,14}$/,
];

function removePunctuation(phone: string): string {
  return normalizeInput(phone)
    .replace(EXTENSION_MARKER, ',')
    .replace(/[\s()./-]/g, '');
}

/** The number is stored as typed; `createPhoneUrl` derives what is dialed. */
export function parsePhone(text: string): ParseResult<string | null> {
  const phone = parseText(text);
  if (!phone.isValid || phone.value === null) {
    return phone;
  }
  const number = removePunctuation(phone.value).replace(PAUSES_AND_TONES, '');
  return NUMBER_FORMATS.some((format) => format.test(number))
    ? phone
    : rejectInput('Enter only the phone number, like 555-010-0199.');
}

export function createPhoneUrl(phone: string): string {
  const dialString = removePunctuation(phone).replace(/[a-z]/g, (letter) =>
    KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'a'.charCodeAt(0)),
  );
  return `tel:${dialString.replaceAll('#', '%23')}`;
}
