import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/assets/theme/layout';

interface Props {
  children?: ReactNode;
  /** The horizontal offset, as a multiple of the view's own width. */
  position: number;
  style: StyleProp<ViewStyle>;
}

/** Slides to each new `position`, or jumps there when Reduce Motion is on. */
export function SlidingView({ children, position, style }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        {
          transform: [{ translateX: `${position * 100}%` }],
          transitionDuration: isMotionReduced ? 0 : MOTION_DURATION_MS,
          transitionProperty: 'transform',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
