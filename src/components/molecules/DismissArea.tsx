import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { Appear } from '../atoms/Appear';
import { useAndroidBack } from '../atoms/useAndroidBack';

/** Dims the screen behind an overlay. A tap on it, or Back, dismisses. */
export function Scrim({ onDismiss }: { onDismiss: () => unknown }): ReactNode {
  const { scrimColor } = useTheme();
  useAndroidBack(onDismiss);
  return (
    <Appear aria-hidden motion="fade" style={StyleSheet.absoluteFill}>
      <Pressable
        onPress={() => onDismiss()}
        style={{ backgroundColor: scrimColor, flex: 1 }}
        tabIndex={-1}
      />
    </Appear>
  );
}
