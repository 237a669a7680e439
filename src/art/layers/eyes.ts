import { fillPath, traceCircles, type Circle, type Color, type Layer } from '../drawing';

/** Round eyes with a highlight at the upper left, merged into two shapes. */
export function drawEyes(eyes: readonly Circle[], color: Color = '#170F22'): Layer {
  const highlights = eyes.map(([x, y, radius]): Circle => [
    x - radius * 0.3,
    y - radius * 0.35,
    radius * 0.36,
  ]);
  return [fillPath(traceCircles(eyes), color), fillPath(traceCircles(highlights), '#FFFFFF')];
}
