import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { drawMoon } from '@/art/layers/moon';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { tracePine } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const CANOE = 'M130 506Q150 528 190 528H310Q350 528 370 506Q376 552 322 556H178Q124 552 130 506Z';
const LEFT_CLIFF = 'M0 250L34 286L48 350L84 384L104 446L170 490H0Z';
const RIGHT_CLIFF = 'M500 280L466 320L452 380L414 410L396 456L340 490H500Z';

const MOONLIT_FACES =
  'M34 286L48 350L84 384L104 446L170 490H96L70 440L60 400L28 366ZM466 320L452 380L414 410L396 456L340 490H410L436 428L472 396Z';

function drawCanoe(): Layer {
  return [
    drawGlow({ x: 340, y: 508, radius: 70, color: '#FFC266', opacity: 0.9 }),
    drawPerson({ x: 200, y: 540, height: 104, pose: 'sitting', color: '#16081C' }),
    drawPerson({ x: 274, y: 538, height: 82, pose: 'sitting', color: '#16081C' }),
    drawRimLitShape({
      pathData: CANOE,
      fill: '#1F0A20',
      rimColor: '#FF9A5C',
      shadowOffset: [0, 3],
    }),
    fillPath(
      traceTaperedCurve(
        [
          [168, 574],
          [226, 500],
        ],
        11,
        2,
      ),
      '#8A3A2E',
    ),
    fillPath(traceRect(333, 502, 13, 19, 4), '#FFE9A8'),
  ];
}

export default function drawTotalLunarEclipse(): CardArt {
  const cliffFaces = fillPath(MOONLIT_FACES, createGradient(['#A83A3F', '#4A153A']));
  const cliffFill = createGradient(['#3A1238', '#1F0A26']);
  return {
    background: [
      drawSky('#0B0620', [0.4, '#35103F'], [0.7, '#8A2A4A']),
      drawStars({ seed: 17, count: 150 }),
      drawSparkles([
        [62, 130, 12],
        [444, 170, 9],
        [404, 96, 6],
      ]),
      drawGlow({ x: 250, y: 240, radius: 300, color: '#F0452A', opacity: 0.8 }),
      drawRidge({ seed: 2, y: 486, height: 66, fill: '#5E1C45' }),
      fillRect(0, 488, 500, 212, createGradient(['#B8423F', [0.45, '#4A153A'], '#14081F'])),
      drawRimLitShape({
        pathData: LEFT_CLIFF,
        fill: cliffFill,
        rimColor: '#C9503F',
        shadowOffset: [-2, 1],
        markings: cliffFaces,
      }),
      drawRimLitShape({
        pathData: RIGHT_CLIFF,
        fill: cliffFill,
        rimColor: '#C9503F',
        shadowOffset: [2, 1],
        markings: cliffFaces,
      }),
      drawWaterHighlights({ seed: 4, x: 250, y: 496, width: 220, height: 130, color: '#FF8F52B3' }),
    ],
    subject: [
      drawMoon({
        x: 250,
        y: 240,
        radius: 148,
        highlightColor: '#F5763A',
        limbColor: '#B02A1C',
        mariaColor: '#5C1014',
      }),
      fillCircle(
        250,
        240,
        148,
        createRadialGradient(['#FFDDA1B3', [0.35, '#FF8A3D00'], '#2E061699'], [0.85, 0.12], 1),
      ),
      drawCanoe(),
    ],
    foreground: fillPath(tracePine(24, 700, 260) + tracePine(484, 700, 230), '#0F0618'),
  };
}
