import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/assets/theme/colors';
import { RADII, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Icon } from '../atoms/Icon';
import { Row, Stack } from '../atoms/Stack';
import { useAnnouncement } from '../atoms/useAnnouncement';

interface Props {
  action?: { label: string; onPress: () => unknown };
  /** An `error` notice is announced when it appears. */
  color?: ColorName;
  icon?: LucideIcon;
  message?: string;
  title: string;
}

/** A lasting message about a state, with the action that changes it. */
export function Notice({
  action,
  color = 'warning',
  icon = TriangleAlert,
  message,
  title,
}: Props): ReactNode {
  const { tints } = useTheme();
  const isError = color === 'error';
  useAnnouncement(isError ? [title, message].join('. ') : undefined);
  return (
    <Row
      align="flex-start"
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tints[color] }]}
    >
      <Icon color={color} icon={icon} />
      <Stack gap="xs" grow>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText color="onSurfaceVariant" variant="caption">
            {message}
          </AppText>
        )}
        {action && (
          <Row style={styles.action}>
            <Button {...action} variant="text" />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { marginBottom: -SPACING.md, marginTop: -SPACING.xs },
  notice: { borderRadius: RADII.card, padding: SPACING.lg },
});
