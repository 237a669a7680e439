import {
  createGradient,
  fillPath,
  fillRect,
  formatPoint,
  interpolatePoint,
  strokePath,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { getBezierPoint } from '@/art/layers/bezierCurves';
import { drawBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawBridgeTower(placement: Transform): Layer {
  const legs = traceMarkGrid(
    { origin: [-56, 0], step: [80, 0], columnCount: 2 },
    'v-170h2v-80h2v-70h2v-62h3v-12h14v12h3v62h2v70h2v80h2v170Z',
  );
  const strutTops = [-380, -322, -254, -176];
  const struts = strutTops.map((y) => `M-32 ${y}h64v36q-4-12-16-12h-32q-12 0-16 12Z`).join('');
  const fluting = strutTops
    .map((y) => traceMarkGrid({ origin: [-18, y + 5], step: [9, 0], columnCount: 5 }, 'v14'))
    .join('');
  return transformLayer(placement, [
    fillPath(struts, '#D03A28'),
    drawRimLitShape({
      pathData: legs,
      fill: createGradient(['#E8442A', '#A0242E']),
      rimColor: '#FFA060',
      shadowOffset: [-7, 0],
    }),
    strokePath(`${fluting}M-42-376V0M38-376V0`, '#7A1A2A88', 2.2),
  ]);
}

function traceSuspension(cable: Point[], deckFrom: Point, deckTo: Point, count: number): string {
  return traceRepeated(count, (index) => {
    const top = getBezierPoint(cable, (index + 0.5) / count);
    return traceLine(
      top,
      interpolatePoint(deckFrom, deckTo, (top[0] - deckFrom[0]) / (deckTo[0] - deckFrom[0])),
    );
  });
}

function drawSpan(): Layer {
  const cables: Point[][] = [
    [
      [118, 116],
      [270, 480],
      [392, 258],
    ],
    [
      [206, 116],
      [310, 470],
      [424, 258],
    ],
    [
      [118, 116],
      [60, 290],
      [-50, 400],
    ],
    [
      [206, 116],
      [130, 340],
      [-10, 446],
    ],
    [
      [424, 258],
      [460, 340],
      [510, 364],
    ],
  ];
  const mainCables = cables.map(
    ([from, control, to]) => `M${formatPoint(from)}Q${formatPoint(control)} ${formatPoint(to)}`,
  );
  const truss = traceLine(
    ...Array.from({ length: 44 }, (_, index): Point => [
      index * 12,
      452 - index * 2.1 + (index % 2) * (20 - index * 0.34),
    ]),
  );
  return [
    strokePath(
      cables.map((cable) => traceSuspension(cable, [0, 450], [500, 364], 14)).join(''),
      '#C8402E99',
      1.3,
    ),
    strokePath(mainCables.join(''), '#D63E2A', 4),
    fillPath('M0 448L500 363V370L0 474Z', '#7E1F2E'),
    strokePath(`${truss}M0 449L500 363`, '#F2683C', 2.2),
  ];
}

export default function drawGoldenGateFog(): CardArt {
  const towers = [
    drawBridgeTower({ x: 408, y: 414, scale: 0.4 }),
    drawBridgeTower({ x: 162, y: 544, scale: 1.1 }),
  ];
  return {
    background: [
      drawSky([0, '#2C6C9C'], [0.28, '#8FC0D0'], [0.48, '#FFE2B8']),
      drawSun({ x: 440, y: 180, radius: 26 }),
      drawHills({ seed: 3, y: 356, height: 90, peakCount: 2, fill: '#8498B4' }),
      drawBillows({ seed: 2, from: [0, 366], to: [500, 356], radius: 26 }, '#FFF6E8', '#E2D6E0'),
      fillRect(0, 366, 500, 334, createGradient(['#EADFE2', '#8CA0C8'])),
      drawFogBand(366, 90, '#FFF3E4'),
    ],
    subject: [towers[0], drawSpan(), towers[1]],
    foreground: [
      drawBillows(
        { seed: 5, from: [300, 448], to: [520, 404], radius: 38 },
        '#FFFAF0',
        '#E4DCE8',
        '#C0C4DC00',
      ),
      fillRect(0, 450, 500, 250, createGradient(['#F5ECF000', [0.26, '#E4DEEC'], '#8CA0C8'])),
      drawBillows(
        { seed: 9, from: [-10, 548], to: [510, 510], radius: 50 },
        '#FFFFFF',
        '#D0D2E8',
        '#98A8D000',
      ),
      drawBillows(
        { seed: 4, from: [-10, 610], to: [510, 620], radius: 60 },
        '#EDE8F5',
        '#8C9CC8',
        '#8C9CC800',
      ),
      drawDistantBirds(
        [
          [320, 150, 20],
          [360, 116, 12],
        ],
        '#FFFFFF',
      ),
    ],
  };
}
