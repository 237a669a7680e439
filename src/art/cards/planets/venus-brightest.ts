import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawPlanet, type PlanetOptions } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars, traceRays } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const VENUS: PlanetOptions = {
  planet: 'venus',
  x: 322,
  y: 196,
  radius: 116,
  sunAngleDeg: 135,
  litFraction: 0.27,
  shadowColor: '#1A1A5E',
};

/** The pilot wears sunglasses against the glare of Venus. */
function drawAlien(): Layer {
  const headAndShoulders = 'M-22-14Q-20-34-9-38C-44-52-40-98 0-98S44-52 9-38Q20-34 22-14Z';
  const antennae = 'M-14-94l-8-14M14-94l8-14';
  const sunglasses = 'M-33-77H35Q34-56 19-57Q6-58 3-70Q-2-57-15-57Q-30-57-33-77Z';
  const smile = 'M-6-50q9 7 17-1';
  return [
    strokePath(
      antennae +
        traceCircles([
          [-23, -110, 2],
          [23, -110, 2],
        ]),
      '#B8F56A',
      4,
    ),
    fillPath(headAndShoulders, createGradient(['#3FB86A', '#C2F56A'], [0, 0], [1, 0])),
    fillPath(sunglasses, '#16143A'),
    strokePath(smile, '#16543A', 2.5),
    drawSparkles([
      [-11, -69, 7],
      [23, -69, 7],
    ]),
  ];
}

function drawFlyingSaucer(): Layer {
  const canopy = 'M-72-22C-78-160 78-160 72-22Q0 0-72-22Z';
  const hull = 'M-166 14Q-130-20-72-28Q0-4 72-28Q130-20 166 14Q0 74-166 14Z';
  const underside = 'M-166 14Q0 50 166 14Q130 58 0 70Q-130 58-166 14Z';
  const legs = 'M-74 56l-22 42m-14 0h28M74 56l22 42m-14 0h28';
  const canopyGlint = 'M42-102Q58-86 61-58';
  const lamps = traceCircles([
    [-118, 9, 7],
    [-64, 18, 9],
    [0, 22, 10],
    [64, 18, 9],
    [118, 9, 7],
  ]);
  return transformLayer({ x: 208, y: 452, rotationDeg: -12 }, [
    strokePath(legs, '#9AA0D6', 7),
    fillPath(underside, createGradient(['#E0409A', '#5A1F78'])),
    fillPath(canopy, createGradient(['#4FA8D9', '#23408F']), {
      stroke: '#C2F0FF',
      strokeWidth: 2.5,
    }),
    drawAlien(),
    strokePath(canopyGlint, '#FFFFFFCC', 6),
    drawRimLitShape({
      pathData: hull,
      fill: createGradient(['#5F66B0', '#C2C8F0', '#FFFBEB'], [0, 0], [1, 0]),
      rimColor: '#FFFFFF',
      shadowOffset: [-2, 3],
    }),
    fillPath(lamps, '#FFE45E', { stroke: '#F5802A', strokeWidth: 3 }),
  ]);
}

export default function drawVenusBrightest(): CardArt {
  const flightPath = 'M370 440C470 420 480 500 420 496S430 400 510 372';
  return {
    background: [
      drawSky('#060830', [0.45, '#232080'], [0.7, '#7A3FA8'], [0.84, '#FF8FA0']),
      drawStars({ seed: 66, count: 80, bounds: [0, 0, 500, 440] }),
      drawGlow({ x: 256, y: 262, radius: 270, color: '#FFF0C2', opacity: 0.8 }),
      fillPath(traceRays([256, 262], 250, 14), createRadialGradient(['#FFF6D680', '#FFF6D600'])),
      fillCircle(
        VENUS.x,
        VENUS.y,
        VENUS.radius - 1,
        createRadialGradient(['#B8A8C2', '#2A2878'], [0.2, 0.8], 0.9),
      ),
      drawRidge({ seed: 6, y: 590, height: 56, fill: '#54287A', peakCount: 4 }),
      drawPines({ seed: 4, fromX: 250, toX: 510, y: 620, height: 100, count: 9, fill: '#1C1244' }),
      drawHills({ seed: 3, y: 618, height: 24, fill: '#1C1244' }),
      strokePath(flightPath, '#9FF5E0B3', 4, { dashPattern: [1, 11] }),
    ],
    subject: [drawPlanet(VENUS), drawFlyingSaucer()],
    foreground: drawSparkles([[250, 268, 44]]),
  };
}
