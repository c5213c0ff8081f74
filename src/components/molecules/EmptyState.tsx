import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/assets/theme/colors';
import { SPACING } from '@/assets/theme/layout';

import { AppText } from '../atoms/AppText';
import { Button, type ButtonProps } from '../atoms/Button';
import { IconBadge } from '../atoms/IconBadge';
import { Stack } from '../atoms/Stack';

interface Props {
  action?: ButtonProps;
  color?: ColorName;
  icon: LucideIcon;
  message: string;
  title: string;
}

/** Fills the space that it is given and centers itself there. */
export function EmptyState({
  action,
  color = 'accent',
  icon,
  message,
  title,
}: Props): ReactNode {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconBadge color={color} icon={icon} round size={88} />
      <Stack gap="sm">
        <AppText align="center" role="heading" variant="title">
          {title}
        </AppText>
        <AppText align="center" color="onSurfaceVariant">
          {message}
        </AppText>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
});
