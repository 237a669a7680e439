import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawEyes } from '@/art/layers/eyes';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawDots } from '@/art/layers/particles';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawRippleRings, drawSplashCrown, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawDolphin(transform: Transform, backColor: Color): Layer {
  const body =
    'M150 14Q152 24 134 24C100 28 80 26 52 24C0 20-60 26-110 66Q-106 92-122 112Q-128 92-132 80Q-148 78-168 82Q-154 58-128 52C-104 4-66-30-22-42Q-26-66-46-82Q0-78 26-50C76-52 116-34 124-2Q140 4 150 14Z';
  const belly = 'M152 16Q110 12 92 4C30-14-60 0-120 62L-60 70 150 40Z';
  const flipper = 'M58 10Q50 52 10 62Q26 38 26 12Z';
  const mouth = 'M146 17Q118 16 100 6';
  return transformLayer(transform, [
    drawRimLitShape({
      pathData: body,
      fill: createGradient([backColor, '#2A54A0']),
      rimColor: '#E6FBFF',
      shadowOffset: [-1, 4],
      markings: fillPath(belly, '#E3F3FF'),
    }),
    fillPath(flipper, '#2F5FA8'),
    strokePath(mouth, '#1C3470', 2.4),
    drawEyes([[90, -6, 5.5]]),
  ]);
}

export default function drawPlanetConjunction(): CardArt {
  return {
    background: [
      drawSky('#140F45', [0.35, '#45308F'], [0.58, '#C25AA3'], [0.7, '#FFB08A']),
      drawStars({ seed: 61, count: 70, bounds: [0, 0, 500, 320] }),
      drawGlowingPlanet({ planet: 'jupiter', x: 322, y: 160, radius: 70, sunAngleDeg: 100 }),
      drawGlowingPlanet({ planet: 'venus', x: 176, y: 184, radius: 54, sunAngleDeg: 90 }),
      fillRect(0, 486, 500, 214, createGradient(['#B86AB0', [0.25, '#34449E'], '#0B1445'])),
      drawWaterHighlights({ seed: 5, x: 250, y: 494, width: 150, height: 110, color: '#FFE2C2B3' }),
      drawRippleRings(
        [
          [84, 560, 90],
          [416, 560, 90],
        ],
        '#CFE9FF80',
      ),
    ],
    subject: [
      drawDolphin({ x: 122, y: 396, rotationDeg: -42, scale: 0.98 }, '#7FD0F5'),
      drawDolphin({ x: 378, y: 396, rotationDeg: 42, scale: 0.98, isMirrored: true }, '#A8B8FF'),
    ],
    foreground: drawMirroredPair(250, [
      drawSplashCrown({ x: 170, y: 568, scale: 1.1 }, createGradient(['#FFFFFF', '#9FD0F5'])),
      drawDots({ seed: 4, count: 14, bounds: [70, 450, 70, 90], color: '#E6F6FF', maxRadius: 3.4 }),
    ]),
  };
}
