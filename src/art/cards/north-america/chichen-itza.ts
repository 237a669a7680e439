import {
  createGradient,
  fillPath,
  fillRect,
  interpolatePoint,
  strokePath,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { traceCloud } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawPerson } from '@/art/layers/person';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const TERRACE_COUNT = 9;
const TERRACE_HEIGHT = 24;
const TOP_Y = 262;

function traceTerraces(
  traceTerrace: (y: number, left: number, corner: number, right: number) => string,
): string {
  return traceRepeated(TERRACE_COUNT, (index) =>
    traceTerrace(
      TOP_Y + index * TERRACE_HEIGHT,
      182 - index * 20,
      276 + index * 7,
      322 + index * 20,
    ),
  );
}

function drawPyramid(): Layer {
  const shadedFace = traceTerraces(
    (y, left, corner) => `M${left} ${y}H${corner}l3 24H${left - 8}Z`,
  );
  const litFace = traceTerraces(
    (y, _left, corner, right) => `M${corner} ${y}H${right}l8 24H${corner + 3}Z`,
  );
  const ledges = traceTerraces((y, left, _corner, right) => `M${left} ${y + 6}H${right}`);
  const westStairs = 'M296 262H314L458 478H410Z';
  return [
    fillPath(shadedFace + traceRect(204, 196, 68, 66), createGradient(['#8A6A80', '#4E4064'])),
    fillPath(litFace + traceRect(272, 196, 32, 66), createGradient(['#FFE0A0', '#F0A050'])),
    strokePath(`${ledges}M204 214H304`, '#2E20404D', 3.5),
    fillPath(westStairs, '#FFEBB8', { stroke: '#C8844A', strokeWidth: 2 }),
    fillPath(
      traceRect(199, 190, 110, 9),
      createGradient(
        [
          [0.64, '#A88898'],
          [0.68, '#FFF0C4'],
        ],
        [0, 0],
        [1, 0],
      ),
    ),
    fillPath(
      traceMarkGrid({ origin: [216, 228], step: [16, 0], columnCount: 3 }, 'h12v34h-12Z') +
        traceRect(283, 228, 11, 34),
      '#281C38',
    ),
  ];
}

/** The north staircase, whose balustrade shows seven triangles of sunlight at the equinox. */
function drawSerpentStairs(): Layer {
  const top: Point = [248, 262];
  const bottom: Point = [160, 496];
  const steps = traceRepeated(24, (index) =>
    traceLine(
      interpolatePoint([214, 262], [88, 496], index / 24),
      interpolatePoint(top, bottom, index / 24),
    ),
  );
  const triangles = traceRepeated(7, (index) => {
    const [endX, endY] = interpolatePoint(top, bottom, (index + 1) / 7);
    return tracePolygon(
      interpolatePoint(top, bottom, index / 7),
      [endX + 24 + index, endY - 8],
      [endX, endY],
    );
  });
  return [
    fillPath('M248 262H260L216 496H160Z', '#33284C'),
    fillPath(
      tracePolygon([214, 262], top, bottom, [88, 496]),
      createGradient(['#A88C9C', '#6E5C7C']),
    ),
    strokePath(steps, '#33284C77', 2),
    strokePath(triangles, '#FFB84044', 10),
    fillPath(triangles, '#FFD860', { stroke: '#FFF0B0', strokeWidth: 2 }),
  ];
}

function drawSerpentHead(): Layer {
  const head = 'M34 0V-46Q24-66-4-62L-40-54Q-52-46-46-34L-6-28Q2-20-6-14L-42-12L-40 0Z';
  const fangs = 'M-42-34l5 14 5-13ZM-26-32l4 11 5-10Z';
  return transformLayer({ x: 148, y: 544 }, [
    drawGlow({ x: 0, y: -30, radius: 90, color: '#FFC850' }),
    drawRimLitShape({
      pathData: head,
      fill: createGradient(['#FFD060', '#D0802E']),
      rimColor: '#FFF4C4',
      shadowOffset: [-3, 3],
    }),
    fillPath(fangs, '#FFFBEB'),
    strokePath(
      `${traceCircle(-6, -47, 4)}M-38-46h4M12-52q16 6 10 20q-10 6-12-4M10-16h16`,
      '#7A4020',
      3,
    ),
  ]);
}

export default function drawChichenItza(): CardArt {
  return {
    background: [
      drawSky([0, '#0F5470'], [0.3, '#3CA8A0'], [0.52, '#F5E0A0'], [0.64, '#FFB060']),
      drawSun({ x: 462, y: 290, radius: 26 }),
      fillPath(
        traceCloud(70, 270, 190) + traceCloud(400, 160, 150),
        createGradient(['#FFF4D6DD', '#FFD0A055']),
      ),
      drawBillows({ seed: 4, from: [0, 446], to: [500, 446], radius: 38 }, '#4A9458', '#124238'),
      fillRect(0, 470, 500, 230, createGradient(['#8AAC40', [0.35, '#35703A'], '#0E2E28'])),
      fillPath('M0 478H340L210 540L0 570Z', '#12283C66'),
      drawDistantBirds(
        [
          [110, 140, 17],
          [152, 116, 11],
        ],
        '#0E3444',
      ),
    ],
    subject: [drawPyramid(), drawSerpentStairs(), drawSerpentHead()],
    foreground: drawPerson({
      x: 340,
      y: 548,
      height: 52,
      pose: 'pointing',
      color: '#1E2038',
      coatColor: '#F43F5E',
      skinColor: '#C98A5E',
      isMirrored: true,
    }),
  };
}
