import {
  clipLayer,
  createGradient,
  fillPath,
  strokePath,
  traceCircles,
  traceRect,
  type Color,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { drawMoon } from '@/art/layers/moon';
import { drawDots } from '@/art/layers/particles';
import { drawPerson } from '@/art/layers/person';
import { drawScatteredLeaves } from '@/art/layers/plants';
import { drawSky, drawStars, drawSun, traceRays } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const COLD_HALF = traceRect(0, 0, 250, 700);
const TRUNK =
  'M212 540Q236 500 234 420Q200 380 150 356L154 348Q204 364 236 390L242 280H258L264 380Q300 350 346 340L350 348Q296 372 266 416Q264 500 290 540Z';
const HILL = 'M0 560Q250 496 500 560V700H0Z';

function drawTree([litColor, middleColor, shadowColor]: Color[], barkColor: Color): Layer {
  return [
    drawBillows(
      { seed: 3, from: [130, 330], to: [370, 330], radius: 60 },
      middleColor,
      shadowColor,
    ),
    fillPath(TRUNK, barkColor),
    drawBillows({ seed: 8, from: [206, 196], to: [294, 196], radius: 62 }, litColor, middleColor),
    drawBillows(
      { seed: 5, from: [146, 266], to: [354, 266], radius: 60 },
      litColor,
      middleColor,
      shadowColor,
    ),
    drawScatteredLeaves({ seed: 2, count: 40, bounds: [140, 190, 220, 140] }, 16, litColor),
  ];
}

function drawWarmAfternoon(): Layer {
  return [
    drawSky('#F98A3D', '#FFC85A', '#FFF0B8', '#FFF0B8'),
    fillPath(traceRays([416, 132], 640, 12), '#FFFFFF22'),
    drawSun({ x: 416, y: 132, radius: 38 }),
    drawHills({ seed: 3, y: 520, height: 70, fill: '#C9D17A' }),
    fillPath(HILL, createGradient(['#9AD13F', '#2A7038'])),
    drawDots({ seed: 3, count: 26, bounds: [260, 546, 240, 50], color: '#FFF3A8' }),
  ];
}

function drawColdDawn(): Layer {
  return clipLayer(COLD_HALF, [
    drawSky('#111A55', '#34479E', '#B59AD1', '#FFC9C2'),
    drawStars({ seed: 4, count: 40, bounds: [0, 0, 250, 320] }),
    drawHills({ seed: 3, y: 520, height: 70, fill: '#7F86C9' }),
    fillPath(HILL, createGradient(['#E3EEFF', '#5F78C2'])),
    drawMoon({ x: 84, y: 136, radius: 30, phaseDeg: 305, rotationDeg: -30 }),
    drawFogBand(500, 70, '#EDE3FFAA'),
  ]);
}

function drawChildren(): Layer {
  const scarf = 'M122 470h18M124 470l-10 18';
  const breath = traceCircles([
    [152, 462, 4],
    [162, 458, 7],
    [174, 454, 9],
  ]);
  return [
    drawPerson({
      x: 130,
      y: 538,
      height: 90,
      color: '#1B2459',
      coatColor: '#3F5FD1',
      skinColor: '#F2B48C',
    }),
    strokePath(scarf, '#F0454F', 7),
    fillPath(breath, '#FFFFFFAA'),
    drawPerson({
      x: 372,
      y: 538,
      height: 90,
      pose: 'cheering',
      color: '#8A4A2A',
      coatColor: '#FF5A47',
      skinColor: '#F2B48C',
    }),
  ];
}

export default function drawTemperatureSwing(): CardArt {
  const apples = traceCircles([
    [290, 190, 9],
    [340, 256, 10],
    [284, 278, 9],
    [384, 330, 10],
    [322, 344, 9],
  ]);
  return {
    background: [drawWarmAfternoon(), drawColdDawn()],
    subject: [
      drawTree(['#D3EB55', '#5FB23F', '#1F7040'], '#7A4528'),
      clipLayer(COLD_HALF, drawTree(['#FFFFFF', '#A9C9F0', '#5573BF'], '#2F2F66')),
      fillPath(apples, '#EB3440'),
      drawChildren(),
    ],
  };
}
