import type { WeatherScene } from '@/domain/weather/weatherScene';

import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  mixColors,
  setAlpha,
  traceCircle,
  traceScattered,
  traceSparkle,
  type Bounds,
  type Gradient,
  type Layer,
} from '../drawing';
import { drawMoon } from '../layers/moon';
import { drawGlow } from '../layers/sky';
import { CONDITION_STYLES } from './conditionStyles';
import type { SceneGeometry, SceneLayer } from './sceneLayer';
import { getClampedFraction, type ScenePalette } from './scenePalette';

const DISC_RADIUS = 17;
/** From this altitude, the Sun or the Moon is at the top of the open view. */
const TOP_ALTITUDE_DEG = 30;
const SUNSET_ALTITUDE_DEG = -1;
const FIRST_STARS_ALTITUDE_DEG = -4;
const ALL_STARS_ALTITUDE_DEG = -12;
const AREA_PER_FAINT_STAR = 620;
const AREA_PER_BRIGHT_STAR = 7000;

/** The sky brightens slowly at first below the text, so that no edge is visible there. */
function createSkyGradient(
  { height, textBottomY, horizonY }: SceneGeometry,
  { zenith, upperSky, lowerSky, horizon }: ScenePalette,
): Gradient {
  const getOffset = (fraction: number): number =>
    (textBottomY + (horizonY - textBottomY) * fraction) / height;
  return createGradient([
    [0, zenith],
    [getOffset(0) * 0.6, mixColors(zenith, upperSky, 0.4)],
    [getOffset(0), upperSky],
    [getOffset(0.2), mixColors(upperSky, lowerSky, 0.16)],
    [getOffset(0.45), mixColors(upperSky, lowerSky, 0.48)],
    [getOffset(0.75), lowerSky],
    [getOffset(1.1), horizon],
  ]);
}

/** The square root gives low altitudes more room, since the open view is not high. */
function getDiscY({ textBottomY, horizonY }: SceneGeometry, altitudeDeg: number): number {
  const fraction = getClampedFraction(altitudeDeg, SUNSET_ALTITUDE_DEG, TOP_ALTITUDE_DEG);
  const lowestY = horizonY + DISC_RADIUS / 2;
  return lowestY + (textBottomY + 2.2 * DISC_RADIUS - lowestY) * Math.sqrt(fraction);
}

function drawSceneSun({ sunAltitudeDeg }: WeatherScene, geometry: SceneGeometry): Layer {
  const { discX: x, horizonY } = geometry;
  const y = getDiscY(geometry, sunAltitudeDeg);
  const whiteness = getClampedFraction(sunAltitudeDeg, 0, 10);
  const color = mixColors('#FFB45E', '#FFF6DC', whiteness);
  return [
    drawGlow({ x, y: horizonY, radius: 170, radiusY: 58, color, opacity: 0.8 - whiteness * 0.6 }),
    drawGlow({ x, y, radius: DISC_RADIUS * 2.9, color, opacity: 1 }),
    fillCircle(x, y, DISC_RADIUS * 1.3, setAlpha(color, 0.25)),
    fillCircle(x, y, DISC_RADIUS, createRadialGradient([[0.4, '#FFFDF0'], '#FFEEA8'])),
  ];
}

function drawSceneMoon(scene: WeatherScene, geometry: SceneGeometry): Layer {
  const { moonAltitudeDeg, moonPhaseDeg: phaseDeg, isSouthern } = scene;
  const center = { x: geometry.discX, y: getDiscY(geometry, moonAltitudeDeg) };
  const opacity = 0.55 * (1 - Math.abs(phaseDeg - 180) / 180);
  return [
    drawGlow({ ...center, radius: DISC_RADIUS * 3.2, color: '#C7D6FF', opacity }),
    drawMoon({ ...center, radius: DISC_RADIUS, phaseDeg, rotationDeg: isSouthern ? 180 : 0 }),
  ];
}

function drawSunOrMoon(scene: WeatherScene, geometry: SceneGeometry): Layer {
  if (CONDITION_STYLES[scene.condition].overcast) return [];
  if (scene.sunAltitudeDeg > SUNSET_ALTITUDE_DEG) return drawSceneSun(scene, geometry);
  return scene.moonAltitudeDeg > 0 ? drawSceneMoon(scene, geometry) : [];
}

interface StarFieldOptions {
  seed: number;
  areaPerStar: number;
  traceStar(x: number, y: number, size: number): string;
}

/** No star is drawn in front of the Moon or seen through its unlit side. */
function drawStarField(
  scene: WeatherScene,
  geometry: SceneGeometry,
  { seed, areaPerStar, traceStar }: StarFieldOptions,
): Layer {
  const { width, horizonY, discX } = geometry;
  const moonY = scene.moonAltitudeDeg > 0 ? getDiscY(geometry, scene.moonAltitudeDeg) : Infinity;
  const count = Math.round((width * horizonY) / areaPerStar);
  const stars = traceScattered(
    { seed, count, bounds: [0, 0, width, horizonY - 10] },
    (x, y, getRandom) => {
      const size = getRandom(0.45, 1);
      return Math.hypot(x - discX, y - moonY) < DISC_RADIUS * 1.5 ? '' : traceStar(x, y, size);
    },
  );
  const opacity = getClampedFraction(
    scene.sunAltitudeDeg,
    FIRST_STARS_ALTITUDE_DEG,
    ALL_STARS_ALTITUDE_DEG,
  );
  return fillPath(stars, '#EAF1FF', { opacity });
}

const FAINT_STARS: StarFieldOptions = {
  seed: 3,
  areaPerStar: AREA_PER_FAINT_STAR,
  traceStar: traceCircle,
};

const TWINKLE_GROUPS = [
  { seed: 8, motion: { periodMs: 3400, opacities: [1, 0.2, 1] } },
  { seed: 21, motion: { periodMs: 4700, opacities: [0.4, 1, 0.4] } },
];

/** The sky's gradient, the Sun or the Moon, and the stars. */
export function createSkyLayers(
  scene: WeatherScene,
  geometry: SceneGeometry,
  palette: ScenePalette,
): SceneLayer[] {
  const bounds: Bounds = [0, 0, geometry.width, geometry.height];
  const sky = [
    fillRect(...bounds, createSkyGradient(geometry, palette)),
    drawSunOrMoon(scene, geometry),
  ];
  const hasStars =
    !CONDITION_STYLES[scene.condition].overcast && scene.sunAltitudeDeg < FIRST_STARS_ALTITUDE_DEG;
  if (!hasStars) return [{ name: 'sky', bounds, shapes: sky }];

  return [
    { name: 'sky', bounds, shapes: [sky, drawStarField(scene, geometry, FAINT_STARS)] },
    ...TWINKLE_GROUPS.map(({ seed, motion }) => ({
      name: `stars${seed}`,
      bounds,
      motion,
      shapes: drawStarField(scene, geometry, {
        seed,
        areaPerStar: AREA_PER_BRIGHT_STAR,
        traceStar: (x, y, size) => traceSparkle(x, y, size * 4),
      }),
    })),
  ];
}
