import type { z } from 'zod/v3';

/** A parsed value, or the message that the user sees beside the field. */
export type ParseResult<Value> =
  { error: string; isValid: false } | { isValid: true; value: Value };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(error: string): ParseResult<never> {
  return { error, isValid: false };
}

/** Applies a record field's schema, reporting the first rule that fails. */
export function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: Value,
): ParseResult<Value> {
  const [issue] = schema.safeParse(value).error?.issues ?? [];
  return issue ? rejectInput(issue.message) : acceptValue(value);
}

/** Blank `text` is null; anything else goes to `parseText`. */
export function parseOptional<Value>(
  text: string,
  parseText: (text: string) => ParseResult<Value>,
): ParseResult<Value | null> {
  return text.trim() === '' ? acceptValue(null) : parseText(text);
}
