import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/assets/theme/layout';
import { useHasLargeText } from '@/context/LargeTextContext';
import { useOpenOverlay } from '@/context/OverlayContext';
import { useTheme } from '@/context/ThemeContext';

import { Appear } from '../atoms/Appear';
import { AppText } from '../atoms/AppText';
import { Button, type ButtonVariant } from '../atoms/Button';
import type { Glyph } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { Stack } from '../atoms/Stack';
import { useAnnouncement } from '../atoms/useAnnouncement';
import { DismissArea } from '../molecules/DismissArea';

interface DialogOptions<Value> {
  actions: readonly { label: string; value: Value; variant?: ButtonVariant }[];
  cancelLabel?: string;
  glyph: Glyph;
  message: string;
  title: string;
}

interface Props<Value> extends DialogOptions<Value> {
  onAnswer: (value: Value | null) => void;
}

function Dialog<Value>({
  actions,
  cancelLabel = 'Cancel',
  glyph,
  message,
  onAnswer,
  title,
}: Props<Value>): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const cancel = (): void => onAnswer(null);
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <DismissArea onDismiss={cancel} />
      <Appear
        aria-label={title}
        aria-modal
        motion="rise"
        onAccessibilityEscape={cancel}
        role="alertdialog"
        style={[
          styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
            boxShadow: floatingShadow,
            marginHorizontal: hasLargeText ? SPACING.xs : 24,
            marginVertical: insets.top + SPACING.lg,
          },
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm" style={styles.text}>
            {!hasLargeText && <IconBadge {...glyph} round size={56} />}
            <AppText align="center" role="heading" variant="title">
              {title}
            </AppText>
            <AppText align="center" color="onSurfaceVariant">
              {message}
            </AppText>
          </Stack>
          {actions.map(({ label, value, variant }) => (
            <Button
              key={label}
              label={label}
              onPress={() => onAnswer(value)}
              variant={variant}
            />
          ))}
          <Button label={cancelLabel} onPress={cancel} variant="secondary" />
        </ScrollView>
      </Appear>
    </View>
  );
}

/** Resolves to the chosen action's value, or to null when dismissed. */
type ShowDialog = <Value>(
  options: DialogOptions<Value>,
) => Promise<Value | null>;

export function useShowDialog(): ShowDialog {
  const openOverlay = useOpenOverlay();
  return (options) =>
    new Promise((resolve) => {
      openOverlay((close) => (
        <Dialog
          {...options}
          onAnswer={(value) => {
            close();
            resolve(value);
          }}
        />
      ));
    });
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  dialog: { borderRadius: RADII.sheet, borderWidth: 1, flexShrink: 1 },
  text: {
    alignItems: 'center',
    paddingBottom: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
