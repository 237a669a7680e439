import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceLine,
  traceRect,
  traceRepeated,
  traceScattered,
  traceSparkle,
  type Layer,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawWaterReflection } from '@/art/layers/mirroring';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const WATERLINE_Y = 440;

function drawCampanile(): Layer {
  const spire = 'M320 164L346 80L372 164Z';
  return [
    fillRect(
      318,
      232,
      56,
      208,
      createGradient(
        [
          [0, '#E57A50'],
          [0.68, '#C4553E'],
          [0.7, '#8A3838'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    fillPath(
      traceRect(313, 194, 66, 42) + traceRect(319, 162, 54, 34),
      createGradient(
        [
          [0.68, '#FFF1DC'],
          [0.7, '#C4A4A0'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    fillPath(
      spire,
      createGradient(
        [
          [0.55, '#74C7A8'],
          [0.6, '#2F7F78'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    strokePath(
      traceMarkGrid({ origin: [326, 206], step: [13, 0], columnCount: 4 }, 'v18m0 26v176'),
      '#5A243488',
      5,
    ),
    fillPath(traceSparkle(346, 76, 12) + traceRect(334, 170, 20, 16, 3), '#F5B83C'),
  ];
}

function drawBasilica(): Layer {
  const sideDomes = traceMarkGrid(
    { origin: [54, 350], step: [156, 0], columnCount: 2 },
    'v-22c-6-30 20-38 27-44l3-22 3 22c7 6 33 14 27 44v22Z',
  );
  const mainDome =
    'M122 350V312C114 272 150 262 158 254L162 226L166 254C174 262 210 272 202 312V350Z';
  const bays = { origin: [37, WATERLINE_Y], step: [50, 0], columnCount: 5 } as const;
  return [
    fillPath(sideDomes + mainDome, createGradient(['#F3F0F0', '#7E94AC'])),
    fillPath(
      traceMarkGrid(bays, 'v-96l3-20 3 34q2-16 14-20l8-12 8 12q12 4 14 20l3-34 3 20v96Z'),
      createGradient(['#FFF1DC', '#E0AE94']),
    ),
    fillPath(traceMarkGrid(bays, 'm11-66v-8a14 14 0 0 1 28 0v8Z'), '#EBA92E'),
    fillPath(
      traceMarkGrid(bays, 'm9 0v-34a16 16 0 0 1 32 0v34Z'),
      createGradient(['#54304A', '#B8644A']),
    ),
  ];
}

function drawRaisedWalkway(): Layer {
  const trestles = traceRepeated(
    6,
    (index) => `M${20 + index * 60} ${556 - index * 3}v26m12-26v22`,
  );
  const umbrella =
    'M172 462Q180 428 214 432T246 470Q234 462 226 468Q216 458 206 466Q196 456 188 464Q180 458 172 462Z';
  return [
    strokePath(trestles, '#1F2A3E', 4),
    fillPath('M0 548L340 532L352 542L0 562Z', '#D9A066', { stroke: '#54342E', strokeWidth: 2 }),
    drawPerson({
      x: 190,
      y: 544,
      height: 84,
      pose: 'walking',
      color: '#1F2A3E',
      coatColor: '#24507E',
      skinColor: '#F2C09A',
    }),
    strokePath('M209 500V450', '#1F2A3E', 2),
    fillPath(umbrella, '#E11D48'),
    drawPerson({
      x: 408,
      y: 556,
      height: 66,
      pose: 'cheering',
      color: '#B91C3C',
      coatColor: '#FACC15',
      skinColor: '#F2C09A',
    }),
    strokePath(traceEllipse(408, 555, 22, 5) + traceEllipse(408, 556, 44, 11), '#FFFFFFAA', 2),
  ];
}

export default function drawVeniceAcquaAlta(): CardArt {
  const buildings = [drawBasilica(), drawCampanile()];
  const arcade = 'M392 440V356L500 310V440Z';
  const arcadeArches = traceRepeated(
    5,
    (index) => `M${404 + index * 21} ${370 - index * 8}v${18 + index * 3}m0 18V436`,
  );
  const ripples = traceScattered(
    { seed: 4, count: 60, bounds: [-20, 446, 520, 190] },
    (x, y, getRandom) => traceLine([x, y], [x + getRandom(16, 64), y]),
  );
  return {
    background: [
      drawSky([0, '#2F5F78'], [0.3, '#9A9CB0'], [0.5, '#FBC0A4'], [0.62, '#FFE2B0']),
      fillPath(
        traceBillows(3, [0, 130, 56], [160, 50, 56], [500, 10, 56]),
        createGradient(['#24465E', '#6C7C98']),
      ),
      drawMoon({ x: 232, y: 170, radius: 26 }),
      fillPath(arcade, '#B48A8C'),
      strokePath(arcadeArches, '#5A3C54', 9),
      fillRect(0, WATERLINE_Y, 500, 260, createGradient(['#7CCBBE', '#1B7C88', '#0C3450'])),
      drawWaterReflection(buildings, WATERLINE_Y, 0.4),
      strokePath(ripples, '#C8F5E866', 2.4),
    ],
    subject: buildings,
    foreground: drawRaisedWalkway(),
  };
}
