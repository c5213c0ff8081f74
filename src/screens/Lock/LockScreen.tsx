import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconBadge } from '@/components/atoms/IconBadge';
import { Logo } from '@/components/atoms/Logo';
import { Stack } from '@/components/atoms/Stack';
import { useAnnouncement } from '@/components/atoms/useAnnouncement';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useTheme } from '@/context/ThemeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { unlockApp } from '@/store/lock/thunks';

import { PromptFailureNotice } from './PromptFailureNotice';

const TITLE = 'Daykeep is locked';

function LockedLogo(): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <Logo size={96} />
      <View style={[styles.badge, { backgroundColor: colors.background }]}>
        <IconBadge color="accent" icon={Lock} round size={36} />
      </View>
    </View>
  );
}

/** Shows only the logo while it covers an unlocked app in background. */
export function LockScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { failure, status } = useAppSelector((state) => state.lock);

  useAnnouncement(status === 'locked' ? TITLE : undefined);

  if (status !== 'locked') {
    return (
      <ScreenFrame>
        <Stack style={styles.center}>
          <Logo size={96} />
        </Stack>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      footer={
        // Never disabled: Android can drop a prompt without reporting a result.
        <Button
          icon={LockOpen}
          label="Unlock"
          onPress={() => dispatch(unlockApp())}
        />
      }
    >
      <Stack gap="xxl" style={styles.center}>
        <LockedLogo />
        <Stack gap="md" style={styles.text}>
          <AppText align="center" role="heading" variant="headline">
            {TITLE}
          </AppText>
          {failure === 'failed' || failure === 'lockedOut' ? (
            <PromptFailureNotice failure={failure} />
          ) : (
            <AppText align="center" color="onSurfaceVariant">
              {failure === 'cancelled'
                ? 'Still locked. Tap Unlock when you are ready.'
                : 'Use your face, fingerprint or passcode.'}
            </AppText>
          )}
        </Stack>
      </Stack>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.full,
    bottom: -SPACING.md,
    padding: SPACING.xs,
    position: 'absolute',
    right: -SPACING.md,
  },
  center: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
  },
  text: { alignSelf: 'stretch' },
});
