import {
  clipLayer,
  createGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  interpolatePoint,
  traceEllipse,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type StopInput,
} from '@/art/drawing';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawPerson } from '@/art/layers/person';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

/** The outline of alternating cliffs and talus slopes that descends from `top` to `bottom`. */
function generateTerraces(top: Point, bottom: Point, stepCount: number): Point[] {
  const getRandom = createRandomGenerator(top[1]);
  const stepHeight = (bottom[1] - top[1]) / stepCount;
  const steps = Array.from({ length: stepCount }, (_, index): Point[] => {
    const [x, y] = interpolatePoint(top, bottom, index / stepCount);
    return [
      [x, y],
      [x + Math.sign(bottom[0] - top[0]) * 4, y + stepHeight * getRandom(0.4, 0.7)],
    ];
  });
  return [...steps.flat(), bottom];
}

interface ButteOptions {
  summit: Point;
  summitWidth: number;
  baseWidth: number;
  baseY: number;
}

function drawButte(
  { summit: [x, y], summitWidth, baseWidth, baseY }: ButteOptions,
  ...stops: StopInput[]
): Layer {
  const leftSide = generateTerraces(
    [x - summitWidth / 2, y],
    [x - baseWidth / 2, baseY],
    4,
  ).reverse();
  const rightSide = generateTerraces([x + summitWidth / 2, y], [x + baseWidth / 2, baseY], 4);
  const nearRidge = generateTerraces(
    [x - summitWidth / 6, y],
    [x - baseWidth / 10, baseY + baseWidth / 14],
    4,
  );
  const outline = tracePolygon(...leftSide, ...rightSide, nearRidge[nearRidge.length - 1]);
  const stratumHeight = (baseY - y) / 7;
  const strata = traceRepeated(7, (index) =>
    traceRect(0, y + index * stratumHeight, 500, stratumHeight * (0.45 - (index % 3) * 0.14)),
  );
  return [
    fillPath(outline, createGradient(stops)),
    clipLayer(outline, fillPath(strata, '#FFE6B847')),
    fillPath(tracePolygon(...leftSide, ...nearRidge), '#3A1F6B66'),
  ];
}

function drawCondor(): Layer {
  const wing = 'M0-14Q44-38 100-30V8Q60 28 12 18L20 48Q8 55 0 54Z';
  const primaries = traceRepeated(6, (index) =>
    traceLeaf([86, index * 6 - 24], 64 - index * 3, index * 9 - 24, 8),
  );
  const wingPatch = 'M14-9Q46-28 90-22Q56-6 16 4Z';
  return transformLayer({ x: 244, y: 152, rotationDeg: -12, scale: 1.28 }, [
    drawMirroredPair(0, [fillPath(wing + primaries, '#231632'), fillPath(wingPatch, '#FFEEDD')]),
    fillPath(traceEllipse(0, -33, 6.5, 10) + traceLeaf([0, -36], 16, -90), '#F2704A'),
    fillPath(traceEllipse(0, 6, 13, 34) + traceEllipse(0, -22, 11, 7), '#33203F'),
  ]);
}

export default function drawGrandCanyon(): CardArt {
  const river =
    'M290 340C170 356 330 378 250 402S150 440 260 476S250 560 170 700H330C360 590 440 500 310 462S230 432 290 408S220 364 310 340Z';
  const overlook = 'M-10 520H118L128 540 108 556 132 590 124 630 160 710H-10Z';
  const leftButte = drawButte(
    { summit: [70, 290], summitWidth: 70, baseWidth: 330, baseY: 410 },
    '#FFA86A',
    '#E0604F',
    '#8A4470',
  );
  const rightButte = drawButte(
    { summit: [440, 310], summitWidth: 90, baseWidth: 350, baseY: 452 },
    '#FF9450',
    '#D1483A',
    '#74305E',
  );
  return {
    background: [
      drawSky('#2A7C9E', [0.2, '#A8CCC0'], [0.34, '#FFE0A0']),
      drawSun({ x: 452, y: 216, radius: 20 }),
      fillRect(
        0,
        246,
        500,
        454,
        createGradient(['#E6B0B0', [0.2, '#9A74A8'], [0.5, '#63386E'], '#2E1A48']),
      ),
      drawButte(
        { summit: [330, 256], summitWidth: 130, baseWidth: 300, baseY: 322 },
        '#F7BE9E',
        '#B87FA0',
      ),
      fillPath(river, createGradient(['#D6FFF0', [0.3, '#3FD0C4'], '#14648A'])),
      drawButte(
        { summit: [186, 264], summitWidth: 36, baseWidth: 230, baseY: 340 },
        '#FFB88A',
        '#B8668A',
      ),
      leftButte,
      rightButte,
      drawButte(
        { summit: [10, 384], summitWidth: 130, baseWidth: 460, baseY: 530 },
        '#E8643A',
        '#9A3044',
        '#54265A',
      ),
      drawButte(
        { summit: [530, 450], summitWidth: 130, baseWidth: 400, baseY: 650 },
        '#9A3040',
        '#34183F',
      ),
    ],
    subject: drawCondor(),
    foreground: [
      drawRimLitShape({
        pathData: overlook,
        fill: '#24122E',
        rimColor: '#FFA05A',
        shadowOffset: [-3, 4],
      }),
      drawPerson({
        x: 64,
        y: 522,
        height: 62,
        pose: 'pointing',
        color: '#231632',
        coatColor: '#FFE08A',
      }),
    ],
    silhouette: [drawCondor(), leftButte, rightButte, fillPath(river, '#000000')],
  };
}
