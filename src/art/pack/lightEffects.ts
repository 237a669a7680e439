import {
  createRadialGradient,
  fillPath,
  mixColors,
  setAlpha,
  tracePolygon,
  traceSparkle,
  type Color,
  type Drawing,
  type Layer,
} from '../drawing';
import { drawGlow, traceRays } from '../layers/sky';

const RADIUS = 100;

function createSquareDrawing(layers: Layer): Drawing {
  return { width: 2 * RADIUS, height: 2 * RADIUS, layers };
}

export function drawGlowDisc(color: Color): Drawing {
  return createSquareDrawing(drawGlow({ x: RADIUS, y: RADIUS, radius: RADIUS, color, opacity: 1 }));
}

export function drawRayDisc(color: Color, rayCount: number): Drawing {
  const fade = createRadialGradient([1, 0.9, 0.42, 0.12, 0].map((alpha) => setAlpha(color, alpha)));
  return createSquareDrawing(fillPath(traceRays([RADIUS, RADIUS], RADIUS, rayCount), fade));
}

export function drawGlowingSparkle(color: Color): Drawing {
  return createSquareDrawing([
    drawGlow({ x: RADIUS, y: RADIUS, radius: RADIUS, color, opacity: 0.8 }),
    fillPath(traceSparkle(RADIUS, RADIUS, 0.68 * RADIUS), mixColors(color, '#FFFFFF', 0.8)),
  ]);
}

/** The light along a cut that runs from left to right; it is stretched to the cut's length. */
export function drawCutTrail(): Drawing {
  return createSquareDrawing([
    drawGlow({ x: RADIUS, y: RADIUS, radius: RADIUS, color: '#FDE68A', opacity: 0.9 }),
    fillPath(
      tracePolygon(
        [0, RADIUS - 40],
        [2 * RADIUS, RADIUS - 3],
        [2 * RADIUS, RADIUS + 3],
        [0, RADIUS + 10],
      ),
      '#FFFFFF',
    ),
  ]);
}
