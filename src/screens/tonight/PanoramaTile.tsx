import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getTileAzimuthDeg, getUnitsPerDegree, TILE_SPAN_DEG } from '@/art/skyView/panorama';
import { wrapDegrees } from '@/domain/numeric';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';

export interface PanoramaGeometry {
  width: number;
  height: number;
  /** The direction at the center. It is not reduced to one turn. */
  azimuthDeg: SharedValue<number>;
  /** Tiles outside the view in this direction mount after the first frame. */
  initialAzimuthDeg: number;
}

type PanoramaTileProps = PropsWithChildren<PanoramaGeometry & { tileIndex: number }>;

/** Moves `children` to the nearest repeat of their tile, which makes the horizon endless. */
export function PanoramaTile(props: PanoramaTileProps): ReactElement {
  const { width, height, azimuthDeg, initialAzimuthDeg, tileIndex, children } = props;
  const unitsPerDegree = getUnitsPerDegree(height);
  const tileWidth = TILE_SPAN_DEG * unitsPerDegree;
  const centerDeg = getTileAzimuthDeg(tileIndex) + TILE_SPAN_DEG / 2;
  const initialDistance = Math.abs(wrapDegrees(centerDeg - initialAzimuthDeg)) * unitsPerDegree;
  const isMounted = useIsAfterFirstFrame() || initialDistance < (width + tileWidth) / 2;
  const offsetStyle = useAnimatedStyle(() => {
    const offsetDeg = centerDeg - azimuthDeg.get();
    // `wrapDegrees` is not a worklet.
    const nearestOffsetDeg = offsetDeg - 360 * Math.round(offsetDeg / 360);
    const translateX = (width - tileWidth) / 2 + nearestOffsetDeg * unitsPerDegree;
    return { transform: [{ translateX }] };
  });
  return (
    <Animated.View style={[styles.tile, { width: tileWidth, height }, offsetStyle]}>
      {isMounted && children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', pointerEvents: 'none' },
});
