import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/assets/theme/colors';
import { RADII, SPACING } from '@/assets/theme/layout';
import { useHasLargeText } from '@/context/LargeTextContext';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Icon } from '../atoms/Icon';
import { Row, Stack } from '../atoms/Stack';
import { useSharedAnnouncement } from '../atoms/useAnnouncement';

interface Props {
  action?: { label: string; onPress: () => unknown };
  color?: ColorName;
  icon?: LucideIcon;
  message?: string;
  title: string;
}

/** A lasting message about a state, with the action that changes it. It is announced. */
export function Notice({
  action,
  color = 'warning',
  icon = TriangleAlert,
  message,
  title,
}: Props): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  useSharedAnnouncement(message === undefined ? title : `${title}. ${message}`);
  return (
    <Row
      align="flex-start"

      style={[
        styles.notice,
        { backgroundColor: colors.surface, borderColor: colors[color] },
      ]}
    >
      {!hasLargeText && <Icon color={color} icon={icon} />}
      <Stack gap="xs" grow>
        <Stack
          accessible
          gap="xs"
          role={color === 'error' ? 'alert' : undefined}
        >
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText color="onSurfaceVariant" variant="caption">
              {message}
            </AppText>
          )}
        </Stack>
        {action && (
          <Row style={styles.action}>
            <Button {...action} alignStart variant="text" />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { marginBottom: -SPACING.md, marginTop: -SPACING.xs },
  notice: { borderRadius: RADII.card, borderWidth: 1, padding: SPACING.lg },
});
