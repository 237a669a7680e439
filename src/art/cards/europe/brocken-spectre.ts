import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawGlory(): Layer {
  return fillCircle(
    290,
    222,
    176,
    createRadialGradient([
      [0, '#FFFFFF'],
      [0.2, '#FFF7D0'],
      [0.3, '#FFB38AEE'],
      [0.37, '#D891E0DD'],
      [0.44, '#6FB4FFDD'],
      [0.51, '#8CF0C0DD'],
      [0.58, '#FFF08ADD'],
      [0.65, '#FF8A8ACC'],
      [0.73, '#A58AF088'],
      [0.81, '#7FE3D066'],
      [0.9, '#FFA8A855'],
      [1, '#FFA8A800'],
    ]),
  );
}

const SPECTRE = `${traceCircle(290, 222, 21)}M280 240H300Q304 250 318 250L356 222L380 176Q392 172 392 186L370 236L326 282L328 346L372 540H322L290 384L240 540H186L254 346L254 282L210 236L188 186Q188 172 200 176L224 222L262 250Q276 250 280 240Z`;

function drawSummit(): Layer {
  const graniteBlocks =
    traceRect(-30, 566, 290, 150, 34) +
    traceRect(-20, 534, 216, 50, 22) +
    traceRect(50, 514, 118, 34, 16);
  return [
    drawRimLitShape({
      pathData: graniteBlocks,
      fill: createGradient(['#6B4E5E', '#1F1B36']),
      rimColor: '#F6BE8A',
      shadowOffset: [2, 7],
    }),
    strokePath('M56 546H160M0 580Q100 588 190 578M110 586l8 50', '#1F1B3688', 3),
    fillPath(
      tracePine(18, 548, 170) + tracePine(470, 726, 230) + tracePine(404, 720, 160),
      '#1D2F45',
    ),
    drawPerson({
      x: 112,
      y: 518,
      height: 90,
      pose: 'cheering',
      color: '#23203F',
      coatColor: '#F2542D',
    }),
    fillPath(traceRect(102, 454, 19, 27, 6), '#FBBF24'),
  ];
}

export default function drawBrockenSpectre(): CardArt {
  return {
    background: [
      drawSky('#27356B', '#7181B8', '#B4B9DC', '#6B74A8'),
      fillPath(
        traceBillows(2, [-10, 240, 80], [160, 150, 80], [360, 130, 84], [520, 210, 70]),
        createGradient(['#C8CDEB99', [0.6, '#C8CDEB00']]),
      ),
      drawGlory(),
      fillPath(
        traceBillows(5, [0, 410, 50], [250, 450, 44], [500, 400, 54]),
        createGradient(['#F3E8F2CC', [0.8, '#C8CDEB00']]),
      ),
    ],
    subject: fillPath(SPECTRE, createGradient(['#2B2F66E6', '#343A78CC', '#4A519000']), {
      stroke: createGradient(['#343A7833', '#343A7800']),
      strokeWidth: 12,
    }),
    foreground: [
      fillPath(
        traceBillows(8, [0, 570, 60], [280, 580, 56], [510, 530, 60]),
        createGradient(['#FFEDE4', '#9BA1D0', '#6B74A800']),
      ),
      drawSummit(),
    ],
    silhouette: fillPath(SPECTRE, '#000000'),
  };
}
