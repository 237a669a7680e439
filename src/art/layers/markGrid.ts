import { roundCoordinate, traceRepeated, type Point } from '../drawing';

interface MarkGridOptions {
  origin: Point;
  /** The horizontal and vertical distance between marks. */
  step: Point;
  columnCount?: number;
  rowCount?: number;
}

/** Repeats `relativePathData` on a regular grid: windows, arches, posts or steps. */
export function traceMarkGrid(
  { origin, step, columnCount = 1, rowCount = 1 }: MarkGridOptions,
  relativePathData: string,
): string {
  return traceRepeated(columnCount * rowCount, (index) => {
    const x = roundCoordinate(origin[0] + (index % columnCount) * step[0]);
    const y = roundCoordinate(origin[1] + Math.floor(index / columnCount) * step[1]);
    return `M${x} ${y}${relativePathData}`;
  });
}
