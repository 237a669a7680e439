import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceScattered,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceAngularOutline } from '@/art/layers/irregularOutline';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawPolarBear(placement: Transform): Layer {
  const farLegs =
    'M30-70L70-70Q66-40 50-18Q64-14 62-2H26Q18-14 26-34ZM-90-70L-44-70Q-52-40-42-16Q-22-14-24-2H-66Q-84-30-90-70Z';
  const body =
    'M-136-100C-132-150-90-170-44-162Q0-152 30-158Q60-158 92-142L108-142Q108-156 119-153Q126-150 125-141Q144-136 152-122L178-110Q182-96 168-92Q140-88 122-92Q98-88 84-74Q88-44 102-18Q124-16 122 0H80Q56-30 42-58Q0-46-56-62Q-72-44-104-32L-110-16Q-92-12-94 0H-134Q-144-24-138-46Q-128-66-136-100Z';
  const furCreases =
    'M44-60Q32-84 40-110M-56-62Q-48-84-56-108M112-96Q102-106 104-120M-20-56l4-10M0-55l4-10';
  const face = `${traceCircle(143, -120, 3.2)}M170-114L180-110Q182-102 176-100Q168-104 170-114Z${traceEllipse(117, -146, 2.6, 3.4)}`;
  return transformLayer(placement, [
    fillPath(farLegs, '#98A2CC'),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#FFF4E0', [0.5, '#E6E2EA'], '#AAB6DE'], [0.6, 0], [0.45, 1]),
      rimColor: '#FFFFFF',
      shadowOffset: [-3, 5],
    }),
    strokePath(`${furCreases}M172-96Q160-96 152-100`, '#7C86B877', 2.4),
    fillPath(face, '#1A1C38'),
  ]);
}

function drawSunDogs(): Layer {
  return [
    fillCircle(
      250,
      220,
      170,
      createRadialGradient([
        [0.8, '#FFB08A00'],
        [0.87, '#FFB08A88'],
        [0.91, '#FFF8E0AA'],
        [1, '#BFE6FF00'],
      ]),
    ),
    drawGlow({ x: 250, y: 220, radius: 300, radiusY: 8, color: '#FFFFFF', opacity: 0.9 }),
    drawSun({ x: 250, y: 220, radius: 25 }),
    [98, 402].map((x) =>
      drawGlow({ x, y: 220, radius: 28, radiusY: 52, color: '#FFF8E0', opacity: 1 }),
    ),
  ];
}

export default function drawChurchillPolarBears(): CardArt {
  const floes = traceScattered({ seed: 7, count: 30, bounds: [0, 384, 500, 110] }, (x, y) =>
    traceAngularOutline({ seed: x, x, y, radius: (y - 340) * 0.36, radiusY: (y - 360) * 0.08 }),
  );
  const nearFloe = 'M-10 500L120 484L330 490L470 506L510 540L440 580L250 596L90 584L-10 596Z';
  return {
    background: [
      drawSky([0, '#1C3478'], [0.28, '#5C7CC0'], [0.45, '#E0A0B4'], [0.54, '#FFCFA0']),
      drawSunDogs(),
      fillRect(0, 376, 500, 324, createGradient(['#5A7CB0', [0.3, '#173E74'], '#081A3C'])),
      fillPath(floes, createGradient(['#F5D0CC', '#8FB0DC'])),
      transformLayer({ y: 18 }, fillPath(nearFloe, '#3C9CC4')),
      fillPath(nearFloe, createGradient(['#C4D4F0', '#EEF2FF'])),
      fillPath(traceEllipse(206, 530, 170, 14) + traceEllipse(390, 560, 70, 8), '#5468AC66'),
    ],
    subject: [
      drawPolarBear({ x: 210, y: 526, scale: 1.16 }),
      drawPolarBear({ x: 390, y: 558, scale: 0.46 }),
    ],
    foreground: drawDots({
      seed: 5,
      count: 50,
      bounds: [0, 60, 500, 320],
      color: '#FFFFFFAA',
      maxRadius: 1.8,
    }),
  };
}
