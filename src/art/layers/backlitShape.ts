import {
  clipLayer,
  fillPath,
  transformLayer,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';

interface BacklitShapeOptions {
  pathData: string;
  fill: Paint;
  rimColor: Color;
  /** Points away from the light source; its length is the width of the rim. */
  shadowOffset: Point;
  /** Drawn over `fill` and clipped to `pathData`. */
  markings?: Layer;
}

/** A shape with a rim of `rimColor` on the edges that face the light source. */
export function drawBacklitShape(options: BacklitShapeOptions): Layer {
  const {
    pathData,
    fill,
    rimColor,
    shadowOffset: [x, y],
    markings = [],
  } = options;
  return [
    fillPath(pathData, rimColor),
    clipLayer(pathData, [transformLayer({ x, y }, fillPath(pathData, fill)), markings]),
  ];
}
