import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawSparkles } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

/** One leg of a pair of dividers, with the hinge at the origin and the tip along +y. */
function drawDividerLeg(rotationDeg: number): Layer {
  return transformLayer({ rotationDeg }, [
    fillPath('M-5 220H5L0 290Z', '#F1F5F9'),
    fillPath(
      'M-14 0H14L8 226H-8Z' + traceRect(-13, 206, 26, 26, 5),
      createGradient(['#FFF0B4', '#E8AC3A', '#96561C'], [0, 0], [1, 0]),
    ),
    fillPath(traceCircle(0, 219, 5) + traceCircle(0, 130, 6), '#5A3418'),
  ]);
}

function drawDividers(): Layer {
  const scaleTicks = traceRepeated(17, (index) =>
    traceLine(
      getPolarPoint([0, 0], index % 4 === 0 ? 124 : 131, 50 + index * 5),
      getPolarPoint([0, 0], 139, 50 + index * 5),
    ),
  );
  return transformLayer({ x: 178, y: 164, rotationDeg: -20 }, [
    strokePath(traceArc([0, 0], 130, 46, 134), '#F3D68E', 22, { lineCap: 'butt' }),
    strokePath(scaleTicks, '#6A3E1A', 1.8),
    drawDividerLeg(28),
    drawDividerLeg(-28),
    fillPath(
      traceRect(-8, -72, 16, 50, 6) + traceCircle(0, 0, 31),
      createGradient(['#FFF0B4', '#C9822A'], [0, 1], [1, 0]),
    ),
    fillPath(traceCircle(0, 0, 14) + 'M-8-6L8 6', '#E2E8F0', { stroke: '#6A3E1A', strokeWidth: 3 }),
  ]);
}

export default function drawMercuryElongation(): CardArt {
  const chartGrid = traceRepeated(18, (index) => `M${index * 40 + 10} 0V700M0 ${index * 40}H500`);
  const chartCircles = traceRepeated(4, (index) => traceCircle(132, 510, 130 + index * 110));
  return {
    background: [
      drawSky('#0E2E6A', '#1650A0', '#0C2458'),
      strokePath(chartGrid, '#93C5FD26', 1.2),
      strokePath(chartCircles, '#BFDBFE40', 1.5),
      drawSparkles(
        [
          [410, 120, 12],
          [330, 160, 6],
          [50, 280, 8],
          [450, 240, 7],
          [370, 520, 7],
        ],
        '#DBEAFE',
      ),
      strokePath(traceCircle(132, 510, 300), '#FFFFFFCC', 3, { dashPattern: [1, 11] }),
      drawGlow({ x: 132, y: 510, radius: 240, color: '#FFB84A', opacity: 0.95 }),
    ],
    subject: [
      fillPath(
        traceRepeated(18, (index) =>
          traceLeaf([132, 500], index % 2 === 0 ? 100 : 86, index * 20, 30),
        ),
        '#FFAE2E',
      ),
      fillCircle(132, 500, 64, createRadialGradient(['#FFFEF0', '#FFF0A0', '#FFD23F'])),
      drawGlowingPlanet({
        planet: 'mercury',
        x: 408,
        y: 394,
        radius: 70,
        sunAngleDeg: 159,
        litFraction: 0.56,
        shadowColor: '#060C2A',
      }),
      drawDividers(),
    ],
  };
}
