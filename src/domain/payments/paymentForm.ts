import { formatDollars } from '../format/numbers';
import { parsePastDate, toDateInput } from '../input/date';
import { parseAmount } from '../input/decimal';
import type { FieldParsers } from '../input/form';
import { acceptValue } from '../input/parseResult';
import { parseNotes, parseText } from '../input/text';
import {
  PAYMENT_CATEGORIES,
  type Payment,
  type PaymentCategory,
} from '../records/payment';
import type { LocalDate } from '../time/localDate';

interface PaymentFormValues {
  amountCents: string;
  category: PaymentCategory;
  date: string;
  notes: string;
  reference: string;
}

/** A new payment starts in the category of `latestPayment`. */
export function createPaymentFormValues(
  original: Payment | undefined,
  today: LocalDate,
  latestPayment: Payment | undefined,
): PaymentFormValues {
  return {
    amountCents: original ? formatDollars(original.amountCents) : '',
    category: (original ?? latestPayment)?.category ?? PAYMENT_CATEGORIES[0],
    date: toDateInput(original?.date ?? today),
    notes: original?.notes ?? '',
    reference: original?.reference ?? '',
  };
}

export function createPaymentParsers(
  original: Payment | undefined,
  today: LocalDate,
): FieldParsers<PaymentFormValues, Pick<Payment, keyof PaymentFormValues>> {
  return {
    amountCents: (values) => parseAmount(values.amountCents),
    category: (values) => acceptValue(values.category),
    date: (values) => parsePastDate(values.date, today, original?.date),
    notes: (values) => parseNotes(values.notes),
    reference: (values) => parseText(values.reference),
  };
}
