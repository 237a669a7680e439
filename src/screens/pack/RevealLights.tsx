import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import type { AwardedCard } from '@/domain/pack/awardedCards';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';

import type { RevealLayout } from './packLayout';
import { RarityGlow } from './RarityGlow';
import { ShockWave } from './ShockWave';
import { SparkleBurst } from './SparkleBurst';
import { getProgress } from './timeline';
import type { RevealAnimation } from './useRevealAnimation';

interface RevealLightsProps extends RevealAnimation {
  award: AwardedCard;
  layout: RevealLayout;
  scrollOffset: DerivedValue<number>;
}

/**
 * The light effects around a card. The card's scroll view would clip them, so they are its
 * preceding sibling and follow `scrollOffset`.
 */
export function RevealLights({
  award,
  layout,
  scrollOffset,
  ...animation
}: RevealLightsProps): ReactElement {
  const { card, tier, previousTier } = award;
  const { timeline, elapsedMs } = animation;
  const { cardWidth, cardTop } = layout;
  const burst = useDerivedValue(() => getProgress(elapsedMs.get(), timeline.burst));
  const scrollStyle = useAnimatedStyle(() => ({
    opacity: clamp(1 - scrollOffset.get() / (2 * cardTop), 0, 1),
    transform: [{ translateY: cardTop - scrollOffset.get() }],
  }));
  const cardSize = { width: cardWidth, height: cardWidth * CARD_HEIGHT_RATIO };
  return (
    <View style={styles.anchor}>
      <Animated.View style={[styles.lights, cardSize, scrollStyle]}>
        <RarityGlow rarity={card.rarity} cardWidth={cardWidth} {...animation} />
        {previousTier && <ShockWave tier={tier} cardWidth={cardWidth} {...animation} />}
        <SparkleBurst rarity={card.rarity} cardWidth={cardWidth} progress={burst} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android can skip drawing a view of zero height together with its children.
  anchor: { height: 1, marginBottom: -1, zIndex: -1, alignItems: 'center', pointerEvents: 'none' },
  lights: { position: 'absolute', top: 0 },
});
