import {
  createGradient,
  createRandomGenerator,
  fillPath,
  getPolarPoint,
  tracePolygon,
  traceRepeated,
  traceScattered,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawFogBand } from '@/art/layers/clouds';
import { drawPerson } from '@/art/layers/person';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function traceTrunks(seed: number, count: number, width: number, baseY: number): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, (index) => {
    const x = ((index + getRandom(0.2, 0.8)) * 500) / count;
    return traceTaperedCurve(
      [
        [x, baseY],
        [x + (250 - x) * 0.12, -10],
      ],
      width * getRandom(0.7, 1.2),
      width * 0.5,
    );
  });
}

/** A drooping bough with hanging sprays of needles. */
function traceBough(from: Point, to: Point): string {
  const curve: Point[] = [from, [(from[0] + to[0]) / 2, to[1] + 14], to];
  const sideSign = Math.sign(to[0] - from[0]);
  const getRandom = createRandomGenerator(from[1]);
  const sprays = traceRepeated(30, (index) => {
    const base = getBezierOffsetPoint(curve, 0.16 + index / 35, getRandom(-9, 9));
    return traceLeaf(base, getRandom(22, 56 - index * 0.7), 90 - sideSign * getRandom(-10, 84), 9);
  });
  return traceTaperedCurve(curve, 9) + sprays;
}

function drawGiantRedwood(): Layer {
  const trunk =
    'M60 566Q112 530 120 440L150-10H262L284 440Q290 530 346 566Q300 574 270 556Q250 580 206 566Q170 580 140 558Q104 576 60 566Z';
  const traceFurrows = (seed: number): string =>
    traceScattered({ seed, count: 34, bounds: [126, -80, 156, 560] }, (x, y, getRandom) =>
      traceLeaf([x, y], getRandom(90, 190), 90 + (204 - x) * 0.05, 5),
    );
  const boughs =
    traceBough([258, 30], [400, 60]) +
    traceBough([262, 104], [390, 136]) +
    traceBough([268, 186], [356, 210]) +
    traceBough([150, 56], [24, 88]) +
    traceBough([144, 146], [40, 174]);
  return [
    drawRimLitShape({
      pathData: trunk,
      fill: createGradient(
        [
          [0.2, '#341822'],
          [0.55, '#86341F'],
          [0.8, '#C25A2C'],
        ],
        [0, 0],
        [1, 0],
      ),
      rimColor: '#FFC27A',
      shadowOffset: [-8, 0],
      markings: [fillPath(traceFurrows(2), '#24101A88'), fillPath(traceFurrows(6), '#F08A4A44')],
    }),
    fillPath(boughs, createGradient(['#0E3A34', '#3F8A4A'], [0, 0], [1, 0])),
  ];
}

function traceFern(base: Point, length: number): string {
  return traceRepeated(5, (frondIndex) => {
    const angleDeg = -160 + frondIndex * 35;
    return traceRepeated(8, (index) => {
      const point = getPolarPoint(base, (length * (index + 2)) / 9, angleDeg);
      return [-55, 55]
        .map((offsetDeg) => traceLeaf(point, 26 - index * 2.4, angleDeg + offsetDeg))
        .join('');
    });
  });
}

export default function drawRedwoodFog(): CardArt {
  const sunbeams = [104, 116, 127, 140]
    .map((angleDeg) =>
      tracePolygon(
        [500, 20],
        getPolarPoint([500, 20], 640, angleDeg),
        getPolarPoint([500, 20], 640, angleDeg + 6),
      ),
    )
    .join('');
  const flankingTrunks =
    'M-10 540L10-10H52L50 480L66 540ZM424 540Q444 500 440 440L430-10H470L498 480L520 540Z';
  return {
    background: [
      drawSky('#5FA098', '#CFE6C8', '#EAF2D0', '#5A9484'),
      fillPath(traceTrunks(3, 7, 22, 520), '#6FA59C88'),
      drawFogBand(330, 280, '#F0F8E0CC'),
      fillPath(flankingTrunks, createGradient(['#2E5A5A', '#6A7C6C'])),
      drawGlow({ x: 480, y: 60, radius: 280, color: '#FFF7C8', opacity: 0.9 }),
      drawHills({
        seed: 2,
        y: 534,
        height: 30,
        fill: createGradient(['#8AB86A', [0.3, '#2C6444'], '#0C2A28']),
      }),
      drawFogBand(476, 130, '#F0F8E6DD'),
      fillPath(sunbeams, createGradient(['#FFFBD6AA', '#FFFBD600'])),
    ],
    subject: drawGiantRedwood(),
    foreground: [
      drawGlow({ x: 110, y: 330, radius: 260, radiusY: 44, color: '#F0F8E6', opacity: 0.65 }),
      drawPerson({
        x: 366,
        y: 556,
        height: 58,
        pose: 'pointing',
        color: '#1A2630',
        coatColor: '#FACC15',
        skinColor: '#C98A5E',
        isMirrored: true,
      }),
      fillPath(
        traceFern([40, 620], 100) + traceFern([460, 620], 100),
        createGradient(['#8AD060', '#1C6440']),
      ),
    ],
  };
}
