import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawEyes } from '@/art/layers/eyes';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { tracePine } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const SNOW = createGradient(['#FFFFFF', '#C7D6F5']);

/** A moose that stands up to its chest in snow, with a heap on each antler. */
function drawMoose(): Layer {
  const shoulders = 'M-50-20C-110 20-126 90-124 150H124C126 90 110 20 50-20Z';
  const antler =
    'M22-62Q60-70 70-92L58-134 80-112 88-146 104-114 122-148 130-112 156-140 156-104 190-124C186-60 120-42 76-52Q50-44 24-46Z';
  const antlerSnow =
    'M70-98Q40-128 62-152Q58-184 88-190Q100-226 134-212Q160-212 164-184Q196-172 186-144Q202-120 170-96Z';
  const ear = 'M36-42Q76-48 100-16Q62 0 38-20Z';
  const head =
    'M0-72C34-72 50-48 46-14Q40 14 48 44C60 96 30 112 0 112S-60 96-48 44Q-40 14-46-14C-50-48-34-72 0-72Z';
  const nostril = 'M14 62Q32 50 34 70Q26 82 14 62Z';
  const smile = 'M-24 92q24 14 48 0';
  const snowCap = 'M-36-58C-36-106 36-106 36-58Q24-46 12-56Q0-44-12-56Q-26-46-36-58Z';
  return transformLayer({ x: 250, y: 390, rotationDeg: -4, scale: 1.08 }, [
    fillPath(shoulders, createGradient(['#34202A', '#6B4034'], [0, 0], [1, 0])),
    drawMirroredPair(0, [
      fillPath(antlerSnow, SNOW),
      fillPath(antler, createGradient(['#F5D9A3', '#B8844F'])),
      fillPath(ear, '#6B4034'),
    ]),
    drawRimLitShape({
      pathData: head,
      fill: createGradient(['#7A4A34', '#96603F']),
      rimColor: '#FFD9A8',
      shadowOffset: [-3, 1],
      markings: fillEllipse(0, 80, 58, 46, createGradient(['#C28F63', '#9A6644'])),
    }),
    drawMirroredPair(0, fillPath(nostril, '#34202A')),
    strokePath(smile, '#34202A', 3),
    fillPath(
      traceCircles([
        [-26, -18, 11],
        [26, -18, 11],
      ]),
      '#FFF6E6',
    ),
    drawEyes([
      [-24, -21, 7],
      [24, -21, 7],
    ]),
    fillPath(snowCap, SNOW),
  ]);
}

export default function drawLakeEffectSnow(): CardArt {
  const nearDrift = 'M-10 520Q70 486 140 520T290 532T510 500V710H-10Z';
  return {
    background: [
      drawSky('#27498F', [0.35, '#6A94C9'], [0.6, '#FFDDB0']),
      drawSun({ x: 458, y: 388, radius: 18 }),
      fillRect(
        0,
        0,
        500,
        430,
        createGradient(['#3A4488', [0.5, '#4A5494B3'], '#4A549400'], [0, 0], [1, 0]),
      ),
      drawBillows({ seed: 9, from: [-10, 110], to: [510, 84], radius: 50 }, '#3A4080', '#7F7FBD'),
      drawBillows({ seed: 4, from: [-10, 30], to: [500, 10], radius: 66 }, '#5A5A9E', '#C2B8E0'),
      fillRect(0, 418, 500, 90, createGradient(['#3F9AB0', '#14507A'])),
      drawWaterHighlights({ seed: 3, x: 452, y: 424, width: 80, height: 50, color: '#FFE9B8' }),
      drawHills({
        seed: 3,
        y: 484,
        height: 30,
        fill: createGradient(['#E6EEFF', [0.4, '#9AAEE0']]),
      }),
      drawRimLitShape({
        pathData: tracePine(40, 540, 130) + tracePine(456, 540, 96),
        fill: '#1F4F68',
        rimColor: '#FFFFFF',
        shadowOffset: [0, 9],
      }),
    ],
    subject: drawMoose(),
    foreground: [
      fillPath(nearDrift, createGradient(['#FFFFFF', [0.4, '#B8C8F0'], '#5A6AB0'])),
      drawDots({
        seed: 7,
        count: 110,
        bounds: [0, 80, 500, 480],
        color: '#FFFFFFE6',
        maxRadius: 3.8,
      }),
    ],
  };
}
