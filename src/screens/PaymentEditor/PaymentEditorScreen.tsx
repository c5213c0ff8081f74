import Receipt from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';

import { ChipGroup } from '@/components/molecules/ChipGroup';
import { AmountField } from '@/components/molecules/fields/AmountField';
import { TextField } from '@/components/molecules/fields/TextField';
import { Footnote } from '@/components/molecules/Footnote';
import { SaveButton } from '@/components/molecules/SaveButton';
import { DateField } from '@/components/organisms/DateField';
import { StackScreen } from '@/components/templates/StackScreen';
import {
  createPaymentFormValues,
  createPaymentParsers,
} from '@/domain/payments/paymentForm';
import {
  PAYMENT_CATEGORIES,
  PAYMENT_CATEGORY_LABELS,
} from '@/domain/records/payment';
import { getDate } from '@/domain/time/localDateTime';
import { useAppSelector } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useNewId } from '@/hooks/useNewId';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import type { RootScreenProps } from '@/navigation/routes';
import { selectNow, selectPayments } from '@/store/selectors';
import { deletePayments, savePayments } from '@/store/slices/payments';

export function PaymentEditorScreen({
  navigation,
  route,
}: RootScreenProps<'PaymentEditor'>): ReactNode {
  const { confirmDelete } = useConfirm();
  const now = useAppSelector(selectNow);
  const today = getDate(now);
  const [payments] = useState(useAppSelector(selectPayments));
  const original = payments.find(({ id }) => id === route.params?.paymentId);
  const newId = useNewId();
  const { createdAt, id } = original ?? { createdAt: now, id: newId };

  const form = useParsedForm(
    createPaymentFormValues(original, today, payments.at(-1)),
    createPaymentParsers(original, today),
  );
  const saveForm = useScreenForm(form);

  async function requestDelete(): Promise<void> {
    if (await confirmDelete('payment')) {
      await saveForm([deletePayments([id])], 'Deleted');
    }
  }

  return (
    <StackScreen
      footer={
        <SaveButton
          onSave={(fields) =>
            saveForm([savePayments([{ ...fields, createdAt, id }])])
          }
          result={form.result}
        />
      }
      onBack={() => navigation.goBack()}
      onDelete={original && requestDelete}
      title={original ? 'Edit payment' : 'New payment'}
    >
      <ChipGroup
        {...form.getFieldProps('category')}
        getOptionLabel={(category) => PAYMENT_CATEGORY_LABELS[category]}
        label="What was it for?"
        options={PAYMENT_CATEGORIES}
      />
      <AmountField
        {...form.getFieldProps('amountCents', 'date')}
        label="Amount"
      />
      <DateField
        {...form.getFieldProps('date', 'reference')}
        label="Date"
        maxDate={today}
        today={today}
      />
      <TextField
        {...form.getFieldProps('reference', 'notes')}
        autoCorrect={false}
        icon={Receipt}
        label="Reference"
        placeholder="Receipt number"
      />
      <TextField {...form.getFieldProps('notes')} label="Notes" multiline />
      <Footnote>
        This is only your record. Daykeep does not send money. Keep your
        receipt.
      </Footnote>
    </StackScreen>
  );
}
