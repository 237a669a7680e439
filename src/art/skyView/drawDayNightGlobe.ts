import type { Coordinates } from '@/domain/place/place';

import { createGradient, fillCircle, fillRect, transformLayer, type Drawing } from '../drawing';
import { drawGlobe, isOnNearSide, projectPoint, type GeoPoint } from '../layers/globe';
import { drawGlow } from '../layers/sky';

const SIZE = 230;
const RADIUS = 100;

const NIGHT_PAINT = createGradient(
  [
    [0.42, '#040824D1'],
    [0.5, '#7C2D1266'],
    [0.56, '#FDBA7400'],
  ],
  [0, 0],
  [1, 0],
);

/**
 * The Earth from above the point of the equator at which the Sun is rising. From there the
 * terminator is a straight line, tilted by the Sun's declination.
 */
export function drawDayNightGlobe(subsolarPoint: Coordinates, marker: Coordinates): Drawing {
  const center: GeoPoint = [subsolarPoint.lonRounded - 90, 0];
  const view = { x: SIZE / 2, y: SIZE / 2, radius: RADIUS, center };
  const sunAngleDeg = -subsolarPoint.latRounded;
  const overlay = transformLayer(
    { x: view.x, y: view.y, rotationDeg: sunAngleDeg },
    fillRect(-RADIUS, -RADIUS, 2 * RADIUS, 2 * RADIUS, NIGHT_PAINT),
  );
  const markerPoint: GeoPoint = [marker.lonRounded, marker.latRounded];
  const [x, y] = projectPoint(view, markerPoint);
  const layers = [
    drawGlobe({ ...view, lightAngleDeg: sunAngleDeg, shadowColor: '#050B2E66', overlay }),
    isOnNearSide(view, markerPoint)
      ? [
          drawGlow({ x, y, radius: 22, color: '#FDE047', opacity: 1 }),
          fillCircle(x, y, 5, '#FFFBEB'),
        ]
      : [],
  ];
  return { width: SIZE, height: SIZE, layers };
}
