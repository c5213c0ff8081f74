import type { MaskArray } from 'react-native-mask-input';

// A mask drops every character that it does not list, which would turn "-5"
// into "5". These masks list every character, and only add separators to a
// complete run of digits. The domain's parsers decide what is valid.

const DIGIT = /\d/;
const ANY_CHARACTER = /[^]/;

export function createPermissiveMask(text = ''): MaskArray {
  return text.split('').map(() => ANY_CHARACTER);
}

/** 01052027 becomes 01/05/2027. */
export function createDateMask(text = ''): MaskArray {
  return /^[01]\d{7}$/.test(text)
    ? [DIGIT, DIGIT, '/', DIGIT, DIGIT, '/', DIGIT, DIGIT, DIGIT, DIGIT]
    : createPermissiveMask(text);
}

/** 1030 becomes 10:30. */
export function createTimeMask(text = ''): MaskArray {
  return /^\d{4}$/.test(text)
    ? [DIGIT, DIGIT, ':', DIGIT, DIGIT]
    : createPermissiveMask(text);
}
