import {
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  strokePath,
  traceArc,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawSparkles } from '@/art/layers/sky';
import { drawHills, drawPines, drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const POLE_STAR: Point = [404, 132];
const PIVOT: Point = [120, 440];
const BRASS = createGradient(['#FFF1B8', '#E5A93C', '#8A5220'], [1, 0], [0, 1]);

function drawStarArcs(seed: number, color: Color): Layer {
  const getRandom = createRandomGenerator(seed);
  return strokePath(
    traceRepeated(56, (index) => {
      const startDeg = index < 16 ? getRandom(0, 360) : getRandom(50, 200);
      return traceArc(POLE_STAR, 26 + index * 8 + seed, startDeg, startDeg + 26);
    }),
    color,
    1.7,
  );
}

function drawQuadrant(): Layer {
  const frame = strokePath(
    'M120 440H342M120 440V218' +
      traceArc(PIVOT, 86, -90, 0) +
      traceRadialTicks({
        center: PIVOT,
        radius: 86,
        length: 112,
        count: 2,
        startDeg: -70,
        stepDeg: 48,
      }),
    BRASS,
    10,
  );
  const limb = strokePath(traceArc(PIVOT, 212, -91, 1), BRASS, 34, { lineCap: 'butt' });
  const ticks = strokePath(
    traceRadialTicks({
      center: PIVOT,
      radius: 216,
      length: 11,
      count: 31,
      startDeg: -90,
      stepDeg: 3,
    }) +
      traceRadialTicks({
        center: PIVOT,
        radius: 202,
        length: 24,
        count: 7,
        startDeg: -90,
        stepDeg: 15,
      }),
    '#5A3214',
    1.8,
  );
  const tripod = strokePath('M120 450L66 580M120 450L178 580M120 450V590', '#7A4630', 11);
  const sightTube = transformLayer({ x: 120, y: 440, rotationDeg: -47.3 }, [
    fillPath('M-44-8L250-14V14L-44 8Z', createGradient(['#FF9A7A', '#C2313F', '#6E1630'])),
    fillPath(
      traceRect(236, -18, 34, 36, 4) + traceRect(-56, -10, 22, 20, 3) + traceRect(110, -14, 12, 28),
      createGradient(['#FFF1B8', '#B9782A']),
    ),
  ]);
  return [
    tripod,
    frame,
    limb,
    ticks,
    sightTube,
    fillCircle(...PIVOT, 20, BRASS),
    fillCircle(...PIVOT, 7, '#5A3214'),
  ];
}

export default function drawPoleStarHeight(): CardArt {
  const altitudeSector = fillPath('M120 440L253 296A196 196 0 0 1 316 440Z', '#FFE08A33');

  return {
    background: [
      drawSky([0, '#060F2E'], [0.45, '#0E3F5E'], [0.75, '#2FA39A']),
      drawStarArcs(1, '#BFE3FF80'),
      drawStarArcs(5, '#FFE0B059'),
      drawGlow({ x: 404, y: 132, radius: 100, color: '#CFF0FF', opacity: 0.85 }),
      drawRidge({ seed: 9, y: 530, height: 70, fill: '#14566A' }),
      drawPines({ seed: 2, fromX: 230, toX: 510, y: 570, height: 100, count: 8, fill: '#082A3C' }),
      drawHills({ seed: 3, y: 580, height: 30, fill: '#061C2C' }),
      altitudeSector,
      strokePath(traceLine([310, 234], POLE_STAR), '#FFF6CF', 3.5, { dashPattern: [1, 11] }),
    ],
    subject: [drawQuadrant(), drawSparkles([[...POLE_STAR, 36]])],
  };
}
