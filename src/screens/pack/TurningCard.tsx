import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { CardCover } from '@/components/card/CardCover';
import { CardFront } from '@/components/card/CardFront';
import { CardOverlay } from '@/components/card/CardOverlay';
import { FlipFace } from '@/components/card/FlipFace';
import { LightBand } from '@/components/card/LightBand';
import type { Rarity } from '@/domain/cards/cardTemplate';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { useDisplay } from '@/hooks/useDisplay';
import { TIER_STYLES } from '@/styles/cardStyles';

import { EmbossedCard } from './EmbossedCard';
import { easeInOut, easeOut, getProgress, getPulse } from './timeline';
import type { RevealAnimation } from './useRevealAnimation';

const MAX_SHAKE_DEG: Record<Rarity, number> = {
  common: 0,
  uncommon: 0,
  rare: 0.8,
  epic: 1.6,
  legendary: 3.2,
};

const SHAKE_PERIOD_MS = 110;

interface TurningCardProps extends RevealAnimation {
  award: AwardedCard;
  width: number;
  /** `false` defers the front while it is hidden. */
  hasFront: boolean;
}

/** A card that contracts and shakes during the build-up, then turns face up. */
export function TurningCard(props: TurningCardProps): ReactElement {
  const { award, width, hasFront, timeline, elapsedMs } = props;
  const { card, tier, previousTier, found } = award;
  const frontProps = { card, tier, found, width };
  const { isReducedMotion } = useDisplay();
  const maxShakeDeg = MAX_SHAKE_DEG[card.rarity];

  const flip = useDerivedValue(() => easeInOut(getProgress(elapsedMs.get(), timeline.flip)));
  const sweep = useDerivedValue(() => 2 * getProgress(elapsedMs.get(), timeline.sweep) - 1);
  const motionStyle = useAnimatedStyle(() => {
    if (isReducedMotion) return {};
    const tension = getProgress(elapsedMs.get(), timeline.buildUp) * (1 - flip.get());
    const shake = Math.sin((2 * Math.PI * elapsedMs.get()) / SHAKE_PERIOD_MS) * tension ** 2;
    const bounce = getPulse(getProgress(elapsedMs.get(), timeline.bounce));
    // The card recedes to make room for the new frame, and meets it when the frame lands.
    const press = getProgress(elapsedMs.get(), timeline.press);
    const recession = easeOut(Math.min(1, 4 * press)) * (1 - press ** 4);
    const recoil = getPulse(getProgress(elapsedMs.get(), timeline.recoil));
    return {
      transform: [
        { rotate: `${shake * maxShakeDeg}deg` },
        { scale: 1 - 0.04 * tension - 0.17 * recession + 0.05 * (bounce - recoil) },
      ],
    };
  });

  return (
    <Animated.View style={motionStyle}>
      <FlipFace progress={flip} visibleAt={0}>
        <CardCover width={width} />
      </FlipFace>
      {hasFront && (
        <FlipFace progress={flip} visibleAt={1} style={StyleSheet.absoluteFill}>
          {previousTier ? (
            <EmbossedCard
              {...frontProps}
              previousTier={previousTier}
              timeline={timeline}
              elapsedMs={elapsedMs}
            />
          ) : (
            <CardFront {...frontProps} />
          )}
          {!isReducedMotion && (
            <CardOverlay width={width}>
              <LightBand
                width={width}
                position={sweep}
                color={TIER_STYLES[tier].titleColor}
                peakOpacity={previousTier ? 0.85 : 0.25}
              />
            </CardOverlay>
          )}
        </FlipFace>
      )}
    </Animated.View>
  );
}
