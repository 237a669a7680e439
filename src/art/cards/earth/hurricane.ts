import {
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  traceCircle,
  traceCurve,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawGlobe, type GlobeView } from '@/art/layers/globe';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

interface RainBandOptions {
  seed: number;
  count: number;
  /** The largest distance of a band's tip from the eye. */
  reach: number;
  width: number;
}

const BAND_STEP_COUNT = 13;

/** Tapered bands that wind inwards anticlockwise, as in the northern hemisphere. */
function traceRainBands({ seed, count, reach, width }: RainBandOptions): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, (band) => {
    const startDeg = (band * 360) / count + getRandom(0, 30);
    const length = reach * getRandom(0.78, 1);
    const listEdgePoints = (side: number): Point[] =>
      Array.from({ length: BAND_STEP_COUNT + 1 }, (_, step) => {
        const fraction = step / BAND_STEP_COUNT;
        const distance =
          24 + (length - 24) * fraction ** 1.5 + side * width * Math.sin(fraction * Math.PI);
        return getPolarPoint([0, 0], distance, startDeg + 290 * fraction);
      });
    return `${traceCurve(...listEdgePoints(0.5), ...listEdgePoints(-0.5).reverse())}Z`;
  });
}

function drawStorm(): Layer {
  const mainBands = traceRainBands({ seed: 1, count: 4, reach: 226, width: 56 });
  const cirrusOutflow = fillPath(
    traceRainBands({ seed: 4, count: 5, reach: 290, width: 30 }),
    '#E0F0FF59',
  );
  const grooves = fillPath(
    traceRainBands({ seed: 7, count: 5, reach: 130, width: 5 }),
    '#7F9FD973',
  );
  const eye = [
    fillCircle(0, 0, 27, createGradient(['#5F7AC0', '#FFFFFF'], [0, 0], [1, 1])),
    fillCircle(2, 3, 15, '#0C3A86'),
  ];
  return [
    drawGlow({ x: 0, y: 0, radius: 220, color: '#FFFFFF', opacity: 0.7 }),
    cirrusOutflow,
    transformLayer({ x: 4, y: 9 }, fillPath(mainBands, '#06205A59')),
    fillPath(
      mainBands + traceCircle(0, 0, 80),
      createGradient(['#FFE9D0', '#FFFFFF', '#A9C0EE'], [0, 0], [1, 1]),
    ),
    grooves,
    eye,
  ];
}

function drawResearchAircraft(): Layer {
  const outline =
    'M30 0Q28-4 10-4L4-34H-3L-4-4L-20-2L-25-13H-30L-28 0L-30 13H-25L-20 2L-4 4L-3 34H4L10 4Q28 4 30 0Z';
  return transformLayer({ x: 104, y: 500, rotationDeg: -38 }, [
    fillPath(
      'M-4-16L-130-20V-12ZM-4 16L-130 12V20Z',
      createGradient(['#FFFFFF00', '#FFFFFFCC'], [0, 0], [1, 0]),
    ),
    transformLayer({ x: -6, y: 12 }, fillPath(outline, '#06205A59')),
    fillPath(outline, createGradient(['#FFB84D', '#F0502E'])),
  ]);
}

export default function drawHurricane(): CardArt {
  const view: GlobeView = { x: 250, y: 880, radius: 790, center: [-70, -13] };

  return {
    background: [
      drawSky('#03061C', '#0B1A4A'),
      drawStars({ seed: 8, count: 16, bounds: [0, 0, 500, 100] }),
      drawGlobe({
        ...view,
        lightAngleDeg: 265,
        oceanStops: ['#0F86C2', '#0A3F96', '#082A6B'],
        landStops: ['#4FA56E', '#1F7A56', '#1F7050'],
      }),
    ],
    subject: transformLayer({ x: 276, y: 336 }, drawStorm()),
    foreground: drawResearchAircraft(),
  };
}
