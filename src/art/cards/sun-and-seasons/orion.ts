import { createGradient, fillCircle, fillPath, type Circle } from '@/art/drawing';
import { drawConstellationFigure, drawConstellationStars } from '@/art/layers/constellations';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const STARS = {
  meissa: [250, 168, 3.5],
  betelgeuse: [176, 214, 8],
  bellatrix: [288, 230, 5.5],
  alnitak: [222, 364, 5.5],
  alnilam: [243, 353, 5.5],
  mintaka: [262, 339, 5],
  saiph: [196, 490, 5],
  rigel: [326, 466, 8],
  elbow: [142, 176, 2.5],
  hand: [128, 124, 2.5],
  shieldTop: [402, 166, 2.5],
  shieldCenter: [424, 222, 3.5],
  shieldBottom: [404, 292, 2.5],
} satisfies Record<string, Circle>;

const HUNTER =
  'M232 200Q218 184 222 160Q206 150 206 170Q192 124 236 116Q276 112 280 140L270 146Q278 156 276 166L283 178 275 181Q276 198 264 202' +
  'Q300 206 316 226L352 236 396 220Q412 226 402 242L354 264 298 260Q288 300 278 330L318 396 304 402Q334 420 338 446L342 510 372 526 370 536H318' +
  'L306 458 258 416 236 420 216 476 182 530 196 546 192 554 150 542 178 466 190 414 178 408 208 350Q200 300 180 252L126 196Q116 184 118 170' +
  'L114 134Q108 116 124 110L176 76Q204 62 208 84Q206 100 184 102L140 122 138 136 148 170 192 198Z';
const SHIELD = 'M394 146C452 180 452 280 396 314Q420 230 394 146Z';
const ARMOR_LINES =
  'M208 350L276 320M206 382L290 348M214 388l-8 24M238 378l-2 36M260 370l12 38M280 362l20 36M204 262Q226 282 246 264Q266 282 288 264M224 158Q246 142 270 146M184 470l28 10M310 476l28-4';

export default function drawOrion(): CardArt {
  const pattern = drawConstellationStars(STARS, [
    [
      'betelgeuse',
      'meissa',
      'bellatrix',
      'mintaka',
      'rigel',
      'saiph',
      'alnitak',
      'betelgeuse',
      'elbow',
      'hand',
    ],
    ['alnitak', 'alnilam', 'mintaka'],
    ['bellatrix', 'shieldCenter'],
    ['shieldTop', 'shieldCenter', 'shieldBottom'],
  ]);
  const swordNebula = [
    drawGlow({ x: 246, y: 410, radius: 30, radiusY: 40, color: '#FF6EC7', opacity: 1 }),
    drawSparkles([
      [245, 396, 5],
      [246, 410, 7],
      [247, 424, 5],
    ]),
  ];
  const snowyPines = drawRimLitShape({
    pathData: tracePine(40, 610, 230) + tracePine(100, 610, 130) + tracePine(462, 610, 200),
    fill: '#0A1A44',
    rimColor: '#BFDDFF',
    shadowOffset: [0, 5],
  });
  return {
    background: [
      drawSky('#040A2A', '#0E2A70', '#2F7AC0'),
      drawGlow({ x: 250, y: 330, radius: 280, color: '#3B82F6', opacity: 0.45 }),
      drawStars({ seed: 61, count: 150 }),
    ],
    subject: [
      drawConstellationFigure(HUNTER + SHIELD, ARMOR_LINES, '#7DD3FC'),
      drawGlow({ x: 176, y: 214, radius: 58, color: '#FF7A2E', opacity: 1 }),
      drawGlow({ x: 326, y: 466, radius: 58, color: '#A5D8FF', opacity: 1 }),
      swordNebula,
      pattern,
      fillCircle(...STARS.betelgeuse, '#FFB877'),
    ],
    foreground: [
      drawHills({
        seed: 4,
        y: 596,
        height: 40,
        peakCount: 2,
        fill: createGradient(['#D5E8FF', '#3A5CA8']),
      }),
      snowyPines,
    ],
    silhouette: fillPath(HUNTER + SHIELD, '#FFFFFF'),
  };
}
