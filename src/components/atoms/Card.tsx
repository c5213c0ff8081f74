import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import type { ColorName } from '@/assets/theme/colors';
import { RADII, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { Stack } from './Stack';

interface Props extends ViewProps {
  /** Outlines a card that needs attention. */
  borderColor?: ColorName;
}

export function Card({ borderColor, style, ...viewProps }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Stack
      {...viewProps}
      gap="md"
      style={[
        styles.card,
        {
          backgroundColor: theme.colors.surface,
          borderColor: borderColor
            ? theme.colors[borderColor]
            : theme.cardBorderColor,
          boxShadow: theme.cardShadow,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: SPACING.lg },
});
