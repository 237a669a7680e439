import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { DrawingView } from '@/art/DrawingView';
import { drawCutTrail, drawGlowingSparkle } from '@/art/pack/lightEffects';
import { SoftLight } from '@/components/card/SoftLight';
import { useLoopProgress } from '@/hooks/useLoopProgress';

import { easeInOut, getProgress, getPulse } from './timeline';

const SPARKLE = drawGlowingSparkle('#FFF3C4');
const TRAIL = drawCutTrail();

const HINT_PERIOD_MS = 2800;
const HINT_INTERVAL = [400, 2000] as const;

interface CutLineProps {
  width: number;
  /** The offset of the seal from the top of the pack. */
  top: number;
  cutProgress: DerivedValue<number>;
}

/** The light of the cut. Before the first touch, a small sparkle demonstrates the swipe. */
export function CutLine({ width, top, cutProgress }: CutLineProps): ReactElement {
  const hintLoop = useLoopProgress(HINT_PERIOD_MS);
  const height = width * 0.16;

  const hintStyle = useAnimatedStyle(() => {
    const progress = getProgress(hintLoop.get() * HINT_PERIOD_MS, HINT_INTERVAL);
    return {
      opacity: cutProgress.get() === 0 ? Math.min(1, 2 * getPulse(progress)) : 0,
      transform: [{ translateX: (easeInOut(progress) - 0.5) * width * 0.92 }],
    };
  });
  const trailStyle = useAnimatedStyle(() => {
    const progress = cutProgress.get();
    return {
      opacity: Math.min(1, Math.abs(progress) * 10),
      transform: [
        { translateX: ((progress - Math.sign(progress)) * width) / 2 },
        { scaleX: progress },
        { scaleY: 0.45 + 1.5 * progress ** 2 },
      ],
    };
  });
  const tipStyle = useAnimatedStyle(() => {
    const progress = cutProgress.get();
    return {
      opacity: Math.min(1, Math.abs(progress) * 10),
      transform: [
        { translateX: (progress - Math.sign(progress) / 2) * width },
        { rotate: `${progress * 180}deg` },
      ],
    };
  });

  return (
    <View style={[styles.line, { top: top - height / 2, width, height }]}>
      <Animated.View style={[StyleSheet.absoluteFill, trailStyle]}>
        <DrawingView drawing={TRAIL} preserveAspectRatio="none" />
      </Animated.View>
      <SoftLight drawing={SPARKLE} size={width * 0.19} style={hintStyle} />
      <SoftLight drawing={SPARKLE} size={width * 0.34} style={tipStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute' },
});
