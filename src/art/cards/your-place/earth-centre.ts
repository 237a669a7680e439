import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  traceArc,
  traceCircle,
  traceCircles,
  tracePolygon,
  traceRect,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Color,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { tracePine } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const CORE: Point = [250, 560];
const SHELLS: [radius: number, outerColor: Color, innerColor: Color][] = [
  [424, '#6B4030', '#3A2028'],
  [366, '#7A1F38', '#C2303A'],
  [280, '#C9352F', '#F56A28'],
  [176, '#FF8A24', '#FFC93D'],
  [84, '#FFEE9A', '#FFFFFF'],
];

function drawDrillMachine(): Layer {
  const cone = 'M-46 50H46L0 150Z';
  const tracks = traceRect(-64, -62, 20, 100, 10) + traceRect(44, -62, 20, 100, 10);
  return transformLayer({ x: 250, y: 326 }, [
    fillPath(tracks, '#241A38'),
    strokePath(tracks, '#9AA3BF', 4, { dashPattern: [4, 6], lineCap: 'butt' }),
    fillPath(cone, createGradient(['#FFFFFF', '#AAB6D0', '#565E86'], [0, 0], [1, 0])),
    clipLayer(
      cone,
      strokePath(
        traceRepeated(5, (index) => `M-50 ${58 + index * 20}l100 22`),
        '#3A3F66',
        4,
      ),
    ),
    fillPath(
      'M-46 44V-50Q-44-92 0-94Q44-92 46-50V44Z',
      createGradient(['#8FF0E0', '#1FA8B0', '#11566E'], [0, 0], [1, 0]),
    ),
    fillPath(
      traceRect(-52, 36, 104, 18, 5) + traceRect(-14, -106, 28, 16, 4) + traceCircle(0, -28, 32),
      createGradient(['#FFF0B0', '#D98F2A'], [0, 0], [1, 0]),
    ),
    fillCircle(0, -28, 25, '#173058'),
    fillCircle(0, -23, 16, '#F6C39A'),
    fillPath('M-19-27a19 20 0 0 1 38 0Z', '#FFC531'),
    fillPath(
      traceCircles([
        [-6, -21, 2],
        [6, -21, 2],
      ]) + 'M-5-15h10q-5 7-10 0Z',
      '#3A1C20',
    ),
  ]);
}

export default function drawEarthCentre(): CardArt {
  const shells = SHELLS.map(([radius, outerColor, innerColor]) =>
    fillCircle(...CORE, radius, createRadialGradient([[0.55, innerColor], outerColor])),
  );
  const shaft = fillPath('M214 134H286L296 300H204Z', createGradient(['#1E1020', '#4A1428']));
  const home = [
    fillPath(tracePine(80, 172, 60) + tracePine(116, 160, 46) + tracePine(440, 184, 56), '#1B7A52'),
    fillRect(330, 112, 44, 40, '#FFF3DC'),
    fillPath('M322 114l30-28 30 28ZM346 128h12v22h-12Z', '#D9443A'),
  ];
  const gems = fillPath(
    traceScattered({ seed: 4, count: 16, bounds: [10, 250, 480, 90] }, (x, y) =>
      tracePolygon([x, y - 8], [x + 5, y], [x, y + 8], [x - 5, y]),
    ),
    '#FFB0A080',
  );
  const convection = strokePath(
    'M60 440C40 380 120 340 146 380S100 440 92 404M440 440C460 380 380 340 354 380S400 440 408 404',
    '#FFB04D80',
    5,
  );

  return {
    background: [
      drawSky([0, '#4FB4F0'], [0.3, '#DFF6FF']),
      fillPath(traceCloud(190, 90, 90), '#FFFFFF'),
      home,
      shells,
      strokePath(traceCircle(...CORE, 424), '#5FC24E', 12),
      gems,
      convection,
      shaft,
      strokePath('M250 110V226M222 136L250 100L278 136', '#D9B98A', 4),
      drawGlow({ x: 250, y: 540, radius: 230, color: '#FFF3B0', opacity: 0.8 }),
    ],
    subject: drawDrillMachine(),
    foreground: strokePath(
      traceRadialTicks({
        center: [250, 478],
        radius: 24,
        length: 24,
        count: 6,
        startDeg: -40,
        stepDeg: 52,
      }),
      '#FFFFFF',
      3.5,
    ),
    silhouette: [
      drawDrillMachine(),
      fillCircle(...CORE, 60, '#000000'),
      strokePath(
        [140, 220, 424]
          .map((radius) => traceArc(CORE, radius, 180, 235) + traceArc(CORE, radius, 305, 360))
          .join('') + traceArc(CORE, 424, 230, 310),
        '#000000',
        16,
      ),
    ],
  };
}
