import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceArc,
  traceLine,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { traceIceSpikes } from '@/art/layers/iceCrystals';
import { drawRain } from '@/art/layers/particles';
import { drawGlow, drawSky, drawSparkles } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const ICE_GRADIENT = createGradient(['#F0FDFF', '#8FDDF2C0']);

function drawSignalHead(): Layer {
  const lensYs = [222, 312, 402];
  const sideVisors = lensYs
    .map(
      (y) =>
        `M190 ${y - 32}H140Q146 ${y + 6} 190 ${y + 22}ZM330 ${y - 32}H380Q374 ${y + 6} 330 ${y + 22}Z`,
    )
    .join('');
  const visors = lensYs.map((y) => traceArc([260, y], 41, 190, 350)).join('');
  const visorIcicles = lensYs
    .map(
      (y) =>
        [138, 332]
          .map((x) =>
            traceIceSpikes({
              seed: x + y,
              from: [x, y - 34],
              to: [x + 50, y - 34],
              count: 5,
              length: 62,
            }),
          )
          .join('') +
        traceIceSpikes({ seed: y, from: [234, y - 37], to: [286, y - 37], count: 6, length: 30 }),
    )
    .join('');
  return [
    fillPath(sideVisors + traceRect(248, 120, 24, 50), '#131C30'),
    fillPath(
      traceRect(190, 160, 140, 300, 26),
      createGradient(['#F5BE3D', '#A8651A'], [0, 0], [1, 0]),
    ),
    fillCircle(260, 222, 36, createRadialGradient(['#FFE3D6', '#FF4545', '#D1122F'])),
    fillCircle(260, 312, 36, createRadialGradient(['#7F5A1C', '#3A2812'])),
    fillCircle(260, 402, 36, createRadialGradient(['#17705A', '#0B302E'])),
    strokePath(visors, '#131C30', 9),
    fillPath(traceRect(183, 153, 154, 313, 32), '#C9F3FF26', {
      stroke: '#D9F8FFCC',
      strokeWidth: 4,
    }),
    fillPath(visorIcicles, '#D3F5FFD8'),
    fillPath(
      traceIceSpikes({ seed: 3, from: [196, 458], to: [324, 458], count: 9, length: 110 }),
      ICE_GRADIENT,
    ),
    strokePath(traceLine([201, 190], [201, 430]), '#FFFFFFB0', 5, { dashPattern: [70, 16, 8, 16] }),
  ];
}

function drawMastArm(): Layer {
  const arm = traceLine([-10, 134], [510, 106]);
  return [
    fillPath(
      traceIceSpikes({ seed: 6, from: [0, 142], to: [500, 115], count: 38, length: 58 }),
      ICE_GRADIENT,
    ),
    strokePath(arm, '#BDEEFB', 28),
    strokePath(arm, '#22344F', 16),
    strokePath(traceLine([-10, 128], [510, 100]), '#FFFFFFAA', 3, { dashPattern: [80, 20] }),
  ];
}

export default function drawFreezingRain(): CardArt {
  const street = [
    drawSky('#0B2238', '#17526B', '#4F9AA8', '#4F9AA8'),
    drawBuildingRow({
      seed: 13,
      y: 560,
      height: 150,
      count: 7,
      fill: '#1F5870',
      windowColor: '#FFDF9477',
    }),
    fillRect(0, 556, 500, 144, createGradient(['#7FC4D1', '#0B2238'])),
    drawWaterHighlights({ seed: 3, x: 260, y: 566, width: 130, height: 70, color: '#FF6B6BAA' }),
    drawRain({ seed: 4, count: 160, bounds: [0, 0, 520, 540], color: '#BDEEFB66' }),
  ];
  return {
    background: [street, drawMastArm()],
    subject: drawSignalHead(),
    foreground: [
      drawGlow({ x: 260, y: 222, radius: 150, color: '#FF3B4E', opacity: 0.55 }),
      drawSparkles([
        [188, 164, 20],
        [378, 282, 14],
        [326, 462, 16],
        [80, 122, 14],
        [142, 372, 10],
      ]),
    ],
  };
}
