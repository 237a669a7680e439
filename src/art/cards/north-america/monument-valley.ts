import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRect,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { traceCloud } from '@/art/layers/clouds';
import { drawDistantBirds } from '@/art/layers/distantBirds';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawWestMitten(): Layer {
  const talus = 'M-10 506L26 470L44 466L84 404H240L274 452L290 456L340 506Z';
  const tower =
    'M82 408L88 300L84 250L92 204L110 200L116 188H162L168 198L186 204L192 300L196 350L208 346L212 270L216 232L226 228L230 290L238 340L242 408Q160 420 82 408Z';
  const clefts =
    'M110 206L116 300L108 404L104 310ZM140 196L148 270L142 380L136 280ZM168 220L174 330L170 408L162 320ZM220 290L226 404L216 380Z';
  const strata = 'M70 426Q160 440 254 426M46 464Q170 476 280 456M16 486Q180 498 314 484';
  return [
    drawRimLitShape({
      pathData: talus,
      fill: createGradient(['#A53A34', '#6E2438']),
      rimColor: '#F98A44',
      shadowOffset: [-16, 0],
    }),
    strokePath(strata, '#4E183566', 3),
    drawRimLitShape({
      pathData: tower,
      fill: createGradient(['#6B1F3A', '#C8482F'], [0, 0.6], [1, 0.4]),
      rimColor: '#FFB05A',
      shadowOffset: [-7, 2],
    }),
    fillPath(clefts, '#4E183588'),
  ];
}

function drawEastMitten(): Layer {
  const outline =
    'M322 506L366 458L384 434L386 366L392 362L396 408H402L406 340L416 330H446L458 340L464 434L486 466L520 506Z';
  return [
    drawRimLitShape({
      pathData: outline,
      fill: createGradient(['#C9503E', '#A03A48']),
      rimColor: '#FFBE6A',
      shadowOffset: [5, 1],
    }),
    strokePath('M422 344V426M442 350V430M378 446H470M358 472H486', '#7A284466', 2.5),
  ];
}

function drawDesertRoad(): Layer {
  const shrubs = traceScattered({ seed: 5, count: 34, bounds: [0, 512, 500, 110] }, (x, y) =>
    traceCloud(x, y, (y - 490) * 0.36),
  );
  return [
    fillRect(0, 502, 500, 198, createGradient(['#D9602F', [0.35, '#8A2E30'], '#2E1228'])),
    fillPath(shrubs, '#4A1C30'),
    fillPath(
      'M296 502H304L420 700H120Z',
      createGradient(['#F2A070', [0.25, '#54304A'], '#22162E']),
    ),
    strokePath('M300 506L270 700', '#FCD34D', 3, { dashPattern: [14, 16] }),
    fillPath(
      traceRect(297, 524, 34, 31, 7),
      createGradient([
        [0.5, '#FFF1DC'],
        [0.52, '#1FA5A8'],
      ]),
    ),
    fillPath(
      traceRect(302, 529, 24, 9, 2) + traceRect(299, 554, 7, 6) + traceRect(322, 554, 7, 6),
      '#2A1830',
    ),
    fillPath(traceCircle(302, 548, 2.5) + traceCircle(326, 548, 2.5), '#FF5A4A'),
  ];
}

export default function drawMonumentValley(): CardArt {
  const cloudStreaks = traceScattered(
    { seed: 11, count: 9, bounds: [-80, 90, 480, 220] },
    (x, y) => `M${x} ${y}q50-18 100-14q50-12 110-8q-90 24-210 22Z`,
  );
  const distantMesas =
    'M240 506L262 486V474H290V486L304 494H330V466H334V484H340V470H352V490L380 506Z';
  return {
    background: [
      drawSky([0, '#35226E'], [0.28, '#A63E88'], [0.5, '#F9765A'], [0.7, '#FFD76A']),
      fillPath(cloudStreaks, createGradient(['#F58AA877', '#FFD2A0CC'])),
      drawSun({ x: 312, y: 424, radius: 50 }),
      fillPath(distantMesas, '#F08A5A'),
      drawDistantBirds(
        [
          [320, 220, 18],
          [362, 250, 11],
        ],
        '#4E1835',
      ),
    ],
    subject: [drawEastMitten(), drawWestMitten()],
    foreground: drawDesertRoad(),
  };
}
