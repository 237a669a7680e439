import {
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow, drawStars, traceRays } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const BRASS = createAbsoluteGradient(['#FFF0B0', '#F2B63E', '#A85F1C'], [60, 150], [440, 420]);

function drawMapleLeaf(transform: Transform, color: Color): Layer {
  const blade =
    'M0-50L9-32 19-37 15-10 30-24 33-15 47-18 42-1 48 4 24 21 26 30 2 26V50H-2V26L-26 30-24 21-48 4-42-1-47-18-33-15-30-24-15-10-19-37-9-32Z';
  return transformLayer(transform, [
    fillPath(blade, color),
    strokePath('M0 24V-32M0 20L32-6M0 20L-32-6', '#5A142A59', 2),
  ]);
}

function drawBalance(): Layer {
  const column =
    'M243 190H257L260 400Q278 420 262 444V486Q268 516 312 524L322 548H178L188 524Q232 516 238 486V444Q222 420 240 400Z';
  const beam =
    'M96 184Q92 204 116 202C170 200 196 166 250 180C304 166 330 200 384 202Q408 204 404 184';
  const chains = 'M42 396L116 206 190 396M310 396L384 206 458 396';
  const pans = 'M32 394H200Q184 440 116 440T32 394ZM300 394H468Q452 440 384 440T300 394Z';
  const pointer = 'M250 100L262 150 250 176 238 150Z';
  return [
    strokePath(chains, '#FFE3A0', 4, { dashPattern: [5, 6] }),
    fillPath(
      column,
      createGradient(
        [
          [0.3, '#FFE9A0'],
          [0.5, '#E8A434'],
          [0.7, '#8F4C18'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    strokePath(beam, BRASS, 13),
    fillPath(pointer + traceCircle(250, 180, 22), BRASS),
    fillCircle(250, 180, 10, '#A8283A'),
    fillPath(pans, createGradient(['#F7C352', '#8F4C18'])),
    strokePath('M32 394H200M300 394H468M236 446h28M238 398h24M190 524H310', '#FFF2C0', 5),
  ];
}

export default function drawAutumnEquinox(): CardArt {
  const sky = fillRect(
    0,
    0,
    500,
    700,
    createGradient(
      [
        [0, '#FFB04A'],
        [0.36, '#E2603F'],
        [0.62, '#6E2A66'],
        [1, '#1E1648'],
      ],
      [0, 0.56],
      [1, 0.44],
    ),
  );
  const forest = [
    drawBillows({ seed: 4, from: [0, 520], to: [500, 520], radius: 52 }, '#B83C3C', '#6A1E42'),
    drawBillows({ seed: 9, from: [0, 560], to: [500, 560], radius: 40 }, '#7C2238', '#3E1230'),
  ];
  const stump = [
    fillPath('M140 548H360Q358 620 400 700H100Q142 620 140 548Z', '#46201F'),
    fillEllipse(250, 548, 110, 20, '#C9854E'),
    strokePath(traceEllipse(250, 548, 92, 14), '#8A4E2C', 2),
  ];
  return {
    background: [
      sky,
      drawStars({ seed: 9, count: 60, bounds: [290, 0, 210, 440] }),
      fillPath(traceRays([116, 350], 170, 14), createRadialGradient(['#FFF3C4B3', '#FFF3C400'])),
      fillRect(0, 550, 500, 150, '#3E1230'),
      forest,
      stump,
    ],
    subject: [
      drawGlow({ x: 116, y: 352, radius: 140, color: '#FFF0A0', opacity: 0.9 }),
      fillCircle(116, 354, 50, createRadialGradient(['#FFFFFF', '#FFF6C2', '#FFD94A'])),
      drawGlow({ x: 384, y: 352, radius: 120, color: '#C7D2FE' }),
      drawMoon({ x: 384, y: 354, radius: 50 }),
      drawBalance(),
    ],
    foreground: [
      drawMapleLeaf({ x: 70, y: 116, scale: 0.8, rotationDeg: -30 }, '#B81F2E'),
      drawMapleLeaf({ x: 170, y: 84, scale: 0.45, rotationDeg: 40 }, '#FFD04A'),
      drawMapleLeaf({ x: 352, y: 110, scale: 0.5, rotationDeg: 110 }, '#F0722A'),
      drawMapleLeaf({ x: 84, y: 534, scale: 1.05, rotationDeg: -50 }, '#FFAE2E'),
      drawMapleLeaf({ x: 416, y: 530, scale: 0.85, rotationDeg: 36 }, '#EE4F2C'),
    ],
  };
}
