import { fillRect, strokePath, type Layer } from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawGlowingPlanet, drawPlanet } from '@/art/layers/planets';
import { drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, LIGHT_COLOR, MOTION_COLOR } from '../parts/arrows';
import { drawBackdrop, drawGround } from '../parts/backdrops';
import { drawEarth } from '../parts/bodies';

function drawSideView(): Layer {
  return [
    fillRect(0, 254, 500, 86, '#0A0F30'),
    drawStars({ seed: 9, count: 24, bounds: [0, 258, 500, 80] }),
    strokePath('M0 254H500', '#FFFFFF', 2),
    drawGuide('M70 298L440 290', LIGHT_COLOR),
    drawEarth({ x: 44, y: 298, radius: 26 }),
    drawMoon({ x: 112, y: 308, radius: 9 }),
    drawPlanet({ planet: 'jupiter', x: 452, y: 296, radius: 30, sunAngleDeg: 180 }),
  ];
}

export default function drawConjunctionDiagram(): Diagram {
  return {
    layers: [
      drawBackdrop('#0F1650', [0.42, '#45399E'], [0.7, '#F08F85']),
      drawStars({ seed: 6, count: 50, bounds: [0, 0, 500, 170] }),
      strokePath('M-10 170Q230-40 510 200', '#FFFFFF14', 44),
      drawGuide('M-10 170Q230-40 510 200'),
      drawSparkles(
        [
          [112, 62, 5],
          [122, 56, 4],
          [126, 66, 5],
          [135, 58, 4],
          [102, 64, 4],
          [134, 49, 3],
        ],
        '#BFE3FF',
      ),
      drawGlowingPlanet({ planet: 'mars', x: 62, y: 118, radius: 11 }),
      drawGlowingPlanet({ planet: 'jupiter', x: 216, y: 70, radius: 14 }),
      drawGlowingPlanet({ planet: 'saturn', x: 356, y: 100, radius: 10 }),
      drawGlowingPlanet({ planet: 'venus', x: 448, y: 152, radius: 11 }),
      drawMoon({ x: 262, y: 84, radius: 25, phaseDeg: 84, rotationDeg: 12 }),
      drawArrow(MOTION_COLOR, 5, [284, 126], [250, 116], [208, 120]),
      drawHills({ seed: 5, y: 238, height: 44, fill: '#4A3580' }),
      drawGround(['#211A52', '#15113A'], [0, 238], [250, 230], [500, 244]),
      drawPines({ seed: 2, fromX: 10, toX: 130, y: 244, height: 58, count: 5, fill: '#211A52' }),
      drawPerson({ x: 200, y: 238, height: 54, pose: 'pointing', color: '#15113A' }),
      drawSideView(),
    ],
    markers: [
      [134, 104],
      [244, 32],
      [270, 296],
      [412, 86],
    ],
  };
}
