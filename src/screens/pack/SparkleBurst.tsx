import { useMemo, type ReactElement } from 'react';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { createRandomGenerator, getPolarPoint, type Drawing } from '@/art/drawing';
import { drawGlowingSparkle } from '@/art/pack/lightEffects';
import { SoftLight } from '@/components/card/SoftLight';
import type { Rarity } from '@/domain/cards/cardTemplate';
import { useDisplay } from '@/hooks/useDisplay';
import { useLoopProgress } from '@/hooks/useLoopProgress';
import { RARITY_COLORS } from '@/styles/cardStyles';

import { easeOut } from './timeline';

/** The destination from the card's center, and the size, in card widths. */
interface Placement {
  x: number;
  y: number;
  size: number;
}

/** The sparkles that stay beside a revealed card, in the order in which rarity adds them. */
const RESTING_PLACEMENTS: Placement[] = [
  { x: -0.55, y: -0.56, size: 0.17 },
  { x: 0.55, y: 0.62, size: 0.19 },
  { x: 0.58, y: -0.3, size: 0.13 },
  { x: -0.59, y: 0.36, size: 0.11 },
  { x: 0.52, y: -0.7, size: 0.1 },
  { x: -0.6, y: -0.08, size: 0.08 },
  { x: 0.61, y: 0.18, size: 0.08 },
];

const SPARKLE_COUNTS: Record<Rarity, { resting: number; flying: number }> = {
  common: { resting: 3, flying: 0 },
  uncommon: { resting: 5, flying: 6 },
  rare: { resting: 5, flying: 12 },
  epic: { resting: 7, flying: 20 },
  legendary: { resting: 7, flying: 36 },
};

const TWINKLE_PERIOD_MS = 2600;

function createFlyingPlacements(count: number): Placement[] {
  const getRandom = createRandomGenerator(count);
  return Array.from({ length: count }, (_, index) => {
    const [x, y] = getPolarPoint([0, 0], getRandom(0.45, 1), ((index + getRandom()) * 360) / count);
    return { x, y: y * 1.5, size: getRandom(0.08, 0.26) };
  });
}

interface SparkleProps extends Placement {
  drawing: Drawing;
  cardWidth: number;
  /** Runs from 0 to 1 during the burst. */
  progress: DerivedValue<number>;
}

function FlyingSparkle({ x, y, size, drawing, cardWidth, progress }: SparkleProps): ReactElement {
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = (0.25 + 0.75 * easeOut(time)) * cardWidth;
    return {
      opacity: time > 0 ? 1 - time ** 3 : 0,
      transform: [
        { translateX: x * distance },
        { translateY: y * distance + time * time * cardWidth * 0.25 },
        { rotate: `${x * time * 240}deg` },
        { scale: 1 - 0.6 * time },
      ],
    };
  });
  return <SoftLight drawing={drawing} size={size * cardWidth} style={flightStyle} />;
}

function RestingSparkle(props: SparkleProps & { twinkle: DerivedValue<number> }): ReactElement {
  const { x, y, size, drawing, cardWidth, progress, twinkle } = props;
  const twinkleStyle = useAnimatedStyle(() => ({
    opacity: easeOut(progress.get()),
    transform: [
      { translateX: x * cardWidth },
      { translateY: y * cardWidth },
      { scale: 0.88 + 0.2 * Math.sin(2 * Math.PI * (twinkle.get() + y)) },
    ],
  }));
  return <SoftLight drawing={drawing} size={size * cardWidth} style={twinkleStyle} />;
}

interface SparkleBurstProps extends Pick<SparkleProps, 'cardWidth' | 'progress'> {
  rarity: Rarity;
}

/** Sparkles that leave the center of the parent; the rarer the card, the more there are. */
export function SparkleBurst({ rarity, cardWidth, progress }: SparkleBurstProps): ReactElement {
  const { isReducedMotion } = useDisplay();
  const twinkle = useLoopProgress(TWINKLE_PERIOD_MS);
  const drawing = useMemo(() => drawGlowingSparkle(RARITY_COLORS[rarity]), [rarity]);
  const { resting, flying } = SPARKLE_COUNTS[rarity];
  const sharedProps = { drawing, cardWidth, progress };
  return (
    <>
      {RESTING_PLACEMENTS.slice(0, resting).map((placement, index) => (
        <RestingSparkle key={index} {...placement} {...sharedProps} twinkle={twinkle} />
      ))}
      {createFlyingPlacements(isReducedMotion ? 0 : flying).map((placement, index) => (
        <FlyingSparkle key={index} {...placement} {...sharedProps} />
      ))}
    </>
  );
}
