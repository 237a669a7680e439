import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawLightningBolt } from '@/art/layers/lightningBolt';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawStiltHouse(transform: Transform): Layer {
  const stilts = strokePath(
    'M-60 0V54M-22 0V58M22 0V58M60 0V54M-60 40L-22 6M22 6L60 40M-82 0H92M88 0V54',
    '#140C2E',
    5,
  );
  return transformLayer(transform, [
    stilts,
    fillRect(-58, -58, 116, 58, createGradient(['#4A2A66', '#1E1240'], [0, 0], [1, 0])),
    fillPath('M-84-50L-44-106H44L84-50Z', createGradient(['#9A72C9', '#2E1A52'])),
    strokePath('M-84-50L-44-106H44', '#F0DCFF', 2.5),
    fillPath(traceRect(-40, -40, 24, 22) + traceRect(12, -42, 24, 40), '#FFC95A'),
    fillPath(traceCircle(-28, -28, 5) + traceRect(-35, -23, 14, 5), '#3A1C30'),
  ]);
}

export default function drawCatatumboLightning(): CardArt {
  const glowColor = '#FFC2FF';
  const bolts = [
    drawLightningBolt({
      seed: 2,
      from: [110, 150],
      to: [46, 440],
      branchTips: [
        [150, 290],
        [24, 350],
      ],
      glowColor,
    }),
    drawLightningBolt({
      seed: 5,
      from: [240, 150],
      to: [222, 442],
      branchTips: [
        [306, 290],
        [170, 380],
      ],
      glowColor,
    }),
    drawLightningBolt({
      seed: 9,
      from: [360, 150],
      to: [440, 326],
      branchTips: [
        [460, 230],
        [360, 310],
      ],
      glowColor,
    }),
  ];
  const crawlers = strokePath(
    'M30 110l40 14 24-18 44 16 30-24 50 10M270 84l40 22 30-12 36 24 44-10 40 18',
    '#FBD9FF',
    2,
  );
  const lake = [
    fillRect(0, 440, 500, 260, createGradient(['#C960C9', [0.35, '#43207A'], '#0E0A2A'])),
    drawWaterHighlights({ seed: 1, x: 220, y: 448, width: 80, height: 150, color: '#FFF0FFB3' }),
    drawWaterHighlights({ seed: 4, x: 70, y: 448, width: 56, height: 100, color: '#FFF0FF80' }),
  ];

  return {
    background: [
      drawSky([0, '#14082E'], [0.35, '#5A1A86'], [0.63, '#F06BB8']),
      drawGlow({ x: 230, y: 330, radius: 260, color: '#FFC2F5', opacity: 0.6 }),
      drawRidge({ seed: 3, y: 440, height: 56, peakCount: 4, fill: '#6B2A8F' }),
      lake,
      drawBillows({ seed: 2, from: [0, 80], to: [500, 70], radius: 70 }, '#1E0E42', '#8A44B8'),
      crawlers,
    ],
    subject: [
      bolts,
      drawStiltHouse({ x: 122, y: 462, scale: 0.5 }),
      drawStiltHouse({ x: 356, y: 494, scale: 1.15 }),
    ],
    foreground: [
      drawBillows({ seed: 6, from: [0, 150], to: [500, 150], radius: 36 }, '#4A1F7A', '#D98AE8'),
      drawGlow({ x: 240, y: 180, radius: 110, radiusY: 44, color: '#FFFFFF', opacity: 0.7 }),
    ],
  };
}
