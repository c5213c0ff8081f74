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

function removePunctuation(phoneNumber: string): string {
  return normalizeInput(phoneNumber)
    .replace(EXTENSION_MARKER, ',')
    .replace(/[\s()./-]/g, '');
}

/** The number is stored as typed; `createPhoneUrl` derives what is dialed. */
export function parsePhone(text: string): ParseResult<string | null> {
  const phoneNumber = parseText(text);
  if (!phoneNumber.isValid || phoneNumber.value === null) {
    return phoneNumber;
  }
  const number = removePunctuation(phoneNumber.value).replace(
    PAUSES_AND_TONES,
    '',
  );
  return NUMBER_FORMATS.some((format) => format.test(number))
    ? phoneNumber
    : rejectInput('Enter only the phone number, like 555-010-0199.');
}

export function createPhoneUrl(phoneNumber: string): string {
  const dialString = removePunctuation(phoneNumber).replace(
    /[a-z]/g,
    (letter) => KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'a'.charCodeAt(0)),
  );
  return `tel:${dialString.replaceAll('#', '%23')}`;
}
