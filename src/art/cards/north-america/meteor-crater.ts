import {
  clipLayer,
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceEllipse,
  tracePolygon,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawDots } from '@/art/layers/particles';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const RIM = traceRoundedOutline({
  seed: 5,
  x: 250,
  y: 372,
  radius: 212,
  radiusY: 92,
  vertexCount: 34,
  roughness: 0.035,
});

function getRimPoint(scale: number, angleDeg: number, centerY: number): Point {
  const [x, y] = getPolarPoint([0, 0], scale, angleDeg);
  return [250 + x * 212, centerY + y * 92];
}

function traceGullies(endScale: number, endCenterY: number): string {
  const getRandom = createRandomGenerator(4);
  return traceRepeated(40, (index) => {
    const angleDeg = index * 9 + getRandom(-3, 3);
    return tracePolygon(
      getRimPoint(1, angleDeg, 372),
      getRimPoint(1, angleDeg + getRandom(2, 5), 372),
      getRimPoint(endScale * getRandom(0.92, 1.1), angleDeg, endCenterY),
    );
  });
}

function drawCrater(): Layer {
  const strata = traceRepeated(3, (index) =>
    traceEllipse(250, 382 + index * 11, 208 - index * 9, 88),
  );
  const wallShadow = 'M20 270H190Q110 330 160 390Q220 450 420 450V480H20Z';
  return [
    fillPath(RIM, createGradient(['#FFCB8A', [0.35, '#E27D4A'], '#8E3E42'])),
    clipLayer(RIM, [
      strokePath(strata, '#9A3E3455', 4),
      fillPath(traceGullies(0.45, 424), '#7A2E3A55'),
      fillEllipse(254, 424, 98, 32, createRadialGradient(['#FFF0D0', [0.3, '#E8B884'], '#C98058'])),
      fillPath(wallShadow, '#2E1A4EAA'),
    ]),
    strokePath(RIM, createGradient(['#E8A078', '#FFEBC0'], [0, 0], [1, 0]), 5),
  ];
}

function drawFireball(): Layer {
  return transformLayer({ x: 290, y: 176, rotationDeg: 28 }, [
    drawGlow({ x: -20, y: 0, radius: 120, radiusY: 46, color: '#8AF5D8', opacity: 0.7 }),
    fillPath(
      'M0-9A9 9 0 0 1 0 9L-270 0Z',
      createGradient(['#FFB07A00', '#B8FFE8CC', '#FFFFFF'], [0, 0], [1, 0]),
    ),
    drawSparkles([
      [0, 0, 28],
      [-70, 14, 6],
      [-110, -12, 5],
    ]),
  ]);
}

function drawViewingPlatform(): Layer {
  return [
    drawRimLitShape({
      pathData: 'M250 710L290 590L326 552H510V710Z',
      fill: '#2A1832',
      rimColor: '#B8644A',
      shadowOffset: [6, 3],
    }),
    strokePath(
      `M332 522H500${traceMarkGrid({ origin: [332, 522], step: [27, 0], columnCount: 7 }, 'v30')}`,
      '#2A1832',
      3,
    ),
    drawPerson({
      x: 384,
      y: 556,
      height: 58,
      pose: 'pointing',
      color: '#2A1832',
      coatColor: '#2DD4BF',
      isMirrored: true,
    }),
    drawPerson({ x: 424, y: 556, height: 76, color: '#2A1832', coatColor: '#FDE68A' }),
  ];
}

export default function drawMeteorCrater(): CardArt {
  const ejectaBlanket =
    'M-40 420Q20 390 44 346L250 300L456 346Q480 390 540 420Q480 530 250 530T-40 420Z';
  return {
    background: [
      drawSky([0, '#0E1848'], [0.2, '#2F4A8E'], [0.31, '#B884A4'], [0.37, '#FFC890']),
      drawStars({ seed: 18, count: 60, bounds: [0, 0, 500, 190] }),
      drawGlow({ x: 0, y: 250, radius: 240, radiusY: 90, color: '#FFE2A0', opacity: 0.9 }),
      drawRidge({ seed: 4, y: 260, height: 24, peakCount: 4, fill: '#84608E' }),
      fillRect(0, 256, 500, 444, createGradient(['#CC8E7A', [0.3, '#8E5058'], '#3E2240'])),
      drawDots({
        seed: 2,
        count: 110,
        bounds: [0, 270, 500, 340],
        color: '#3A2A3C77',
        maxRadius: 2.6,
      }),
      fillPath(ejectaBlanket, createGradient(['#E8A068', [0.6, '#C0704E'], '#7A405000'])),
      fillPath(traceGullies(1.24, 404), '#54284455'),
    ],
    subject: [drawCrater(), drawFireball()],
    foreground: drawViewingPlatform(),
    silhouette: [
      strokePath(RIM, '#000000', 24),
      clipLayer(RIM, fillPath(traceGullies(0.45, 424), '#000000')),
      drawFireball(),
    ],
  };
}
