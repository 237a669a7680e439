import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawLightningBolt } from '@/art/layers/lightningBolt';
import { drawRain } from '@/art/layers/particles';
import { drawGlow, drawSky, drawSparkles } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

/** `[top, width]` of each setback, from the top down. */
const TOWER_TIERS = [
  [346, 14],
  [376, 34],
  [404, 58],
  [486, 82],
  [540, 108],
];

function drawSkyscraper(): Layer {
  const spire = 'M264 350l6-66 6 66Z';
  const walls = TOWER_TIERS.map(([top, width]) =>
    traceRect(270 - width / 2, top, width, 620 - top),
  ).join('');
  const litLedges = TOWER_TIERS.map(
    ([top, width]) => `M${270 - width / 2} ${top + 26}v-26h${width}`,
  ).join('');
  const windowColumns = 'M252 416V610M264 386V610M276 386V610M288 416V610M238 498V610M302 498V610';
  return [
    fillPath(
      spire + walls,
      createGradient(['#8FA5F5', [0.42, '#2A2F80'], [0.6, '#090B2A']], [0, 0], [1, 0]),
    ),
    strokePath(litLedges, '#CDE7FF', 2),
    strokePath(windowColumns, '#FFD98A', 4.5, {
      dashPattern: [7, 5, 7, 5, 7, 17],
      lineCap: 'butt',
    }),
  ];
}

export default function drawNightLightning(): CardArt {
  const sky = [
    drawSky('#070826', '#1C1E72', '#4437A8', '#15123F'),
    drawGlow({ x: 240, y: 190, radius: 340, color: '#6FB7FF', opacity: 0.85 }),
  ];
  const clouds = [
    drawGlow({ x: 270, y: 420, radius: 220, color: '#B9A8FF', opacity: 0.8 }),
    drawBillows({ seed: 5, from: [-20, 200], to: [160, 100], radius: 56 }, '#14164F', '#5F72D6'),
    drawBillows({ seed: 7, from: [310, 96], to: [520, 180], radius: 56 }, '#14164F', '#5F72D6'),
    drawBillows(
      { seed: 3, from: [-10, 30], to: [510, 26], radius: 92 },
      '#070826',
      '#14164F',
      '#4350B5',
    ),
    drawGlow({ x: 216, y: 96, radius: 150, radiusY: 70, color: '#DDF1FF', opacity: 1 }),
  ];
  const lightning = drawLightningBolt({
    seed: 6,
    from: [214, 92],
    to: [270, 290],
    branchTips: [
      [44, 270],
      [452, 262],
      [84, 390],
      [416, 378],
      [170, 350],
    ],
    glowColor: '#8FE3FF',
  });
  return {
    background: [
      sky,
      clouds,
      drawRain({ seed: 5, count: 90, bounds: [0, 160, 510, 360], color: '#B4C6FF44' }),
      drawBuildingRow({
        seed: 4,
        y: 580,
        height: 160,
        count: 13,
        roofPitch: 0,
        fill: '#282A7C',
        windowColor: '#7F8AE688',
      }),
    ],
    subject: [drawSkyscraper(), lightning],
    foreground: [
      drawGlow({ x: 270, y: 290, radius: 64, color: '#FFFFFF', opacity: 1 }),
      drawSparkles([[270, 290, 30]]),
      drawBuildingRow({
        seed: 9,
        y: 610,
        height: 110,
        count: 9,
        roofPitch: 0,
        fill: '#0B0D33',
        windowColor: '#FBC86AAA',
      }),
      fillRect(0, 606, 500, 94, '#0B0D33'),
    ],
  };
}
