import {
  fillPath,
  strokePath,
  traceCurve,
  traceLine,
  type Color,
  type Layer,
  type Paint,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { traceArrowTip } from '@/art/layers/scaleMarks';

/** The default colors of sunlight, warm air, cold air and other movement. */
export const LIGHT_COLOR = '#FFE066';
export const WARM_COLOR = '#FF7A2F';
export const COLD_COLOR = '#2563EB';
export const MOTION_COLOR = '#FFFFFF';

const SAMPLES_PER_WAVELENGTH = 4;

function getDirectionDeg(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

function traceTip(points: Point[], shaftWidth: number): string {
  const [previous, last] = points.slice(-2);
  return traceArrowTip(last, 5 + shaftWidth * 1.15, getDirectionDeg(previous, last));
}

/** Movement: a tapered arrow along the Bézier curve with `controlPoints`. */
export function drawArrow(fill: Paint, width: number, ...controlPoints: Point[]): Layer {
  const shaft = traceTaperedCurve(controlPoints, width * 0.3, width);
  return fillPath(shaft + traceTip(controlPoints, width), fill);
}

/** Light: an arrow of straight segments through `points`. */
export function drawRay(paint: Paint, width: number, ...points: Point[]): Layer {
  return [strokePath(traceLine(...points), paint, width), fillPath(traceTip(points, width), paint)];
}

/** Radiation or vapor: a wavy arrow. */
export function drawWave(color: Color, from: Point, to: Point, wavelength = 28): Layer {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const sampleCount = Math.round((SAMPLES_PER_WAVELENGTH * length) / wavelength);
  const points = Array.from({ length: sampleCount - 1 }, (_, index) => {
    const offset = 7 * Math.sin((2 * Math.PI * index) / SAMPLES_PER_WAVELENGTH);
    return getBezierOffsetPoint([from, to], index / sampleCount, offset);
  });
  return [
    strokePath(traceCurve(...points, to), color, 4),
    fillPath(traceTip([from, to], 4), color),
  ];
}

/** A dashed line for an orbit, a level or a line of sight. */
export function drawGuide(pathData: string, color: Color = '#FFFFFF8C'): Layer {
  return strokePath(pathData, color, 2, { dashPattern: [5, 7] });
}
