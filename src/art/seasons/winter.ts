import {
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  traceEllipse,
  traceRect,
  transformLayer,
  type Layer,
} from '../drawing';
import { traceTaperedCurve } from '../layers/bezierCurves';
import { drawExplorerChild } from '../layers/explorerChild';
import { drawDots } from '../layers/particles';
import { drawRimLitShape } from '../layers/rimLight';
import { drawGlow, drawSparkles, drawStars, drawSun } from '../layers/sky';
import { drawPines, tracePine } from '../layers/trees';
import { drawPageSky, PAGE_WIDTH } from './pageCanvas';

const OUTLINES = {
  mountains:
    'M-10 150L36 96L66 120L112 66L168 132L200 116L262 166L318 122L346 134L404 72L452 118L482 100L510 130V200H-10Z',
  sunlitSlopes:
    'M36 96L66 120L78 156L50 132L46 116ZM112 66L168 132L190 170L140 136L134 112L118 102ZM200 116L262 166L222 156L212 136ZM404 72L346 134L330 166L378 132L382 110L398 104ZM318 122L262 166L298 156L306 138ZM482 100L452 118L446 140L472 122Z',
  farField: 'M-10 176Q120 160 262 178T510 168V300H-10Z',
  nearField: 'M-10 214Q90 190 220 210T510 216V300H-10Z',
  shadows: 'M200 236Q228 228 252 238L218 272H130ZM126 238h32L100 270H52Z',
  cabinWalls: 'M-44 0V-34L-16-62L12-34H58V0Z',
  cabinGable: 'M-44 0V-34L-16-62L12-34V0Z',
  cabinLogs: 'M-44-8H58M-44-17H58M-44-26H58M-42-35H10M-33-44H1',
  cabinSnow:
    'M-54-29Q-58-33-52-38L-19-70Q-16-73-10-72H38Q42-72 45-68L67-37Q70-29 62-29Q50-25 40-29Q26-25 14-29L-16-58L-47-28ZM19-84q0-6 10-6t10 6ZM-66 8Q-42-9-10-1Q40-11 80 12H-66Z',
  snowmanArms: 'M-18-58L-46-72M-38-68L-42-82M-40-69L-53-66M18-58L46-78M37-72L39-86M40-74L53-73',
  snowmanScarf: 'M-16-75Q0-66 16-75M9-70Q20-62 17-48',
  snowmanHat: 'M-22-99L20-106L21-110L13-110L11-130Q-4-132-17-125L-14-105L-22-103Z',
};

function drawCabin(): Layer {
  const windows = traceRect(-33, -30, 15, 16, 1) + traceRect(24, -22, 22, 13, 1);
  const smoke = traceTaperedCurve(
    [
      [29, -90],
      [16, -112],
      [58, -116],
      [44, -158],
    ],
    5,
    22,
  );
  return transformLayer({ x: 362, y: 206 }, [
    fillPath(smoke, createGradient(['#FFFFFF00', '#FFFFFFB3'])),
    fillPath(OUTLINES.cabinWalls + traceRect(22, -85, 14, 22), '#7A2238'),
    fillPath(OUTLINES.cabinGable, createGradient(['#E2574C', '#B8323F'])),
    strokePath(OUTLINES.cabinLogs, '#4A142E55', 1.4),
    drawGlow({ x: 4, y: -16, radius: 74, radiusY: 40, color: '#FFC65C', opacity: 0.5 }),
    fillPath(windows + traceCircles([[-16, -44, 4]]), '#FFE28A'),
    strokePath('M-25.5-30v16M-33-22h15M35-22v13', '#8A3A2E', 1.4),
    fillPath(traceRect(-10, -27, 15, 27, 2), '#4A142E'),
    fillPath(OUTLINES.cabinSnow, createGradient(['#FFFFFF', '#D5D9FA'], [0, 0], [1, 0.6])),
  ]);
}

function drawSnowman(): Layer {
  const snow = createRadialGradient(['#FFFFFF', [0.55, '#F1F2FF'], '#9FAAEA'], [0.7, 0.3], 0.8);
  const coal = traceCircles([
    [-9, -93, 2.2],
    [3, -94, 2.2],
    [-8, -82, 1.2],
    [-3, -80, 1.2],
    [2, -81, 1.2],
    [6, -84, 1.2],
    [-3, -58, 2.4],
    [-4, -47, 2.4],
    [-4, -28, 2.6],
  ]);
  return transformLayer({ x: 226, y: 240 }, [
    strokePath(OUTLINES.snowmanArms, '#4A2A3A', 3),
    fillCircle(0, -26, 30, snow),
    fillCircle(0, -57, 23, snow),
    fillCircle(0, -89, 18, snow),
    fillPath(coal + OUTLINES.snowmanHat, '#1E1B4B'),
    fillPath('M-3-91L-26-85L-3-84Q1-88-3-91Z', '#FB7A1E'),
    strokePath(OUTLINES.snowmanScarf, '#EF3B54', 8),
    strokePath('M-12-109L10-113', '#EF3B54', 4.5),
  ]);
}

function drawSnowyPines(): Layer {
  const pines = tracePine(22, 236, 170) + tracePine(68, 214, 96) + tracePine(480, 232, 146);
  return drawRimLitShape({
    pathData: pines,
    fill: createGradient(['#2F54A8', '#17286B']),
    rimColor: '#F1F4FF',
    shadowOffset: [0, 11],
  });
}

export function drawWinter(): Layer {
  return [
    drawPageSky('#16267A', [0.22, '#3F5CC8'], [0.42, '#B49BE0'], [0.56, '#FFC9B0']),
    drawStars({ seed: 12, count: 44, bounds: [0, 0, PAGE_WIDTH, 70] }),
    drawSun({ x: 280, y: 148, radius: 22, glowColor: '#FFD9A8' }),
    fillPath(OUTLINES.mountains, createGradient(['#6F7BD6', '#B3ABE8'])),
    fillPath(OUTLINES.sunlitSlopes, createGradient(['#FFF1EA', '#F0C4DA'])),
    drawPines({ seed: 4, fromX: 0, toX: 190, y: 178, height: 34, count: 16, fill: '#7681D2' }),
    drawPines({ seed: 9, fromX: 320, toX: 500, y: 184, height: 44, count: 13, fill: '#6673C9' }),
    fillPath(OUTLINES.farField, createAbsoluteGradient(['#FFE9E4', '#A9B2EE'], [0, 166], [0, 226])),
    drawCabin(),
    fillPath(
      OUTLINES.nearField,
      createAbsoluteGradient(['#FFFFFF', '#7484DC'], [0, 200], [0, 270]),
    ),
    fillPath(OUTLINES.shadows + traceEllipse(20, 236, 40, 5), '#4B5BC24D'),
    drawSnowyPines(),
    drawDots({
      seed: 21,
      count: 70,
      bounds: [0, 0, PAGE_WIDTH, 240],
      maxRadius: 2.4,
      color: '#FFFFFFD9',
    }),
    drawSnowman(),
    drawExplorerChild({
      x: 140,
      y: 239,
      scale: 0.5,
      coatColor: '#FBBF24',
      hatColor: '#0E9F9A',
      rightArm: [
        [38, -118],
        [58, -136],
      ],
    }),
    drawSparkles([
      [176, 40, 9],
      [306, 52, 6],
      [70, 30, 5],
    ]),
  ];
}
