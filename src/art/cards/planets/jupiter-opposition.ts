import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  mixColors,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Circle,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawCloudStreaks } from '@/art/layers/clouds';
import { drawPlanet } from '@/art/layers/planets';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const GALILEAN_MOONS: Record<string, { disc: Circle; color: Color }> = {
  callisto: { disc: [50, 452, 21], color: '#A8988E' },
  europa: { disc: [134, 390, 15], color: '#F4F1EA' },
  io: { disc: [318, 222, 17], color: '#FFE04A' },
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

/** The Earth's limb in the foreground: at opposition the Sun is behind the observer. */
function drawEarthLimb(): Layer {
  const limb = traceCircle(200, 1240, 700);
  return [
    drawGlow({ x: 200, y: 570, radius: 480, radiusY: 90, color: '#7DD3FC', opacity: 0.9 }),
    fillPath(limb, createGradient(['#7FD8FF', [0.03, '#1C84DC'], [0.12, '#0B3F94']])),
    clipLayer(
      limb,
      drawCloudStreaks(
        [
          [110, 566, 110],
          [330, 580, 130],
          [190, 606, 150],
          [470, 616, 90],
        ],
        '#FFFFFF80',
      ),
    ),
  ];
}

function drawBandedSilhouette(): Layer {
  const bands = traceRepeated(6, (index) => traceRect(-182, index * 63 - 182, 364, 50));
  return transformLayer(
    { x: 250, y: 310, rotationDeg: -30 },
    clipLayer(traceCircle(0, 0, 182), fillPath(bands + traceEllipse(66, 64, 44, 28), '#FFFFFF')),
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
  const shadowOfIo = fillEllipse(342, 238, 10, 12, '#24142ACC');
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
      drawEarthLimb(),
    ],
    silhouette: [drawBandedSilhouette(), drawGalileanMoons()],
    subject: [
      drawPlanet({ planet: 'jupiter', x: 250, y: 310, radius: 182, tiltDeg: -30 }),
      shadowOfIo,
      drawGalileanMoons(),
    ],
  };
}
