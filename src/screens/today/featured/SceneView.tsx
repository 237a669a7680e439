import { memo, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { transformLayer } from '@/art/drawing';
import { DrawingView } from '@/art/DrawingView';
import { createSceneLayers } from '@/art/scene/drawWeatherScene';
import type { LayerMotion, SceneLayer } from '@/art/scene/sceneLayer';
import type { WeatherScene } from '@/domain/weather/weatherScene';
import { useLoopProgress } from '@/hooks/useLoopProgress';
import { useTheme } from '@/hooks/useTheme';

interface MovingLayerProps extends PropsWithChildren {
  name: string;
  motion: LayerMotion;
  style: ViewStyle;
}

function MovingLayer({ name, motion, style, children }: MovingLayerProps): ReactElement {
  const { periodMs, travel: [travelX, travelY] = [0, 0], swayX = 0, opacities = [1, 1] } = motion;
  const progress = useLoopProgress(periodMs);
  const keyframeOffsets = opacities.map((_, index) => index / (opacities.length - 1));
  const motionStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, keyframeOffsets, opacities),
      transform: [
        { translateX: travelX * fraction + swayX * Math.sin(2 * Math.PI * fraction) },
        { translateY: travelY * fraction },
      ],
    };
  });
  return (
    <Animated.View testID={`scene-${name}`} style={[style, motionStyle]}>
      {children}
    </Animated.View>
  );
}

function LayerView({ name, bounds, shapes, motion }: SceneLayer): ReactElement {
  const [left, top, width, height] = bounds;
  const style: ViewStyle = { position: 'absolute', left, top, width, height };
  const drawing = useMemo(
    () => ({ width, height, layers: transformLayer({ x: -left, y: -top }, shapes) }),
    [left, top, width, height, shapes],
  );
  const picture = <DrawingView drawing={drawing} />;
  return motion ? (
    <MovingLayer name={name} motion={motion} style={style}>
      {picture}
    </MovingLayer>
  ) : (
    <View style={style}>{picture}</View>
  );
}

interface SceneViewProps {
  scene: WeatherScene;
  width: number;
  height: number;
}

/** The animated scene behind its siblings. Each layer is a static picture in a moving view. */
export const SceneView = memo(function SceneView({
  scene,
  width,
  height,
}: SceneViewProps): ReactElement {
  const { isStrongContrast } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      {createSceneLayers(scene, { width, height, isStrongContrast }).map((layer) => (
        <LayerView key={layer.name} {...layer} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', pointerEvents: 'none' },
});
