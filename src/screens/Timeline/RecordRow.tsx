import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { PAYMENT_GLYPH, SERVICE_HOURS_GLYPH } from '@/components/glyphs';
import { ListRow } from '@/components/molecules/ListRow';
import { formatRelativeDate } from '@/domain/format/dates';
import {
  formatAmount,
  formatCount,
  formatNumber,
} from '@/domain/format/numbers';
import { PAYMENT_CATEGORY_LABELS } from '@/domain/records/payment';
import type { RecordItem } from '@/domain/timeline/buildTimeline';
import { useAppSelector } from '@/hooks/store';
import { selectToday } from '@/store/selectors';

import { TimelineEventRow } from './TimelineEventRow';

export const RecordRow = memo(function RecordRow({
  record,
  type,
}: RecordItem): ReactNode {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  switch (type) {
    case 'event':
      return <TimelineEventRow event={record} />;
    case 'payment':
      return (
        <ListRow
          accessory={
            <AppText variant="subtitle">
              {formatAmount(record.amountCents)}
            </AppText>
          }
          accessoryLabel={formatAmount(record.amountCents)}
          caption={[formatRelativeDate(record.date, today), record.reference]
            .filter(Boolean)
            .join(' · ')}
          glyph={PAYMENT_GLYPH}
          onPress={() =>
            navigation.navigate('PaymentEditor', { paymentId: record.id })
          }
          title={PAYMENT_CATEGORY_LABELS[record.category]}
        />
      );
    case 'serviceEntry':
      return (
        <ListRow
          accessory={
            <AppText variant="subtitle">{`${formatNumber(record.hours)} h`}</AppText>
          }
          accessoryLabel={formatCount(record.hours, 'hour')}
          caption={formatRelativeDate(record.date, today)}
          glyph={SERVICE_HOURS_GLYPH}
          onPress={() =>
            navigation.navigate('ServiceEntryEditor', { entryId: record.id })
          }
          title={record.organization ?? 'Service hours'}
        />
      );
  }
});
