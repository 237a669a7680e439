import { area, curveMonotoneX, line } from 'd3-shape';

import {
  createGradient,
  fillCircle,
  fillPath,
  setAlpha,
  strokePath,
  type Color,
  type Drawing,
} from '../drawing';

/** A smaller range is centered in this one, so that a change of one degree looks small. */
const MIN_RANGE_C = 6;
const TOP_PADDING = 8;
const BOTTOM_PADDING = 12;

interface CurveOptions {
  /** At least one temperature; each is plotted at the center of its column. */
  tempsC: number[];
  columnWidth: number;
  height: number;
  color: Color;
  hasStartMarker: boolean;
}

interface TemperatureCurve {
  drawing: Drawing;
  /** The y coordinate of each of `tempsC`. */
  pointYs: number[];
}

export function drawTemperatureCurve(options: CurveOptions): TemperatureCurve {
  const { tempsC, columnWidth, height, color, hasStartMarker } = options;
  const width = tempsC.length * columnWidth;
  const [minC, maxC] = [Math.min(...tempsC), Math.max(...tempsC)];
  const rangeC = Math.max(MIN_RANGE_C, maxC - minC);
  const topC = (minC + maxC + rangeC) / 2;
  const plotHeight = height - TOP_PADDING - BOTTOM_PADDING;
  const pointYs = tempsC.map((tempC) => TOP_PADDING + ((topC - tempC) / rangeC) * plotHeight);

  const points = pointYs.map((y, index): [number, number] => [(index + 0.5) * columnWidth, y]);
  const paddedPoints: typeof points = [
    [0, pointYs[0]],
    ...points,
    [width, pointYs[pointYs.length - 1]],
  ];
  const areaPath = area().curve(curveMonotoneX).y0(height)(paddedPoints) ?? '';
  const linePath = line().curve(curveMonotoneX)(paddedPoints) ?? '';
  const marker = [
    fillCircle(...points[0], 8, setAlpha(color, 0.25)),
    fillCircle(...points[0], 4.5, color),
  ];
  const layers = [
    fillPath(areaPath, createGradient([setAlpha(color, 0.3), setAlpha(color, 0)])),
    strokePath(linePath, color, 2.5),
    hasStartMarker ? marker : [],
  ];
  return { drawing: { width, height, layers }, pointYs };
}
