import type { ComponentProps, ReactNode } from 'react';

import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';

/** Text in a widget, which cannot grow with the system text size. */
export function WidgetText(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      numberOfLines={2}
      {...props}
    />
  );
}
