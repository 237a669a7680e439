import {
  createGradient,
  fillPath,
  strokePath,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBacklitShape } from '@/art/layers/backlitShape';
import { traceLobeChain } from '@/art/layers/lobeChain';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawDots } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

function drawSnowTree(outline: string): Layer {
  return drawBacklitShape({
    pathData: outline,
    fill: createGradient(['#D9D4F7', '#7F8BD6'], [1, 0.2], [0, 0.8]),
    rimColor: '#FFEDE2',
    shadowOffset: [-15, 7],
  });
}

function drawReindeer(): Layer {
  const body =
    'M-34-44Q-30-54-10-51L14-55Q22-58 26-70L22-77L31-74Q38-76 50-66Q52-60 40-60Q36-38 22-30Q0-25-18-31Q-34-28-34-44Z';
  const legs = 'M-27-36L-32-18L-30 0M-20-36L-20-18L-13 0M14-34L11 0M20-36L28-20L24-4';
  const antlers = 'M31-74Q10-90 24-112M20-92L10-100M21-102L32-107M25-81L40-89L42-98M33-75L44-80';
  return transformLayer({ x: 392, y: 548 }, [
    strokePath(legs, '#3B3060', 4.5),
    fillPath(body, createGradient(['#3B3060', '#7A5474'], [0, 0], [1, 0])),
    strokePath(antlers, '#3B3060', 2.6),
  ]);
}

export default function drawLaplandSnowTrees(): CardArt {
  const distantTrees = traceScattered(
    { seed: 8, count: 11, bounds: [0, 448, 500, 18] },
    (x, y, getRandom) =>
      traceLobeChain(Math.round(x), [x, y, 12], [x + getRandom(-8, 8), y - getRandom(30, 62), 5]),
  );
  const bentTree = traceLobeChain(
    3,
    [204, 510, 60],
    [196, 370, 48],
    [204, 240, 36],
    [232, 150, 27],
    [282, 122, 23],
    [322, 156, 20],
    [326, 200, 17],
  );
  const smallTree = traceLobeChain(6, [72, 500, 38], [76, 380, 27], [66, 304, 18], [40, 292, 13]);
  const branchTips = traceScattered(
    { seed: 12, count: 11, bounds: [170, 250, 36, 270] },
    (x, y) => `M${x} ${y}q14 9 30 0l-5 10-4-3-5 8-5-7-5 3Z`,
  );
  const treeShadows = 'M150 540L-40 640V700H60L262 548ZM40 520L-40 556V590L108 530Z';
  return {
    background: [
      drawSky([0, '#4C55B0'], [0.3, '#B48AD6'], [0.52, '#FDA9B8'], [0.66, '#FFE3B0']),
      drawSun({ x: 410, y: 412, radius: 28, glowColor: '#FFE9B8' }),
      drawHills({ seed: 2, y: 460, height: 44, peakCount: 2, fill: '#D9A6CF' }),
      fillPath(distantTrees, createGradient(['#FFE6E4', '#A99BDB'])),
      drawHills({
        seed: 5,
        y: 482,
        height: 24,
        peakCount: 2,
        fill: createGradient(['#FFE4E0', '#A7A6E6']),
      }),
    ],
    subject: [drawSnowTree(smallTree), drawSnowTree(bentTree), fillPath(branchTips, '#47509A')],
    foreground: [
      fillPath(
        'M0 520Q70 506 130 534Q210 520 280 544Q400 532 500 546V700H0Z',
        createGradient(['#FFF0EA', '#9598DE']),
      ),
      fillPath(treeShadows, '#6F78CC55'),
      drawReindeer(),
      drawDots({ seed: 4, count: 50, bounds: [0, 60, 500, 480], color: '#FFFFFFAA', maxRadius: 2 }),
      drawSparkles([
        [344, 138, 12],
        [250, 330, 9],
      ]),
    ],
  };
}
