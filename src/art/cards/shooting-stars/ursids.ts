import {
  createGradient,
  createRandomGenerator,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierPoint } from '@/art/layers/bezierCurves';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawMeteors } from '@/art/layers/meteorShower';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawRippleRings } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [150, 190];
const URSA_MINOR = {
  polaris: [404, 112, 8],
  yildun: [344, 104, 3],
  epsilon: [286, 116, 3.5],
  zeta: [236, 154, 3.5],
  eta: [206, 126, 3],
  pherkad: [138, 162, 4.5],
  kochab: [172, 202, 6],
} as const;
const BEAR_CUB =
  'M364 292Q372 314 346 334Q330 348 322 368Q336 410 326 460L328 512Q352 516 350 536H286L278 480L268 508Q286 516 280 536H170' +
  'Q140 540 128 520Q108 516 118 498Q116 420 186 380Q216 362 224 334Q224 316 232 304Q212 290 224 274Q240 264 254 282Q284 266 316 284Q340 280 364 292Z';
const LIMB_CONTOURS =
  'M278 480Q268 450 272 424M246 508Q256 450 196 448M330 536v-10M316 536v-10M262 536v-10M248 536v-10M322 368Q296 378 272 366';
const MOUTH = 'M356 314Q340 326 322 322';
const FLOE_TOP = 'M50 534L130 508H380L452 530L400 556L130 560Z';
const FLOE_EDGE = 'M50 534L130 560L400 556L452 530V550L402 580L128 584L50 554Z';

function drawBearCub(): Layer {
  return [
    drawRimLitShape({
      pathData: BEAR_CUB,
      fill: createGradient(['#FBFDF5', [0.5, '#CFE6EB'], '#7A9FC4'], [0.8, 0], [0.2, 1]),
      rimColor: '#C2FFE3',
      shadowOffset: [3, 3],
      markings: [strokePath(LIMB_CONTOURS, '#6B8FB8', 3), fillCircle(236, 288, 8, '#94AECB')],
    }),
    strokePath(MOUTH, '#4A6385', 2.5),
    fillPath(traceEllipse(360, 295, 11, 9) + traceCircle(302, 300, 6), '#101A2E'),
    fillCircle(304, 298, 2, '#FFFFFF'),
  ];
}

function drawAurora(): Layer {
  const centerLine: Point[] = [
    [0, 380],
    [140, 470],
    [320, 280],
    [500, 390],
  ];
  const getRandom = createRandomGenerator(5);
  const rays = Array.from({ length: 16 }, (_, index) => {
    const [x, y] = getBezierPoint(centerLine, index / 15);
    return drawGlow({
      x,
      y,
      radius: getRandom(20, 40),
      radiusY: getRandom(110, 180),
      color: index % 4 === 0 ? '#A78BFA' : '#5CF5B8',
      opacity: 0.7,
    });
  });
  return [
    drawGlow({ x: 250, y: 410, radius: 420, radiusY: 150, color: '#34E8A3', opacity: 0.35 }),
    rays,
  ];
}

export default function drawUrsids(): CardArt {
  return {
    background: [
      drawSky('#050D21', [0.45, '#0B2E47'], [0.7, '#146B70']),
      drawStars({ seed: 213 }),
      drawAurora(),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [60, 356, 5],
          [440, 236, 4.5],
          [50, 104, 3],
        ],
        colors: ['#FFF0B8'],
        trailFraction: 0.66,
      }),
      drawRidge({
        seed: 3,
        y: 490,
        height: 50,
        peakCount: 5,
        fill: createGradient(['#CFF5EB', [0.25, '#3F8FA3']]),
      }),
      fillRect(0, 488, 500, 212, createGradient(['#12586B', '#04142B'])),
      drawRippleRings([[250, 560, 250]], '#8FF5D14D'),
      fillPath(FLOE_EDGE, '#4A9EBD'),
      fillPath(FLOE_TOP, createGradient(['#9ED1DE', '#E8FAFA'])),
      fillEllipse(232, 537, 130, 9, '#4A7FA880'),
    ],
    subject: [
      drawConstellationStars(URSA_MINOR, [
        ['polaris', 'yildun', 'epsilon', 'zeta', 'eta', 'pherkad', 'kochab', 'zeta'],
      ]),
      drawBearCub(),
    ],
  };
}
