import {
  createAbsoluteGradient,
  createGradient,
  createRandomGenerator,
  fillPath,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawGlobe } from '@/art/layers/globe';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const HEAD: Point = [150, 446];

function drawTails(): Layer {
  const dustFans = [0, 1, 2, 3].map((index) =>
    fillPath(
      traceTaperedCurve(
        [HEAD, [330, 370 - index * 16], [560, 210 - index * 40]],
        110 - index * 18,
        330 - index * 76,
      ),
      createAbsoluteGradient(
        ['#FFF4D600', [0.1, '#FFF4D655'], [0.5, '#FFC88A30'], '#FF9A8A00'],
        HEAD,
        [540, 170],
      ),
    ),
  );
  const getRandom = createRandomGenerator(4);
  const traceStreamers = (count: number, fromDeg: number, toDeg: number, width: number): string =>
    traceRepeated(count, () =>
      traceLeaf(HEAD, getRandom(340, 560), getRandom(fromDeg, toDeg), width),
    );
  return [
    dustFans,
    fillPath(
      traceStreamers(9, -46, -20, 4),
      createAbsoluteGradient(['#FFF4D6AA', '#FFD9A800'], HEAD, [520, 200]),
    ),
    transformLayer(
      { x: HEAD[0], y: HEAD[1], rotationDeg: -62 },
      drawGlow({ x: 190, y: 0, radius: 340, radiusY: 76, color: '#2C9CFF', opacity: 0.9 }),
    ),
    fillPath(
      traceStreamers(11, -71, -54, 7),
      createAbsoluteGradient(['#FFFFFF', '#7DD3FC99', '#38A8F800'], HEAD, [380, 10]),
    ),
  ];
}

function drawComa(): Layer {
  const envelopes = [96, 76, 58].map((radius) =>
    fillPath(
      `M380 ${-radius * 1.5}C${-radius * 2.5} ${-radius * 1.7} ${-radius * 2.5} ${radius * 1.7} 380 ${radius * 1.5}Z`,
      createGradient(['#D6FFF499', [0.4, '#CFF0FF33'], [0.9, '#CFF0FF00']], [0, 0], [1, 0]),
    ),
  );
  return transformLayer({ x: HEAD[0] - 20, y: HEAD[1] + 22, rotationDeg: -46 }, envelopes);
}

function drawNucleus(): Layer {
  const outline =
    'M-70 4C-76-26-46-44-18-32Q0-26 16-36C48-52 80-26 74 6C70 38 36 46 10 34Q-4 28-20 36C-46 44-66 30-70 4Z';
  return transformLayer({ x: HEAD[0], y: HEAD[1], rotationDeg: 24, scale: 0.72 }, [
    drawGlow({ x: 0, y: 22, radius: 130, radiusY: 84, color: '#FFFFFF', opacity: 1 }),
    drawRimLitShape({
      pathData: outline,
      fill: createGradient(['#1A1C3C', '#626484']),
      rimColor: '#F0FFFA',
      shadowOffset: [0, -6],
      markings: fillPath(
        traceEllipse(40, -4, 17, 13) +
          traceEllipse(-40, 2, 12, 9) +
          traceEllipse(-4, 8, 6, 5) +
          traceEllipse(-22, -18, 6, 4),
        '#14163088',
        { stroke: '#9AA0C066', strokeWidth: 2 },
      ),
    }),
  ]);
}

export default function drawHalleysComet(): CardArt {
  return {
    background: [
      drawSky('#060A28', '#14205A', '#0A2C48'),
      drawStars({ seed: 55, count: 130, bounds: [0, 0, 500, 600] }),
      drawTails(),
      drawGlow({ x: 150, y: 446, radius: 200, color: '#5CF0D0', opacity: 0.9 }),
      drawGlow({ x: 150, y: 446, radius: 150, color: '#FFFFFF', opacity: 1 }),
      drawComa(),
      drawGlobe({ x: 414, y: 500, radius: 32, center: [10, 25], lightAngleDeg: 130 }),
    ],
    subject: drawNucleus(),
    foreground: drawSparkles([
      [268, 310, 10],
      [350, 330, 7],
      [236, 214, 8],
    ]),
    silhouette: [
      drawNucleus(),
      fillPath(
        [-66, -52, -38].map((angleDeg) => traceLeaf(HEAD, 400, angleDeg, 44)).join(''),
        '#000000',
      ),
    ],
  };
}
