import { useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Outfit } from '@/domain/weather/outfit';
import { useLoopProgress } from '@/hooks/useLoopProgress';

import { DrawingView } from '../DrawingView';
import { drawNimbo, NIMBO_HEIGHT, NIMBO_WIDTH } from './drawNimbo';
import type { Expression } from './expressions';

const IDLE_PERIOD_MS = 7000;

interface NimboProps {
  /** The width in points. */
  size: number;
  expression?: Expression;
  outfit?: Outfit;
}

/** The mascot with its idle animation. It is decorative for screen readers. */
export function Nimbo({ size, expression = 'happy', outfit }: NimboProps): ReactElement {
  const drawing = useMemo(() => drawNimbo(expression, outfit), [expression, outfit]);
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
  return (
    <Animated.View style={idleStyle}>
      <DrawingView drawing={drawing} width={size} height={(size * NIMBO_HEIGHT) / NIMBO_WIDTH} />
    </Animated.View>
  );
}
