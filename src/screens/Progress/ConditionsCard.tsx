import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { LeadingBadge } from '@/components/atoms/LeadingBadge';
import { Row } from '@/components/atoms/Stack';
import { useAppSelector } from '@/hooks/store';
import { selectTrackedConditions } from '@/store/progress/selectors';

import { SummaryCard } from './SummaryCard';

export function ConditionsCard(): ReactNode {
  const navigation = useNavigation();
  const conditions = useAppSelector(selectTrackedConditions);
  return (
    <SummaryCard
      link={{
        label: 'Edit conditions',
        onPress: () => navigation.navigate('Conditions'),
      }}
      title="Tracked conditions"
    >
      {conditions.length === 0 && (
        <AppText color="onSurfaceVariant">
          Track a condition to keep it in view here.
        </AppText>
      )}
      {conditions.map(({ id, text }) => (
        <Row key={id}>
          <LeadingBadge color="accent" icon={Pin} round size={28} />
          <AppText>{text}</AppText>
        </Row>
      ))}
    </SummaryCard>
  );
}
