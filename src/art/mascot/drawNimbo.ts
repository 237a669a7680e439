import type { Expression } from '@/domain/weather/expression';
import type { Outfit } from '@/domain/weather/outfit';

import { transformLayer, type Drawing, type Layer } from '../drawing';
import { drawCloudBody } from './body';
import { drawEyelids, drawFace } from './expressions';
import { OUTFIT_DRAWERS, OUTFITS_WITH_SUNGLASSES } from './outfits';

export const NIMBO_WIDTH = 220;
export const NIMBO_HEIGHT = 200;

function createDrawing(figure: Layer): Drawing {
  return {
    width: NIMBO_WIDTH,
    height: NIMBO_HEIGHT,
    layers: transformLayer({ x: 10, y: 23 }, figure),
  };
}

export function drawNimbo(expression: Expression, outfit?: Outfit): Drawing {
  const { behindBody = [], overBody = [] } = outfit ? OUTFIT_DRAWERS[outfit]() : {};
  return createDrawing([behindBody, drawCloudBody(), drawFace(expression), overBody]);
}

/** Returns an overlay for `drawNimbo` that closes the eyes, or `null` if no open eye is visible. */
export function drawBlinkOverlay(expression: Expression, outfit?: Outfit): Drawing | null {
  if (outfit && OUTFITS_WITH_SUNGLASSES.includes(outfit)) return null;
  const eyelids = drawEyelids(expression);
  return eyelids && createDrawing(eyelids);
}
