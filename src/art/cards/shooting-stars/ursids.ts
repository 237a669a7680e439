import {
  createGradient,
  fillEllipse,
  fillPath,
  strokePath,
  traceCircles,
  traceEllipse,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawEyes } from '@/art/layers/eyes';
import { drawFaintMeteors, drawMeteors } from '@/art/layers/meteorShower';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines, tracePine } from '@/art/layers/trees';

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
const RIM_COLOR = '#FFE2A8';

function drawCubHead(): Layer {
  const mouth = 'M8 12v10m-13 2q7 8 13-2q6 10 13 1';
  return transformLayer({ x: 2, y: -204, rotationDeg: -14 }, [
    fillPath(
      traceCircles([
        [-44, -42, 15],
        [42, -44, 15],
      ]),
      '#E0A878',
      { stroke: '#9A5A34', strokeWidth: 12 },
    ),
    drawRimLitShape({
      pathData: traceEllipse(0, 0, 62, 54),
      fill: createGradient(['#B8733F', '#8A4C2E']),
      rimColor: RIM_COLOR,
      shadowOffset: [-3, 3],
    }),
    fillEllipse(8, 16, 27, 22, '#F0CB9E'),
    fillEllipse(8, 6, 11, 8, '#24141E'),
    strokePath(mouth, '#24141E', 2.6),
    drawEyes([
      [-19, -13, 7],
      [31, -14, 7],
    ]),
  ]);
}

/** A brown bear cub that stands on its hind legs and reaches for a meteor. */
function drawBearCub(): Layer {
  const body =
    'M-42-170H44C70-130 76-84 62-48L58-20Q80-16 78 0H18L10-36H-12L-20 0H-78Q-80-16-60-20L-64-48C-78-84-68-130-42-170Z';
  const arms = 'M40-146Q92-156 108-206M-42-146Q-84-130-92-92';
  const scarf = 'M-42-160Q2-138 48-168M-36-158Q-70-176-104-164';
  const pawPads = traceCircles([
    [108, -202, 9],
    [97, -215, 3.6],
    [108, -219, 3.6],
    [119, -214, 3.6],
  ]);
  return transformLayer({ x: 226, y: 556 }, [
    strokePath(arms, '#96562F', 40),
    drawRimLitShape({
      pathData: body,
      fill: createGradient(['#63341F', '#A86638'], [0, 0], [1, 0]),
      rimColor: RIM_COLOR,
      shadowOffset: [-3, 1],
    }),
    fillPath(traceEllipse(4, -92, 38, 46) + pawPads, '#DBA673'),
    strokePath(scarf, '#E8384A', 20),
    strokePath(scarf, '#FFF0E0', 20, { dashPattern: [5, 16], lineCap: 'butt' }),
    drawCubHead(),
  ]);
}

export default function drawUrsids(): CardArt {
  const pines = tracePine(40, 560, 230) + tracePine(470, 560, 180);
  return {
    background: [
      drawSky('#050D2B', [0.45, '#12356B'], [0.74, '#3F8FB0']),
      drawStars({ seed: 213 }),
      drawFaintMeteors({
        seed: 3,
        count: 14,
        bounds: [10, 240, 480, 160],
        radiant: RADIANT,
        color: '#FFF0B880',
      }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [388, 306, 8],
          [84, 320, 4.5],
          [456, 214, 4],
          [50, 104, 3],
        ],
        colors: ['#FFE08A'],
        trailFraction: 0.66,
      }),
      drawPines({ seed: 5, fromX: -10, toX: 510, y: 536, height: 100, count: 18, fill: '#24608F' }),
      drawHills({
        seed: 2,
        y: 540,
        height: 22,
        fill: createGradient(['#DDF0FF', [0.4, '#7FA8DB'], '#24407F']),
      }),
      drawRimLitShape({
        pathData: pines,
        fill: '#0F2F54',
        rimColor: '#DDF0FF',
        shadowOffset: [0, 9],
      }),
      fillEllipse(212, 557, 110, 10, '#3F5FA866'),
    ],
    subject: [
      drawConstellationStars(URSA_MINOR, [
        ['polaris', 'yildun', 'epsilon', 'zeta', 'eta', 'pherkad', 'kochab', 'zeta'],
      ]),
      drawBearCub(),
    ],
  };
}
