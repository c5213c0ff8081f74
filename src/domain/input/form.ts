import type { ParseResult } from './parseResult';

/** One parser a field. Each sees all values, for rules that span fields. */
export type FieldParsers<Values, Parsed> = {
  [Name in keyof Parsed]: (values: Values) => ParseResult<Parsed[Name]>;
};

export interface ParsedForm<Parsed> {
  errors: Partial<Record<keyof Parsed, string>>;
  /** Null while any field is invalid. */
  result: Parsed | null;
  /** The fields that are valid, for previews of an incomplete form. */
  validFields: Partial<Parsed>;
}

export function parseForm<Values, Parsed>(
  parsers: FieldParsers<Values, Parsed>,
  values: Values,
): ParsedForm<Parsed> {
  const errors: ParsedForm<Parsed>['errors'] = {};
  const validFields: Partial<Parsed> = {};
  for (const name of Object.keys(parsers) as (keyof Parsed)[]) {
    const field = parsers[name](values);
    if (field.isValid) {
      validFields[name] = field.value;
    } else {
      errors[name] = field.error;
    }
  }
  const isValid = Object.keys(errors).length === 0;
  return {
    errors,
    result: isValid ? (validFields as Parsed) : null,
    validFields,
  };
}
