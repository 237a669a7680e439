import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawRain } from '@/art/layers/particles';
import { drawGrassBlades } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawRippleRings, drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawMallard(): Layer {
  const body =
    'M-124-48Q-96-34-70-44C-30-64 20-56 46-48L84-50C116-24 112 14 84 22H-62Q-112 6-124-48Z';
  const breast = 'M44-50L84-52C116-24 112 14 84 22H44Q62-14 44-50Z';
  const tail = 'M-124-48Q-96-34-72-44Q-84-12-62 22Q-112 6-124-48ZM-92-40q-16-24 4-28q-4 12 8 26Z';
  const wing = 'M38-34C10-62-50-52-88-30C-50 6 24 10 38-34Z';
  const wingPatch = 'M-46-20l34 4-6 13q-20-1-36-8Z';
  const head = 'M46-50C54-72 38-88 42-112C48-148 100-148 108-114L110-96Q92-90 82-82Q78-66 85-51Z';
  const bill = 'M106-118Q122-104 148-102Q154-92 138-91L104-94Q98-106 106-118Z';
  const collar = 'M48-54Q66-47 83-55';
  const headHighlight = 'M52-120Q62-138 84-134';
  return transformLayer({ x: 296, y: 484, scale: 1.12 }, [
    fillPath(body, createGradient(['#F6F1EA', '#A9B0BC'])),
    fillPath(breast, createGradient(['#B05A32', '#5F2A1E'])),
    fillPath(tail, '#1C2433'),
    fillPath(wing, createGradient(['#A38B74', '#5F4E48'])),
    fillPath(wingPatch, '#3B5BDB', { stroke: '#FFFFFF', strokeWidth: 2 }),
    fillPath(head, createGradient(['#22C07E', '#07493F'], [1, 0], [0, 1])),
    fillPath(bill, '#FBC531'),
    strokePath(collar, '#FFFFFF', 5),
    strokePath(headHighlight, '#B8FBD8AA', 3),
    fillCircle(86, -115, 5, '#0B1220'),
    fillCircle(88, -117, 1.6, '#FFFFFF'),
  ]);
}

function drawDuckling(x: number, y: number): Layer {
  const body = 'M-34-22Q-20-14-4-22L20-20Q32 0 16 8H-16Q-32 2-34-22Z';
  const billAndWing = 'M26-38l15 4-15 6ZM-18-10q14-6 24 0q-10 14-24 0Z';
  return transformLayer({ x, y }, [
    fillPath(body + traceCircle(13, -33, 15), createGradient(['#FFF08A', '#F2B01E'])),
    fillPath(billAndWing, '#E8850C'),
    fillCircle(18, -37, 2.4, '#1C2433'),
  ]);
}

function drawShowerCloud(): Layer {
  return [
    fillPath(
      traceCloud(206, 236, 350),
      createGradient(['#FFFFFF', '#A9B8DC', '#5A689C'], [0.8, 0], [0.45, 1]),
    ),
    fillPath(
      traceCloud(130, 246, 190) + traceCloud(280, 246, 170),
      createGradient(['#A5B3D8', '#4A578A']),
    ),
  ];
}

export default function drawRainShowers(): CardArt {
  const sky = drawSky('#3D8FDB', '#9AD2EE', [0.6, '#FDF0C8'], '#FDF0C8');
  const rainShaft = 'M56 236H350L310 450H6Z';
  const pond = [
    drawBillows({ seed: 3, from: [0, 424], to: [500, 428], radius: 28 }, '#9CCB86', '#3F8A6C'),
    fillRect(0, 432, 500, 268, createGradient(['#A5DCD6', '#2F8CA8', '#123F66'])),
    drawRippleRings(
      [
        [290, 508, 160],
        [60, 458, 30],
        [170, 560, 44],
        [400, 560, 38],
        [130, 446, 20],
        [90, 530, 70],
      ],
      '#FFFFFF88',
    ),
    drawWaterHighlights({ seed: 5, x: 310, y: 516, width: 190, height: 50, color: '#12506688' }),
  ];
  return {
    background: [
      sky,
      drawSun({ x: 396, y: 150, radius: 34, glowColor: '#FFFBE6' }),
      pond,
      fillPath(rainShaft, createGradient(['#4A578AB0', '#4A578A00'])),
      drawRain({ seed: 3, count: 110, bounds: [44, 236, 290, 210], color: '#FFFFFFB0' }),
    ],
    subject: [drawShowerCloud(), drawMallard(), drawDuckling(124, 528), drawDuckling(52, 506)],
    foreground: drawGrassBlades(
      { seed: 4, count: 14, bounds: [440, 660, 70, 30], height: 230 },
      '#14503F',
    ),
  };
}
