import { useMemo } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { playHaptic, type HapticFeedback } from '@/components/haptics';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { useDisplay } from '@/hooks/useDisplay';

import { createRevealTimeline, type RevealTimeline } from './revealTimeline';
import { useElapsedTime, type Cue } from './useElapsedTime';

/** The haptic pulses of the build-up, as times before the flip. They accelerate towards it. */
const PULSE_LEADS_MS = [1700, 1300, 980, 730, 540, 400, 300];

export type RevealPhase = 'faceDown' | 'turning' | 'faceUp';

export interface RevealAnimation {
  timeline: RevealTimeline;
  elapsedMs: DerivedValue<number>;
}

function createHapticCue(atMs: number, feedback: HapticFeedback): Cue {
  return { atMs, run: () => playHaptic(feedback) };
}

function createHapticCues({ flip, burst, resultAtMs }: RevealTimeline, isUpgrade: boolean): Cue[] {
  const [flipStartMs] = flip;
  const pulseTimesMs = PULSE_LEADS_MS.map((leadMs) => flipStartMs - leadMs);
  return [
    ...pulseTimesMs.filter((atMs) => atMs > 0).map((atMs) => createHapticCue(atMs, 'light')),
    createHapticCue(burst[0], 'success'),
    ...(isUpgrade ? [createHapticCue(resultAtMs, 'heavy')] : []),
  ];
}

/** Plays the reveal when `phase` becomes `turning`. A card that mounts face up starts at the end. */
export function useRevealAnimation(
  award: AwardedCard,
  phase: RevealPhase,
  onFaceUp: () => void,
): RevealAnimation {
  const { isReducedMotion } = useDisplay();
  const { rarity } = award.card;
  const isUpgrade = award.previousTier !== undefined;
  const timeline = useMemo(
    () => createRevealTimeline({ rarity, isUpgrade, isReducedMotion }),
    [rarity, isUpgrade, isReducedMotion],
  );
  const elapsedMs = useElapsedTime({
    durationMs: timeline.durationMs,
    isStarted: phase === 'turning',
    initialMs: phase === 'faceUp' ? timeline.durationMs : 0,
    cues: [...createHapticCues(timeline, isUpgrade), { atMs: timeline.resultAtMs, run: onFaceUp }],
  });
  return { timeline, elapsedMs };
}
