import { fillPath, type Circle } from '@/art/drawing';
import { drawConstellationFigure, drawConstellationStars } from '@/art/layers/constellations';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** South is up, which shows the horse upright. */
const STARS = {
  markab: [228, 286, 6],
  algenib: [356, 282, 5],
  alpheratz: [346, 394, 6.5],
  scheat: [230, 388, 6],
  homam: [182, 240, 3.5],
  biham: [122, 194, 3.5],
  enif: [68, 232, 5.5],
  matar: [176, 412, 4],
  pi: [118, 448, 3],
  sadalbari: [194, 362, 3.5],
  iota: [120, 352, 3],
  kappa: [80, 380, 3],
} satisfies Record<string, Circle>;

const HORSE =
  'M54 228L98 172 100 144 118 162Q150 146 176 166L168 172Q200 176 212 204L200 202Q228 222 232 254' +
  'C232 190 290 130 440 84Q436 116 402 134L428 134Q416 164 380 172L404 178Q388 204 352 206L372 218Q352 238 322 236L334 250Q316 266 296 274' +
  'Q340 266 372 280C410 250 462 272 456 326Q456 358 482 370Q430 380 422 330Q418 296 392 302Q408 340 388 384L420 420 446 480 452 502 428 498 400 436 366 416' +
  'L372 452 352 506 330 514 332 494 346 452 316 394Q280 406 236 402L182 428 134 456 112 470 102 452 122 440 170 402 192 380 128 366 96 388 78 400 66 382 86 370 118 340 180 340' +
  'Q168 290 134 238Q116 244 102 240L76 254Q56 250 54 228Z';
const WING_AND_FACE_LINES =
  'M232 254Q240 300 296 274M402 134Q330 156 286 196M380 172Q320 186 280 220M352 206Q306 214 274 242M322 236L268 262M100 196l8-2M134 238Q142 222 134 208M130 170Q186 200 208 262M404 284Q440 284 440 336';

export default function drawPegasus(): CardArt {
  const pattern = drawConstellationStars(STARS, [
    ['enif', 'biham', 'homam', 'markab', 'algenib', 'alpheratz', 'scheat', 'markab'],
    ['pi', 'matar', 'scheat', 'sadalbari', 'iota', 'kappa'],
  ]);
  return {
    background: [
      drawSky([0, '#0E0C34'], [0.5, '#2E2678'], [0.72, '#6A3E8A'], [0.82, '#D9784E']),
      drawGlow({ x: 290, y: 290, radius: 260, color: '#818CF8', opacity: 0.4 }),
      drawStars({ seed: 64, count: 130 }),
    ],
    subject: [drawConstellationFigure(HORSE, WING_AND_FACE_LINES, '#DDC8FF'), pattern],
    foreground: [
      drawHills({ seed: 12, y: 580, height: 40, peakCount: 2, fill: '#2A1636' }),
      drawPines({ seed: 4, fromX: 0, toX: 190, y: 590, height: 96, count: 6, fill: '#1E1230' }),
    ],
    silhouette: fillPath(HORSE, '#FFFFFF'),
  };
}
