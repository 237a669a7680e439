import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceRepeated,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawToucan(): Layer {
  const bill = 'M232 186C290 150 400 170 430 262Q400 240 380 246Q310 262 236 246Z';
  const body = fillPath(
    'M236 186C190 156 140 190 134 260C110 320 116 390 146 430L122 530Q146 544 172 530L186 440C250 420 268 340 250 280Z',
    createGradient(['#0E1228', '#2A3358'], [0, 0], [1, 0]),
  );
  const bib = fillPath(
    'M234 188C196 176 176 210 180 256C182 310 220 336 254 318Q258 280 238 246Z',
    createGradient(['#FFF7B8', '#FFD21F']),
  );
  const wing = fillPath(
    'M150 280C200 300 206 380 146 440C118 390 120 320 150 280Z',
    createGradient(['#3F4F86', '#10142E'], [0, 0], [1, 0]),
  );
  return [
    fillPath('M160 430L196 428Q196 470 168 478Z', '#F0303F'),
    body,
    strokePath('M190 298Q214 336 253 322', '#F0303F', 7),
    bib,
    wing,
    fillPath(bill, createGradient(['#C9F03D', '#6FD648'], [0, 0], [1, 0])),
    clipLayer(bill, [
      fillPath(traceLeaf([256, 216], 124, 4, 24), '#FF8A1F'),
      fillPath(traceLeaf([256, 244], 100, -2, 14), '#2FC9E8'),
      fillCircle(432, 236, 52, '#D91F4F'),
    ]),
    strokePath('M236 226Q350 212 426 256M233 187L237 246', '#1A1A30', 3),
    fillCircle(208, 214, 14, '#5FE0C9'),
    fillCircle(208, 214, 7, '#0E1020'),
    fillCircle(210, 211, 2.2, '#FFFFFF'),
    strokePath(
      'M200 430l2 12m0 0q-9 4-7 16m7-16q7 5 5 16M222 416l8 24m0 0q-8 5-6 16m6-16q8 4 7 15',
      '#4FA8F0',
      6,
    ),
  ];
}

function drawFrond(transform: Transform, color: Color): Layer {
  const leaflets = traceRepeated(
    11,
    (index) =>
      traceLeaf([index * 20, 0], 92 - index * 5, -58 + index * 3, 16) +
      traceLeaf([index * 20, 0], 92 - index * 5, 58 - index * 3, 16),
  );
  return transformLayer(transform, fillPath(leaflets + traceLeaf([0, 0], 260, 0, 7), color));
}

export default function drawRainforest(): CardArt {
  const trunks = fillPath(
    'M60 0h26l8 700H44ZM300 0h18l10 700h-36ZM420 0h36l14 700h-62Z',
    createGradient(['#1F7F6666', '#5FC29A33']),
  );
  const sunbeams = fillPath(
    'M400 0h50L230 600H90ZM480 0h30L420 600H330Z',
    createGradient(['#FFFBC259', '#FFFBC200']),
  );
  const branch = [
    fillPath(
      'M-10 470Q200 424 510 440V466Q220 450-10 508Z',
      createGradient(['#8A5A34', '#3A2418']),
    ),
    strokePath('M-10 470Q200 424 510 440', '#7FCB45', 6),
  ];
  const bromeliad = [
    fillPath(
      traceRepeated(7, (index) => traceLeaf([386, 440], 70, 195 + index * 25, 14)),
      '#1F9A52',
    ),
    fillPath(
      traceRepeated(5, (index) => traceLeaf([386, 432], 62, 234 + index * 18, 12)),
      createGradient(['#FFB03D', '#F0286B']),
    ),
  ];

  return {
    background: [
      drawSky('#0C5A4A', '#7FD9A0', '#1F8A6B', '#06302E'),
      drawGlow({ x: 340, y: 210, radius: 260, color: '#F5FFC2', opacity: 0.8 }),
      trunks,
      drawBillows({ seed: 4, from: [0, 540], to: [500, 520], radius: 66 }, '#2F9F78', '#0B4A40'),
      drawFogBand(450, 170, '#DFFFE873'),
      sunbeams,
      strokePath('M90 0Q150 190 290 0M330 0Q400 170 500 90M462 0Q446 180 470 330', '#0E5238', 4),
      drawFrond({ x: -30, y: 20, rotationDeg: 34 }, '#0A4432'),
      drawFrond({ x: 540, y: 10, rotationDeg: 156 }, '#126B42'),
      branch,
      bromeliad,
    ],
    subject: drawToucan(),
    foreground: [
      drawFrond({ x: 520, y: 660, rotationDeg: 220 }, '#0F6B45'),
      drawFrond({ x: -40, y: 700, rotationDeg: -62 }, '#0A4A38'),
      fillPath(
        traceDrip(74, 240, 6) +
          traceDrip(330, 340, 5) +
          traceDrip(470, 356, 6) +
          traceDrip(50, 340, 4),
        '#E6FFFA',
      ),
    ],
  };
}
