import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/assets/theme/layout';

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

/** The layout of a row: icon, title, caption and what follows them. */
export function RowContent({
  accessory,
  caption,
  control,
  glyph,
  title,
}: RowContentProps): ReactNode {
  return (
    <Row style={styles.row}>
      {glyph && <IconBadge {...glyph} />}
      <Row gap="xs" grow wrap>
        <Stack style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {caption !== undefined && (
            <AppText color="onSurfaceVariant" variant="caption">
              {caption}
            </AppText>
          )}
        </Stack>
        {accessory}
      </Row>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, paddingVertical: SPACING.md },
  text: { flexBasis: 120, flexGrow: 1, flexShrink: 1, gap: 2 },
});
