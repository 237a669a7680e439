import {
  createGradient,
  fillPath,
  fillRect,
  setAlpha,
  strokePath,
  type Circle,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGlow, drawSparkles } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { Diagram } from '../diagram';
import { drawRay } from '../parts/arrows';
import { drawGround, drawSpace } from '../parts/backdrops';

const WARM_POCKETS: Circle[] = [
  [120, 150, 44],
  [236, 196, 40],
  [40, 214, 42],
  [420, 160, 46],
  [330, 232, 34],
];
const COLD_POCKETS: Circle[] = [
  [214, 140, 42],
  [146, 204, 42],
  [316, 168, 40],
  [26, 150, 36],
  [452, 222, 44],
];

function drawAirPockets(pockets: Circle[], color: Color): Layer {
  const outlines = pockets.map(([x, y, radius]) =>
    traceRoundedOutline({ seed: x, x, y, radius: radius * 1.15, radiusY: radius * 0.66 }),
  );
  return fillPath(outlines.join(''), setAlpha(color, 0.26), {
    stroke: setAlpha(color, 0.55),
    strokeWidth: 1.5,
  });
}

export default function drawTwinklingStarsDiagram(): Diagram {
  return {
    layers: [
      drawSpace(6, '#2B2F80'),
      fillRect(0, 96, 500, 244, createGradient(['#3B6FD600', [0.2, '#3B6FD659'], '#7C6FD6'])),
      drawAirPockets(WARM_POCKETS, '#FF9A5C'),
      drawAirPockets(COLD_POCKETS, '#7DD3FC'),
      drawRidge({ seed: 5, y: 312, height: 50, fill: '#2D2C6E' }),
      drawGround(['#191A47', '#0E1030'], [0, 334], [250, 306], [500, 334]),
      drawPines({ seed: 4, fromX: 0, toX: 110, y: 336, height: 76, count: 4, fill: '#0E1030' }),
      fillPath('M392 46L424 60L272 258L264 254Z', '#FFD9A04D'),
      strokePath(
        'M392 48L338 140L322 156L304 196L268 252M408 54L344 142L332 172L304 202L268 252M422 60L360 144L334 168L316 200L268 252',
        '#FFD9A0',
        1.6,
      ),
      drawGlowingPlanet({ planet: 'jupiter', x: 410, y: 48, radius: 18 }),
      drawGlow({ x: 70, y: 36, radius: 50, color: '#BFDBFE', opacity: 0.9 }),
      drawSparkles([[70, 36, 24]]),
      drawRay(
        '#FFFFFF',
        3,
        [70, 36],
        [142, 130],
        [146, 164],
        [184, 176],
        [178, 208],
        [220, 214],
        [232, 246],
      ),
      drawExplorerChild({
        x: 250,
        y: 330,
        scale: 0.38,
        isMirrored: true,
        coatColor: '#F59E0B',
        hatColor: '#EF4444',
      }),
      drawSparkles([
        [208, 254, 9],
        [218, 274, 5],
      ]),
    ],
    markers: [
      [138, 66],
      [98, 180],
      [172, 272],
      [420, 112],
    ],
  };
}
