import {
  createGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawRocket(): Layer {
  const hull = createGradient(['#FFFFFF', '#F5EEF0', '#9A94BF'], [0, 0], [1, 0]);
  const paint = createGradient(['#FF7A4D', '#B81F3A'], [0, 0], [1, 0]);
  const boosters = fillPath(traceRect(-54, -110, 26, 116) + traceRect(28, -110, 26, 116), hull);
  const nosesAndFins = fillPath(
    'M-54-110Q-52-138-36-152Q-28-134-28-110ZM54-110Q52-138 36-152Q28-134 28-110ZM-54-34L-76 12L-54 4ZM54-34L76 12L54 4Z',
    paint,
  );
  const core = fillPath(
    'M-27 0V-196L-34-208V-246Q-30-290 0-314Q30-290 34-246V-208L27-196V0Z',
    hull,
  );
  const nozzles = fillPath(
    'M-16 0h32l6 18h-44ZM-50 6h18l4 14h-26ZM32 6h18l4 14H28Z' + traceRect(-27, -190, 54, 14),
    '#2E2A52',
  );
  const flames = fillPath(
    traceLeaf([0, 4], 220, 90, 58) +
      traceLeaf([-41, 10], 160, 90, 36) +
      traceLeaf([41, 10], 160, 90, 36),
    createGradient(['#FFF3A0', '#FFB02E', '#FF6B2E']),
  );
  const flameCores = fillPath(
    traceLeaf([0, 8], 150, 90, 28) +
      traceLeaf([-41, 12], 100, 90, 16) +
      traceLeaf([41, 12], 100, 90, 16),
    '#FFFFFF',
  );
  return transformLayer({ x: 270, y: 390 }, [
    flames,
    flameCores,
    boosters,
    nosesAndFins,
    core,
    nozzles,
    fillPath(traceRect(-27, -70, 54, 24), paint),
    fillCircle(0, -240, 16, '#2456C9'),
    drawSparkles([[0, -240, 12]]),
  ]);
}

export default function drawRocketLaunch(): CardArt {
  const tower = strokePath(
    `M112 580V210H152V580M132 210V150M112 210${traceRepeated(9, () => 'l40 20l-40 20')}M152 250h40l-40 20M152 350h34l-34 20`,
    '#3A2450',
    4,
  );
  const exhaust = [
    drawBillows(
      { seed: 3, from: [-10, 470], to: [190, 560], radius: 54 },
      '#FFFFFF',
      '#E8A5B8',
      '#9A5A9A',
    ),
    drawBillows(
      { seed: 5, from: [510, 450], to: [350, 560], radius: 58 },
      '#FFFFFF',
      '#E8A5B8',
      '#9A5A9A',
    ),
    fillRect(0, 590, 500, 110, '#8A4A7F'),
    drawBillows(
      { seed: 8, from: [0, 590], to: [500, 590], radius: 62 },
      '#FFF6D9',
      '#F0A08A',
      '#8A4A7F',
    ),
    drawGlow({ x: 270, y: 550, radius: 170, radiusY: 90, color: '#FFF0A0', opacity: 0.9 }),
  ];

  return {
    background: [
      drawSky([0, '#0E1F66'], [0.35, '#3F62C2'], [0.6, '#E88FA0'], [0.78, '#FFC47A']),
      drawStars({ seed: 2, count: 40, bounds: [0, 0, 500, 220] }),
      strokePath('M360 280H470M400 302H500M10 330H80', '#FFD9E059', 10),
      drawGlow({ x: 270, y: 480, radius: 260, color: '#FFC45C', opacity: 0.85 }),
      tower,
      drawDistantBirds(
        [
          [420, 350, 11],
          [452, 334, 8],
        ],
        '#3A2450',
      ),
    ],
    subject: drawRocket(),
    foreground: exhaust,
  };
}
