import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { AmountField } from '@/components/molecules/fields/AmountField';
import { Footnote } from '@/components/molecules/Footnote';
import { SaveButton } from '@/components/molecules/SaveButton';
import { StackScreen } from '@/components/templates/StackScreen';
import { formatDollars } from '@/domain/format/numbers';
import { parseAmount } from '@/domain/input/decimal';
import { parseOptional } from '@/domain/input/parseResult';
import {
  PAYMENT_CATEGORIES,
  PAYMENT_CATEGORY_LABELS,
  type PaymentCategory,
} from '@/domain/records/payment';
import { useAppSelector } from '@/hooks/store';
import { useParsedForm } from '@/hooks/useParsedForm';
import { useScreenForm } from '@/hooks/useScreenForm';
import type { RootScreenProps } from '@/navigation/routes';
import { selectProfile } from '@/store/selectors';
import { updateProfile } from '@/store/slices/profile';

type ByCategory<Value> = Record<PaymentCategory, Value>;

function mapCategories<Value>(
  getValue: (category: PaymentCategory) => Value,
): ByCategory<Value> {
  return Object.fromEntries(
    PAYMENT_CATEGORIES.map((category) => [category, getValue(category)]),
  ) as ByCategory<Value>;
}

const PARSERS = mapCategories(
  (category) => (values: ByCategory<string>) =>
    parseOptional(values[category], parseAmount),
);

export function AmountsOwedScreen({
  navigation,
}: RootScreenProps<'AmountsOwed'>): ReactNode {
  const profile = useAppSelector(selectProfile);
  const form = useParsedForm<ByCategory<string>, ByCategory<number | null>>(
    mapCategories((category) => {
      const cents = profile.owedCents[category];
      return cents === null ? '' : formatDollars(cents);
    }),
    PARSERS,
  );
  const saveForm = useScreenForm(form);
  return (
    <StackScreen
      footer={
        <SaveButton
          onSave={(owedCents) => saveForm([updateProfile({ owedCents })])}
          result={form.result}
        />
      }
      onBack={() => navigation.goBack()}
      title="Amounts owed"
    >
      <AppText color="onSurfaceVariant">
        Enter what you owed before the payments you log here. Leave the rest
        empty.
      </AppText>
      {PAYMENT_CATEGORIES.map((category, index) => (
        <AmountField
          {...form.getFieldProps(category, PAYMENT_CATEGORIES[index + 1])}
          key={category}
          label={PAYMENT_CATEGORY_LABELS[category]}
        />
      ))}
      <Footnote>
        Daykeep does not add interest. Ask your officer or the clerk for your
        official balance.
      </Footnote>
    </StackScreen>
  );
}
