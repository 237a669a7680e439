import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircles,
  traceEllipse,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawEyes } from '@/art/layers/eyes';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawMilkyWayBand } from '@/art/layers/nightSky';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const MASK_COLOR = '#1D1838';
const STARLIGHT = '#D9CCFF';

function drawRaccoonHead(): Layer {
  const outline =
    'M0-62C40-62 62-40 70-14L96 14 78 16 86 30C56 50 24 58 0 58S-56 50-86 30L-78 16-96 14-70-14C-62-40-40-62 0-62Z';
  const ear = 'M24-54Q40-92 66-90Q80-64 62-30Z';
  const brow = 'M6-18Q26-50 56-28Q72-10 82 22L40 44 4 30Z';
  const mask = 'M6-8Q24-34 48-18Q66 0 72 24Q48 36 28 22Z';
  const muzzle = 'M0 2C18 2 34 24 30 38Q22 56 0 56T-30 38C-34 24-18 2 0 2Z';
  const smile = 'M-13 39q7 7 13 0q6 7 13 0M0 30v9';
  return transformLayer({ x: 2, y: -186, rotationDeg: 12 }, [
    drawMirroredPair(0, fillPath(ear, MASK_COLOR, { stroke: '#E6E0FA', strokeWidth: 7 })),
    drawRimLitShape({
      pathData: outline,
      fill: createGradient(['#9A92C4', '#6A639C']),
      rimColor: STARLIGHT,
      shadowOffset: [2, 3],
    }),
    drawMirroredPair(0, [fillPath(brow, '#EFEAFF'), fillPath(mask, MASK_COLOR)]),
    fillPath(muzzle, '#F7F3FF'),
    fillPath(traceLeaf([0, -46], 62, 90, 9) + traceEllipse(0, 24, 12, 8), MASK_COLOR),
    strokePath(smile, MASK_COLOR, 2.4),
    fillPath(
      traceCircles([
        [-33, -3, 12],
        [33, -3, 12],
      ]),
      '#F7F3FF',
    ),
    drawEyes([
      [-35, -5, 9.5],
      [31, -5, 9.5],
    ]),
  ]);
}

function drawRaccoon(): Layer {
  const tail = 'M56-56C104-48 118-80 118-126C118-176 166-190 184-140C206-60 150 8 56-4Z';
  const tailRings = 'M92-60l8 62M112-78l50 48M114-112l82 14M116-150l70-16';
  const body = 'M-50-156C-84-110-96-50-74-14Q-60 2 0 2T74-14C96-50 84-110 50-156Z';
  const raisedArm = traceTaperedCurve(
    [
      [-40, -118],
      [-110, -130],
      [-128, -206],
    ],
    50,
    22,
  );
  const restingArm = traceTaperedCurve(
    [
      [50, -134],
      [74, -80],
      [16, -78],
    ],
    34,
    22,
  );
  const paws =
    traceEllipse(12, -78, 15, 12) + traceEllipse(-46, -4, 30, 13) + traceEllipse(42, -4, 30, 13);
  const fingers = 'M-128-208l-22-14M-128-208l-12-26M-128-208l2-27M-128-208l17-16';
  return transformLayer({ x: 262, y: 524 }, [
    drawRimLitShape({
      pathData: tail,
      fill: createGradient(['#A79FCE', '#5E5790']),
      rimColor: STARLIGHT,
      shadowOffset: [2, 3],
      markings: strokePath(tailRings, MASK_COLOR, 22),
    }),
    fillPath(raisedArm, createGradient(['#A79FCE', '#7F77AE'])),
    fillPath(body, createGradient(['#867EB4', '#4A4380'], [0, 0], [1, 0])),
    fillEllipse(-8, -70, 46, 64, createGradient(['#DDD6F5', '#8F87BC'])),
    fillPath(restingArm, '#4A4380'),
    fillPath(paws, '#322B5C'),
    strokePath(fingers, '#A79FCE', 9),
    drawRaccoonHead(),
  ]);
}

export default function drawNewMoon(): CardArt {
  const stump = 'M156 526H368Q366 600 404 660H120Q160 600 156 526Z';
  const bark = 'M186 548q2 50-14 90M232 554v80M290 554q-2 40 6 84M340 546q0 50 18 90';
  const countedStars = drawSparkles(
    [
      [98, 226, 30],
      [170, 138, 20],
      [290, 112, 24],
      [410, 170, 16],
    ],
    '#FFF3C4',
  );
  return {
    background: [
      drawSky('#05041A', [0.45, '#171552'], [0.75, '#2A5A8F']),
      drawMilkyWayBand({
        seed: 4,
        x: 230,
        y: 190,
        rotationDeg: -34,
        color: '#7A4FE0',
        coreColor: '#FFC2EB',
      }),
      drawStars({ seed: 21, count: 190, bounds: [0, 0, 500, 520] }),
      drawGlow({ x: 98, y: 226, radius: 70, color: '#FFF3C4', opacity: 0.7 }),
      drawPines({ seed: 3, fromX: -10, toX: 510, y: 560, height: 130, count: 16, fill: '#1A2C66' }),
      drawHills({ seed: 2, y: 556, height: 20, fill: createGradient(['#121A48', '#070A22']) }),
      fillPath(tracePine(26, 620, 290) + tracePine(490, 610, 220), '#0A0E30'),
      fillPath(stump, createGradient(['#54385E', '#24183C'], [0, 0], [1, 0])),
      strokePath(bark, '#170F2C', 5),
      fillEllipse(262, 526, 106, 18, '#A3809A'),
    ],
    subject: [countedStars, drawRaccoon()],
  };
}
