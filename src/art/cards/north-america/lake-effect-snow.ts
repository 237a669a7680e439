import {
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawDots, drawRain } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawSnowBand(): Layer {
  const tiers = [
    {
      outline: traceBillows(4, [470, 300, 20], [340, 210, 48], [180, 130, 70], [0, 100, 84]),
      stops: ['#F5E6F0', '#8088BC'],
      rimColor: '#FFF8E6',
    },
    {
      outline: traceBillows(9, [490, 322, 14], [320, 276, 34], [150, 232, 52], [-10, 220, 60]),
      stops: ['#A8A8D4', '#4E5890'],
      rimColor: '#F5DCE0',
    },
    {
      outline: traceBillows(2, [470, 330, 10], [260, 312, 24], [-10, 296, 38]),
      stops: ['#59629C', '#343E74'],
      rimColor: '#9498C8',
    },
  ];
  return [
    fillPath('M0 230L300 262L440 326L400 456H0Z', createGradient(['#4E5890', '#C4CCE8EE'])),
    drawRain({
      seed: 2,
      count: 70,
      bounds: [0, 326, 430, 80],
      length: 56,
      color: '#FFFFFF44',
      strokeWidth: 2.5,
    }),
    tiers.map(({ outline, stops, rimColor }) =>
      drawRimLitShape({
        pathData: outline,
        fill: createGradient(stops),
        rimColor,
        shadowOffset: [-7, 9],
      }),
    ),
  ];
}

function drawPierLight(): Layer {
  const tower = 'M306 530L322 300H378L394 530Z';
  const lanternRoof = 'M322 254Q330 232 347 228V214H353V228Q370 232 378 254Z';
  const gallery = `M308 278H392${traceMarkGrid({ origin: [308, 278], step: [14, 0], columnCount: 7 }, 'v20')}`;
  const icicles = traceRepeated(
    10,
    (index) => `M${306 + index * 9} 302h9l-5 ${18 + ((index * 17) % 36)}Z`,
  );
  return [
    fillPath(
      tower + lanternRoof,
      createGradient(['#7A1430', '#DC2A32', '#FF7A54'], [0, 0], [1, 0]),
    ),
    drawGlow({ x: 350, y: 270, radius: 110, color: '#FFE08A', opacity: 0.85 }),
    fillPath(traceRect(329, 254, 42, 42), createRadialGradient(['#FFFFFF', '#FFC247']), {
      stroke: '#7A1430',
      strokeWidth: 3,
    }),
    strokePath(gallery, '#4A1028', 2.5),
    fillPath(
      traceCircle(352, 384, 7) + traceCircle(352, 430, 7) + traceRect(338, 474, 26, 50, 10),
      '#3A1028',
    ),
    fillPath(
      `${icicles + traceRect(302, 294, 96, 11, 5)}M320 252Q328 226 350 226T380 252Q366 240 356 244Q338 238 320 252Z`,
      '#F4FAFF',
    ),
  ];
}

function drawCatwalk(): Layer {
  const trestles = traceRepeated(
    5,
    (index) =>
      `M${270 - index * 62} ${530 + index * 8}v${-54 - index * 6}q14-26 28 0v${54 + index * 6}`,
  );
  return [
    strokePath(`${trestles}M312 460L0 470M312 444L0 448`, '#1C2448', 4.5),
    strokePath('M310 456L0 465', '#FFFFFF', 5),
  ];
}

export default function drawLakeEffectSnow(): CardArt {
  const snowyPier =
    'M-10 556Q100 530 200 536Q270 510 330 520Q400 506 436 536Q456 570 410 590L200 710H-10Z';
  return {
    background: [
      drawSky([0, '#1E5C9C'], [0.36, '#7CC0DC'], [0.62, '#FFE6B0']),
      drawSun({ x: 470, y: 410, radius: 18 }),
      drawSnowBand(),
      fillRect(0, 452, 500, 248, createGradient(['#2A7C98', '#0A2444'])),
      drawWaterHighlights({ seed: 3, x: 468, y: 462, width: 70, height: 100, color: '#FFE6B0AA' }),
      drawFogBand(452, 50, '#FFFFFFAA'),
      drawCatwalk(),
    ],
    subject: drawPierLight(),
    foreground: [
      drawRimLitShape({
        pathData: snowyPier,
        fill: createGradient(['#DCE6FA', '#7C90C8']),
        rimColor: '#FFFFFF',
        shadowOffset: [-8, 10],
      }),
      drawDots({ seed: 6, count: 110, bounds: [0, 240, 420, 340], maxRadius: 3.4 }),
    ],
    silhouette: [drawPierLight(), drawCatwalk()],
  };
}
