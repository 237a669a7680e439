import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/clouds';
import { traceFrostNeedles, traceIceSpikes } from '@/art/layers/iceCrystals';
import { drawDots } from '@/art/layers/particles';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawPines, tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** Rime grows into the wind, which blows from the left. */
const WINDWARD_ANGLE_DEG = 184;

function drawRime(seed: number, from: Point, to: Point, length: number): Layer {
  const count = Math.round((to[1] - from[1]) / 7);
  return [
    fillPath(traceIceSpikes({ seed, from, to, count, length }, WINDWARD_ANGLE_DEG), '#CFDDF5'),
    fillPath(
      traceIceSpikes({ seed: seed + 1, from, to, count, length: length * 0.7 }, WINDWARD_ANGLE_DEG),
      '#FFFFFF',
      { stroke: '#FFFFFF', strokeWidth: 3 },
    ),
  ];
}

function drawArrowSign(transform: Transform): Layer {
  const board = 'M-30-28H130L164 0L130 28H-30Z';
  const frost =
    traceFrostNeedles({ seed: 4, from: [-32, -29], to: [130, -29], count: 60, length: 12 }) +
    traceFrostNeedles({ seed: 6, from: [130, -28], to: [164, 0], count: 16, length: 11 }) +
    traceFrostNeedles({ seed: 5, from: [-32, 29], to: [130, 29], count: 50, length: 8 });
  const summitSymbol = 'M14 14L36-12L48 2L56-6L74 14Z';
  return transformLayer(transform, [
    fillPath(board, createGradient(['#FFD95A', '#E8961C']), { stroke: '#FFFFFF', strokeWidth: 5 }),
    fillPath(summitSymbol, '#5A3A1E'),
    fillRect(96, -14, 30, 28, '#FFFFFF'),
    fillRect(96, -5, 30, 10, '#E02D3C'),
    strokePath(frost, '#FFFFFF', 2.4),
  ]);
}

function drawChough(): Layer {
  const body = 'M-52 2L-22-22C-14-40 0-42 4-52C10-68 34-64 34-48C36-24 24-4 0-4L-18-6Z';
  const billAndLegs = 'M34-53l13 4M2-4V10M12-6V10';
  return transformLayer({ x: 240, y: 158 }, [
    strokePath(billAndLegs, '#F9B21C', 4.5),
    fillPath(body, createGradient(['#3A4266', '#14182E'])),
    fillCircle(23, -53, 2.2, '#FFFFFF'),
  ]);
}

export default function drawFreezingFog(): CardArt {
  const summit = 'M0 590Q120 530 250 536T500 580V700H0Z';
  const post = fillPath(
    traceRect(232, 168, 32, 390, 5),
    createGradient(['#8A7580', '#43364F'], [0, 0], [1, 0]),
  );
  const fogboundForest = [
    drawSky('#4F5A8A', '#8088B3', '#B9B5D1', '#B9B5D1'),
    drawSun({ x: 396, y: 136, radius: 30, color: '#FFF3E6AA', glowColor: '#E8DCE6' }),
    drawPines({ seed: 3, fromX: -20, toX: 520, y: 500, height: 250, count: 8, fill: '#DDE3F544' }),
    drawFogBand(470, 220, '#A9A9CC'),
    fillPath(
      tracePine(40, 600, 270) + tracePine(452, 600, 250) + tracePine(384, 580, 150),
      createGradient(['#EDF1FC', '#8F96C2']),
    ),
    drawFogBand(530, 170, '#C9C9E3DD'),
    drawFogBand(300, 130, '#C9C9E355'),
  ];
  return {
    background: fogboundForest,
    subject: [
      post,
      drawRime(2, [236, 172], [236, 540], 76),
      drawArrowSign({ x: 252, y: 236, rotationDeg: -6, scale: 1.1 }),
      drawArrowSign({ x: 246, y: 336, rotationDeg: -4, scale: 1.1, isMirrored: true }),
      drawChough(),
    ],
    foreground: [
      fillPath(summit, createGradient(['#FFFFFF', '#8F96C2'])),
      drawDots({ seed: 7, count: 70, bounds: [0, 70, 500, 480], maxRadius: 1.8 }),
      drawSparkles([
        [420, 206, 14],
        [110, 200, 9],
        [330, 430, 10],
      ]),
    ],
  };
}
