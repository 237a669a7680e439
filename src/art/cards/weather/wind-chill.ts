import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Bounds,
  type Layer,
} from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

/** Locks of hair whose roots lie inside `bounds`, blown towards `angleDeg`. */
function traceHairLocks(seed: number, bounds: Bounds, angleDeg: number): string {
  return traceScattered({ seed, count: 44, bounds }, (x, y, getRandom) =>
    traceLeaf([x, y], getRandom(50, 92), angleDeg + getRandom(-9, 9), getRandom(6, 14)),
  );
}

function drawMuskOxBody(): Layer {
  const legs = 'M150 470v70M204 470l4 74M316 470l-4 68M364 460l10 80';
  const hooves = [
    [134, 534],
    [192, 538],
    [296, 532],
    [358, 534],
  ]
    .map(([x, y]) => traceRect(x, y, 32, 20, 6))
    .join('');
  const coat =
    'M92 340C96 250 170 204 236 226Q290 250 340 250C410 256 420 350 408 460Q260 500 120 470Q88 420 92 340Z';
  const frostedBack =
    'M130 262Q180 208 238 224Q290 248 340 248Q380 252 420 284Q370 270 350 276L384 298Q320 272 280 276L306 296Q250 260 206 256L226 276Q170 252 130 262Z';
  return [
    strokePath(legs, '#D9CDBF', 28),
    fillPath(hooves, '#231A22'),
    fillPath(
      traceHairLocks(2, [110, 430, 290, 30], 48) + traceHairLocks(4, [366, 280, 34, 160], 20),
      '#33211F',
    ),
    fillPath(coat, createGradient(['#8A5A38', '#4F3026', '#33211F'])),
    fillPath(traceHairLocks(6, [210, 280, 150, 150], 30), '#B5804F66'),
    fillPath(frostedBack, createGradient(['#FFFFFF', '#CDDDF5'])),
  ];
}

function drawMuskOxHead(): Layer {
  const face = 'M-52-44Q0-70 52-44C62 10 44 50 34 82Q0 104-34 82C-44 50-62 10-52-44Z';
  const horn = fillPath(
    'M2-72C40-90 74-62 78-14C80 18 98 22 112-12C116 50 60 56 54 0C50-30 30-36 2-34Z',
    createGradient(['#FFF6E0', '#DBB98A', '#8A6B55']),
  );
  const beard = traceRepeated(8, (index) =>
    traceLeaf([-42 + index * 12, 56], 90, 66 - index * 3, 16),
  );
  const closedEyes = 'M-42-2q10 10 22 4M42-2q-10 10-22 4';
  const nostrilsAndMouth = 'M-18 56l9 8M18 56l-9 8M-12 80q12 5 24 0';
  return transformLayer({ x: 160, y: 346, rotationDeg: 5, scale: 1.08 }, [
    fillPath(beard, '#24161A'),
    fillPath(face, createGradient(['#4A2E26', '#24161A'])),
    fillEllipse(0, 66, 33, 27, createGradient(['#F5EDE3', '#B9A89E'])),
    strokePath(nostrilsAndMouth, '#33211F', 5),
    strokePath(closedEyes, '#E3EEFF', 4),
    horn,
    transformLayer({ isMirrored: true }, horn),
  ]);
}

export default function drawWindChill(): CardArt {
  const gusts =
    'M-10 150Q140 110 300 150T440 130C450 96 400 92 404 124M-10 210Q60 180 150 190M290 204Q380 226 450 204C486 184 456 156 438 180';
  const driftingSnow = traceScattered(
    { seed: 5, count: 14, bounds: [-120, 490, 520, 80] },
    (x, y) => traceLeaf([x, y], 240, 3, 12),
  );
  return {
    background: [
      drawSky('#1B3585', '#4F8FD6', '#D5EEF7', '#D5EEF7'),
      drawGlow({ x: 30, y: 260, radius: 240, color: '#FFFFFF' }),
      drawRidge({ seed: 4, y: 480, height: 110, fill: createGradient(['#EDF5FF', '#6F9AD9']) }),
      drawHills({ seed: 3, y: 520, height: 30, fill: createGradient(['#F5FAFF', '#8FB0E3']) }),
      fillEllipse(280, 552, 180, 14, '#4F73B855'),
      strokePath(gusts, '#FFFFFF99', 4),
    ],
    subject: [drawMuskOxBody(), drawMuskOxHead()],
    foreground: [
      fillPath(driftingSnow, '#FFFFFF77'),
      drawRain({
        seed: 4,
        count: 60,
        bounds: [-20, 60, 500, 500],
        length: 4,
        slant: 9,
        color: '#FFFFFF88',
      }),
      drawSnowCrystals([
        [66, 110, 18],
        [250, 100, 13],
      ]),
    ],
  };
}
