import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawMoon } from '@/art/layers/moon';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawBiplane(): Layer {
  const fuselage = 'M-170-12L-40-30Q-22-10 4-32H110Q140-30 142 0T110 32H10Q-80 24-170 4Z';
  const fin = 'M-176 4Q-196-66-166-70Q-140-68-118-16Z';
  const upperWing = 'M-22-84L40-124Q96-136 122-120L82-78Q20-70-22-84Z';
  const lowerWing = 'M14 18H96L40 76Q-10 88-56 72Z';
  const tailplane = 'M-166-4H-122L-146 24Q-176 30-196 22Z';
  const struts = 'M0-80L-22 68M66-78L36 68M40-80L30-30M90-88V-30';
  const wires = 'M0-80L36 68M66-78L-22 68';
  const undercarriage = 'M78 28L96 82 112 28M-156 6l-6 30';
  const scarf = 'M-26-34C-50-52-64-30-98-54L-92-40-104-32C-66-16-54-38-26-24Z';
  const helmet = 'M-38-38C-46-74-4-76-2-54L-20-50-24-32Z';
  return transformLayer({ x: 240, y: 436, rotationDeg: -16, scale: 1.04 }, [
    strokePath(undercarriage, '#34284A', 6),
    fillPath(traceCircle(96, 86, 14), '#FFE9B8', { stroke: '#2A2240', strokeWidth: 12 }),
    fillPath(scarf, '#FFFFFF'),
    fillCircle(-19, -44, 18, '#F2B88F'),
    fillPath(helmet, '#6B3A28'),
    fillPath(traceCircle(-7, -49, 6), '#BDF0FF', { stroke: '#34284A', strokeWidth: 3 }),
    fillPath(fin, createGradient(['#FFD95A', '#F09A24'])),
    drawRimLitShape({
      pathData: fuselage,
      fill: createGradient(['#FF5A45', '#A3183C']),
      rimColor: '#FFD0B0',
      shadowOffset: [0, 4],
      markings: [
        fillRect(-170, -3, 280, 8, '#FFF1D6'),
        fillRect(108, -34, 40, 70, createGradient(['#FFFFFF', '#7F8DB8'])),
      ],
    }),
    drawRimLitShape({
      pathData: lowerWing + tailplane,
      fill: createGradient(['#F5A524', '#FFE27A']),
      rimColor: '#C26A1E',
      shadowOffset: [0, -5],
    }),
    strokePath(wires, '#34284A99', 1.5),
    strokePath(struts, '#5A3430', 5),
    drawRimLitShape({
      pathData: upperWing,
      fill: createGradient(['#FFF0A8', '#FFC83D']),
      rimColor: '#C26A1E',
      shadowOffset: [0, -6],
      markings: fillPath(traceEllipse(54, -102, 17, 9), '#FFFFFF', {
        stroke: '#E8402F',
        strokeWidth: 7,
      }),
    }),
    fillEllipse(150, 0, 13, 74, '#FFFFFF66'),
    fillPath(
      traceLeaf([150, 0], 70, -88, 10) +
        traceLeaf([150, 0], 70, 92, 10) +
        traceEllipse(150, 0, 15, 10),
      '#5A3430',
    ),
  ]);
}

export default function drawLastQuarter(): CardArt {
  return {
    background: [
      drawSky('#12609E', [0.35, '#3FB0CF'], [0.62, '#BDEBDD'], [0.78, '#FFE9B0']),
      drawGlow({ x: 0, y: 500, radius: 300, color: '#FFF3C4', opacity: 0.9 }),
      drawCloudStreaks(
        [
          [90, 200, 110],
          [150, 250, 70],
        ],
        '#FFFFFF66',
      ),
      fillRect(0, 548, 500, 152, '#A8CBE0'),
      drawBillows({ seed: 3, from: [0, 560], to: [500, 530], radius: 44 }, '#FFF8E6', '#A8CBE0'),
      drawDistantBirds(
        [
          [80, 330, 16],
          [122, 306, 11],
        ],
        '#1F6F9E',
      ),

      drawBillows({ seed: 8, from: [0, 600], to: [500, 610], radius: 62 }, '#FFFFFF', '#7FA3CF'),
    ],
    subject: [
      drawMoon({
        x: 396,
        y: 166,
        radius: 96,
        phaseDeg: 270,
        rotationDeg: -24,
        highlightColor: '#FFFFFF',
        limbColor: '#E3F1FA',
        mariaColor: '#4F8FBD',
        shadowColor: '#2F93C0',
      }),
      drawBiplane(),
    ],
  };
}
