import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { useDisplay } from '@/hooks/useDisplay';

const PERSPECTIVE = 1100;
const MAX_TILT_DEG = 14;

/** The position of the finger on a card, from −1 to 1 on each axis. */
export interface Tilt {
  x: DerivedValue<number>;
  y: DerivedValue<number>;
}

interface FlipFaceProps extends PropsWithChildren {
  /** Runs from 0 to 1 during a half turn. */
  progress: DerivedValue<number>;
  /** The value of `progress` at which this face points at the user. */
  visibleAt: 0 | 1;
  tilt?: Tilt;
  style?: StyleProp<ViewStyle>;
}

/** One face of a card that turns in 3D. With reduced motion the faces cross-fade. */
export function FlipFace(props: FlipFaceProps): ReactElement {
  const { progress, visibleAt, tilt, style, children } = props;
  const { isReducedMotion } = useDisplay();
  const faceStyle = useAnimatedStyle(() => {
    const halfTurns = progress.get() - visibleAt;
    if (isReducedMotion) return { opacity: 1 - Math.abs(halfTurns), transform: [] };
    return {
      // `backfaceVisibility` is unreliable on Android, so opacity hides the averted face.
      opacity: Math.abs(halfTurns) < 0.5 ? 1 : 0,
      transform: [
        { perspective: PERSPECTIVE },
        // The card recedes as it turns, so a scroll view does not clip its near edge.
        { scale: 1 - 0.1 * Math.abs(Math.sin(halfTurns * Math.PI)) },
        { rotateX: `${-(tilt?.y.get() ?? 0) * MAX_TILT_DEG}deg` },
        { rotateY: `${halfTurns * 180 + (tilt?.x.get() ?? 0) * MAX_TILT_DEG}deg` },
      ],
    };
  });
  // On iOS a layer with a 3D rotation intersects its siblings unless it has a parent of its own.
  return (
    <View collapsable={false} style={style}>
      <Animated.View style={faceStyle}>{children}</Animated.View>
    </View>
  );
}
