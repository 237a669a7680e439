import {
  createGradient,
  createRadialGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceArc,
  traceCircle,
  traceCircles,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Circle,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { traceArrowTip, traceRadialTicks } from '@/art/layers/scaleMarks';
import { drawGlow, drawSky, traceRays } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const HORIZON_Y = 232;
const COMPASS_CENTER: Point = [250, 424];
const SOLSTICE_SUNS: Circle[] = [
  [76, HORIZON_Y - 8, 30],
  [424, HORIZON_Y - 8, 30],
];

function traceRosePoints(length: number, startDeg: number, side: number): string {
  return traceRepeated(4, (index) => {
    const angleDeg = startDeg + index * 90;
    return tracePolygon(
      [0, 0],
      getPolarPoint([0, 0], length, angleDeg),
      getPolarPoint([0, 0], length * 0.24, angleDeg + side * 45),
    );
  });
}

/** The view is to the east, so the red end of the needle points left. */
function drawCompass(): Layer {
  const brass = createGradient(['#FFF3B8', [0.35, '#E8A83D'], '#8A4A1C']);
  const sunriseSector = `${traceArc([0, 0], 108, 229, 311)}L0 0Z`;
  const needleHalf = 'M0-15L-100 0 0 15Z';
  return transformLayer({ x: COMPASS_CENTER[0], y: COMPASS_CENTER[1] }, [
    strokePath(traceCircle(-176, 0, 27), brass, 10),
    fillPath(traceRect(-156, -15, 30, 30, 6), brass),
    fillCircle(0, 0, 136, brass),
    fillPath(traceCircle(0, 0, 114), createRadialGradient(['#1F6A85', '#0F3458']), {
      stroke: '#6B3A1C',
      strokeWidth: 4,
    }),
    fillPath(sunriseSector, createGradient(['#FFC85ACC', '#FFC85A33'])),
    strokePath(
      traceRadialTicks({ center: [0, 0], radius: 99, length: 9, count: 48 }),
      '#FFF0CC',
      2,
    ),
    fillPath(traceRosePoints(70, 45, 1) + traceRosePoints(96, 0, 1), '#FFF3D6'),
    fillPath(traceRosePoints(70, 45, -1) + traceRosePoints(96, 0, -1), '#D99A4A'),
    fillPath(needleHalf, createGradient(['#FF7A5E', '#C21F34'])),
    transformLayer(
      { isMirrored: true },
      fillPath(needleHalf, createGradient(['#FFFFFF', '#A8B8D6'])),
    ),
    fillCircle(0, 0, 12, brass),
    strokePath(traceArc([0, 0], 125, 235, 305), '#FFFFFFCC', 4),
  ]);
}

export default function drawSunriseDirection(): CardArt {
  const suns: Circle[] = [...SOLSTICE_SUNS, [250, HORIZON_Y - 22, 54]];
  const sightLines = suns.map(([x, y]) => traceLine(COMPASS_CENTER, [x, y])).join('');
  const yearlySwing = 'M96 158Q250 70 404 158';
  const arrowTips = traceArrowTip([92, 160], 15, 150) + traceArrowTip([408, 160], 15, 30);
  const rock = 'M-10 420Q90 350 250 360T510 400V710H-10Z';
  return {
    background: [
      drawSky('#5A6AC9', [0.18, '#F59AB0'], [0.33, '#FFC878']),
      fillPath(traceRays([250, HORIZON_Y], 420, 16), '#FFFFFF1F'),
      drawGlow({ x: 250, y: 210, radius: 220, color: '#FFF3B8', opacity: 1 }),
      fillPath(traceCircles(suns), '#FFFBE6', { stroke: '#FFF0B866', strokeWidth: 14 }),
      strokePath(yearlySwing, '#FFFFFF', 5, { dashPattern: [1, 12] }),
      fillPath(arrowTips, '#FFFFFF'),
      fillRect(0, HORIZON_Y, 500, 240, createGradient(['#F5A88F', [0.3, '#7A7FC2'], '#24508F'])),
      drawWaterHighlights({ seed: 4, x: 250, y: 240, width: 130, height: 60, color: '#FFF3CC' }),
      drawRimLitShape({
        pathData: rock,
        fill: createGradient(['#6B4468', '#1F1638']),
        rimColor: '#FFC49A',
        shadowOffset: [0, 5],
      }),
      strokePath(sightLines, '#FFF6D6', 3, { dashPattern: [10, 9] }),
      fillEllipse(250, 470, 142, 130, '#170F2C66'),
    ],
    subject: drawCompass(),
    silhouette: [
      fillPath(traceCircles(suns), '#000000'),
      transformLayer({ x: COMPASS_CENTER[0], y: COMPASS_CENTER[1] }, [
        strokePath(
          traceCircles([
            [0, 0, 126],
            [-168, 0, 27],
          ]),
          '#000000',
          20,
        ),
        [1, -1].map((side) =>
          fillPath(traceRosePoints(76, 45, side) + traceRosePoints(108, 0, side), '#000000'),
        ),
      ]),
    ],
  };
}
