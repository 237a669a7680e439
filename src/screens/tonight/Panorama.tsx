import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findBodyAt, getUnitsPerDegree } from '@/art/skyView/panorama';
import type { SkyBody } from '@/domain/skyView/skyBodies';
import type { SkyScene } from '@/domain/skyView/skyScene';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeScene } from '@/translations/skyTexts';

import { PanoramaLayers } from './PanoramaLayers';
import type { PanoramaGeometry } from './PanoramaTile';

/** A drag that first moves this far vertically belongs to the surrounding scroll view. */
const DRAG_THRESHOLD = 10;

interface PanoramaProps extends PanoramaGeometry {
  scene: SkyScene;
  onSelectBody(body: SkyBody): void;
}

export function Panorama({ scene, onSelectBody, ...geometry }: PanoramaProps): ReactElement {
  const { width, height, azimuthDeg } = geometry;
  const localizer = useLocalizer();
  const { isReducedMotion } = useDisplay();
  const unitsPerDegree = getUnitsPerDegree(height);

  function selectBodyAt(x: number, y: number): void {
    const body = findBodyAt(scene, { width, height, azimuthDeg: azimuthDeg.get() }, [x, y]);
    if (body) onSelectBody(body);
  }

  const pan = Gesture.Pan()
    .withTestId('panorama-pan')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onChange(({ changeX }) => azimuthDeg.set(azimuthDeg.get() - changeX / unitsPerDegree))
    .onEnd(({ velocityX }) => {
      if (!isReducedMotion) azimuthDeg.set(withDecay({ velocity: -velocityX / unitsPerDegree }));
    });
  // The touch targets of a conjunction would overlap, so a tap selects the nearest body instead.
  const tap = Gesture.Tap()
    .withTestId('panorama-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }) => scheduleOnRN(selectBodyAt, x, y));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="img"
        aria-label={describeScene(localizer, scene)}
        collapsable={false}
        testID="panorama"
        style={[styles.panorama, { width, height }]}
      >
        <PanoramaLayers scene={scene} {...geometry} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panorama: { overflow: 'hidden' },
});
