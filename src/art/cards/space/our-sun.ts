import {
  clipLayer,
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  traceRepeated,
  traceScattered,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CENTER: Point = [330, 540];
const RADIUS = 270;

function drawProminence(): Layer {
  const getRandom = createRandomGenerator(5);
  const traceLoops = (count: number): string =>
    traceRepeated(count, () => {
      const spread = getRandom(0.55, 1);
      const controls: Point[] = [
        [170 - 230 * spread, 330 - 230 * spread],
        [210 + 60 * spread, 280 - 320 * spread],
        [226 + 34 * spread, 296],
      ];
      return `M${formatPoint([196 - 34 * spread, 338])}C${controls.map(formatPoint).join(' ')}`;
    });
  const mainLoops = traceLoops(7);
  return [
    drawGlow({ x: 160, y: 210, radius: 170, color: '#FF4A1A', opacity: 0.5 }),
    strokePath(mainLoops, '#FF3A1A33', 30),
    strokePath(
      `${mainLoops}M396 286C400 216 476 240 440 300`,
      createGradient(['#F0401E', '#FF9A2A']),
      9,
    ),
    strokePath(traceLoops(6), '#FFB03A', 3.5),
    strokePath(traceLoops(4), '#FFF0A8', 1.8),
  ];
}

function drawPhotosphere(): Layer {
  const disc = traceCircle(...CENTER, RADIUS);
  const getRandom = createRandomGenerator(2);
  const spicules = traceRepeated(76, (index) =>
    traceLeaf(
      getPolarPoint(CENTER, RADIUS - 16, 140 + index * 2.3),
      getRandom(24, 46),
      140 + index * 2.3 + getRandom(-18, 18),
      12,
    ),
  );
  const traceGranules = (seed: number): string =>
    traceScattered({ seed, count: 110, bounds: [60, 270, 440, 380] }, (x, y, getNext) =>
      traceLine([x, y], [x + getNext(-12, 12), y + getNext(-7, 7)]),
    );
  const traceSunspots = (scale: number): string =>
    [
      [372, 392, 28],
      [326, 404, 12],
      [302, 398, 7],
      [280, 416, 15],
      [170, 500, 10],
    ]
      .map(([x, y, radius]) =>
        traceRoundedOutline({
          seed: x,
          x,
          y,
          radius: radius * scale,
          radiusY: radius * scale * 0.8,
          vertexCount: 11,
          roughness: 0.25,
        }),
      )
      .join('');
  return [
    fillPath(spicules, '#FF6A1E'),
    fillPath(
      disc,
      createRadialGradient(['#FFFBD0', [0.5, '#FFDC4A'], [0.85, '#FFA21E'], '#F8701A']),
      { stroke: '#FFE680', strokeWidth: 3 },
    ),
    clipLayer(disc, [
      strokePath(traceGranules(3), '#FFFBD044', 12),
      strokePath(traceGranules(8), '#F0600E2A', 9),
    ]),
    fillPath(traceSunspots(1), '#D2600F'),
    fillPath(traceSunspots(0.55), '#4A140E'),
  ];
}

export default function drawOurSun(): CardArt {
  return {
    background: [
      drawSky('#14061C', '#4A0E24', '#8A1E1A'),
      drawStars({ seed: 41, count: 40, bounds: [0, 0, 500, 300] }),
      drawGlow({ x: 330, y: 540, radius: 620, color: '#FF7A1A', opacity: 1 }),
    ],
    subject: [drawProminence(), drawPhotosphere()],
    // The Earth, to scale: 1/109 of the Sun's diameter.
    foreground: [
      strokePath(traceCircle(372, 150, 17), '#BAE6FDAA', 1.6, { dashPattern: [4, 5] }),
      fillCircle(372, 150, RADIUS / 109, '#7DD3FC'),
    ],
  };
}
