import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/assets/theme/colors';
import {
  MAX_FONT_SCALES,
  TYPOGRAPHY,
  type TextVariant,
} from '@/assets/theme/typography';
import { useTheme } from '@/context/ThemeContext';

interface Props extends TextProps {
  align?: 'center' | 'right';
  color?: ColorName;
  variant?: TextVariant;
}

export function AppText({
  align,
  color = 'onSurface',
  style,
  variant = 'body',
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        align && styles[align],
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  text: { flexShrink: 1 },
});
const variantStyles = StyleSheet.create(TYPOGRAPHY);
