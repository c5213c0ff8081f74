import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { Logo } from '@/components/atoms/Logo';
import { Row, Stack } from '@/components/atoms/Stack';
import { useTheme } from '@/context/ThemeContext';

export function LoadingScreen(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      gap="xl"
      grow
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <Logo size={88} />
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText color="onSurfaceVariant">Opening Daykeep</AppText>
      </Row>
    </Stack>
  );
}
