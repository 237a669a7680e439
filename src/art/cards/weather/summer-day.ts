import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceCircles,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSparkles } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const PLACEMENT: Transform = { x: 256, y: 318, rotationDeg: 18, scale: 1.12 };
const SKIN_COLOR = '#C98655';
const ARMS = 'M-26-48L-84-36L-140-62M26-48L86-30L142-44';

function drawSwimRing(): Layer {
  const ring = traceCircle(0, 0, 96);
  const stripeLength = (2 * Math.PI * 96) / 10;
  return [
    strokePath(ring, '#FFFDF5', 66),
    strokePath(ring, '#FF4F6B', 66, { dashPattern: [stripeLength, stripeLength], lineCap: 'butt' }),
    fillCircle(
      0,
      0,
      129,
      createRadialGradient([
        [0.48, '#5A1F5500'],
        [0.49, '#5A1F5555'],
        [0.68, '#5A1F5500'],
        [0.82, '#5A1F5500'],
        [1, '#5A1F5555'],
      ]),
    ),
    strokePath(traceArc([0, 0], 106, 212, 244), '#FFFFFFCC', 7),
  ];
}

function drawSwimmer(): Layer {
  const thighs = 'M-18 40L-32 108M18 40L36 104';
  const shins = 'M-32 108L-30 172M36 104L54 166';
  const feet = 'M-30 174l-10 20M55 168l16 16';
  const shirt = 'M-20-64H20L52-54L46-30L32-34V24H-32V-34L-48-30L-52-56Z';
  const shirtStripes = traceRepeated(4, (index) => `M-32 ${-38 + index * 16}h64`);
  const shorts = 'M-33 20H33L46 70L12 78L0 50L-10 80L-44 72Z';
  const hair = traceRepeated(7, (index) =>
    traceCircle(...getPolarPoint([0, -98], 27, 174 + index * 32), 14),
  );
  const sunglasses =
    traceRect(-23, -103, 20, 15, 6) + traceRect(3, -103, 20, 15, 6) + traceRect(-6, -101, 12, 4);
  const grin = 'M-11-81H11Q0-66-11-81Z';
  return [
    strokePath(thighs, SKIN_COLOR, 29),
    strokePath(shins, SKIN_COLOR, 22),
    strokePath(ARMS + feet, SKIN_COLOR, 18),
    fillPath(shirt, '#FFD93D'),
    strokePath(shirtStripes, '#FFF8DC', 6, { lineCap: 'butt' }),
    fillPath(shorts, '#2447A8'),
    fillPath(hair, '#33201A'),
    fillEllipse(0, -90, 27, 28, SKIN_COLOR),
    fillPath(sunglasses, '#171C33'),
    fillPath(grin, '#FFFFFF'),
  ];
}

function drawWaterLilies(): Layer {
  const pads: Circle[] = [
    [46, 130, 52],
    [132, 86, 32],
    [456, 520, 54],
    [450, 130, 28],
  ];
  const leaves = pads
    .map(([x, y, radius]) => `${traceArc([x, y], radius, x, x + 330)}L${x} ${y}Z`)
    .join('');
  const tracePetals = (length: number, offsetDeg: number): string =>
    traceRepeated(
      8,
      (index) =>
        traceLeaf([62, 148], length, offsetDeg + index * 45) +
        traceLeaf([440, 506], length, offsetDeg + index * 45),
    );
  return [
    transformLayer({ x: 10, y: 14 }, fillPath(leaves, '#064E7044')),
    fillPath(leaves, createGradient(['#8FD94F', '#2F9E55'])),
    fillPath(tracePetals(38, 0), '#FF9EC4'),
    fillPath(tracePetals(27, 22), '#FFF0F6'),
    fillPath(traceCircle(62, 148, 7) + traceCircle(440, 506, 7), '#FBBF24'),
  ];
}

export default function drawSummerDay(): CardArt {
  const caustics = traceScattered(
    { seed: 3, count: 60, bounds: [-40, 0, 520, 660] },
    (x, y, getRandom) => `M${x} ${y}q16 ${Math.round(getRandom(-18, -6))} 32-4t34-6`,
  );
  const fishPositions: Point[] = [
    [50, 430],
    [84, 470],
    [34, 490],
    [330, 96],
  ];
  const fish = fishPositions
    .map(([x, y]) => traceLeaf([x, y], 40, -40, 13) + `M${x + 3} ${y - 3}l-6 17-10-12Z`)
    .join('');
  const lake = [
    fillRect(0, 0, 500, 700, createGradient(['#7FEBD9', '#14B4CF', '#0A62A8'], [0.1, 0], [0.8, 1])),
    fillPath(fish, '#FF9A3DCC'),
    strokePath(caustics, '#FFFFFF38', 3.5),
    drawGlow({ x: 290, y: 366, radius: 220, color: '#053F70', opacity: 0.9 }),
    strokePath(
      traceCircles([
        [256, 318, 158],
        [256, 318, 186],
        [256, 318, 222],
      ]),
      '#FFFFFF66',
      2.6,
      { dashPattern: [150, 30, 60, 24] },
    ),
  ];
  return {
    background: [lake, drawWaterLilies()],
    subject: transformLayer(PLACEMENT, [drawSwimRing(), drawSwimmer()]),
    foreground: drawSparkles([
      [210, 116, 15],
      [440, 240, 12],
      [64, 320, 11],
      [340, 510, 10],
    ]),
    silhouette: transformLayer(PLACEMENT, [
      strokePath(traceCircle(0, 0, 129), '#000000', 8),
      drawSwimmer(),
    ]),
  };
}
