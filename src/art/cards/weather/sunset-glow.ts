import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceScattered,
  transformLayer,
  type Bounds,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawGrassBlades, drawScatteredLeaves, traceLeaf } from '@/art/layers/leavesAndGrass';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const BACKLIT_COLOR = '#2A0F35';

function drawLitClouds(): Layer {
  const traceStreaks = (seed: number, bounds: Bounds, thickness: number): string =>
    traceScattered({ seed, count: 16, bounds }, (x, y, getRandom) =>
      traceLeaf([x, y], getRandom(120, 260), -7, thickness * getRandom(0.5, 1)),
    );
  return [
    fillPath(traceStreaks(3, [-120, 126, 560, 180], 28), createGradient(['#FF6F91', '#FFB067'])),
    fillPath(traceStreaks(3, [-122, 119, 560, 180], 24), createGradient(['#73308F', '#D6407F'])),
    fillPath(traceStreaks(8, [-120, 330, 560, 150], 11), createGradient(['#FFA463', '#FFF0A8'])),
  ];
}

function drawTree(): Layer {
  const trunk =
    'M-10 620Q34 540 22 380Q16 240-10 170V40H20Q34 110 66 128Q200 96 420 104Q220 116 96 160Q60 180 62 260Q60 500 104 610Z';
  return [
    fillPath(trunk, BACKLIT_COLOR),
    drawScatteredLeaves({ seed: 4, count: 210, bounds: [-10, -10, 450, 112] }, 38, BACKLIT_COLOR),
  ];
}

function drawSwingingChild(color: Color): Layer {
  const ropes = 'M196 122L284 424M222 118L304 418';
  const seat = 'M268 430L316 416';
  const torso = 'M232 356Q240 340 260 342Q280 366 304 394L298 418Q278 428 266 414Q246 386 232 356Z';
  const head = traceCircle(234, 320, 21);
  const nose = 'M250 306l9 5-4 7Z';
  const ponytail = 'M218 310C198 296 192 326 164 320C178 346 208 340 218 322Z';
  const thighs = 'M288 408L334 384M290 410L338 402';
  const shins = 'M334 383L380 366M338 402L380 412';
  const shoes = 'M382 367l-2-15M382 413l8-13';
  const armsAndNeck = 'M250 354L276 362L256 326M254 350L284 350L276 322M238 334L246 350';
  return [
    strokePath(ropes, color, 3.2),
    strokePath(seat + shoes + armsAndNeck, color, 10),
    fillPath(torso + head + nose, color),
    fillPath(ponytail, color),
    strokePath(thighs, color, 20),
    strokePath(shins, color, 13),
  ];
}

export default function drawSunsetGlow(): CardArt {
  const sky = drawSky('#35207A', [0.3, '#B02F86'], [0.52, '#FA5F55'], [0.74, '#FFC857']);
  const hilltop = 'M0 556Q200 540 500 600V700H0Z';
  return {
    background: [
      sky,
      drawLitClouds(),
      drawSun({ x: 350, y: 500, radius: 44, color: '#FFF8D6' }),
      drawHills({ seed: 2, y: 526, height: 40, fill: '#D9566A' }),
      drawHills({ seed: 5, y: 566, height: 54, peakCount: 2, fill: '#852C66' }),
      drawDistantBirds(
        [
          [430, 290, 13],
          [458, 316, 9],
        ],
        BACKLIT_COLOR,
      ),
    ],
    subject: [
      transformLayer({ x: 1.5, y: 2.5 }, drawSwingingChild('#FFE29A')),
      drawSwingingChild(BACKLIT_COLOR),
    ],
    foreground: [
      drawTree(),
      fillPath(hilltop, BACKLIT_COLOR),
      drawGrassBlades(
        { seed: 3, count: 70, bounds: [60, 584, 440, 20], height: 60 },
        BACKLIT_COLOR,
      ),
    ],
  };
}
