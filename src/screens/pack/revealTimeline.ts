import type { Rarity } from '@/domain/cards/cardTemplate';
import { durationsMs } from '@/styles/tokens';

import type { Interval } from './timeline';

const BUILD_UP_MS: Record<Rarity, number> = {
  common: 300,
  uncommon: 550,
  rare: 900,
  epic: 1300,
  legendary: 2100,
};

export interface RevealTimeline {
  buildUp: Interval;
  flip: Interval;
  /** The card swells briefly as it lands. */
  bounce: Interval;
  /** The sparkles leave the card and its light dims. */
  burst: Interval;
  /** The new frame descends onto the card. Empty without a tier upgrade, like `recoil`. */
  press: Interval;
  recoil: Interval;
  /** One band of light crosses the card. */
  sweep: Interval;
  /** When the result is shown and recorded. */
  resultAtMs: number;
  durationMs: number;
}

interface RevealOptions {
  rarity: Rarity;
  isUpgrade: boolean;
  isReducedMotion: boolean;
}

export function createRevealTimeline(options: RevealOptions): RevealTimeline {
  const { rarity, isUpgrade, isReducedMotion } = options;
  const flipStartMs = isReducedMotion ? durationsMs.fast : BUILD_UP_MS[rarity];
  const flipEndMs = flipStartMs + (isReducedMotion ? durationsMs.normal : 520);
  const burstStartMs = (flipStartMs + flipEndMs) / 2;
  const pressStartMs = flipEndMs + (isUpgrade ? 300 : 0);
  const resultAtMs = pressStartMs + (isUpgrade ? 700 : 0);
  return {
    buildUp: [0, flipStartMs],
    flip: [flipStartMs, flipEndMs],
    bounce: [flipEndMs - 120, flipEndMs + 240],
    burst: [burstStartMs, burstStartMs + 1400],
    press: [pressStartMs, resultAtMs],
    recoil: [resultAtMs, resultAtMs + (isUpgrade ? 260 : 0)],
    sweep: [resultAtMs, resultAtMs + 900],
    resultAtMs,
    durationMs: resultAtMs + 1400,
  };
}
