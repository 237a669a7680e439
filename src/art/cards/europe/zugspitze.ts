import {
  createAbsoluteGradient,
  createGradient,
  fillCircle,
  fillPath,
  getPolarPoint,
  strokePath,
  traceCircles,
  tracePolygon,
  traceRect,
  traceRepeated,
  transformLayer,
  type Layer,
  type Point,
} from '@/art/drawing';
import { traceBillows } from '@/art/layers/billows';
import { traceMarkGrid } from '@/art/layers/markGrid';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawRidge } from '@/art/layers/terrain';

import type { CardArt } from '../cardArt';

function drawSummitCross(): Layer {
  const center: Point = [318, 178];
  const gold = createAbsoluteGradient(['#FFF3B0', '#FBBF24', '#C9780E'], [260, 110], [370, 330]);
  const rays = traceRepeated(16, (index) =>
    tracePolygon(
      getPolarPoint(center, 10, index * 22.5 - 30),
      getPolarPoint(center, 50, index * 22.5),
      getPolarPoint(center, 10, index * 22.5 + 30),
    ),
  );
  const finials = traceCircles([
    [318, 104, 9],
    [252, 178, 9],
    [384, 178, 9],
    [318, 276, 16],
  ]);
  return [
    drawGlow({ x: 318, y: 178, radius: 130, color: '#FFE9A0', opacity: 0.55 }),
    strokePath('M318 236L250 392M318 236L392 400', '#DCE6F588', 1.4),
    strokePath('M318 106V350M254 178H382', gold, 10),
    fillPath(rays + finials, gold),
    fillCircle(...center, 12, '#FFF8D6'),
  ];
}

function drawSummitRock(): Layer {
  const outline =
    'M150 600L196 486L224 462L244 392L282 366L304 338H336L362 376L394 394L420 470L456 506L486 600Z';
  const litFace =
    'M150 600L196 486L224 462L244 392L282 366L304 338H322L308 400L326 432L290 490L300 540L270 600Z';
  const snow =
    'M244 392L282 366L304 336H336L362 376L338 368L322 384L304 366L286 394L266 390L246 424ZM196 486L224 462L262 452L236 484L216 486L196 520ZM340 430L386 444L404 486L372 460ZM330 500L380 520L396 552Z';
  return [
    fillPath(outline, createGradient(['#46527E', '#252C54'])),
    fillPath(litFace, createGradient(['#E3B79C', '#7F7398'])),
    strokePath('M290 410L272 446L278 470M258 494L244 540', '#5A547E', 3),
    fillPath(snow, createGradient(['#FFFFFF', '#FFF1E4', '#8FA4DA'], [0, 0], [1, 0.4])),
  ];
}

function drawWeatherStation(): Layer {
  const westSummit = 'M-10 520L30 440L56 420H140L168 470L220 560H-10Z';
  const instruments = 'M68 344V332H120V344M82 332V296M72 302H92M108 332V310l10-4';
  return [
    drawRimLitShape({
      pathData: westSummit,
      fill: '#6C7BB0',
      rimColor: '#FFF1E4',
      shadowOffset: [10, 12],
    }),
    fillPath(
      'M72 422V354L66 344H122L116 354V392H140V422Z',
      createGradient(['#D5DBEA', '#4A5584'], [0, 0], [1, 0]),
    ),
    strokePath(instruments, '#2E3766', 2.5),
    fillPath(
      traceMarkGrid(
        { origin: [80, 362], step: [17, 26], columnCount: 2, rowCount: 2 },
        'h10v13h-10Z',
      ),
      '#2E3766',
    ),
  ];
}

function drawAlpineChough(): Layer {
  const body =
    'M24-4Q16-10 8-4Q4-30-22-44L-20-36L-30-38L-24-29L-32-28Q-16-16-12 0L-38 4L-36 14L-10 9Q-12 24-22 34Q4 30 10 8Q20 6 24 0Z';
  return transformLayer({ x: 130, y: 190, rotationDeg: -10 }, [
    fillPath(body, '#141A38'),
    fillPath('M23-5L34 0L23 1Z', '#FACC15'),
  ]);
}

export default function drawZugspitze(): CardArt {
  return {
    background: [
      drawSky([0, '#0B2C78'], [0.36, '#3C82D6'], [0.6, '#FFE2C0']),
      drawGlow({ x: 0, y: 400, radius: 260, color: '#FFF1C8', opacity: 0.9 }),
      drawRidge({
        seed: 7,
        y: 450,
        height: 66,
        peakCount: 6,
        fill: createGradient([
          [0, '#FFFFFF'],
          [0.14, '#96A8D8'],
        ]),
      }),
      fillPath(
        traceBillows(2, [0, 486, 34], [500, 476, 34]),
        createGradient(['#FFF4EA', '#96A8D8']),
      ),
      drawWeatherStation(),
    ],
    subject: [drawSummitCross(), drawSummitRock(), drawAlpineChough()],
    foreground: drawRimLitShape({
      pathData:
        traceBillows(6, [0, 550, 48], [150, 590, 46], [340, 620, 44], [510, 570, 50]) +
        traceRect(-20, 580, 540, 120),
      fill: createGradient(['#E4E6F8', '#8496D0']),
      rimColor: '#FFFAF0',
      shadowOffset: [6, 12],
    }),
  };
}
