import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceLine,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';
import { drawRippleRings, traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawSnowdropBloom(transform: Transform): Layer {
  const innerPetals = 'M-16 20H16L20 76Q10 84 0 76Q-10 84-20 76Z';
  const greenMark = 'M-11 70Q0 54 11 70';
  const outerPetals =
    'M-4 16C-44 22-70 70-62 112C-26 100-8 60-4 16ZM4 16C44 22 70 70 62 112C26 100 8 60 4 16Z';
  return transformLayer(transform, [
    fillPath(traceLeaf([0, 16], 96, 90, 40), '#C9DCE0'),
    fillPath(innerPetals, '#F5FBF0'),
    strokePath(greenMark, '#4FAE45', 6),
    fillPath(outerPetals, createGradient(['#FFFFFF', '#FFFFFF', '#D3E0F0'])),
    fillEllipse(0, 8, 13, 17, createGradient(['#9AD94F', '#3F9440'])),
  ]);
}

function drawSnowdrops(): Layer {
  const stems =
    'M244 548C240 420 236 300 262 226C282 176 338 184 338 236M226 548C222 460 216 380 192 322C174 282 130 290 130 332';
  const leaves =
    traceLeaf([236, 552], 190, -66, 26) +
    traceLeaf([232, 552], 130, -122, 22) +
    traceLeaf([240, 552], 210, -86, 22);
  return [
    fillPath(leaves, createGradient(['#7FCF6A', '#1B6B4A'])),
    strokePath(stems, createGradient(['#A5DE5A', '#2F8545']), 8),
    drawSnowdropBloom({ x: 338, y: 234, scale: 1.24, rotationDeg: -6 }),
    drawSnowdropBloom({ x: 130, y: 330, scale: 0.96, rotationDeg: 8 }),
  ];
}

function drawMeltingIcicles(): Layer {
  const tips: Point[] = [
    [22, 170],
    [62, 226],
    [104, 150],
    [146, 196],
    [190, 120],
    [232, 136],
    [276, 84],
    [318, 70],
  ];
  const icicles = tips
    .map(
      ([x, y]) =>
        `M${x - 24} 0Q${x - 8} ${y * 0.5} ${x - 2} ${y}h4Q${x + 8} ${y * 0.5} ${x + 24} 0Z`,
    )
    .join('');
  const highlights = tips.map(([x, y]) => traceLine([x + 9, 10], [x + 1, y * 0.8])).join('');
  const drips =
    traceDrip(62, 260, 8) +
    traceDrip(62, 340, 6) +
    traceDrip(146, 228, 7) +
    traceDrip(232, 164, 6) +
    traceDrip(62, 470, 6);
  return [
    fillPath(icicles + drips, createGradient(['#A5DDF5CC', '#F0FDFF', '#F0FDFF'])),
    strokePath(highlights, '#FFFFFF', 2.6),
  ];
}

export default function drawThaw(): CardArt {
  const snowPatches =
    'M0 470Q90 450 170 490Q200 510 150 520Q60 510 0 530ZM500 460Q400 450 320 494Q290 520 340 532Q330 560 400 566Q460 590 500 580Z';
  const nearSnow = 'M0 590Q100 560 190 582Q260 560 330 596T500 620V700H0Z';
  const snowShading = createGradient(['#FFFFFF', '#B4CDEB']);
  return {
    background: [
      drawSky('#1F86B8', '#4FB0B8', '#BFE3A8', '#BFE3A8'),
      drawSun({ x: 430, y: 126, radius: 32, glowColor: '#FFF9DB' }),
      drawPines({
        seed: 9,
        fromX: -10,
        toX: 510,
        y: 500,
        height: 210,
        count: 9,
        fill: '#2F8A8555',
      }),
      fillRect(0, 476, 500, 224, createGradient(['#7A6A3F', [0.3, '#4F3626'], '#231812'])),
      fillPath(snowPatches, snowShading),
      fillEllipse(84, 548, 100, 20, createGradient(['#BDEBF5', '#3F9AC2'])),
      drawRippleRings([[62, 546, 48]], '#FFFFFFCC'),
      drawMeltingIcicles(),
    ],
    subject: drawSnowdrops(),
    foreground: [
      drawGrassBlades({ seed: 3, count: 30, bounds: [186, 546, 130, 18], height: 40 }, '#7FC44F'),
      fillPath(nearSnow, snowShading),
    ],
  };
}
