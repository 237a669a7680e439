import {
  clipLayer,
  fillPath,
  transformLayer,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';

interface EdgeLightOptions {
  fill: Paint;
  edgeFill: Paint;
  /** Points away from the light source; its length is the width of the lit edge. */
  offset: Point;
}

/** Fills `pathData` with `fill`, except for a band of `edgeFill` that faces the light source. */
export function drawEdgeLitPath(pathData: string, options: EdgeLightOptions): Layer {
  const [x, y] = options.offset;
  return [
    fillPath(pathData, options.edgeFill),
    clipLayer(pathData, transformLayer({ x, y }, fillPath(pathData, options.fill))),
  ];
}
