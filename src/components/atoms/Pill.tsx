import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/assets/theme/colors';
import { RADII, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface Props {
  color?: ColorName;
  icon?: LucideIcon;
  label: string;
}

export function Pill({ color = 'accent', icon, label }: Props): ReactNode {
  const { tints } = useTheme();
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor: tints[color],
        borderRadius: RADII.full,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: SPACING.xs,
      }}
    >
      {icon && <Icon color={color} icon={icon} size={13} />}
      <AppText color={color} variant="captionStrong">
        {label}
      </AppText>
    </Row>
  );
}
