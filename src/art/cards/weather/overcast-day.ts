import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceLine,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawFogBand, traceCloud } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const CONCRETE_GRADIENT = createGradient(['#FFF3DC', '#6F7FA3'], [0, 0], [1, 0]);

function drawTower(): Layer {
  const antenna = traceLine([280, 76], [280, 150]);
  const shaft =
    'M267 230H293Q294 500 316 590H244Q266 500 267 230Z' +
    traceRect(266, 142, 28, 40, 4) +
    traceRect(258, 276, 44, 7, 3) +
    traceRect(258, 290, 44, 7, 3);
  const facets =
    traceEllipse(280, 220, 18, 50) +
    traceEllipse(280, 220, 37, 50) +
    'M240 190q40 10 80 0M232 208q48 12 96 0';
  const windowBand = 'M231 226q49 14 98 0';
  return [
    strokePath(antenna, '#FFFFFF', 8),
    strokePath(antenna, '#E5384B', 8, { dashPattern: [13, 13], lineCap: 'butt' }),
    fillPath(shaft, CONCRETE_GRADIENT),
    fillPath(
      shaft,
      createGradient([
        [0.3, '#2A344A00'],
        [0.7, '#2A344A99'],
      ]),
    ),
    fillCircle(
      280,
      220,
      50,
      createRadialGradient(['#FFFFFF', '#C2CFE3', '#4F618F'], [0.3, 0.28], 0.8),
    ),
    strokePath(facets, '#4F618F55', 1.4),
    strokePath(windowBand, '#22305A', 13, { dashPattern: [9, 2], lineCap: 'butt' }),
    drawSparkles([[256, 194, 22]]),
  ];
}

function drawCloudDeck(): Layer {
  return [
    drawBillows({ seed: 1, from: [0, 300], to: [500, 300], radius: 24 }, '#FFF8E8', '#DCE4F2'),
    drawBillows({ seed: 6, from: [0, 404], to: [500, 404], radius: 40 }, '#7C879C', '#566176'),
    fillRect(0, 310, 500, 96, createGradient(['#DCE4F2', '#6B768B'])),
    drawBillows(
      { seed: 3, from: [0, 342], to: [500, 336], radius: 38 },
      '#FFFFFF',
      '#B8C2D5',
      '#8F9AAE00',
    ),
    drawBillows(
      { seed: 9, from: [0, 384], to: [500, 390], radius: 44 },
      '#B4BED0',
      '#7C879C',
      '#56617600',
    ),
  ];
}

export default function drawOvercastDay(): CardArt {
  const sky = drawSky('#1769CF', [0.4, '#A5DDFB'], [0.56, '#6F7A8D'], [0.8, '#B5BCC4']);
  const farTown = [
    drawHills({ seed: 6, y: 540, height: 50, fill: '#8892A1' }),
    drawBuildingRow({
      seed: 2,
      y: 590,
      height: 66,
      count: 13,
      fill: '#626D81',
      windowColor: '#AAB2BE',
    }),
  ];
  const nearTown = [
    drawBuildingRow({
      seed: 5,
      y: 616,
      height: 66,
      count: 9,
      fill: '#353F54',
      windowColor: '#F5D58A',
    }),
    fillRect(0, 588, 500, 112, '#353F54'),
  ];
  return {
    background: [
      sky,
      drawSun({ x: 96, y: 140, radius: 32, glowColor: '#FFFBEB' }),
      drawCloudDeck(),
      farTown,
    ],
    subject: drawTower(),
    foreground: [
      drawFogBand(372, 110, '#A9B3C6D8'),
      nearTown,
      drawDistantBirds(
        [
          [400, 190, 15],
          [436, 216, 10],
        ],
        '#FFFFFF',
      ),
    ],
    silhouette: [
      drawTower(),
      fillPath(traceCloud(130, 380, 190) + traceCloud(396, 420, 150), '#FFFFFF'),
    ],
  };
}
