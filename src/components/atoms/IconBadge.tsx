import type { ReactNode } from 'react';
import { View } from 'react-native';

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
      style={{
        alignItems: 'center',
        backgroundColor: tints[color],
        borderRadius: round ? RADII.full : RADII.control,
        height: size,
        justifyContent: 'center',
        width: size,
      }}
    >
      <Icon color={color} icon={icon} size={size / 2} />
    </View>
  );
}
