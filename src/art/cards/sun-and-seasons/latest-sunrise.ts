import {
  createGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars, drawSun } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const DIAL_CENTER: Point = [196, 398];

function drawWinterDawn(): Layer {
  return [
    drawSky([0, '#0B1240'], [0.32, '#27358A'], [0.5, '#8A5CB0'], [0.6, '#FF9A8A']),
    drawStars({ seed: 14, count: 70, bounds: [0, 0, 500, 300] }),
    drawSun({ x: 392, y: 428, radius: 30, color: '#FFE9C2', glowColor: '#FFB088' }),
    fillPath(
      'M0 400Q200 404 330 424T500 414V700H0Z',
      createGradient(['#B9A6DE', [0.4, '#4C55A8']]),
    ),
    drawPines({ seed: 5, fromX: 320, toX: 470, y: 506, height: 84, count: 5, fill: '#232A6E' }),
    drawSnowCrystals(
      [
        [92, 130, 34],
        [140, 96, 16],
        [412, 140, 26],
        [420, 262, 15],
      ],
      2,
      '#DDE9FFB3',
    ),
  ];
}

function drawWindowFrame(): Layer {
  const opening = traceRect(42, 56, 416, 464, 10);
  const curtains =
    'M0 0H96Q80 190 22 300Q40 420 30 530H0ZM500 0H430Q440 190 482 300Q466 420 474 530H500Z';
  return [
    fillPath(traceRect(0, 0, 500, 700) + opening, '#171A48', { fillRule: 'evenodd' }),
    strokePath(opening + 'M270 56V520M42 206H458', '#4A4F9A', 13),
    drawRimLitShape({
      pathData: curtains,
      fill: createGradient(['#0F5E6E', '#123A58']),
      rimColor: '#58B4B8',
      shadowOffset: [0, -5],
    }),
    fillPath('M20 520H480L520 580H-20Z', createGradient(['#B58AB4', '#5C4A8E'])),
    fillEllipse(180, 548, 130, 13, '#1A164880'),
  ];
}

function drawAlarmClock(): Layer {
  const drawBell = (rotationDeg: number): Layer =>
    transformLayer(
      { x: DIAL_CENTER[0], y: DIAL_CENTER[1], rotationDeg },
      fillPath(
        'M-50-130C-50-184 50-184 50-130H5V-110H-5V-130Z' + traceCircle(0, -174, 8),
        createGradient(['#B86E1E', '#FFC94A', '#FFF3C0'], [0, 0], [1, 0]),
      ),
    );
  const hourTicks = traceRepeated(12, (index) =>
    traceLine(
      getPolarPoint(DIAL_CENTER, index % 3 === 0 ? 70 : 78, index * 30),
      getPolarPoint(DIAL_CENTER, 85, index * 30),
    ),
  );
  const hands = traceLine(
    getPolarPoint(DIAL_CENTER, 48, 180),
    DIAL_CENTER,
    getPolarPoint(DIAL_CENTER, 64, 270),
  );
  return [
    strokePath('M134 490L110 542M258 490L282 542M196 282V250m-12 0h24', '#E8A93A', 13),
    drawBell(-34),
    drawBell(34),
    drawRimLitShape({
      pathData: traceCircle(...DIAL_CENTER, 118),
      fill: createGradient(['#FF6A5A', '#9C1638'], [1, 0.2], [0, 0.8]),
      rimColor: '#FFD0B0',
      shadowOffset: [-4, 0],
    }),
    fillPath(
      traceCircle(...DIAL_CENTER, 96),
      createGradient(['#FFFAEA', '#D9C9DC'], [1, 0.2], [0, 0.8]),
      { stroke: '#7A1232', strokeWidth: 5 },
    ),
    strokePath(hourTicks, '#4A3A6E', 4.5),
    strokePath(hands, '#231C4E', 9),
    strokePath(
      traceLine(DIAL_CENTER, getPolarPoint(DIAL_CENTER, 68, 44)) + traceCircle(...DIAL_CENTER, 4),
      '#EE3B48',
      3.5,
    ),
  ];
}

export default function drawLatestSunrise(): CardArt {
  const soundArcs = traceRepeated(
    2,
    (index) =>
      traceArc([278, 280], 66 + index * 16, -48, -4) +
      traceArc([114, 280], 62 + index * 16, 190, 230),
  );
  return {
    background: [drawWinterDawn(), drawWindowFrame()],
    subject: drawAlarmClock(),
    foreground: strokePath(soundArcs, '#FFE9A8', 4),
  };
}
