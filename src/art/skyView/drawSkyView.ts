import { clamp } from '@/domain/numeric';

import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  setAlpha,
  strokePath,
  traceCircle,
  traceRect,
  type Circle,
  type Drawing,
  type Layer,
} from '../drawing';
import { drawMeteors } from '../layers/meteorShower';
import { drawGlow } from '../layers/sky';
import { drawBody } from './drawBody';
import { drawDistantHills, drawGround } from './drawLandscape';
import { drawStarField } from './drawStarField';
import { getSkyPalette, MIDDLE_COLOR_OFFSET, type SkyPalette } from './palette';
import { isInViewport } from './projection';
import type { SkyView } from './skyView';

export const RADIANT_RADIUS = 13;

/** The glow is strongest with the Sun on the horizon and vanishes this far above or below it. */
const TWILIGHT_RANGE_DEG = 17;

/** The extent of a body's glow, in radii. */
const GLOW_RATIO = 4.5;

const TOP_FADE_HEIGHT = 18;

/** The sky extends below the lowest point of the uneven ground. */
const GROUND_OVERLAP = 4;

const METEORS = [
  { directionDeg: 12, distance: 150, radius: 1.1 },
  { directionDeg: 52, distance: 135, radius: 1.6 },
  { directionDeg: 98, distance: 95, radius: 1 },
  { directionDeg: 140, distance: 165, radius: 1.4 },
  { directionDeg: 188, distance: 110, radius: 0.9 },
  { directionDeg: 325, distance: 90, radius: 0.9 },
];

function drawAtmosphere({ scene, projection }: SkyView, palette: SkyPalette): Layer {
  const { width, horizonY, scale } = projection;
  const { azimuthDeg, altitudeDeg } = scene.lightSource;
  const height = horizonY + GROUND_OVERLAP;
  const gradient = createGradient([
    [TOP_FADE_HEIGHT / height, palette.zenith],
    [MIDDLE_COLOR_OFFSET, palette.middle],
    [1, palette.horizon],
  ]);
  const sky = fillRect(0, 0, width, height, gradient);
  const opacity = 0.95 * clamp(1 - Math.abs(altitudeDeg / TWILIGHT_RANGE_DEG) ** 2, 0, 1);
  const [x, y] = projection.projectPosition({ azimuthDeg, altitudeDeg: 0 });
  const radius = 1.5 * scale;
  if (opacity === 0 || !isInViewport(projection, [x, y], radius)) return sky;
  return [sky, drawGlow({ x, y, radius, radiusY: 0.5 * scale, color: palette.glow, opacity })];
}

function drawShower({ scene, projection }: SkyView): Layer {
  if (!scene.radiant) return [];
  const radiant = projection.projectPosition(scene.radiant);
  const heads = METEORS.map(({ directionDeg, distance, radius }): Circle => [
    ...getPolarPoint(radiant, distance, directionDeg),
    radius,
  ]);
  return [
    strokePath(traceCircle(...radiant, RADIANT_RADIUS), '#A7F3D0', 1.4, { dashPattern: [2, 4] }),
    drawMeteors({ radiant, heads, colors: ['#A7F3D0', '#BAE6FD', '#FDE68A'], trailFraction: 0.5 }),
  ];
}

function drawSunPath({ scene, projection }: SkyView): Layer {
  if (!scene.sunPath) return [];
  const dots = scene.sunPath
    .map(projection.projectPosition)
    .filter((point) => isInViewport(projection, point))
    .map((point) => traceCircle(...point, 1.8));
  return fillPath(dots.join(''), '#FEF3C7');
}

/** The top edge is the palette's zenith color, so a panel of that color continues the sky. */
export function drawSkyView(view: SkyView): Drawing {
  const { scene, projection, discs } = view;
  const { width, height, horizonY } = projection;
  const palette = getSkyPalette(scene.lightSource.altitudeDeg);
  const topFade = createGradient([palette.zenith, setAlpha(palette.zenith, 0)]);
  const visibleDiscs = discs.filter(({ center, radius }) =>
    isInViewport(projection, center, GLOW_RATIO * radius),
  );
  const sky = clipLayer(traceRect(0, 0, width, horizonY + GROUND_OVERLAP), [
    drawAtmosphere(view, palette),
    drawStarField(view),
    drawShower(view),
    drawSunPath(view),
    drawDistantHills(view, palette),
    visibleDiscs.map(drawBody),
    fillRect(0, 0, width, TOP_FADE_HEIGHT, topFade),
  ]);
  return { width, height, layers: [sky, drawGround(view)] };
}
