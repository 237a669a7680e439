import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDots, drawRain } from '@/art/layers/particles';
import { drawSky } from '@/art/layers/sky';
import { drawRippleRings, drawSplashCrown } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawBarrel(): Layer {
  const body = 'M160 350Q134 450 164 556Q260 584 356 556Q386 450 360 350Z';
  const staveJoints = traceRepeated(
    5,
    (index) => `M${194 + index * 33} 360q${(index - 2) * 9} 100 0 204`,
  );
  const hoops = 'M151 402Q260 432 369 402M154 510Q260 540 366 510';
  return [
    fillPath(
      body,
      createGradient(['#6B3418', [0.3, '#E0954A'], [0.7, '#A85A28'], '#43200F'], [0, 0], [1, 0]),
    ),
    strokePath(staveJoints, '#43200F99', 2.5),
    strokePath(
      hoops,
      createGradient(['#3A4658', [0.3, '#C4D0DE'], '#252E3F'], [0, 0], [1, 0]),
      14,
      { lineCap: 'butt' },
    ),
    fillPath(traceEllipse(260, 350, 100, 20), '#7DDCF0', { stroke: '#6B3418', strokeWidth: 7 }),
  ];
}

function drawDownpipe(): Layer {
  const pipe = 'M70 60V150Q70 180 98 190L160 212';
  const highlight = 'M60 70V150Q60 172 76 184M104 180L160 200';
  const bracket = 'M46 124h48';
  return [
    strokePath(pipe, '#C96A3C', 44, { lineCap: 'butt' }),
    strokePath(highlight, '#FFC79A', 6),
    strokePath(bracket, '#6B3418', 9),
    transformLayer({ x: 160, y: 212, rotationDeg: 20 }, fillEllipse(0, 0, 10, 24, '#43200F')),
  ];
}

function drawGushingWater(): Layer {
  const jet = 'M166 194C240 210 290 270 298 352H226C222 290 200 250 154 232Z';
  const jetStreaks = 'M176 208C230 228 262 270 272 336M180 228Q232 266 242 330';
  const overflow =
    'M176 338C120 332 104 420 98 566H140C136 470 146 400 176 366Q186 420 196 370Q214 366 220 440Q232 450 236 372H290Q298 480 308 420Q310 366 344 364C376 400 384 480 382 566H424C418 420 400 332 344 338Q260 372 176 338Z';
  return [
    fillPath(overflow, createGradient(['#F0FDFF', '#7DDCF0CC', '#7DDCF0A0'])),
    fillPath(jet, createGradient(['#5CC8E8', '#E8FCFF'])),
    strokePath(jetStreaks, '#FFFFFF', 3.5),
    drawSplashCrown({ x: 262, y: 352, scale: 1.55 }, '#F0FDFF'),
  ];
}

export default function drawCloudburst(): CardArt {
  const sky = drawSky('#0C1A33', '#1F4666', '#3F7F96', '#12304A');
  const clouds = [
    drawBillows({ seed: 3, from: [100, 130], to: [520, 150], radius: 64 }, '#142846', '#2E5878'),
    drawBillows({ seed: 6, from: [60, 40], to: [520, 60], radius: 66 }, '#080F24', '#1B3556'),
  ];
  const wallBoards = traceRepeated(14, (index) => `M0 ${110 + index * 32}h84`);
  const eaves = 'M0 0H70L140 62Q140 84 116 84H0Z';
  const house = [fillRect(0, 60, 84, 500, '#27405C'), strokePath(wallBoards, '#16283F', 3)];
  const flood = [
    drawBillows({ seed: 8, from: [110, 510], to: [520, 490], radius: 54 }, '#23606A', '#123848'),
    fillRect(0, 536, 500, 164, createGradient(['#4FA3BC', '#0E2A47'])),
    drawRippleRings([[260, 568, 200]], '#D5F6FF99'),
  ];
  return {
    background: [
      sky,
      clouds,
      house,
      flood,
      drawRain({ seed: 2, count: 240, bounds: [60, 60, 480, 460], length: 90, color: '#A5DEF255' }),
    ],
    subject: [drawBarrel(), drawDownpipe(), drawGushingWater()],
    foreground: [
      fillPath(eaves, '#0C1526'),
      drawSplashCrown({ x: 118, y: 568, scale: 0.85 }, '#DDF8FF'),
      drawSplashCrown({ x: 404, y: 568, scale: 0.85 }, '#DDF8FF'),
      drawDots({
        seed: 4,
        count: 40,
        bounds: [140, 250, 260, 110],
        color: '#DDF8FF',
        maxRadius: 3.4,
      }),
      drawRain({ seed: 9, count: 44, bounds: [100, 60, 440, 460], length: 110, strokeWidth: 2.6 }),
    ],
  };
}
