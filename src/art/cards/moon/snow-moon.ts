import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircles,
  traceEllipse,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const HARE =
  'M166 332Q176 296 214 284Q204 210 248 156Q274 214 238 282Q262 212 316 184Q314 250 256 300Q268 322 266 350' +
  'Q352 356 376 440Q390 500 356 530H246Q236 514 270 508Q250 496 240 474L230 530H192Q188 516 208 512L204 446Q178 408 202 364Q170 358 166 332Z';
const INNER_EARS =
  'M224 274Q218 220 245 180Q254 224 224 274ZM252 284Q270 230 303 202Q294 250 252 284Z';
const HAUNCH_CONTOUR = 'M272 506Q252 440 318 424M204 364Q230 368 246 354';
const WHISKERS = 'M180 340l-44-6M180 343l-42 10M183 346l-30 22';
const HARE_SHADOW = 'M196 528H360L470 590L500 650L420 612L430 660L350 600Q250 580 196 528Z';
const FAR_DRIFT = 'M0 400Q120 380 260 420T500 400V700H0Z';
const NEAR_DRIFT = 'M0 500Q160 450 320 480T500 470V700H0Z';

function drawHare(): Layer {
  const earTips = traceCircles([
    [250, 154, 20],
    [318, 182, 20],
  ]);
  return [
    fillPath(
      traceCircles([
        [386, 496, 20],
        [398, 506, 14],
        [384, 514, 15],
      ]),
      '#F4F0FF',
    ),
    drawRimLitShape({
      pathData: HARE,
      fill: createGradient(['#FFFFFF', [0.5, '#E6E0FB'], '#8F84D4'], [0, 0.3], [1, 0.9]),
      rimColor: '#FFFFFF',
      shadowOffset: [5, 4],
      markings: [
        fillPath(INNER_EARS, '#E7A3C6'),
        fillPath(earTips, '#31285F'),
        strokePath(HAUNCH_CONTOUR, '#8F84D499', 3),
      ],
    }),
    fillEllipse(208, 316, 8, 9, '#241C4F'),
    fillCircle(205, 312, 2.8, '#FFFFFF'),
    fillEllipse(169, 331, 6, 5, '#D9779F'),
    strokePath(WHISKERS, '#FFFFFF90', 1.4),
  ];
}

function drawSnowyFir(x: number, y: number, height: number): Layer {
  return drawRimLitShape({
    pathData: tracePine(x, y, height),
    fill: '#463C94',
    rimColor: '#E4DEFF',
    shadowOffset: [height * 0.04, height * 0.05],
  });
}

export default function drawSnowMoon(): CardArt {
  const tracks = traceRepeated(
    4,
    (index) =>
      traceEllipse(30 + index * 38, 580 - index * 13, 9, 3) +
      traceEllipse(42 + index * 38, 588 - index * 13, 9, 3),
  );
  return {
    background: [
      drawSky('#241C63', [0.35, '#5C4BB0'], [0.6, '#C5A3E0']),
      drawGlowingMoon({
        x: 112,
        y: 168,
        radius: 66,
        glowColor: '#E9DDFF',
        limbColor: '#E0D8F5',
        mariaColor: '#9185C4',
      }),
      drawPines({ seed: 2, fromX: -10, toX: 510, y: 430, height: 100, count: 15, fill: '#8873C9' }),
      fillPath(FAR_DRIFT, createGradient(['#C3B7F0', [0.35, '#6F62BD']])),
      drawSnowyFir(452, 470, 300),
      drawSnowyFir(40, 470, 170),
      fillPath(NEAR_DRIFT, createGradient(['#C9C0F5', '#7569C4'])),
      fillPath(HARE_SHADOW + tracks, '#4B3F9E66'),
    ],
    subject: drawHare(),
    foreground: [
      drawDots({
        seed: 9,
        count: 90,
        bounds: [0, 0, 500, 640],
        color: '#FFFFFFD9',
        maxRadius: 3.4,
      }),
      drawDots({ seed: 4, count: 14, bounds: [0, 0, 500, 640], color: '#FFFFFF40', maxRadius: 11 }),
    ],
  };
}
