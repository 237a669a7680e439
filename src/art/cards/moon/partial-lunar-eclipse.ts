import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const MOON = { x: 268, y: 200, radius: 122 };
const MOON_DISC = traceCircle(MOON.x, MOON.y, MOON.radius);

function drawEclipsedMoon(): Layer {
  const umbra = createRadialGradient([
    [0.5, '#A8401F'],
    [0.8, '#4A1A24F5'],
    [0.93, '#22122EE6'],
    [1, '#22122E00'],
  ]);
  return [drawMoon(MOON), clipLayer(MOON_DISC, fillCircle(420, 90, 196, umbra))];
}

function drawTemple(): Layer {
  const columns = traceMarkGrid(
    { origin: [100, 410], step: [55, 0], columnCount: 6 },
    'h26v7l-4 5 4 96h-26l4-96-4-5Z',
  );
  const flutes = traceMarkGrid(
    { origin: [110, 424], step: [55, 0], columnCount: 6 },
    'l-1 92m8 0l-1-92',
  );
  const pediment = 'M80 380L250 326 420 380Z';
  const tympanum = 'M126 374L250 337 374 374Z';
  const triglyphs = traceMarkGrid(
    { origin: [107, 384], step: [27.5, 0], columnCount: 11 },
    'h12v13h-12Z',
  );
  const steps = traceRepeated(3, (index) =>
    traceRect(88 - index * 14, 518 + index * 12, 324 + index * 28, 11),
  );
  return [
    fillPath(traceRect(88, 520, 324, 30), '#7A4A4E'),
    drawRimLitShape({
      pathData: columns,
      fill: createGradient(['#C9908A', '#FFE0A0']),
      rimColor: '#FFF6DC',
      shadowOffset: [3, 0],
    }),
    strokePath(flutes, '#9A5A4E66', 2),
    fillRect(92, 380, 316, 30, createGradient(['#A87888', '#F0C09A'])),
    fillPath(triglyphs, '#6B4468'),
    drawRimLitShape({
      pathData: pediment,
      fill: '#E0B8A8',
      rimColor: '#FFFBEB',
      shadowOffset: [0, 4],
    }),
    fillPath(tympanum, createGradient(['#54345E', '#8F5A70'])),
    fillPath(steps, createGradient(['#FFE0A8', '#B8786A'])),
  ];
}

export default function drawPartialLunarEclipse(): CardArt {
  const headland = 'M-10 590L36 552H462L510 584V710H-10Z';
  const cypresses =
    traceLeaf([34, 580], 200, -90, 34) +
    traceLeaf([470, 580], 170, -90, 30) +
    traceLeaf([496, 590], 130, -90, 26);
  const unshadowedMoon = 'M234 83A122 122 0 1 0 370 267A186 186 0 0 1 234 83Z';
  const temple = drawTemple();
  return {
    background: [
      drawSky('#0F1038', [0.45, '#35286B'], [0.72, '#9A4A80']),
      drawStars({ seed: 14, count: 90, bounds: [0, 0, 500, 420] }),
      drawGlow({ x: 230, y: 230, radius: 250, color: '#F5DDE6', opacity: 0.55 }),
      drawEclipsedMoon(),
      drawHills({ seed: 4, y: 490, height: 36, fill: '#54306E' }),
      fillRect(0, 488, 500, 212, createGradient(['#4A3C8F', '#141440'])),
      drawGlow({ x: 250, y: 500, radius: 250, radiusY: 120, color: '#FFA85A', opacity: 0.8 }),
      drawRimLitShape({
        pathData: headland,
        fill: createGradient(['#4A2844', '#170F28']),
        rimColor: '#C9805E',
        shadowOffset: [0, 4],
      }),
      fillPath(cypresses, createGradient(['#1F3A4A', '#10142C'])),
    ],
    subject: temple,
    foreground: drawPerson({ x: 250, y: 519, height: 58, pose: 'pointing', color: '#24142E' }),
    silhouette: [fillPath(unshadowedMoon, '#000000'), temple],
  };
}
