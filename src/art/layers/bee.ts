import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '../drawing';
import { traceLeaf } from './plants';

/** A flying bee in six shapes, 60 long at `scale` 1, centered on the origin and facing left. */
export function drawBee(transform: Transform): Layer {
  const abdomen = traceEllipse(4, 0, 25, 16);
  const legs = 'M-14 10l-5 12M-4 14l-1 10M8 14l5 9M-27-6q-4-10-12-11';
  return transformLayer(transform, [
    fillPath(traceLeaf([-6, -10], 40, -80, 22) + traceLeaf([-4, -10], 40, -40, 20), '#FFFFFFD0'),
    strokePath(legs, '#33200F', 2),
    fillPath(abdomen, createGradient(['#FFE566', '#F59E0B'])),
    clipLayer(
      abdomen,
      strokePath(
        traceRepeated(3, (index) => `M${index * 15 - 8}-18q8 18 0 36`),
        '#33200F',
        7,
      ),
    ),
    fillCircle(-23, 1, 10, '#33200F'),
    fillCircle(-26, -2, 2.2, '#FFFFFF'),
  ]);
}
