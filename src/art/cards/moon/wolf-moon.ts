import { createGradient, fillCircle, fillPath, strokePath, type Layer } from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const HOWLING_WOLF =
  'M316 146Q326 144 330 154Q322 176 311 196L338 174L344 181Q332 206 322 226Q320 250 330 276l-8-4' +
  'Q340 304 337 338l-8-9Q330 362 314 388L308 470Q326 474 326 490H288L280 410Q272 436 256 452L250 472' +
  'Q272 474 272 490H180Q120 508 74 466Q122 474 156 448Q150 396 190 350Q212 324 216 296l-11 5' +
  'Q214 274 228 258h-12Q226 244 238 234L208 218Q228 204 252 208L236 188Q256 187 270 196Q280 184 292 180Z';
const CHEST_RUFF =
  'M326 214Q284 226 280 262l10-7Q280 290 290 316l6-12Q294 346 308 384L350 340V220Z';
const FUR_CONTOURS =
  'M250 452Q262 400 208 394M278 402Q262 366 268 336M244 276l-8 22M258 290l-8 24M238 316l-8 18';
const CLOSED_EYE = 'M280 208q8 0 12-9';
const CRAG = 'M0 520L120 494L180 486H372L396 498L346 540L330 590L270 700H0Z';
const CRAG_SNOW =
  'M0 516L120 490L180 483H372L398 498L340 506l-12 20-12-18-70 4-14 18-18-14L110 522L0 552Z';

function drawWolf(): Layer {
  return drawRimLitShape({
    pathData: HOWLING_WOLF,
    fill: createGradient(['#33497F', '#0D1636']),
    rimColor: '#9CC7F5',
    shadowOffset: [3, 3],
    markings: [
      fillPath(CHEST_RUFF, createGradient(['#B4CDEF', '#3C558F'])),
      strokePath(FUR_CONTOURS, '#6F8FCB80', 2.5),
      strokePath(CLOSED_EYE, '#0A1029', 3),
      fillCircle(323, 149, 9, '#0A1029'),
    ],
  });
}

export default function drawWolfMoon(): CardArt {
  return {
    background: [
      drawSky('#06102E', '#14407F', '#5AA2D6'),
      drawStars({ seed: 11 }),
      drawGlowingMoon({
        x: 262,
        y: 258,
        radius: 176,
        glowColor: '#A5D8FF',
        highlightColor: '#FFFFFF',
        limbColor: '#BFDDF7',
        mariaColor: '#7EA2D1',
      }),
      drawRidge({
        seed: 4,
        y: 530,
        height: 110,
        fill: createGradient(['#7FB0E0', [0.6, '#2A5C9E']]),
      }),
      drawPines({ seed: 3, fromX: 300, toX: 520, y: 610, height: 130, count: 8, fill: '#1B3F7A' }),
      drawPines({ seed: 8, fromX: 280, toX: 520, y: 710, height: 180, count: 6, fill: '#0E2350' }),
      fillPath(CRAG, createGradient(['#1D2F60', '#080F28'])),
      fillPath(CRAG_SNOW, createGradient(['#F0F8FF', '#86AEE0'])),
    ],
    subject: drawWolf(),
    foreground: [
      drawGlow({ x: 358, y: 146, radius: 44, radiusY: 26, color: '#FFFFFF', opacity: 0.9 }),
      drawDots({
        seed: 5,
        count: 36,
        bounds: [0, 300, 500, 300],
        maxRadius: 2.4,
        color: '#FFFFFFB3',
      }),
    ],
  };
}
