import {
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  mixColors,
  strokePath,
  traceCircles,
  traceEllipse,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawPlanet } from '@/art/layers/planets';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const GALILEAN_MOONS: Record<string, { disc: Circle; color: Color }> = {
  callisto: { disc: [50, 452, 21], color: '#A8988E' },
  europa: { disc: [134, 390, 15], color: '#F4F1EA' },
  io: { disc: [344, 258, 17], color: '#FFE04A' },
  ganymede: { disc: [454, 168, 24], color: '#CDBFAE' },
};

function drawGalileanMoons(): Layer {
  return Object.values(GALILEAN_MOONS).map(({ disc: [x, y, radius], color }) =>
    transformLayer({ x, y, scale: radius / 20 }, [
      fillCircle(
        0,
        0,
        20,
        createRadialGradient(
          [
            [0.4, color],
            [1, mixColors(color, '#14183A', 0.7)],
          ],
          [0.38, 0.36],
          0.7,
        ),
      ),
      fillPath(
        traceCircles([
          [-7, -5, 4],
          [6, 7, 3],
          [7, -9, 2],
          [-6, 9, 2],
        ]),
        '#7A3E2459',
      ),
    ]),
  );
}

export default function drawJupiterOpposition(): CardArt {
  const orbits = transformLayer(
    { x: 250, y: 310, rotationDeg: -35 },
    strokePath(
      traceEllipse(0, 0, 248, 60) + traceEllipse(0, 0, 300, 96) + traceEllipse(0, 0, 212, 34),
      '#A7F3E04D',
      1.6,
    ),
  );
  const shadowOfIo = fillEllipse(370, 276, 10, 12, '#24142ACC');
  return {
    background: [
      drawSky('#03141E', '#06303A', '#041420'),
      drawGlow({ x: 250, y: 310, radius: 380, color: '#22C7A9', opacity: 0.7 }),
      drawStars({ seed: 79, count: 150, bounds: [0, 0, 500, 680] }),
      drawSparkles([
        [64, 124, 12],
        [430, 506, 10],
      ]),
      orbits,
    ],
    subject: [
      drawPlanet({ planet: 'jupiter', x: 250, y: 310, radius: 182, tiltDeg: -30 }),
      shadowOfIo,
      drawGalileanMoons(),
    ],
  };
}
