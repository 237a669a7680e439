import {
  createRadialGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { traceArmStars, traceSpiralArms, type SpiralArm } from '@/art/layers/spirals';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const ARMS = [0, 120, 240].map((startDeg): SpiralArm => ({
  startDeg,
  sweepDeg: 400,
  innerRadius: 84,
  outerRadius: 262,
  axisRatio: 0.32,
}));

function drawTiltedGalaxy(): Layer {
  const dustLanes = ARMS.map((arm) => ({ ...arm, startDeg: arm.startDeg + 44 }));
  return transformLayer({ x: 254, y: 246, rotationDeg: -33 }, [
    fillEllipse(
      0,
      0,
      310,
      112,
      createRadialGradient(['#FFE0C0', [0.35, '#D88CC8CC'], [0.7, '#6C54D066'], '#3C34A000']),
    ),
    fillPath(traceSpiralArms(ARMS, 52), '#B4A8FF33'),
    fillPath(
      traceSpiralArms(ARMS, 24),
      createRadialGradient(['#FFF0DC', '#F5C8F0BB', '#8CB4FF99']),
    ),
    fillPath(traceSpiralArms(dustLanes, 13), '#34164E99'),
    strokePath(traceArmStars(ARMS, { seed: 3, count: 320, spread: 44 }), '#FFFFFFCC', 1.7),
    drawGlow({ x: 0, y: 0, radius: 150, radiusY: 74, color: '#FFE6B0', opacity: 1 }),
    fillEllipse(
      0,
      0,
      64,
      32,
      createRadialGradient([
        [0.25, '#FFFFFF'],
        [1, '#FFF4D000'],
      ]),
    ),
  ]);
}

function drawSatelliteGalaxies(): Layer {
  return [
    drawGlow({ x: 150, y: 164, radius: 22, radiusY: 36, color: '#FFE6DC', opacity: 0.95 }),
    drawGlow({ x: 318, y: 318, radius: 19, color: '#FFF4E0', opacity: 1 }),
  ];
}

function drawStargazer(): Layer {
  return [
    strokePath('M356 486L334 540M356 486L378 538M356 486V540', '#0A0C24', 4),
    transformLayer(
      { x: 356, y: 478, rotationDeg: 52 },
      drawRimLitShape({
        pathData:
          traceRect(-52, -9, 72, 18, 2) +
          traceRect(-62, -12, 20, 24, 2) +
          traceRect(12, -20, 7, 14),
        fill: '#3A3C7C',
        rimColor: '#F0DCFF',
        shadowOffset: [3, 3],
      }),
    ),
    drawPerson({
      x: 408,
      y: 540,
      height: 84,
      pose: 'pointing',
      color: '#0A0C24',
      coatColor: '#F0604A',
      isMirrored: true,
    }),
  ];
}

export default function drawAndromedaGalaxy(): CardArt {
  return {
    background: [
      drawSky([0, '#0A0624'], [0.45, '#221656'], [0.64, '#2C4C84'], [0.76, '#58A8A8']),
      drawStars({ seed: 67, count: 110 }),
      drawSparkles([
        [70, 120, 10],
        [440, 320, 8],
      ]),
      drawRidge({ seed: 5, y: 536, height: 60, fill: '#24386C' }),
      drawPines({ seed: 4, fromX: 0, toX: 220, y: 580, height: 96, count: 9, fill: '#121A44' }),
      drawSatelliteGalaxies(),
    ],
    subject: [drawTiltedGalaxy(), drawStargazer()],
    foreground: fillPath('M0 572Q160 576 290 544Q400 524 500 546V700H0Z', '#0A0C24'),
  };
}
