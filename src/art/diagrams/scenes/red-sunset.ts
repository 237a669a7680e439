import { createAbsoluteGradient, createRadialGradient, fillCircle } from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawGlow } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawRay, drawWave } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawSolarDisc } from '../parts/bodies';
import { drawHeapedCloud } from '../parts/clouds';

export default function drawRedSunsetDiagram(): Diagram {
  const atmosphere = [
    fillCircle(
      410,
      850,
      730,
      createRadialGradient([[0.8, '#7CC8FA'], [0.93, '#2D6FD6CC'], '#2D6FD600']),
    ),
    drawGlow({ x: 400, y: 250, radius: 220, radiusY: 110, color: '#FF6A4D', opacity: 1 }),
  ];
  const eveningLight = createAbsoluteGradient(
    ['#FFFFFF', '#FFE066', '#FF9A2F', '#E11D2E'],
    [90, 0],
    [370, 0],
  );
  return {
    layers: [
      drawSpace(3, '#232466'),
      atmosphere,
      fillCircle(410, 850, 574, createAbsoluteGradient(['#2F8A63', '#2A2350'], [120, 0], [480, 0])),
      drawPines({ seed: 2, fromX: 440, toX: 500, y: 286, height: 46, count: 4, fill: '#2A2350' }),
      drawHeapedCloud({ x: 352, y: 208, width: 82, palette: ['#FFD0C2', '#FF5A3C'] }),
      drawHeapedCloud({ x: 466, y: 214, width: 64, palette: ['#FFD0C2', '#FF5A3C'], seed: 3 }),
      drawSolarDisc(410, 36, 20),
      drawRay('#FFFFFF', 7, [410, 66], [410, 204]),
      drawSolarDisc(32, 244, 20),
      drawRay(eveningLight, 10, [64, 244], [372, 244]),
      drawWave('#8FDCFF', [130, 232], [112, 156], 17),
      drawWave('#8FDCFF', [176, 232], [188, 146], 17),
      drawWave('#1D4ED8', [156, 256], [140, 312], 17),
      drawWave('#6EF29A', [232, 232], [256, 168], 24),
      drawPerson({ x: 410, y: 278, height: 52, color: '#2A1740', isMirrored: true }),
    ],
    markers: [
      [446, 106],
      [62, 290],
      [146, 124],
      [316, 154],
    ],
  };
}
