import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircles,
  traceLine,
  tracePolygon,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
  type Transform,
} from '@/art/drawing';
import { drawGlobe } from '@/art/layers/globe';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawSparkles, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

/** Returns a point of the track; `offset` from -1 to 1 runs from the inner to the outer rail. */
function getTrackPoint(angleDeg: number, offset: number): Point {
  const [cosine, sine] = getPolarPoint([0, 0], 1, angleDeg);
  const railOffset = offset * (14 + 8 * sine);
  return [cosine * (214 + railOffset), sine * (196 + railOffset)];
}

function drawTrack(): Layer {
  const rails = [-1, 1]
    .map((offset) =>
      tracePolygon(...Array.from({ length: 90 }, (_, index) => getTrackPoint(index * 4, offset))),
    )
    .join('');
  const ties = traceRepeated(72, (index) =>
    traceLine(getTrackPoint(index * 5, -1.3), getTrackPoint(index * 5, 1.3)),
  );
  return [
    strokePath(ties, createGradient(['#C9709A', '#8A5FE0']), 4.5),
    strokePath(rails, createGradient(['#FFD9A0', '#FF6FAE', '#6FE0FF']), 6),
  ];
}

function drawCoasterCar(): Layer {
  const shell = fillPath(
    'M-132-30Q-150-74-108-84Q-60-50 20-58Q80-62 96-112H122Q130-50 112-14H-110Q-126-16-132-30Z',
    createGradient(['#FF7A59', '#D91F4A', '#8A1240']),
  );
  const pennant = [
    strokePath('M112-110L128-190', '#FFF0D0', 4),
    fillPath('M128-190q26-4 58 16q-36 2-64 18Z', '#FFD24D'),
  ];
  return transformLayer({ x: 0, y: 204, scale: 0.92 }, [
    drawGlobe({ x: 4, y: -132, radius: 96, center: [-50, 5], lightAngleDeg: -90 }),
    transformLayer({ isMirrored: true }, [
      pennant,
      shell,
      strokePath('M-118-48Q0-22 108-50', '#FFE08A', 6),
      fillPath(
        traceCircles([
          [-72, -12, 21],
          [70, -10, 21],
        ]),
        '#1E1644',
      ),
      fillPath(
        traceCircles([
          [-72, -12, 9],
          [70, -10, 9],
          [-130, -60, 9],
        ]),
        '#FFE08A',
      ),
      strokePath('M144-90q30-8 54-24M142-62q40-8 72-30', '#FFFFFF8C', 4),
    ]),
  ]);
}

export default function drawOrbitRide(): CardArt {
  const sun = [
    drawGlow({ x: 226, y: 200, radius: 170, color: '#FFD25A', opacity: 1 }),
    fillPath(
      traceRepeated(14, (index) =>
        traceLeaf(getPolarPoint([236, 212], 36, index * 25.7), 40, index * 25.7, 18),
      ),
      '#FFB62E',
    ),
    fillCircle(236, 212, 52, createRadialGradient(['#FFFFFF', '#FFF0A0', '#FFC93D'])),
  ];
  const trackPosition: Transform = { x: 250, y: 306, rotationDeg: -12 };
  const track = transformLayer(trackPosition, drawTrack());
  const car = transformLayer(trackPosition, drawCoasterCar());

  return {
    background: [
      drawSky('#2A0F52', '#3F1670', '#0C0A34'),
      drawGlow({ x: 226, y: 210, radius: 330, color: '#FF6B5A', opacity: 0.6 }),
      drawStars({ seed: 41, count: 80, bounds: [0, 0, 500, 640] }),
    ],
    subject: [track, sun, car],
    foreground: drawSparkles(
      [
        [200, 520, 13],
        [176, 506, 7],
        [60, 120, 10],
        [450, 520, 9],
      ],
      '#FFF0A8',
    ),
  };
}
