import {
  createGradient,
  fillPath,
  formatPoint,
  strokePath,
  traceCircle,
  tracePolygon,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierPoint } from '@/art/layers/bezierCurves';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const WATER_SURFACE = 'M0 236Q60 214 125 234T250 234T375 232T500 226';
const WATER = `${WATER_SURFACE}V700H0Z`;
const LAKE_BED = 'M0 590Q50 540 120 584Q170 560 230 596Q330 550 390 584Q450 540 500 570V700H0Z';
const BODY =
  'M222-14Q186-14 156-32Q90-58 0-42Q-90-28-156-10Q-190-30-228-72Q-216-24-190 6Q-200 24-200 44Q-172 32-154 14Q-70 38 20 42Q110 44 164 18Q206 6 222-14Z';
const BELLY = 'M222-10Q150 12 90 16Q-40 24-160 6V60H222Z';
const REAR_FINS = 'M-76-28L-122-58Q-118-34-134-12ZM-84 24L-126 50L-120 18ZM-16 36L-60 66L-54 30Z';
const PECTORAL_FIN = 'M112 24Q92 74 42 88Q62 56 76 26Z';
const GILL = 'M128-28Q104 0 126 30';
const BARBELS = 'M192 6q2 16-6 28M184 10q0 16-8 26M176 13q-2 14-9 24M199 2q4 14 0 26';
const BACK_CURVE: Point[] = [
  [128, -41],
  [50, -60],
  [-70, -29],
];

function drawSturgeon(): Layer {
  const dorsalScutes = traceRepeated(
    9,
    (index) => `M${formatPoint(getBezierPoint(BACK_CURVE, index / 8))}m12 4l-19-16-4 18Z`,
  );
  const lateralScutes = traceRepeated(13, (index) => {
    const x = 92 - index * 19;
    const size = 10 - index * 0.45;
    return tracePolygon([x - size * 0.8, -4], [x, -4 - size], [x + size * 0.8, -4], [x, size - 4]);
  });
  return [
    fillPath(REAR_FINS, '#4E8F9C'),
    fillPath(dorsalScutes, '#E3FAF0'),
    drawRimLitShape({
      pathData: BODY,
      fill: createGradient(['#27495E', '#6FA3AB']),
      rimColor: '#D8FFF4',
      shadowOffset: [0, 4],
      markings: fillPath(BELLY, createGradient(['#DDF0E3', '#6BA9AB'])),
    }),
    fillPath(lateralScutes, '#D3EEE4'),
    fillPath(PECTORAL_FIN, createGradient(['#35647A', '#8FD0CC'])),
    strokePath(GILL, '#1B3548', 3),
    strokePath(BARBELS, '#E3FAF0', 2.4),
    fillPath(traceCircle(152, -12, 5.5), '#0A1826', { stroke: '#F7E39A', strokeWidth: 2 }),
  ];
}

export default function drawSturgeonMoon(): CardArt {
  const moonbeams = traceRepeated(5, (index) =>
    tracePolygon(
      [120 + index * 22, 238],
      [132 + index * 22, 238],
      [20 + index * 130, 620],
      [-50 + index * 130, 620],
    ),
  );
  return {
    background: [
      drawSky('#121A45', [0.34, '#5B6FB0']),
      drawStars({ seed: 71, count: 50, bounds: [0, 0, 500, 190] }),
      drawGlowingMoon({ x: 170, y: 146, radius: 62, glowColor: '#E0F7F0' }),
      drawPines({ seed: 4, fromX: 270, toX: 520, y: 252, height: 110, count: 10, fill: '#16264F' }),
      fillPath(WATER, createGradient(['#22B3AE', [0.35, '#0B6580'], '#04203D'])),
      strokePath(WATER_SURFACE, '#D8FFF4', 4),
      fillPath(moonbeams, createGradient(['#D8FFF466', '#D8FFF400'])),
      transformLayer(
        { x: 400, y: 500, scale: 0.32, isMirrored: true },
        fillPath(BODY + PECTORAL_FIN, '#06344F'),
      ),
      drawGrassBlades({ seed: 6, count: 26, bounds: [0, 600, 500, 10], height: 150 }, '#0C6B66'),
      fillPath(LAKE_BED, '#05223A'),
    ],
    subject: transformLayer({ x: 254, y: 396, rotationDeg: -20, scale: 1.02 }, drawSturgeon()),
    foreground: strokePath(
      traceScattered({ seed: 2, count: 9, bounds: [390, 246, 70, 56] }, (x, y, getRandom) =>
        traceCircle(x, y, getRandom(2, 7)),
      ),
      '#D8FFF4B3',
      1.5,
    ),
  };
}
