import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDots } from '@/art/layers/particles';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawSkier(): Layer {
  const skis = 'M-104 104H110q22 0 32-18M-112 88H96q22 0 32-18';
  const farLeg = 'M-34-4L22 24L-2 74';
  const nearLeg = 'M-34 4L32 38L8 88';
  const boots = 'M-4 78h18M4 94h22';
  const jacket = 'M-60 4C-56-40-22-82 16-86Q48-80 44-52Q14-26-10 16Q-40 24-60 4Z';
  const farArm = 'M26-62L62-36L96-46';
  const nearArm = 'M10-60L-4-20L36-10';
  const poles = 'M100-54L62 66M54 58l20 6M40-12L-104 36M-98 24l6 18';
  const helmet = 'M14-98C8-138 62-142 68-110L42-106L34-86Q18-86 14-98Z';
  const beard = 'M30-96Q48-86 65-94Q68-70 50-70Q32-74 30-96Z';
  const scarf = 'M22-82C-6-104-30-84-64-112L-60-92L-76-84C-40-68-14-86 14-72Z';
  return transformLayer({ x: 282, y: 356, rotationDeg: 22, scale: 1.2 }, [
    strokePath(farArm, '#C2361F', 19),
    strokePath(farLeg, '#16204A', 27),
    strokePath(skis, '#FFD21F', 8),
    strokePath(nearLeg, '#2A3C85', 29),
    strokePath(boots, '#0F1530', 16),
    fillPath(scarf, '#FFD21F'),
    fillPath(jacket, createGradient(['#FF8A47', '#E5382B'])),
    strokePath(poles, '#26304A', 3.5),
    strokePath(nearArm, '#FFA866', 19),
    fillPath(traceCircle(98, -47, 11) + traceCircle(38, -10, 11), '#16204A'),
    fillCircle(44, -100, 21, '#F2B48C'),
    fillPath(beard, '#5F3524'),
    fillPath(helmet, createGradient(['#3DDBC8', '#0E7F8F'])),
    fillPath(traceRect(38, -113, 32, 17, 8), createGradient(['#FDE047', '#EC4899']), {
      stroke: '#16204A',
      strokeWidth: 3,
    }),
  ]);
}

export default function drawPowderSnow(): CardArt {
  const slope = 'M0 340Q240 420 500 560V700H0Z';
  const powderCloud = [
    drawBillows({ seed: 3, from: [20, 230], to: [170, 400], radius: 74 }, '#FFFFFF66', '#FFFFFF44'),
    drawBillows({ seed: 6, from: [30, 290], to: [180, 410], radius: 56 }, '#FFFFFF', '#B9D3F7'),
    drawBillows(
      { seed: 9, from: [10, 370], to: [200, 440], radius: 40 },
      '#FFFFFF',
      '#DCEAFD',
      '#DCEAFD00',
    ),
  ];
  return {
    background: [
      drawSky('#0F4FC2', '#4FA8F2', '#D5EEFF', '#D5EEFF'),
      drawSun({ x: 420, y: 120, radius: 24, color: '#FFFFFF', glowColor: '#E3F3FF' }),
      drawRidge({
        seed: 3,
        y: 450,
        height: 130,
        fill: createGradient(['#F0F7FF', '#6F9FE0', '#6F9FE0']),
      }),
      drawRidge({ seed: 8, y: 520, height: 90, peakCount: 4, fill: '#5F8FD1' }),
      drawPines({ seed: 2, fromX: 400, toX: 510, y: 570, height: 110, count: 4, fill: '#23528F' }),
      fillPath(slope, createGradient(['#FFFFFF', '#D3E4FB', '#7FA3E3'], [0.6, 0.1], [0.3, 1])),
      powderCloud,
      drawDots({ seed: 4, count: 140, bounds: [0, 130, 260, 260], maxRadius: 3 }),
    ],
    subject: drawSkier(),
    foreground: [
      drawBillows(
        { seed: 5, from: [100, 430], to: [230, 496], radius: 28 },
        '#FFFFFF',
        '#FFFFFF',
        '#E3EEFD00',
      ),
      drawDots({ seed: 7, count: 60, bounds: [110, 400, 230, 120], maxRadius: 3.4 }),
      drawSparkles([
        [180, 170, 12],
        [70, 120, 8],
        [420, 560, 10],
        [90, 520, 9],
      ]),
    ],
  };
}
