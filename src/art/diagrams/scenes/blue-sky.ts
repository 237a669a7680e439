import { createGradient, fillPath, getPolarPoint, traceCircle, type Layer } from '@/art/drawing';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { drawGlow, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { drawRay, drawWave, LIGHT_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawRoundTree } from '../parts/scenery';

const BLUE_LIGHT_COLOR = '#9BE7FF';

function drawMolecule(x: number, y: number): Layer {
  return [
    drawGlow({ x, y, radius: 56, color: BLUE_LIGHT_COLOR, opacity: 0.7 }),
    fillPath(
      traceCircle(x - 6, y + 2, 8) + traceCircle(x + 6, y - 2, 8),
      createGradient(['#FFFFFF', '#BFE3FF']),
    ),
  ];
}

export default function drawBlueSkyDiagram(): Diagram {
  const directLight = [
    drawWave('#FF6B6B', [112, 120], [160, 282], 54),
    drawWave(LIGHT_COLOR, [122, 114], [224, 276], 42),
    drawWave('#6EF29A', [130, 106], [286, 268], 32),
  ];
  const scatteredLight = [
    drawWave(BLUE_LIGHT_COLOR, [136, 96], [252, 98], 18),
    [-125, -55, 75].map((angleDeg) =>
      drawWave(
        BLUE_LIGHT_COLOR,
        getPolarPoint([280, 98], 20, angleDeg),
        getPolarPoint([280, 98], 76, angleDeg),
        18,
      ),
    ),
    drawWave(BLUE_LIGHT_COLOR, [302, 94], [402, 70], 18),
    drawWave(BLUE_LIGHT_COLOR, [298, 112], [384, 204], 18),
    drawWave(BLUE_LIGHT_COLOR, [428, 86], [414, 184], 18),
    drawWave(BLUE_LIGHT_COLOR, [444, 50], [478, 20], 18),
    drawMolecule(280, 98),
    drawMolecule(430, 64),
  ];
  return {
    layers: [
      drawBackdrop('#0F3C9E', [0.55, '#1F78DB'], [0.9, '#8FD3F7']),
      drawHills({ seed: 3, y: 304, height: 44, fill: '#5FB5B0' }),
      drawGround(['#8FD35F', '#2E8F52'], [0, 296], [200, 312], [380, 294], [500, 302]),
      drawRoundTree({ x: 50, y: 316, scale: 1.1 }),
      directLight,
      scatteredLight,
      drawSun({ x: 46, y: 42, radius: 26 }),
      drawGlow({ x: 120, y: 104, radius: 44, color: '#FFFFFF', opacity: 0.8 }),
      drawRay('#FFFFFF', 14, [76, 67], [110, 96]),
      drawExplorerChild({
        x: 416,
        y: 326,
        scale: 0.6,
        isMirrored: true,
        coatColor: '#FF7A2F',
        hatColor: '#FFD23F',
      }),
    ],
    markers: [
      [58, 122],
      [282, 44],
      [192, 308],
      [464, 176],
    ],
  };
}
