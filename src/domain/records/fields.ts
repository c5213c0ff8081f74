import { z } from 'zod/v3';

import { formatNumber } from '../format/numbers';

// A message on a field schema is shown to the user beside the field.

export const idSchema = z.string().min(1);
export const dateSchema = z.string().date();
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const dateTimeSchema = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d$/);

/** `maxLength` counts code points, so an emoji is not two characters. */
export function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .min(1)
    .refine(
      (text) => Array.from(text).length <= maxLength,
      (text) => ({
        message: `Use ${formatNumber(maxLength)} characters or fewer. This has ${formatNumber(Array.from(text).length)}.`,
      }),
    );
}

export const shortTextSchema = createTextSchema(200);
export const notesSchema = createTextSchema(2000);

export const amountCentsSchema = z
  .number()
  .max(9_999_999_999, 'The most you can enter is $99,999,999.99.')
  .int()
  .positive('Enter an amount above $0.');
