import { fadeLayer, strokePath, traceCircle } from '@/art/drawing';
import { drawGlowingPlanet, drawPlanet } from '@/art/layers/planets';

import type { Diagram } from '../diagram';
import { drawArrow, drawGuide, LIGHT_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';

export default function drawOppositionDiagram(): Diagram {
  return {
    layers: [
      drawSpace(22, '#3D1F5E'),
      strokePath(traceCircle(50, 190, 190), '#38BDF826', 56),
      strokePath(traceCircle(50, 190, 350), '#FF8A5C21', 56),
      strokePath(traceCircle(50, 190, 190) + traceCircle(50, 190, 350), '#FFFFFF59', 1.6),
      drawGuide('M50 190H400', LIGHT_COLOR),
      drawSolarDisc(50, 190, 44),
      fadeLayer(0.4, [
        drawEarth({ x: 190, y: 318, radius: 20, sunAngleDeg: 222 }),
        drawPlanet({ planet: 'mars', x: 388, y: 282, radius: 16, sunAngleDeg: 195 }),
      ]),
      drawEarth({ x: 240, y: 190, radius: 36, center: [80, 70] }),
      drawGlowingPlanet({ planet: 'mars', x: 400, y: 190, radius: 30, sunAngleDeg: 180 }),
      drawArrow('#7DD3FC', 11, [234, 142], [218, 78], [160, 36]),
      drawArrow('#FF9A5C', 11, [398, 150], [396, 130], [391, 108]),
    ],
    markers: [
      [254, 72],
      [152, 190],
      [460, 190],
      [298, 222],
    ],
  };
}
