import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawMirroredPair, drawWaterReflection } from '@/art/layers/mirroring';
import { drawMoon } from '@/art/layers/moon';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const WATERLINE_Y = 556;

function drawTorii(): Layer {
  const roof = 'M38 268Q250 312 462 268L452 292Q250 326 48 292Z';
  const lintel = 'M62 290Q250 322 438 290L432 314Q250 336 68 314Z';
  const tieBeam = traceRect(78, 352, 344, 20);
  const pillar = 'M100 318H128L142 556H106Z';
  const supportPost =
    traceRect(164, 464, 20, 92) + traceRect(120, 482, 76, 10) + traceRect(120, 518, 76, 10);
  const postCapAndTideMarks = 'M154 466l20-16 20 16ZM105 534h36l1 22h-36ZM164 538h20v18h-20Z';
  const vermilion = createGradient(['#FF6A3D', '#B01F30']);
  return [
    drawMirroredPair(250, [
      fillPath(supportPost, '#A82238'),
      drawRimLitShape({
        pathData: pillar,
        fill: vermilion,
        rimColor: '#FFC48A',
        shadowOffset: [3, 0],
      }),
      fillPath(postCapAndTideMarks, '#2A1C34'),
    ]),
    drawRimLitShape({
      pathData: lintel + tieBeam,
      fill: vermilion,
      rimColor: '#FFB37A',
      shadowOffset: [0, -3],
    }),
    drawRimLitShape({ pathData: roof, fill: '#1C2238', rimColor: '#9FE0D1', shadowOffset: [0, 3] }),
    fillPath(traceRect(236, 316, 28, 42, 2), '#1C2238', { stroke: '#FFCF6B', strokeWidth: 4 }),
  ];
}

export default function drawMoonAndMercury(): CardArt {
  const moon = { x: 226, y: 154, radius: 82 };
  const torii = drawTorii();
  return {
    background: [
      drawSky(
        '#08203A',
        [0.35, '#115A68'],
        [0.58, '#2F8A88'],
        [0.68, '#A8C48A'],
        [0.74, '#FFD07A'],
      ),
      drawStars({ seed: 42, count: 60, bounds: [0, 0, 500, 280] }),
      drawGlow({ x: 232, y: 210, radius: 150, color: '#E6FFE6', opacity: 0.35 }),
      fillCircle(moon.x, moon.y, moon.radius, '#14505E'),
      drawHills({ seed: 3, y: 520, height: 56, fill: '#4A7F7A' }),
      fillRect(0, 514, 500, 186, createGradient(['#F0C880', [0.25, '#2F7F84'], '#08203A'])),
      drawWaterHighlights({ seed: 2, x: 250, y: 524, width: 170, height: 90, color: '#FFF0C299' }),
      drawWaterReflection(torii, WATERLINE_Y, 0.35),
      drawRippleRings(
        [
          [112, WATERLINE_Y, 76],
          [388, WATERLINE_Y, 76],
        ],
        '#FFFFFF80',
      ),
    ],
    subject: [
      drawMoon({ ...moon, phaseDeg: 42, rotationDeg: 85, shadowColor: '#1F6470' }),
      drawGlowingPlanet({ planet: 'mercury', x: 250, y: 438, radius: 56, sunAngleDeg: 85 }),
      torii,
    ],
  };
}
