import {
  createGradient,
  formatPoint,
  getPolarPoint,
  strokePath,
  tracePolygon,
  traceScattered,
  transformLayer,
  type Layer,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { drawGlowingPlanet } from '@/art/layers/planets';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const TILT_DEG = -32;

/** Fine divisions on the near half of the rings, for a globe of radius 100. */
function traceRinglets(): string {
  return [136, 158, 165, 180, 187, 208, 219]
    .map((radius) => `M${-radius} 0A${formatPoint([radius, radius * 0.3])} 0 0 0 ${radius} 0`)
    .join('');
}

function drawRingIce(): Layer {
  const chunks = traceScattered(
    { seed: 6, count: 30, bounds: [-40, -34, 560, 90] },
    (x, y, getRandom) => {
      const radius = getRandom(3, 8) + Math.max(0, y) * 0.36;
      return tracePolygon(
        ...[0, 60, 120, 180, 240, 300].map((angleDeg) =>
          getPolarPoint([x, y], radius * getRandom(0.7, 1.2), angleDeg + x),
        ),
      );
    },
  );
  return transformLayer({ x: 40, y: 620, rotationDeg: -18 }, [
    drawGlow({ x: 260, y: 0, radius: 420, radiusY: 90, color: '#C4B5FD', opacity: 0.5 }),
    drawDots({
      seed: 2,
      count: 120,
      bounds: [-40, -50, 580, 90],
      maxRadius: 1.8,
      color: '#F5EBFFB3',
    }),
    drawRimLitShape({
      pathData: chunks,
      fill: '#8474BE',
      rimColor: '#FFF3DC',
      shadowOffset: [1.5, 3],
    }),
  ]);
}

export default function drawSaturnOpposition(): CardArt {
  return {
    background: [
      drawSky('#0C0828', '#1E1054', '#0C0828'),
      drawGlow({ x: 70, y: 500, radius: 300, color: '#7C3AED' }),
      drawGlow({ x: 440, y: 110, radius: 240, color: '#0EA5E9', opacity: 0.45 }),
      drawStars({ seed: 81, count: 130 }),
      drawSparkles([
        [84, 140, 13],
        [440, 370, 8],
      ]),
      drawRingIce(),
    ],
    subject: [
      drawGlowingPlanet({ planet: 'saturn', x: 250, y: 292, radius: 116, tiltDeg: TILT_DEG }),
      transformLayer(
        { x: 250, y: 292, scale: 1.16, rotationDeg: TILT_DEG },
        strokePath(traceRinglets(), createGradient(['#7A5A3400', '#7A5A3480']), 0.7),
      ),
    ],
  };
}
