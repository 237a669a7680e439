import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawExplorerChild } from '@/art/layers/explorerChild';
import { traceIceSpikes } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const POLE = traceRect(236, 190, 34, 340);

function drawPole(): Layer {
  const stripes = traceRepeated(7, (index) => `M236 ${200 + index * 52}l34-24v26l-34 24Z`);
  return [
    fillPath(POLE, '#FFFFFF'),
    clipLayer(POLE, fillPath(stripes, '#E5303F')),
    fillPath(POLE, createGradient(['#FFE9B833', '#2A2F7A00', '#2A2F7A88'], [0, 0], [1, 0])),
    fillPath(traceRect(228, 180, 50, 14, 5), '#D9962B'),
    fillCircle(
      253,
      146,
      40,
      createRadialGradient(['#FFFBE0', '#FFC93C', '#A35A1B'], [0.28, 0.4], 0.75),
    ),
    fillPath(
      'M219 126Q228 100 256 103Q280 106 288 128Q276 120 268 127Q256 116 244 125Q232 118 219 126Z',
      '#FFFFFF',
    ),
  ];
}

function drawSignpost(): Layer {
  const board = fillPath(
    'M-70-28H128L162 0L128 28H-70Z',
    createGradient(['#D98E4A', '#8F4E2C'], [0, 0], [1, 0]),
  );
  const houseSymbol = 'M92 16V0h-7l21-18 21 18h-7v16Z';
  const snowCap = strokePath('M-68-29Q-20-35 30-30T126-30', '#FFFFFF', 9);
  const icicles = fillPath(
    traceIceSpikes({ seed: 3, from: [-66, 27], to: [124, 27], count: 14, length: 30 }),
    '#E6F7FF',
  );
  return transformLayer({ x: 256, y: 268, rotationDeg: 7 }, [
    icicles,
    board,
    strokePath('M-50 2H74', '#FFF3D6', 6, { dashPattern: [1, 14] }),
    fillPath(houseSymbol, '#FFF3D6'),
    snowCap,
  ]);
}

function drawSledge(): Layer {
  return [
    fillPath(traceRect(34, 494, 66, 28, 9), createGradient(['#2BB3A8', '#146A78'])),
    strokePath(
      'M24 536H104Q122 536 120 518M30 523H112M42 523v13M94 523v13M54 495v28M80 495v28',
      '#5A3324',
      3.5,
    ),
    strokePath('M120 520Q140 516 152 492', '#5A3324', 1.5),
  ];
}

export default function drawDistanceToPole(): CardArt {
  const halo = [
    strokePath(traceCircle(120, 372, 170), '#FFF4DC33', 14),
    strokePath(traceCircle(120, 372, 163), '#FFD2B066', 2),
  ];
  const snowfield = fillPath(
    'M0 452Q250 408 500 452V700H0Z',
    createGradient(['#FFEBDD', [0.35, '#B9D3F5'], '#4E6CC0']),
  );
  const drifts = fillPath(
    'M300 470Q400 446 500 476Q400 464 300 470ZM0 476Q80 454 190 468Q90 468 0 484ZM250 530L500 574V600L236 540Z',
    '#6C84D466',
  );
  const mound = fillPath(
    'M170 552Q216 516 252 514Q296 516 346 556Q250 570 170 552Z',
    createGradient(['#FFFFFF', '#A9C0F0'], [0, 0], [1, 0]),
  );

  return {
    background: [
      drawSky([0, '#1B2F7E'], [0.3, '#4F8FD8'], [0.52, '#F6C0CB'], [0.64, '#FFE6B0']),
      halo,
      drawSun({ x: 120, y: 372, radius: 26 }),
      drawRidge({ seed: 5, y: 452, height: 48, peakCount: 7, fill: '#B5B4E8' }),
      snowfield,
      drifts,
    ],
    subject: [drawPole(), drawSignpost()],
    foreground: [
      mound,
      drawSledge(),
      drawExplorerChild({
        x: 170,
        y: 546,
        scale: 0.68,
        coatColor: '#FF7A2E',
        hatColor: '#2456C9',
        rightArm: [
          [44, -136],
          [62, -162],
        ],
      }),
      drawDots({
        seed: 8,
        count: 50,
        bounds: [0, 40, 500, 520],
        maxRadius: 2.4,
        color: '#FFFFFFB3',
      }),
    ],
  };
}
