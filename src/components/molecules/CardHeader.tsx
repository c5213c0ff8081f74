import type { ReactNode } from 'react';

import { AppText } from '../atoms/AppText';
import type { Glyph } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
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
      <Row style={{ flexGrow: 1, maxWidth: '100%' }}>
        {glyph && <IconBadge {...glyph} />}
        <Stack style={{ flexShrink: 1 }}>
          <AppText color="onSurfaceVariant" variant="overline">
            {overline}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </Stack>
      </Row>
      {accessory}
    </Row>
  );
}
