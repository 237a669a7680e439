import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  getPolarPoint,
  mixColors,
  strokePath,
  traceCircle,
  traceCurve,
  tracePolygon,
  traceRepeated,
  type Circle,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const STAR: Point = [250, 388];

/** A planet of the same system, with its crescent facing `STAR`. */
function drawSiblingPlanet([x, y, radius]: Circle, color: Color): Layer {
  const scale = (radius * 0.3) / Math.hypot(x - STAR[0], y - STAR[1]);
  const bands = traceRepeated(3, (index) =>
    traceCurve(
      [x - radius, y + (index - 1.4) * radius * 0.5],
      [x, y + (index - 0.4) * radius * 0.5],
      [x + radius, y + (index - 1) * radius * 0.5],
    ),
  );
  return drawRimLitShape({
    pathData: traceCircle(x, y, radius),
    fill: createGradient([mixColors(color, '#140C38', 0.7), color]),
    rimColor: '#FFC4A8',
    shadowOffset: [(x - STAR[0]) * scale, (y - STAR[1]) * scale],
    markings: strokePath(bands, '#140C3826', radius * 0.16),
  });
}

function drawRockArch(): Layer {
  const arch =
    'M40 520L70 440L66 370L92 300L96 226L124 274L170 240L240 224L316 236L356 262L384 196L398 300L428 366L424 440L462 520H352L376 440L368 360L330 300L256 272L180 292L136 350L124 440L150 520Z';
  const litInnerEdge = 'M352 520L376 440L368 360L330 300L256 272L180 292L136 350L124 440L150 520';
  const facets =
    'M96 226L112 320L96 420L106 520H150L124 440L136 350L180 292L124 274ZM384 196L380 310L400 400L394 520H352L376 440L368 360L330 300L356 262Z';
  return [
    fillPath(arch, createGradient(['#34184E', '#160E30'])),
    fillPath(facets, '#7A2A5C'),
    strokePath(litInnerEdge, '#FF9A6A', 4),
  ];
}

function drawCrystals(base: Point, height: number): Layer {
  const crystals = [-140, -60, -116, -36, -88].map((angleDeg) => {
    const length = height * (1 - Math.abs(angleDeg + 90) / 110);
    return tracePolygon(
      base,
      getPolarPoint(base, length * 0.8, angleDeg - 9),
      getPolarPoint(base, length, angleDeg),
      getPolarPoint(base, length * 0.8, angleDeg + 9),
    );
  });
  return [
    drawGlow({ x: base[0], y: base[1] - 30, radius: height, color: '#2DD4BF', opacity: 0.5 }),
    fillPath(crystals.join(''), createGradient(['#C8FFF0', '#14949C']), {
      stroke: '#0E4A64',
      strokeWidth: 1.5,
    }),
  ];
}

export default function drawExoplanet(): CardArt {
  return {
    background: [
      drawSky([0, '#0C1440'], [0.25, '#4A2278'], [0.48, '#C8387C'], [0.64, '#FF8A5A']),
      drawStars({ seed: 53, count: 60, bounds: [0, 0, 500, 260] }),
      drawGlow({ x: 250, y: 388, radius: 260, color: '#FF7A4A', opacity: 1 }),
      fillCircle(...STAR, 88, createRadialGradient(['#FFF0C0', [0.7, '#FFB870'], '#FF7A4A'])),
      fillCircle(282, 360, 10, '#54204E'),
      drawRidge({ seed: 3, y: 456, height: 40, peakCount: 8, fill: '#A8386C' }),
      fillRect(0, 452, 500, 248, createGradient(['#E05A7C', [0.3, '#1C5C80'], '#081838'])),
      drawWaterHighlights({ seed: 2, x: 250, y: 460, width: 190, height: 120, color: '#FFC890CC' }),
    ],
    subject: [
      drawSiblingPlanet([160, 136, 58], '#2C8CA8'),
      drawSiblingPlanet([326, 124, 26], '#8A54C0'),
      drawSiblingPlanet([444, 180, 15], '#B8548C'),
      drawRockArch(),
    ],
    foreground: [
      fillPath(
        'M0 510L150 514L190 560L150 610L110 700H390L344 620L320 560L352 514L500 506V700H0Z',
        '#160E30',
      ),
      drawCrystals([66, 572], 90),
      drawCrystals([430, 570], 64),
    ],
  };
}
