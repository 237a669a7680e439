import {
  clipLayer,
  fillPath,
  fillRect,
  strokePath,
  transformLayer,
  type Color,
  type Layer,
} from '@/art/drawing';
import { traceGlobeDisc, type GlobeView } from '@/art/layers/globe';
import { drawStars, drawSun } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawArrow, drawRay, LIGHT_COLOR, MOTION_COLOR } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth, drawSolarDisc } from '../parts/bodies';
import { drawCloseUp } from '../parts/closeUp';
import { drawCottage } from '../parts/scenery';

const GLOBE: GlobeView = { x: 0, y: 0, radius: 116, center: [40, 0] };

function drawPolarLandscape(groundColor: Color, sky: Layer): Layer {
  return [
    sky,
    fillPath('M-60 24L-34 4L-14 22H20L40 8L60 24V60H-60Z', groundColor),
    drawCottage({ x: 14, y: 40, scale: 0.42 }, '#C2453A', '#2A2F5E'),
  ];
}

export default function drawPolarDayDiagram(): Diagram {
  // The polar circles, seen edge on at 66.6° north and south.
  const polarCaps = clipLayer(traceGlobeDisc(GLOBE), [
    fillRect(-60, -120, 120, 14, '#FFE066CC'),
    fillRect(-60, 106, 120, 14, '#A78BFA99'),
  ]);
  return {
    layers: [
      drawSpace(5, '#1B2F73'),
      drawSolarDisc(-30, 200, 64),
      [150, 200, 250].map((y) => drawRay(LIGHT_COLOR, 5, [50, y], [110, y])),
      drawEarth({ ...GLOBE, x: 256, y: 172, tiltDeg: -23.4 }),
      transformLayer({ x: 256, y: 172, rotationDeg: -23.4 }, [
        polarCaps,
        strokePath('M-46-106H46', LIGHT_COLOR, 4),
        strokePath('M-46 106H46', '#C4B5FD', 4),
        strokePath('M-61-98H61', '#FF9AAE', 3, { dashPattern: [4, 7] }),
        drawArrow(MOTION_COLOR, 7, [-70, 16], [0, 30], [64, 16]),
      ]),
      drawCloseUp(
        {
          x: 78,
          y: 64,
          radius: 50,
          backdrop: ['#7C8FD6', '#FFC27A', '#FF9A5C'],
          target: [192, 70],
        },
        drawPolarLandscape('#5B6FA8', drawSun({ x: 0, y: 6, radius: 10 })),
      ),
      drawCloseUp(
        { x: 436, y: 274, radius: 50, backdrop: ['#0B1245', '#5B4FB0'], target: [322, 274] },
        drawPolarLandscape(
          '#9FAEE3',
          drawStars({ seed: 3, count: 26, bounds: [-50, -50, 100, 64] }),
        ),
      ),
    ],
    markers: [
      [234, 26],
      [136, 34],
      [300, 46],
      [262, 312],
    ],
  };
}
