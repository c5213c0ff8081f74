import type { ReactNode } from 'react';

import { SPACING } from '@/assets/theme/layout';

import { AppText } from '../atoms/AppText';
import { Stack } from '../atoms/Stack';

interface Props {
  children: ReactNode;
  title: string;
}

export function Section({ children, title }: Props): ReactNode {
  return (
    <Stack gap="md" style={{ marginTop: SPACING.xs }}>
      <AppText color="onSurfaceVariant" role="heading" variant="overline">
        {title}
      </AppText>
      <Stack gap="lg">{children}</Stack>
    </Stack>
  );
}
