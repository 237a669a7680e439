import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  transformLayer,
  type Circle,
  type Layer,
  type Paint,
  type Point,
} from '@/art/drawing';
import { drawFaintMeteors, drawMeteors, drawMeteorSilhouettes } from '@/art/layers/meteorShower';
import { drawMilkyWayBand } from '@/art/layers/nightSky';
import { drawStars } from '@/art/layers/sky';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const ZENITH: Point = [250, 310];
const METEOR_HEADS: Circle[] = [
  [124, 176, 8],
  [290, 110, 5],
  [396, 214, 6],
  [382, 440, 10],
  [226, 500, 5],
  [104, 390, 6],
];

/** Conifers seen from below: their tops converge on `ZENITH` and stop `clearance` short of it. */
function drawTreeRing(seed: number, count: number, clearance: number, fill: Paint): Layer {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: count }, (_, index) => {
    const rotationDeg = ((index + getRandom(-0.15, 0.15)) * 360) / count + seed * 20;
    const tipDistance = clearance * (1 + 0.4 * Math.cos((rotationDeg * Math.PI) / 180) ** 2);
    const tree = tracePine(0, tipDistance + 250, 250 + getRandom(-10, 30));
    return transformLayer({ x: ZENITH[0], y: ZENITH[1], rotationDeg }, fillPath(tree, fill));
  });
}

export default function drawMoonlessPeak(): CardArt {
  return {
    background: [
      fillRect(
        0,
        0,
        500,
        700,
        createRadialGradient(
          ['#0E0B38', [0.4, '#262A8A'], [0.7, '#3F8FD1'], '#8FE3E0'],
          [0.5, 0.44],
          0.7,
        ),
      ),
      drawMilkyWayBand({
        seed: 9,
        x: 250,
        y: 310,
        rotationDeg: 112,
        color: '#8A3FD1',
        coreColor: '#FFC7E8',
      }),
      drawStars({ seed: 214, count: 130, bounds: [20, 40, 460, 540] }),
      drawFaintMeteors({
        radiant: ZENITH,
        seed: 10,
        count: 60,
        bounds: [40, 60, 420, 500],
        color: '#F0F4FFCC',
      }),
      drawTreeRing(1, 14, 176, createGradient(['#2A4A94', '#101C4F'])),
      drawTreeRing(2, 11, 166, createGradient(['#0B1433', '#03060F'])),
    ],
    subject: drawMeteors({
      radiant: ZENITH,
      heads: METEOR_HEADS,
      colors: ['#7DE3FF', '#FFD66B', '#FF9ECF', '#8FFFC2'],
      trailFraction: 0.84,
    }),
    silhouette: drawMeteorSilhouettes(ZENITH, METEOR_HEADS),
  };
}
