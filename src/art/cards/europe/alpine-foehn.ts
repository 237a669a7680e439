import {
  createGradient,
  fillPath,
  strokePath,
  traceRect,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawSky } from '@/art/layers/sky';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawLenticularStack(x: number, y: number, scale: number): Layer {
  const lenses = [120, 176, 146, 96].map((halfWidth, index) => {
    const lens = `M${index * 8 - halfWidth} ${-index * 27}q${halfWidth} -58 ${halfWidth * 2} 0q${-halfWidth} 40 ${-halfWidth * 2} 0Z`;
    return fillPath(
      lens,
      createGradient(['#FFFFFF', [0.5, '#FFE3B8'], [0.8, '#F79C86'], '#B56C9A']),
    );
  });
  return transformLayer({ x, y, scale, rotationDeg: -5 }, lenses);
}

function drawAlps(): Layer {
  const outline =
    'M0 390L56 334L104 372L176 300L216 346L244 334L290 378L372 290L420 350L452 332L500 376V540H0Z';
  const litFaces =
    'M56 334L104 372L130 440L70 396ZM176 300L216 346L244 334L290 378L300 460L214 410L188 366L192 344ZM372 290L420 350L452 332L500 376V460L408 404L380 356L388 334Z';
  return [
    fillPath(outline, createGradient(['#6478BC', '#2C4684'])),
    fillPath(litFaces, createGradient(['#FFFFFF', [0.45, '#FFD9C0'], '#5C6CAE00'])),
  ];
}

function drawChapel(): Layer {
  const onionDome = 'M108 446C90 428 112 416 122 404L125 384L128 404C138 416 160 428 142 446Z';
  const naveRoof = 'M142 482H196L214 510H142Z';
  const windows =
    traceMarkGrid({ origin: [156, 520], step: [19, 0], columnCount: 3 }, 'v13') +
    'M125 458v11M125 524v20';
  return [
    fillPath(
      traceRect(108, 444, 34, 106) + traceRect(140, 508, 68, 42),
      createGradient(['#D6D0E4', [0.3, '#FFF9EC']], [0, 0], [1, 0]),
    ),
    fillPath(onionDome + naveRoof, createGradient(['#8E2430', '#E0553A'], [0, 0], [1, 0])),
    strokePath(windows, '#3A3560', 7),
  ];
}

export default function drawAlpineFoehn(): CardArt {
  const foehnWall = traceBillows(3, [0, 362, 32], [250, 352, 30], [500, 346, 36]);
  const downslopeWind =
    'M290 366C300 430 330 462 420 466q26-2 22-18M270 372C280 450 320 486 390 488M110 368C100 400 70 430 20 440';
  const leaves = traceScattered(
    { seed: 7, count: 14, bounds: [270, 450, 210, 90] },
    (x, y) => `M${x} ${y}q6-9 15-4q-5 9-15 4Z`,
  );
  return {
    background: [
      drawSky([0, '#0B5C86'], [0.3, '#35B0BE'], [0.5, '#FBEFB8']),
      fillPath(foehnWall, createGradient(['#FFFFFF', '#DCCDE6'])),
      drawAlps(),
      drawPines({ seed: 4, fromX: 0, toX: 500, y: 526, height: 60, count: 26, fill: '#1B4A54' }),
      fillPath('M0 530Q240 496 500 520V700H0Z', createGradient(['#B5D04E', '#2F7A3E'])),
      strokePath(downslopeWind, createGradient(['#FFFFFF11', '#FFE9C8CC']), 3),
    ],
    subject: [
      drawLenticularStack(410, 268, 0.42),
      drawLenticularStack(214, 214, 1.08),
      drawChapel(),
    ],
    foreground: [
      fillPath('M0 544Q160 536 300 570T500 560V700H0Z', createGradient(['#6FAE3E', '#17482F'])),
      fillPath(leaves, '#FB923C'),
    ],
  };
}
