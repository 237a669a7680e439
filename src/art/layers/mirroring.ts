import { fadeLayer, transformLayer, type Layer } from '../drawing';

/** Draws `half`, whose origin is on the vertical axis at `axisX`, together with its mirror image. */
export function drawMirroredPair(axisX: number, half: Layer): Layer {
  return [false, true].map((isMirrored) => transformLayer({ x: axisX, isMirrored }, half));
}

/** The translucent mirror image of `layer` in still water at `waterlineY`. */
export function drawWaterReflection(layer: Layer, waterlineY: number, opacity = 0.5): Layer {
  return fadeLayer(
    opacity,
    transformLayer({ y: 2 * waterlineY, rotationDeg: 180, isMirrored: true }, layer),
  );
}
