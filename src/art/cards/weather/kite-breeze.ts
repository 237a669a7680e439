import {
  createGradient,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  interpolatePoint,
  strokePath,
  tracePolygon,
  traceSparkle,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawPerson } from '@/art/layers/person';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawKite(): Layer {
  const corners: Point[] = [
    [0, -100],
    [100, 0],
    [0, 160],
    [-100, 0],
  ];
  const panels = [
    ['#FFE04D', '#FBA919'],
    ['#FF5C5C', '#C81E4A'],
    ['#9B6BF2', '#5530B8'],
    ['#FFFFFF', '#FFD9C2'],
  ].map((colors, index) => {
    const nextCorner = corners[(index + 1) % corners.length];
    const control = interpolatePoint(
      [0, 0],
      interpolatePoint(corners[index], nextCorner, 0.5),
      0.86,
    );
    return fillPath(
      `M0 0L${formatPoint(corners[index])}Q${formatPoint(control)} ${formatPoint(nextCorner)}Z`,
      createGradient(colors),
    );
  });
  const spars = 'M0-104V164M-104 0Q0-12 104 0';
  const streamers = 'M102 0q24 4 24 26t26 24M-102 0q-4 30 14 46t8 44';
  return transformLayer({ x: 276, y: 204, rotationDeg: -26 }, [
    strokePath(streamers, '#FFE04D', 4),
    panels,
    fillPath(traceSparkle(0, -4, 54), '#FFFFFF99'),
    strokePath(spars, '#4A2F3A', 3.5),
  ]);
}

function drawTail(): Layer {
  const ribbon = 'M346 348Q366 394 404 388T440 424T400 466T440 510';
  const bows: [position: Point, angleDeg: number, color: Color][] = [
    [[370, 380], 120, '#FF5C5C'],
    [[432, 394], 140, '#FFD21F'],
    [[428, 450], 40, '#8B5CF6'],
    [[392, 480], 0, '#FF5C5C'],
    [[440, 510], 110, '#FFD21F'],
  ];
  const traceBow = (position: Point, angleDeg: number): string =>
    tracePolygon(
      ...[-28, 28, 208, 152].map((offsetDeg) => getPolarPoint(position, 20, angleDeg + offsetDeg)),
    );
  return [
    strokePath(ribbon, '#7A2F55', 3),
    bows.map(([position, angleDeg, color]) => fillPath(traceBow(position, angleDeg), color)),
  ];
}

export default function drawKiteBreeze(): CardArt {
  const kiteString = 'M128 448Q230 370 276 204';
  const gusts =
    'M-10 200Q60 170 110 186C150 196 156 146 126 146M10 300Q90 270 180 300M380 270Q440 250 510 274';
  const dune = 'M0 530Q100 512 200 546T500 590V700H0Z';
  const shore = 'M0 520Q260 510 500 556V700H0Z';
  return {
    background: [
      drawSky('#0C93C9', '#5FD3E6', '#F0FBEA', '#F0FBEA'),
      drawGlow({ x: 60, y: 60, radius: 260, color: '#FFFFFF' }),
      fillPath(
        traceCloud(70, 440, 260) + traceCloud(290, 456, 170) + traceCloud(470, 350, 130),
        createGradient(['#FFFFFF', '#FFFFFF44']),
      ),
      strokePath(gusts, '#FFFFFF77', 3.5),
      fillRect(0, 470, 500, 110, createGradient(['#1487B8', '#4FD6CF'])),
      fillPath(shore, '#EBCB94', { stroke: '#FFFFFF', strokeWidth: 5 }),
      fillPath(dune, createGradient(['#FFE9B8', '#C98F55'])),
      strokePath(kiteString, '#2F4A66', 1.6),
      drawPerson({
        x: 100,
        y: 532,
        height: 88,
        pose: 'pointing',
        color: '#22305A',
        coatColor: '#F0503F',
        skinColor: '#C98A5E',
      }),
    ],
    subject: [drawTail(), drawKite()],
    foreground: drawGrassBlades(
      { seed: 4, count: 40, bounds: [-20, 580, 200, 40], height: 80, slant: 0.55 },
      '#5F8F4A',
    ),
  };
}
