import {
  clipLayer,
  createGradient,
  createRadialGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  traceScattered,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';
import { drawWaterHighlights } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

const ICE_TONGUE =
  'M330 206C270 226 350 252 270 276C170 300 90 318 30 372L400 420C390 370 420 330 410 290C400 250 340 240 384 206Z';
const MORAINES =
  'M352 208C300 236 380 254 310 290S200 330 160 370M364 208C320 238 396 256 366 300S310 360 296 394';
const SERAC_TOPS: Point[] = [
  [14, 372],
  [52, 340],
  [96, 362],
  [132, 346],
  [178, 378],
  [222, 366],
  [262, 394],
  [304, 386],
  [344, 410],
  [380, 404],
  [412, 424],
];

function drawIceFront(): Layer {
  const cliff = fillPath(
    tracePolygon(...SERAC_TOPS, [420, 504], [4, 524]),
    createGradient(['#F0FDFF', '#6FD6F5', '#1F82D0']),
  );
  const facets = fillPath(
    SERAC_TOPS.slice(1, -1)
      .map(([x, y], index) =>
        tracePolygon(
          [x, y],
          [x + 20, y + 22],
          [x + 14, y + 70],
          [x + 20, 510],
          [x - 4 + (index % 2) * 10, 512],
          [x + 2, y + 60],
        ),
      )
      .join(''),
    createGradient(['#2F9AE099', '#0C3F9EB3']),
  );
  const sunlitEdges = strokePath(
    traceLine(...SERAC_TOPS) +
      SERAC_TOPS.slice(1, -1)
        .map(([x, y]) => `M${x} ${y}l2 54`)
        .join(''),
    '#FFFFFF',
    3,
  );
  const cave = fillPath(
    'M120 520L130 476L156 452L190 458L212 486L218 516Z',
    createRadialGradient(['#081A5A', '#1470D6'], [0.5, 1], 0.9),
  );
  const calvingBlock = transformLayer({ x: 436, y: 494, rotationDeg: 20 }, [
    fillPath('M-16 0L-20-70L0-88L20-66L16 0Z', createGradient(['#FFFFFF', '#5FCBF2'])),
    fillPath('M0-88L20-66L16 0H2Z', '#1F78C980'),
  ]);
  return [cliff, facets, sunlitEdges, cave, calvingBlock];
}

function drawIceSurface(): Layer {
  const crevasses = traceScattered({ seed: 5, count: 70, bounds: [70, 256, 340, 150] }, (x, y) =>
    traceLeaf([x, y], (y - 200) * 0.3, 14, (y - 200) * 0.026),
  );
  const moraines = strokePath(MORAINES, '#56628F66', 4);
  return [
    fillPath(ICE_TONGUE, createGradient(['#FFFFFF', '#B4E3FA'])),
    clipLayer(ICE_TONGUE, [fillPath(crevasses, '#4FB0E6'), moraines]),
  ];
}

function drawSummits(): Layer {
  return [
    fillPath(
      'M150 250L240 128L282 166L346 92L400 160L436 136L520 220V260Z',
      createGradient(['#FFF6EB', '#FFFFFF']),
    ),
    fillPath(
      'M240 128L282 166L296 206L254 182ZM346 92L400 160L384 204L356 164L360 138ZM436 136L520 220L448 196Z',
      '#9AB2E6',
    ),
  ];
}

export default function drawGlacier(): CardArt {
  const leftWall = [
    fillPath(
      'M0 170L64 132L120 176L170 170L250 206L330 212L340 270L40 520H0Z',
      createGradient(['#B59AB8', '#4F5590'], [0, 0], [1, 1]),
    ),
    fillPath(
      'M64 132L84 210L60 270L110 240L150 300L140 220L120 176ZM170 170L200 240L250 280L236 220Z',
      '#3A407F66',
    ),
    fillPath(
      'M0 170L64 132L120 176L170 170L250 206L186 198L160 214L122 196L96 206L66 176L36 204L0 200Z',
      '#F7F7FF',
    ),
  ];
  const rightWall = fillPath(
    'M500 176L450 204L380 210L330 250L380 506H500Z',
    createGradient(['#5A66A8', '#1E2F60']),
  );
  const splash = [
    drawBillows({ seed: 4, from: [400, 500], to: [476, 498], radius: 15 }, '#FFFFFF', '#BFF0FA'),
    drawDots({ seed: 2, count: 22, bounds: [396, 450, 96, 44], maxRadius: 3 }),
  ];
  const icebergs = fillPath(
    'M40 566l18-28 22 8 18 20ZM410 556l14-18 26-6 18 24ZM150 548l12-12 20 12Z',
    createGradient(['#FFFFFF', '#8FD9F7'], [0, 0], [1, 0]),
  );
  const kayak = transformLayer({ x: 96, y: 178, scale: 0.7 }, [
    fillPath('M280 548l4-22h14l4 22Z' + traceCircle(291, 517, 7), '#FFD23D'),
    fillPath('M236 544Q290 552 346 542Q296 570 236 544Z', '#F0402F'),
    strokePath('M266 518L320 556', '#24204A', 3),
  ]);
  const summits = drawSummits();
  const ice = [drawIceSurface(), drawIceFront()];

  return {
    background: [
      drawSky([0, '#2F86DB'], [0.3, '#FFE6D6']),
      drawSun({ x: 160, y: 96, radius: 20 }),
      summits,
      leftWall,
      rightWall,
    ],
    subject: ice,
    foreground: [
      fillRect(0, 502, 500, 198, createGradient(['#4FE0D9', [0.4, '#128FA8'], '#0A2F5A'])),
      drawWaterHighlights({ seed: 3, x: 220, y: 510, width: 400, height: 60, color: '#E0FDFF66' }),
      splash,
      icebergs,
      kayak,
    ],
    silhouette: [
      clipLayer(traceRect(170, 80, 330, 130), summits),
      strokePath(MORAINES, '#FFFFFF', 9),
      drawIceFront(),
    ],
  };
}
