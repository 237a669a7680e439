import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBacklitShape } from '@/art/layers/backlitShape';
import { traceLobeChain } from '@/art/layers/lobeChain';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawSky } from '@/art/layers/sky';
import { drawDots } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

function drawCypress(x: number, y: number, scale: number): Layer {
  const crown =
    'M-14-14C-62-60-52-170-8-250C26-312 90-362 168-378Q128-352 116-330L140-334Q100-300 88-268L112-274Q76-236 68-198L90-204Q58-166 54-126L72-130Q52-50 14-14Z';
  const foliageStrokes =
    'M-14-60Q-28-110-8-160M14-90Q10-140 34-180M4-200Q20-250 56-284M44-226Q60-270 92-304M16-40Q34-70 36-104';
  return transformLayer({ x, y, scale }, [
    strokePath('M-2 6L2-30', '#3F2A2A', 16),
    drawBacklitShape({
      pathData: crown,
      fill: createGradient(['#237A52', '#0B3538'], [0, 0], [0.8, 1]),
      rimColor: '#A3D05A',
      shadowOffset: [11, 5],
    }),
    strokePath(foliageStrokes, '#6DB85A88', 4),
  ]);
}

function drawLavenderRows(): Layer {
  return [-330, 830, -110, 610, 90, 420, 256].map((nearX, index) =>
    drawBacklitShape({
      pathData: traceLobeChain(
        index,
        [270 + (nearX - 250) * 0.36, 474, 7],
        [262 + (nearX - 250) * 0.56, 530, 22],
        [nearX, 690, 62],
      ),
      fill: createGradient(['#9B6BE6', '#41208A']),
      rimColor: '#D9BBFF',
      shadowOffset: [7, 6],
    }),
  );
}

function drawFarmhouse(): Layer {
  return [
    fillPath('M356 468V426H420V442H456V468Z', '#FBE3B0'),
    fillPath('M350 428L362 412H416L426 428ZM420 432H452L462 445H420Z', '#D9622F'),
    fillPath(
      traceMarkGrid({ origin: [366, 440], step: [17, 0], columnCount: 3 }, 'h9v15h-9Z'),
      '#2F7FC4',
    ),
  ];
}

function drawStrawHat(): Layer {
  return transformLayer({ x: 408, y: 296, rotationDeg: 28 }, [
    fillEllipse(0, 0, 40, 12, '#F0BE5A'),
    fillPath('M-20-2Q-20-28 0-28T20-2Q0 6-20-2Z', '#FFE29A'),
    strokePath('M-19-5Q0 3 19-5q14-22 26-18t16-16', '#E11D48', 5),
  ]);
}

export default function drawMistral(): CardArt {
  const gusts =
    'M-10 150C100 90 220 170 350 160C440 150 440 76 392 80C356 84 360 128 392 122M-10 260C140 210 260 270 410 232C480 212 470 166 440 176M-10 350C120 310 250 370 370 326';
  const thinGusts =
    'M20 112C110 76 190 120 290 128M200 204Q300 214 380 192M250 376Q380 380 500 340M0 204Q50 184 100 186';
  const montVentoux = 'M0 450Q160 430 290 380Q330 366 370 382Q440 410 500 416V480H0Z';
  return {
    background: [
      drawSky([0, '#0A3FB0'], [0.4, '#3F9BF0'], [0.66, '#D6F0FF']),
      strokePath(gusts, '#FFFFFF1C', 28),
      strokePath(gusts, createGradient(['#FFFFFF22', '#FFFFFFEE'], [0, 0], [1, 0]), 6),
      strokePath(thinGusts, '#FFFFFF77', 2.5),
      fillPath(montVentoux, createGradient(['#FFFFFF', [0.3, '#86A4DC'], '#6C8CC8'])),
      fillRect(0, 466, 500, 234, createGradient(['#E9C070', '#5A3450'])),
      drawFarmhouse(),
      drawLavenderRows(),
    ],
    subject: [drawCypress(214, 478, 0.6), drawCypress(96, 506, 1.06), drawStrawHat()],
    foreground: drawDots({
      seed: 3,
      count: 36,
      bounds: [240, 200, 260, 220],
      color: '#D9BBFF',
      maxRadius: 3,
    }),
  };
}
