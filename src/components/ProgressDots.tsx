import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useLoopProgress } from '@/hooks/useLoopProgress';

const PERIOD_MS = 1000;
const PHASE_OFFSETS = [0, 0.2, 0.4];

interface DotProps {
  color: string;
  progress: SharedValue<number>;
  phaseOffset: number;
}

function Dot({ color, progress, phaseOffset }: DotProps): ReactElement {
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.35 * Math.cos(2 * Math.PI * (progress.get() - phaseOffset)),
  }));
  return <Animated.View style={[styles.dot, { backgroundColor: color }, pulseStyle]} />;
}

/** A decorative indeterminate progress indicator. */
export function ProgressDots({ color }: { color: string }): ReactElement {
  const progress = useLoopProgress(PERIOD_MS);
  return (
    <View style={styles.row}>
      {PHASE_OFFSETS.map((phaseOffset) => (
        <Dot key={phaseOffset} color={color} progress={progress} phaseOffset={phaseOffset} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
