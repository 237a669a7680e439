import {
  clipLayer,
  createGradient,
  strokePath,
  traceCircle,
  type Drawing,
  type Layer,
} from '../drawing';
import { drawSparkles } from '../layers/sky';

/** Clips `scene` to a disc with a gold rim in a 500 × 500 view box; `overlay` is not clipped. */
export function drawMedallion(scene: Layer, overlay: Layer = []): Drawing {
  const disc = traceCircle(250, 250, 216);
  const rim = strokePath(
    disc,
    createGradient(['#FEF3C7', '#E0A21B', '#FDE68A', '#B7791F'], [0, 0], [1, 1]),
    9,
  );
  const dottedRing = strokePath(traceCircle(250, 250, 236), '#FDE68A99', 3, {
    dashPattern: [0.1, 14.7],
  });
  const sparkles = drawSparkles([
    [44, 66, 18],
    [462, 52, 12],
    [30, 430, 11],
  ]);
  return {
    width: 500,
    height: 500,
    layers: [dottedRing, clipLayer(disc, scene), rim, sparkles, overlay],
  };
}
