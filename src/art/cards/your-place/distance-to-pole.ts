import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawEyes } from '@/art/layers/eyes';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawPoleMarker(): Layer {
  const pole = traceRect(-15, -340, 30, 340);
  const stripes = traceMarkGrid(
    { origin: [-15, -330], step: [0, 48], rowCount: 7 },
    'l30-22v24l-30 22Z',
  );
  return transformLayer({ x: 372, y: 530, rotationDeg: 3 }, [
    fillPath(pole, createGradient(['#FFFFFF', '#B8C4E6'], [0, 0], [1, 0])),
    clipLayer(pole, fillPath(stripes, createGradient(['#FF5A54', '#B81F3F'], [0, 0], [1, 0]))),
    fillPath(
      traceCircle(0, -376, 38) + traceRect(-23, -346, 46, 14, 5),
      createRadialGradient(['#FFFBD6', [0.45, '#FFC83D'], '#B8641E'], [0.3, 0.3], 0.8),
    ),
  ]);
}

function drawHusky(): Layer {
  const coat = createGradient(['#54608F', '#2A3058']);
  const tail = traceTaperedCurve(
    [
      [-50, -26],
      [-150, -20],
      [-150, -130],
      [-96, -124],
    ],
    46,
    12,
  );
  const body =
    'M-46-190C-70-140-58-110-62-90C-96-70-92-20-76 0H76C92-20 96-70 62-90C58-110 70-140 46-190Z';
  const chest = 'M-38-180Q-46-120-16-84L0-60 16-84Q46-120 38-180Z';
  const foreleg = 'M12-100H44L38-22Q52-14 48 2H10Z';
  const ear = 'M20-46L50-92Q68-56 56-22Z';
  const head =
    'M0-58C36-58 58-36 62-8L76 14 62 16 66 32Q36 60 0 60T-66 32L-62 16-76 14-62-8C-58-36-36-58 0-58Z';
  const faceMask =
    'M0-4C6-44 44-42 46-10Q62 10 56 30Q32 60 0 60T-56 30Q-62 10-46-10C-44-42-6-44 0-4Z';
  const tongue = 'M-9 36h18v12a9 9 0 0 1-18 0Z';
  const mouth = 'M-22 30q12 14 22 0q10 14 22 0M0 20v10';
  const harness = 'M-48-160L0-122 48-160';
  return transformLayer({ x: 204, y: 556 }, [
    fillPath(tail, createGradient(['#FFFFFF', '#54608F'])),
    drawRimLitShape({ pathData: body, fill: coat, rimColor: '#FFE0B8', shadowOffset: [3, 1] }),
    fillPath(chest, createGradient(['#C9D1EB', '#FFFFFF'])),
    drawMirroredPair(0, [
      fillEllipse(70, -8, 24, 11, '#DDE3F5'),
      fillPath(foreleg, createGradient(['#46507F', [0.45, '#F5F7FF']])),
    ]),
    strokePath(harness, '#F0453D', 11),
    transformLayer({ y: -216, rotationDeg: 9 }, [
      drawMirroredPair(0, fillPath(ear, '#F5C9C9', { stroke: '#46507F', strokeWidth: 9 })),
      drawRimLitShape({ pathData: head, fill: coat, rimColor: '#FFE0B8', shadowOffset: [3, 1] }),
      fillPath(faceMask, createGradient(['#FFFFFF', '#E3E9FA'])),
      fillPath(
        traceCircles([
          [-24, -10, 10],
          [24, -10, 10],
        ]),
        '#5FC9F5',
        { stroke: '#1C2040', strokeWidth: 2.5 },
      ),
      drawEyes([
        [-23, -10, 5.5],
        [25, -10, 5.5],
      ]),
      fillPath(tongue, '#F5708F'),
      strokePath(mouth, '#1C2040', 3),
      fillEllipse(0, 14, 12, 9, '#1C2040'),
    ]),
  ]);
}

export default function drawDistanceToPole(): CardArt {
  const meridians = traceRadialTicks({
    center: [372, 530],
    radius: 0,
    length: 460,
    count: 12,
    startDeg: 8,
  });
  return {
    background: [
      drawSky('#1C3488', [0.32, '#6A8FDB'], [0.52, '#F0C2D6'], [0.64, '#FFE9B8']),
      drawSun({ x: 70, y: 384, radius: 26 }),
      drawCloudStreaks(
        [
          [120, 190, 120],
          [250, 140, 70],
        ],
        '#FFFFFF59',
      ),
      drawRidge({ seed: 4, y: 452, height: 36, fill: '#B8B0E0', peakCount: 7 }),
      fillRect(0, 450, 500, 250, createGradient(['#FFF6F0', [0.4, '#C2D1F5'], '#4F64B0'])),
      clipLayer(
        traceRect(0, 452, 500, 248),
        strokePath(meridians, '#5A78C980', 2.5, { dashPattern: [9, 9] }),
      ),
      fillPath(traceEllipse(226, 556, 120, 12) + traceEllipse(376, 531, 34, 8), '#5A6AB866'),
    ],
    subject: [drawPoleMarker(), drawHusky()],
    foreground: drawDots({
      seed: 8,
      count: 40,
      bounds: [0, 70, 500, 240],
      color: '#FFFFFFCC',
      maxRadius: 2.6,
    }),
  };
}
