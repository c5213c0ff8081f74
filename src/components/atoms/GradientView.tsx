import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { BRAND_GRADIENT } from '@/assets/theme/colors';

/** A view on the brand gradient. Its text uses the `onPrimary` color. */
export function GradientView({
  children,
  style,
  ...viewProps
}: ViewProps): ReactNode {
  const gradientId = useId();
  return (
    <View {...viewProps} style={[styles.container, style]}>
      <View style={StyleSheet.absoluteFill}>
        {/* react-native-svg does not resize a shape that has a percent size. */}
        <Svg
          height="100%"
          preserveAspectRatio="none"
          viewBox="0 0 100 100"
          width="100%"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" x2="1" y1="0" y2="1">
              <Stop offset="0" stopColor={BRAND_GRADIENT.start} />
              <Stop offset="1" stopColor={BRAND_GRADIENT.end} />
            </LinearGradient>
          </Defs>
          <Rect fill={`url(#${gradientId})`} height={100} width={100} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: BRAND_GRADIENT.end, overflow: 'hidden' },
});
