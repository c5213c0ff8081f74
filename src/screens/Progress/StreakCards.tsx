import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import type { Glyph } from '@/components/atoms/Icon';
import { IconBadge } from '@/components/atoms/IconBadge';
import { Row } from '@/components/atoms/Stack';
import { EVENT_KIND_GLYPHS } from '@/components/glyphs';
import { formatNumber } from '@/domain/format/numbers';
import { MAX_GAP_LENGTH } from '@/domain/progress/streaks';
import { useAppSelector } from '@/hooks/store';
import {
  selectCheckInStreak,
  selectTestedStreak,
} from '@/store/progress/selectors';

import { STREAK_GLYPH } from './proViews';

/** The two cards stack where they would be narrower than this. */
const MIN_CARD_WIDTH = 150;

interface Props {
  count: number;
  glyph: Glyph;
  label: string;
  /** How `count` is computed, in the user's words. */
  rule: string;
}

function StreakCard({ count, glyph, label, rule }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const figure = formatNumber(count);
  return (
    <Card
      accessible
      aria-label={`${label}: ${figure}. ${rule}`}
      role="summary"
      style={{
        flexBasis: MIN_CARD_WIDTH * fontScale,
        flexGrow: 1,
        flexShrink: 1,
        gap: SPACING.xs,
      }}
    >
      <Row gap="xs" spread>
        <AppText variant={count < 1000 ? 'display' : 'headline'}>
          {figure}
        </AppText>
        <IconBadge {...glyph} />
      </Row>
      <AppText style={{ marginRight: -SPACING.sm }} variant="captionStrong">
        {label}
      </AppText>
      <AppText color="onSurfaceVariant" variant="caption">
        {rule}
      </AppText>
    </Card>
  );
}

export function StreakCards(): ReactNode {
  const testedStreak = useAppSelector(selectTestedStreak);
  const checkInStreak = useAppSelector(selectCheckInStreak);
  return (
    <Row align="stretch" wrap>
      <StreakCard
        count={testedStreak}
        glyph={STREAK_GLYPH}
        label="Tested-on-time streak"
        rule={`Days tested or not called, since a miss or ${MAX_GAP_LENGTH + 1} blank days in a row.`}
      />
      <StreakCard
        count={checkInStreak}
        glyph={EVENT_KIND_GLYPHS.officerMeeting}
        label="Check-ins in a row"
        rule="Officer meetings you went to, since the last missed one."
      />
    </Row>
  );
}
