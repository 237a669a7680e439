import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { useDisplay } from '@/hooks/useDisplay';
import type { RootStackParamList } from '@/navigation/routes';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';
import { durationsMs } from '@/styles/tokens';

export type CardOrigin = RootStackParamList['CardDetail']['origin'];

/** Moves a horizontally centered card from `origin` to the window position `top`. */
export function useExpansionStyle(
  origin: CardOrigin,
  top: number,
  width: number,
): AnimatedStyle<ViewStyle> {
  const { isReducedMotion } = useDisplay();
  const windowWidth = useWindowDimensions().width;
  // A link can supply a string as `origin`, which has no `width`.
  const start =
    origin?.width && !isReducedMotion
      ? {
          translateX: origin.x + (origin.width - windowWidth) / 2,
          translateY: origin.y - top + ((origin.width - width) * CARD_HEIGHT_RATIO) / 2,
          scale: origin.width / width,
        }
      : { translateX: 0, translateY: 0, scale: 1 };
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withSpring(1, { duration: durationsMs.slow, dampingRatio: 0.85 }));
  }, [progress]);

  return useAnimatedStyle(() => ({
    transform: [
      { translateX: start.translateX * (1 - progress.get()) },
      { translateY: start.translateY * (1 - progress.get()) },
      { scale: interpolate(progress.get(), [0, 1], [start.scale, 1]) },
    ],
  }));
}
