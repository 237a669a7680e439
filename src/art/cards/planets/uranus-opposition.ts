import {
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** A child in profile, facing right; the origin is the center of the head. */
function drawObserver(): Layer {
  const coat = 'M-84 240C-90 130-66 62-22 48H30C62 80 70 160 66 240Z';
  const barrel = 'M32-16H48V-22L112-26V14L48 10V4H32Z';
  const headAndBinoculars = transformLayer({ rotationDeg: -38 }, [
    fillPath(
      traceCircle(0, 0, 44) + traceCircle(42, 12, 7),
      createGradient(['#B87A68', '#FAD0AE'], [0, 0], [0.8, 0]),
    ),
    fillPath('M-44-16H6Q-2 0-14 0Q-28 6-20 22L-30 36Q-54 20-44-16Z', '#4A2628'),
    strokePath('M20 26q8 5 14 1', '#8A3A3A', 3),
    drawRimLitShape({
      pathData: 'M-46-20C-52-76 40-80 42-28Z' + traceCircle(-8, -72, 14),
      fill: '#E0445A',
      rimColor: '#BDF3F5',
      shadowOffset: [-3, 0],
    }),
    strokePath('M-44-16L38-28', '#FFE9DC', 15),
    transformLayer({ x: -4, y: -15 }, fillPath(barrel, '#39446E')),
    fillPath(barrel, createGradient(['#6A7AAE', '#20264A'])),
    fillPath(traceEllipse(108, -21, 6, 19) + traceEllipse(113, -6, 6, 19), '#BFFAF8', {
      stroke: '#20264A',
      strokeWidth: 3,
    }),
  ]);
  return transformLayer({ x: 104, y: 486 }, [
    drawRimLitShape({
      pathData: coat,
      fill: createGradient(['#F5A82E', '#96441E'], [1, 0], [0, 0.7]),
      rimColor: '#BDF3F5',
      shadowOffset: [-3, 1],
    }),
    headAndBinoculars,
    strokePath('M-20 48Q6 58 32 42', '#E0445A', 18),
    strokePath('M-8 86L62 54 54-16', '#FFBE45', 30),
    fillEllipse(54, -42, 15, 20, '#E0445A'),
  ]);
}

export default function drawUranusOpposition(): CardArt {
  const fieldOfView = traceCircle(280, 238, 164);
  const sightCone = fillPath(
    'M172 398L120 274 310 399 200 428Z',
    createGradient(['#7DE8F000', '#7DE8F059'], [0.7, 0.1], [0.3, 1]),
  );
  const moons = fillPath(
    traceCircles([
      [170, 196, 6],
      [388, 290, 7],
      [366, 140, 5],
      [196, 330, 5],
      [410, 214, 3.5],
    ]),
    '#E2ECF5',
  );
  return {
    background: [
      drawSky('#070E26', '#102848', '#1C4A62'),
      drawStars({ seed: 82, count: 140 }),
      drawPines({ seed: 6, fromX: 220, toX: 520, y: 620, height: 150, count: 8, fill: '#08182C' }),
      fillRect(0, 604, 500, 96, '#08182C'),
      sightCone,
      fillPath(fieldOfView, createRadialGradient(['#12487A', '#050C2A']), {
        stroke: '#7DE8F033',
        strokeWidth: 20,
      }),
      strokePath(fieldOfView, '#BDF3F5', 3),
      moons,
    ],
    subject: [
      drawGlowingPlanet({
        planet: 'uranus',
        x: 280,
        y: 238,
        radius: 76,
        tiltDeg: -72,
        sunAngleDeg: 160,
        shadowColor: '#0A2A5E',
      }),
      drawObserver(),
    ],
  };
}
