import {
  createGradient,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawCloudStreaks, drawFogBand } from '@/art/layers/clouds';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const WHEEL_HUBS: Point[] = [
  [130, 476],
  [368, 476],
];

function drawBicycle(): Layer {
  const tyres = WHEEL_HUBS.map((hub) => traceCircle(...hub, 76)).join('');
  const spokes = WHEEL_HUBS.map((hub) =>
    traceRepeated(16, (index) => traceLine(hub, getPolarPoint(hub, 74, index * 22.5))),
  ).join('');
  const mudguards = traceArc(WHEEL_HUBS[0], 87, 180, 330) + traceArc(WHEEL_HUBS[1], 87, 190, 310);
  const frame =
    'M130 476L196 372 232 482ZM196 372H330L336 394 232 482M324 346L348 444Q354 468 368 476';
  return [
    strokePath(spokes, '#3A4A5E', 1.4),
    strokePath(tyres, '#1C2438', 10),
    strokePath(mudguards, '#FFF0D6', 6),
    strokePath(
      'M196 372L188 346M324 346L320 322Q296 312 280 326M232 482l18 28h14' +
        traceCircle(232, 482, 17),
      '#2A3450',
      6,
    ),
    strokePath(frame, '#0E8F9E', 10),
    fillPath('M160 336Q176 328 218 338Q216 346 196 348Q164 356 160 336Z', '#5A2E24'),
    fillPath(
      traceRepeated(5, (index) => traceLeaf([370, 344], 58, -130 + index * 22, 14)),
      '#2E8A52',
    ),
    fillPath(
      [
        [346, 302],
        [372, 290],
        [398, 304],
      ]
        .map(([x, y]) => traceTulip(x, y))
        .join(''),
      '#F0386A',
    ),
    fillPath('M336 330H410L400 378H346Z', createGradient(['#E8AC5C', '#9A5A2E'], [0, 0], [1, 1])),
    strokePath('M340 342H406M343 354H403M345 366H401', '#6A3A20', 3, { dashPattern: [7, 6] }),
  ];
}

function traceTulip(x: number, y: number): string {
  return `M${formatPoint([x - 11, y - 12])}l7 6 4-8 4 8 7-6q4 26-11 26t-11-26Z`;
}

function drawTulipFields(): Layer {
  return ['#E8588A', '#F7C04A', '#A870C8'].map((color, colorIndex) =>
    fillPath(
      traceRepeated(5, (index) => {
        const offset = index * 3 + colorIndex - 7.5;
        return tracePolygon(
          [250 + offset * 36, 446],
          [250 + (offset + 0.8) * 36, 446],
          [250 + (offset + 0.8) * 130, 560],
          [250 + offset * 130, 560],
        );
      }),
      color,
    ),
  );
}

export default function drawMorningSaturn(): CardArt {
  return {
    background: [
      drawSky([0, '#3A4A94'], [0.3, '#8A84C4'], [0.5, '#F5B8BE'], [0.64, '#FFF0C2']),
      drawGlowingPlanet({
        planet: 'saturn',
        x: 206,
        y: 178,
        radius: 70,
        tiltDeg: 18,
        sunAngleDeg: 125,
      }),
      drawCloudStreaks(
        [
          [430, 140, 90],
          [60, 330, 100],
        ],
        '#FFE6E080',
      ),
      fillRect(0, 446, 500, 120, '#5A9A6A'),
      drawTulipFields(),
      drawFogBand(450, 150, '#FFF0D6E6'),
      drawRimLitShape({
        pathData: traceRect(0, 556, 500, 144),
        fill: '#24483E',
        rimColor: '#A8C46A',
        shadowOffset: [0, 4],
      }),
    ],
    subject: drawBicycle(),
    foreground: drawGrassBlades(
      { seed: 3, count: 70, bounds: [0, 566, 500, 20], height: 36 },
      '#24483E',
    ),
  };
}
