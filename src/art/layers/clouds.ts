import { CARD_WIDTH } from '../cards/cardArt';
import {
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  setAlpha,
  traceCircle,
  traceRect,
  traceRepeated,
  traceScattered,
  type Circle,
  type Color,
  type Layer,
  type Paint,
  type ScatterOptions,
} from '../drawing';
import { traceLeaf } from './plants';

/** Lobes of a cumulus cloud of width 1 whose base is centered on the origin. */
const CUMULUS_LOBES: Circle[] = [
  [-0.39, -0.11, 0.11],
  [-0.23, -0.18, 0.15],
  [-0.02, -0.27, 0.2],
  [0.2, -0.19, 0.16],
  [0.38, -0.12, 0.12],
];

/** A flat-based cumulus cloud whose base is centered on `x`, `y`. */
export function traceCloud(x: number, y: number, width: number): string {
  const lobes = CUMULUS_LOBES.map(([offsetX, offsetY, radius]) =>
    traceCircle(x + offsetX * width, y + offsetY * width, radius * width),
  );
  return lobes.join('') + traceRect(x - width * 0.39, y - width * 0.14, width * 0.77, width * 0.14);
}

/** Thin clouds with pointed ends; the radius of each of `streaks` is half of its length. */
export function drawCloudStreaks(streaks: readonly Circle[], fill: Paint): Layer {
  const outlines = streaks.map(
    ([x, y, radius]) =>
      traceLeaf([x - radius, y], radius * 2, 0, radius * 0.11) +
      traceLeaf([x - radius * 0.4, y - radius * 0.08], radius * 1.1, 0, radius * 0.11),
  );
  return fillPath(outlines.join(''), fill);
}

/** Cloud streaks as seen from orbit, merged into one shape; each streak runs along `angleDeg`. */
export function drawOrbitalClouds(options: ScatterOptions, angleDeg: number): Layer {
  const streaks = traceScattered(options, (x, y, getRandom) =>
    traceRepeated(3, (index) =>
      traceLeaf(
        getPolarPoint([x, y], index * 14, angleDeg + 20),
        getRandom(50, 110),
        angleDeg,
        getRandom(5, 10),
      ),
    ),
  );
  return fillPath(streaks, '#FFFFFF94');
}

/** A full-width band centered on `y` that fades from `color` to transparent at both edges. */
export function drawFogBand(y: number, height: number, color: Color): Layer {
  const edgeColor = setAlpha(color, 0);
  return fillRect(
    0,
    y - height / 2,
    CARD_WIDTH,
    height,
    createGradient([edgeColor, color, edgeColor]),
  );
}
