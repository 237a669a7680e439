import { createGradient, fillPath, transformLayer, type Layer } from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawGlow } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawRay, LIGHT_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';

function drawEarthlitMoon(x: number, y: number, radius: number, phaseDeg: number): Layer {
  return [
    drawMoon({
      x,
      y,
      radius,
      highlightColor: '#7C95CF',
      limbColor: '#566CA8',
      mariaColor: '#1F2B5E',
    }),
    drawMoon({ x, y, radius, phaseDeg, shadowColor: '#566CA800' }),
  ];
}

export default function drawEarthshineDiagram(): Diagram {
  const clouds = fillPath(
    traceCloud(358, 216, 44) +
      traceCloud(356, 258, 42) +
      traceCloud(386, 184, 32) +
      traceCloud(384, 292, 34),
    createGradient(['#FFFFFF', '#D5E6FA']),
  );
  return {
    layers: [
      drawSpace(11, '#1F2C78'),
      drawSolarDisc(-4, 250, 62),
      drawEarth({ x: 408, y: 232, radius: 78, center: [20, 15] }),
      clouds,
      drawGlow({ x: 166, y: 86, radius: 84, color: '#8FB5FF', opacity: 0.4 }),
      drawEarthlitMoon(150, 80, 40, 270),
      drawRay(LIGHT_COLOR, 12, [80, 250], [304, 250]),
      drawRay('#8FDCFF', 7, [326, 204], [196, 118]),
      drawRay('#DCE6FF', 2.5, [198, 84], [402, 146]),
      drawPerson({
        x: 422,
        y: 157,
        height: 32,
        color: '#FFFFFF',
        pose: 'pointing',
        isMirrored: true,
      }),
      drawCloseUp(
        { x: 420, y: 60, radius: 48, backdrop: ['#141C5C', '#7A559E'] },
        transformLayer({ rotationDeg: 35 }, drawEarthlitMoon(0, 0, 32, 46)),
      ),
    ],
    markers: [
      [200, 286],
      [236, 180],
      [346, 78],
    ],
  };
}
