import {
  createGradient,
  fillPath,
  formatPoint,
  strokePath,
  traceEllipse,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierPoint } from '@/art/layers/bezierCurves';
import { drawDots } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles, drawSun } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

/** A spruce along the Bézier curve `trunk`, with tiers of packed snow over dark needles. */
function drawSnowTree(trunk: Point[], baseRadius: number, tierCount: number): Layer {
  const traceTiers = (traceTier: (x: number, y: number, radius: number) => string): string =>
    traceRepeated(tierCount, (index) => {
      const fraction = index / (tierCount - 1);
      return traceTier(
        ...getBezierPoint(trunk, fraction),
        baseRadius * (0.2 + 0.8 * (1 - fraction) ** 2),
      );
    });
  const snow = traceTiers(
    (x, y, radius) =>
      traceEllipse(x, y - radius * 0.25, radius * 0.68, radius * 0.6 + 7) +
      traceEllipse(x - radius * 0.62, y + radius * 0.05, radius * 0.38, radius * 0.42) +
      traceEllipse(x + radius * 0.6, y, radius * 0.4, radius * 0.46),
  );
  const traceUndersides = (depth: number): string =>
    traceTiers((x, y, radius) =>
      [-0.92, -0.3, 0.32]
        .map((offset, index) => {
          const left: Point = [x + offset * radius, y + radius * (index === 1 ? 0.3 : 0.18)];
          const formatOffset = (across: number, down: number): string =>
            formatPoint([left[0] + across * radius, left[1] + down * radius]);
          return `M${formatPoint(left)}Q${formatOffset(0.3, 0.3)} ${formatOffset(0.6, 0)}Q${formatOffset(0.3, depth)} ${formatPoint(left)}Z`;
        })
        .join(''),
    );
  return drawRimLitShape({
    pathData: snow,
    fill: createGradient(['#FBE9F5', '#C4C2F0', '#7C88D8'], [0.9, 0.4], [0, 0.7]),
    rimColor: '#FFF8EC',
    shadowOffset: [-baseRadius * 0.09, 4],
    markings: [
      fillPath(traceUndersides(0.9), '#6C74C855'),
      fillPath(traceUndersides(0.48), '#39457F'),
    ],
  });
}

function drawReindeer(): Layer {
  const body =
    'M-34-44Q-30-54-10-51L14-55Q22-58 26-70L22-77L31-74Q38-76 50-66Q52-60 40-60Q36-38 22-30Q0-25-18-31Q-34-28-34-44Z';
  const legs = 'M-27-36L-32-18L-30 0M-20-36L-20-18L-13 0M14-34L11 0M20-36L28-20L24-4';
  const antlers = 'M31-74Q10-90 24-112M20-92L10-100M21-102L32-107M25-81L40-89L42-98M33-75L44-80';
  return transformLayer({ x: 392, y: 548 }, [
    strokePath(legs, '#3B3060', 4.5),
    fillPath(body, createGradient(['#3B3060', '#7A5474'], [0, 0], [1, 0])),
    strokePath(antlers, '#3B3060', 2.6),
  ]);
}

export default function drawLaplandSnowTrees(): CardArt {
  const bentTree = drawSnowTree(
    [
      [206, 490],
      [180, 190],
      [250, 40],
      [316, 164],
    ],
    100,
    12,
  );
  const smallTree = drawSnowTree(
    [
      [62, 486],
      [72, 380],
      [70, 316],
      [40, 330],
    ],
    56,
    7,
  );
  const treeShadows = 'M150 540L-40 640V700H60L262 548ZM40 520L-40 556V590L108 530Z';
  return {
    background: [
      drawSky([0, '#4C55B0'], [0.3, '#B48AD6'], [0.52, '#FDA9B8'], [0.66, '#FFE3B0']),
      drawSun({ x: 410, y: 412, radius: 28, glowColor: '#FFE9B8' }),
      drawHills({ seed: 2, y: 460, height: 44, peakCount: 2, fill: '#D9A6CF' }),
      drawPines({
        seed: 8,
        fromX: 290,
        toX: 510,
        y: 470,
        height: 64,
        count: 7,
        fill: createGradient(['#FFE6E4', '#A99BDB']),
      }),
      drawHills({
        seed: 5,
        y: 482,
        height: 24,
        peakCount: 2,
        fill: createGradient(['#FFE4E0', '#A7A6E6']),
      }),
    ],
    subject: [smallTree, bentTree],
    foreground: [
      fillPath(
        'M0 520Q70 506 130 534Q210 520 280 544Q400 532 500 546V700H0Z',
        createGradient(['#FFF0EA', '#9598DE']),
      ),
      fillPath(treeShadows, '#6F78CC55'),
      drawReindeer(),
      drawDots({ seed: 4, count: 24, bounds: [0, 60, 500, 480], color: '#FFFFFFAA', maxRadius: 2 }),
      drawSparkles([
        [322, 128, 12],
        [250, 330, 9],
      ]),
    ],
  };
}
