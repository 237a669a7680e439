import {
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  traceScattered,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const HORIZON_Y = 470;
const TULIP_COLORS = ['#E11D48', '#FACC15', '#F472B6', '#F97316'];

function traceSails(
  hub: Point,
  length: number,
): { cloth: string; lattice: string; stocks: string } {
  const getSailPoint = (sailIndex: number, along: number, across: number): Point => {
    const angleDeg = 32 + sailIndex * 90;
    return getPolarPoint(
      getPolarPoint(hub, length * along, angleDeg),
      length * across,
      angleDeg + 90,
    );
  };
  const traceCrossbars = (index: number): string =>
    traceRepeated(11, (barIndex) =>
      traceLine(
        getSailPoint(index, 0.2 + barIndex * 0.08, -0.04),
        getSailPoint(index, 0.2 + barIndex * 0.08, 0.22),
      ),
    );
  const traceRails = (index: number): string =>
    [0.11, 0.22]
      .map((across) => traceLine(getSailPoint(index, 0.2, across), getSailPoint(index, 1, across)))
      .join('');
  return {
    cloth: traceRepeated(4, (index) =>
      tracePolygon(
        getSailPoint(index, 0.2, 0),
        getSailPoint(index, 1, 0),
        getSailPoint(index, 1, 0.22),
        getSailPoint(index, 0.2, 0.22),
      ),
    ),
    lattice: traceRepeated(4, (index) => traceCrossbars(index) + traceRails(index)),
    stocks: traceRepeated(4, (index) => traceLine(hub, getSailPoint(index, 1.02, 0))),
  };
}

function drawWindmill(): Layer {
  const { cloth, lattice, stocks } = traceSails([296, 256], 178);
  const thatchedBody = 'M262 276Q256 390 214 470H386Q344 390 338 276Z';
  const shadedFace = 'M318 276Q322 390 342 470H386Q344 390 338 276Z';
  const cap = 'M252 284Q252 232 298 222Q348 232 348 284Z';
  const openings = traceRect(284, 430, 30, 58, 4) + traceRect(290, 356, 18, 26, 3);
  return [
    fillRect(220, 468, 160, 28, '#8F3A2C'),
    fillPath(thatchedBody, createGradient(['#D2A05C', '#6B4A36'], [0, 0], [1, 0])),
    fillPath(shadedFace, '#43302E'),
    fillPath(cap + openings, '#17594A', { stroke: '#FFFBEB', strokeWidth: 3.5 }),
    fillPath(cloth, createGradient(['#FFF7E0', '#F5CF9A'])),
    strokePath(lattice, '#7A4A30', 1.8),
    strokePath(stocks, '#3A2622', 7),
    fillPath(traceCircle(296, 256, 10), '#DC2626', { stroke: '#FFFBEB', strokeWidth: 3 }),
  ];
}

function drawDistantMill(x: number, height: number): Layer {
  const { cloth, stocks } = traceSails([x, HORIZON_Y - height], height * 0.75);
  const body = tracePolygon(
    [x - height * 0.3, HORIZON_Y],
    [x - height * 0.12, HORIZON_Y - height * 1.1],
    [x + height * 0.12, HORIZON_Y - height * 1.1],
    [x + height * 0.3, HORIZON_Y],
  );
  return fillPath(body + cloth + stocks, '#5B86A6', { stroke: '#5B86A6', strokeWidth: 1.5 });
}

function drawTulipField(): Layer {
  return TULIP_COLORS.map((color, colorIndex) =>
    fillPath(
      traceRepeated(4, (groupIndex) => {
        const row = groupIndex * 4 + colorIndex;
        return tracePolygon(
          [row * 34 - 10, 494],
          [row * 34 + 17, 494],
          [row * 130 - 400, 700],
          [row * 130 - 500, 700],
        );
      }),
      color,
    ),
  );
}

function drawTulips(): Layer {
  const area = { seed: 21, count: 13, bounds: [0, 560, 500, 60] } as const;
  return [
    strokePath(
      traceScattered(area, (x, y) => `M${x} ${y}q-8 60-4 140m0-40q20-30 26-66`),
      '#14532D',
      6,
    ),
    fillPath(
      traceScattered(area, (x, y) => `M${x} ${y}q-24-4-15-44l11 10 8-14 8 15 11-8q4 40-23 41Z`),
      createGradient(['#FF6B6B', '#B0123A']),
      { stroke: '#FFD5CC', strokeWidth: 1.2 },
    ),
  ];
}

export default function drawDutchWindmills(): CardArt {
  const cumulus =
    traceBillows(4, [-10, 250, 50], [70, 340, 70], [240, 440, 56], [500, 380, 70]) +
    traceRect(0, 370, 500, 100);
  return {
    background: [
      drawSky('#1668C4', '#62B8F0', '#DDF3FF', '#DDF3FF'),
      drawRimLitShape({
        pathData: cumulus,
        fill: createGradient(['#E4F0FC', '#B4D6F2']),
        rimColor: '#FFFFFF',
        shadowOffset: [8, 16],
      }),
      fillPath(traceCloud(90, 140, 120) + traceCloud(456, 236, 90), '#FFFFFFB0'),
      drawDistantMill(66, 66),
      drawDistantMill(156, 38),
      fillRect(
        0,
        HORIZON_Y,
        500,
        230,
        createGradient([
          [0, '#7DBB4A'],
          [0.3, '#1F6B38'],
        ]),
      ),
      drawTulipField(),
    ],
    subject: drawWindmill(),
    foreground: drawTulips(),
  };
}
