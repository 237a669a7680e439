import {
  fillPath,
  transformLayer,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '../drawing';

/** Fills `pathData` over a copy in `edgeColor` that is shifted by `x`, `y` towards the light. */
export function drawWithOffsetEdge(
  pathData: string,
  fill: Paint,
  edgeColor: Color,
  [x, y]: Point,
): Layer {
  return [transformLayer({ x, y }, fillPath(pathData, edgeColor)), fillPath(pathData, fill)];
}
