import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName, Theme } from '@/assets/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'danger' | 'primary' | 'secondary' | 'text' | 'tonal';

export interface ButtonProps {
  /** Lines the label up with the text above the button. */
  alignStart?: boolean;
  busy?: boolean;
  caption?: string;
  /** Smaller text and height, for a button inside a card or header. */
  compact?: boolean;
  disabled?: boolean;
  /** Shares a row with its siblings, and wraps when the text is large. */
  grow?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
}

/** A large label grows to 28 pt, the size of body text at 200%. */
const MAX_LARGE_LABEL_SCALE = 1.75;

const TEXT_COLORS: Record<ButtonVariant, ColorName> = {
  danger: 'error',
  primary: 'onPrimary',
  secondary: 'onSurface',
  text: 'accent',
  tonal: 'accent',
};

function getBackgroundColor(variant: ButtonVariant, theme: Theme): string {
  switch (variant) {
    case 'danger':
      return theme.tints.error;
    case 'primary':
      return theme.colors.primary;
    case 'secondary':
    case 'tonal':
      return theme.colors.surfaceRaised;
    case 'text':
      return 'transparent';
  }
}

export function Button({
  alignStart,
  busy,
  caption,
  compact,
  disabled,
  grow,
  icon,
  iconColor,
  label,
  onPress,
  variant = 'primary',
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const textColor = TEXT_COLORS[variant];
  const isSmall = compact || variant === 'text';
  return (
    <Touchable
      accessibilityHint={caption}
      aria-busy={busy}
      disabled={disabled || busy}
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        isSmall ? styles.small : styles.large,
        variant === 'text' && styles.text,
        grow && styles.grow,
        alignStart && styles.start,
        { backgroundColor: getBackgroundColor(variant, theme) },
      ]}
    >
      {busy && (
        <ActivityIndicator aria-hidden color={theme.colors[textColor]} />
      )}
      {icon && !busy && (
        <Icon color={iconColor ?? textColor} icon={icon} size={18} />
      )}
      <View style={styles.labels}>
        <AppText
          align={alignStart || caption !== undefined ? undefined : 'center'}
          color={textColor}
          maxFontSizeMultiplier={isSmall ? undefined : MAX_LARGE_LABEL_SCALE}
          variant={isSmall ? 'bodyStrong' : 'subtitle'}
        >
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText color="onSurfaceVariant" variant="caption">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
  grow: { flexGrow: 1, minWidth: '44%' },
  labels: { flexShrink: 1 },
  large: {
    borderRadius: RADII.card,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
  },
  small: { borderRadius: RADII.control, paddingHorizontal: SPACING.md },
  start: { justifyContent: 'flex-start' },
  text: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
