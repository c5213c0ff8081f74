import { z } from 'zod/v3';

import type { LocalDate } from '../time/localDate';
import { dateSchema, dateTimeSchema, notesSchema, timeSchema } from './fields';

export const CALL_OUTCOMES = [
  'notCalled',
  'tested',
  'excused',
  'missed',
] as const;

export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export const CALL_OUTCOME_LABELS: Record<CallOutcome, string> = {
  excused: 'Excused',
  missed: 'Missed',
  notCalled: 'Not called',
  tested: 'Tested',
};

export const PENDING_TEST_LABEL = 'Test due';

/** "Not called" alone can be read as "I did not call". */
export const CALL_OUTCOME_CAPTIONS: Record<CallOutcome, string> = {
  excused: 'Approved in advance',
  missed: 'I missed a call or test',
  notCalled: 'No test today',
  tested: 'I gave a sample',
};

/** The date is the id: there is at most one call a day. */
export const colorCallSchema = z.object({
  calledAt: timeSchema.nullable(),
  createdAt: dateTimeSchema,
  date: dateSchema,
  note: notesSchema.nullable(),
  outcome: z.enum(CALL_OUTCOMES),
});

/** The color was named on `callDate`, and no outcome is true yet. */
export const pendingTestSchema = z.object({
  callDate: dateSchema,
  createdAt: dateTimeSchema,
  dueAt: dateTimeSchema,
  /** Becomes the note of the call that ends the pending test. */
  note: notesSchema.nullable(),
});

export type ColorCall = z.infer<typeof colorCallSchema>;
export type PendingTest = z.infer<typeof pendingTestSchema>;
export type CallsByDate = Record<LocalDate, ColorCall>;
