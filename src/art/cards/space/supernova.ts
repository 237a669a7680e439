import {
  createGradient,
  createRadialGradient,
  createRandomGenerator,
  fillCircle,
  fillPath,
  getPolarPoint,
  setAlpha,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRepeated,
  traceSparkle,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CENTER: Point = [250, 320];

function traceBlast(seed: number, count: number, length: number, width: number): string {
  const getRandom = createRandomGenerator(seed);
  return traceRepeated(count, (index) =>
    traceLeaf(
      CENTER,
      length * getRandom(0.55, 1),
      ((index + getRandom(-0.3, 0.3)) * 360) / count,
      width,
    ),
  );
}

function drawEjectaShell(radius: number, innerColor: Color, edgeColor: Color): Layer {
  const getRandom = createRandomGenerator(radius);
  const filaments = traceRepeated(70, () => {
    const angleDeg = getRandom(0, 360);
    return traceLeaf(
      getPolarPoint(CENTER, radius * getRandom(0.5, 0.8), angleDeg),
      radius * getRandom(0.2, 0.5),
      angleDeg,
      getRandom(3, 13),
    );
  });
  return [
    fillCircle(
      ...CENTER,
      radius * 1.1,
      createRadialGradient([
        [0.4, setAlpha(innerColor, 0)],
        [0.7, setAlpha(innerColor, 0.8)],
        [0.84, setAlpha(edgeColor, 0.7)],
        [1, setAlpha(edgeColor, 0)],
      ]),
    ),
    fillPath(
      filaments,
      createRadialGradient([
        [0.4, setAlpha(innerColor, 0)],
        [0.8, edgeColor],
      ]),
    ),
  ];
}

function drawShockRing(): Layer {
  const ring = traceEllipse(0, 0, 240, 54);
  const frontToBack = createGradient(['#7DF0FF33', '#E6FFFF']);
  return transformLayer({ x: CENTER[0], y: CENTER[1], rotationDeg: -24 }, [
    strokePath(ring, createGradient(['#38D0F800', '#38D0F866']), 22),
    strokePath(ring, frontToBack, 6),
  ]);
}

export default function drawSupernova(): CardArt {
  const getRandom = createRandomGenerator(8);
  const sparks = traceRepeated(64, () => {
    const angleDeg = getRandom(0, 360);
    return traceLeaf(
      getPolarPoint(CENTER, getRandom(170, 310), angleDeg),
      getRandom(12, 40),
      angleDeg,
      3,
    );
  });
  return {
    background: [
      drawSky('#10061E', '#2C0A34', '#10061E'),
      drawStars({ seed: 59, count: 70, bounds: [0, 0, 500, 620] }),
      drawGlow({ x: 250, y: 320, radius: 400, color: '#C8247C', opacity: 0.9 }),
      drawEjectaShell(214, '#A81C6C', '#FF6A3A'),
      drawEjectaShell(166, '#F0482E', '#FFC44A'),
      drawEjectaShell(112, '#3C6CF0', '#8AF0FF'),
      fillPath(sparks, '#FFD08A'),
    ],
    subject: [
      fillPath(
        traceBlast(3, 26, 320, 9),
        createRadialGradient(['#FFF4C8', '#FFC87088', '#FF7A4A00']),
      ),
      drawGlow({ x: 250, y: 320, radius: 160, color: '#E0F8FF', opacity: 1 }),
      fillPath(
        traceBlast(5, 9, 190, 4) + traceCircle(...CENTER, 34) + traceSparkle(...CENTER, 110),
        '#FFFFFF',
      ),
    ],
    foreground: [
      drawShockRing(),
      drawGlow({ x: 250, y: 320, radius: 90, color: '#FFFFFF', opacity: 1 }),
    ],
    silhouette: fillPath(traceBlast(5, 16, 240, 36), '#000000'),
  };
}
