import {
  createGradient,
  createRandomGenerator,
  fillPath,
  interpolatePoint,
  strokePath,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceAngularOutline } from '@/art/layers/irregularOutline';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawPerson } from '@/art/layers/person';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

/** Rime feathers along the segment `from`–`to`; they grow to the left, into the wind. */
function traceRime(from: Point, to: Point, count: number, maxLength: number): string {
  const getRandom = createRandomGenerator(count);
  return traceRepeated(count, (index) =>
    traceLeaf(
      interpolatePoint(from, to, index / (count - 1)),
      maxLength * getRandom(0.5, 1),
      getRandom(176, 196),
      12,
    ),
  );
}

function drawObservatoryTower(): Layer {
  const tower = 'M232 500V300H250V222H350V300H368V500Z';
  const parapet = `M240 190H360M240 206H360${traceMarkGrid({ origin: [240, 190], step: [24, 0], columnCount: 6 }, 'v32')}`;
  const instruments = 'M300 220V104M274 112H326M336 190V146H372M264 190V150';
  const cupsAndVane = 'M274 102a10 10 0 0 0 0 20ZM326 102a10 10 0 0 1 0 20ZM362 146l24-12v24Z';
  const rime =
    traceRime([238, 304], [238, 490], 20, 54) +
    traceRime([254, 226], [254, 296], 9, 46) +
    traceRime([300, 130], [300, 184], 8, 28) +
    traceRime([242, 190], [242, 220], 5, 32);
  const cat =
    'M294 392Q290 372 300 364Q294 356 297 342L304 348H312L319 342Q322 356 316 364Q328 374 324 392Z';
  return [
    strokePath(parapet + instruments, '#232A52', 4.5),
    fillPath(cupsAndVane, '#EF4444'),
    fillPath(tower, createGradient(['#E6D6E6', '#8A8CBC', '#3E4478'], [0, 0], [1, 0])),
    strokePath(
      traceMarkGrid({ origin: [234, 420], step: [0, 26], rowCount: 3 }, 'h132'),
      '#232A5233',
      2,
    ),
    drawGlow({ x: 308, y: 362, radius: 90, color: '#FFC861' }),
    fillPath(
      traceRect(276, 330, 64, 62, 6) +
        traceRect(274, 246, 22, 28, 3) +
        traceRect(310, 246, 22, 28, 3),
      createGradient(['#FFF0B8', '#FBA63C']),
      { stroke: '#232A52', strokeWidth: 4 },
    ),
    fillPath(cat, '#232040'),
    fillPath(
      rime + traceRect(226, 294, 148, 12, 6) + traceRect(238, 217, 124, 11, 5),
      createGradient(['#FFFFFF', '#DCE4FA'], [0, 0], [1, 0]),
    ),
  ];
}

/** An adult weather observer who leans into the wind. */
function drawObserver(): Layer {
  return transformLayer({ x: 156, y: 530, rotationDeg: -32 }, [
    drawPerson({
      x: 0,
      y: 0,
      height: 90,
      pose: 'walking',
      color: '#1A1E40',
      coatColor: '#F2542D',
      isMirrored: true,
    }),
    strokePath('M2-69q14 2 20 12t22 12', '#FACC15', 5),
    strokePath('M-9-78h7', '#7DD3FC', 5),
  ]);
}

export default function drawMountWashington(): CardArt {
  const traceSpindrift = (seed: number, count: number): string =>
    traceScattered({ seed, count, bounds: [-120, 80, 520, 480] }, (x, y, getRandom) =>
      traceLeaf([x, y], getRandom(120, 280), -6, getRandom(2, 7)),
    );
  const boulders = traceScattered(
    { seed: 6, count: 15, bounds: [0, 540, 500, 80] },
    (x, y, getRandom) =>
      traceAngularOutline({
        seed: x,
        x,
        y,
        radius: getRandom(20, 38),
        radiusY: 16,
        vertexCount: 6,
      }),
  );
  return {
    background: [
      drawSky([0, '#221C58'], [0.3, '#6A4A9C'], [0.52, '#F0849A'], [0.64, '#FFD0A0']),
      drawSun({ x: 70, y: 396, radius: 22 }),
      fillPath(
        traceScattered({ seed: 3, count: 8, bounds: [-140, 90, 520, 280] }, (x, y) =>
          traceLeaf([x, y], 340, -6, 34),
        ),
        '#FFD0DC33',
      ),
      drawRidge({ seed: 3, y: 456, height: 40, peakCount: 4, fill: '#9A78B4' }),
      drawBillows({ seed: 3, from: [0, 486], to: [500, 476], radius: 30 }, '#FFDCD8', '#8A7CBC'),
    ],
    subject: drawObservatoryTower(),
    foreground: [
      fillPath(
        'M0 500L120 524L220 486Q300 474 380 490L500 500V700H0Z',
        createGradient(['#FFF0F0', [0.3, '#B4B8E6'], '#4A5090']),
      ),
      drawRimLitShape({
        pathData: boulders,
        fill: '#3E4478',
        rimColor: '#FFFFFF',
        shadowOffset: [12, 7],
      }),
      drawObserver(),
      fillPath(traceSpindrift(8, 20), '#FFFFFF66'),
    ],
    silhouette: [drawObservatoryTower(), drawObserver()],
  };
}
