import { createGradient, fillPath, fillRect, strokePath, traceCircle } from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawDots } from '@/art/layers/particles';
import { drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { Diagram } from '../diagram';
import { drawRay } from '../parts/arrows';
import { drawBackdrop } from '../parts/backdrops';

export default function drawGreySkyDiagram(): Diagram {
  const cloudSheet = [
    fillRect(0, 124, 500, 84, createGradient(['#DFE7F3', '#6C7A96'])),
    drawBillows({ seed: 2, from: [-10, 122], to: [510, 122], radius: 30 }, '#FFFFFF', '#D5DFEE'),
    drawBillows({ seed: 5, from: [-10, 156], to: [510, 156], radius: 30 }, '#DFE7F3', '#9AA8C0'),
    drawBillows({ seed: 8, from: [-10, 186], to: [510, 186], radius: 28 }, '#A9B5CA', '#6C7A96'),
    drawBillows({ seed: 3, from: [-10, 210], to: [510, 210], radius: 20 }, '#77849F', '#4F5B77'),
  ];
  return {
    layers: [
      drawBackdrop('#1670D1', [0.35, '#6FC2F5'], [0.6, '#77839B'], '#B4BDCB'),
      drawSun({ x: 130, y: 30, radius: 22 }),
      drawHills({ seed: 4, y: 320, height: 44, fill: '#7F8CA3' }),
      drawBuildingRow({
        seed: 3,
        y: 340,
        height: 46,
        count: 12,
        fill: createGradient(['#4D5975', '#2D3650']),
        windowColor: '#FFD873',
      }),
      cloudSheet,
      drawDots({ seed: 4, count: 90, bounds: [0, 126, 500, 86], maxRadius: 3, color: '#FFFFFF99' }),
      drawRay('#FFC933', 11, [160, 44], [252, 104], [350, 36]),
      strokePath('M252 104L232 136L286 148L250 172', '#FFC933', 5.5),
      drawRay('#FFC933', 4, [286, 148], [338, 136], [372, 84]),
      drawRay('#FFC933', 2.5, [250, 172], [296, 188], [268, 206], [282, 262]),
      fillPath(
        traceCircle(232, 136, 6) +
          traceCircle(286, 148, 6) +
          traceCircle(250, 172, 6) +
          traceCircle(338, 136, 6) +
          traceCircle(296, 188, 6) +
          traceCircle(268, 206, 6),
        '#7DD3FC',
        { stroke: '#FFFFFF', strokeWidth: 2 },
      ),
    ],
    markers: [
      [60, 160],
      [396, 38],
      [200, 170],
      [322, 254],
    ],
  };
}
