import {
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawPerson } from '@/art/layers/person';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const CENTER: Point = [250, 262];
const MOON_RADIUS = 94;
const STREAMERS = [
  [-22, 250],
  [8, 200],
  [38, 176],
  [152, 250],
  [184, 214],
  [216, 190],
  [-58, 164],
  [118, 160],
];

/** Helmet streamers: wide at the limb, with concave sides that taper to a point. */
function traceStreamers(scale: number): string {
  return STREAMERS.map(([angleDeg, length]) => {
    const formatOffset = (distance: number, offsetDeg: number): string =>
      formatPoint(getPolarPoint(CENTER, distance, angleDeg + offsetDeg));
    return (
      `M${formatOffset(MOON_RADIUS, -30)}C${formatOffset(136, -18)} ${formatOffset(140, -4)} ${formatOffset(length * scale, 0)}` +
      `C${formatOffset(140, 4)} ${formatOffset(136, 18)} ${formatOffset(MOON_RADIUS, 30)}Z`
    );
  }).join('');
}

function drawCorona(): Layer {
  const getRandom = createRandomGenerator(8);
  const filaments = traceRepeated(90, (index) =>
    traceLine(
      getPolarPoint(CENTER, MOON_RADIUS, index * 4),
      getPolarPoint(CENTER, getRandom(124, 190), index * 4 + getRandom(-2, 2)),
    ),
  );
  const fade = createRadialGradient(
    [
      [0.3, '#FFFFFFCC'],
      [0.62, '#CFE0FF4D'],
      [1, '#B4C6FF00'],
    ],
    [0.5, 0.5],
    0.56,
  );
  return [
    drawGlow({ x: 250, y: 262, radius: 290, color: '#8FA8FF', opacity: 0.7 }),
    [1.35, 1].map((scale) => fillPath(traceStreamers(scale), fade)),
    strokePath(filaments, fade, 1.4),
    fillCircle(
      ...CENTER,
      128,
      createRadialGradient([
        [0.72, '#FFFFFF'],
        [0.82, '#FFFFFF73'],
        [1, '#FFFFFF00'],
      ]),
    ),
  ];
}

export default function drawTotalSolarEclipse(): CardArt {
  const [beadX, beadY] = getPolarPoint(CENTER, MOON_RADIUS, -48);
  const prominences = fillPath(
    [30, 128, 140, 222]
      .map((angleDeg) => traceCircle(...getPolarPoint(CENTER, MOON_RADIUS, angleDeg), 6))
      .join(''),
    '#FF4F8B',
  );
  const moon = fillCircle(...CENTER, MOON_RADIUS, createRadialGradient(['#12142E', '#03030C']));
  const diamond = [
    drawGlow({ x: beadX, y: beadY, radius: 76, color: '#FFFFFF', opacity: 1 }),
    drawSparkles([[beadX, beadY, 52]]),
    fillCircle(beadX, beadY, 14, '#FFFFFF'),
  ];
  const observers = [
    drawPerson({ x: 176, y: 550, height: 84, pose: 'pointing', color: '#080A1C' }),
    drawPerson({ x: 244, y: 544, height: 60, pose: 'cheering', color: '#080A1C' }),
    drawPerson({ x: 324, y: 550, height: 84, pose: 'sitting', color: '#080A1C', isMirrored: true }),
  ];
  return {
    background: [
      drawSky([0, '#03041A'], [0.5, '#141C54'], [0.68, '#4A4282'], [0.77, '#FFA24E']),
      drawStars({ seed: 52, count: 40 }),
      drawSparkles([
        [78, 130, 10],
        [430, 410, 7],
      ]),
      drawCorona(),
    ],
    subject: [prominences, moon, diamond],
    foreground: [
      drawRidge({ seed: 6, y: 556, height: 36, peakCount: 5, fill: '#4A2E58' }),
      fillPath('M0 590Q240 496 500 590V700H0Z', '#080A1C'),
      observers,
    ],
    silhouette: [
      fillPath(traceStreamers(0.92), '#FFFFFF'),
      strokePath(traceCircle(...CENTER, MOON_RADIUS), '#FFFFFF', 28),
    ],
  };
}
