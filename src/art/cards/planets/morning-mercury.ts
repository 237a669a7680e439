import {
  createAbsoluteGradient,
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawBillows } from '@/art/layers/billows';
import { drawMirroredPair } from '@/art/layers/mirroring';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { tracePalm } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawSlothHead(): Layer {
  const eyeStripe = 'M10-10Q24-20 36-8L50 12Q40 20 28 10Q10 6 10-10Z';
  const closedEye = 'M16-5q7 7 14 1';
  const smile = 'M-17 21q17 14 34 0';
  return transformLayer({ x: 150, y: 300, rotationDeg: -24 }, [
    fillEllipse(0, 0, 64, 57, createGradient(['#B8895E', '#8A5E44'])),
    fillEllipse(0, 5, 50, 41, createGradient(['#FFF3DB', '#F0D1A3'])),
    drawMirroredPair(0, [fillPath(eyeStripe, '#5E3A2E'), strokePath(closedEye, '#FFF3DB', 2.8)]),
    fillEllipse(0, 9, 11, 8, '#34201E'),
    strokePath(smile, '#34201E', 3),
  ]);
}

function drawSloth(): Layer {
  const body =
    'M170 270Q260 236 372 250C420 290 390 356 320 364L308 376 300 366 282 378 274 367 254 376 248 364C200 358 170 330 170 270Z';
  const farLimbs =
    traceTaperedCurve(
      [
        [190, 290],
        [150, 220],
        [156, 166],
      ],
      48,
      26,
    ) +
    traceTaperedCurve(
      [
        [330, 280],
        [300, 210],
        [322, 144],
      ],
      54,
      26,
    );
  const nearLimbs =
    traceTaperedCurve(
      [
        [240, 320],
        [236, 230],
        [214, 160],
      ],
      64,
      30,
    ) +
    traceTaperedCurve(
      [
        [350, 316],
        [410, 240],
        [378, 140],
      ],
      76,
      30,
    );
  const claws = [
    [156, 170],
    [214, 164],
    [322, 148],
    [378, 144],
  ]
    .map(([x, y]) => traceRepeated(3, (index) => `M${x - 9 + index * 9} ${y}q-4-16 3-28`))
    .join('');
  const fur = traceScattered(
    { seed: 4, count: 16, bounds: [230, 280, 130, 54] },
    (x, y) => `M${x} ${y}q4 8 1 16`,
  );
  const coat = createAbsoluteGradient(['#8A5E44', '#C7996A'], [0, 150], [0, 370]);
  return [
    fillPath(farLimbs, '#5E4038'),
    drawRimLitShape({ pathData: body, fill: coat, rimColor: '#FFE2A0', shadowOffset: [0, -4] }),
    fillPath(nearLimbs, coat),
    strokePath(fur, '#7A503A99', 2.5),
    strokePath(claws, '#FFF0D1', 5.5),
    drawSlothHead(),
  ];
}

export default function drawMorningMercury(): CardArt {
  const branch = traceTaperedCurve(
    [
      [-10, 182],
      [200, 140],
      [510, 116],
    ],
    38,
    22,
  );
  const vines = 'M40 170V380M468 120V310';
  const leaves = traceRepeated(6, (index) => {
    const angleDeg = index % 2 === 0 ? 130 : 50;
    return (
      traceLeaf([40, 196 + index * 36], 54, angleDeg, 26) +
      traceLeaf([468, 140 + index * 34], 50, angleDeg, 24) +
      traceLeaf([30 + index * 84, 162 - index * 10], 64, -angleDeg, 28)
    );
  });
  return {
    background: [
      drawSky('#0B3048', [0.4, '#1F7480'], [0.66, '#4FA098'], [0.76, '#D9D98F'], [0.84, '#FFC46A']),
      drawStars({ seed: 33, count: 36, bounds: [0, 0, 500, 300] }),
      drawGlowingPlanet({ planet: 'mercury', x: 330, y: 470, radius: 70, sunAngleDeg: 110 }),
      fillPath(
        tracePalm([70, 590], [90, 470], 64) +
          tracePalm([170, 590], [160, 516], 44) +
          tracePalm([470, 590], [458, 490], 50),
        '#2F7A68',
      ),
      drawBillows({ seed: 3, from: [0, 580], to: [500, 580], radius: 30 }, '#5FA86F', '#1F6454'),
      fillRect(0, 590, 500, 110, '#1F6454'),
      drawBillows({ seed: 7, from: [0, 630], to: [500, 636], radius: 48 }, '#1F7054', '#0B2E30'),
      strokePath(vines, '#2F9A64', 4),
      fillPath(leaves, createGradient(['#2F9A64', '#8FE08A'])),
    ],
    subject: [
      drawRimLitShape({
        pathData: branch,
        fill: '#3F2A2E',
        rimColor: '#D9A86A',
        shadowOffset: [0, -3],
      }),
      drawSloth(),
    ],
  };
}
