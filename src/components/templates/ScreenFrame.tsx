import { type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { Deferred } from '../atoms/Deferred';
import { Stack } from '../atoms/Stack';
import { FormScrollView } from '../molecules/FormScrollView';
import { ScreenNotice } from '../molecules/ScreenNotice';

export interface ScreenFrameProps {
  children: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** The content is a list that scrolls itself and sets its own gutters. */
  hasOwnScroll?: boolean;
}

interface Props extends ScreenFrameProps {
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  header?: ReactNode;
}

/** The background, safe areas, keyboard avoidance and scrolling of a screen. */
export function ScreenFrame({
  children,
  footer,
  hasOwnScroll,
  hasTabBar,
  header,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      {header}
      <ScreenNotice />
      {hasOwnScroll ? (
        <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
          <Deferred>{children}</Deferred>
        </View>
      ) : (
        <FormScrollView
          contentStyle={[
            styles.content,
            { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          <Deferred>{children}</Deferred>
        </FormScrollView>
      )}
      {footer && (
        <Stack
          gap="xs"
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottomInset, SPACING.lg) },
          ]}
        >
          {footer}
        </Stack>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs },
  fill: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md },
});
