import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/assets/theme/layout';
import { useHasLargeText } from '@/context/LargeTextContext';

import { AppText } from '../atoms/AppText';
import type { Glyph } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { Row, Stack } from '../atoms/Stack';

export interface RowContentProps {
  /** A pill or a figure. It moves under the text when both do not fit. */
  accessory?: ReactNode;
  caption?: string;
  /** A chevron or a switch. It stays at the right edge. */
  control?: ReactNode;
  glyph?: Glyph;
  title: string;
}

/** The layout of a row: icon, title, caption and what follows them. Large text stacks them, without the icon. */
export function RowContent({
  accessory,
  caption,
  control,
  glyph,
  title,
}: RowContentProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const titleText = <AppText variant="bodyStrong">{title}</AppText>;
  const captionText = caption !== undefined && (
    <AppText color="onSurfaceVariant" variant="caption">
      {caption}
    </AppText>
  );

  if (hasLargeText) {
    return (
      <Stack gap="xs" style={styles.row}>
        <Row spread>
          {titleText}
          {control}
        </Row>
        {captionText}
        {accessory && <Row>{accessory}</Row>}
      </Stack>
    );
  }
  return (
    <Row style={styles.row}>
      {glyph && <IconBadge {...glyph} />}
      <Row gap="xs" grow style={styles.body} wrap>
        <Stack style={styles.text}>
          {titleText}
          {captionText}
        </Stack>
        {accessory}
      </Row>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { columnGap: SPACING.sm },
  row: { flexGrow: 1, paddingVertical: SPACING.md },
  text: { flexBasis: 112, flexGrow: 1, flexShrink: 1, gap: 2 },
});
