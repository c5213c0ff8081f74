import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { selectOutcomeCounts } from '@/store/progress/selectors';
import { selectPendingTests } from '@/store/selectors';

import { OutcomeTotals } from './OutcomeTotals';
import { SummaryCard } from './SummaryCard';

export function TestsCard(): ReactNode {
  const navigation = useNavigation();
  const counts = useAppSelector(selectOutcomeCounts);
  const pendingTests = useAppSelector(selectPendingTests);
  return (
    <SummaryCard
      link={{
        label: 'Full call history',
        onPress: () => navigation.navigate('CallHistory'),
      }}
      title="Tests"
    >
      <OutcomeTotals counts={counts} pendingCount={pendingTests.length} />
    </SummaryCard>
  );
}
