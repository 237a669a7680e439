import {
  clipLayer,
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawDots, drawRain } from '@/art/layers/particles';
import { drawSky } from '@/art/layers/sky';
import { drawRippleRings, drawSplashCrown, traceDrip } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawBoot(transform: Transform, litColor: Color, shadowColor: Color): Layer {
  const trouserLeg = 'M-46-420H50L42-200H-40Z';
  const boot = 'M-54-214H54Q42-140 46-92C56-62 132-70 136-16H-54Q-62-50-50-90Q-46-150-54-214Z';
  const sole = 'M-57-20H138Q142 0 128 2H20L4-6V2H-55Z';
  const sockRibs = traceRepeated(8, (index) => `M${-42 + index * 12}-240v22`);
  const dots = traceRepeated(18, (index) =>
    traceCircle(
      -44 + (index % 3) * 36 + (Math.floor(index / 3) % 2) * 18,
      -184 + Math.floor(index / 3) * 29,
      7,
    ),
  );
  const gloss = 'M-36-190Q-30-140-35-100M70-58Q104-52 116-36';
  return transformLayer(transform, [
    fillPath(trouserLeg, createGradient(['#34497F', '#1B274F'], [0, 0], [1, 0])),
    fillPath(traceRect(-51, -246, 102, 40, 10), '#FFF1D6'),
    strokePath(sockRibs, '#D9BF96', 3),
    fillPath(boot, createGradient([litColor, shadowColor], [0, 0], [1, 0.7])),
    clipLayer(boot, fillPath(dots, '#FFFFFFB0')),
    strokePath(gloss, '#FFFFFF66', 6),
    fillPath(sole + traceRect(-57, -218, 114, 14, 6), '#4A1238'),
  ]);
}

export default function drawSleet(): CardArt {
  const street = [
    drawSky('#4A5C78', '#8CA0B5', '#C3CED6', '#C3CED6'),
    drawBuildingRow({
      seed: 7,
      y: 440,
      height: 220,
      count: 5,
      fill: '#6F849E88',
      windowColor: '#FFE9B077',
    }),
    fillRect(0, 436, 500, 264, createGradient(['#6B7F99', '#222E47'])),
    drawBillows({ seed: 3, from: [0, 440], to: [500, 440], radius: 18 }, '#F0F5FA', '#93A5BD'),
    fillEllipse(256, 534, 236, 50, createGradient(['#B4D0E0', '#4F7396'])),
    drawRippleRings(
      [
        [250, 536, 200],
        [70, 490, 28],
      ],
      '#FFFFFF88',
    ),
  ];
  const raindrops = traceScattered(
    { seed: 12, count: 34, bounds: [10, 70, 480, 400] },
    (x, y, getRandom) => traceDrip(x, y, getRandom(3, 6)),
  );
  const nearBoot = drawBoot({ x: 170, y: 540, scale: 1.3, rotationDeg: 2 }, '#FF5C8D', '#C2205F');
  const slush = [
    drawBillows({ seed: 5, from: [-10, 560], to: [170, 596], radius: 26 }, '#FFFFFF', '#7F93B0'),
    drawBillows({ seed: 8, from: [350, 596], to: [510, 556], radius: 26 }, '#FFFFFF', '#7F93B0'),
  ];
  return {
    background: [street, fillPath(raindrops, '#BDEBFF')],
    subject: [
      drawBoot({ x: 292, y: 500, scale: 1.2, rotationDeg: -5 }, '#D6336C', '#85164F'),
      nearBoot,
    ],
    foreground: [
      slush,
      drawSplashCrown({ x: 84, y: 544, rotationDeg: -18, scale: 0.9 }, '#EAF6FFDD'),
      drawSplashCrown({ x: 366, y: 552, rotationDeg: 16, scale: 0.9 }, '#EAF6FFDD'),
      drawRain({ seed: 2, count: 60, bounds: [0, 30, 510, 480] }),
      drawDots({ seed: 6, count: 50, bounds: [0, 30, 500, 480], maxRadius: 5 }),
      drawSnowCrystals(
        [
          [420, 170, 32],
          [56, 200, 24],
          [440, 330, 22],
          [48, 370, 17],
        ],
        2.6,
      ),
    ],
    silhouette: [
      clipLayer(traceRect(0, 216, 500, 340), nearBoot),
      drawSnowCrystals([[360, 190, 70]], 9),
      fillPath(
        traceDrip(340, 360, 20) + traceDrip(420, 400, 16) + traceDrip(160, 150, 18),
        '#000000',
      ),
    ],
  };
}
