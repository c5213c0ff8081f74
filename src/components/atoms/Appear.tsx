import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationKeyframes,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/assets/theme/layout';

const KEYFRAMES = {
  fade: { from: { opacity: 0 } },
  rise: {
    from: { opacity: 0, transform: [{ translateY: 12 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  slide: {
    from: { transform: [{ translateY: 400 }] },
    to: { transform: [{ translateY: 0 }] },
  },
} satisfies Record<string, CSSAnimationKeyframes>;

interface Props extends ViewProps {
  motion: keyof typeof KEYFRAMES;
}

/** A view that animates in once, unless Reduce Motion is on. */
export function Appear({ motion, style, ...viewProps }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...viewProps}
      style={[
        style,
        !isMotionReduced && {
          animationDuration: MOTION_DURATION_MS,
          animationName: KEYFRAMES[motion],
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
