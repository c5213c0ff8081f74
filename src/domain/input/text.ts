import { notesSchema, shortTextSchema } from '../records/fields';
import {
  acceptValue,
  parseOptional,
  rejectInput,
  validateValue,
  type ParseResult,
} from './parseResult';

const LIST_MARKER = /^(?:[•·▪◦‣●]\s*|(?:[-–—*]|\(?\d{1,2}[.)])(?:\s+|$))/;

/** Prepares typed numbers: folds full-width digits, dashes and letter case. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[‐-―−]/g, '-')
    .trim()
    .toLowerCase();
}

export function parseText(
  text: string,
  schema = shortTextSchema,
): ParseResult<string | null> {
  return parseOptional(text, () => validateValue(schema, text.trim()));
}

export function parseNotes(text: string): ParseResult<string | null> {
  return parseText(text, notesSchema);
}

/** One condition a line, without blank lines, bullets or numbering. */
export function parseConditionLines(text: string): ParseResult<string[]> {
  const conditions: string[] = [];
  for (const [index, line] of text.split(/\r\n|[\n\r\u2028]/).entries()) {
    const condition = parseText(line.trim().replace(LIST_MARKER, ''));
    if (!condition.isValid) {
      return rejectInput(`Line ${index + 1} is too long. ${condition.error}`);
    }
    if (condition.value !== null) {
      conditions.push(condition.value);
    }
  }
  return acceptValue(conditions);
}
