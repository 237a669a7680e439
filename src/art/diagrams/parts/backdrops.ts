import {
  createGradient,
  fadeLayer,
  fillPath,
  fillRect,
  mixColors,
  traceCurve,
  type Bounds,
  type Color,
  type Layer,
  type Point,
  type StopInput,
} from '@/art/drawing';
import { drawGlow, drawStars } from '@/art/layers/sky';

import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from '../diagram';

export const DIAGRAM_BOUNDS: Bounds = [0, 0, DIAGRAM_WIDTH, DIAGRAM_HEIGHT];

/** Fills the diagram with a top-to-bottom gradient. */
export function drawBackdrop(...stops: StopInput[]): Layer {
  return fillRect(...DIAGRAM_BOUNDS, createGradient(stops));
}

/** Fills the diagram with a left-to-right gradient. */
export function drawHorizontalBackdrop(...stops: StopInput[]): Layer {
  return fillRect(...DIAGRAM_BOUNDS, createGradient(stops, [0, 0], [1, 0]));
}

/** A star field that fades from near black to `tint`. */
export function drawSpace(seed: number, tint: Color): Layer {
  return [
    drawBackdrop('#080C26', tint),
    drawGlow({
      x: 420,
      y: 60,
      radius: 280,
      radiusY: 170,
      color: mixColors(tint, '#8F7CFF', 0.6),
      opacity: 0.4,
    }),
    fadeLayer(0.7, drawStars({ seed, count: 80, bounds: DIAGRAM_BOUNDS })),
  ];
}

/** Fills from the spline through `points`, left to right, down to the bottom edge. */
export function drawGround(stops: StopInput[], ...points: Point[]): Layer {
  return fillPath(
    `${traceCurve(...points)}V${DIAGRAM_HEIGHT}H${points[0][0]}Z`,
    createGradient(stops),
  );
}
