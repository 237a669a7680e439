import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawGrassBlades, drawScatteredLeaves, traceLeaf } from '@/art/layers/plants';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawSpringScale(): Layer {
  const spring = strokePath(
    'M250 270v10' + traceRepeated(4, () => 'l20 5l-40 7l20 4') + 'v22',
    '#4A5A78',
    5,
  );
  return [
    strokePath(traceEllipse(250, 112, 13, 26), '#C9D4E0', 5),
    fillCircle(250, 204, 72, createGradient(['#FFF0B0', '#E0A032', '#8A5220'], [0, 0], [1, 1])),
    fillCircle(250, 204, 59, createGradient(['#EADFC4', '#FFFDF2'])),
    strokePath(
      traceRadialTicks({ center: [250, 204], radius: 47, length: 7, count: 32 }) +
        traceRadialTicks({ center: [250, 204], radius: 39, length: 15, count: 8 }),
      '#3A3450',
      2,
    ),
    fillPath('M243 199L288 170L254 212Z' + traceCircle(250, 204, 8), '#E5303F'),
    spring,
  ];
}

function drawApple(): Layer {
  const fruit = fillPath(
    'M250 392C210 360 150 384 156 452C160 510 206 560 250 542C294 560 340 510 344 452C350 384 290 360 250 392Z',
    createRadialGradient(['#FFB46B', '#F0353C', '#8A1234'], [0.28, 0.26], 0.85),
  );
  return [
    fruit,
    strokePath('M250 398Q246 376 250 360', '#5A3018', 7),
    fillPath(traceLeaf([252, 376], 68, -22, 28), createGradient(['#B4E55A', '#3A9A3E'])),
    strokePath('M178 440Q180 412 204 404', '#FFFFFF99', 8),
    strokePath('M230 398Q250 410 270 398', '#8A123488', 3),
  ];
}

export default function drawYourGravity(): CardArt {
  const orchard = [
    strokePath('M60 520V430M440 520V420', '#5E8A4E', 12),
    fillPath(
      traceCircles([
        [60, 400, 58],
        [14, 430, 40],
        [104, 432, 34],
        [440, 390, 60],
        [394, 424, 36],
        [490, 420, 40],
      ]),
      createGradient(['#B9DE7A', '#6BAE62']),
    ),
    fillPath(
      traceCircles([
        [40, 390, 6],
        [86, 410, 6],
        [60, 436, 6],
        [420, 380, 6],
        [462, 408, 6],
        [404, 426, 6],
      ]),
      '#F0705A',
    ),
  ];
  const branch = fillPath(
    'M-10 124Q130 70 250 86T510 40V72Q380 124 250 106T-10 164Z',
    createGradient(['#8A5630', '#3F2418']),
  );

  return {
    background: [
      drawSky([0, '#2F8F78'], [0.35, '#A5DB9A'], [0.68, '#FFF6BF']),
      drawGlow({ x: 70, y: 220, radius: 260, color: '#FFFBD6', opacity: 0.95 }),
      drawDots({
        seed: 3,
        count: 20,
        bounds: [0, 120, 500, 260],
        color: '#FFFFFF2E',
        maxRadius: 26,
      }),
      orchard,
      drawHills({ seed: 6, y: 526, height: 34, fill: createGradient(['#8FCB5A', '#14503A']) }),
      drawGrassBlades({ seed: 5, count: 90, bounds: [0, 580, 500, 50], height: 60 }, '#1F6B3E'),
      drawScatteredLeaves({ seed: 2, count: 60, bounds: [0, 0, 500, 80] }, 70, '#17604A'),
      branch,
      drawScatteredLeaves(
        { seed: 7, count: 12, bounds: [0, 90, 130, 60] },
        58,
        createGradient(['#A5DB4E', '#2F8F48']),
      ),
      drawScatteredLeaves(
        { seed: 9, count: 12, bounds: [370, 60, 130, 60] },
        58,
        createGradient(['#7FC548', '#217A48']),
      ),
    ],
    subject: transformLayer({ x: 35, y: 9, scale: 0.86 }, [drawSpringScale(), drawApple()]),
  };
}
