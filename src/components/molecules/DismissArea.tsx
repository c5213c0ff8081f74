import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useAndroidBack } from '../atoms/useAndroidBack';

/** The area around a sheet or dialog. A tap on it, or Back, dismisses. */
export function DismissArea({
  onDismiss,
}: {
  onDismiss: () => unknown;
}): ReactNode {
  useAndroidBack(onDismiss);
  return (
    <Pressable
      aria-hidden
      onPress={() => onDismiss()}
      style={StyleSheet.absoluteFill}
      tabIndex={-1}
    />
  );
}
