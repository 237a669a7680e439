import {
  clipLayer,
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  setAlpha,
  strokePath,
  traceCircle,
  traceCurve,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const SPRING_COLORS = ['#B8401E', '#F57C1E', '#FDD835', '#7ED060', '#1CC4C8'];

function drawPrismaticSpring(): Layer {
  const getRandom = createRandomGenerator(3);
  const runoffChannels = traceRepeated(40, (index) => {
    const points = [200, 250, 290, 350].map((radius): Point => {
      const [x, y] = getPolarPoint([0, 0], radius, index * 9 + getRandom(-4, 4));
      return [260 + x, 312 + y * 0.42];
    });
    return traceCurve(...points);
  });
  const rings = SPRING_COLORS.map((color, index) =>
    fillPath(
      traceRoundedOutline({
        seed: 4 + index,
        x: 260,
        y: 310,
        radius: 256 - index * 22,
        radiusY: 108 - index * 10,
        vertexCount: 26,
        roughness: 0.05,
      }),
      color,
      { stroke: setAlpha(color, 0.45), strokeWidth: 10 },
    ),
  );
  return [
    clipLayer(traceRect(0, 200, 500, 400), strokePath(runoffChannels, '#C8562299', 7)),
    rings,
    fillEllipse(
      260,
      310,
      160,
      62,
      createRadialGradient(['#0A2E9A', [0.6, '#0E6CD0'], '#1CC4C800']),
    ),
  ];
}

function drawBison(): Layer {
  const farLegs = 'M-34-50L-40-20L-38 0H-24L-22-22L-10-50ZM58-56L62-26L56 0H69L78-28L80-60Z';
  const hindquarters =
    'M0-134Q50-122 84-114Q108-104 104-70Q102-50 108-32L104 0H90L92-28Q76-40 70-54Q36-42 0-46Z';
  const cape =
    'M24-128Q0-156-32-154Q-62-148-80-118L-76-56L-62-40L-56-48L-48-34L-38-46L-22-42L-16-22L-12 0H3L4-24L12-30L12-44L22-50L18-62L30-74L24-86L34-100L26-110Z';
  const head =
    'M-68-122Q-90-134-108-116Q-120-106-116-90L-124-62Q-122-50-110-48L-104-24L-94-36L-88-28L-80-48Q-56-70-68-122Z';
  const horn = 'M-88-100Q-70-104-80-132Q-62-114-70-98Q-78-90-88-100Z';
  const fur = traceScattered(
    { seed: 4, count: 22, bounds: [-56, -134, 66, 74] },
    (x, y) => `M${x} ${y}q5 6 1 13`,
  );
  return transformLayer({ x: 290, y: 562, scale: 1.22 }, [
    fillPath(`${farLegs}M100-100Q122-84 118-52L110-62Q112-80 100-90Z`, '#21131A'),
    drawRimLitShape({
      pathData: hindquarters,
      fill: createGradient(['#54302A', '#2A181C']),
      rimColor: '#E8A868',
      shadowOffset: [0, 3],
    }),
    drawRimLitShape({
      pathData: cape,
      fill: createGradient(['#9A5A2E', '#54301F', '#2A181C']),
      rimColor: '#FFD890',
      shadowOffset: [2, 4],
    }),
    strokePath(fur, '#2A181C66', 2),
    drawRimLitShape({
      pathData: head,
      fill: '#2A181C',
      rimColor: '#C8884E',
      shadowOffset: [3, 2],
    }),
    fillPath(horn + traceCircle(-99, -86, 2.4), '#FFF0D6'),
  ]);
}

export default function drawYellowstone(): CardArt {
  const steam = [
    [170, 236],
    [262, 196],
    [352, 226],
  ].map(([x, y]) =>
    transformLayer({ x, y, rotationDeg: 16 }, [
      drawGlow({ x: 0, y: -20, radius: 66, radiusY: 140, color: '#FFFFFF', opacity: 0.95 }),
      fillPath(
        'M0 76C-36 30 24 0-8-50Q-26-90 6-130Q-8-90 10-54C40 4-18 30 0 76Z',
        createGradient(['#FFFFFF22', '#FFFFFFCC', '#FFFFFF22']),
      ),
    ]),
  );
  return {
    background: [
      drawSky([0, '#3A84C0'], [0.22, '#CFE8EA']),
      drawHills({ seed: 4, y: 180, height: 80, peakCount: 2, fill: '#6C9CA4' }),
      drawPines({ seed: 3, fromX: 0, toX: 500, y: 202, height: 56, count: 26, fill: '#2A5C5C' }),
      fillRect(0, 196, 500, 504, createGradient(['#E6D2B8', '#E0B88A', '#8A6450'])),
      drawPrismaticSpring(),
      steam,
      fillPath('M0 530Q200 516 500 544V700H0Z', createGradient(['#B8A040', '#3A3A22'])),
    ],
    subject: drawBison(),
    foreground: drawGrassBlades(
      { seed: 2, count: 50, bounds: [0, 556, 500, 30], height: 34 },
      '#D0B454',
    ),
  };
}
