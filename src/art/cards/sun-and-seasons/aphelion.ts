import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawSparkles, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const SUN: Point = [420, 130];

/** The Earth drifts along the slowest part of its orbit in a deckchair. */
function drawEarthInDeckchair(): Layer {
  const frame = 'M-150-136L-84 60-10 152M-130 152L158 66M-128-70L-160 150';
  const farLegs = 'M104 76L128 146M-50 60L30 140';
  const canvas = 'M-142-130C-130 30-40 140 150 66';
  const sunglasses = 'M-34-40H98Q98 4 68 2Q44 0 38-26Q30 2 2 2Q-30 0-34-40Z';
  const templeAndSmile = 'M-32-34L-94-28M12 34q26 22 52-2';
  const hatCrown = 'M-62-78C-62-150 62-150 62-78Z';
  const hatBand = 'M-58-90Q0-78 58-90';
  return transformLayer({ x: 226, y: 400, scale: 1.1 }, [
    strokePath(farLegs, '#8A5430', 11),
    transformLayer({ x: 4, y: -22, rotationDeg: -20 }, [
      drawGlobe({ x: 0, y: 0, radius: 104, center: [-48, 16], lightAngleDeg: 330 }),
      fillPath(sunglasses, createGradient(['#14143A', '#5A2F80'])),
      strokePath(templeAndSmile, '#14143A', 6),
      drawSparkles([
        [14, -24, 10],
        [78, -24, 10],
      ]),
      fillEllipse(0, -76, 122, 18, '#E8B05E'),
      fillPath(hatCrown, createGradient(['#D99A4A', '#FFE9A8'], [0, 0], [1, 0])),
      strokePath(hatBand, '#F0455A', 14),
    ]),
    strokePath(canvas, '#FFF6E6', 24),
    strokePath(canvas, '#F0455A', 24, { dashPattern: [22, 22], lineCap: 'butt' }),
    strokePath(frame, createGradient(['#F5C988', '#B8783F']), 13),
  ]);
}

export default function drawAphelion(): CardArt {
  const orbit = 'M470 84C380 20-40 330 20 540C80 720 580 170 470 84Z';
  return {
    background: [
      drawSky('#04142E', '#0B4460', '#0A1C44'),
      drawGlow({ x: 60, y: 200, radius: 240, color: '#1FB0A8', opacity: 0.45 }),
      drawGlow({ x: 450, y: 480, radius: 220, color: '#6A45D1', opacity: 0.55 }),
      drawStars({ seed: 23, count: 130, bounds: [0, 0, 500, 620] }),
      strokePath(orbit, '#9FE9F5B3', 3.5, { dashPattern: [1, 12] }),
    ],
    subject: [
      drawSun({ x: SUN[0], y: SUN[1], radius: 20 }),
      strokePath(
        traceRadialTicks({ center: SUN, radius: 29, length: 10, count: 12 }),
        '#FFE9A0',
        4,
      ),
      drawEarthInDeckchair(),
    ],
  };
}
