import {
  createGradient,
  fillPath,
  formatPoint,
  strokePath,
  traceRect,
  traceRepeated,
  type Bounds,
  type Color,
  type Layer,
  type StopInput,
} from '../drawing';

interface SolarArrayOptions {
  panels: readonly Bounds[];
  /** The approximate side length of one cell. */
  cellSize: number;
  stops?: readonly StopInput[];
  gridColor?: Color;
}

function traceCellGrid([x, y, width, height]: Bounds, cellSize: number): string {
  const columnCount = Math.round(width / cellSize);
  const rowCount = Math.round(height / cellSize);
  return (
    traceRepeated(
      columnCount + 1,
      (column) => `M${formatPoint([x + (column * width) / columnCount, y])}v${height}`,
    ) +
    traceRepeated(
      rowCount + 1,
      (row) => `M${formatPoint([x, y + (row * height) / rowCount])}h${width}`,
    )
  );
}

/** Rectangular solar panels with a grid of cells, merged into two shapes. */
export function drawSolarArrays({
  panels,
  cellSize,
  stops = ['#5CB8FF', '#1F4FC9', '#141F6B'],
  gridColor = '#CFE6FFB3',
}: SolarArrayOptions): Layer {
  return [
    fillPath(
      panels.map((panel) => traceRect(...panel)).join(''),
      createGradient(stops, [0, 0], [1, 0]),
    ),
    strokePath(panels.map((panel) => traceCellGrid(panel, cellSize)).join(''), gridColor, 1.1),
  ];
}
