import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceCircles,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawScatteredLeaves } from '@/art/layers/leavesAndGrass';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { traceDrip } from '@/art/layers/waterDrops';
import { drawRain } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

function drawWeathercock(): Layer {
  const tailFeathers =
    'M24-62C20-150 100-176 132-116C100-144 66-126 58-88C82-130 136-112 138-66C118-98 86-94 68-68C96-84 128-58 118-22C108-52 80-54 50-40Z';
  const body =
    'M-66-140C-56-160-30-154-26-130C-22-100-4-80 26-82L58-62C54-30 30-18 12-14L10 14H2L0-14C-44-18-74-52-66-92Q-62-112-66-124L-86-130Z';
  const combAndWattle =
    traceCircles([
      [-62, -157, 9],
      [-48, -164, 11],
      [-33, -156, 9],
    ]) + traceDrip(-70, -108, 8);
  const wing = 'M-36-74Q0-78 36-56Q10-28-16-38Q-36-48-36-74ZM-18-60Q0-52 20-54';
  const arrow = 'M-132 16L-96-2V12H80L98-4H134L116 16L134 36H98L80 20H-96V34Z';
  const copper = createGradient(['#B5601F', '#F5AE3D', '#FFE9A0'], [0, 0.8], [1, 0.2]);
  const outline = { stroke: '#5A2A14', strokeWidth: 2 };
  return transformLayer({ x: 262, y: 334, scale: 1.2 }, [
    fillPath(combAndWattle, '#E5384B'),
    fillPath(tailFeathers, copper, outline),
    fillPath(body, copper, outline),
    strokePath(wing, '#8A4218', 2.6),
    fillPath(arrow, copper, outline),
    fillCircle(-52, -137, 3.4, '#2B1712'),
  ]);
}

function drawTurret(): Layer {
  const poleAndArms = 'M269 360V490M196 428L342 412M232 402L306 438';
  const finials = traceCircles([
    [196, 428, 8],
    [342, 412, 8],
    [232, 402, 6],
    [306, 438, 9],
    [269, 464, 16],
  ]);
  const roof = 'M269 478Q236 560 130 620V700H408V620Q302 560 269 478Z';
  const tileRows = traceRepeated(6, (index) => `M120 ${506 + index * 24}q149 30 298 0`);
  return [
    strokePath(poleAndArms, '#1F1B33', 6),
    fillPath(
      roof,
      createGradient(
        [
          [0.3, '#4A2238'],
          [0.7, '#DB6A3D'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    clipLayer(roof, strokePath(tileRows, '#2B142466', 3)),
    fillPath(finials, createGradient(['#FFD97A', '#B5601F'])),
  ];
}

export default function drawColdFront(): CardArt {
  const coldAirWedge = 'M0 200H220Q250 420 150 560H0Z';
  const shelfCloud = [
    fillPath(
      coldAirWedge,
      createGradient(['#22346BEE', '#22346B99', '#22346B00'], [0, 0], [0.9, 0]),
    ),
    drawRain({ seed: 4, count: 90, bounds: [-20, 300, 170, 220], slant: 0.35, color: '#C7DBFF88' }),
    drawBillows(
      { seed: 3, from: [10, 300], to: [400, 30], radius: 74 },
      '#FFE9D1',
      '#8F9AC9',
      '#4F5F9A',
    ),
    drawBillows({ seed: 6, from: [-10, 256], to: [330, 10], radius: 76 }, '#7F8AC0', '#34457F'),
    drawBillows({ seed: 8, from: [-20, 176], to: [230, -6], radius: 80 }, '#46558F', '#222F63'),
    drawBillows({ seed: 2, from: [-20, 80], to: [110, -4], radius: 84 }, '#161E47', '#222C5C'),
  ];
  return {
    background: [
      drawSky('#4FA9DB', [0.4, '#BFE0DB'], [0.72, '#FFD18A']),
      drawSun({ x: 440, y: 450, radius: 28 }),
      shelfCloud,
      drawHills({
        seed: 4,
        y: 550,
        height: 50,
        fill: createAbsoluteGradient(['#22385F', '#A9B85A'], [60, 0], [460, 0]),
      }),
      drawHills({ seed: 7, y: 600, height: 50, peakCount: 2, fill: '#22404F' }),
    ],
    subject: [drawTurret(), drawWeathercock()],
    foreground: drawScatteredLeaves(
      { seed: 5, count: 14, bounds: [80, 380, 360, 140] },
      18,
      '#5F8F3F',
    ),
  };
}
