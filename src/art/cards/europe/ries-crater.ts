import {
  clipLayer,
  createGradient,
  fillEllipse,
  fillPath,
  fillRect,
  formatPoint,
  getPolarPoint,
  strokePath,
  traceCircle,
  traceEllipse,
  traceRepeated,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceAngularOutline } from '@/art/layers/irregularOutline';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawHills } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

const TOWN_CENTER: Point = [250, 452];
const FORESHORTENING = 0.48;

function getTownPoint(radius: number, angleDeg: number): Point {
  const [x, y] = getPolarPoint([0, 0], radius, angleDeg);
  return [TOWN_CENTER[0] + x, TOWN_CENTER[1] + y * FORESHORTENING];
}

function traceRing(radius: number, count: number, relativePathData: string): string {
  return traceRepeated(
    count,
    (index) =>
      `M${formatPoint(getTownPoint(radius, radius + (index * 360) / count))}${relativePathData}`,
  );
}

function traceHouses(relativePathData: string): string {
  return [58, 98, 138, 174]
    .map((radius) => traceRing(radius, Math.round(radius / 5.4), relativePathData))
    .join('');
}

function drawTown(): Layer {
  const wall = traceEllipse(...TOWN_CENTER, 206, 206 * FORESHORTENING);
  return [
    transformLayer({ y: 8 }, strokePath(wall, '#8A6650', 10)),
    fillPath(wall, '#7A5A4E', { stroke: '#F6DDB0', strokeWidth: 6 }),
    fillPath(traceHouses('m-11-3h22v10h-22Z'), '#FFF0D2'),
    fillPath(traceHouses('m-13-2l6-12h14l-4 12Z'), '#EE6A3A'),
    fillPath(traceHouses('m3-2l4-12 6 12Z'), '#A5352A'),
    fillPath(traceRing(206, 11, 'm-7 8v-28h14v28Z'), '#F6DDB0'),
    fillPath(traceRing(206, 11, 'm-10-20l10-16 10 16Z'), '#B93A2A'),
  ];
}

function drawDanielTower(): Layer {
  const naveRoof = 'M244 436L252 410H292L306 436Z';
  const tower =
    'M218 462V366H222V326H219V319H226V306Q226 296 234 292V282H238V292Q246 296 246 306V319H253V326H250V366H254V462Z';
  return [
    fillRect(248, 434, 55, 26, '#E9D2AC'),
    fillPath(naveRoof, '#C9432C'),
    fillPath(
      tower,
      createGradient(
        [
          [0.5, '#FFF0D2'],
          [0.55, '#A98A78'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    strokePath(
      traceMarkGrid({ origin: [230, 338], step: [13, 40], columnCount: 2, rowCount: 3 }, 'v14'),
      '#54403E',
      4,
    ),
  ];
}

function drawAsteroid(): Layer {
  return transformLayer({ x: -6, y: 2, rotationDeg: -48, scale: 0.7 }, [
    drawGlow({ x: 0, y: 0, radius: 130, color: '#FFD9A0', opacity: 0.8 }),
    fillPath(
      'M0-42A42 42 0 0 0 0 42L190 34L130 18L320 0L140-16L200-36Z',
      createGradient(['#FFF7D6', '#FF9A5A99', '#FF7A5A00'], [0, 0], [1, 0]),
    ),
    drawRimLitShape({
      pathData: traceAngularOutline({
        seed: 4,
        x: 0,
        y: 0,
        radius: 30,
        vertexCount: 10,
        roughness: 0.12,
      }),
      fill: '#74465A',
      rimColor: '#FF9A4A',
      shadowOffset: [9, 0],
    }),
    fillPath(traceCircle(6, -10, 6) + traceCircle(12, 10, 4) + traceCircle(-6, 8, 3), '#54304A'),
  ]);
}

/** The impact of 15 million years ago, in a thought bubble that separates it from today's town. */
function drawImpactInset(): Layer {
  const bubble = traceCircle(0, 0, 78);
  return transformLayer({ x: 346, y: 162 }, [
    clipLayer(bubble, [
      fillPath(bubble, createGradient(['#24184F', '#C2484A'])),
      drawAsteroid(),
      fillEllipse(0, 96, 130, 44, '#2A2038'),
    ]),
    strokePath(bubble, '#FFF6E0', 6),
    fillPath(traceCircle(-56, 92, 13) + traceCircle(-76, 122, 8), '#FFF6E0'),
  ]);
}

export default function drawRiesCrater(): CardArt {
  const basin = traceEllipse(250, 460, 350, 180);
  const traceFields = (seed: number): string =>
    traceScattered(
      { seed, count: 30, bounds: [-40, 280, 540, 340] },
      (x, y) => `M${x} ${y}l54-4 16 14-56 5Z`,
    );
  const rimForest = traceBillows(
    3,
    [0, 290, 10],
    [110, 256, 8],
    [250, 244, 7],
    [390, 256, 8],
    [500, 290, 10],
  );
  return {
    background: [
      drawSky([0, '#2C4A8C'], [0.2, '#8A8CC4'], [0.36, '#FFD2A0']),
      drawHills({
        seed: 3,
        y: 256,
        height: 30,
        fill: createGradient([
          [0.1, '#8F9CB4'],
          [0.6, '#24503F'],
        ]),
      }),
      fillEllipse(
        250,
        460,
        400,
        216,
        createGradient([
          [0, '#4C7A5C'],
          [0.25, '#24503F'],
        ]),
      ),
      fillPath(rimForest, '#3C6A52'),
      fillPath(basin, createGradient(['#BBD070', '#4F8F45'])),
      clipLayer(basin, [
        fillPath(traceFields(1), '#F5D860CC'),
        fillPath(traceFields(5), '#3F854A88'),
      ]),
    ],
    subject: [drawTown(), drawDanielTower(), drawImpactInset()],
  };
}
