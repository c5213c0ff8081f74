import { z } from 'zod/v3';

import {
  amountCentsSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  notesSchema,
  shortTextSchema,
} from './fields';

export const PAYMENT_CATEGORIES = [
  'restitution',
  'fine',
  'supervisionFee',
  'courtCost',
] as const;

export type PaymentCategory = (typeof PAYMENT_CATEGORIES)[number];

export const PAYMENT_CATEGORY_LABELS: Record<PaymentCategory, string> = {
  courtCost: 'Court costs',
  fine: 'Fines',
  restitution: 'Restitution',
  supervisionFee: 'Supervision fees',
};

export const paymentSchema = z.object({
  amountCents: amountCentsSchema,
  category: z.enum(PAYMENT_CATEGORIES),
  createdAt: dateTimeSchema,
  date: dateSchema,
  id: idSchema,
  notes: notesSchema.nullable(),
  reference: shortTextSchema.nullable(),
});

export type Payment = z.infer<typeof paymentSchema>;
