import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/assets/theme/layout';

interface Props extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children?: ReactNode;
  /** The accessible name. It starts with the visible label. */
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a name, a role, a touch target and a pressed state. */
export function Touchable({
  disabled,
  label,
  onPress,
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.65 },
  target: { minHeight: MIN_TOUCH_SIZE },
});
