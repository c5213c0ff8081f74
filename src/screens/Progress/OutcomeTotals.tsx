import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import type { Glyph } from '@/components/atoms/Icon';
import { IconBadge } from '@/components/atoms/IconBadge';
import { Row } from '@/components/atoms/Stack';
import { CALL_OUTCOME_GLYPHS, PENDING_TEST_GLYPH } from '@/components/glyphs';
import { formatNumber } from '@/domain/format/numbers';
import type { OutcomeCounts } from '@/domain/progress/callCounts';
import {
  CALL_OUTCOME_LABELS,
  CALL_OUTCOMES,
  PENDING_TEST_LABEL,
} from '@/domain/records/call';

interface TotalProps {
  count: number;
  glyph: Glyph;
  label: string;
}

function Total({ count, glyph, label }: TotalProps): ReactNode {
  return (
    <Row gap="sm" style={{ maxWidth: '100%', minWidth: '47%' }}>
      <IconBadge {...glyph} round size={32} />
      <AppText color="onSurfaceVariant">
        <AppText variant="subtitle">{formatNumber(count)}</AppText> {label}
      </AppText>
    </Row>
  );
}

interface Props {
  counts: OutcomeCounts;
  pendingCount: number;
}

/** The count of each outcome. It is also the legend of the month grid. */
export function OutcomeTotals({ counts, pendingCount }: Props): ReactNode {
  return (
    <Row wrap>
      {CALL_OUTCOMES.map((outcome) => (
        <Total
          count={counts[outcome]}
          glyph={CALL_OUTCOME_GLYPHS[outcome]}
          key={outcome}
          label={CALL_OUTCOME_LABELS[outcome]}
        />
      ))}
      {pendingCount > 0 && (
        <Total
          count={pendingCount}
          glyph={PENDING_TEST_GLYPH}
          label={PENDING_TEST_LABEL}
        />
      )}
    </Row>
  );
}
