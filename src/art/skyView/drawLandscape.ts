import { convertToRadians } from '@/domain/numeric';

import { createRandomGenerator, fillPath, tracePolygon, type Layer, type Point } from '../drawing';
import { tracePine } from '../layers/trees';
import { GROUND_COLOR, type SkyPalette } from './palette';
import { isInViewport, type SkyProjection } from './projection';
import { getDistance, type SkyView } from './skyView';

const SAMPLE_STEP_DEG = 3;
const GROVE_AZIMUTHS_DEG = [14, 62, 109, 152, 207, 243, 292, 331];
const TREE_OFFSETS_DEG = [-5.2, -2.4, 0, 2.8, 5];

export const MAX_TREE_HEIGHT = 24;

/** The landscape is a function of azimuth, so adjacent tiles of a panorama match. */
function traceRidge(projection: SkyProjection, getHeight: (azimuth: number) => number): string {
  const firstIndex = Math.ceil((projection.azimuthDeg - 170) / SAMPLE_STEP_DEG);
  const points = Array.from({ length: Math.floor(340 / SAMPLE_STEP_DEG) }, (_, index): Point => {
    const azimuthDeg = (firstIndex + index) * SAMPLE_STEP_DEG;
    const [x, y] = projection.projectPosition({ azimuthDeg, altitudeDeg: 0 });
    return [x, y - getHeight(convertToRadians(azimuthDeg))];
  }).filter((point) => isInViewport(projection, point, projection.width / 2));
  const { width, height } = projection;
  return tracePolygon(...points, [2 * width, height + 1], [-width, height + 1]);
}

/** A tree that would cover a body is omitted. */
function traceTrees({ projection, discs }: SkyView): string {
  const getRandom = createRandomGenerator(7);
  const maxHeight = Math.min(MAX_TREE_HEIGHT, projection.scale * 0.15);
  const trees = GROVE_AZIMUTHS_DEG.flatMap((groveDeg) =>
    TREE_OFFSETS_DEG.map((offsetDeg) => {
      const height = maxHeight * getRandom(0.55, 1);
      const base = projection.projectPosition({ azimuthDeg: groveDeg + offsetDeg, altitudeDeg: 0 });
      const coversBody = discs.some(
        ({ center, radius }) => getDistance(center, base) < radius + maxHeight,
      );
      const isDrawn = !coversBody && isInViewport(projection, base, maxHeight);
      return isDrawn ? tracePine(base[0], base[1] + 5, height + 3) : '';
    }),
  );
  return trees.join('');
}

/** Drawn behind the bodies, so that it hides none that is above the horizon. */
export function drawDistantHills({ projection }: SkyView, palette: SkyPalette): Layer {
  const getHeight = (azimuth: number): number =>
    5 + 3 * Math.sin(5 * azimuth + 1) + 2 * Math.sin(11 * azimuth);
  return fillPath(traceRidge(projection, getHeight), palette.hills);
}

export function drawGround(view: SkyView): Layer {
  const getHeight = (azimuth: number): number => 1.5 * Math.sin(4 * azimuth) - 1;
  return [
    fillPath(traceTrees(view), GROUND_COLOR),
    fillPath(traceRidge(view.projection, getHeight), GROUND_COLOR),
  ];
}
