import { traceCircle, traceEllipse, traceRect } from './paths';
import type { GroupShape, Layer, Paint, PathShape, Shape } from './types';

type PathOptions = Omit<PathShape, 'kind' | 'pathData' | 'fill'>;

export function fillPath(pathData: string, fill: Paint, options?: PathOptions): PathShape {
  return { kind: 'path', pathData, fill, ...options };
}

/** Joins are round; caps are round unless `options.lineCap` is set. */
export function strokePath(
  pathData: string,
  stroke: Paint,
  strokeWidth: number,
  options?: PathOptions,
): PathShape {
  return { kind: 'path', pathData, stroke, strokeWidth, ...options };
}

export function fillCircle(x: number, y: number, radius: number, fill: Paint): PathShape {
  return fillPath(traceCircle(x, y, radius), fill);
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: Paint,
): PathShape {
  return fillPath(traceEllipse(x, y, radiusX, radiusY), fill);
}

export function fillRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: Paint,
): PathShape {
  return fillPath(traceRect(x, y, width, height), fill);
}

export function flattenLayer(layer: Layer): Shape[] {
  return 'kind' in layer ? [layer] : layer.flatMap(flattenLayer);
}

export interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  rotationDeg?: number;
  isMirrored?: boolean;
}

/** Scales, mirrors and rotates `layer` about the origin, then moves the origin to `x`, `y`. */
export function transformLayer(
  { x = 0, y = 0, scale = 1, rotationDeg = 0, isMirrored = false }: Transform,
  layer: Layer,
): GroupShape {
  const scaleX = isMirrored ? -scale : scale;
  return {
    kind: 'group',
    children: flattenLayer(layer),
    transform: `translate(${x} ${y}) rotate(${rotationDeg}) scale(${scaleX} ${scale})`,
  };
}

export function clipLayer(clipPathData: string, layer: Layer): GroupShape {
  return { kind: 'group', children: flattenLayer(layer), clipPathData };
}

export function fadeLayer(opacity: number, layer: Layer): GroupShape {
  return { kind: 'group', children: flattenLayer(layer), opacity };
}

/** Returns the number of paths in `layer`, those inside groups included. */
export function countShapes(layer: Layer): number {
  return flattenLayer(layer).reduce(
    (count, shape) => count + (shape.kind === 'group' ? countShapes(shape.children) : 1),
    0,
  );
}
