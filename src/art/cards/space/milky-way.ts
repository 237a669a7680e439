import {
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceEllipse,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawMapPin } from '@/art/layers/mapPin';
import { drawGlow, drawSky, drawStars, drawSun } from '@/art/layers/sky';
import { traceArmStars, traceSpiralArms, type SpiralArm } from '@/art/layers/spirals';

import type { CardArt } from '../cardArt';

const PLACEMENT: Transform = { x: 250, y: 316, rotationDeg: -50 };
const MAJOR_ARMS = [0, 180].map((startDeg): SpiralArm => ({
  startDeg,
  sweepDeg: 370,
  innerRadius: 56,
  outerRadius: 250,
  axisRatio: 0.92,
}));
const MINOR_ARMS = [100, 280].map((startDeg): SpiralArm => ({
  startDeg,
  sweepDeg: 340,
  innerRadius: 60,
  outerRadius: 232,
  axisRatio: 0.92,
}));
const ARMS = [...MAJOR_ARMS, ...MINOR_ARMS];
const SUN_POSITION: Point = [268, 446];

function drawBarredSpiral(): Layer {
  const dustLanes = ARMS.map((arm) => ({ ...arm, startDeg: arm.startDeg + 16 }));
  return [
    drawGlow({ x: 0, y: 0, radius: 330, color: '#4C6CF0', opacity: 1 }),
    fillPath(traceSpiralArms(ARMS, 58), '#6C8CFF2A'),
    fillPath(traceSpiralArms(ARMS, 34), '#8CB4FF44'),
    fillPath(
      traceSpiralArms(MAJOR_ARMS, 22) + traceSpiralArms(MINOR_ARMS, 11),
      createRadialGradient(['#FFF0D0', '#C8DCFFCC', '#6CA8FF99']),
    ),
    fillPath(traceSpiralArms(dustLanes, 6), '#2A185488'),
    strokePath(traceArmStars(ARMS, { seed: 2, count: 420, spread: 28 }), '#FFFFFFCC', 1.8),
    strokePath(traceArmStars(ARMS, { seed: 5, count: 50, spread: 12 }), '#FF8AC8DD', 4.6),
    drawGlow({ x: 0, y: 0, radius: 140, radiusY: 110, color: '#FFC878', opacity: 1 }),
    fillEllipse(0, 0, 90, 38, createRadialGradient(['#FFFFFF', [0.45, '#FFF0C0EE'], '#FFD89000'])),
  ];
}

export default function drawMilkyWay(): CardArt {
  const pin = drawMapPin({ x: SUN_POSITION[0], y: SUN_POSITION[1] - 5, scale: 1.05 });
  return {
    background: [
      drawSky('#050720', '#0E1240', '#050720'),
      drawStars({ seed: 65, count: 50, bounds: [0, 0, 500, 640] }),
    ],
    subject: transformLayer(PLACEMENT, drawBarredSpiral()),
    foreground: [
      strokePath(traceEllipse(...SUN_POSITION, 20, 10), '#FFE680', 2),
      drawSun({ x: SUN_POSITION[0], y: SUN_POSITION[1], radius: 4 }),
      pin,
    ],
    silhouette: transformLayer(PLACEMENT, [
      fillPath(traceSpiralArms(ARMS, 26), '#000000'),
      fillEllipse(0, 0, 76, 52, '#000000'),
    ]),
  };
}
