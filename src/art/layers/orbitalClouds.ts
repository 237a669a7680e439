import {
  fillPath,
  getPolarPoint,
  traceRepeated,
  traceScattered,
  type Layer,
  type ScatterOptions,
} from '../drawing';
import { traceLeaf } from './leavesAndGrass';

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
