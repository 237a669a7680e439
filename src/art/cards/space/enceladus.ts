import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CENTER: Point = [250, 430];
const TILT: Transform = { x: -138, y: 104, rotationDeg: -26, scale: 1.08 };
const RADIUS = 150;
const JET_ANGLES_DEG = [-122, -108, -95, -82, -68, -56];

function traceJets(length: number, width: number): string {
  return JET_ANGLES_DEG.map((angleDeg) =>
    traceLeaf(
      getPolarPoint(CENTER, RADIUS - 14, angleDeg),
      length * (1 - Math.abs(angleDeg + 90) / 110),
      angleDeg,
      width,
    ),
  ).join('');
}

function drawPlumes(): Layer {
  const haze = JET_ANGLES_DEG.map((angleDeg) =>
    transformLayer(
      { x: CENTER[0], y: CENTER[1], rotationDeg: angleDeg },
      drawGlow({ x: 210, y: 0, radius: 220, radiusY: 40, color: '#8FE0FF', opacity: 0.7 }),
    ),
  );
  return [
    haze,
    fillPath(traceJets(260, 60), createRadialGradient(['#CFF4FFCC', '#CFF4FF00'], [0.5, 1], 0.6)),
    fillPath(traceJets(190, 5), createGradient(['#FFFFFF11', '#FFFFFF'])),
    drawDots({
      seed: 4,
      count: 110,
      bounds: [110, 70, 290, 210],
      color: '#E0F7FFCC',
      maxRadius: 2,
    }),
  ];
}

function drawIceMoon(): Layer {
  const disc = traceCircle(...CENTER, RADIUS);
  const tigerStripes = traceRepeated(
    4,
    (index) =>
      `M${172 - index * 17} ${300 + index * 20}l26 ${-6 + index * 3} 22 3 24-6 ${20 + index * 9} 2 22-7 ${18 + index * 20} ${2 - index * 2}`,
  );
  const fractures =
    'M100 420Q170 470 250 452T400 400M110 470Q200 510 290 480M300 420Q340 380 380 384M250 452Q280 500 270 560';
  const craters = traceCircles([
    [330, 490, 18],
    [356, 452, 9],
    [190, 520, 14],
    [150, 492, 8],
    [300, 532, 10],
  ]);
  return [
    drawRimLitShape({
      pathData: disc,
      fill: createRadialGradient(
        ['#FFFFFF', [0.45, '#CDE6F8'], [0.75, '#5C84C4'], '#1A2658'],
        [0.35, 0.12],
        0.95,
      ),
      rimColor: '#FFFFFF',
      shadowOffset: [1, 4],
      markings: [
        strokePath(tigerStripes, '#22B8D833', 12),
        strokePath(tigerStripes, '#1C9CCC', 3),
        strokePath(fractures, '#3A64A844', 2.4),
        fillPath(craters, '#2A468844', { stroke: '#DCEEFF66', strokeWidth: 2 }),
      ],
    }),
  ];
}

export default function drawEnceladus(): CardArt {
  return {
    background: [
      drawSky('#040A20', '#0A2450', '#050C24'),
      drawStars({ seed: 47, count: 70 }),
      drawPlanet({ planet: 'saturn', x: 392, y: 148, radius: 48, tiltDeg: 24 }),
      drawGlow({ x: 270, y: 410, radius: 300, color: '#2C7CE0', opacity: 0.7 }),
      transformLayer(TILT, drawPlumes()),
    ],
    subject: transformLayer(TILT, drawIceMoon()),
    foreground: drawSparkles([
      [170, 170, 10],
      [230, 120, 13],
      [90, 230, 8],
    ]),
    silhouette: transformLayer(TILT, [
      fillCircle(...CENTER, RADIUS, '#000000'),
      fillPath(traceJets(200, 24), '#000000'),
    ]),
  };
}
