import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillEllipse,
  fillPath,
  getPolarPoint,
  mixColors,
  strokePath,
  traceCircle,
  traceCurve,
  traceLine,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawSky, drawStars } from '@/art/layers/sky';
import { traceSpiral } from '@/art/layers/spirals';

import type { CardArt } from '../cardArt';

const SPOT_CENTER: Point = [250, 370];
const BAND_COLORS = [
  '#C9A078',
  '#F8E8CC',
  '#B8643E',
  '#8E4430',
  '#D8905C',
  '#FFF0D8',
  '#F0D4AC',
  '#FFF6E6',
  '#B88A6C',
  '#DCC0A0',
  '#7C6C7C',
  '#A88E84',
];
const PLANET_DISC = traceCircle(300, 800, 690);

/** A wavy jet stream at `baseY` that is deflected around the storm. */
function traceJet(baseY: number): string {
  const distance = baseY - SPOT_CENTER[1];
  return traceCurve(
    ...Array.from({ length: 28 }, (_, index): Point => {
      const x = index * 20 - 20;
      const deflection =
        Math.sign(distance) * 112 * Math.exp(-(((x - 250) / 170) ** 2) - Math.abs(distance) / 120);
      return [
        x,
        baseY +
          deflection +
          (x - 300) ** 2 / 2400 +
          7 * Math.sin(index * 1.3 + baseY) * Math.sin(index * 0.4 + baseY),
      ];
    }),
  );
}

function traceVortex(center: Point, radius: number, startDeg: number): string {
  return traceSpiral({ center, radius, radiusY: radius * 0.66, startDeg, turnCount: 1.6 });
}

function drawCloudBands(): Layer {
  const eddyCenters: Point[] = [
    [40, 330],
    [96, 272],
    [30, 420],
    [462, 330],
    [456, 432],
    [380, 530],
    [120, 540],
  ];
  return clipLayer(PLANET_DISC, [
    fillPath(PLANET_DISC, '#E6CCA8'),
    BAND_COLORS.map((color, index) => fillPath(`${traceJet(156 + index * 40)}V700H-20Z`, color)),
    strokePath([215, 258, 300, 490].map(traceJet).join(''), '#FFF6E666', 3),
    strokePath(
      eddyCenters.map((center) => traceVortex(center, 36, center[0])).join(''),
      '#FFFAF0',
      5,
    ),
    fillPath(
      PLANET_DISC,
      createRadialGradient([
        [0.84, '#1A123000'],
        [1, '#1A1230AA'],
      ]),
    ),
  ]);
}

function drawStorm(): Layer {
  const rings = ['#F5A66A', '#E0622E', '#C43A22', '#E8703A', '#9E241E'].map((color, index) =>
    fillPath(
      traceRoundedOutline({
        seed: index,
        x: 250,
        y: 370,
        radius: 164 - index * 29,
        radiusY: 108 - index * 20,
        vertexCount: 18,
        roughness: 0.04,
      }),
      createGradient([mixColors(color, '#FFD9A0', 0.2), color]),
    ),
  );
  return [
    fillEllipse(256, 380, 168, 110, '#6A2A2444'),
    rings,
    strokePath(
      traceVortex(SPOT_CENTER, 160, 0) + traceVortex(SPOT_CENTER, 160, 180),
      '#FFD9B099',
      4,
    ),
    strokePath(
      traceVortex(SPOT_CENTER, 150, 90) + traceVortex(SPOT_CENTER, 150, 270),
      '#7A161A55',
      3,
    ),
  ];
}

function drawJuno(): Layer {
  const panels = traceRepeated(3, (index) =>
    traceLine(
      getPolarPoint([386, 150], 16, index * 120 + 20),
      getPolarPoint([386, 150], 72, index * 120 + 20),
    ),
  );
  return [
    strokePath(panels, '#E2E8F0', 21, { lineCap: 'butt' }),
    strokePath(panels, '#1E3A9A', 17, { lineCap: 'butt', dashPattern: [12, 2] }),
    fillPath(traceCircle(386, 150, 15), createRadialGradient(['#FFFFFF', '#A8B0C8']), {
      stroke: '#E0A030',
      strokeWidth: 5,
    }),
  ];
}

export default function drawGreatRedSpot(): CardArt {
  return {
    background: [
      drawSky('#080A24', '#2A2050'),
      drawStars({ seed: 45, count: 30, bounds: [0, 0, 500, 170] }),
      strokePath(PLANET_DISC, '#A8C8FF44', 9),
      drawCloudBands(),
    ],
    subject: [drawStorm(), drawJuno()],
    silhouette: [
      strokePath(
        traceVortex(SPOT_CENTER, 200, 0) + traceVortex(SPOT_CENTER, 200, 180),
        '#000000',
        24,
      ),
      drawJuno(),
    ],
  };
}
