import {
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceLine,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import {
  drawGlobe,
  projectPoint,
  traceGraticule,
  traceMeridian,
  type GlobeView,
} from '@/art/layers/globe';
import { drawMapPin } from '@/art/layers/mapPin';
import { traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const VIEW: GlobeView = { x: 0, y: 0, radius: 138, center: [0, 14] };
const BRASS = createGradient(['#FFF0B3', '#DDA03A', '#7A4A1C'], [0, 0], [1, 0]);

function drawDeskGlobe(): Layer {
  const [pinX, pinY] = projectPoint(VIEW, [14, 40]);
  const overlay = [
    strokePath(traceGraticule(VIEW), '#FFFFFF40', 1),
    strokePath(traceMeridian(VIEW, 14), '#FFF0A866', 20),
    strokePath(traceMeridian(VIEW, 14), '#F0353C', 5),
  ];
  const stand = fillPath(
    'M240 478H260Q256 520 290 530Q330 536 332 552H168Q170 536 210 530Q244 520 240 478Z',
    BRASS,
  );
  return [
    stand,
    transformLayer({ x: 250, y: 326, rotationDeg: 20 }, [
      strokePath('M0-172V172', '#DDA03A', 8),
      strokePath(traceArc([0, 0], 157, -94, 94), BRASS, 13),
      drawGlobe({
        ...VIEW,
        oceanStops: ['#8FE0D0', '#2A9AA5', '#14506B'],
        landStops: ['#FFF3CF', '#F2C879', '#D99A52'],
        atmosphereColor: '#FFD98A',
        overlay,
      }),
      drawMapPin({ x: pinX, y: pinY, scale: 0.72 }),
    ]),
  ];
}

function drawWallClocks(): Layer {
  const centers: Point[] = [
    [84, 136],
    [190, 104],
    [420, 136],
  ];
  const faces = centers.map((center) => traceCircle(...center, 34)).join('');
  const ticks = centers
    .map((center) => traceRadialTicks({ center, radius: 25, length: 4, count: 12 }))
    .join('');
  const hands = centers
    .map((center, index) =>
      traceLine(
        getPolarPoint(center, 23, -90),
        center,
        getPolarPoint(center, 16, index * 120 - 210),
      ),
    )
    .join('');
  return [
    fillPath(faces, '#FBEBD0', { stroke: '#3A1626', strokeWidth: 6 }),
    strokePath(ticks, '#8A5A4A', 1.5),
    strokePath(hands, '#3A1626', 3.5),
  ];
}

export default function drawYourMeridian(): CardArt {
  const wallpaper = fillPath(
    traceRepeated(10, (index) => traceRect(index * 52, 0, 24, 530)),
    '#FFFFFF0A',
  );
  const books = [
    fillPath(traceRect(364, 524, 120, 24, 4), '#1F6B72'),
    fillPath(traceRect(376, 502, 100, 22, 4), '#E0A03A'),
    strokePath('M376 536H482M388 513H474', '#FFF3DC', 10, { lineCap: 'butt' }),
  ];
  const pencilCup = [
    strokePath('M62 500L52 452M76 500V444M88 500L100 458', '#FFC95A', 6),
    fillPath(traceRect(48, 488, 54, 60, 7), createGradient(['#5FA0E0', '#24488F'], [0, 0], [1, 0])),
  ];

  return {
    background: [
      drawSky('#5A1E3A', '#9A3A44', '#4A1830'),
      wallpaper,
      drawGlow({ x: 90, y: 290, radius: 340, color: '#FFB86B', opacity: 0.65 }),
      drawWallClocks(),
      fillRect(0, 526, 500, 174, createGradient(['#B86B38', [0.5, '#4A2418']])),
      fillEllipse(290, 554, 140, 12, '#2A101466'),
      books,
      pencilCup,
    ],
    subject: drawDeskGlobe(),
  };
}
