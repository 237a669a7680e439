import {
  createGradient,
  fillCircle,
  fillPath,
  strokePath,
  traceRect,
  traceRepeated,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawScatteredLeaves } from '@/art/layers/plants';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const POUNCING_FOX =
  'M150 268Q190 212 262 232Q312 248 338 290L362 252Q374 274 372 300L404 282Q402 310 388 332Q394 356 390 372L400 412' +
  'Q366 402 346 380Q330 376 320 366L330 410L356 462Q354 476 340 468L306 418L280 356Q250 314 214 318' +
  'Q206 346 176 362L160 400L136 440Q120 444 122 430L142 392L146 350Q158 330 150 310Q142 290 150 268Z';
const FAR_LEGS =
  'M270 330L284 420L310 476q14 6 14-6L304 414L306 350ZM200 310L204 366L186 406L172 444q-14 4-14-8L170 398L172 340Z';
const TAIL = 'M166 256Q140 170 36 168Q30 270 154 292Z';
const TAIL_TIP = 'M20 150H92L80 186l14 10-22 4 6 18-20-6-6 24H20Z';
const WHITE_BIB = 'M400 414Q372 384 348 352Q326 330 304 336Q306 360 324 384L380 420Z';
const INNER_EARS = 'M349 292L361 268L365 298ZM377 308L396 294L386 322Z';
const EYE = 'M366 348q12 4 12 18q-12-4-12-18Z';
const GROUND = 'M0 520Q160 490 300 520T500 510V700H0Z';

function drawFox(): Layer {
  const coat = { rimColor: '#FFE0A3', shadowOffset: [-1, 4] } as const;
  return [
    fillPath(FAR_LEGS, createGradient(['#A33A16', '#1F1018'])),
    drawRimLitShape({
      ...coat,
      pathData: TAIL,
      fill: createGradient(['#F58A2E', '#C2451A']),
      markings: fillPath(TAIL_TIP, '#FFF3E0'),
    }),
    drawRimLitShape({
      ...coat,
      pathData: POUNCING_FOX,
      fill: createGradient(['#F58A2E', [0.62, '#D1501A'], [0.85, '#2B141A']]),
      markings: [fillPath(WHITE_BIB, '#FFF3E0'), fillPath(INNER_EARS + EYE, '#2B141A')],
    }),
    fillCircle(398, 410, 6, '#1F1018'),
  ];
}

function drawBirches(): Layer {
  const farTrunks = traceScattered(
    { seed: 5, count: 12, bounds: [0, 0, 500, 0] },
    (x, y, getRandom) => traceRect(x, y, getRandom(5, 14), 540),
  );
  const barkMarks = traceRepeated(
    11,
    (index) =>
      `M${10 + (index % 2) * 10} ${70 + index * 42}h9M${460 + (index % 2) * 14} ${56 + index * 44}h12`,
  );
  return [
    fillPath(
      farTrunks,
      createGradient([
        [0.5, '#12304700'],
        [1, '#123047CC'],
      ]),
    ),
    fillPath(
      traceRect(8, 0, 24, 540) + traceRect(458, 0, 30, 540),
      createGradient(['#C3D3D1', '#587A87']),
    ),
    strokePath(barkMarks, '#14283A', 4),
  ];
}

export default function drawHuntersMoon(): CardArt {
  return {
    background: [
      drawSky('#0B182E', [0.45, '#1D4660'], [0.75, '#5C9399']),
      drawGlowingMoon({
        x: 290,
        y: 186,
        radius: 104,
        glowColor: '#FBE9BF',
        limbColor: '#F5DDAE',
        mariaColor: '#A8957D',
      }),
      drawBirches(),
      fillPath(GROUND, createGradient(['#5C2620', '#1C0F18'])),
      drawScatteredLeaves({ seed: 1, count: 70, bounds: [0, -10, 500, 70] }, 40, '#9E3320'),
      drawScatteredLeaves({ seed: 2, count: 36, bounds: [0, -10, 500, 84] }, 40, '#E88A2A'),
      drawScatteredLeaves({ seed: 3, count: 60, bounds: [0, 520, 500, 110] }, 40, '#A83C1E'),
      drawScatteredLeaves({ seed: 4, count: 30, bounds: [0, 510, 500, 90] }, 40, '#EFA032'),
    ],
    subject: drawFox(),
    foreground: drawScatteredLeaves(
      { seed: 7, count: 5, bounds: [50, 380, 220, 110] },
      40,
      '#F7C04A',
    ),
  };
}
