import { fillCircle, fillEllipse, strokePath, traceCircle, type Point } from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGlow, drawStars } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, LIGHT_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

const SUN_CENTER: Point = [30, 120];

export default function drawPlanetsDiagram(): Diagram {
  const orbits = [150, 216, 320, 420].map((radius) => traceCircle(...SUN_CENTER, radius));
  const duskView = [
    drawStars({ seed: 5, count: 18, bounds: [-60, -60, 120, 70] }),
    drawGlow({ x: 22, y: -24, radius: 22, color: '#FFF1CC', opacity: 1 }),
    fillCircle(22, -24, 4.5, '#FFFBEB'),
    fillEllipse(0, 64, 90, 24, '#14123A'),
    drawPerson({ x: -16, y: 44, height: 48, pose: 'pointing', color: '#14123A' }),
  ];
  return {
    layers: [
      drawSpace(18, '#27236E'),
      strokePath(orbits.join(''), '#FFFFFF40', 1.6),
      drawSolarDisc(...SUN_CENTER, 46),
      drawEarth({ x: 128, y: 234, radius: 28, sunAngleDeg: 229 }),
      drawGlowingPlanet({ planet: 'mars', x: 206, y: 246, radius: 18 }),
      drawGlowingPlanet({ planet: 'jupiter', x: 348, y: 110, radius: 42, sunAngleDeg: 180 }),
      drawGlowingPlanet({ planet: 'saturn', x: 442, y: 46, radius: 21, sunAngleDeg: 170 }),
      drawRay(LIGHT_COLOR, 7, [88, 114], [286, 104]),
      drawRay('#FFF1DC', 3.5, [300, 130], [168, 212]),
      drawArrow('#A5B4FC', 6, [288, 310], [322, 262], [337, 208]),
      drawArrow('#A5B4FC', 5, [448, 160], [451, 130], [449, 100]),
      drawCloseUp(
        { x: 426, y: 266, radius: 58, backdrop: ['#141C5C', '#5B4FB0', '#F59A7A'] },
        duskView,
      ),
    ],
    markers: [
      [146, 76],
      [258, 188],
      [280, 268],
      [386, 208],
    ],
  };
}
