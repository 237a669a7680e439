import {
  createGradient,
  createRadialGradient,
  fillPath,
  roundCoordinate,
  strokePath,
  traceCircles,
  transformLayer,
  type Layer,
  type Transform,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawMoon } from '@/art/layers/moon';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const GORE_COLORS = ['#E8443A', '#FFF3DC', '#F7A928', '#FFF3DC', '#E8443A'];
const GORE_HALF_WIDTHS = [120, 106, 82, 52, 18];
const RIGGING = 'M-26 150L-18 194M26 150L18 194M-8 150L-6 194M8 150L6 194';
const BASKET = 'M-23 192H23L19 222Q0 227-19 222Z';

function traceEnvelope(halfWidth: number): string {
  const mouthX = roundCoordinate(halfWidth * 0.23);
  return `M${-halfWidth} 0A${halfWidth} 116 0 0 1 ${halfWidth} 0C${halfWidth} 62 ${mouthX * 2} 104 ${mouthX} 152H${-mouthX}C${-mouthX * 2} 104 ${-halfWidth} 62 ${-halfWidth} 0Z`;
}

function drawBalloon(transform: Transform): Layer {
  return transformLayer(transform, [
    strokePath(RIGGING, '#4A3340', 2),
    fillPath(
      traceCircles([
        [-8, 184, 6],
        [9, 186, 5],
        [-8, 196, 9],
        [9, 197, 8],
      ]),
      '#27305C',
    ),
    fillPath(BASKET, createGradient(['#6B3D2A', '#D1924F'], [0, 0], [1, 0])),
    GORE_HALF_WIDTHS.map((halfWidth, index) =>
      fillPath(traceEnvelope(halfWidth), GORE_COLORS[index]),
    ),
    fillPath(
      traceEnvelope(GORE_HALF_WIDTHS[0]),
      createRadialGradient(['#FFFFFF59', [0.45, '#FFFFFF00'], '#3B1F6699'], [0.78, 0.3], 0.85),
    ),
    fillPath(traceLeaf([0, 174], 26, -90, 11), '#FFE066'),
  ]);
}

export default function drawFirstQuarter(): CardArt {
  return {
    background: [
      drawSky('#1448A8', [0.4, '#3D8FE0'], [0.72, '#BFE4F5'], '#FFE7C2'),
      drawGlow({ x: 380, y: 190, radius: 160, color: '#FFFFFF', opacity: 0.25 }),
      drawRidge({
        seed: 6,
        y: 560,
        height: 110,
        fill: createGradient(['#7FA6DB', [0.5, '#C6DDF5']]),
      }),
      drawBalloon({ x: 408, y: 408, scale: 0.27 }),
      drawBillows({ seed: 3, from: [-20, 560], to: [520, 580], radius: 46 }, '#FFF6E6', '#B5C8F0'),
      drawBillows({ seed: 5, from: [-20, 660], to: [520, 640], radius: 70 }, '#FFFFFF', '#8FA8E0'),
      drawDistantBirds(
        [
          [316, 440, 10],
          [340, 462, 7],
        ],
        '#27508F',
      ),
    ],
    subject: [
      drawMoon({
        x: 338,
        y: 194,
        radius: 108,
        phaseDeg: 90,
        highlightColor: '#FFFFFF',
        limbColor: '#E3EEFC',
        mariaColor: '#4F8BD6',
        shadowColor: '#2F78CE',
      }),
      drawBalloon({ x: 160, y: 300, rotationDeg: 3 }),
    ],
  };
}
