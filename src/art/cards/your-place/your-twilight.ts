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
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawEyes } from '@/art/layers/eyes';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { traceForkedBranch } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawBat(): Layer {
  const wing = 'M20-20Q60-24 92-84Q170-84 218-8Q180-22 164 26Q130 0 104 52Q66 26 22 62Z';
  const fingerBones =
    'M22-16Q62-22 92-84Q170-84 218-8M92-84Q146-44 164 26M92-84Q108-20 104 52M92-84l-4-14';
  const ear = 'M8-70Q18-112 48-122Q58-84 36-54Z';
  const foot = 'M12 66l6 24m-5 4l5-4 6 3';
  const smile = 'M-11-30q11 10 22 0';
  return transformLayer({ x: 250, y: 290, rotationDeg: -12, scale: 1.02 }, [
    drawMirroredPair(0, [
      fillPath(wing, createGradient(['#3F2370', '#A83F80', '#F5785E'])),
      strokePath(fingerBones + foot, '#24164A', 5.5),
      fillPath(ear, '#E889A0', { stroke: '#3A2760', strokeWidth: 8 }),
    ]),
    drawRimLitShape({
      pathData: traceEllipse(0, 22, 36, 54),
      fill: '#3A2760',
      rimColor: '#FFB07A',
      shadowOffset: [0, -4],
    }),
    fillEllipse(0, 22, 21, 34, createGradient(['#B88FB8', '#7A5490'])),
    fillEllipse(0, -46, 42, 36, createGradient(['#4A3478', '#6B4A8F'])),
    fillPath(
      traceCircles([
        [-17, -52, 11],
        [17, -52, 11],
      ]),
      '#FFF0D6',
    ),
    drawEyes([
      [-15, -52, 7.5],
      [19, -52, 7.5],
    ]),
    fillEllipse(0, -38, 6, 4, '#F5A0B0'),
    strokePath(smile, '#FFE0D6', 2.5),
  ]);
}

export default function drawYourTwilight(): CardArt {
  const fireflies = traceCircles([
    [70, 470, 3],
    [150, 520, 2.5],
    [330, 486, 3],
    [440, 530, 2.5],
    [400, 430, 2],
  ]);
  return {
    background: [
      drawSky(
        '#141C66',
        [0.25, '#4A5AC2'],
        [0.48, '#B88AD1'],
        [0.64, '#FFA88F'],
        [0.76, '#FFDD8A'],
      ),
      drawStars({ seed: 15, count: 40, bounds: [0, 0, 500, 170] }),
      drawSparkles([[96, 120, 13]]),
      drawGlow({ x: 250, y: 540, radius: 280, radiusY: 150, color: '#FFF0B0', opacity: 0.9 }),
      drawCloudStreaks(
        [
          [90, 424, 120],
          [420, 390, 100],
          [390, 130, 80],
        ],
        '#FFC9C299',
      ),
      drawHills({ seed: 4, y: 540, height: 50, fill: '#C9668A' }),
      drawBuildingRow({
        seed: 6,
        y: 590,
        height: 70,
        count: 9,
        fill: '#5E3070',
        windowColor: '#FFD97A',
      }),
      [1, 3, 5].map((forkCount) =>
        strokePath(traceForkedBranch([56, 600], 54, -88, forkCount), '#24164A', 12 - forkCount * 2),
      ),
      drawHills({ seed: 7, y: 596, height: 22, fill: '#24164A' }),
      fillPath(fireflies, '#FFFBC2', { stroke: '#FFF08A55', strokeWidth: 9 }),
    ],
    subject: drawBat(),
  };
}
