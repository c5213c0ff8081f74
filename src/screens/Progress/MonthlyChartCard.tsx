import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Divider } from '@/components/atoms/Divider';
import { PAYMENT_GLYPH, SERVICE_HOURS_GLYPH } from '@/components/glyphs';
import {
  formatAmount,
  formatCount,
  formatNumber,
} from '@/domain/format/numbers';
import { formatRoundedAmount } from '@/domain/progress/monthlyTotals';
import { useAppSelector } from '@/hooks/store';
import { selectMonthlyTotals } from '@/store/progress/selectors';

import { BarChart } from './BarChart';
import { SummaryCard } from './SummaryCard';

export function MonthlyChartCard(): ReactNode {
  const totals = useAppSelector(selectMonthlyTotals);
  const isEmpty = totals.every(
    ({ hours, paidCents }) => hours === 0 && paidCents === 0,
  );
  return (
    <SummaryCard title={`Last ${totals.length} months`}>
      {isEmpty ? (
        <AppText color="onSurfaceVariant">
          Add hours or a payment on Timeline to see them by month.
        </AppText>
      ) : (
        <>
          <BarChart
            bars={totals.map(({ hours, month }) => ({ month, value: hours }))}
            color={SERVICE_HOURS_GLYPH.color}
            formatShortValue={formatNumber}
            formatValue={(hours) => formatCount(hours, 'hour')}
            title="Hours worked"
          />
          <Divider />
          <BarChart
            bars={totals.map(({ month, paidCents }) => ({
              month,
              value: paidCents,
            }))}
            color={PAYMENT_GLYPH.color}
            formatShortValue={formatRoundedAmount}
            formatValue={formatAmount}
            title="Amount paid"
          />
        </>
      )}
    </SummaryCard>
  );
}
