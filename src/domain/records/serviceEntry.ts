import { z } from 'zod/v3';

import {
  dateSchema,
  dateTimeSchema,
  idSchema,
  notesSchema,
  shortTextSchema,
} from './fields';

export const HOURS_STEP = 0.25;
export const MAX_HOURS_WORKED = 24;

export const hoursWorkedSchema = z
  .number()
  .positive('Enter at least 0.25 hours.')
  .max(MAX_HOURS_WORKED, 'One entry can hold up to 24 hours.')
  .multipleOf(HOURS_STEP, 'Use quarter hours, like 1.25, 1.5 or 1.75.');

export const serviceEntrySchema = z.object({
  createdAt: dateTimeSchema,
  date: dateSchema,
  hours: hoursWorkedSchema,
  id: idSchema,
  notes: notesSchema.nullable(),
  organization: shortTextSchema.nullable(),
});

export type ServiceEntry = z.infer<typeof serviceEntrySchema>;
