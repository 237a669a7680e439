import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRepeated,
  transformLayer,
  type Drawing,
  type Layer,
} from '../drawing';
import { drawGlow, drawStars } from '../layers/sky';
import { drawHills, drawRidge } from '../layers/terrain';
import { drawPines } from '../layers/trees';
import { drawEmblem } from './emblem';

export const PACK_WIDTH = 500;
export const PACK_HEIGHT = 780;

/** The y coordinate of the line along which the pack is cut. */
export const SEAL_Y = 115;

const CRIMP_HEIGHT = 76;
const TOOTH_COUNT = 20;

/** Extends under both crimps, and narrows in the middle like a filled wrapper. */
const BODY_OUTLINE = 'M0 70H500Q486 390 500 710H0Q14 390 0 70Z';

function drawCrimp(): Layer {
  const halfTooth = PACK_WIDTH / TOOTH_COUNT / 2;
  const teeth = traceRepeated(TOOTH_COUNT, () => `l${halfTooth} -14l${halfTooth} 14`);
  const gold = createGradient(
    [
      [0, '#8A5610'],
      [0.07, '#D9B06C'],
      [0.25, '#FFF3C4'],
      [0.5, '#DB9A1C'],
      [0.75, '#FCD34D'],
      [0.93, '#CF9C45'],
      [1, '#7A4A0C'],
    ],
    [0, 0],
    [1, 0],
  );
  const traceGrooves = (offset: number): string =>
    traceRepeated(3, (index) => `M0 ${30 + offset + index * 14}H${PACK_WIDTH}`);
  return [
    fillPath(`M0 14${teeth}V${CRIMP_HEIGHT}H0Z`, gold),
    strokePath(traceGrooves(0), '#7A4A0C40', 2.5, { lineCap: 'butt' }),
    strokePath(traceGrooves(2.5), '#FFFBEB47', 1.5, { lineCap: 'butt' }),
    fillRect(2, CRIMP_HEIGHT, PACK_WIDTH - 4, 14, createGradient(['#02061766', '#02061700'])),
  ];
}

function drawLandscape(): Layer {
  const pines = { y: 700, height: 62, count: 4, fill: '#141A55' };
  // The terrain layers end at the height of a card, so they are moved down to the lower crimp.
  return transformLayer({ y: 8 }, [
    drawGlow({ x: 250, y: 668, radius: 260, radiusY: 95, color: '#FFF1C2', opacity: 0.95 }),
    drawRidge({ seed: 6, y: 672, height: 52, peakCount: 3, fill: '#5A5FB8' }),
    drawHills({ seed: 3, y: 690, height: 42, peakCount: 2, fill: '#1F2A7C' }),
    drawPines({ ...pines, seed: 2, fromX: 14, toX: 104 }),
    drawPines({ ...pines, seed: 5, fromX: 400, toX: 490 }),
  ]);
}

function drawBody(): Layer {
  const sky = createGradient([
    [0, '#1B2072'],
    [0.25, '#14479F'],
    [0.5, '#0F6FCB'],
    [0.74, '#22B5D8'],
    [0.85, '#9ACFC4'],
    [0.94, '#FDB873'],
  ]);
  const foilHighlights = createGradient(
    [
      [0, '#02061773'],
      [0.045, '#02061700'],
      [0.05, '#FFFFFF0A'],
      [0.1, '#FFFFFF3D'],
      [0.24, '#FFFFFF00'],
      [0.8, '#FFFFFF00'],
      [0.91, '#FFFFFF29'],
      [0.95, '#FFFFFF05'],
      [0.955, '#02061700'],
      [1, '#02061780'],
    ],
    [0, 0],
    [1, 0],
  );
  return [
    fillPath(BODY_OUTLINE, sky),
    drawStars({ seed: 12, count: 80, bounds: [20, 90, 460, 380] }),
    clipLayer(BODY_OUTLINE, drawLandscape()),
    transformLayer({ x: PACK_WIDTH / 2, y: 318 }, drawEmblem()),
    fillPath(BODY_OUTLINE, foilHighlights),
    strokePath(`M20 ${SEAL_Y}H482`, '#FFFFFFD9', 4, { dashPattern: [10, 15] }),
  ];
}

/** Returns the horizontal section of the pack from `fromY` to `toY`, without its lettering. */
export function drawFoilPack(fromY = 0, toY = PACK_HEIGHT): Drawing {
  const crimp = drawCrimp();
  const layers = transformLayer({ y: -fromY }, [
    drawBody(),
    crimp,
    transformLayer({ y: PACK_HEIGHT, rotationDeg: 180, isMirrored: true }, crimp),
  ]);
  return { width: PACK_WIDTH, height: toY - fromY, layers };
}
