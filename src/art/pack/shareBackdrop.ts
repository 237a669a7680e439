import type { Rarity } from '@/domain/cards/cardTemplate';
import { LEGENDARY_UNDERGLOW_COLOR, RARITY_COLORS } from '@/styles/cardStyles';

import { CARD_HEIGHT, CARD_WIDTH } from '../cards/cardArt';
import {
  createGradient,
  fadeLayer,
  fillRect,
  transformLayer,
  type Drawing,
  type Layer,
} from '../drawing';
import { drawGlow, drawSparkles, drawStars } from '../layers/sky';
import { drawHills, drawRidge } from '../layers/terrain';
import { drawPines } from '../layers/trees';
import { drawRayDisc } from './lightEffects';

const WIDTH = 360;
const HEIGHT = 520;
const CARD_CENTER = { x: WIDTH / 2, y: 203 };

function drawHorizon(): Layer {
  const scale = WIDTH / CARD_WIDTH;
  const pines = { y: 622, height: 74, count: 3, fill: '#080C1C' };
  return transformLayer({ y: HEIGHT - CARD_HEIGHT * scale, scale }, [
    drawRidge({ seed: 6, y: 606, height: 44, fill: '#141B48' }),
    drawHills({ seed: 3, y: 612, height: 26, peakCount: 2, fill: '#080C1C' }),
    drawPines({ ...pines, seed: 2, fromX: 0, toX: 80 }),
    drawPines({ ...pines, seed: 5, fromX: 425, toX: 505 }),
  ]);
}

/** The night scene behind a shared card, in points. */
export function drawShareBackdrop(rarity: Rarity): Drawing {
  const color = RARITY_COLORS[rarity];
  const rays = drawRayDisc(color, 18);
  const rayRadius = 330;
  const layers = [
    fillRect(0, 0, WIDTH, HEIGHT, createGradient(['#0B1020', '#141F5C', '#2543A6'])),
    rarity === 'legendary'
      ? drawGlow({ ...CARD_CENTER, radius: 560, color: LEGENDARY_UNDERGLOW_COLOR, opacity: 1 })
      : [],
    drawStars({ seed: 8, count: 90, bounds: [0, 0, WIDTH, 380] }),
    transformLayer(
      {
        x: CARD_CENTER.x - rayRadius,
        y: CARD_CENTER.y - rayRadius,
        scale: (2 * rayRadius) / rays.width,
      },
      fadeLayer(0.3, rays.layers),
    ),
    drawGlow({ ...CARD_CENTER, radius: 270, radiusY: 310, color, opacity: 0.8 }),
    drawSparkles([
      [34, 72, 14],
      [328, 128, 10],
      [27, 286, 8],
      [326, 338, 15],
    ]),
    drawHorizon(),
  ];
  return { width: WIDTH, height: HEIGHT, layers };
}
