import {
  createAbsoluteGradient,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { drawRidge, traceMudCracks } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const HORIZON_Y = 318;

const STONE_TRACK =
  'M130 520C150 440 400 430 370 392C350 370 270 366 330 336L352 326H358L338 338C300 364 384 362 402 388C440 440 290 460 290 530Z';

function drawSailingStone(): Layer {
  const outline = 'M92 520L104 452L144 408L220 396L272 428L298 492L284 536L186 554Z';
  const topFace = 'M104 452L144 408L220 396L272 428L244 456L170 468Z';
  const sideFace = 'M244 456L272 428L298 492L284 536L232 545Z';
  return [
    drawRimLitShape({
      pathData: outline,
      fill: createGradient(['#5E3440', '#2E1A2E']),
      rimColor: '#FFE9B0',
      shadowOffset: [-2, 3],
    }),
    fillPath(topFace, createGradient(['#F0B078', '#A5604E'])),
    fillPath(sideFace, createGradient(['#96504A', '#542C3A'])),
    strokePath(
      'M170 468L160 500L176 524M124 470L118 504M206 484l10 30M176 424l26 12 24-6',
      '#24122666',
      2.5,
    ),
    strokePath('M144 408L220 396L272 428L298 492', '#FFF1C4', 3),
  ];
}

export default function drawDeathValley(): CardArt {
  const heatRings = [176, 134, 98].map((radius) => fillCircle(290, 164, radius, '#FFF0A824'));
  const heatShimmer = traceScattered(
    { seed: 3, count: 14, bounds: [-30, 270, 500, 46] },
    (x, y) => `M${x} ${y}q10-5 20 0t20 0t20 0t20 0`,
  );
  return {
    background: [
      drawSky([0, '#C8281E'], [0.22, '#F7721F'], [0.42, '#FFD466']),
      heatRings,
      drawSun({ x: 290, y: 164, radius: 64 }),
      drawRidge({ seed: 8, y: 300, height: 66, peakCount: 4, fill: '#E8804A' }),
      drawRimLitShape({
        pathData:
          'M-20 200L40 226L70 218L130 272L160 268L240 320H380L440 280L470 286L520 250V330H-20Z',
        fill: createGradient(['#8A2E38', '#C4563E']),
        rimColor: '#FFB866',
        shadowOffset: [-8, 5],
      }),
      fillRect(0, HORIZON_Y, 500, 382, createGradient(['#FFF0C0', [0.3, '#F5C480'], '#B8683E'])),
      strokePath(
        traceMudCracks(HORIZON_Y),
        createAbsoluteGradient(['#A5583400', '#8A422CDD'], [0, 330], [0, 520]),
        2.4,
      ),
      drawGlow({ x: 200, y: 324, radius: 260, radiusY: 12, color: '#8FE0F0', opacity: 1 }),
      strokePath(heatShimmer, '#FFF0C066', 2),
      fillPath(STONE_TRACK, createGradient(['#F0C890', '#FFEBC0']), {
        stroke: '#B8744A',
        strokeWidth: 2.5,
      }),
      fillPath('M92 520L44 566L150 596L250 576L284 536Z', '#5A263466'),
      drawDistantBirds(
        [
          [100, 130, 20],
          [146, 164, 12],
        ],
        '#6A1A1E',
      ),
    ],
    subject: drawSailingStone(),
    silhouette: [drawSailingStone(), fillPath(STONE_TRACK + traceCircle(290, 164, 64), '#000000')],
  };
}
