import {
  createAbsoluteGradient,
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceArc,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { traceStarTrails } from '@/art/layers/nightSky';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const CELESTIAL_POLE: Point = [130, 170];
const DOME = 'M166 420A138 138 0 1 1 426 420Z';
const SLIT = 'M200 416Q190 300 244 246Q276 232 310 237Q276 300 286 420Z';

function drawTelescopeDome(): Layer {
  const ribs =
    'M296 236Q390 280 384 420M296 236Q352 290 346 420M160 366Q296 390 433 366M178 304Q296 326 414 304';
  const mirrorSegments = traceRepeated(7, (index) => {
    const center = getPolarPoint([243, 374], index === 6 ? 0 : 23, index * 60 + 30);
    return tracePolygon(
      ...Array.from({ length: 6 }, (_, corner) => getPolarPoint(center, 12, corner * 60)),
    );
  });
  const truss = 'M208 380L226 296L276 372M226 296L256 290L278 380M256 290L210 372';
  return [
    fillRect(176, 418, 240, 84, createGradient(['#FFD9C0', '#9A94C0', '#3A3C74'], [0, 0], [1, 0])),
    fillPath(DOME, createRadialGradient(['#FFF4E8', '#B4B8DE', '#41468A'], [0.15, 0.45], 0.9)),
    strokePath(
      ribs + traceMarkGrid({ origin: [196, 434], step: [20, 0], columnCount: 11 }, 'v64'),
      '#2B2F6644',
      2,
    ),
    fillPath(SLIT, '#141238', { stroke: '#F3EEFF', strokeWidth: 6 }),
    fillPath(mirrorSegments, createGradient(['#E0FBFF', '#38A8E8'])),
    strokePath(truss, '#F8875A', 3),
    fillPath(
      traceRect(160, 416, 272, 13, 5) +
        traceMarkGrid(
          { origin: [314, 338], step: [36, 48], columnCount: 3, rowCount: 2 },
          'h18v18h-18Z',
        ),
      '#33366E',
    ),
  ];
}

export default function drawLaPalmaObservatory(): CardArt {
  const volcanicRidge = 'M-20 650L70 570L116 546L150 500L260 494L430 496L520 466V700H-20Z';
  const road = 'M300 502Q400 520 290 540T250 600';
  return {
    background: [
      drawSky([0, '#080A2C'], [0.4, '#252470'], [0.58, '#8A4A94'], [0.68, '#FF9E6A']),
      strokePath(
        traceStarTrails({ seed: 1, pole: CELESTIAL_POLE, spacing: 7, sweepDeg: 48 }),
        createAbsoluteGradient(['#BFDBFECC', '#BFDBFE00'], [0, 200], [0, 460]),
        1.8,
      ),
      strokePath(
        traceStarTrails({ seed: 4, pole: CELESTIAL_POLE, spacing: 7, sweepDeg: 48 }),
        createAbsoluteGradient(['#FFD9A8AA', '#FFD9A800'], [0, 200], [0, 460]),
        1.3,
      ),
      drawSparkles([[...CELESTIAL_POLE, 10]]),
      fillPath(
        traceBillows(3, [0, 486, 20], [500, 480, 20]) + traceRect(0, 486, 500, 80),
        createGradient(['#FFD2B8', '#8A64AC']),
      ),
      fillPath(
        traceBillows(5, [0, 540, 32], [200, 540, 28]) + traceRect(0, 540, 200, 110),
        createGradient(['#F2B4BC', '#4A3C8A']),
      ),
    ],
    subject: drawTelescopeDome(),
    foreground: [
      drawRimLitShape({
        pathData: volcanicRidge,
        fill: createGradient(['#40223E', '#140E24']),
        rimColor: '#C8664E',
        shadowOffset: [8, 4],
      }),
      strokePath(road, '#FF6B4A33', 10),
      strokePath(road, '#FFB07A', 2.5),
    ],
    silhouette: [
      fillPath(DOME + SLIT, '#000000', { fillRule: 'evenodd' }),
      fillRect(176, 430, 240, 76, '#000000'),
      drawSparkles([[...CELESTIAL_POLE, 34]]),
      strokePath(
        traceArc(CELESTIAL_POLE, 58, 20, 280) + traceArc(CELESTIAL_POLE, 90, 110, 360),
        '#000000',
        9,
      ),
    ],
  };
}
