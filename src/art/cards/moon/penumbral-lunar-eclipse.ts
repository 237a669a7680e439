import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceLine,
  traceRect,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawEyes } from '@/art/layers/eyes';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const MOON = { x: 318, y: 206, radius: 128 };
const SUIT_COLOR = '#17162E';

function drawSmudgedMoon(): Layer {
  const penumbra = createRadialGradient(
    ['#3A3038D9', [0.45, '#5A4A4A80'], '#5A4A4A00'],
    [0.02, 0.4],
    0.66,
  );
  return [
    drawGlowingMoon({ ...MOON, glowColor: '#9FC4CF' }),
    fillCircle(MOON.x, MOON.y, MOON.radius, penumbra),
  ];
}

function drawBrush(): Layer {
  const head: Point = [206, 176];
  return [
    strokePath(traceLine([196, 420], head), '#D9A05E', 5),
    strokePath(
      traceRadialTicks({ center: head, radius: 3, length: 38, count: 36 }),
      SUIT_COLOR,
      2.8,
    ),
    fillCircle(...head, 7, '#FFC85A'),
  ];
}

function drawChimneySweep(): Layer {
  const legs = 'M-10-88L-20-46-22-6h14M10-88L40-66 40-26h14';
  const coat = 'M-22-160Q0-170 20-158L26-88-6-80-46-58Q-30-110-22-160Z';
  const arms = 'M12-150L44-150 66-180M-14-148L10-112 62-118';
  const topHat = traceRect(-19, -56, 38, 42, 3) + traceRect(-32, -19, 64, 8, 4);
  const scarf = 'M14-166Q0-158-16-166M-16-164Q-40-176-58-160';
  const smile = 'M5 11q6 4 11-1';
  return transformLayer({ x: 132, y: 516 }, [
    strokePath(legs, SUIT_COLOR, 19),
    drawRimLitShape({
      pathData: coat,
      fill: createGradient(['#34345E', SUIT_COLOR]),
      rimColor: '#BFDDE6',
      shadowOffset: [-3, 1],
    }),
    strokePath(arms, '#2A2A50', 15),
    fillPath(
      traceCircles([
        [67, -183, 9],
        [65, -118, 9],
      ]),
      '#F5C29E',
    ),
    fillPath(
      traceCircles([
        [12, -136, 3],
        [16, -98, 3],
      ]),
      '#FFC85A',
    ),
    transformLayer({ y: -186, rotationDeg: -16 }, [
      fillPath(
        traceCircles([
          [0, 0, 22],
          [22, 2, 4.5],
        ]),
        '#F5C29E',
      ),
      fillEllipse(-4, 8, 7, 4, '#4A3A4A66'),
      drawEyes([[11, -3, 3.2]]),
      strokePath(smile, '#8A3A3A', 2),
      drawRimLitShape({
        pathData: topHat,
        fill: SUIT_COLOR,
        rimColor: '#BFDDE6',
        shadowOffset: [-2, 1],
        markings: fillRect(-20, -28, 40, 8, '#E8453D'),
      }),
    ]),
    strokePath(scarf, '#E8453D', 10),
  ]);
}

function drawChimney(): Layer {
  const mortar = traceMarkGrid(
    { origin: [330, 462], step: [30, 32], columnCount: 3, rowCount: 3 },
    'h30m-15 0v16m-15 0h30v16',
  );
  const pots = 'M340 432l4-40h20l4 40ZM382 432l4-28h20l4 28Z';
  return [
    drawRimLitShape({ pathData: pots, fill: '#C9704A', rimColor: '#FFE2C2', shadowOffset: [2, 3] }),
    fillRect(330, 440, 90, 120, createGradient(['#A8503F', '#4A2434'])),
    strokePath(mortar, '#2E162880', 2),
    drawRimLitShape({
      pathData: traceRect(320, 430, 110, 16, 3),
      fill: '#54586E',
      rimColor: '#DDEBF0',
      shadowOffset: [0, 4],
    }),
  ];
}

export default function drawPenumbralLunarEclipse(): CardArt {
  const tiles = traceMarkGrid(
    { origin: [-10, 546], step: [40, 26], columnCount: 13, rowCount: 5 },
    'q20 20 40 0',
  );
  return {
    background: [
      drawSky('#0E1F33', [0.4, '#2F5A6E'], [0.72, '#8FB5B0']),
      drawStars({ seed: 17, count: 60, bounds: [0, 0, 500, 360] }),
      drawSmudgedMoon(),
      drawBuildingRow({
        seed: 3,
        y: 530,
        height: 90,
        count: 9,
        fill: '#3F6878',
        windowColor: '#FFE2A0B3',
      }),
      fillRect(156, 498, 46, 30, '#3A2A40'),
    ],
    subject: [drawChimney(), drawBrush(), drawChimneySweep()],
    foreground: [
      drawRimLitShape({
        pathData: traceRect(0, 518, 500, 190),
        fill: createGradient(['#6B3444', '#1C1226']),
        rimColor: '#D9B0A0',
        shadowOffset: [0, 5],
      }),
      strokePath(tiles, '#1C122699', 3),
    ],
  };
}
