import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/assets/theme/colors';
import { MIN_TOUCH_SIZE } from '@/assets/theme/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  color?: ColorName;
  disabled?: boolean;
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  size?: number;
}

export function IconButton({
  color,
  icon,
  size = 22,
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        width: MIN_TOUCH_SIZE,
      }}
    >
      <Icon color={color} icon={icon} size={size} />
    </Touchable>
  );
}
