import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const WAVE =
  'M-10 250C50 150 150 96 250 110C330 122 384 180 376 256C356 220 318 208 288 230C230 276 280 430 510 480V700H-10Z';

function drawWave(): Layer {
  const flowLines = traceRepeated(
    8,
    (index) =>
      `M${290 - index * 22} ${196 - index * 7}C${190 - index * 40} ${240 - index * 4} ${220 - index * 46} 450 ${440 - index * 52} ${500 + index * 10}`,
  );
  const crestFoam = traceBillows(
    4,
    [0, 236, 9],
    [80, 156, 13],
    [170, 114, 17],
    [260, 114, 23],
    [340, 156, 28],
    [380, 230, 22],
    [376, 290, 8],
  );
  return [
    fillPath(
      WAVE,
      createRadialGradient(
        ['#6FF0D2', [0.3, '#14A0A8'], [0.65, '#0A4A78'], '#06234A'],
        [0.52, 0.14],
        0.8,
      ),
    ),
    clipLayer(WAVE, strokePath(flowLines, createGradient(['#D6FFF588', '#7FDDE611']), 3.5)),
    drawRimLitShape({
      pathData: crestFoam,
      fill: createGradient(['#F0FCFF', '#A6DDE6']),
      rimColor: '#FFFFFF',
      shadowOffset: [-6, 12],
    }),
  ];
}

function drawSurfer(): Layer {
  return [
    fillPath(
      'M134 210Q126 320 184 386L194 376Q140 316 134 210Z',
      createGradient(['#FFFFFF22', '#FFFFFF']),
    ),
    transformLayer({ x: 196, y: 386, rotationDeg: 26 }, [
      fillPath('M-28 0Q0-8 34-2Q4 9-28 0Z', '#FDE047'),
      strokePath('M-13-3L-6-15L-4-24L9-17L11-4M-4-24L2-39M-20-38L2-38L22-33', '#0A1428', 6),
      fillCircle(5, -49, 6, '#0A1428'),
    ]),
  ];
}

function drawFort(): Layer {
  const cliff = 'M230 700L270 590L306 540H500V700Z';
  const walls = 'M306 548L314 486H366V474H500V548Z';
  const lantern = 'M396 474L399 436H392V430H400V408Q412 388 424 408V430H432V436H425L428 474Z';
  return [
    drawRimLitShape({
      pathData: cliff,
      fill: '#2E2230',
      rimColor: '#8A5E4A',
      shadowOffset: [10, 8],
    }),
    fillPath(walls, createGradient(['#E6BE8A', '#7A5648'])),
    fillPath(
      traceMarkGrid({ origin: [336, 524], step: [42, 0], columnCount: 4 }, 'v-16q7-10 14 0v16Z'),
      '#3F2C34',
    ),
    fillPath(lantern, createGradient(['#B91C2C', '#FF4D3D'], [0, 0], [1, 0])),
    drawGlow({ x: 412, y: 419, radius: 44, color: '#FFF1B0', opacity: 0.8 }),
    fillRect(404, 411, 16, 16, '#FFF4C4'),
  ];
}

export default function drawNazareWaves(): CardArt {
  return {
    background: [
      drawSky([0, '#38486E'], [0.3, '#C99A94'], [0.54, '#FFD9A0']),
      drawSun({ x: 452, y: 320, radius: 22 }),
      fillRect(0, 372, 500, 200, createGradient(['#6AA6AE', '#14587C'])),
      fillPath(
        traceBillows(7, [20, 130, 40], [150, 86, 40], [300, 110, 40]),
        createGradient(['#FFFFFF08', '#FFFFFF55']),
      ),
    ],
    subject: drawWave(),
    foreground: [
      drawDots({
        seed: 5,
        count: 70,
        bounds: [320, 130, 110, 210],
        color: '#FFFFFFDD',
        maxRadius: 3.4,
      }),
      drawSurfer(),
      fillPath(
        traceBillows(2, [0, 600, 30], [180, 580, 32], [300, 520, 36]),
        createGradient(['#FFFFFF', '#6FB8CC', '#0A3A6600']),
      ),
      drawFort(),
    ],
  };
}
