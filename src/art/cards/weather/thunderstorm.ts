import {
  createGradient,
  fillPath,
  strokePath,
  traceCircle,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRain, traceCloud } from '@/art/layers/weather';

import type { CardArt } from '../cardArt';

function drawStormCloud(): Layer {
  const anvil = fillPath(
    'M14 132Q130 76 280 86T496 124Q400 138 356 188L340 262H170L158 192Q120 146 14 132Z',
    createGradient(['#FFE3D0', [0.4, '#C99BD6'], '#6D5BB5'], [0.8, 0], [0.3, 1]),
  );
  const anvilStreaks = strokePath(
    'M70 124Q190 100 300 106M250 124Q350 114 440 122',
    '#FFF1E640',
    4,
  );
  const upperTower = fillPath(
    traceCloud(262, 268, 270) + traceCircle(160, 262, 46),
    createGradient(['#F6CFE0', '#7C68C4'], [0.8, 0], [0.35, 0.9]),
  );
  const lowerTower = fillPath(
    traceCloud(180, 345, 230) + traceCloud(326, 345, 256),
    createGradient(['#B79BE0', '#4A3F96'], [0.7, 0], [0.45, 0.9]),
  );
  const base = fillPath(
    traceCloud(130, 372, 170) + traceCloud(258, 372, 150) + traceCloud(378, 372, 166),
    createGradient(['#5D50A8', '#221E55']),
  );
  return [anvil, anvilStreaks, upperTower, lowerTower, base];
}

function drawLightning(): Layer {
  const mainChannel = 'M262 352l-24 52 20 8-34 58 16 6-26 86';
  const branches = 'M238 404l-42 22 6 16-30 30M240 476l38 22-4 16 24 22';
  return [
    drawGlow({ x: 256, y: 366, radius: 160, radiusY: 76, color: '#E9D5FF', opacity: 0.75 }),
    strokePath(mainChannel + branches, '#FDE68A3A', 14),
    strokePath(branches, '#FFFBEB', 3.5),
    strokePath(mainChannel, '#FFFFFF', 7),
  ];
}

function drawFarm(): Layer {
  const barn = 'M366 570v-30l22-18 22 18v30Z';
  const silo = 'M414 570v-48a9 9 0 0 1 18 0v48Z';
  const trees = traceCircle(340, 550, 16) + traceCircle(324, 558, 11) + traceCircle(456, 552, 15);
  return [
    fillPath(barn + silo + trees, '#1B1640'),
    fillPath(traceRect(382, 542, 11, 12), '#FCD34D'),
  ];
}

export default function drawThunderstorm(): CardArt {
  const sky = drawSky([0, '#141438'], [0.45, '#3B2F73'], [0.7, '#B0608A'], [0.82, '#FDBA74']);
  const stars = drawStars({ seed: 3, count: 30, bounds: [0, 0, 500, 230] });
  const rainShaft = fillPath(
    'M130 350H430L390 580H70Z',
    createGradient(['#2B2660E6', '#4A3A7A1F']),
  );
  const rain = drawRain({ seed: 7, count: 90, bounds: [115, 372, 290, 165], color: '#C7D2FE66' });
  const farField = fillPath('M0 566Q140 546 280 564T500 552V700H0Z', '#38285E');
  const strikeGlow = drawGlow({
    x: 214,
    y: 562,
    radius: 100,
    radiusY: 18,
    color: '#FEF3C7',
    opacity: 0.9,
  });
  const nearField = fillPath('M0 606Q260 560 500 568V700H0Z', '#1B1640');

  return {
    background: [sky, stars, rainShaft, rain],
    subject: [drawStormCloud(), drawLightning()],
    foreground: [farField, strikeGlow, drawFarm(), nearField],
  };
}
