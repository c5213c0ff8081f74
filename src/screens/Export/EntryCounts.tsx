import Phone from 'lucide-react-native/icons/phone';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import type { Glyph } from '@/components/atoms/Icon';
import {
  EVENT_KIND_GLYPHS,
  PAYMENT_GLYPH,
  SERVICE_HOURS_GLYPH,
} from '@/components/glyphs';
import { RowContent } from '@/components/molecules/RowContent';
import { RowGroup } from '@/components/molecules/RowGroup';
import { formatNumber } from '@/domain/format/numbers';
import type { DateRange } from '@/domain/summary/dateRange';
import {
  getSummaryEntries,
  type SummaryEntries,
} from '@/domain/summary/entries';
import { useAppSelector } from '@/hooks/store';
import { selectSummaryRecords } from '@/store/pdf/selectors';
import { selectToday } from '@/store/selectors';

const ROWS: readonly {
  caption?: string;
  glyph: Glyph;
  key: keyof SummaryEntries;
  title: string;
}[] = [
  { glyph: { color: 'success', icon: Phone }, key: 'calls', title: 'Calls' },
  {
    glyph: EVENT_KIND_GLYPHS.officerMeeting,
    key: 'checkIns',
    title: 'Check-ins',
  },
  {
    caption: 'Upcoming ones too',
    glyph: EVENT_KIND_GLYPHS.courtDate,
    key: 'courtDates',
    title: 'Court dates',
  },
  {
    glyph: EVENT_KIND_GLYPHS.treatment,
    key: 'otherEvents',
    title: 'Treatment, classes and reports',
  },
  {
    glyph: SERVICE_HOURS_GLYPH,
    key: 'serviceEntries',
    title: 'Service entries',
  },
  { glyph: PAYMENT_GLYPH, key: 'payments', title: 'Payments' },
];

export function EntryCounts({ from, to }: DateRange): ReactNode {
  const records = useAppSelector(selectSummaryRecords);
  const today = useAppSelector(selectToday);
  const entries = useMemo(
    () => getSummaryEntries(records, { from, to }, today),
    [from, records, to, today],
  );
  return (
    <RowGroup>
      {ROWS.map(({ key, ...row }) => {
        const count = formatNumber(entries[key].length);
        return (
          <View
            accessible
            aria-label={`${row.title}, ${count}`}
            key={key}
            role="group"
          >
            <RowContent
              {...row}
              accessory={<AppText variant="subtitle">{count}</AppText>}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}
