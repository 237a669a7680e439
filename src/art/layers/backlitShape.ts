import { clipLayer, type Color, type Layer, type Paint, type Point } from '../drawing';
import { drawEdgeLitPath } from './edgeLight';

interface BacklitShapeOptions {
  pathData: string;
  fill: Paint;
  rimColor: Color;
  /** Points away from the light source; its length is the width of the rim. */
  shadowOffset: Point;
  /** Drawn over `fill` and clipped to `pathData`. */
  markings?: Layer;
}

/** An edge-lit shape with optional `markings` inside its outline. */
export function drawBacklitShape(options: BacklitShapeOptions): Layer {
  const { pathData, fill, rimColor, shadowOffset, markings } = options;
  return [
    drawEdgeLitPath(pathData, { fill, edgeFill: rimColor, offset: shadowOffset }),
    markings ? clipLayer(pathData, markings) : [],
  ];
}
