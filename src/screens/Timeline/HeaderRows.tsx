import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { formatMonth } from '@/domain/format/dates';
import { formatAmount, formatCount } from '@/domain/format/numbers';
import type { MonthHeader } from '@/domain/timeline/buildTimeline';

function HeaderRow({
  children,
  title,
}: {
  children: ReactNode;
  title: string;
}): ReactNode {
  return (
    <Row gap="xs" spread style={styles.row} wrap>
      <AppText
        color="onSurfaceVariant"
        role="heading"
        style={styles.text}
        variant="overline"
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function MonthHeaderRow({ header }: { header: MonthHeader }): ReactNode {
  const totals = [
    header.hours > 0 && formatCount(header.hours, 'hour'),
    header.paidCents > 0 && `${formatAmount(header.paidCents)} paid`,
  ];
  return (
    <HeaderRow title={formatMonth(header.month)}>
      <AppText color="onSurfaceVariant" style={styles.text} variant="caption">
        {totals.filter(Boolean).join(' · ')}
      </AppText>
    </HeaderRow>
  );
}

interface UpcomingProps {
  foldableCount: number;
  isUnfolded: boolean;
  onToggle: () => void;
}

export function UpcomingHeaderRow({
  foldableCount,
  isUnfolded,
  onToggle,
}: UpcomingProps): ReactNode {
  return (
    <HeaderRow title="Upcoming">
      {foldableCount > 0 && (
        <Button
          label={isUnfolded ? 'Show fewer' : `Show ${foldableCount} more`}
          onPress={onToggle}
          variant="text"
        />
      )}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: 'center', minHeight: MIN_TOUCH_SIZE, rowGap: 0 },
  text: { paddingVertical: SPACING.sm },
});
