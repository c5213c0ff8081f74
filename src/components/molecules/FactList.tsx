import type { ReactNode } from 'react';

import { AppText } from '../atoms/AppText';
import type { Glyph } from '../atoms/Icon';
import { LeadingBadge } from '../atoms/LeadingBadge';
import { Row, Stack } from '../atoms/Stack';

export interface Fact {
  glyph: Glyph;
  text: string;
  title: string;
}

/** Short explanations, each with an icon and a heading. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Stack gap="xl">
      {facts.map(({ glyph, text, title }) => (
        <Row align="flex-start" key={title}>
          <LeadingBadge {...glyph} />
          <Stack gap="xs" grow>
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            <AppText color="onSurfaceVariant">{text}</AppText>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
