import {
  createGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const WING_CENTER: Point = [0, -20];
const CELL_COUNT = 15;
const CELL_ANGLE_DEG = 8;

function getWingPoint(ribIndex: number, chordFraction: number): Point {
  const chord = 14 + 58 * Math.sin((Math.PI * ribIndex) / CELL_COUNT) ** 0.6;
  return getPolarPoint(WING_CENTER, 190 - chord * chordFraction, 210 + ribIndex * CELL_ANGLE_DEG);
}

function traceWingBand(fromFraction: number, toFraction: number): string {
  const ribIndexes = Array.from({ length: CELL_COUNT + 1 }, (_, index) => index);
  return tracePolygon(
    ...ribIndexes.map((index) => getWingPoint(index, fromFraction)),
    ...ribIndexes.map((index) => getWingPoint(CELL_COUNT - index, toFraction)),
  );
}

function drawWing(): Layer {
  const suspensionLines = traceRepeated(CELL_COUNT + 1, (index) =>
    traceLine(getWingPoint(index, 1), [index < CELL_COUNT / 2 ? -15 : 15, 24]),
  );
  const ribs = traceRepeated(CELL_COUNT, (index) =>
    traceLine(getWingPoint(index, 0), getWingPoint(index, 1)),
  );
  return [
    strokePath(suspensionLines, '#FFFFFFB0', 1),
    fillPath(traceWingBand(0, 1), createGradient(['#FF7A45', '#E11D48'], [0, 0], [1, 0])),
    fillPath(traceWingBand(0, 0.3), createGradient(['#FFE566', '#FBA919'], [0, 0], [1, 0])),
    fillPath(traceWingBand(0.3, 0.42), '#FFF7ED'),
    fillPath(traceWingBand(0.8, 1), '#7F123844'),
    strokePath(ribs, '#7F123855', 1.6),
    strokePath(traceArc(WING_CENTER, 190, 210, 300), '#FFFBE0', 3),
  ];
}

function drawPilot(): Layer {
  const legs = 'M2 72L-24 72L-36 96M4 76L-14 82L-20 104';
  const boots = 'M-36 98l-8 2M-20 106l-8 3';
  const arms = 'M-4 48L-18 42L-15 25M8 48L20 42L15 25';
  const harness = 'M14 44Q32 56 24 78Q14 92-8 82L-6 70Q12 72 14 44Z';
  return [
    strokePath(legs, '#172554', 10),
    strokePath(boots, '#F97316', 8),
    strokePath(arms, '#FACC15', 7),
    fillPath(traceRect(-8, 42, 23, 32, 9), '#FACC15'),
    fillPath(harness, '#1E293B'),
    fillCircle(1, 35, 8, '#F2B48C'),
    fillPath(`${traceArc([2, 33], 10, 180, 400)}Z`, '#FFFFFF'),
  ];
}

function drawAlps(): Layer {
  const peaks =
    'M0 500L52 462L76 470L132 388L168 436L186 432L256 512L330 462L352 470L404 416L452 472L500 452V700H0Z';
  const shadowFaces =
    'M132 388L168 436L186 432L256 512L300 600H170L136 510L148 470L128 440ZM404 416L452 472L500 530V600H430L398 510L412 470Z';
  const valleySides = 'M0 508Q110 530 230 620Q380 540 500 530V700H0Z';
  return [
    drawRidge({ seed: 5, y: 505, height: 62, peakCount: 5, fill: '#A8D6F5' }),
    fillPath(
      peaks,
      createGradient([
        [0.2, '#FFFFFF'],
        [0.42, '#9CC6E8'],
        [0.7, '#5FA5C4'],
      ]),
    ),
    fillPath(shadowFaces, createGradient(['#3F74C4A0', '#3F74C400'])),
    fillPath(valleySides, createGradient(['#3FA66B', '#0F4C4A'])),
    drawPines({ seed: 2, fromX: -10, toX: 150, y: 600, height: 100, count: 6, fill: '#0F4C4A' }),
    drawPines({ seed: 6, fromX: 370, toX: 510, y: 610, height: 90, count: 5, fill: '#0F4C4A' }),
  ];
}

export default function drawCloudlessSky(): CardArt {
  const sky = drawSky('#0A2F9E', [0.35, '#1470E0'], [0.6, '#5DBBF7'], [0.75, '#D5F1FF']);
  const sun = drawSun({ x: 62, y: 122, radius: 22, color: '#FFFFFF', glowColor: '#D8EEFF' });
  const paraglider = transformLayer({ x: 240, y: 322, rotationDeg: 16, scale: 1.08 }, [
    drawWing(),
    drawPilot(),
  ]);
  return {
    background: [
      sky,
      sun,
      drawSparkles([[62, 122, 44]], '#FFFFFFB0'),
      transformLayer({ y: 44 }, drawAlps()),
    ],
    subject: paraglider,
  };
}
