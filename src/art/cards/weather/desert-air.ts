import {
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawMeerkat(transform: Transform): Layer {
  const tail = 'M-30-44C-60-14-96-10-134-26C-104 6-54 6-20-10Z';
  const body =
    'M-26-262C-30-226-48-210-44-166C-42-126-66-84-54-40Q-48-14-30-8H36Q56-24 56-62C56-104 42-130 46-170C48-210 30-228 28-262Z';
  const feet = traceEllipse(-20, -6, 26, 8) + traceEllipse(38, -6, 26, 8);
  const forelegs = 'M-30-204Q-32-164-8-152L-6-128M36-204Q42-164 22-152L20-128';
  const head = 'M-42-290C-42-334 40-338 46-294C48-270 30-246 10-244C-16-244-42-264-42-290Z';
  const ears = traceEllipse(-45, -292, 10, 14) + traceEllipse(47, -296, 8, 13);
  const eyePatches =
    'M-2-296C-8-314-32-304-28-280Q-8-278-2-296ZM20-297C24-314 44-306 41-282Q26-280 20-297Z';
  const nose = 'M1-278Q11-283 21-278Q18-267 11-266Q4-267 1-278Z';
  const mouthAndClaws = 'M0-259q7 3 11-6q4 9 11 5M-10-124v8M-3-124v8M17-124v8M24-124v8';
  const backStripes = traceRepeated(5, (index) =>
    traceLeaf([-46 - index * 2.6, -136 + index * 18], 22, 14, 6),
  );
  const rimLight = 'M14-325Q42-320 46-296M31-240Q48-206 46-176M48-126Q62-70 52-36';
  const fur = createGradient(['#8A5230', '#CF975A', '#F0C78A'], [0, 0], [1, 0]);
  return transformLayer(transform, [
    fillPath(tail, createGradient(['#33190F', '#A86B3D'], [0, 0], [0.7, 0])),
    fillPath(body, fur),
    fillEllipse(10, -116, 29, 98, '#F9E3B8'),
    fillPath(feet + backStripes, '#7A4526'),
    strokePath(forelegs, createGradient(['#C48C52', '#7A4526']), 19),
    fillPath(ears, '#43261A'),
    fillPath(head, createRadialGradient(['#FFF6E0', '#EBC890', '#B57A45'], [0.6, 0.7], 0.75)),
    fillPath(eyePatches, '#6B4028'),
    fillPath(nose + traceCircle(-13, -295, 7) + traceCircle(30, -296, 6.5), '#1A0F0C'),
    fillPath(traceCircle(-10, -298, 2.4) + traceCircle(32, -299, 2.4), '#FFFFFF'),
    strokePath(mouthAndClaws, '#43261A', 2.2),
    strokePath(rimLight, '#FFF6DC', 2.6),
  ]);
}

function drawDeadTree(): Layer {
  const limbs = 'M432 470Q436 420 424 380L400 344M432 420L466 376';
  const twigs = 'M400 344l-22-8M400 344l4-34M424 380l16-44-4-22M466 376l-2-34M466 376l26-14';
  return [strokePath(limbs, '#4A1F22', 8), strokePath(twigs, '#4A1F22', 4)];
}

/** Rain that evaporates below its cloud. */
function drawVirga(): Layer {
  const streaks = traceRepeated(
    12,
    (index) => `M${34 + index * 12} 150q0 50-18 ${78 + ((index * 7) % 4) * 10}`,
  );
  return [
    strokePath(streaks, createGradient(['#D1DBEBE6', '#D1DBEB00']), 6),
    fillPath(traceCloud(100, 156, 170), createGradient(['#FFFFFF', '#A3B3D1'])),
  ];
}

export default function drawDesertAir(): CardArt {
  const dunes = 'M0 330Q50 310 96 262Q220 370 320 384Q420 350 500 366V700H0Z';
  const duneShadow = 'M96 262C70 330 150 370 110 456H0V330Q50 310 96 262Z';
  const mound = 'M0 560Q120 526 250 530T500 572V700H0Z';
  const sandRipples = traceScattered(
    { seed: 4, count: 16, bounds: [-20, 566, 480, 70] },
    (x, y) => `M${x} ${y}q20-7 40-2t40-3`,
  );
  return {
    background: [
      drawSky('#0B4F9E', [0.34, '#3FA9D1'], [0.56, '#D9EBD9']),
      drawSun({ x: 414, y: 130, radius: 30, color: '#FFFFFF', glowColor: '#FFF8E0' }),
      drawVirga(),
      fillPath(dunes, createGradient(['#FF9A47', '#D1521F'])),
      fillPath(duneShadow, createGradient(['#8F2F2F', '#B8452A'])),
      fillRect(0, 454, 500, 246, createGradient(['#FFF0D1', '#E8A866'])),
      drawDeadTree(),
      fillPath(mound, createGradient(['#EB8A3F', '#8F341C'])),
      fillPath(traceEllipse(236, 542, 90, 9) + traceEllipse(100, 554, 54, 6), '#6B241855'),
      strokePath(sandRipples, '#FFD99A55', 2.4),
    ],
    subject: [
      drawMeerkat({ x: 272, y: 540, scale: 1.28 }),
      drawMeerkat({ x: 122, y: 554, scale: 0.68, rotationDeg: -3 }),
    ],
    foreground: drawGrassBlades(
      { seed: 2, count: 22, bounds: [400, 570, 56, 14], height: 84 },
      '#F5D27F',
    ),
  };
}
