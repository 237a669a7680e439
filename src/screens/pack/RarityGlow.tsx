import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { setAlpha } from '@/art/drawing';
import { drawGlowDisc, drawRayDisc } from '@/art/pack/lightEffects';
import { SoftLight } from '@/components/card/SoftLight';
import { getRarityLevel, type Rarity } from '@/domain/cards/cardTemplate';
import { useDisplay } from '@/hooks/useDisplay';
import { useLoopProgress } from '@/hooks/useLoopProgress';
import { useTheme } from '@/hooks/useTheme';
import { CARD_RADIUS_RATIO, LEGENDARY_UNDERGLOW_COLOR, RARITY_COLORS } from '@/styles/cardStyles';

import { easeInOut, getProgress, getPulse } from './timeline';
import type { RevealAnimation } from './useRevealAnimation';

/** The ray counts of the discs behind a card; successive discs rotate in opposite directions. */
const RAY_COUNTS: Record<Rarity, number[]> = {
  common: [],
  uncommon: [],
  rare: [],
  epic: [18],
  legendary: [12, 20],
};

const LEGENDARY_UNDERGLOW = drawGlowDisc(LEGENDARY_UNDERGLOW_COLOR);
const FLASH = drawGlowDisc('#FFFFFF');

const RAY_ROTATION_PERIOD_MS = 60_000;

/** After the burst the light dims to this level, so the text around the card keeps its contrast. */
const RESTING_INTENSITY = { normal: 0.42, strongContrast: 0.2 };

interface RayDiscProps {
  color: string;
  rayCount: number;
  size: number;
  direction: 1 | -1;
  intensity: DerivedValue<number>;
}

function RayDisc({ color, rayCount, size, direction, intensity }: RayDiscProps): ReactElement {
  const drawing = useMemo(() => drawRayDisc(color, rayCount), [color, rayCount]);
  const rotation = useLoopProgress(RAY_ROTATION_PERIOD_MS);
  const raysStyle = useAnimatedStyle(() => ({
    opacity: intensity.get() * 0.75,
    transform: [{ rotate: `${direction * rotation.get() * 360}deg` }],
  }));
  return <SoftLight drawing={drawing} size={size} style={raysStyle} />;
}

interface RarityGlowProps extends RevealAnimation {
  rarity: Rarity;
  cardWidth: number;
}

/** The light behind a card that fills the parent. It grows during the build-up. */
export function RarityGlow({
  rarity,
  cardWidth,
  timeline,
  elapsedMs,
}: RarityGlowProps): ReactElement {
  const { isReducedMotion } = useDisplay();
  const color = RARITY_COLORS[rarity];
  const glow = useMemo(() => drawGlowDisc(color), [color]);
  const restingIntensity =
    RESTING_INTENSITY[useTheme().isStrongContrast ? 'strongContrast' : 'normal'];

  const intensity = useDerivedValue(() => {
    const dimming = easeInOut(getProgress(elapsedMs.get(), timeline.burst));
    return getProgress(elapsedMs.get(), timeline.buildUp) - dimming * (1 - restingIntensity);
  });
  const glowStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));
  const underglowStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, 2 * intensity.get()) }));
  const flashStyle = useAnimatedStyle(() => ({
    opacity: isReducedMotion ? 0 : getPulse(getProgress(elapsedMs.get(), timeline.flip)),
  }));
  const haloStyle = useAnimatedStyle(() => {
    // The halo has the card's outline, so it is hidden while the card turns away from it.
    const flip = getProgress(elapsedMs.get(), timeline.flip);
    return { opacity: Math.sqrt(intensity.get()) * (1 - 2 * flip) ** 4 };
  });
  const haloShape = {
    borderRadius: cardWidth * CARD_RADIUS_RATIO,
    backgroundColor: setAlpha(color, 0.72),
    boxShadow: `0 0 36px 18px ${setAlpha(color, 0.85)}`,
  };

  return (
    <>
      {rarity === 'legendary' && (
        <SoftLight drawing={LEGENDARY_UNDERGLOW} size={cardWidth * 4.6} style={underglowStyle} />
      )}
      <SoftLight drawing={glow} size={cardWidth * 3.2} style={glowStyle} />
      {RAY_COUNTS[rarity].map((rayCount, index) => (
        <RayDisc
          key={rayCount}
          color={color}
          rayCount={rayCount}
          size={cardWidth * 3.2}
          direction={index % 2 === 0 ? 1 : -1}
          intensity={intensity}
        />
      ))}
      <SoftLight
        drawing={FLASH}
        size={cardWidth * (1.4 + 0.4 * getRarityLevel(rarity))}
        style={flashStyle}
      />
      <Animated.View style={[styles.halo, haloShape, haloStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 14 },
});
