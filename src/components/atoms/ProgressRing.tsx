import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';

const STROKE_WIDTH = 9;

interface Props {
  label: string;
  /** A whole number from 0 to 100. */
  percent: number;
  size?: number;
}

export function ProgressRing({ label, percent, size = 96 }: Props): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    fill: 'none',
    r: radius,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.ring, { height: size, width: size }]}
    >
      <View style={styles.drawing}>
        <Svg height={size} width={size}>
          <Circle {...circleProps} stroke={colors.surfaceRaised} />
          {percent > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.indicator}
              strokeDasharray={[(circumference * percent) / 100, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="title">
        {`${percent}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
