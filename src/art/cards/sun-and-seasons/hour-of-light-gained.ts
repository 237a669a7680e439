import {
  createGradient,
  createRadialGradient,
  fillPath,
  formatPoint,
  strokePath,
  traceArc,
  traceCircle,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawEyes } from '@/art/layers/eyes';
import { traceBlossoms } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawSparkles, traceRays } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const CLOCK_CENTER: Point = [170, 214];
const CLOCK_RADIUS = 118;
const SUNLIGHT = createRadialGradient(['#FFFDE0', '#FFE05E', '#FFB02E']);

/** The Sun as a clock face that lacks the sector of one hour. */
function drawSunClock(): Layer {
  const face = `${traceArc(CLOCK_CENTER, CLOCK_RADIUS, 90, 420)}L${formatPoint(CLOCK_CENTER)}Z`;
  const hourMarks = traceRadialTicks({
    center: CLOCK_CENTER,
    radius: 92,
    length: 14,
    count: 10,
    startDeg: 120,
    stepDeg: 30,
  });
  return [
    fillPath(face, SUNLIGHT, { stroke: '#FFFBE0', strokeWidth: 3 }),
    strokePath(hourMarks, '#E07A14', 5),
  ];
}

/** A barn swallow that carries the missing sector in its beak. */
function drawSwallow(): Layer {
  const body =
    'M-96-2L-80-10C-72-34-42-34-22-22C20-22 50-10 76-4L186-22 100 6 180 44 72 18C30 40-40 42-66 18L-80 6Z';
  const upperWing = 'M-26-18C-36-70 30-140 130-160C80-110 52-60 36-12Z';
  const lowerWing = 'M-22 10C-34 60 20 120 100 146C62 100 44 56 34 12Z';
  const beak = 'M-122-4L-78-12V8Z';
  const quills = 'M-4-40Q30-100 100-142M14-36Q40-86 78-116';
  const belly = 'M-50 8Q10-4 80 12L60 50H-60Z';
  const throat = 'M-90-16H-72L-72-2Q-52-2-48 8L-54 32H-90Z';
  return transformLayer({ x: 338, y: 396, rotationDeg: 14, scale: 0.86 }, [
    fillPath(lowerWing, '#17306E'),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#2A5AC2', '#14245E'], [0, 0], [1, 0]),
      rimColor: '#BFE9FF',
      shadowOffset: [1, 3],
      markings: [
        fillPath(belly, createGradient(['#FFFBF0', '#F0D6B8'])),
        fillPath(throat, '#E0502E'),
      ],
    }),
    drawRimLitShape({
      pathData: upperWing,
      fill: createGradient(['#14245E', '#2A5AC2']),
      rimColor: '#BFE9FF',
      shadowOffset: [3, 1],
    }),
    strokePath(quills, '#7FB0F580', 2.5),
    fillPath(beak, '#1A1830'),
    fillPath(traceCircle(-62, -12, 6.5), '#FFFFFF'),
    drawEyes([[-63, -12, 5]]),
  ]);
}

export default function drawHourOfLightGained(): CardArt {
  const sectorTip: Point = [182, 266];
  const missingSector = `${traceArc(sectorTip, CLOCK_RADIUS, 60, 90)}L${formatPoint(sectorTip)}Z`;
  const twigs =
    'M-10 560Q60 520 150 524M50 534Q70 490 60 456M510 110Q450 120 400 170M456 128l10 70';
  const blossoms: Circle[] = [
    [60, 456, 22],
    [34, 530, 24],
    [96, 516, 20],
    [150, 526, 23],
    [400, 170, 22],
    [452, 126, 24],
    [466, 198, 19],
  ];
  return {
    background: [
      drawSky('#1494A8', [0.45, '#7FDBC9'], [0.78, '#F0FAC9']),
      fillPath(traceRays(CLOCK_CENTER, 640, 12), '#FFFFFF1F'),
      drawGlow({ x: 170, y: 214, radius: 250, color: '#FFF6B8', opacity: 0.8 }),
      drawHills({ seed: 2, y: 570, height: 60, fill: '#A8DB9A' }),
      drawHills({ seed: 5, y: 610, height: 40, fill: createGradient(['#5FB864', '#1C6048']) }),
      strokePath(twigs, '#6B3F3A', 7),
      fillPath(traceBlossoms(blossoms), '#FFE0EB', { stroke: '#F58FB0', strokeWidth: 1.5 }),
      fillPath(traceBlossoms(blossoms, 5, 0.35), '#E8407F'),
    ],
    subject: [
      drawSunClock(),
      fillPath(missingSector, createGradient(['#FFFDE0', '#FFD03D', '#FFA01F']), {
        stroke: '#FFFFFF',
        strokeWidth: 3,
      }),
      drawSwallow(),
    ],
    foreground: drawSparkles([
      [160, 366, 11],
      [262, 338, 9],
    ]),
  };
}
