import { z } from 'zod/v3';

import {
  amountCentsSchema,
  dateSchema,
  dateTimeSchema,
  notesSchema,
  shortTextSchema,
} from './fields';

export const SUPERVISION_TYPES = ['probation', 'parole'] as const;

export type SupervisionType = (typeof SUPERVISION_TYPES)[number];

export const SUPERVISION_TYPE_LABELS: Record<SupervisionType, string> = {
  parole: 'Parole',
  probation: 'Probation',
};

export const requiredHoursSchema = z
  .number()
  .positive('Enter more than 0 hours, or leave this empty.')
  .max(10_000, 'The most you can enter is 10,000 hours.');

const callWeekdaysChangeSchema = z.object({
  effectiveDate: dateSchema,
  weekdays: z.array(z.number().int().min(0).max(6)),
});

const owedCentsSchema = amountCentsSchema.nullable();

/** There is exactly one profile, so it needs no id. */
export const profileSchema = z.object({
  /** Sorted by `effectiveDate`. Before the first change, every day is a call day. */
  callWeekdaysChanges: z.array(callWeekdaysChangeSchema),
  caseNumber: shortTextSchema.nullable(),
  colorAssigned: shortTextSchema.nullable(),
  /** Null until first-run setup is finished or skipped. */
  createdAt: dateTimeSchema.nullable(),
  endDate: dateSchema.nullable(),
  fullName: shortTextSchema.nullable(),
  owedCents: z.object({
    courtCost: owedCentsSchema,
    fine: owedCentsSchema,
    restitution: owedCentsSchema,
    supervisionFee: owedCentsSchema,
  }),
  requiredServiceHours: requiredHoursSchema.nullable(),
  startDate: dateSchema.nullable(),
  testLineNote: notesSchema.nullable(),
  testLinePhone: shortTextSchema.nullable(),
  type: z.enum(SUPERVISION_TYPES).nullable(),
});

export type CallWeekdaysChange = z.infer<typeof callWeekdaysChangeSchema>;
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = {
  callWeekdaysChanges: [],
  caseNumber: null,
  colorAssigned: null,
  createdAt: null,
  endDate: null,
  fullName: null,
  owedCents: {
    courtCost: null,
    fine: null,
    restitution: null,
    supervisionFee: null,
  },
  requiredServiceHours: null,
  startDate: null,
  testLineNote: null,
  testLinePhone: null,
  type: null,
};
