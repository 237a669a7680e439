import {
  createGradient,
  createRandomGenerator,
  fillEllipse,
  fillPath,
  interpolatePoint,
  tracePolygon,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
  type StopInput,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawPerson } from '@/art/layers/person';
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
      [x + Math.sign(bottom[0] - top[0]) * 4, y + stepHeight * getRandom(0.4, 0.75)],
    ];
  });
  return [...steps.flat(), bottom];
}

function traceButte([x, y]: Point, topWidth: number, baseWidth: number, baseY: number): string {
  const leftSide = generateTerraces([x - topWidth / 2, y], [x - baseWidth / 2, baseY], 5);
  const rightSide = generateTerraces([x + topWidth / 2, y], [x + baseWidth / 2, baseY], 5);
  return tracePolygon(...leftSide.reverse(), ...rightSide);
}

function drawCanyonWalls(
  pathData: string,
  stops: StopInput[],
  rimColor: Color,
  offsetX = -6,
): Layer {
  const strata = traceRepeated(20, (index) =>
    traceRect(0, 236 + index * 21, 500, 3 + (index % 3) * 3),
  );
  const ravines = traceScattered(
    { seed: 7, count: 26, bounds: [0, 240, 500, 260] },
    (x, y) => `M${x} ${y}l5 34 12 12 3 30 16 22h-52l10-24 2-36Z`,
  );
  return drawRimLitShape({
    pathData,
    fill: createGradient(stops),
    rimColor,
    shadowOffset: [offsetX, 4],
    markings: [fillPath(strata, '#FFD9B026'), fillPath(ravines, '#34185030')],
  });
}

function drawCondor(): Layer {
  const wing =
    'M0-12Q40-34 84-26L128-40L106-22L136-26L110-12L136-8L108-2L128 8L100 6Q60 26 10 16L16 44Q6 49-1 48Z';
  const wingPatch = 'M12-8Q44-24 84-18Q50-6 14 4Z';
  const half = [fillPath(wing, '#231632'), fillPath(wingPatch, '#FFEEDD')];
  return transformLayer({ x: 264, y: 150, rotationDeg: -14, scale: 1.05 }, [
    half,
    transformLayer({ isMirrored: true }, half),
    fillPath('M-5-20Q-8-34 0-44Q8-34 5-20Z', '#F2704A'),
    fillEllipse(0, 0, 12, 25, '#231632'),
  ]);
}

export default function drawGrandCanyon(): CardArt {
  const river =
    'M262 356C226 368 292 378 256 396C206 420 290 440 240 476C196 510 280 530 220 580L190 700H300L270 590C330 530 236 512 272 480C330 436 236 420 272 398C310 376 244 368 268 356Z';
  return {
    background: [
      drawSky([0, '#2A7C9E'], [0.2, '#A8CCC0'], [0.34, '#FFE0A0']),
      drawSun({ x: 440, y: 204, radius: 22 }),
      drawBillows({ seed: 3, from: [-10, 206], to: [170, 244], radius: 34 }, '#FFF8E6', '#F5B8A0'),
      fillPath(
        'M0 238H120L128 246H300L306 236H500V700H0Z',
        createGradient([
          [0, '#E0A6AC'],
          [0.3, '#A487BC'],
          [0.55, '#4A2E68'],
        ]),
      ),
      drawCanyonWalls(
        traceButte([350, 262], 130, 250, 358) + traceButte([110, 256], 190, 330, 358),
        ['#D890A0', '#9472B0'],
        '#FAD0B0',
      ),
      fillPath(river, createGradient(['#D6FFF0', [0.3, '#2CC4C0'], '#14648A'])),
      drawCanyonWalls(traceButte([60, 290], 190, 400, 424), ['#D86C6C', '#74488C'], '#FFC088'),
      drawCanyonWalls(
        traceButte([470, 304], 190, 410, 486),
        ['#DC5C3E', '#9A3C58', '#4A2E68'],
        '#FFB066',
        3,
      ),
      drawCanyonWalls(traceButte([0, 388], 230, 520, 700), ['#A83630', '#2C163E'], '#F98A44'),
      drawCanyonWalls(traceButte([520, 470], 230, 540, 720), ['#40183A', '#1E1230'], '#C8543E', 3),
    ],
    subject: drawCondor(),
    foreground: drawPerson({
      x: 56,
      y: 390,
      height: 54,
      pose: 'pointing',
      color: '#231632',
      coatColor: '#12A0B0',
    }),
    silhouette: [drawCondor(), fillPath(traceButte([250, 300], 170, 420, 540), '#000000')],
  };
}
