import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceArc,
  traceCircle,
  traceRect,
  traceRepeated,
  traceSparkle,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { drawMoon, traceMoonPhase } from '@/art/layers/moon';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const ARCH_OPENING = 'M62 520V290Q40 190 130 130Q220 90 250 48Q280 90 370 130Q460 190 438 290V520Z';
const LANTERN_FRAME = 'M-30-92Q-26-118 0-130Q26-118 30-92L36-88L26-12L32 0H-32L-26-12L-36-88Z';
const LANTERN_PANES =
  'M-9-16L-12-74L0-88L12-74L9-16ZM-21-16L-28-80L-18-74L-14-16ZM21-16L28-80L18-74L14-16Z';
const GLOBE_STAND = 'M366 498V518M342 520H390';

function drawAshenMoon(): Layer {
  const disc = { x: 250, y: 266, radius: 128, rotationDeg: 50 };
  return [
    drawGlow({ x: 310, y: 340, radius: 190, color: '#FFF1CF', opacity: 0.6 }),
    drawMoon({ ...disc, highlightColor: '#7396CC', limbColor: '#4A66A3', mariaColor: '#17265C' }),
    transformLayer(disc, fillPath(traceMoonPhase(disc.radius + 2, 36), '#FFF9E3')),
  ];
}

function drawWindow(): Layer {
  const tiles = traceRepeated(14, (index) => traceSparkle(16 + index * 36, 574, 17));
  return [
    fillPath(
      traceRect(0, 0, 500, 700) + ARCH_OPENING,
      createGradient(['#2A1430', [0.75, '#7A3838'], '#3D1C2E']),
      { fillRule: 'evenodd' },
    ),
    strokePath(ARCH_OPENING, createGradient(['#7D4A4F', '#E09A5E']), 22),
    strokePath(ARCH_OPENING, '#1E6E80', 9, { dashPattern: [0.1, 17] }),
    fillRect(24, 516, 452, 28, createGradient(['#F2B673', '#8F4A3A'])),
    fillPath(tiles, '#2C93A3'),
  ];
}

function drawDeskGlobe(): Layer {
  return [
    drawGlow({ x: 366, y: 446, radius: 110, color: '#7DD3FC', opacity: 0.8 }),
    strokePath(traceArc([366, 446], 52, -66, 114) + GLOBE_STAND, '#3A1C2A', 7),
    drawGlobe({ x: 366, y: 446, radius: 44, center: [10, 20] }),
  ];
}

export default function drawEarthshine(): CardArt {
  return {
    background: [
      drawSky('#070F33', [0.42, '#172C6B'], [0.64, '#6B5A9E'], [0.74, '#F5A57A']),
      drawStars({ seed: 3, count: 70, bounds: [50, 50, 400, 340] }),
      drawHills({ seed: 3, y: 510, height: 44, fill: '#4A3670' }),
      drawWindow(),
    ],
    subject: [
      drawAshenMoon(),
      drawDeskGlobe(),
      transformLayer({ x: 128, y: 522, scale: 0.85 }, [
        drawGlow({ x: 0, y: -50, radius: 140, color: '#FFC266', opacity: 0.85 }),
        strokePath(traceCircle(0, -138, 9), '#3A1C2A', 4),
        fillPath(LANTERN_FRAME, '#3A1C2A'),
        fillPath(LANTERN_PANES, createGradient(['#FFB347', '#FFF6CC'])),
      ]),
    ],
    silhouette: [strokePath(ARCH_OPENING, '#FFFFFF', 22), drawAshenMoon(), drawDeskGlobe()],
  };
}
