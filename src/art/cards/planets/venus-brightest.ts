import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawPlanet, type PlanetOptions } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const VENUS: PlanetOptions = { planet: 'venus', x: 186, y: 240, radius: 134, sunAngleDeg: 140 };

function drawLighthouse(): Layer {
  const tower = 'M366 340H414L430 540H350Z';
  return [
    fillPath(tower, '#FFF4E0'),
    clipLayer(tower, [
      fillPath(
        'M340 384l100-22v36l-100 22ZM340 456l100-22v36l-100 22ZM340 528l100-22v40H340Z',
        '#E0364A',
      ),
      fillRect(350, 340, 80, 200, createGradient(['#10164400', '#101644B3'], [0.2, 0], [1, 0])),
    ]),
    fillRect(372, 300, 36, 34, '#FFE88A'),
    fillPath(
      'M364 302Q370 282 388 278V264H392V278Q410 282 416 302ZM354 334H426L416 348H364ZM382 540V516a8 8 0 0 1 16 0V540Z' +
        traceRect(386, 416, 8, 14, 4),
      '#1A1A48',
    ),
    strokePath('M356 334V320H424V334M372 302v32M408 302v32M390 320v14', '#1A1A48', 2.5),
  ];
}

export default function drawVenusBrightest(): CardArt {
  const rocks = drawRimLitShape({
    pathData: 'M250 620L292 566 322 560 338 536H446L470 556 500 552V700H230Z',
    fill: '#0E1238',
    rimColor: '#B9A6B4',
    shadowOffset: [3, 2],
  });
  const nightSide = fillCircle(
    VENUS.x,
    VENUS.y,
    VENUS.radius,
    createGradient(['#3A2E6E40', '#0C1250BF'], [0.2, 0.8], [0.8, 0.2]),
  );
  const beam = fillPath(
    'M390 316L520 270V350Z',
    createGradient(['#FFF0A8CC', '#FFF0A81A'], [0, 0], [1, 0]),
  );
  return {
    background: [
      drawSky([0, '#060A30'], [0.5, '#1A2C80'], [0.66, '#4A5AB0'], [0.73, '#E8A08E']),
      drawStars({ seed: 74, count: 70 }),
      drawGlow({ x: 140, y: 290, radius: 240, color: '#FFF0BE', opacity: 0.95 }),
      drawPlanet(VENUS),
      nightSide,
      fillRect(0, 506, 500, 194, createGradient(['#5A5CA8', [0.4, '#141E60']])),
      drawWaterHighlights({ seed: 9, x: 144, y: 512, width: 190, height: 130, color: '#FFF3CC' }),
      beam,
    ],
    subject: [
      drawPlanet({ ...VENUS, litFraction: 0.27, shadowColor: '#141C6A' }),
      drawLighthouse(),
    ],
    foreground: [drawGlow({ x: 390, y: 316, radius: 60, color: '#FFF0A8', opacity: 0.9 }), rocks],
  };
}
