import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CardFront } from '@/components/card/CardFront';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { useDisplay } from '@/hooks/useDisplay';

import { useElapsedTime } from './useElapsedTime';

const DURATION_MS = 320;

interface DepartingCardProps {
  award: AwardedCard;
  width: number;
}

/** The previously shown card. It slides off the stack and then unmounts its content. */
export function DepartingCard({ award, width }: DepartingCardProps): ReactElement | null {
  const { isReducedMotion } = useDisplay();
  const [hasDeparted, setHasDeparted] = useState(false);
  const elapsedMs = useElapsedTime({
    durationMs: DURATION_MS,
    isStarted: true,
    cues: [{ atMs: DURATION_MS, run: () => setHasDeparted(true) }],
  });
  const departureStyle = useAnimatedStyle(() => {
    const progress = (elapsedMs.get() / DURATION_MS) ** 2;
    const distance = isReducedMotion ? 0 : progress;
    return {
      opacity: 1 - progress ** 2,
      transform: [{ translateX: -distance * width * 1.3 }, { rotate: `${-distance * 16}deg` }],
    };
  });

  if (hasDeparted) return null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, departureStyle]}>
      <CardFront card={award.card} tier={award.tier} found={award.found} width={width} />
    </Animated.View>
  );
}
