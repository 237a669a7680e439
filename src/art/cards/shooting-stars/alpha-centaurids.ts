import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawConstellationStars } from '@/art/layers/constellations';
import { drawMeteors } from '@/art/layers/meteorShower';
import { drawMilkyWayBand } from '@/art/layers/nightSky';
import { drawGrassBlades, traceLeaf } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const RADIANT: Point = [176, 176];
const POINTERS_AND_CRUX = {
  rigilKentaurus: [84, 232, 7],
  hadar: [172, 208, 6],
  acrux: [352, 234, 6.5],
  mimosa: [296, 160, 5.5],
  gacrux: [346, 94, 5],
  imai: [396, 142, 4],
} as const;
const KANGAROO =
  'M130 312Q150 290 176 288Q172 256 186 240Q200 262 192 288Q204 260 224 252Q226 282 204 304Q210 330 232 346Q306 366 322 450' +
  'Q336 520 452 538Q456 548 440 548Q330 550 288 500L272 512L284 540Q284 550 272 550H176Q172 540 196 538L254 534' +
  'Q212 496 208 456Q196 436 194 412L174 418L166 444Q154 446 154 434L158 406L180 388Q168 360 172 332Q140 332 130 322Z';
const BELLY = 'M168 330Q196 350 196 388Q240 420 226 490L180 470Z';
const HAUNCH = 'M276 432Q218 424 226 478Q232 500 254 520';
const JOEY = 'M212 462Q190 470 176 458Q182 446 194 444L192 424L202 440L212 424L212 446Z';
const MONOLITH = 'M250 520L272 474Q280 460 310 460L440 454Q476 456 486 484L500 520Z';

function drawKangaroo(): Layer {
  return [
    drawRimLitShape({
      pathData: KANGAROO,
      fill: createGradient(['#D97B45', '#7A2F26']),
      rimColor: '#FFDDB0',
      shadowOffset: [-2, 3],
      markings: [fillPath(BELLY, '#F2C79BB3'), strokePath(HAUNCH, '#5C201F99', 3)],
    }),
    fillPath(JOEY, '#F0A468', { stroke: '#7A2F26', strokeWidth: 1.5 }),
    fillPath(
      traceCircles([
        [166, 304, 4.5],
        [133, 316, 6],
        [192, 453, 2.2],
      ]) + traceLeaf([200, 294], 38, -60, 9),
      '#33121A',
    ),
  ];
}

export default function drawAlphaCentaurids(): CardArt {
  return {
    background: [
      drawSky('#150A33', [0.45, '#46195E'], [0.75, '#B8455A']),
      drawMilkyWayBand({
        seed: 4,
        x: 250,
        y: 190,
        rotationDeg: -14,
        color: '#A3409E',
        coreColor: '#FFC2D6',
      }),
      drawStars({ seed: 202, count: 70 }),
      drawMeteors({
        radiant: RADIANT,
        heads: [
          [56, 396, 5],
          [440, 350, 6],
          [70, 100, 3],
        ],
        colors: ['#9FD8FF', '#FFE08A'],
        trailFraction: 0.6,
      }),
      drawRimLitShape({
        pathData: MONOLITH,
        fill: '#66203F',
        rimColor: '#E87A62',
        shadowOffset: [3, 3],
      }),
      fillRect(0, 516, 500, 184, createGradient(['#57192F', '#220B1F'])),
      fillEllipse(300, 551, 160, 8, '#220B1F99'),
      fillPath(
        traceRepeated(15, (index) =>
          traceLeaf([80, 556], 52 + (index % 3) * 10, 200 + index * 10, 4),
        ),
        createGradient(['#E39A63', '#7A2F33']),
      ),
      drawGrassBlades({ seed: 5, count: 60, bounds: [0, 580, 500, 60], height: 36 }, '#8F3F3A'),
    ],
    subject: [
      drawConstellationStars(POINTERS_AND_CRUX, [
        ['rigilKentaurus', 'hadar'],
        ['acrux', 'gacrux'],
        ['mimosa', 'imai'],
      ]),
      drawKangaroo(),
    ],
  };
}
