import {
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceCircles,
  traceLine,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { drawDots } from '@/art/layers/particles';
import { drawGlow, drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

function drawSkate(): Layer {
  const blade =
    'M-132 0H110Q146-4 150-36L136-30L126-34Q116-18 96-18V-50H82Q80-18 56-18H36Q24-20 22-50H8Q6-18-16-18H-56Q-72-20-74-50H-88Q-90-18-108-18H-132Z';
  const sole = 'M-112-92L-40-84Q0-62 50-64H134Q138-48 120-48H30Q-10-50-48-68V-46H-108Z';
  const boot =
    'M-104-290Q-60-274-14-296C-14-236-10-194 22-160C60-124 138-128 134-64H44Q0-64-40-84L-112-90C-128-130-98-168-100-204Z';
  const cuff = traceBillows(3, [-100, -290, 20], [-16, -296, 20]);
  const eyelets: Point[] = [
    [-40, -256],
    [-38, -228],
    [-32, -200],
    [-20, -174],
    [-2, -150],
    [20, -131],
    [44, -118],
  ];
  const laces = eyelets
    .map((eyelet, index) =>
      traceLine(
        getPolarPoint(eyelet, 29, -28 - index * 9),
        eyelet,
        getPolarPoint(eyelet, 29, 20 - index * 9),
      ),
    )
    .join('');
  const bow = 'M-14-268c40-50 70-6 0 0c60-4 52 44 0 0q20 40 50 52';
  const stitching = 'M-106-168Q-56-160-48-96M-62-268Q-62-140 34-96M90-114Q72-96 78-72';
  return transformLayer({ x: 236, y: 512, rotationDeg: -6, scale: 1.12 }, [
    fillPath(blade, createGradient(['#5F7699', '#FFFFFF', '#7F96B8', '#EAF4FF'], [0, 0], [1, 0]), {
      stroke: '#2F4A75',
      strokeWidth: 1.5,
    }),
    fillPath(sole, '#5F3524'),
    fillPath(boot, createGradient(['#B4BFE5', '#FFFFFF', '#FFF0DB'], [0, 0.6], [1, 0.4])),
    strokePath(stitching, '#8F9AC4', 2, { dashPattern: [5, 5] }),
    fillPath(cuff, createGradient(['#FF7A70', '#D12A48'])),
    fillPath(eyelets.map((eyelet) => traceCircle(...eyelet, 5.5)).join(''), '#566487'),
    strokePath(laces + bow, '#E5384B', 4.5),
  ]);
}

function drawRink(): Layer {
  const skateTracks = 'M110 526C-30 540 10 470 160 452S480 440 440 412S300 420 380 440';
  return [
    fillRect(0, 390, 500, 310, createGradient(['#C9F0F2', [0.3, '#3FA9CF'], '#0F3570'])),
    drawGlow({ x: 410, y: 440, radius: 60, radiusY: 90, color: '#FFF0C9' }),

    strokePath(skateTracks, '#FFFFFFCC', 3),
    drawGlow({ x: 230, y: 530, radius: 210, radiusY: 26, color: '#0F3570' }),
  ];
}

function drawRinkFence(): Layer {
  const railsAndPosts =
    'M0 376H500M0 390H500' + traceRepeated(13, (index) => `M${10 + index * 40} 370v30`);
  const bulbs = Array.from({ length: 11 }, (_, index): Circle => [
    index * 50,
    136 - (index - 6) ** 2 * 1.5,
    7,
  ]);
  const cord = traceLine(...bulbs.map(([x, y]): Point => [x, y - 8]));
  return [
    strokePath(railsAndPosts, '#8F5A48', 4),
    strokePath(cord, '#14405F', 2),
    fillPath(traceCircles(bulbs), '#FFF0B0', { stroke: '#FFE9A044', strokeWidth: 12 }),
  ];
}

export default function drawIceDay(): CardArt {
  return {
    background: [
      drawSky('#14709E', [0.3, '#5FBBD1'], [0.54, '#FFE3C9']),
      drawSun({ x: 412, y: 290, radius: 26, glowColor: '#FFF0D6' }),
      drawRidge({ seed: 7, y: 380, height: 80, fill: '#D9E8F7' }),
      drawPines({ seed: 3, fromX: 0, toX: 500, y: 398, height: 66, count: 24, fill: '#4F8FB0' }),
      drawRink(),
      drawRinkFence(),
    ],
    subject: drawSkate(),
    foreground: [
      drawDots({ seed: 5, count: 50, bounds: [30, 480, 90, 54], maxRadius: 3 }),
      drawSparkles([
        [372, 490, 24],
        [380, 170, 10],
        [60, 200, 8],
      ]),
    ],
  };
}
