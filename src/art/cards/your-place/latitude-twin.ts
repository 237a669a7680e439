import {
  clipLayer,
  createGradient,
  fadeLayer,
  fillEllipse,
  fillPath,
  strokePath,
  traceArc,
  traceCircle,
  traceEllipse,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceLand } from '@/art/layers/globe';
import { drawMapPin } from '@/art/layers/mapPin';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { tracePalm, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const DOME = traceCircle(0, 0, 108);

function drawSnowGlobe(transform: Transform, scene: Layer): Layer {
  const base = fillPath(
    'M-70 84Q0 102 70 84L88 132Q0 154-88 132Z',
    createGradient(['#D9564A', '#9A2438', '#5A1630'], [0, 0], [1, 0]),
  );
  const baseTrim = strokePath('M-70 84Q0 102 70 84M-84 128Q0 148 84 128', '#FFD27A', 6);
  return transformLayer(transform, [
    fillEllipse(16, 140, 108, 18, '#10203A59'),
    clipLayer(DOME, scene),
    strokePath(DOME, '#FFFFFFB3', 3),
    strokePath(traceArc([0, 0], 94, 200, 250), '#FFFFFF99', 7),
    base,
    baseTrim,
  ]);
}

function drawSnowyCity(): Layer {
  const towers =
    traceRect(-70, -10, 30, 70) +
    traceRect(-36, -48, 32, 108) +
    traceRect(34, -22, 30, 82) +
    'M10 60L14-50L16-96L18-50L22 60Z' +
    traceEllipse(16, -48, 12, 7);
  const windows = traceRepeated(
    6,
    (index) => `M-29 ${index * 14 - 36}h20M41 ${index * 14 - 12}h18M-63 ${index * 14}h18`,
  );
  return [
    fillPath(DOME, createGradient(['#1B2A78', '#7FA6EA'])),
    fillPath(towers, '#1A2258'),
    strokePath(windows, '#FFD966', 5, { dashPattern: [4, 4], lineCap: 'butt' }),
    fillEllipse(0, 88, 130, 42, createGradient(['#FFFFFF', '#8FB0EA'])),
    fillPath(tracePine(-76, 68, 52) + tracePine(76, 70, 46), '#DDEFFF'),
    drawDots({ seed: 2, count: 60, bounds: [-104, -104, 208, 170], maxRadius: 2.8 }),
  ];
}

function drawSunnyTown(): Layer {
  const walls = traceRect(-72, 8, 40, 50) + traceRect(-30, -12, 54, 70) + traceRect(26, 16, 30, 42);
  const roofs = 'M-78 8l26-22 26 22ZM-30-12a27 32 0 0 1 54 0ZM22 16l19-16 19 16ZM-6-42l3-18 3 18Z';
  const doors =
    'M-11 56V28a8 8 0 0 1 16 0v28ZM-58 22h11v14h-11ZM36 26h10v12H36Z' + traceCircle(-3, 4, 5);
  return [
    fillPath(DOME, createGradient(['#35B4F0', '#FFF0C2'])),
    drawSun({ x: -48, y: -54, radius: 15 }),
    fillPath(walls, createGradient(['#FFFFFF', '#F7D2A0'], [0, 0], [1, 0])),
    fillPath(roofs, '#E8603A'),
    fillPath(doors, '#2A66B8'),
    fillEllipse(0, 92, 130, 40, '#F7C65E'),
    fillPath(tracePalm([74, 66], [60, -30], 42), '#16804E'),
  ];
}

export default function drawLatitudeTwin(): CardArt {
  const map = fillPath(
    traceLand({ x: 250, y: 420, radius: 470, center: [-36, 34] }),
    createGradient(['#F7E7B8', '#D9B072']),
  );
  const sharedParallel = 'M-10 356Q250 420 510 356';

  return {
    background: [
      drawSky('#56BDB8', '#1F7F92', '#123F62'),
      fadeLayer(0.6, map),
      strokePath(
        'M-10 110Q250 200 510 110M-10 236Q250 312 510 236M-10 600Q250 640 510 600M250 0V700M170 0Q60 300 50 700M330 0Q440 300 450 700',
        '#FFFFFF33',
        1.5,
      ),
      drawGlow({ x: 250, y: 300, radius: 300, color: '#FFF6D6', opacity: 0.45 }),
      transformLayer({ y: 110 }, [
        strokePath(sharedParallel, '#FFF6E0', 11),
        strokePath(sharedParallel, '#E5303F', 6, { dashPattern: [14, 12] }),
      ]),
    ],
    subject: [
      drawSnowGlobe({ x: 130, y: 322, scale: 1.06, rotationDeg: 3 }, drawSnowyCity()),
      drawSnowGlobe({ x: 370, y: 322, scale: 1.06, rotationDeg: -3 }, drawSunnyTown()),
      drawMapPin({ x: 134, y: 196, scale: 1.1 }),
      drawMapPin({ x: 366, y: 196, scale: 1.1 }),
    ],
    foreground: strokePath('M168 136Q250 84 332 136', '#FFFFFF', 4, { dashPattern: [1, 11] }),
  };
}
