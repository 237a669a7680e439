import {
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  formatPoint,
  interpolatePoint,
  strokePath,
  traceRepeated,
  traceScattered,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { drawRain } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const ICE = createAbsoluteGradient(['#FFFFFF', '#8FD8F5'], [340, 0], [190, 0]);

/** Icicles along the segment `from`–`to`, swept to the left by the wind. */
function traceIcicles(from: Point, to: Point, count: number, maxLength: number): string {
  const getRandom = createRandomGenerator(count);
  return traceRepeated(count, (index) => {
    const length = Math.round(maxLength * getRandom(0.4, 1));
    const drop = Math.round(length * 0.4);
    return `M${formatPoint(interpolatePoint(from, to, index / (count - 1)))}q${-length / 2} 0 ${-length} ${drop}q${length / 2} ${-drop / 2} ${length} ${18 - drop}Z`;
  });
}

function drawFrozenLamp(): Layer {
  const post = 'M322 556L328 480L336 468V236L324 222H364L352 236V468L360 480L366 556Z';
  const glass = 'M322 220L306 152H382L366 220Z';
  const hood = 'M298 154Q316 126 338 120L344 98L350 120Q372 126 390 154Z';
  return [
    drawGlow({ x: 344, y: 186, radius: 150, color: '#FFC861', opacity: 0.75 }),
    fillPath(
      traceIcicles([338, 226], [332, 520], 22, 120) +
        traceIcicles([306, 144], [324, 210], 6, 100) +
        traceIcicles([340, 116], [312, 138], 4, 70),
      ICE,
    ),
    fillPath(glass, createRadialGradient(['#FFFFFF', '#FFC247']), {
      stroke: '#16263F',
      strokeWidth: 5,
    }),
    strokePath('M332 154L337 220M358 154L352 220', '#16263F', 2.5),
    drawRimLitShape({
      pathData: post + hood,
      fill: '#16263F',
      rimColor: '#D6F3FF',
      shadowOffset: [6, 3],
    }),
  ];
}

function drawQuay(): Layer {
  const railing = 'M420 556V474M486 562V470M360 488L500 480';
  return [
    fillPath(
      traceIcicles([420, 474], [420, 534], 5, 46) + traceIcicles([486, 472], [486, 540], 7, 52),
      '#BFE9FA',
    ),
    strokePath(railing, '#EAF9FF', 9),
    fillPath(
      'M90 700L190 566Q300 536 500 552V700Z',
      createGradient(['#E4F6FF', [0.3, '#6C9CC4'], '#1B3358']),
    ),
  ];
}

export default function drawBora(): CardArt {
  const velebitRange = 'M0 390L90 350L150 356L240 296L330 286L410 236L500 220V430H0Z';
  const capCloud = traceBillows(5, [40, 356, 14], [220, 296, 26], [400, 236, 36], [510, 206, 44]);
  const gusts =
    'M500 90C380 70 260 150 90 160q-44 0-40-26q6-18 26-8M480 300C380 340 260 420 40 420M260 200Q150 250 10 246M240 250Q160 296 60 300';
  const whitecaps = traceScattered(
    { seed: 6, count: 34, bounds: [0, 436, 480, 180] },
    (x, y) => `M${x} ${y}q-14-16-40-14q12 4 10 10q-12 4-26 4Z`,
  );
  return {
    background: [
      drawSky([0, '#0C1F45'], [0.36, '#2C5C92'], [0.58, '#E6B8B0']),
      fillPath(velebitRange, createGradient(['#54709E', '#263E6A'])),
      fillPath(capCloud, createGradient(['#C9D6EE', '#6C86B4'])),
      fillRect(0, 420, 500, 280, createGradient(['#14688A', '#06203E'])),
      fillPath(whitecaps, '#E0F7FFCC'),
      drawGlow({ x: 110, y: 430, radius: 240, radiusY: 50, color: '#FFFFFF', opacity: 0.6 }),
      strokePath(gusts, createGradient(['#FFFFFFBB', '#FFFFFF00'], [0, 0], [1, 0]), 3),
      drawQuay(),
    ],
    subject: drawFrozenLamp(),
    foreground: drawRain({
      seed: 3,
      count: 60,
      bounds: [20, 120, 520, 440],
      length: 7,
      slant: -4,
      color: '#FFFFFF66',
    }),
  };
}
