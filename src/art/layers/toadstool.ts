import {
  createGradient,
  fillPath,
  traceCircles,
  transformLayer,
  type Layer,
  type Transform,
} from '../drawing';

/** A fly agaric in three shapes, 76 high at `scale` 1, with its base on the origin. */
export function drawToadstool(transform: Transform): Layer {
  return transformLayer(transform, [
    fillPath('M-8-44H8L12 0H-12Z', '#FFF0D9'),
    fillPath('M-40-40C-34-88 34-88 40-40Q0-30-40-40Z', createGradient(['#FF6B47', '#B8142E'])),
    fillPath(
      traceCircles([
        [-18, -52, 5],
        [2, -64, 5],
        [20, -49, 4],
      ]),
      '#FFF6E6',
    ),
  ]);
}
