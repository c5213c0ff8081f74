import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { SlidingView } from './SlidingView';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** The picture of a switch. The row around it is the control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.indicator : colors.outline },
      ]}
    >
      <SlidingView
        position={isOn ? THUMB_TRAVEL / THUMB_SIZE : 0}
        style={[styles.thumb, { backgroundColor: colors.onPrimary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: { borderRadius: RADII.full, height: THUMB_SIZE, width: THUMB_SIZE },
  track: {
    borderRadius: RADII.full,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
});
