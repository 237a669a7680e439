import {
  clipLayer,
  createGradient,
  fillPath,
  fillRect,
  mixColors,
  strokePath,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawWaterReflection } from '@/art/layers/mirroring';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const HORIZON_Y = 410;
const WATERLINE_Y = 490;
const STONES = [
  { x: 250, y: 466, radius: 112, radiusY: 36, color: '#54688F' },
  { x: 238, y: 408, radius: 80, radiusY: 30, color: '#C98A78' },
  { x: 258, y: 362, radius: 34, radiusY: 23, color: '#4F8F94' },
  { x: 246, y: 324, radius: 76, radiusY: 20, color: '#8F7FAD' },
  { x: 254, y: 288, radius: 36, radiusY: 20, color: '#E0B07F' },
];

function drawCairn(): Layer {
  return STONES.map(({ color, ...ellipse }, seed) =>
    drawRimLitShape({
      pathData: traceRoundedOutline({ ...ellipse, seed, vertexCount: 10, roughness: 0.05 }),
      fill: createGradient([color, mixColors(color, '#1C2450', 0.55)]),
      rimColor: '#FFF0D1',
      shadowOffset: [3, 3],
    }),
  );
}

/** A feather that balances on the top stone. */
function drawFeather(): Layer {
  const vane =
    'M-96 0C-80-36-40-46-8-44L6-28 6-45C60-48 110-50 150-62C130-20 90 6 44 14L26 2 28 16C-20 22-70 22-96 0Z';
  const shaft = 'M-140-4Q10 8 140-56';
  const barbs = traceRepeated(
    8,
    (index) =>
      `M${index * 22 - 56} ${-30 - index * 1.5}l-16 ${28 - index * 2}l22 ${14 - index * 2}`,
  );
  return transformLayer({ x: 256, y: 252, rotationDeg: 3 }, [
    fillPath(vane, createGradient(['#FFFFFF', [0.55, '#FFE9DB'], '#FF7F6B'], [0, 0], [1, 0])),
    clipLayer(vane, strokePath(barbs, '#D98F8A66', 1.6)),
    strokePath(shaft, '#B8705E', 3.5),
  ]);
}

export default function drawDeadCalm(): CardArt {
  const mountains =
    'M0 410V330L50 296 120 370 170 410ZM300 410L390 336 420 354 470 300 500 322V410Z';
  const farShore = [
    drawSun({ x: 104, y: 336, radius: 24 }),
    fillPath(mountains, createGradient(['#8F9AC2', '#D9BFC2'])),
    drawPines({
      seed: 3,
      fromX: 370,
      toX: 510,
      y: HORIZON_Y + 4,
      height: 64,
      count: 8,
      fill: '#4F7F8F',
    }),
  ];
  const cairn = drawCairn();
  return {
    background: [
      drawSky('#1C6485', [0.3, '#5FB0B0'], [0.5, '#D9E0C2'], [0.58, '#FFD9B0']),
      farShore,
      fillRect(
        0,
        HORIZON_Y,
        500,
        290,
        createGradient(['#FFD9B0', [0.25, '#B8D9C2'], [0.6, '#4FA3AB'], '#1C6485']),
      ),
      drawWaterReflection(farShore, HORIZON_Y),
      drawWaterReflection(cairn, WATERLINE_Y, 0.55),
    ],
    subject: [clipLayer(traceRect(0, 0, 500, WATERLINE_Y), cairn), drawFeather()],
    foreground: strokePath(traceLine([150, WATERLINE_Y], [350, WATERLINE_Y]), '#FFFFFFB3', 2),
  };
}
