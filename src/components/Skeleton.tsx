import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/hooks/useLoopProgress';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/styles/tokens';

const PULSE_PERIOD_MS = 1400;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing placeholder block for content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radii.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const progress = useLoopProgress(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.24 + 0.08 * Math.cos(2 * Math.PI * progress.get()),
  }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.silhouette }, pulseStyle]}
    />
  );
}
