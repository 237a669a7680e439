import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawScatteredLeaves, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const DIAL_CENTER: Point = [340, 200];

/** The Sun as a clock dial that lacks the 30° sector of one hour. */
function drawSunDial(): Layer {
  const dial = `${traceArc(DIAL_CENTER, 112, 120, 450)}L${formatPoint(DIAL_CENTER)}Z`;
  const hourLines = traceRepeated(10, (index) =>
    traceLine(
      getPolarPoint(DIAL_CENTER, 86, 150 + index * 30),
      getPolarPoint(DIAL_CENTER, 102, 150 + index * 30),
    ),
  );
  return [
    drawGlow({ x: 340, y: 200, radius: 260, color: '#FF9F43', opacity: 0.55 }),
    fillPath(dial, createRadialGradient(['#FFFBE0', '#FFE27A', '#FFAE34'])),
    strokePath(hourLines, '#D9701E', 5),
  ];
}

function drawSquirrel(): Layer {
  const tail =
    'M168 520C84 520 60 450 88 392C104 356 92 334 70 338Q48 344 42 366C14 310 48 244 112 248C184 254 196 330 168 396Q152 440 184 470Z';
  const body =
    'M160 500C146 440 180 392 222 372C216 352 220 334 232 324Q216 296 226 268Q246 290 250 314L256 314Q254 290 266 274Q276 298 272 320C292 328 308 346 312 358Q304 380 274 384C286 420 280 470 256 512L288 518Q298 530 282 532H190Q166 526 160 500Z';
  const chest =
    'M300 372Q288 382 274 384C286 420 280 470 256 512L236 506C256 460 240 410 256 376Q280 378 300 372Z';
  const haunch =
    'M170 500C164 450 226 436 246 480Q252 504 238 518L282 520Q292 530 280 532H196Q174 526 170 500Z';
  const hourSector = transformLayer(
    { x: 292, y: 432 },
    fillPath(
      `${traceArc([0, 0], 112, -32, -2)}L0 0Z`,
      createGradient(['#FFFBE0', '#FFC13D'], [0, 0], [1, 0]),
    ),
  );
  return [
    drawRimLitShape({
      pathData: tail,
      fill: createGradient(['#F08334', '#8F2C1C'], [0.8, 0], [0.3, 1]),
      rimColor: '#FFD68A',
      shadowOffset: [-3, 3],
    }),
    strokePath(
      'M70 290Q120 262 148 310M108 300Q146 330 124 396M156 340Q154 376 134 416M104 430Q98 474 134 498',
      '#FFB86666',
      4,
    ),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#EE7A30', '#9C341C'], [1, 0], [0, 1]),
      rimColor: '#FFD68A',
      shadowOffset: [-3, 2],
    }),
    fillPath(chest, '#FFE8C6'),
    fillPath(haunch, createGradient(['#D9622A', '#8A2A1A'])),
    drawGlow({ x: 362, y: 410, radius: 100, color: '#FFD05A', opacity: 0.8 }),
    hourSector,
    strokePath('M228 406Q252 444 304 430', '#C9521F', 17),
    fillPath(traceEllipse(274, 346, 6.5, 7.5) + traceCircle(311, 358, 4.5), '#26121C'),
    fillCircle(276, 343, 2.2, '#FFFFFF'),
  ];
}

export default function drawHourOfLightLost(): CardArt {
  const branch =
    'M-10 540Q160 522 300 532Q400 530 510 480V500Q440 540 380 552L450 580 440 590 340 560Q160 566-10 596Z';
  const leaves =
    traceLeaf([440, 512], 60, -86) +
    traceLeaf([466, 502], 56, -56) +
    traceLeaf([440, 526], 60, 16) +
    traceLeaf([36, 540], 56, -104);
  return {
    background: [
      drawSky([0, '#141C3E'], [0.4, '#3A3A62'], [0.75, '#A8645A']),
      drawStars({ seed: 17, count: 50, bounds: [0, 0, 240, 280] }),
      drawPines({
        seed: 4,
        fromX: -20,
        toX: 520,
        y: 620,
        height: 240,
        count: 9,
        fill: '#4E3A5AB3',
      }),
      drawPines({ seed: 7, fromX: -20, toX: 520, y: 720, height: 240, count: 8, fill: '#2A2442' }),
      drawRimLitShape({
        pathData: branch,
        fill: '#2E1A24',
        rimColor: '#D98A4E',
        shadowOffset: [0, 3],
      }),
    ],
    subject: [drawSunDial(), drawSquirrel()],
    foreground: [
      fillPath(leaves, createGradient(['#F5B02E', '#C2451E'])),
      drawSparkles(
        [
          [326, 300, 7],
          [346, 334, 9],
          [372, 350, 5],
        ],
        '#FFE9A0',
      ),
      drawScatteredLeaves({ seed: 6, count: 6, bounds: [30, 90, 170, 130] }, 30, '#E58A2E'),
    ],
  };
}
