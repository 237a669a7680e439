import { getContrastRatio } from '@/styles/contrast';

import { createGradient, fillRect, mixColors, setAlpha, type Color } from '../drawing';
import type { SceneGeometry, SceneLayer } from './sceneLayer';
import type { ScenePalette } from './scenePalette';

export const SCENE_TEXT_COLOR: Color = '#FFFFFF';

/** WCAG's ratios of 4.5 and 7, with a margin for 8-bit rounding. */
const MIN_CONTRAST_RATIO = 4.6;
const MIN_STRONG_CONTRAST_RATIO = 7.2;

const STRONG_CONTRAST_SHADE: Color = '#040A24';
const STRONG_CONTRAST_SHADE_FRACTION = 0.36;

const ALPHA_STEP = 0.02;
const FADE_HEIGHT = 20;
/** Fractions of the full alpha at even intervals of `FADE_HEIGHT`. */
const FADE_CURVE = [1, 0.84, 0.5, 0.16, 0];

/** Darkens the sky colors behind the text enough for `MIN_STRONG_CONTRAST_RATIO`. */
export function applyStrongContrast(palette: ScenePalette): ScenePalette {
  const [zenith, upperSky] = [palette.zenith, palette.upperSky].map((color) =>
    mixColors(color, STRONG_CONTRAST_SHADE, STRONG_CONTRAST_SHADE_FRACTION),
  );
  return { ...palette, zenith, upperSky };
}

/** Returns the lowest alpha at which `color` over pure white has `minRatio` against the text. */
function findScrimAlpha(color: Color, minRatio: number): number {
  for (let alpha = 0.5; alpha < 1; alpha += ALPHA_STEP) {
    const backdrop = mixColors('#FFFFFF', color, alpha);
    if (getContrastRatio(SCENE_TEXT_COLOR, backdrop) >= minRatio) return alpha;
  }
  return 1;
}

/**
 * The topmost layer. It repeats the sky's gradient behind the text, so the text keeps its contrast
 * even where a white snowflake, star or cloud passes below.
 */
export function createTextScrim(
  { width, textBottomY }: SceneGeometry,
  { zenith, upperSky }: ScenePalette,
  isStrongContrast: boolean,
): SceneLayer {
  const minRatio = isStrongContrast ? MIN_STRONG_CONTRAST_RATIO : MIN_CONTRAST_RATIO;
  const alpha = findScrimAlpha(upperSky, minRatio);
  const height = textBottomY + FADE_HEIGHT;
  const fadeStops = FADE_CURVE.map((fraction, index) => {
    const y = textBottomY + (FADE_HEIGHT * index) / (FADE_CURVE.length - 1);
    return [y / height, setAlpha(upperSky, alpha * fraction)] as const;
  });
  const gradient = createGradient([[0, setAlpha(zenith, alpha)], ...fadeStops]);
  return {
    name: 'textScrim',
    bounds: [0, 0, width, height],
    shapes: fillRect(0, 0, width, height, gradient),
  };
}
