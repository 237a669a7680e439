import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Expression } from '@/domain/weather/expression';
import type { Outfit } from '@/domain/weather/outfit';
import { useLoopProgress } from '@/hooks/useLoopProgress';

import { DrawingView } from '../DrawingView';
import { drawBlinkOverlay, drawNimbo, NIMBO_HEIGHT, NIMBO_WIDTH } from './drawNimbo';

const IDLE_PERIOD_MS = 7000;
const BLINK_DURATION_MS = 130;
/** One single and one double blink in each idle period. */
const BLINK_START_TIMES_MS = [1800, 5200, 5500];

interface NimboProps {
  /** The width in points. */
  size: number;
  expression?: Expression;
  outfit?: Outfit;
}

/** The mascot with its idle animation. It is decorative for screen readers. */
export function Nimbo({ size, expression = 'happy', outfit }: NimboProps): ReactElement {
  const drawing = useMemo(() => drawNimbo(expression, outfit), [expression, outfit]);
  const blinkOverlay = useMemo(() => drawBlinkOverlay(expression, outfit), [expression, outfit]);
  const dimensions = { width: size, height: (size * NIMBO_HEIGHT) / NIMBO_WIDTH };
  const progress = useLoopProgress(IDLE_PERIOD_MS);
  const idleStyle = useAnimatedStyle(() => {
    const angleRad = 2 * Math.PI * progress.get();
    return {
      transform: [
        { translateY: Math.sin(2 * angleRad) * size * 0.022 },
        { rotate: `${Math.sin(angleRad) * 2}deg` },
      ],
    };
  });
  const blinkStyle = useAnimatedStyle(() => {
    const timeMs = progress.get() * IDLE_PERIOD_MS;
    const isBlinking = BLINK_START_TIMES_MS.some(
      (startMs) => startMs <= timeMs && timeMs < startMs + BLINK_DURATION_MS,
    );
    return { opacity: isBlinking ? 1 : 0 };
  });

  return (
    <Animated.View style={[dimensions, idleStyle]}>
      <DrawingView drawing={drawing} {...dimensions} />
      {blinkOverlay && (
        <Animated.View style={[StyleSheet.absoluteFill, blinkStyle]}>
          <DrawingView drawing={blinkOverlay} {...dimensions} />
        </Animated.View>
      )}
    </Animated.View>
  );
}
