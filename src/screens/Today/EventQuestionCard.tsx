import type { ReactNode } from 'react';

import type { ColorName } from '@/assets/theme/colors';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { LeadingBadge } from '@/components/atoms/LeadingBadge';
import { Row, Stack } from '@/components/atoms/Stack';
import { EVENT_KIND_GLYPHS } from '@/components/glyphs';
import { formatDateTime } from '@/domain/format/times';
import type { EventRecord } from '@/domain/records/event';
import { useAppSelector } from '@/hooks/store';
import { selectToday, selectUses24HourClock } from '@/store/selectors';

interface Props {
  accessory?: ReactNode;
  borderColor?: ColorName;
  /** The answers. */
  children: ReactNode;
  event: EventRecord;
  question: string;
}

export function EventQuestionCard({
  accessory,
  borderColor,
  children,
  event,
  question,
}: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  return (
    <Card borderColor={borderColor}>
      <Row>
        <LeadingBadge {...EVENT_KIND_GLYPHS[event.kind]} />
        <Stack grow>
          <Row gap="xs" spread wrap>
            <AppText role="heading" variant="subtitle">
              {question}
            </AppText>
            {accessory}
          </Row>
          <AppText color="onSurfaceVariant" variant="caption">
            {`${event.title} · ${formatDateTime(event.startsAt, today, uses24HourClock)}`}
          </AppText>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
