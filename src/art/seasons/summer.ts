import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  transformLayer,
  type Layer,
} from '../drawing';
import { traceCloud } from '../layers/clouds';
import { drawDistantBirds } from '../layers/distantBirds';
import { drawGrassBlades } from '../layers/plants';
import { drawSparkles, drawSun, traceRays } from '../layers/sky';
import { drawWaterHighlights } from '../layers/water';
import { drawPageSky, PAGE_WIDTH } from './pageCanvas';

const HORIZON_Y = 136;
const SHORELINE = 'M-10 186Q50 176 110 188T240 196T370 200T510 190';

const OUTLINES = {
  sand: `${SHORELINE}V300H-10Z`,
  dune: 'M-10 240Q70 240 150 252T340 252T510 240V300H-10Z',
  waves:
    'M16 156q7-5 14 0t14 0M168 170q7-5 14 0t14 0M404 176q7-5 14 0t14 0t14 0M196 148q5-4 10 0t10 0',
  cliff: 'M384 152L400 134L408 116L440 108L510 104V156Q440 160 384 152Z',
  cliffShade: 'M430 156L438 132L456 118L510 112V156ZM400 153L412 130L418 155Z',
  cliffGrass: 'M404 120Q412 106 444 103T510 98V116Q480 122 456 117T404 120Z',
  tower: 'M-14 0L-9-58H9L14 0Z',
  towerStripes: 'M-16-12h32v-12h-32ZM-16-36h32v-12h-32Z',
  lanternFrame: 'M-13-57v-5h26v5ZM-11-73L0-85L11-73ZM-1-73h2v12h-2Z',
  mainsail: 'M2-12V-76Q30-48 34-12Z',
  jib: 'M-2-12V-66Q-14-36-30-12Z',
  hull: 'M-36-8H38Q34 6 22 6H-20Q-30 4-36-8ZM-1-8V-84L13-80L1-76V-8Z',
  canopy:
    'M-78-100Q-64-148 0-150Q64-148 78-100Q62-108 48-98Q32-107 17-97Q0-106-17-97Q-32-107-48-98Q-62-108-78-100Z',
  canopyStripes:
    'M0-150Q-38-140-48-98Q-32-107-17-97Q-15-132 0-150ZM0-150Q38-140 48-98Q32-107 17-97Q15-132 0-150Z',
  towel: 'M62 214H164L186 238H40Z',
  towelStripes: 'M80 214h12L84 238H66ZM107 214h12L122 238H104ZM134 214h12L160 238H142Z',
  castle:
    'M-48 0L-42-36h5v5h5v-5h5v5h5v-5h5L-16-22h2L-12-54h5v5h4v-5h6v5h4v-5h5L14-22h2L17-36h5v5h5v-5h5v5h5v-5h5L48 0Q0 8-48 0Z',
  castleOpenings: 'M-7 4V-9a7 7 0 0 1 14 0V4ZM-2-32v-7h4v7ZM-33-15v-7h4v7ZM29-15v-7h4v7Z',
  ballPanels: ['M0-14A14 14 0 0 0-10 10Q-10-6 0-14Z', 'M0-14A14 14 0 0 1 6 12.6Q9-4 0-14Z'],
};

function drawLighthouse(): Layer {
  return [
    fillPath(OUTLINES.cliff, createGradient(['#F0C9A0', '#B98A78'])),
    fillPath(OUTLINES.cliffShade, '#7C5A6A66'),
    fillPath(OUTLINES.cliffGrass, createGradient(['#8FDC5E', '#3BA55A'])),
    transformLayer({ x: 452, y: 109 }, [
      fillPath(OUTLINES.tower, createGradient(['#FFFFFF', '#FFFFFF', '#BFD3EE'], [0, 0], [1, 0])),
      clipLayer(OUTLINES.tower, fillPath(OUTLINES.towerStripes, '#EF3B44')),
      fillRect(-8, -73, 16, 12, '#FFE28A'),
      fillPath(OUTLINES.lanternFrame, '#1E3A6E'),
    ]),
  ];
}

function drawSailboat(): Layer {
  return transformLayer({ x: 326, y: 154, scale: 0.82, rotationDeg: -3 }, [
    fillPath(OUTLINES.mainsail, createGradient(['#FFFFFF', '#DCEBFA'], [0, 0], [1, 0])),
    fillPath(OUTLINES.jib, createGradient(['#FFD84A', '#FB9A1E'])),
    fillPath(OUTLINES.hull, '#1E3A6E'),
    strokePath('M-42 7q8-4 16 0t16 0t16 0t16 0t16 0t16 0', '#FFFFFF', 2.6),
  ]);
}

function drawSwimmer(): Layer {
  return transformLayer({ x: 226, y: 174 }, [
    fillPath(traceEllipse(0, 3, 30, 7), '#FFFFFF80'),
    fillPath(traceEllipse(0, -2, 21, 8), '#E8488A'),
    strokePath('M0-4V-13M-4-5V-12L-14-17L-18-27M4-5V-12L14-17L19-27', '#9A6240', 5.5),
    fillCircle(0, -25, 10, '#2A1730'),
    fillCircle(0, -22, 7.5, '#A96E48'),
    strokePath('M-3-24v0.5M3-24v0.5M-2.5-19.5q2.5 2 5 0', '#2A1730', 1.4),
    strokePath('M-17-2Q0 7 17-2', '#FF7DB3', 8),
  ]);
}

function drawParasol(): Layer {
  return [
    fillPath(OUTLINES.towel, '#1D7FE0'),
    fillPath(OUTLINES.towelStripes, '#FFFFFF'),
    fillPath(traceEllipse(66, 226, 70, 12), '#7A4A2A33'),
    transformLayer({ x: 66, y: 218, rotationDeg: 12 }, [
      strokePath('M0 0V-156', '#7A4632', 4),
      fillPath(OUTLINES.canopy, createGradient(['#D92B45', '#FF6B57'], [0, 1], [0, 0])),
      fillPath(OUTLINES.canopyStripes, createGradient(['#FFFFFF', '#FFE9D6'])),
    ]),
  ];
}

function drawSandcastle(): Layer {
  return transformLayer({ x: 404, y: 236 }, [
    fillPath(traceEllipse(14, 3, 56, 7), '#7A4A2A40'),
    fillPath(OUTLINES.castle, createGradient(['#FBD07C', '#CE8636'], [0, 0], [1, 0.4])),
    fillPath(`${OUTLINES.castleOpenings}M-1-54V-74h2v20Z`, '#7A4632'),
    fillPath('M1-74L19-68L1-62Z', '#EF3B44'),
  ]);
}

function drawBeachBall(): Layer {
  return transformLayer({ x: 286, y: 221, rotationDeg: 20 }, [
    fillCircle(0, 0, 14, createRadialGradient(['#FFFFFF', '#FFFFFF', '#C9D6EA'], [0.4, 0.3], 0.75)),
    fillPath(OUTLINES.ballPanels[0], '#EF3B44'),
    fillPath(OUTLINES.ballPanels[1], '#10B981'),
  ]);
}

function drawDune(): Layer {
  const shade = createAbsoluteGradient(['#34B58A', '#0B6478'], [0, 206], [0, 256]);
  return [
    drawGrassBlades(
      { seed: 3, count: 22, bounds: [-4, 246, 40, 6], height: 44, slant: 0.2 },
      shade,
    ),
    drawGrassBlades({ seed: 8, count: 22, bounds: [462, 250, 40, 6], height: 48 }, shade),
    drawGrassBlades({ seed: 1, count: 110, bounds: [0, 256, PAGE_WIDTH, 6], height: 22 }, shade),
    fillPath(OUTLINES.dune, shade),
  ];
}

export function drawSummer(): Layer {
  return [
    drawPageSky('#0A7BE0', [0.3, '#5CC4F7'], [0.47, '#D2F4FF']),
    fillPath(traceRays([250, 48], 330, 14), createRadialGradient(['#FFFFFF4D', '#FFFFFF00'])),
    drawSun({ x: 250, y: 48, radius: 25, color: '#FFF7C9', glowColor: '#FFF1A8' }),
    fillPath(
      traceCloud(200, 136, 70) + traceCloud(378, 62, 56) + traceCloud(14, 136, 64),
      '#FFFFFFE6',
    ),
    drawDistantBirds(
      [
        [152, 32, 10],
        [122, 20, 7],
        [330, 30, 7],
      ],
      '#FFFFFF',
    ),
    fillRect(0, HORIZON_Y, PAGE_WIDTH, 74, createGradient(['#0B74C9', '#12B4D6', '#7CF0DC'])),
    drawWaterHighlights({ seed: 5, x: 256, y: 140, width: 60, height: 20, color: '#FFFFFFB3' }),
    strokePath(OUTLINES.waves, '#FFFFFFB3', 2),
    drawLighthouse(),
    drawSailboat(),
    drawSwimmer(),
    fillPath(OUTLINES.sand, createAbsoluteGradient(['#FFF0C4', '#F6C46E'], [0, 186], [0, 260])),
    strokePath(SHORELINE, '#FFFFFF', 6),
    drawParasol(),
    drawSandcastle(),
    fillPath(traceEllipse(290, 235, 15, 3), '#7A4A2A40'),
    drawBeachBall(),
    drawDune(),
    drawSparkles([
      [278, 166, 5],
      [140, 154, 4],
      [366, 178, 4],
    ]),
  ];
}
