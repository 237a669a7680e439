import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DrawingView } from '@/art/DrawingView';
import { drawFramedCard } from '@/art/pack/cardFace';
import { CardFront, type CardFrontProps } from '@/components/card/CardFront';
import type { Tier } from '@/domain/album/tier';
import { useDisplay } from '@/hooks/useDisplay';

import { getMetalGlowStyle } from './ShockWave';
import { getProgress } from './timeline';
import type { RevealAnimation } from './useRevealAnimation';

interface EmbossedCardProps extends CardFrontProps, RevealAnimation {
  previousTier: Tier;
}

/** Shows the card in `previousTier`, then presses the frame of `tier` onto it. */
export function EmbossedCard(props: EmbossedCardProps): ReactElement {
  const { previousTier, timeline, elapsedMs, ...frontProps } = props;
  const { tier, width } = props;
  const { isReducedMotion } = useDisplay();
  const frame = useMemo(() => drawFramedCard([], tier), [tier]);

  const upgradedStyle = useAnimatedStyle(() => {
    const press = getProgress(elapsedMs.get(), timeline.press);
    return { opacity: isReducedMotion ? press : Math.floor(press) };
  });
  const frameStyle = useAnimatedStyle(() => {
    const press = getProgress(elapsedMs.get(), timeline.press);
    return {
      opacity: press < 1 ? Math.min(1, 3 * press) : 0,
      transform: [{ scale: 1.22 - 0.22 * press ** 4 }],
    };
  });

  return (
    <View>
      <CardFront {...frontProps} tier={previousTier} />
      <Animated.View testID="embossed-card" style={[StyleSheet.absoluteFill, upgradedStyle]}>
        <CardFront {...frontProps} />
      </Animated.View>
      {!isReducedMotion && (
        <Animated.View
          style={[StyleSheet.absoluteFill, getMetalGlowStyle(tier, width), frameStyle]}
        >
          <DrawingView drawing={frame} />
        </Animated.View>
      )}
    </View>
  );
}
