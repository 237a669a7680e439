import {
  clipLayer,
  fillPath,
  transformLayer,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';

interface RimLitShapeOptions {
  pathData: string;
  fill: Paint;
  rimColor: Color;
  /** Points away from the light source; its length is the width of the rim. */
  shadowOffset: Point;
  /** Drawn over `fill` and clipped to `pathData`. */
  markings?: Layer;
}

/** Fills `pathData` with `fill`, except for a rim that faces the light, in two shapes plus `markings`. */
export function drawRimLitShape({
  pathData,
  fill,
  rimColor,
  shadowOffset: [x, y],
  markings = [],
}: RimLitShapeOptions): Layer {
  return [
    fillPath(pathData, rimColor),
    clipLayer(pathData, [transformLayer({ x, y }, fillPath(pathData, fill)), markings]),
  ];
}
