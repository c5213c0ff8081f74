import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../atoms/AppText';
import type { Glyph } from '../atoms/Icon';
import { LeadingBadge } from '../atoms/LeadingBadge';
import { Row, Stack } from '../atoms/Stack';

interface Props {
  accessory?: ReactNode;
  glyph?: Glyph;
  overline: string;
  title: string;
}

/** A card's subject in small capitals, over its status. */
export function CardHeader({
  accessory,
  glyph,
  overline,
  title,
}: Props): ReactNode {
  return (
    <Row gap="sm" wrap>
      <Row style={styles.titles}>
        {glyph && <LeadingBadge {...glyph} />}
        <Stack style={{ flexShrink: 1 }}>
          <AppText color="onSurfaceVariant" variant="overline">
            {overline}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </Stack>
      </Row>
      {accessory && <Stack style={styles.accessory}>{accessory}</Stack>}
    </Row>
  );
}

// On one line the titles take the free width. A wrapped accessory fills its line.
const styles = StyleSheet.create({
  accessory: { flexGrow: 1 },
  titles: { flexGrow: 1000, maxWidth: '100%' },
});
