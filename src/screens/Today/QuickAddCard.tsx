import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PAYMENT_GLYPH, SERVICE_HOURS_GLYPH } from '@/components/glyphs';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { formatAmount, formatCount } from '@/domain/format/numbers';
import { useAppSelector } from '@/hooks/store';
import { selectCategoryBalances, selectHoursProgress } from '@/store/selectors';

export function QuickAddCard(): ReactNode {
  const navigation = useNavigation();
  const hours = useAppSelector(selectHoursProgress);
  const balances = useAppSelector(selectCategoryBalances);
  const paidCents = balances.reduce(
    (total, balance) => total + balance.paidCents,
    0,
  );
  return (
    <RowGroup>
      <ListRow
        caption={`${formatCount(hours.done, 'hour')} so far`}
        glyph={SERVICE_HOURS_GLYPH}
        onPress={() => navigation.navigate('ServiceEntryEditor')}
        title="Log service hours"
      />
      <ListRow
        caption={`${formatAmount(paidCents)} paid so far`}
        glyph={PAYMENT_GLYPH}
        onPress={() => navigation.navigate('PaymentEditor')}
        title="Log a payment"
      />
    </RowGroup>
  );
}
