import {
  clipLayer,
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRepeated,
  traceScattered,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const SUN: Circle = [196, 262, 164];
const SUN_CENTER: Point = [SUN[0], SUN[1]];

function traceProminence(angleDeg: number, height: number, spanDeg: number): string {
  const formatLimbPoint = (altitude: number, offsetDeg: number): string =>
    formatPoint(getPolarPoint(SUN_CENTER, SUN[2] + altitude, angleDeg + offsetDeg));
  return `M${formatLimbPoint(-4, -spanDeg)}C${formatLimbPoint(height, -spanDeg * 1.7)} ${formatLimbPoint(height, spanDeg * 1.7)} ${formatLimbPoint(-4, spanDeg)}`;
}

function drawNearSun(): Layer {
  const getRandom = createRandomGenerator(4);
  const spicules = traceRepeated(48, (index) =>
    traceLeaf(getPolarPoint(SUN_CENTER, 140, index * 7.5), getRandom(36, 58), index * 7.5 + 14, 20),
  );
  const prominences = traceRepeated(
    5,
    (index) =>
      traceProminence(-28 + index * 1.5, 56 + index * 20, 4 + index * 1.6) +
      traceProminence(106 - index, 40 + index * 12, 3 + index) +
      traceProminence(14 + index, 36 + index * 8, 2 + index),
  );
  const granules = traceScattered(
    { seed: 3, count: 130, bounds: [30, 96, 332, 332] },
    (x, y, getSize) => traceCircle(x, y, getSize(3, 12)),
  );
  const sunspots =
    traceEllipse(262, 216, 10, 8) + traceEllipse(286, 230, 4, 4) + traceEllipse(122, 318, 7, 6);
  return [
    strokePath(prominences, '#FF5A2A59', 13),
    strokePath(prominences, '#FF9A32', 2.6),
    fillPath(spicules, '#FF7A1F'),
    fillCircle(
      ...SUN,
      createRadialGradient([
        [0, '#FFFDE8'],
        [0.5, '#FFE566'],
        [0.88, '#FFB321'],
        [1, '#FF9214'],
      ]),
    ),
    clipLayer(traceCircle(...SUN), fillPath(granules, '#FFFBD947')),
    fillPath(sunspots, '#9A3412', { stroke: '#F08A1C', strokeWidth: 5 }),
  ];
}

export default function drawPerihelion(): CardArt {
  const orbit = strokePath('M-20 520C140 590 330 540 420 430S500 200 470 60', '#FFE2B8B3', 3, {
    dashPattern: [1, 11],
  });
  const motionTrail = fillPath(
    'M40 540Q230 540 348 428L412 510Q250 590 40 540Z',
    createGradient(['#7DD3FC00', '#A5E4FFB3'], [0, 0], [1, 0]),
  );
  return {
    background: [
      drawSky('#4A0F2E', '#5E1230', '#1C0A2A'),
      drawStars({ seed: 21, count: 70, bounds: [0, 0, 500, 640] }),
      drawGlow({ x: 196, y: 262, radius: 420, color: '#FF4D1F', opacity: 1 }),
      fillPath(traceRays(SUN_CENTER, 400, 24), createRadialGradient(['#FFB02E80', '#FFB02E00'])),
      orbit,
      motionTrail,
    ],
    subject: [
      drawNearSun(),
      drawGlobe({ x: 384, y: 468, radius: 56, center: [20, -15], lightAngleDeg: 228 }),
    ],
  };
}
