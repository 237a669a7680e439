import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGrassBlades, drawScatteredLeaves } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

/** The origin is the middle of the seat; the ropes run along -y. */
function drawChildOnSwing(): Layer {
  const hair =
    'M-4-128C-16-148-56-144-58-114C-76-128-96-108-118-118C-106-90-74-88-56-104Q-50-88-36-88Q-34-116-4-128Z';
  const dress = 'M-40-82Q-22-90-10-78L6-32 50-26 46 2H-26Q-44-4-56 4Q-40-20-36-36Z';
  return transformLayer({ x: 226, y: 452, rotationDeg: -19, scale: 1.14 }, [
    strokePath('M16 4L22-340', '#8A5468', 3.5),
    strokePath('M34-10L62-8 96 20', '#C98064', 14),
    strokePath('M34-16L66-20 112-12M-26-96l4 16', '#F2B088', 14),
    strokePath('M114-10l8-14M97 23l14-8', '#35205A', 13),
    drawRimLitShape({
      pathData: dress,
      fill: createGradient(['#E89420', '#FFD95A'], [0, 0], [1, 0]),
      rimColor: '#FFF6D0',
      shadowOffset: [-2, 1],
    }),
    fillPath(traceCircle(-27, -112, 24) + traceCircle(-3, -112, 4), '#F2B088'),
    fillPath(hair, '#3A1A3A'),
    strokePath('M-13-119v2M-16-103q5 3 9 0', '#3A1A3A', 3),
    fillPath(traceRect(-36, 0, 78, 11, 4), '#4A2440'),
    strokePath('M0 4V-340', '#FFDDB8', 4),
    strokePath('M-26-70L-12-48 1-68', '#F2B088', 11),
  ]);
}

function drawOak(): Layer {
  const trunkAndLimb =
    'M0 710V0H44Q40 60 62 78Q150 76 300 30L304 42Q180 104 72 122Q42 200 46 400Q46 560 100 620L60 710Z';
  return [
    drawRimLitShape({
      pathData: trunkAndLimb,
      fill: '#24123A',
      rimColor: '#C2608A',
      shadowOffset: [-3, -2],
    }),
    drawScatteredLeaves({ seed: 3, count: 110, bounds: [-10, -10, 340, 80] }, 46, '#2E1C58'),
    drawScatteredLeaves({ seed: 8, count: 60, bounds: [-10, 30, 110, 150] }, 44, '#1C1240'),
  ];
}

export default function drawEveningVenus(): CardArt {
  return {
    background: [
      drawSky([0, '#3A2488'], [0.36, '#8A3CA4'], [0.62, '#EE6C9A'], [0.8, '#FFC29A']),
      drawGlowingPlanet({
        planet: 'venus',
        x: 372,
        y: 218,
        radius: 68,
        sunAngleDeg: 70,
        shadowColor: '#8A3C7A',
      }),
      drawHills({ seed: 21, y: 566, height: 60, fill: '#C05C94' }),
      drawHills({ seed: 22, y: 610, height: 60, peakCount: 2, fill: '#52246A' }),
    ],
    subject: drawChildOnSwing(),
    foreground: [
      drawOak(),
      drawGrassBlades({ seed: 2, count: 70, bounds: [0, 622, 500, 10], height: 70 }, '#24123A'),
      fillRect(0, 618, 500, 82, '#24123A'),
    ],
  };
}
