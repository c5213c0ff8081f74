import X from 'lucide-react-native/icons/x';
import { type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { MAX_FONT_SCALES } from '@/assets/theme/typography';
import { useTheme } from '@/context/ThemeContext';

import { Appear } from '../atoms/Appear';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row, Stack } from '../atoms/Stack';
import { useAnnouncement } from '../atoms/useAnnouncement';
import { DismissArea } from '../molecules/DismissArea';
import { FormScrollView } from '../molecules/FormScrollView';
import { ScreenNotice } from '../molecules/ScreenNotice';

const DISMISS_DISTANCE = 80;

interface Props {
  children: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  onClose: () => unknown;
  subtitle?: string;
  title: string;
}

/** A bottom sheet. Show it with `useOpenOverlay`. */
export function Sheet({
  children,
  footer,
  onClose,
  subtitle,
  title,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useAnnouncement(title);

  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onDeactivate: ({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <DismissArea onDismiss={onClose} />
      <Appear
        motion="slide"
        style={[styles.shrink, { marginTop: insets.top + SPACING.md }]}
      >
        <Animated.View
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          role="dialog"
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: Math.max(insets.bottom, SPACING.lg),
            },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View
                style={[styles.handle, { backgroundColor: colors.outline }]}
              />
              <Row>
                <Stack grow>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText
                      color="onSurfaceVariant"
                      maxFontSizeMultiplier={MAX_FONT_SCALES.title}
                    >
                      {subtitle}
                    </AppText>
                  )}
                </Stack>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <FormScrollView contentStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer !== undefined && (
            <>
              <ScreenNotice />
              <View style={styles.footer}>{footer}</View>
            </>
          )}
        </Animated.View>
      </Appear>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md },
  handle: {
    alignSelf: 'center',
    borderRadius: RADII.full,
    height: 4,
    marginVertical: 10,
    width: 40,
  },
  header: {
    paddingBottom: SPACING.md,
    paddingLeft: SCREEN_GUTTER,
    paddingRight: SPACING.sm,
  },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    flexShrink: 1,
  },
  shrink: { flexShrink: 1 },
});
