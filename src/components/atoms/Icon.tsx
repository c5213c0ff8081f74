import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/assets/theme/colors';
import { useTheme } from '@/context/ThemeContext';

/** How one kind of thing looks everywhere. */
export interface Glyph {
  color: ColorName;
  icon: LucideIcon;
}

interface Props {
  color?: ColorName;
  icon: LucideIcon;
  size?: number;
}

/** Decorative: the text beside an icon carries its meaning. */
export function Icon({
  color = 'onSurfaceVariant',
  icon: LucideComponent,
  size = 20,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <LucideComponent
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={size < 18 ? 2.4 : 2}
      style={{ flexShrink: 0 }}
    />
  );
}
