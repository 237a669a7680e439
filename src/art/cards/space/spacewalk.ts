import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawOrbitalClouds } from '@/art/layers/clouds';
import { drawGlobe } from '@/art/layers/globe';
import { drawSky, drawStars, drawSun } from '@/art/layers/sky';
import { drawSpacesuit } from '@/art/layers/spacesuit';

import type { CardArt } from '../cardArt';

function drawAirlock(): Layer {
  return transformLayer({ x: 20, y: 590, rotationDeg: 32 }, [
    fillPath(traceRect(-160, -56, 340, 170, 26), createGradient(['#F5F7FF', '#7F8AB8', '#262C5A'])),
    strokePath('M-60-56V110M30-56V110M120-56V110', '#4A548A80', 3),
    strokePath('M-40-56v-18H16v18M50-56v-18h56v18', '#FFC53D', 6),
    fillCircle(76, -8, 22, '#1B2A66'),
    strokePath(traceCircle(76, -8, 22), '#DDE3F5', 5),
  ]);
}

export default function drawSpacewalk(): CardArt {
  const clouds = drawOrbitalClouds({ seed: 7, count: 16, bounds: [200, 60, 300, 540] }, -32);
  const earth = drawGlobe({
    x: 590,
    y: 270,
    radius: 370,
    center: [-20, 5],
    lightAngleDeg: 190,
    overlay: clouds,
  });
  const tether = strokePath('M226 350C120 400 40 330 70 420S130 470 56 520', '#FFD98A', 5);
  const astronaut = drawSpacesuit({
    x: 244,
    y: 296,
    rotationDeg: -20,
    scale: 1.4,
    arms: [
      [
        [-76, -36],
        [-90, -82],
      ],
      [
        [74, -6],
        [112, -18],
      ],
    ],
    legs: [
      [
        [-38, 92],
        [-26, 142],
      ],
      [
        [42, 84],
        [40, 134],
      ],
    ],
    reflectionColor: '#3FA8F0',
  });

  return {
    background: [
      drawSky('#05061F', '#161450', '#070826'),
      drawStars({ seed: 33, count: 110 }),
      drawSun({ x: 50, y: 110, radius: 14, glowColor: '#FFFFFF' }),
      earth,
      drawAirlock(),
    ],
    subject: [tether, astronaut],
  };
}
