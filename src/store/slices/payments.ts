import type { Payment } from '@/domain/records/payment';

import { createSortedListSlice } from './createSortedListSlice';

export const paymentsSlice = createSortedListSlice<Payment>(
  'payments',
  (payment) => payment.date,
);

export const { deleteItems: deletePayments, saveItems: savePayments } =
  paymentsSlice.actions;
