import { rejectInput, type ParseResult } from './parseResult';
import { normalizeInput, parseText } from './text';

const KEYPAD_DIGITS = '22233344455566677778889999';
const EXTENSION_MARKER = /[\s,]*(?:extension|ext\.?|x)\s*(?=\d+#?$)/;
/** Digits first, then digits or keypad letters, then pauses and tones. */
const DIALABLE_NUMBER = /^\+?\d{3}[\da-z]{0,12}(?:[,;#*][\d,;#*]*)?$/;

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
  const [number = ''] = removePunctuation(phone.value).split(/[,;#*]/);
  const digitCount = number.replace('+', '').length;
  const hasLetters = /[a-z]/.test(number);
  const hasValidLength = hasLetters
    ? digitCount === (number.startsWith('1') ? 11 : 10)
    : digitCount >= 7;
  return hasValidLength && DIALABLE_NUMBER.test(removePunctuation(phone.value))
    ? phone
    : rejectInput('Enter only the phone number, like 555-010-0199.');
}

export function createPhoneUrl(phone: string): string {
  const dialString = removePunctuation(phone).replace(/[a-z]/g, (letter) =>
    KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'a'.charCodeAt(0)),
  );
  return `tel:${dialString.replaceAll('#', '%23')}`;
}
