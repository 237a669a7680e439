import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDots, drawRain } from '@/art/layers/particles';
import { drawPerson } from '@/art/layers/person';
import { traceLeaf } from '@/art/layers/plants';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawWeatherHouse(): Layer {
  const post = 'M236 490h28V700h-28Z';
  const wall = 'M112 470V280L250 160L388 280V470Z';
  const boardJoints = traceRepeated(11, (index) => `M112 ${204 + index * 25}H388`);
  const doorways = 'M132 470V362a46 46 0 0 1 92 0V470ZM276 470V362a46 46 0 0 1 92 0V470Z';
  const roof = 'M76 300L250 146L424 300';
  const roofScallops = traceRepeated(
    10,
    (index) =>
      traceCircle(242 - index * 17, 170 + index * 15, 10) +
      traceCircle(258 + index * 17, 170 + index * 15, 10),
  );
  const heartOpening = 'M250 278C204 246 230 212 250 236C270 212 296 246 250 278Z';
  return [
    fillPath(post + traceRect(318, 164, 30, 60, 3), '#7A4528'),
    fillPath(wall, createGradient(['#C9B5B0', '#FFF1CF'], [0, 0], [1, 0])),
    clipLayer(wall, strokePath(boardJoints, '#8A5A3A33', 2)),
    fillPath(doorways + heartOpening, createGradient(['#2B1B2E', '#5A3A3F']), {
      stroke: '#2F9E7A',
      strokeWidth: 6,
    }),
    fillPath(roofScallops, '#FFFFFF'),
    strokePath(roof, createGradient(['#9E2540', '#FF6B4A'], [0, 0], [1, 0]), 26),
    fillPath(traceRect(88, 466, 324, 26, 8), createGradient(['#E0A15E', '#8F542C'])),
    fillPath(traceRect(240, 330, 20, 104, 10), '#FFFFFF'),
    fillPath(traceRect(248, 366, 4, 54) + traceCircle(250, 421, 6), '#E5384B'),
  ];
}

function drawFigurines(): Layer {
  const umbrellaCanopy =
    'M146 366a52 38 0 0 1 100 0q-12-9-25 0q-12-9-23-1v24h-4v-24q-11-8-23 1q-12-9-25 0Z';
  const skirt = 'M310 420h24l14 30q-26 8-52 0Z';
  return [
    transformLayer({ x: -12 }, [
      fillPath(umbrellaCanopy, '#4CB5F5'),
      drawPerson({
        x: 168,
        y: 468,
        height: 92,
        pose: 'pointing',
        color: '#8FA3C8',
        coatColor: '#3B82F6',
        skinColor: '#F7C39B',
      }),
    ]),
    drawPerson({
      x: 322,
      y: 468,
      height: 104,
      pose: 'cheering',
      color: '#E08A4A',
      coatColor: '#FFD43B',
      skinColor: '#F7C39B',
    }),
    fillPath(skirt, '#FFD43B'),
  ];
}

function drawTulips(): Layer {
  const heads: Point[] = [
    [36, 500],
    [92, 540],
    [164, 556],
    [330, 552],
    [400, 530],
    [462, 486],
  ];
  const stems = heads.map(([x, y]) => `M${x} ${y}q-6 80 2 220`).join('');
  const leaves = heads
    .map(([x, y]) => traceLeaf([x, y + 150], 130, -108, 22) + traceLeaf([x, y + 150], 120, -68, 22))
    .join('');
  const blooms = heads
    .map(([x, y]) => `M${x} ${y + 12}c-26 0-24-30-20-46l12 12 8-16 8 16 12-12c4 16 6 46-20 46Z`)
    .join('');
  const frontPetals = heads.map(([x, y]) => traceLeaf([x, y + 12], 50, -90, 20)).join('');
  return [
    strokePath(stems, '#23784A', 5),
    fillPath(leaves, '#23784A'),
    fillPath(blooms, createGradient(['#B93AA8', '#FF4F6B', '#FF8A2E'], [0, 0], [1, 0])),
    fillPath(frontPetals, '#FFFFFF44'),
  ];
}

export default function drawAprilWeather(): CardArt {
  const splitSky = fillRect(
    0,
    0,
    500,
    700,
    createGradient(
      [
        [0.1, '#46538A'],
        [0.5, '#7FA5D6'],
        [0.8, '#8FDDFB'],
      ],
      [0, 0.4],
      [1, 0.6],
    ),
  );
  const shower = [
    drawRain({ seed: 3, count: 90, bounds: [0, 130, 210, 380] }),
    drawDots({ seed: 4, count: 22, bounds: [0, 190, 110, 300], maxRadius: 3.4 }),
    drawBillows({ seed: 5, from: [-10, 130], to: [220, 30], radius: 66 }, '#39426F', '#A3ADD4'),
    drawBillows({ seed: 2, from: [-20, 60], to: [140, -10], radius: 62 }, '#262C54', '#56618F'),
  ];
  return {
    background: [
      splitSky,
      drawSun({ x: 414, y: 136, radius: 40, glowColor: '#FFF6C8' }),
      shower,
      drawHills({
        seed: 3,
        y: 540,
        height: 60,
        peakCount: 2,
        fill: createGradient(['#8FD16A', '#1F6B45']),
      }),
    ],
    subject: [drawWeatherHouse(), drawFigurines()],
    foreground: drawTulips(),
  };
}
