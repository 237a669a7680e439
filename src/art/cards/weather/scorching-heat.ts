import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRidge, traceMudCracks } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawThermometer(): Layer {
  const glass = traceRect(-36, -400, 72, 380, 36) + traceCircle(0, -20, 64);
  const liquid = traceRect(-15, -376, 30, 350, 15) + traceCircle(0, -20, 47);
  const scaleMarks = traceRepeated(
    14,
    (index) => `M${index % 3 === 0 ? 12 : 22} ${-360 + index * 20}H33`,
  );
  const gloss = 'M-6-360V-100M-32-30Q-28-52-12-56';
  return transformLayer({ x: 226, y: 506, rotationDeg: 9 }, [
    strokePath(glass, '#7A1420', 9),
    fillPath(glass, createGradient(['#FFFFFF', '#FFD3B0'], [0.2, 0], [1, 0])),
    fillPath(liquid, createGradient(['#FF5A3D', '#B80F2F'], [0.2, 0], [0.9, 0])),
    strokePath(scaleMarks, '#7A1420', 3),
    strokePath(gloss, '#FFFFFFAA', 6),
  ]);
}

function drawWiltedFlower(): Layer {
  const stem = 'M396 548C388 480 392 410 424 410Q448 412 446 446';
  const leaves = traceLeaf([392, 484], 46, 118) + traceLeaf([394, 500], 42, 56);
  const petals = traceRepeated(5, (index) => traceLeaf([446, 446], 38, 54 + index * 18, 11));
  return [
    strokePath(stem, '#4F3A14', 5),
    fillPath(petals, '#FFF0B8'),
    fillPath(leaves + traceCircle(446, 446, 9), '#4F3A14'),
  ];
}

export default function drawScorchingHeat(): CardArt {
  const sunCenter: Point = [250, 250];
  const traceFlames = (length: number, offsetDeg: number): string =>
    traceRepeated(18, (index) => {
      const formatFlamePoint = (fraction: number, skewDeg: number): string =>
        formatPoint(
          getPolarPoint(sunCenter, 140 + length * fraction, index * 20 + offsetDeg + skewDeg),
        );
      return `M${formatFlamePoint(0, -9)}C${formatFlamePoint(0.4, 4)} ${formatFlamePoint(0.6, -9)} ${formatFlamePoint(1, 2)}C${formatFlamePoint(0.6, -2)} ${formatFlamePoint(0.5, 14)} ${formatFlamePoint(0, 9)}Z`;
    });
  const heatShimmer = [40, 78, 116, 350, 474]
    .map((x) => `M${x} 446q-10-12 0-24t0-24t0-24`)
    .join('');
  return {
    background: [
      drawSky('#7A0F2B', '#D9361F', '#FF9A2E', '#FF9A2E'),
      fillPath(traceFlames(150, 10), '#FF7A1F88'),
      fillPath(traceFlames(92, 0), '#FFAE2E'),
      drawGlow({ x: 250, y: 250, radius: 340, color: '#FFD95A' }),
      fillCircle(...sunCenter, 146, createRadialGradient(['#FFFFF0', '#FFF3A8', '#FFD23D'])),
      drawRidge({ seed: 4, y: 456, height: 34, peakCount: 4, fill: '#D1521F' }),
      fillRect(0, 452, 500, 248, '#6B2014'),
      fillRect(0, 452, 500, 248, createGradient(['#FBB45A', '#C25A24', '#7A2A18'])),
      strokePath(traceMudCracks(432), '#6E2414CC', 2.4),
      strokePath(heatShimmer, createGradient(['#FFF6C400', '#FFF6C4CC']), 4),
      fillEllipse(226, 556, 84, 15, '#3A0F0F88'),
      drawWiltedFlower(),
    ],
    subject: drawThermometer(),
    silhouette: [fillPath(traceFlames(92, 0), '#FFFFFF'), drawThermometer()],
  };
}
