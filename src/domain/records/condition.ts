import { z } from 'zod/v3';

import { idSchema, shortTextSchema } from './fields';

/** A condition's order is its index in the stored list. */
export const conditionSchema = z.object({
  id: idSchema,
  text: shortTextSchema,
  tracked: z.boolean(),
});

export type Condition = z.infer<typeof conditionSchema>;

export function createConditions(
  texts: readonly string[],
  idPrefix: string,
  tracked: boolean,
): Condition[] {
  return texts.map((text, index) => ({
    id: `${idPrefix}-${index}`,
    text,
    tracked,
  }));
}
