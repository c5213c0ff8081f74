import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/assets/theme/colors';
import { RADII } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

interface Props {
  color: ColorName;
  /** The bar is full at 1 and above. */
  fraction: number;
  label: string;
}

export function ProgressBar({ color, fraction, label }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.min(fraction, 1) * 100;
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.floor(percent)}
      role="progressbar"
      style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: colors[color], width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.full, height: 8, overflow: 'hidden' },
});
