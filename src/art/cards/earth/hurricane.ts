import {
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCurve,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlobe, type GlobeView } from '@/art/layers/globe';
import { drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

interface SpiralOptions {
  seed: number;
  armCount: number;
  startDeg: number;
  lobeRadius: number;
}

/** Cloud lobes along arms that wind inwards anticlockwise, as in the northern hemisphere. */
function traceRainBands({ seed, armCount, startDeg, lobeRadius }: SpiralOptions): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(armCount, (arm) =>
    traceRepeated(36, (step) => {
      const fraction = step / 35;
      const center = getPolarPoint(
        [0, 0],
        62 + 146 * fraction ** 1.2 + getRandom(-5, 5),
        startDeg + (arm * 360) / armCount + 170 * fraction ** 0.6,
      );
      return traceCircle(...center, lobeRadius * (1.2 - fraction) * getRandom(0.8, 1.15));
    }),
  );
}

function drawStorm(): Layer {
  const mainBands =
    traceRainBands({ seed: 1, armCount: 3, startDeg: 100, lobeRadius: 40 }) + traceCircle(0, 0, 84);
  const grooves = traceRepeated(9, (arm) =>
    traceCurve(
      ...[0, 1, 2, 3, 4, 5].map((step) =>
        getPolarPoint([0, 0], 30 + step * (12 + (arm % 3) * 3), arm * 40 + step * 24),
      ),
    ),
  );
  return [
    fillPath(traceRainBands({ seed: 2, armCount: 3, startDeg: 160, lobeRadius: 27 }), '#A9CFF0'),
    transformLayer({ x: 5, y: 10 }, fillPath(mainBands, '#06205A66')),
    fillPath(mainBands, createGradient(['#FFF3E0', '#FFFFFF', '#A9C0EE'], [0, 0], [1, 1])),
    strokePath(grooves, '#7F9FD966', 3.5),
    fillCircle(0, 0, 30, createGradient(['#6F8AC9', '#FFFFFF'], [0, 0], [1, 1])),
    fillCircle(2, 3, 17, '#0C3A86'),
  ];
}

export default function drawHurricane(): CardArt {
  const view: GlobeView = { x: 250, y: 880, radius: 790, center: [-70, -13] };

  return {
    background: [
      drawSky('#03061C', '#0B1A4A'),
      drawStars({ seed: 8, count: 40, bounds: [0, 0, 500, 140] }),
      drawGlobe({
        ...view,
        lightAngleDeg: 265,
        oceanStops: ['#16B5D0', '#0C58AE', '#082A6B'],
        landStops: ['#7FC27A', '#2F9A62', '#1F7050'],
      }),
    ],
    subject: transformLayer({ x: 268, y: 340 }, drawStorm()),
  };
}
