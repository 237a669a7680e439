import {
  createGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  mixColors,
  strokePath,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type StopInput,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const SEGMENT_RADIUS = 32;
const SEGMENT_SPACING = SEGMENT_RADIUS * Math.sqrt(3);

function traceSegment(center: Point): string {
  return tracePolygon(
    ...[0, 1, 2, 3, 4, 5].map((corner) => getPolarPoint(center, SEGMENT_RADIUS, corner * 60)),
  );
}

/** Six of the 18 mirror segments, at `distance` from the mirror's center. */
function drawSegmentRing(distance: number, startDeg: number, stops: StopInput[]): Layer {
  const segments = traceRepeated(6, (index) =>
    traceSegment(getPolarPoint([0, 0], distance, startDeg + index * 60)),
  );
  return fillPath(segments, createGradient(stops, [0, 0], [1, 1]), {
    stroke: '#4A2A1A',
    strokeWidth: 2.5,
  });
}

function drawMirror(): Layer {
  const secondaryMirror = [
    strokePath('M0-138L-62 14L-84 112M-62 14L84 112', '#1B1836', 5),
    fillCircle(-62, 14, 13, createGradient(['#8A86B8', '#1B1836'], [0, 0], [1, 1])),
  ];
  return [
    fillPath(traceRect(-20, 110, 40, 70) + traceSegment([0, 0]), '#2A2448'),
    drawSegmentRing(SEGMENT_SPACING, 30, ['#FFFBD6', '#FFD24D', '#E8962A']),
    drawSegmentRing(SEGMENT_RADIUS * 3, 0, ['#FFEE9A', '#F5B02E', '#B8641A']),
    drawSegmentRing(SEGMENT_SPACING * 2, 30, ['#FFF6BD', '#FFC53D', '#D17C1F']),
    fillCircle(0, 0, 11, '#5A548A'),
    secondaryMirror,
  ];
}

function drawSunshield(): Layer {
  return [4, 3, 2, 1, 0].map((index) =>
    transformLayer(
      { y: index * 10 },
      fillPath(
        'M-226 160Q-110 158-50 128H60Q120 152 226 146Q130 180 70 216Q-10 200-90 222Q-140 184-226 160Z',
        createGradient(
          [
            mixColors('#F5E6FF', '#FF9AB8', index / 4),
            mixColors('#B59AE8', '#8A3F9E', index / 4),
            '#6654B8',
          ],
          [0, 0],
          [1, 0],
        ),
        { stroke: '#FFEBFA', strokeWidth: 1.5 },
      ),
    ),
  );
}

export default function drawWebbTelescope(): CardArt {
  const nebulaCliffs = [
    drawBillows(
      { seed: 3, from: [-20, 470], to: [520, 330], radius: 70 },
      '#FFB06B99',
      '#8A2F4F66',
      '#3A143F00',
    ),
    drawBillows(
      { seed: 9, from: [-20, 600], to: [520, 500], radius: 84 },
      '#D9663FB3',
      '#4A1A3F99',
      '#1A0C2A00',
    ),
  ];
  const brightStars = [
    { center: [74, 140], length: 30 },
    { center: [440, 200], length: 20 },
    { center: [56, 310], length: 13 },
  ] as const;
  const diffractionSpikes = brightStars
    .map((star) => traceRadialTicks({ ...star, radius: 0, count: 6, startDeg: 30 }))
    .join('');

  return {
    background: [
      drawSky('#060C30', '#123F8F', '#3A1A4F', '#140A24'),
      drawGlow({ x: 250, y: 260, radius: 280, color: '#3FA8FF', opacity: 0.5 }),
      nebulaCliffs,
      drawStars({ seed: 21, count: 120 }),
      drawGlow({ x: 74, y: 140, radius: 44, color: '#CFE6FF', opacity: 0.9 }),
      strokePath(diffractionSpikes, '#FFFFFF', 1.8),
    ],
    subject: transformLayer({ x: 262, y: 262, rotationDeg: 6 }, [drawSunshield(), drawMirror()]),
  };
}
