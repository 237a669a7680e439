import type { SeasonName } from '@/domain/season/season';

import {
  createGradient,
  fillRect,
  setAlpha,
  type Color,
  type Drawing,
  type Layer,
} from '../drawing';
import { drawAutumn } from './autumn';
import { PAGE_HEIGHT, PAGE_WIDTH } from './pageCanvas';
import { drawSpring } from './spring';
import { drawSummer } from './summer';
import { drawWinter } from './winter';

/** The color below each illustration. White and gold text hold 7:1 on it. */
export const PAGE_COLORS: Record<SeasonName, Color> = {
  winter: '#17225C',
  spring: '#0C3B2E',
  summer: '#073B54',
  autumn: '#43170F',
};

const SCENE_BUILDERS: Record<SeasonName, () => Layer> = {
  winter: drawWinter,
  spring: drawSpring,
  summer: drawSummer,
  autumn: drawAutumn,
};

const FADE_HEIGHT = 52;

/** Returns the illustration of a season page, whose bottom edge is `PAGE_COLORS[name]`. */
export function drawSeasonPage(name: SeasonName): Drawing {
  const color = PAGE_COLORS[name];
  const fade = createGradient([
    [0, setAlpha(color, 0)],
    [0.25, setAlpha(color, 0.2)],
    [0.65, setAlpha(color, 0.82)],
    [0.92, color],
  ]);
  const fadeLayer = fillRect(0, PAGE_HEIGHT - FADE_HEIGHT, PAGE_WIDTH, FADE_HEIGHT, fade);
  return { width: PAGE_WIDTH, height: PAGE_HEIGHT, layers: [SCENE_BUILDERS[name](), fadeLayer] };
}
