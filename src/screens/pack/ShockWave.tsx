import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tier } from '@/domain/album/tier';
import { useDisplay } from '@/hooks/useDisplay';
import { CARD_RADIUS_RATIO, TIER_STYLES } from '@/styles/cardStyles';

import { easeOut, getProgress } from './timeline';
import type { RevealAnimation } from './useRevealAnimation';

export function getMetalGlowStyle(tier: Tier, cardWidth: number): ViewStyle {
  return {
    borderRadius: cardWidth * CARD_RADIUS_RATIO,
    boxShadow: `0 0 14px ${TIER_STYLES[tier].accentColor}`,
  };
}

interface ShockWaveProps extends RevealAnimation {
  tier: Tier;
  cardWidth: number;
}

/** The outline that expands from a card when its new frame lands. It fills its parent. */
export function ShockWave({ tier, cardWidth, timeline, elapsedMs }: ShockWaveProps): ReactElement {
  const { isReducedMotion } = useDisplay();
  const expansionStyle = useAnimatedStyle(() => {
    const expansion = easeOut(getProgress(elapsedMs.get(), timeline.sweep));
    return {
      opacity: expansion > 0 && !isReducedMotion ? 1 - expansion : 0,
      transform: [{ scale: 1 + 0.55 * expansion }],
    };
  });
  const outline = { borderWidth: 3, borderColor: TIER_STYLES[tier].accentColor };
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, outline, getMetalGlowStyle(tier, cardWidth), expansionStyle]}
    />
  );
}
