import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Tilt } from '@/components/card/FlipFace';
import { useDisplay } from '@/hooks/useDisplay';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';

const FOLLOW_SPRING = { mass: 1, stiffness: 500, damping: 40 };
const RELEASE_SPRING = { mass: 1, stiffness: 140, damping: 13 };

/** Tilts a card of `width` towards the finger. A drag that starts vertically scrolls instead. */
export function useTiltGesture(width: number): { gesture: PanGesture; tilt: Tilt } {
  const { isReducedMotion } = useDisplay();
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function followFinger(position: { x: number; y: number }): void {
    'worklet';
    const height = width * CARD_HEIGHT_RATIO;
    x.set(withSpring(clamp((2 * position.x) / width - 1, -1, 1), FOLLOW_SPRING));
    y.set(withSpring(clamp((2 * position.y) / height - 1, -1, 1), FOLLOW_SPRING));
  }

  const gesture = Gesture.Pan()
    .withTestId('card-tilt')
    .enabled(!isReducedMotion)
    .activeOffsetX([-8, 8])
    .failOffsetY([-16, 16])
    .onBegin(followFinger)
    .onUpdate(followFinger)
    .onFinalize(() => {
      x.set(withSpring(0, RELEASE_SPRING));
      y.set(withSpring(0, RELEASE_SPRING));
    });

  return { gesture, tilt: { x, y } };
}
