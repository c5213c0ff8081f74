import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/assets/theme/layout';
import { DarkThemeProvider, useTheme } from '@/context/ThemeContext';

import { Appear } from '../atoms/Appear';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Icon } from '../atoms/Icon';

const SHORT_DURATION_MS = 2200;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

interface ToastOptions {
  isError?: boolean;
  onUndo?: () => unknown;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const needsReading = options.isError || options.onUndo !== undefined;
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    ...options,
    duration: needsReading ? LONG_DURATION_MS : SHORT_DURATION_MS,
    message,
  });
}

export function hideToast(): void {
  hideMessage();
}

function Toast({
  message: { isError, message, onUndo },
}: {
  message: MessageOptions & ToastOptions;
}): ReactNode {
  const { colors, floatingShadow } = useTheme();
  return (
    <Appear
      motion="rise"
      role="status"
      style={[
        styles.toast,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.outline,
          boxShadow: floatingShadow,
          pointerEvents: onUndo ? 'auto' : 'none',
        },
      ]}
    >
      <Icon
        color={isError ? 'error' : 'success'}
        icon={isError ? CircleAlert : CircleCheck}
      />
      <AppText style={styles.message} variant="bodyStrong">
        {message}
      </AppText>
      {onUndo && (
        <Button
          label="Undo"
          onPress={() => {
            hideToast();
            onUndo();
          }}
          variant="text"
        />
      )}
    </Appear>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <DarkThemeProvider>
        <FlashMessage
          animated={false}
          MessageComponent={Toast}
          position="bottom"
        />
      </DarkThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    height: 200,
    left: SPACING.xl,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.xl,
  },
  message: { paddingVertical: SPACING.sm },
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
