import type { ReactNode } from 'react';

import type { ColorName } from '@/assets/theme/colors';
import type { TextVariant } from '@/assets/theme/typography';
import { Stack } from '@/components/atoms/Stack';
import type { DeadlineContent } from '@/domain/widgets/widgetSnapshot';

import { WidgetText } from './WidgetText';

interface Props {
  /** Replaces the color of all three lines. */
  color?: ColorName;
  countdownVariant?: TextVariant;
  deadline: DeadlineContent;
}

export function DeadlineText({
  color,
  countdownVariant = 'title',
  deadline,
}: Props): ReactNode {
  const detailColor = color ?? 'onSurfaceVariant';
  return (
    <Stack style={{ gap: 2 }}>
      <WidgetText color={color} variant={countdownVariant}>
        {deadline.countdown}
      </WidgetText>
      <WidgetText color={detailColor} numberOfLines={1} variant="caption">
        {deadline.title}
      </WidgetText>
      {deadline.time !== null && (
        <WidgetText color={detailColor} variant="caption">
          {deadline.time}
        </WidgetText>
      )}
    </Stack>
  );
}
