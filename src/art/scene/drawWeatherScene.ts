import type { WeatherScene } from '@/domain/weather/weatherScene';

import { fadeLayer, transformLayer, type Drawing } from '../drawing';
import {
  createCumulusLayers,
  createFogLayer,
  createLightningLayer,
  createOvercastLayers,
} from './cloudLayers';
import { CONDITION_STYLES, type ConditionStyle } from './conditionStyles';
import { createLandscapeLayer } from './landscapeLayer';
import { createParticleLayers } from './particleLayers';
import {
  createSceneGeometry,
  OPEN_VIEW_HEIGHT,
  type SceneGeometry,
  type SceneLayer,
} from './sceneLayer';
import { getScenePalette, type ScenePalette } from './scenePalette';
import { createSkyLayers } from './skyLayers';
import { applyStrongContrast, createTextScrim } from './textScrim';
import { createWindLayer } from './windLayer';

/** In a narrower scene, the cottage, the Sun and the pines would overlap. */
const MIN_SCENE_WIDTH = 220;

export interface SceneFrame {
  width: number;
  height: number;
  isStrongContrast?: boolean;
}

function createCloudLayers(
  { overcast, cloudSpacing }: ConditionStyle,
  geometry: SceneGeometry,
  palette: ScenePalette,
): SceneLayer[] {
  if (cloudSpacing) return createCumulusLayers(geometry, palette, cloudSpacing);
  return overcast && overcast !== 'fog' ? createOvercastLayers(geometry, palette) : [];
}

/** Returns the layers of `scene` from back to front, for a view that animates them. */
export function createSceneLayers(
  scene: WeatherScene,
  { width, height, isStrongContrast = false }: SceneFrame,
): SceneLayer[] {
  const style = CONDITION_STYLES[scene.condition];
  const geometry = createSceneGeometry(width, height);
  const basePalette = getScenePalette(scene);
  const palette = isStrongContrast ? applyStrongContrast(basePalette) : basePalette;
  return [
    ...createSkyLayers(scene, geometry, palette),
    ...createCloudLayers(style, geometry, palette),
    createLandscapeLayer(scene, geometry, palette),
    ...(style.overcast === 'fog' ? [createFogLayer(geometry, palette)] : []),
    ...(style.overcast === 'storm' ? [createLightningLayer(geometry)] : []),
    ...(scene.hasGusts ? [createWindLayer(geometry)] : []),
    ...(style.particles ? createParticleLayers(geometry, style.particles) : []),
    createTextScrim(geometry, palette, isStrongContrast),
  ];
}

/**
 * Returns a still image of `scene`. Above `textHeight`, which is less than `height`, text in
 * `SCENE_TEXT_COLOR` has a contrast ratio of 4.5, or 7 with `isStrongContrast`. The Sun, the Moon
 * and the landscape are scaled to fit below it.
 */
export function drawWeatherScene(
  scene: WeatherScene,
  {
    width,
    height,
    textHeight = height / 2,
    isStrongContrast,
  }: SceneFrame & { textHeight?: number },
): Drawing {
  const scale = Math.min((height - textHeight) / OPEN_VIEW_HEIGHT, width / MIN_SCENE_WIDTH);
  const frame = { width: width / scale, height: height / scale, isStrongContrast };
  const layers = createSceneLayers(scene, frame).map(({ shapes, motion }) =>
    motion?.opacities ? fadeLayer(motion.opacities[0], shapes) : shapes,
  );
  return { width, height, layers: transformLayer({ scale }, layers) };
}
