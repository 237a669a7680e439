import { getPolarPoint, traceLine, tracePolygon, traceRepeated, type Point } from '../drawing';

interface TickOptions {
  center: Point;
  radius: number;
  length: number;
  count: number;
  startDeg?: number;
  stepDeg?: number;
}

/** Stroke data of radial marks that run outwards from `radius`; the default is a full circle. */
export function traceRadialTicks({
  center,
  radius,
  length,
  count,
  startDeg = 0,
  stepDeg = 360 / count,
}: TickOptions): string {
  return traceRepeated(count, (index) => {
    const angleDeg = startDeg + index * stepDeg;
    return traceLine(
      getPolarPoint(center, radius, angleDeg),
      getPolarPoint(center, radius + length, angleDeg),
    );
  });
}

/** A notched arrow tip centered on `center`; `angleDeg` is as in `getPolarPoint`. */
export function traceArrowTip(center: Point, radius: number, angleDeg: number): string {
  return tracePolygon(
    getPolarPoint(center, radius, angleDeg),
    getPolarPoint(center, radius, angleDeg + 130),
    getPolarPoint(center, radius * 0.3, angleDeg + 180),
    getPolarPoint(center, radius, angleDeg - 130),
  );
}
