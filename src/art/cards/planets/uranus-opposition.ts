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
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawBinocularBarrel(isMirrored: boolean): Layer {
  return transformLayer({ isMirrored }, [
    fillPath(traceRect(22, 50, 42, 36, 7), '#22283E'),
    fillPath(
      'M30-64H94L92-10Q94 30 70 56H18V0Z',
      createGradient(['#B8481E', '#FFA24A', '#C2501E'], [0, 0], [1, 0]),
    ),
    strokePath('M36 6H80M34 18H76M32 30H70', '#7A2C1880', 3),
    fillPath(traceRect(23, -80, 78, 30, 8) + traceEllipse(62, -78, 39, 16), '#2E3652'),
    fillEllipse(62, -79, 31, 11, createGradient(['#D9FFFC', '#2AA4C4'], [0, 0], [1, 1])),
  ]);
}

export default function drawUranusOpposition(): CardArt {
  const fieldOfView = traceCircle(280, 238, 164);
  const sightCone = fillPath(
    'M104 440L118 214 400 350 250 500Z',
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
  const binoculars = transformLayer({ x: 156, y: 516, rotationDeg: 22, scale: 0.86 }, [
    fillPath(
      traceRect(-30, -10, 60, 16) + traceRect(-30, 30, 60, 14) + traceRect(-10, -24, 20, 84, 6),
      '#56628A',
    ),
    drawBinocularBarrel(false),
    drawBinocularBarrel(true),
  ]);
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
      binoculars,
    ],
  };
}
