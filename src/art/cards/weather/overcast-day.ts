import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawStreetFront } from '@/art/layers/streetFront';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawAirliner(): Layer {
  const farWing = 'M30-10L-26-54H-42L-16-10Z';
  const fin = 'M-104-14L-146-70H-166L-150-10Z';
  const fuselage = 'M-160-14L104-18Q134-18 148-4Q166 2 160 10Q150 19 110 19H-80Q-124 14-160-6Z';
  const nearWing = 'M44 8L-56 78H-80L-22 8ZM-126-4L-160 24H-176L-152-6Z';
  const windows = traceRepeated(17, (index) => traceRect(-92 + index * 12, -9, 5, 7, 2));
  const cockpit = 'M124-10h16l7 7h-23Z';
  return transformLayer({ x: 262, y: 176, rotationDeg: -12, scale: 1.1 }, [
    fillPath(farWing, '#B4C6E0'),
    fillPath(fin, createGradient(['#FF7A59', '#D92D4B'])),
    fillPath(
      fuselage,
      createGradient([
        [0.45, '#FFFFFF'],
        [1, '#9DB2D4'],
      ]),
    ),
    fillPath(windows + cockpit, '#1E3A6E'),
    fillPath(traceRect(-4, 32, 44, 20, 8), createGradient(['#FF7A59', '#B81F43'])),
    fillEllipse(38, 42, 3.5, 9, '#1E2A4A'),
    fillPath(nearWing, createGradient(['#C3D2E8', '#FFFFFF'])),
  ]);
}

function drawCloudDeck(): Layer {
  return [
    drawBillows({ seed: 1, from: [0, 300], to: [500, 300], radius: 24 }, '#FFF8E8', '#DCE4F2'),
    drawBillows({ seed: 6, from: [0, 404], to: [500, 404], radius: 40 }, '#7C879C', '#566176'),
    fillRect(0, 310, 500, 96, createGradient(['#DCE4F2', '#6B768B'])),
    drawBillows(
      { seed: 3, from: [0, 342], to: [500, 336], radius: 38 },
      '#FFFFFF',
      '#B8C2D5',
      '#8F9AAE00',
    ),
    drawBillows(
      { seed: 9, from: [0, 384], to: [500, 390], radius: 44 },
      '#B4BED0',
      '#7C879C',
      '#56617600',
    ),
  ];
}

export default function drawOvercastDay(): CardArt {
  const sky = drawSky('#1769CF', [0.4, '#A5DDFB'], [0.56, '#6F7A8D'], [0.8, '#B5BCC4']);
  const church = 'M332 600V506l16-56 16 56v94Z';
  const town = [
    drawHills({ seed: 6, y: 540, height: 50, fill: '#8892A1' }),
    fillPath(church, '#566176'),
    fillCircle(348, 518, 7, '#E5E1CF'),
    drawStreetFront({
      seed: 2,
      y: 590,
      height: 66,
      count: 13,
      fill: '#626D81',
      windowColor: '#AAB2BE',
    }),
    drawStreetFront({
      seed: 5,
      y: 700,
      height: 150,
      count: 7,
      fill: '#353F54',
      windowColor: '#F5D58A',
    }),
  ];
  return {
    background: [sky, drawSun({ x: 78, y: 112, radius: 28 }), drawCloudDeck(), town],
    subject: drawAirliner(),
  };
}
