import {
  createGradient,
  createRandomGenerator,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { getBezierOffsetPoint, traceTaperedCurve } from '@/art/layers/bezierCurves';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawDots, drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawCypress(x: number, y: number, scale: number): Layer {
  const trunk: Point[] = [
    [0, -14],
    [-16, -220],
    [112, -332],
  ];
  const getRandom = createRandomGenerator(x);
  const traceFoliage = (count: number, fromSide: number, toSide: number, width: number): string =>
    traceRepeated(count, (index) => {
      const fraction = index / count;
      const halfWidth = 36 * Math.sin(Math.PI * fraction ** 0.55);
      const base = getBezierOffsetPoint(trunk, fraction, halfWidth * getRandom(fromSide, toSide));
      return traceLeaf(base, width * 3.2, -84 + fraction * 50 + getRandom(-8, 16), width);
    });
  return transformLayer({ x, y, scale }, [
    strokePath('M0 6V-40', '#3F2A2A', 14),
    fillPath(
      traceTaperedCurve([[2, -36], trunk[1], trunk[2]], 50, 14) + traceFoliage(52, -1, 1, 23),
      '#0E4238',
    ),
    fillPath(traceFoliage(30, -1, 0.3, 14), '#27794C'),
    fillPath(traceFoliage(24, -1.15, -0.6, 9), '#86C055'),
  ]);
}

function drawLavenderRows(): Layer {
  const rows = [-330, 830, -110, 610, 90, 420, 256].map((nearX, index) =>
    fillPath(
      traceBillows(
        index,
        [270 + (nearX - 250) * 0.36, 474, 11],
        [262 + (nearX - 250) * 0.56, 530, 32],
        [nearX, 690, 78],
      ),
      createGradient(['#D9BBFF', [0.3, '#9560E6'], '#41208A']),
    ),
  );
  return [
    rows,
    drawRain({
      seed: 5,
      count: 90,
      bounds: [0, 486, 500, 130],
      length: 11,
      slant: -0.7,
      color: '#DCC2FFCC',
      strokeWidth: 3,
    }),
  ];
}

function drawFarmhouse(): Layer {
  return [
    fillPath('M356 468V426H420V442H456V468Z', '#FBE3B0'),
    fillPath('M350 428L362 412H416L426 428ZM420 432H452L462 445H420Z', '#D9622F'),
    fillPath(
      traceMarkGrid({ origin: [366, 440], step: [17, 0], columnCount: 3 }, 'h9v15h-9Z'),
      '#2F7FC4',
    ),
  ];
}

function drawStrawHat(): Layer {
  return transformLayer({ x: 408, y: 296, rotationDeg: 28 }, [
    fillEllipse(0, 0, 40, 12, '#F0BE5A'),
    fillPath('M-20-2Q-20-28 0-28T20-2Q0 6-20-2Z', '#FFE29A'),
    strokePath('M-19-5Q0 3 19-5q14-22 26-18t16-16', '#E11D48', 5),
  ]);
}

export default function drawMistral(): CardArt {
  const gusts =
    'M-10 150C100 90 220 170 350 160C440 150 440 76 392 80C356 84 360 128 392 122M-10 260C140 210 260 270 410 232C480 212 470 166 440 176M-10 350C120 310 250 370 370 326';
  const thinGusts =
    'M20 112C110 76 190 120 290 128M200 204Q300 214 380 192M250 376Q380 380 500 340M0 204Q50 184 100 186';
  const montVentoux = 'M0 450Q160 430 290 380Q330 366 370 382Q440 410 500 416V480H0Z';
  return {
    background: [
      drawSky([0, '#0A3FB0'], [0.4, '#3F9BF0'], [0.66, '#D6F0FF']),
      strokePath(gusts, '#FFFFFF1C', 28),
      strokePath(gusts, createGradient(['#FFFFFF22', '#FFFFFFEE'], [0, 0], [1, 0]), 6),
      strokePath(thinGusts, '#FFFFFF77', 2.5),
      fillPath(montVentoux, createGradient(['#FFFFFF', [0.3, '#86A4DC'], '#6C8CC8'])),
      fillRect(0, 466, 500, 234, createGradient(['#E9C070', [0.35, '#74486A'], '#2E1A48'])),
      drawFarmhouse(),
      drawLavenderRows(),
    ],
    subject: [drawCypress(214, 478, 0.6), drawCypress(96, 506, 1.06), drawStrawHat()],
    foreground: drawDots({
      seed: 3,
      count: 22,
      bounds: [240, 200, 260, 220],
      color: '#D9BBFF',
      maxRadius: 3,
    }),
  };
}
