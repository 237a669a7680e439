import type { Outfit } from '@/domain/weather/outfit';

import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Drawing,
  type Layer,
} from '../drawing';
import { EXPRESSION_DRAWERS, type Expression } from './expressions';
import * as garments from './garments';

export const NIMBO_WIDTH = 220;
export const NIMBO_HEIGHT = 200;

interface OutfitLayers {
  behindBody?: Layer;
  overBody?: Layer;
}

const OUTFIT_DRAWERS: Record<Outfit, () => OutfitLayers> = {
  tShirt: () => ({ overBody: garments.drawTShirt() }),
  sunglasses: () => ({
    overBody: [
      garments.drawTShirt(),
      garments.drawCap('#F97316', '#C2410C'),
      garments.drawSunglasses(),
    ],
  }),
  sunHat: () => ({
    overBody: [garments.drawSunHat(), garments.drawSunglasses(), garments.drawWaterBottle()],
  }),
  jumper: () => ({ overBody: garments.drawJumper() }),
  jacket: () => ({ overBody: garments.drawJacket('#0D9488', '#0F766E') }),
  layers: () => ({ overBody: [garments.drawTShirt(), garments.drawOpenJacket()] }),
  windbreaker: () => ({
    behindBody: garments.drawWindLines(),
    overBody: garments.drawJacket('#EF4444', '#B91C1C'),
  }),
  umbrella: () => ({
    behindBody: [garments.drawUmbrella(), garments.drawBoots('#FACC15', '#CA8A04')],
  }),
  raincoat: () => ({
    overBody: [garments.drawJacket('#FACC15', '#D9A106'), garments.drawRainHat()],
  }),
  hatAndScarf: () => ({
    overBody: [
      garments.drawScarf('#F97316', '#EA580C'),
      garments.drawBobbleHat(),
      garments.drawMittens('#0284C7'),
    ],
  }),
  snowGear: () => ({
    behindBody: garments.drawBoots('#92400E', '#FDE7C7'),
    overBody: [
      garments.drawScarf('#0D9488', '#0F766E'),
      garments.drawEarmuffs(),
      garments.drawMittens('#E11D48'),
    ],
  }),
  indoors: () => ({ overBody: [garments.drawBlanket(), garments.drawMug()] }),
};

function drawBody(): Layer {
  const outline =
    traceCircle(52, 96, 34) +
    traceCircle(88, 66, 42) +
    traceCircle(132, 74, 34) +
    traceCircle(152, 100, 30) +
    traceRect(52, 86, 100, 44);
  const cheeks = fillPath(traceCircle(66, 103, 8) + traceCircle(138, 103, 8), '#FDA4AFB3');
  return [
    strokePath(outline, '#7DB8E8', 5),
    fillPath(outline, createGradient([[0.45, '#FFFFFF'], '#D3EAFD'])),
    cheeks,
  ];
}

export function drawNimbo(expression: Expression, outfit?: Outfit): Drawing {
  const { behindBody = [], overBody = [] } = outfit ? OUTFIT_DRAWERS[outfit]() : {};
  const figure = [behindBody, drawBody(), EXPRESSION_DRAWERS[expression](), overBody];
  return {
    width: NIMBO_WIDTH,
    height: NIMBO_HEIGHT,
    layers: transformLayer({ x: 10, y: 23 }, figure),
  };
}
