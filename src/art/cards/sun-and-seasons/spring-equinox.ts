import {
  createAbsoluteGradient,
  createGradient,
  fillPath,
  fillRect,
  type Layer,
} from '@/art/drawing';
import { drawBee } from '@/art/layers/bee';
import { drawCrocus } from '@/art/layers/crocus';
import { drawMoon } from '@/art/layers/moon';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawSky, drawStars, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawDayAndNightSky(): Layer {
  const nightHalf = fillRect(
    0,
    0,
    290,
    700,
    createGradient(
      [
        [0, '#1B2260'],
        [0.72, '#3A3F9A'],
        [0.86, '#D59BD0CC'],
        [1, '#FFD9C200'],
      ],
      [0, 0],
      [1, 0],
    ),
  );
  return [
    drawSky('#4DB8F0', '#C6F0F5', '#FFF6CC'),
    drawSun({ x: 400, y: 140, radius: 40 }),
    nightHalf,
    drawStars({ seed: 4, count: 60, bounds: [0, 0, 220, 440] }),
    drawMoon({ x: 92, y: 140, radius: 40, phaseDeg: 90 }),
  ];
}

export default function drawSpringEquinox(): CardArt {
  const meadow = [
    drawHills({
      seed: 3,
      y: 480,
      height: 80,
      peakCount: 2,
      fill: createAbsoluteGradient(['#35528F', '#A9DDA6'], [120, 0], [380, 0]),
    }),
    drawHills({
      seed: 8,
      y: 530,
      height: 60,
      peakCount: 2,
      fill: createAbsoluteGradient(['#1F4A66', '#5CC072'], [120, 0], [380, 0]),
    }),
  ];
  const leaves = drawGrassBlades(
    { seed: 6, count: 18, bounds: [150, 575, 190, 6], height: 190 },
    createGradient(['#8FE07A', '#14683F']),
  );
  const meltingSnow = fillPath(
    'M0 560Q70 530 140 566T290 578T420 552Q470 540 500 556V700H0Z',
    createGradient(['#FFFFFF', '#8EA5E0'], [0, 0], [0, 0.7]),
  );
  return {
    background: [drawDayAndNightSky(), meadow],
    subject: [
      leaves,
      drawCrocus({ x: 136, y: 486, scale: 0.56, rotationDeg: -26 }, '#E6DEFF', '#6F63D2'),
      drawCrocus({ x: 366, y: 486, scale: 0.58, rotationDeg: 24 }, '#FFF3A3', '#F08C0C'),
      drawCrocus({ x: 250, y: 398, scale: 1.06 }, '#F0CCFF', '#7A24CC'),
    ],
    foreground: [meltingSnow, drawBee({ x: 416, y: 266, scale: 0.9, rotationDeg: -14 })],
  };
}
