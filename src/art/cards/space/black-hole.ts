import {
  clipLayer,
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath,
  traceArc,
  traceCircle,
  traceRepeated,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { traceTaperedCurve } from '@/art/layers/bezierCurves';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const PLACEMENT: Transform = { x: 250, y: 316, rotationDeg: -17 };
const SHADOW_RADIUS = 104;

/** The far side of the accretion disc, which gravitational lensing shows around the shadow. */
function drawLensedDisc(): Layer {
  const getRandom = createRandomGenerator(3);
  const streaks = traceRepeated(26, (index) => {
    const startDeg = getRandom(0, 360);
    return traceArc([0, -8], 122 + index * 2.5, startDeg, startDeg + getRandom(40, 130));
  });
  return [
    fillCircle(
      0,
      -10,
      200,
      createRadialGradient([
        [0.52, '#FFFFFF'],
        [0.62, '#FFE08A'],
        [0.73, '#FF8A2A'],
        [0.86, '#B8241E88'],
        [1, '#54102800'],
      ]),
    ),
    strokePath(streaks, '#FFE8B855', 1.8),
    drawAccretionDisc(),
    fillCircle(
      0,
      -4,
      156,
      createRadialGradient([
        [0.7, '#FFFFFF'],
        [0.84, '#FFE08A88'],
        [1, '#FFE08A00'],
      ]),
    ),
    fillCircle(0, 0, SHADOW_RADIUS, '#020108'),
    strokePath(traceCircle(0, 0, SHADOW_RADIUS - 8), '#FFC878', 1.8),
  ];
}

function drawAccretionDisc(): Layer {
  return fillEllipse(
    0,
    4,
    310,
    62,
    createRadialGradient([
      [0.4, '#FFFFFF'],
      [0.56, '#FFDC7A'],
      [0.72, '#FF7A24'],
      [0.88, '#B8241E'],
      [1, '#54102800'],
    ]),
  );
}

function drawNearDisc(): Layer {
  const visibleRegion = 'M-330 4H-112Q0 34 112 4H330V100H-330Z';
  const orbits = traceRepeated(6, (index) => {
    const radius = 150 + index * 24;
    return `M${-radius} 4A${radius} ${radius * 0.19} 0 0 0 ${radius} 4`;
  });
  return [
    clipLayer(visibleRegion, drawAccretionDisc()),
    strokePath(orbits, createGradient(['#FFF4D600', '#FFF4D666']), 1.6),
  ];
}

export default function drawBlackHole(): CardArt {
  const getRandom = createRandomGenerator(6);
  const lensedStars = traceRepeated(46, () => {
    const radius = Math.round(getRandom(205, 340));
    const startDeg = getRandom(0, 360);
    return traceArc([250, 316], radius, startDeg, startDeg + (345 - radius) / 16);
  });
  const gasStream = traceTaperedCurve(
    [
      [410, 112],
      [490, 150],
      [500, 230],
      [420, 262],
    ],
    16,
    2,
  );
  return {
    background: [
      drawSky('#04030F', '#160A24', '#04030F'),
      drawGlow({ x: 250, y: 316, radius: 380, color: '#A02040', opacity: 0.7 }),
      drawStars({ seed: 63, count: 50, bounds: [0, 0, 500, 640] }),
      strokePath(lensedStars, '#DBEAFE99', 1.5),
      fillPath(gasStream, createGradient(['#CFE8FF', '#FF9A4A88'])),
      drawSun({ x: 408, y: 111, radius: 15, color: '#F0F8FF', glowColor: '#7DB8FF' }),
    ],
    subject: transformLayer(PLACEMENT, [drawLensedDisc(), drawNearDisc()]),
    silhouette: transformLayer(PLACEMENT, [
      strokePath(traceCircle(0, 0, 128), '#000000', 48),
      fillPath(traceLeaf([-246, 16], 492, 0, 50), '#000000'),
    ]),
  };
}
