import {
  createGradient,
  fillCircle,
  fillPath,
  transformLayer,
  type Layer,
  type Transform,
} from '../drawing';

/** A location marker in two shapes, 60 high at `scale` 1, with its tip on the origin. */
export function drawMapPin(transform: Transform): Layer {
  const marker = fillPath(
    'M0 0C-8-14-21-24-21-39a21 21 0 0 1 42 0C21-24 8-14 0 0Z',
    createGradient(['#FF9A3D', '#E8402A'], [0, 0], [1, 1]),
    { stroke: '#FFFFFF', strokeWidth: 3 },
  );
  return transformLayer(transform, [marker, fillCircle(0, -39, 8, '#FFFFFF')]);
}
