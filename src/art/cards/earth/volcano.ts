import {
  createGradient,
  createRandomGenerator,
  fillPath,
  fillRect,
  formatPoint,
  strokePath,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { tracePalm } from '@/art/layers/trees';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const CONE = 'M-10 530Q130 470 204 316L226 326L246 318L268 326L290 312Q360 470 510 526V540H-10Z';

function drawAshCloud(): Layer {
  return [
    drawBillows({ seed: 4, from: [130, 80], to: [500, 50], radius: 76 }, '#2E1A42', '#5E2A58'),
    drawBillows({ seed: 7, from: [200, 160], to: [400, 130], radius: 58 }, '#4A2450', '#A8445A'),
    drawBillows({ seed: 2, from: [250, 284], to: [290, 190], radius: 46 }, '#8A3858', '#FF8A3D'),
    strokePath('M380 96l-16 28 14 6-22 34 10 4-10 26M378 130l26 16 2 18', '#F3E3FF', 2.5),
  ];
}

function drawLavaFountain(): Layer {
  const getRandom = createRandomGenerator(5);
  const arcs = traceRepeated(34, () => {
    const reach = getRandom(-130, 130);
    return `M${formatPoint([247 + reach * 0.15, 322])}q${formatPoint([reach * 0.4, getRandom(-250, -130)])} ${formatPoint([reach, getRandom(-130, -30)])}`;
  });
  const jets = traceRepeated(7, (index) =>
    traceLeaf([247, 336], 140 - Math.abs(index - 3) * 20, -123 + index * 11, 20),
  );
  return [
    drawGlow({ x: 247, y: 290, radius: 180, color: '#FF9A3D', opacity: 0.9 }),
    strokePath(arcs, '#FFC24D', 2.2),
    fillPath(jets, createGradient(['#FF9A2E', '#FFF3B0', '#FFFFFF'])),
    drawDots({
      seed: 9,
      count: 46,
      bounds: [110, 150, 280, 180],
      color: '#FFD866',
      maxRadius: 3.4,
    }),
  ];
}

function drawCone(): Layer {
  const gullies = fillPath(
    'M290 312Q360 470 510 526V540H350Q300 440 268 326ZM204 316Q170 440 70 520L130 504Q190 430 212 330Z',
    '#150C2699',
  );
  const flows =
    'M228 328C224 380 190 396 186 440S130 490 128 532M250 324C262 370 236 400 258 440S246 500 270 534M258 440Q310 462 330 520M280 322Q288 370 318 404';
  return [
    fillPath(CONE, createGradient(['#8A2F44', '#3F1C42', '#221436'])),
    gullies,
    strokePath(flows, '#FF4A1F40', 22),
    strokePath(flows, '#FF5F1F', 9),
    strokePath(`${flows}M204 316L226 326L246 318L268 326L290 312`, '#FFE07A', 3.5),
  ];
}

export default function drawVolcano(): CardArt {
  const sea = [
    fillRect(0, 534, 500, 166, createGradient(['#6B2448', '#140C28'])),
    drawWaterHighlights({ seed: 2, x: 250, y: 544, width: 230, height: 90, color: '#FF9A4D99' }),
  ];
  const steam = fillPath(traceCloud(128, 538, 76) + traceCloud(280, 540, 96), '#FFD9C9B3');

  return {
    background: [
      drawSky([0, '#170F38'], [0.45, '#6B2258'], [0.76, '#FF7A45']),
      drawStars({ seed: 5, count: 40, bounds: [0, 0, 500, 320] }),
      drawAshCloud(),
    ],
    subject: [drawLavaFountain(), drawCone()],
    foreground: [
      sea,
      steam,
      fillPath(
        tracePalm([470, 640], [440, 470], 70) + tracePalm([20, 640], [46, 500], 52),
        '#120A22',
      ),
      drawHills({ seed: 1, y: 640, height: 30, fill: '#120A22' }),
    ],
  };
}
