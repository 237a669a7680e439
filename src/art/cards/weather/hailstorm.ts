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
  traceEllipse,
  tracePolygon,
  transformLayer,
  type Circle,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawDots, drawRain } from '@/art/layers/particles';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawHailstone([x, y, radius]: Circle): Layer {
  const traceLayer = (fraction: number): string =>
    traceRoundedOutline({
      seed: x,
      x,
      y,
      radius: radius * fraction,
      vertexCount: 14,
      roughness: 0.13,
    });
  return [
    fillPath(
      traceLayer(1),
      createRadialGradient(['#FFFFFF', '#C6ECF7', '#5FA3CC'], [0.35, 0.3], 0.8),
    ),
    strokePath(traceLayer(0.68) + traceLayer(0.36), '#FFFFFF88', radius * 0.09),
  ];
}

function drawFallTrail([x, y, radius]: Circle): Layer {
  const trail = tracePolygon(
    [-radius, 0],
    [-radius * 0.6, -radius * 5],
    [radius * 0.6, -radius * 5],
    [radius, 0],
  );
  return transformLayer(
    { x, y, rotationDeg: 20 },
    fillPath(trail, createGradient(['#DFFBFF00', '#DFFBFF66'])),
  );
}

function drawFlowerpot(): Layer {
  const wall = 'M210 322L420 380Q462 456 420 534L210 548Z';
  const collar = traceEllipse(226, 432, 106, 122);
  const crack = 'M338 358l-8 24 16 12-10 26';
  return [
    fillPath(wall, createGradient(['#FFA866', '#CF5A2E', '#6B2820'])),
    strokePath(crack, '#5A2018', 3),
    fillPath(collar, createGradient(['#FFB87A', '#DB6633', '#7A2F22'])),
    fillEllipse(190, 432, 106, 122, createGradient(['#FFCB94', '#C9602F'])),
    fillEllipse(190, 432, 90, 106, createRadialGradient(['#24100F', '#5A2418'], [0.6, 0.45], 0.6)),
  ];
}

function drawMouse(): Layer {
  const tail = 'M30 80C76 84 80 46 60 34';
  const head = 'M-38-18C-38-60 38-60 38-18Q32 8 0 20Q-32 8-38-18Z';
  const forelegs = 'M-32 28Q-26 46-10 45M32 28Q26 46 10 45';
  const whiskers = 'M-12 8l-40-6M-12 12l-38 8M12 8l40-6M12 12l38 8';
  const tracePair = (x: number, y: number, radius: number): string =>
    traceCircle(-x, y, radius) + traceCircle(x, y, radius);
  return transformLayer({ x: 186, y: 444 }, [
    strokePath(tail, '#F0A8A0', 5),
    fillPath(
      traceEllipse(0, 44, 44, 46) + tracePair(36, -52, 26),
      createGradient(['#CDAE94', '#8F705F']),
    ),
    fillEllipse(0, 54, 27, 34, '#FBEEDC'),
    strokePath(forelegs, '#9A7A66', 11),
    fillPath(
      tracePair(37, -52, 17) +
        tracePair(5, 44, 6.5) +
        traceEllipse(-22, 88, 15, 6) +
        traceEllipse(22, 88, 15, 6),
      '#F5ABA5',
    ),
    fillPath(head, createGradient(['#C9A88C', '#F5E3CD'])),
    fillPath(tracePair(16, -19, 8), '#1A0F0C'),
    fillPath(traceCircle(-13, -23, 3) + traceCircle(19, -23, 3), '#FFFFFF'),
    strokePath(whiskers, '#FFF6E6', 1.3),
    fillCircle(0, 8, 6, '#E8707F'),
  ]);
}

export default function drawHailstorm(): CardArt {
  const fallingStones: Circle[] = [
    [352, 312, 50],
    [110, 216, 40],
    [262, 160, 30],
    [432, 160, 24],
  ];
  const fallenStones: Circle[] = [
    [56, 536, 30],
    [330, 556, 27],
    [446, 548, 34],
  ];
  const sky = [
    drawSky('#0D2530', '#1F5E62', '#8FBF9A', '#8FBF9A'),
    drawBillows({ seed: 2, from: [-10, 130], to: [510, 100], radius: 66 }, '#12343F', '#3F8580'),
    drawBillows({ seed: 6, from: [-10, 30], to: [510, 20], radius: 70 }, '#081820', '#1F5560'),
  ];
  const lawn = [
    drawBillows({ seed: 4, from: [0, 480], to: [510, 476], radius: 46 }, '#3A7D68', '#1F5548'),
    fillRect(0, 496, 500, 204, createGradient(['#3F8F55', '#0E2F2A'])),
    fillEllipse(270, 548, 190, 18, '#08201F88'),
  ];
  const splinters = [196, 222, 322, 348, 372]
    .map((angleDeg) => traceLeaf(getPolarPoint([348, 352], 66, angleDeg), 52, angleDeg, 8))
    .join('');
  return {
    background: [
      sky,
      lawn,
      drawRain({
        seed: 3,
        count: 70,
        bounds: [0, 60, 540, 420],
        slant: -0.36,
        length: 60,
        color: '#DFFBFF44',
      }),
      drawDots({ seed: 5, count: 60, bounds: [0, 80, 500, 430], maxRadius: 6, color: '#DFF6FBCC' }),
      fallingStones.map(drawFallTrail),
    ],
    subject: [
      drawFlowerpot(),
      drawMouse(),
      fallingStones.map(drawHailstone),
      fillPath(splinters, '#F0FDFF'),
    ],
    silhouette: [
      strokePath(traceEllipse(190, 432, 98, 114), '#FFFFFF', 16),
      drawMouse(),
      [...fallingStones, ...fallenStones].map(drawHailstone),
      fillPath(splinters, '#FFFFFF'),
    ],
    foreground: [
      drawDots({ seed: 7, count: 40, bounds: [0, 556, 500, 60], maxRadius: 9, color: '#D5F0F8' }),
      fallenStones.map(drawHailstone),
      drawGrassBlades({ seed: 8, count: 70, bounds: [0, 574, 500, 30], height: 30 }, '#1F6340'),
    ],
  };
}
