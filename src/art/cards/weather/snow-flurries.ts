import {
  clipLayer,
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceEllipse,
  traceLine,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawSnowCrystals } from '@/art/layers/iceCrystals';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills, drawPines } from '@/art/layers/terrain';
import { drawDots } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

function drawRobin(): Layer {
  const legs = 'M-12 76l2 44-14 4M22 72l4 48 16 4';
  const tail = 'M-70 20L-164-22L-170-2L-160 12L-66 58Z';
  const body =
    'M-88 20C-74-16-40-34-26-56C-12-104 62-112 80-58C108-10 96 76 10 88C-40 92-76 62-88 20Z';
  const belly = traceEllipse(24, 70, 92, 50);
  const breast = 'M74-82C40-92 14-66 16-36C-4-4 20 44 60 40Q90 38 110 14V-60Z';
  const wing = 'M-6-24C16 20-30 62-112 44C-84 14-52-34-6-24Z';
  const featherEdges = 'M-24 4Q-50 30-94 40M-14 18Q-36 40-70 45M-42 0Q-58 20-80 28';
  const beak = 'M76-66L108-58L79-48Z';
  return transformLayer({ x: 262, y: 322, scale: 1.15 }, [
    strokePath(legs, '#4A2F2A', 5),
    fillPath(tail, '#5F4630'),
    fillPath(body, createGradient(['#B08D5C', '#6E5236'])),
    clipLayer(body, [
      fillPath(belly, createGradient(['#FFFFFF', '#BDB5C4'])),
      fillPath(breast, createGradient(['#FF9A3D', '#E8481C']), {
        stroke: '#B9C2D0',
        strokeWidth: 7,
      }),
    ]),
    fillPath(wing, createGradient(['#8F6E45', '#523A28'])),
    strokePath(featherEdges, '#D1B080', 2.2),
    fillPath(beak + traceCircle(52, -62, 8), '#231A20'),
    fillCircle(55, -65, 2.6, '#FFFFFF'),
  ]);
}

function drawFencePost(): Layer {
  const snowCap =
    'M204 486C194 456 236 454 272 456S346 456 338 486Q324 500 308 488Q290 508 268 490Q230 502 204 486Z';
  const woodGrain = 'M236 510q-6 50 2 110M270 524q8 40 0 110M306 508q-6 40 0 90';
  return [
    fillRect(212, 480, 118, 220, createGradient(['#43302E', '#96704F'], [0, 0], [1, 0])),
    strokePath(woodGrain, '#2E202055', 3),
    fillPath(snowCap, createGradient(['#FFFFFF', '#D3DDF2'])),
  ];
}

export default function drawSnowFlurries(): CardArt {
  const gusts =
    'M-10 230C90 250 190 190 170 136C154 100 100 120 116 156C140 200 320 170 510 90M-10 430C120 470 180 420 300 440S480 400 456 350C440 326 408 346 424 366';
  const rails = 'M0 530L500 556V590L0 564Z';
  return {
    background: [
      drawSky('#3F6477', '#7FA3AB', '#E8D9C5', '#8FA3B5'),
      drawGlow({ x: 440, y: 230, radius: 280, color: '#FFF0D1' }),
      drawPines({
        seed: 8,
        fromX: -30,
        toX: 530,
        y: 640,
        height: 340,
        count: 6,
        fill: '#5F879155',
      }),
      drawHills({ seed: 3, y: 600, height: 40, fill: '#D3DDF2' }),
      drawDots({
        seed: 9,
        count: 22,
        bounds: [0, 40, 500, 500],
        maxRadius: 17,
        color: '#FFFFFF26',
      }),
      strokePath(gusts, '#FFFFFF22', 16),
      strokePath(gusts, '#FFFFFF', 4.5, { dashPattern: [0.1, 13, 0.1, 24, 0.1, 9] }),
      fillPath(rails, '#5A443C'),
      strokePath(traceLine([0, 529], [500, 555]), '#F5F8FF', 7),
    ],
    subject: [drawFencePost(), drawRobin()],
    foreground: [
      drawDots({ seed: 3, count: 50, bounds: [0, 60, 500, 480], maxRadius: 3.4 }),
      drawSnowCrystals(
        [
          [424, 212, 30],
          [70, 380, 20],
          [268, 112, 16],
        ],
        2.4,
      ),
    ],
  };
}
