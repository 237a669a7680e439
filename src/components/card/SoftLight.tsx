import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Drawing } from '@/art/drawing';
import { DrawingView } from '@/art/DrawingView';

/** Each Svg is rasterized, so a larger light is drawn at this size and scaled by the GPU. */
const MAX_RASTER_SIZE = 240;

interface SoftLightProps {
  /** A square drawing, compared by reference. */
  drawing: Drawing;
  size: number;
  style?: ComponentProps<typeof Animated.View>['style'];
}

/** A glow, ray disc or sparkle, centered on its parent. */
export function SoftLight({ drawing, size, style }: SoftLightProps): ReactElement {
  const rasterSize = Math.min(size, MAX_RASTER_SIZE);
  const offset = -rasterSize / 2;
  return (
    <Animated.View style={[styles.light, { marginLeft: offset, marginTop: offset }, style]}>
      <View style={{ transform: [{ scale: size / rasterSize }] }}>
        <DrawingView drawing={drawing} width={rasterSize} height={rasterSize} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  light: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
