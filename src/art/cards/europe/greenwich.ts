import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceLine,
  traceRect,
  traceRepeated,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawPerson } from '@/art/layers/person';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawFlamsteedHouse(): Layer {
  const turrets = traceRect(62, 318, 62, 170) + traceRect(316, 318, 62, 170);
  const cupolas = traceMarkGrid(
    { origin: [58, 318], step: [254, 0], columnCount: 2 },
    'q2-22 20-28q12-5 15-22q3 17 15 22q18 6 20 28Z',
  );
  const quoins = traceMarkGrid(
    { origin: [124, 314], step: [178, 22], columnCount: 2, rowCount: 8 },
    'h14v13h-14Z',
  );
  const balustrade = `M124 282H316${traceMarkGrid({ origin: [124, 282], step: [12, 0], columnCount: 17 }, 'v18')}`;
  const tallWindows = traceMarkGrid(
    { origin: [153, 322], step: [52, 0], columnCount: 3 },
    'h30v76h-30Z',
  );
  const lowWindows = traceMarkGrid(
    { origin: [153, 432], step: [52, 0], columnCount: 3 },
    'h30v36h-30Z',
  );
  const turretWindows = traceMarkGrid(
    { origin: [82, 350], step: [254, 80], columnCount: 2, rowCount: 2 },
    'h22v36h-22Z',
  );
  const glazingBars = traceMarkGrid(
    { origin: [153, 341], step: [52, 19], columnCount: 3, rowCount: 3 },
    'h30m-15-19v38',
  );
  return [
    fillPath(turrets, createGradient(['#8E3B3C', '#54243A'])),
    fillPath(cupolas, createGradient(['#D7E3EE', '#66789E'])),
    fillRect(124, 302, 192, 186, createGradient(['#D2623F', '#83323A'], [1, 0], [0, 1])),
    fillPath(quoins + traceRect(118, 298, 204, 10) + traceRect(60, 410, 320, 7), '#F6E3CC'),
    strokePath(balustrade, '#F6E3CC', 4),
    fillPath(tallWindows + lowWindows + turretWindows, createGradient(['#FFEDB0', '#FBB040']), {
      stroke: '#FFF6E6',
      strokeWidth: 3,
    }),
    strokePath(glazingBars, '#9A4A34', 1.6),
  ];
}

function drawTimeBall(): Layer {
  const turret = 'M136 298V244L146 232H186L196 244V298Z';
  const mastAndVane = 'M166 234V96M148 122H184M146 104H190l-8-5v10l8-5';
  return [
    fillPath(turret, createGradient(['#9C93B4', '#FFF1DC'], [0, 0], [1, 0])),
    fillPath(traceRect(157, 252, 18, 32, 8), '#3A3560'),
    strokePath(mastAndVane, '#F6E3CC', 4),
    fillCircle(
      166,
      176,
      35,
      createRadialGradient(['#FF9A7A', '#EF2B2D', '#8E1230'], [0.68, 0.32], 0.75),
    ),
  ];
}

function drawMeridian(): Layer {
  const laser = 'M250 488L440 0';
  const brassStrip = 'M248 488H253L196 700H160Z';
  return [
    fillPath(brassStrip, createGradient(['#FFF0B0', '#E0A030'])),
    strokePath(laser, '#4ADE8022', 24),
    strokePath(laser, '#4ADE8077', 8),
    strokePath(laser, '#DCFFE6', 2.5),
    drawGlow({ x: 250, y: 486, radius: 44, color: '#86EFAC', opacity: 0.9 }),
  ];
}

export default function drawGreenwich(): CardArt {
  const skyline = traceScattered({ seed: 3, count: 9, bounds: [384, 350, 110, 80] }, (x, y) =>
    traceRect(x, y, 20, 140),
  );
  const pavingJoints = traceRepeated(11, (index) =>
    traceLine([index * 50, 488], [index * 130 - 470, 700]),
  );
  return {
    background: [
      drawSky([0, '#101A4A'], [0.36, '#33478F'], [0.56, '#B07AA8'], [0.68, '#FFC18A']),
      drawStars({ seed: 14, count: 60, bounds: [0, 0, 500, 300] }),
      fillPath(skyline, '#6C5C9C'),
      fillPath(
        traceBillows(2, [0, 400, 44], [90, 460, 36], [500, 478, 28]) + traceRect(0, 420, 80, 70),
        '#1F2B4E',
      ),
      fillRect(0, 486, 500, 214, createGradient(['#6A5678', '#1B1A3A'])),
      strokePath(`${pavingJoints}M0 506H500M0 538H500M0 586H500`, '#1B1A3A55', 1.5),
    ],
    subject: [drawFlamsteedHouse(), drawTimeBall()],
    foreground: [
      drawMeridian(),
      drawPerson({
        x: 220,
        y: 580,
        height: 72,
        pose: 'cheering',
        color: '#14142E',
        coatColor: '#38BDF8',
        skinColor: '#F2C09A',
      }),
    ],
  };
}
