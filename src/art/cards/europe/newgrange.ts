import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  transformLayer,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { traceSpiral } from '@/art/layers/spirals';

import type { CardArt } from '../cardArt';

const TRIPLE_SPIRAL =
  traceSpiral({ center: [104, 318], radius: 41, startDeg: 20, turnCount: 3.1 }) +
  traceSpiral({ center: [72, 388], radius: 41, startDeg: 260, turnCount: 3.1 }) +
  traceSpiral({ center: [148, 382], radius: 41, startDeg: 140, turnCount: 3.1 });
const CARVED_STONE =
  'M-10 710L6 480L10 340L28 250L62 214L128 204L172 240L196 330L206 450L196 560L170 710Z';

/** One pair of uprights with a lintel, scaled about the vanishing point of the passage. */
function drawPassageFrame(scale: number, fill: Color, edgeColor: Color): Layer {
  const leftUpright = 'M-190 190V-190H-104Q-86-120-94-40Q-80 80-98 180Z';
  const rightUpright = 'M190 190V-190H98Q84-100 96-10Q84 100 102 180Z';
  const lintel = 'M-190-176Q-100-160-10-174Q90-162 190-180V-270H-190Z';
  return transformLayer({ x: 312, y: 320, scale }, [
    fillPath(
      leftUpright + rightUpright,
      createGradient(['#160C14', [0.26, fill], [0.74, fill], '#160C14'], [0, 0], [1, 0]),
      { stroke: edgeColor, strokeWidth: 4 },
    ),
    fillPath(lintel, createGradient(['#160C14', fill]), { stroke: edgeColor, strokeWidth: 4 }),
  ]);
}

export default function drawNewgrange(): CardArt {
  const beam = 'M290 262H336L392 620H150Z';
  const floorLight = 'M304 392H322L350 700H150Z';
  const entranceLintel = traceRect(262, 280, 100, 24, 6);
  return {
    background: [
      drawSky('#160C14', '#5A2A1C', '#1E1016'),
      fillRect(262, 236, 100, 158, createGradient(['#FFF7D6', '#FDBA4D'])),
      fillPath(entranceLintel, '#6A2C14'),
      drawPassageFrame(0.44, '#E88A2E', '#FFD98A'),
      drawPassageFrame(0.66, '#B65A26', '#F9B355'),
      drawPassageFrame(0.96, '#7C3822', '#D97B34'),
      drawPassageFrame(1.36, '#4A2220', '#94482A'),
      drawPassageFrame(1.86, '#2A151A', '#552A22'),
      fillPath(floorLight, createGradient(['#FFF3C4', '#F59E0B'])),
      drawDots({
        seed: 3,
        count: 46,
        bounds: [220, 450, 170, 170],
        color: '#3A1A1866',
        maxRadius: 4,
      }),
      fillPath(beam, createGradient(['#FFF3C4CC', '#FDBA4D00'])),
      drawSun({ x: 312, y: 263, radius: 17, color: '#FFFFFF' }),
      drawSparkles([[312, 263, 30]], '#FFFBEB'),
      drawDots({
        seed: 6,
        count: 44,
        bounds: [240, 300, 120, 220],
        color: '#FFF3C4CC',
        maxRadius: 1.8,
      }),
    ],
    subject: [
      drawRimLitShape({
        pathData: CARVED_STONE,
        fill: createGradient(['#B4622E', '#5A2C26', '#24131B'], [1, 0], [0, 0]),
        rimColor: '#FFC868',
        shadowOffset: [-7, 3],
      }),
      transformLayer({ x: 2, y: 2 }, strokePath(TRIPLE_SPIRAL, '#24101A', 6)),
      strokePath(TRIPLE_SPIRAL, createGradient(['#E08A3A', '#FFE6A0'], [0, 0], [1, 0]), 4.5),
    ],
    silhouette: transformLayer(
      { x: -14, y: -520, scale: 2.4 },
      strokePath(TRIPLE_SPIRAL, '#000000', 6),
    ),
  };
}
