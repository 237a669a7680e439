import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawPlanet, type PlanetOptions } from '@/art/layers/planets';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const PLANETS: PlanetOptions[] = [
  { planet: 'mars', x: 62, y: 130, radius: 34 },
  { planet: 'jupiter', x: 172, y: 160, radius: 58 },
  { planet: 'saturn', x: 304, y: 236, radius: 41, tiltDeg: -28 },
  { planet: 'venus', x: 390, y: 326, radius: 34 },
  { planet: 'mercury', x: 446, y: 414, radius: 24 },
];

function drawCamperVan(): Layer {
  const body = 'M62 540V470Q62 440 92 440H236Q262 440 272 486L276 540Z';
  const windows =
    traceRect(78, 454, 44, 30, 6) +
    traceRect(130, 454, 44, 30, 6) +
    'M184 454H238Q250 460 256 484H184Z' +
    traceCircle(270, 508, 6);
  return [
    fillPath(
      body,
      createGradient([
        [0, '#F5E6DC'],
        [0.52, '#D9C4CC'],
        [0.52, '#1FB0B0'],
        [1, '#14587A'],
      ]),
    ),
    fillPath(windows, '#FFC64A', { stroke: '#3A2E54', strokeWidth: 2.5 }),
    fillPath(traceCircle(108, 542, 15) + traceCircle(228, 542, 15), '#D9D4E8', {
      stroke: '#0C0C22',
      strokeWidth: 13,
    }),
    drawPerson({
      x: 176,
      y: 441,
      height: 88,
      pose: 'pointing',
      color: '#161436',
      coatColor: '#FF7A4A',
      skinColor: '#F2B48E',
    }),
  ];
}

export default function drawPlanetParade(): CardArt {
  const ecliptic = 'M-10 124C200 124 380 260 490 500';
  return {
    background: [
      drawSky([0, '#080A2E'], [0.42, '#2A2478'], [0.64, '#7A3E9A'], [0.78, '#FF9A6A']),
      drawStars({ seed: 89, count: 110 }),
      strokePath(ecliptic, '#FFFFFFB3', 3, { dashPattern: [1, 10] }),
      drawRidge({ seed: 9, y: 556, height: 60, peakCount: 4, fill: '#5A2E6E' }),
      fillPath('M0 562Q250 552 500 576V700H0Z', '#1C143A'),
    ],
    subject: [
      PLANETS.map((options) => drawPlanet({ ...options, sunAngleDeg: 50 })),
      drawCamperVan(),
    ],
  };
}
