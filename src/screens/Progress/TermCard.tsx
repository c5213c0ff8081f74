import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { ProgressRing } from '@/components/atoms/ProgressRing';
import { Row, Stack } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { formatDateWithYear } from '@/domain/format/dates';
import { formatDaysLeft } from '@/domain/progress/term';
import { SUPERVISION_TYPE_LABELS } from '@/domain/records/profile';
import { useAppSelector } from '@/hooks/store';
import { selectProfile, selectTermProgress } from '@/store/selectors';

export function TermCard(): ReactNode {
  const navigation = useNavigation();
  const term = useAppSelector(selectTermProgress);
  const { type } = useAppSelector(selectProfile);

  if (term === null) {
    return (
      <Card style={{ paddingVertical: 0 }}>
        <EmptyState
          action={{
            label: 'Add your dates',
            onPress: () => navigation.navigate('ProfileEditor'),
          }}
          icon={ChartPie}
          message="Add your start and end dates to see the days left."
          title="See how far you are"
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="lg" wrap>
        <ProgressRing label="Term" percent={term.percent} />
        <Stack style={{ flexShrink: 1 }}>
          <AppText color="onSurfaceVariant" role="heading" variant="overline">
            {`${type === null ? 'Your' : SUPERVISION_TYPE_LABELS[type]} term`}
          </AppText>
          <AppText variant="title">{formatDaysLeft(term)}</AppText>
          <AppText color="onSurfaceVariant">
            {`${term.daysLeft > 0 ? 'Ends' : 'End date:'} ${formatDateWithYear(term.endDate)}`}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}
