import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const SNOWBALLS: Circle[] = [
  [250, 476, 104],
  [250, 348, 80],
  [250, 238, 60],
];

function drawSnowmanBody(): Layer {
  const twigArms =
    'M182 330L112 290L80 246M112 290L72 288M96 268l6-30M320 330L388 310L428 272M388 310l42 6';
  const shading = createRadialGradient(
    [
      [0.4, '#FFFFFF'],
      [0.75, '#DCE9FA'],
      [1, '#A5BDE8'],
    ],
    [0.34, 0.3],
    0.76,
  );
  return [
    strokePath(twigArms, '#5F3A26', 7),
    SNOWBALLS.map((snowball) => fillCircle(...snowball, shading)),
  ];
}

function drawFace(): Layer {
  const smile = traceRepeated(5, (index) =>
    traceCircle(...getPolarPoint([252, 236], 34, 48 + index * 22), 3.6),
  );
  const eyesAndButtons = traceCircles([
    [230, 224, 7],
    [272, 220, 7],
    [256, 350, 8],
    [257, 384, 8],
    [256, 460, 9],
  ]);
  const carrot = 'M252 232Q290 236 326 248Q286 254 252 252Q242 242 252 232Z';
  return [
    fillCircle(214, 246, 10, '#FFB4B488'),
    fillPath(smile + eyesAndButtons, '#232A42'),
    fillPath(traceCircle(228, 222, 2) + traceCircle(270, 218, 2), '#FFFFFF'),
    fillPath(carrot, createGradient(['#FFA43D', '#E85D10'])),
  ];
}

function drawClothes(): Layer {
  const scarf = 'M202 286Q250 314 300 284M216 300Q196 340 204 392';
  const topHat = transformLayer({ x: 242, y: 192, rotationDeg: -9 }, [
    fillPath(
      tracePolygon([-40, 0], [-46, -76], [46, -76], [40, 0]) + traceEllipse(0, 0, 70, 11),
      createGradient(['#46507A', '#171C33'], [0, 0], [1, 0]),
    ),
    fillRect(-42, -27, 84, 17, '#E5384B'),
    fillPath(traceRect(-49, -88, 98, 17, 8), '#FFFFFF'),
  ]);
  return [
    strokePath(scarf, '#E5384B', 26),
    strokePath(scarf, '#FFE9C9', 26, { dashPattern: [7, 19], lineCap: 'butt' }),
    topHat,
  ];
}

function drawSledge(): Layer {
  const runner = 'M366 562H460q24-2 16-26M384 562v-22M444 562v-22';
  return [strokePath(runner, '#B4232F', 5), fillPath(traceRect(368, 532, 96, 10, 4), '#C98443')];
}

export default function drawSnowyDay(): CardArt {
  const snowfield = 'M0 490Q200 460 500 500V700H0Z';
  return {
    background: [
      drawSky('#4A86C5', '#8FBDE6', '#F5E3EA', '#F5E3EA'),
      drawHills({ seed: 4, y: 450, height: 90, peakCount: 2, fill: '#DCE9FA' }),
      drawPines({ seed: 3, fromX: 0, toX: 500, y: 496, height: 100, count: 16, fill: '#94B8D9' }),
      fillPath(
        tracePine(30, 510, 200) + tracePine(92, 500, 130) + tracePine(474, 516, 180),
        createGradient(['#6F9FC2', '#2F6485']),
      ),
      fillPath(snowfield, createGradient(['#FFFFFF', '#A5BDE8'])),
      fillEllipse(290, 568, 140, 18, '#7F9CD666'),
      drawSledge(),
    ],
    subject: [drawSnowmanBody(), drawClothes(), drawFace()],
    foreground: [
      drawDots({ seed: 6, count: 130, bounds: [0, 0, 500, 600], maxRadius: 5, color: '#FFFFFFE0' }),
      drawSnowCrystals(
        [
          [86, 140, 22],
          [410, 160, 28],
        ],
        2.4,
      ),
    ],
  };
}
