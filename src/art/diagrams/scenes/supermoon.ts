import { fillPath, strokePath, traceCircle, traceEllipse } from '@/art/drawing';
import { drawMoon } from '@/art/layers/moon';
import { drawGlow } from '@/art/layers/sky';

import type { Diagram } from '../diagram';
import { drawGuide } from '../parts/arrows';
import { drawSpace } from '../parts/backdrops';
import { drawEarth } from '../parts/bodies';

const SUPERMOON_RADIUS = 52;
const SUPERMOON_TO_MICROMOON_RATIO = 1.14;

export default function drawSupermoonDiagram(): Diagram {
  return {
    layers: [
      drawSpace(15, '#35287A'),
      fillPath(traceEllipse(250, 104, 170, 80), '#A5B4FC12', {
        stroke: '#FFFFFF80',
        strokeWidth: 2,
      }),
      strokePath('M100 104H160', '#FF9A5C', 5),
      strokePath('M228 104H400', '#7DD3FC', 5),
      drawEarth({ x: 194, y: 104, radius: 34, sunAngleDeg: null }),
      drawGuide('M88 122L150 222M412 122L350 224'),
      drawMoon({ x: 80, y: 104, radius: 17 }),
      drawMoon({ x: 420, y: 104, radius: 17 }),
      drawGlow({ x: 174, y: 270, radius: 116, color: '#FFE9B8', opacity: 0.8 }),
      drawMoon({ x: 174, y: 270, radius: SUPERMOON_RADIUS }),
      drawMoon({ x: 326, y: 270, radius: SUPERMOON_RADIUS / SUPERMOON_TO_MICROMOON_RATIO }),
      drawGuide(traceCircle(326, 270, SUPERMOON_RADIUS), '#FFB98A'),
    ],
    markers: [
      [290, 28],
      [38, 104],
      [462, 104],
      [250, 300],
    ],
  };
}
