import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Row, Stack } from '@/components/atoms/Stack';
import { Footnote } from '@/components/molecules/Footnote';
import { formatAmount } from '@/domain/format/numbers';
import type { CategoryBalance } from '@/domain/progress/payments';
import { PAYMENT_CATEGORY_LABELS } from '@/domain/records/payment';
import { useAppSelector } from '@/hooks/store';
import { selectCategoryBalances } from '@/store/selectors';

import { SummaryCard } from './SummaryCard';

interface Props {
  hasBars?: boolean;
}

function BalanceRow({
  balance: { category, leftCents, overpaidCents, owedCents, paidCents },
  hasBars,
}: Props & { balance: CategoryBalance }): ReactNode {
  const label = PAYMENT_CATEGORY_LABELS[category];
  const paidText = `${formatAmount(paidCents)} paid`;
  return (
    <Stack gap={hasBars ? 'sm' : 'xs'}>
      <Row gap="xs" spread wrap>
        <AppText>{label}</AppText>
        <AppText variant="bodyStrong">
          {owedCents === null ? paidText : `${formatAmount(leftCents)} left`}
        </AppText>
      </Row>
      {owedCents !== null && hasBars && (
        <ProgressBar
          color="warning"
          fraction={paidCents / owedCents}
          label={label}
        />
      )}
      {owedCents !== null && (
        <AppText color="onSurfaceVariant" variant="caption">
          {`${paidText} of ${formatAmount(owedCents)} owed`}
        </AppText>
      )}
      {overpaidCents > 0 && (
        <AppText variant="captionStrong">
          {`${formatAmount(overpaidCents)} more than owed`}
        </AppText>
      )}
    </Stack>
  );
}

export function PaymentsCard({ hasBars }: Props): ReactNode {
  const navigation = useNavigation();
  const balances = useAppSelector(selectCategoryBalances);
  return (
    <SummaryCard
      link={{
        label: 'Amounts owed',
        onPress: () => navigation.navigate('AmountsOwed'),
      }}
      title="Payments"
    >
      {balances.length === 0 ? (
        <AppText color="onSurfaceVariant">
          Have fees or fines? Add what you owe to see how much is left.
        </AppText>
      ) : (
        <Stack gap="lg">
          {balances.map((balance) => (
            <BalanceRow
              balance={balance}
              hasBars={hasBars}
              key={balance.category}
            />
          ))}
          <Footnote>Totals are based on your entries.</Footnote>
        </Stack>
      )}
    </SummaryCard>
  );
}
