import { createGradient, fillPath, traceCircle, traceRect, type Layer } from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawLightningBolt } from '@/art/layers/lightningBolt';
import { drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawStormCloud(): Layer {
  const anvil =
    'M22 128Q60 100 150 94Q280 74 400 94Q460 100 486 118Q396 132 350 180L340 290H170L160 186Q120 142 22 128Z';
  const anvilStreaks = traceLeaf([50, 124], 250, -3, 9) + traceLeaf([220, 128], 230, -3, 8);
  const overshootingTop = drawBillows(
    { seed: 2, from: [226, 92], to: [296, 90], radius: 24 },
    '#FFEBDC',
    '#E3B5D6',
  );
  const towers = [
    drawBillows(
      { seed: 4, from: [206, 200], to: [320, 186], radius: 48 },
      '#FFE3DC',
      '#B58FD6',
      '#7C68C4',
    ),
    drawBillows(
      { seed: 9, from: [270, 246], to: [372, 250], radius: 50 },
      '#FBD0D6',
      '#9A7FD0',
      '#5D50A8',
    ),
    drawBillows(
      { seed: 6, from: [128, 272], to: [240, 256], radius: 50 },
      '#DDB5E3',
      '#7C68C4',
      '#4A3F96',
    ),
    drawBillows(
      { seed: 3, from: [100, 316], to: [410, 308], radius: 48 },
      '#B79BE0',
      '#5D50A8',
      '#3A3280',
    ),
  ];
  const base = drawBillows(
    { seed: 7, from: [62, 350], to: [444, 348], radius: 32 },
    '#5D50A8',
    '#221E55',
  );
  return [
    overshootingTop,
    fillPath(anvil, createGradient(['#FFE3D0', [0.4, '#C99BD6'], '#6D5BB5'])),
    fillPath(anvilStreaks, '#FFF1E655'),
    towers,
    base,
  ];
}

function drawLightning(): Layer {
  return [
    drawGlow({ x: 256, y: 360, radius: 160, radiusY: 76, color: '#E9D5FF', opacity: 0.85 }),
    drawLightningBolt({
      seed: 5,
      from: [260, 356],
      to: [214, 562],
      branchTips: [
        [140, 470],
        [330, 490],
        [160, 530],
      ],
      glowColor: '#FDE68A',
    }),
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
