import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import {
  formatHoursProgress,
  formatHoursRemainder,
} from '@/domain/progress/hours';
import { useAppSelector } from '@/hooks/store';
import { selectHoursProgress } from '@/store/selectors';

import { SummaryCard } from './SummaryCard';

const TITLE = 'Service hours';

export function HoursCard(): ReactNode {
  const navigation = useNavigation();
  const hours = useAppSelector(selectHoursProgress);
  const { done, required } = hours;

  if (required === null) {
    return (
      <SummaryCard
        figure={formatHoursProgress(hours)}
        link={{
          label: 'Set required hours',
          onPress: () => navigation.navigate('ProfileEditor'),
        }}
        title={TITLE}
      >
        <AppText color="onSurfaceVariant">
          Have hours to do? Set the total to see how many are left.
        </AppText>
      </SummaryCard>
    );
  }
  return (
    <SummaryCard figure={formatHoursProgress(hours)} title={TITLE}>
      <ProgressBar color="success" fraction={done / required} label={TITLE} />
      <AppText color="onSurfaceVariant" variant="caption">
        {formatHoursRemainder(done, required)}
      </AppText>
    </SummaryCard>
  );
}
