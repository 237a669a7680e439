import {
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  tracePolygon,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function traceFloes(): string {
  const getRandom = createRandomGenerator(12);
  return traceRepeated(63, (index) => {
    const row = Math.floor(index / 7);
    const center: Point = [
      (index % 7) * 92 - (row % 2) * 46 + getRandom(-7, 7),
      row * 82 + getRandom(-7, 7),
    ];
    const turnDeg = getRandom(14, 46);
    return tracePolygon(
      ...[0, 1, 2, 3, 4, 5].map((corner) =>
        getPolarPoint(center, getRandom(37, 51), turnDeg + corner * 60 + getRandom(-14, 14)),
      ),
    );
  });
}
const SHIP_POSITION: Transform = { x: 270, y: 310, rotationDeg: 28 };
const HULL =
  'M0-190C44-160 56-110 56-50V140Q56 170 30 172H-30Q-56 170-56 140V-50C-56-110-44-160 0-190Z';

function drawIcebreaker(): Layer {
  const helipad = [
    fillCircle(0, 122, 32, '#1F6B5E'),
    strokePath(traceCircle(0, 122, 24) + traceCircle(0, 122, 5), '#FFE066', 3),
  ];
  const bridge = [
    fillPath(traceRect(-32, -58, 80, 116, 8), '#10283A59'),
    fillPath(
      traceRect(-42, -72, 84, 112, 8),
      createGradient(['#FFFFFF', '#C9D6EB'], [0, 0], [1, 0]),
    ),
    fillPath(traceRect(-52, -76, 104, 30, 8), '#FFFFFF'),
    strokePath('M-42-68H42', '#1F4A8A', 7, { dashPattern: [9, 3], lineCap: 'butt' }),
    fillPath(traceRect(-15, -12, 30, 38, 10), '#FFB02E'),
    fillPath(
      traceCircles([
        [0, -1, 6],
        [0, 15, 6],
      ]),
      '#24203A',
    ),
  ];
  const lifeboats = fillPath(
    traceRect(-51, -20, 13, 42, 6) + traceRect(38, -20, 13, 42, 6) + traceRect(-32, 56, 28, 22),
    '#FF7A1F',
  );
  return transformLayer(SHIP_POSITION, [
    transformLayer({ x: 16, y: 6 }, fillPath(HULL, '#06123A59')),
    fillPath(HULL, createGradient(['#FF5A47', '#B8142E'], [0, 0], [1, 0])),
    transformLayer(
      { scale: 0.86 },
      fillPath(HULL, createGradient(['#4FA890', '#2A7068'], [0, 0], [1, 0])),
    ),
    helipad,
    bridge,
    lifeboats,
    strokePath('M-14-96L16-134M-16-34H16', '#FFD24D', 6),
    fillCircle(-14, -96, 9, '#FFF3DC'),
  ]);
}

function drawSeal(transform: Transform): Layer {
  return transformLayer(transform, [
    fillPath(
      'M32 0C30-12 18-12 12-13C-6-20-24-8-32-3L-44-10L-41 0L-44 10L-32 3C-20 10-8 15 4 14L2 24L14 12Q30 12 32 0Z',
      createGradient(['#9AA5C4', '#4A5478']),
    ),
    fillPath(
      traceCircles([
        [24, -4, 1.8],
        [24, 4, 1.8],
        [31, 0, 2],
      ]),
      '#10142E',
    ),
  ]);
}

export default function drawSeaIce(): CardArt {
  const floes = traceFloes();
  const channel = transformLayer(SHIP_POSITION, [
    fillPath(
      'M0-204L48-160L70-80L66 40L80 160L70 300L90 520H-90L-68 320L-80 180L-66 60L-72-70L-44-164Z',
      createGradient(['#0B2F66', '#0F5A8F']),
    ),
    strokePath('M0-200l-12-30 16-22-8-40M30-176l34-24 6-32M-34-170l-36-14-18-30', '#0B2F66', 4),
    strokePath('M-22 180Q-34 280-26 400M22 180Q34 280 26 400M0 180V360', '#BFF3FF80', 5, {
      dashPattern: [26, 14],
    }),
    fillPath(
      traceScattered({ seed: 2, count: 36, bounds: [-66, 180, 132, 260] }, (x, y, getRandom) =>
        tracePolygon(
          [x, y],
          [x + getRandom(6, 14), y + 3],
          [x + 6, y + getRandom(8, 15)],
          [x - 3, y + 7],
        ),
      ),
      '#DFF5FF',
    ),
  ]);

  return {
    background: [
      drawSky('#14558F', '#081F4F'),
      strokePath(floes, '#3FD0E866', 9),
      transformLayer({ x: 3, y: 5 }, fillPath(floes, '#5FB0E0')),
      fillPath(floes, createGradient(['#FFE9D9', '#F5FAFF', '#9FC2F0'], [0, 0], [1, 1])),
      channel,
      drawGlow({ x: 30, y: 60, radius: 300, color: '#FFD0A0', opacity: 0.45 }),
      drawSeal({ x: 92, y: 166, rotationDeg: 24, scale: 0.9 }),
      drawSeal({ x: 414, y: 412, rotationDeg: 200, scale: 0.75 }),
    ],
    subject: drawIcebreaker(),
    silhouette: [
      drawIcebreaker(),
      drawSeal({ x: 120, y: 180, rotationDeg: 24, scale: 1.6 }),
      drawSeal({ x: 390, y: 470, rotationDeg: 200, scale: 1.4 }),
    ],
  };
}
