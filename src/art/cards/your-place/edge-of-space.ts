import {
  clipLayer,
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const ROAD = 'M-60 700C200 620 292 560 296 400L306 110H318L352 400C366 580 330 650 270 700Z';

function drawCamperVan(): Layer {
  const body = 'M-96-22V-84Q-96-104-74-104H58Q80-104 88-68L98-54V-22Z';
  const windows =
    traceRect(-82, -92, 36, 26, 5) + traceRect(-38, -92, 36, 26, 5) + 'M8-92H58Q70-90 76-66H8Z';
  const luggage = fillPath(
    traceRect(-66, -126, 52, 22, 5) + traceRect(-8, -120, 40, 16, 5),
    '#FFC531',
  );
  const headlightBeam = fillPath(
    'M96-50L250-100V0Z',
    createGradient(['#FFF3B0B3', '#FFF3B000'], [0, 0], [1, 0]),
  );
  return transformLayer({ x: 300, y: 336, rotationDeg: -88 }, [
    headlightBeam,
    luggage,
    fillPath(body, '#FFF6E3'),
    clipLayer(body, fillRect(-100, -58, 200, 40, createGradient(['#FF7A45', '#D9352E']))),
    fillPath(windows, createGradient(['#1F3F8A', '#5CC3F0'])),
    fillPath(
      traceCircles([
        [38, -75, 8],
        [-20, -74, 7],
      ]),
      '#F6C39A',
    ),
    strokePath('M-100-22H102', '#DDE5F2', 7),
    fillPath(
      traceCircles([
        [-56, -18, 19],
        [56, -18, 19],
      ]),
      '#1A1A36',
    ),
    fillPath(
      traceCircles([
        [-56, -18, 9],
        [56, -18, 9],
        [94, -48, 6],
      ]),
      '#FFF6E3',
    ),
  ]);
}

function drawFinishFlag(): Layer {
  const squares = traceRepeated(10, (index) => {
    const row = Math.floor((index * 2) / 5);
    return traceRect(322 + ((index * 2) % 5) * 13, 84 + row * 11, 13, 11);
  });
  return [
    strokePath('M321 84V170', '#FFFFFF', 3),
    fillRect(322, 84, 65, 44, '#FFFFFF'),
    fillPath(squares, '#232850'),
  ];
}

export default function drawEdgeOfSpace(): CardArt {
  const atmosphere = fillPath(
    'M0 190Q250 110 500 190V700H0Z',
    createGradient(['#2A3FB0', [0.3, '#2F8FEA'], [0.65, '#BDEBFF'], '#FFE3C2']),
  );
  const balloon = [
    fillPath(
      'M424 392C380 350 396 316 424 316S468 350 424 392Z',
      createGradient(['#FFD25A', '#F0563C'], [0, 0], [1, 0]),
    ),
    fillEllipse(424, 350, 9, 34, '#FFF3DC'),
    fillRect(418, 394, 12, 9, '#7A4428'),
  ];

  return {
    background: [
      drawSky([0, '#05061F'], [0.3, '#1A1660']),
      drawStars({ seed: 31, count: 80, bounds: [0, 0, 500, 190] }),
      strokePath('M0 190Q250 110 500 190', '#6FE8FF33', 26),
      atmosphere,
      strokePath('M0 190Q250 110 500 190', '#B8F6FF', 3, { dashPattern: [12, 10] }),
      drawMoon({ x: 96, y: 112, radius: 20, phaseDeg: 70 }),
      balloon,
      fillPath(traceCloud(70, 400, 120), '#FFFFFF99'),
      drawBillows({ seed: 5, from: [0, 520], to: [500, 500], radius: 48 }, '#FFFFFF', '#B7D4F7'),
      drawHills({ seed: 2, y: 590, height: 60, fill: createGradient(['#5FC27E', '#14503E']) }),
    ],
    subject: [
      fillPath(ROAD, createGradient(['#8A7FD6', '#33335E']), { stroke: '#FFF3DC', strokeWidth: 3 }),
      strokePath('M120 700C290 620 328 560 324 400L312 116', '#FFD25A', 3, {
        dashPattern: [18, 16],
      }),
      drawFinishFlag(),
      drawCamperVan(),
    ],
    foreground: fillPath(
      traceCircles([
        [268, 452, 9],
        [256, 474, 13],
        [234, 498, 17],
      ]),
      '#FFFFFFD9',
    ),
  };
}
