import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawLightningBolt } from '@/art/layers/lightningBolt';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** `[eavesY, halfWidth]` of each roof, from the top down. */
const ROOF_TIERS = [
  [312, 32],
  [374, 58],
  [440, 92],
  [506, 128],
];

function drawStaveChurch(): Layer {
  const spire = 'M-13 284L0 196L13 284Z';
  const tiers = ROOF_TIERS.map(([eavesY, halfWidth]) => {
    const ridgeHalfWidth = halfWidth * 0.5;
    const roof = `M${-halfWidth} ${eavesY}Q${-ridgeHalfWidth - 8} ${eavesY - 16} ${-ridgeHalfWidth} ${eavesY - 36}H${ridgeHalfWidth}Q${ridgeHalfWidth + 8} ${eavesY - 16} ${halfWidth} ${eavesY}Z`;
    return [
      fillRect(
        -halfWidth * 0.78,
        eavesY,
        halfWidth * 1.56,
        48,
        createGradient(['#1C1230', '#5A3450'], [0, 0], [1, 0]),
      ),
      fillPath(roof, createGradient(['#A99AE0', '#FFFFFF'], [0, 0], [1, 0]), {
        stroke: '#E6DEFF',
        strokeWidth: 4,
      }),
    ];
  });
  const dragonHeads = [-1, 1]
    .map(
      (side) =>
        `M${side * 50} 402q${side * 28}-4 ${side * 30}-34l${side * 10}-3M${side * 30} 336q${side * 22}-4 ${side * 24}-30l${side * 9}-3`,
    )
    .join('');
  const windows =
    traceRect(-14, 516, 28, 44, 13) +
    [
      [-62, 518],
      [52, 518],
      [-32, 448],
      [-5, 448],
      [22, 448],
      [-5, 382],
    ]
      .map(([x, y]) => traceRect(x, y, 10, 16, 4))
      .join('');
  return transformLayer({ x: 186 }, [
    strokePath(dragonHeads, '#24163A', 6),
    fillPath(spire, '#24163A'),
    tiers,
    fillPath(windows, '#FFC857'),
  ]);
}

export default function drawThundersnow(): CardArt {
  const sky = [
    drawSky('#22103F', '#66308F', '#B56BC0', '#B56BC0'),
    drawGlow({ x: 350, y: 240, radius: 330, color: '#FFD1F5', opacity: 0.8 }),
  ];
  const clouds = [
    drawBillows({ seed: 3, from: [-10, 120], to: [510, 84], radius: 56 }, '#2F1554', '#A262C2'),
    drawBillows({ seed: 8, from: [-10, 44], to: [510, 20], radius: 64 }, '#170A2E', '#542882'),
    drawGlow({ x: 350, y: 116, radius: 130, radiusY: 60, color: '#FFFFFF', opacity: 0.9 }),
  ];
  const snowfield = 'M0 560Q180 532 500 566V700H0Z';
  return {
    background: [
      sky,
      clouds,
      drawRidge({ seed: 6, y: 500, height: 120, fill: createGradient(['#D9B8F0', '#4A2F85']) }),
      drawPines({ seed: 5, fromX: -10, toX: 510, y: 576, height: 120, count: 16, fill: '#3D2670' }),
    ],
    subject: [
      drawLightningBolt({
        seed: 4,
        from: [350, 116],
        to: [408, 470],
        branchTips: [
          [238, 240],
          [470, 300],
          [316, 380],
        ],
        glowColor: '#FFC2F2',
      }),
      drawStaveChurch(),
    ],
    foreground: [
      fillPath(snowfield, createGradient(['#F3E8FF', '#6B55B0'])),
      drawGlow({ x: 186, y: 560, radius: 80, radiusY: 18, color: '#FFB83D' }),
      drawDots({ seed: 2, count: 150, bounds: [0, 60, 500, 520], color: '#FFFFFFD0' }),
      drawSnowCrystals([
        [62, 230, 26],
        [130, 150, 15],
        [452, 400, 17],
        [44, 380, 14],
      ]),
    ],
  };
}
