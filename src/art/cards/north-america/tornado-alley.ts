import {
  createGradient,
  fillPath,
  fillRect,
  getPolarPoint,
  strokePath,
  traceCircle,
  tracePolygon,
  traceRepeated,
  traceScattered,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceAngularOutline, traceRoundedOutline } from '@/art/layers/irregularOutline';
import { drawRain } from '@/art/layers/particles';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const FUNNEL =
  'M90 170C190 220 214 280 240 340C262 396 220 440 196 506H226C262 450 318 400 316 330C316 270 350 210 440 170Z';

function drawSupercell(): Layer {
  const tiers = [
    { y: 178, radius: 196, stops: ['#16242E', '#4A6468'] },
    { y: 132, radius: 270, stops: ['#14242F', '#5F8480'] },
    { y: 76, radius: 340, stops: ['#101C2A', '#47706F'] },
    { y: 10, radius: 400, stops: ['#0C1422', '#2C4A54'] },
  ];
  return tiers.map(({ y, radius, stops }) =>
    fillPath(
      traceRoundedOutline({
        seed: y,
        x: 264,
        y,
        radius,
        radiusY: radius * 0.2,
        vertexCount: 30,
        roughness: 0.07,
      }),
      createGradient(stops, [0, 0.3], [0, 1]),
      { stroke: '#A8D0B833', strokeWidth: 3 },
    ),
  );
}

function drawFunnel(): Layer {
  const rotationBands = traceRepeated(
    13,
    (index) => `M150 ${196 + index * 23}q100 44 220-14q-110 ${44 - (index % 3) * 5}-220 14Z`,
  );
  return drawRimLitShape({
    pathData: FUNNEL,
    fill: createGradient(
      [
        [0.25, '#A8B0A8'],
        [0.5, '#56666E'],
        [0.7, '#222E40'],
      ],
      [0, 0],
      [1, 0.1],
    ),
    rimColor: '#F5EBC4',
    shadowOffset: [6, 0],
    markings: fillPath(rotationBands, '#E6F0E033'),
  });
}

function drawWindpump(): Layer {
  const hub: Point = [410, 396];
  const blades = traceRepeated(14, (index) =>
    tracePolygon(
      getPolarPoint(hub, 9, index * 25.7),
      getPolarPoint(hub, 38, index * 25.7 - 8),
      getPolarPoint(hub, 38, index * 25.7 + 9),
    ),
  );
  const tower =
    'M388 560L408 400H414L436 560M403 440H420L398 478H425L393 520H430L388 560M410 396H462';
  return [
    strokePath(tower + traceCircle(...hub, 26), '#1A1C26', 3),
    fillPath(blades, '#1A1C26'),
    fillPath('M454 390L484 380V412L454 402Z', '#B82E2A'),
  ];
}

function drawBarn(): Layer {
  return [
    fillPath('M40 520V486L50 468L72 458L94 468L104 486V520Z', '#C0342C', {
      stroke: '#FFF1DC',
      strokeWidth: 2.5,
    }),
    strokePath('M60 520V494H84V520L60 494M84 494L60 520M68 474h8v8h-8Z', '#FFF1DC', 2),
  ];
}

export default function drawTornadoAlley(): CardArt {
  const debris = traceScattered(
    { seed: 5, count: 40, bounds: [120, 390, 210, 110] },
    (x, y, getRandom) =>
      traceAngularOutline({
        seed: x,
        x,
        y,
        radius: getRandom(1.5, 5),
        vertexCount: 4,
        roughness: 0.7,
      }),
  );
  const cropRows = traceRepeated(17, (index) =>
    tracePolygon([index * 30, 508], [index * 110 - 640, 700], [index * 110 - 600, 700]),
  );
  const dustSwirls = 'M140 446Q200 486 300 436M156 478Q210 506 276 472M176 420Q230 440 300 404';
  const lightning = 'M84 196L66 250L82 258L52 320L64 326L44 390M66 250L36 276';
  return {
    background: [
      drawSky([0.1, '#1A3A44'], [0.4, '#4A8A7C'], [0.6, '#C4D08A'], [0.72, '#FFE08A']),
      drawRain({
        seed: 3,
        count: 80,
        bounds: [350, 200, 170, 270],
        color: '#1F3A4444',
        length: 60,
      }),
      strokePath(lightning, '#F0FFD033', 10),
      strokePath(lightning, '#FFFFF0', 2.5),
      fillRect(0, 506, 500, 194, createGradient(['#F0B840', '#5A3A1C'])),
      fillPath(cropRows, '#6A401C55'),
      drawGlow({ x: 214, y: 476, radius: 150, radiusY: 100, color: '#6A4526', opacity: 1 }),
    ],
    subject: drawFunnel(),
    foreground: [
      drawSupercell(),
      fillPath(
        traceBillows(6, [140, 462, 16], [180, 502, 14], [240, 504, 14], [296, 456, 18]),
        createGradient(['#B8925A00', '#8A6438CC', '#54381F']),
      ),
      strokePath(dustSwirls, '#F5DCA0AA', 2.5),
      fillPath(debris, '#2A2226'),
      drawBarn(),
      drawWindpump(),
    ],
  };
}
