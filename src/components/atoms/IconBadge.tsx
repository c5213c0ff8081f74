import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { Icon, type Glyph } from './Icon';

interface Props extends Glyph {
  round?: boolean;
  size?: number;
}

export function IconBadge({ color, icon, round, size = 40 }: Props): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        round && styles.round,
        { backgroundColor: tints[color], height: size, width: size },
      ]}
    >
      <Icon color={color} icon={icon} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADII.control,
    justifyContent: 'center',
  },
  round: { borderRadius: RADII.full },
});
