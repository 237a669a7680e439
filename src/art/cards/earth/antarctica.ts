import {
  createGradient,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceCircles,
  traceEllipse,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { drawDots } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

function drawEmperorPenguin(): Layer {
  const body = fillPath(
    'M196 130C226 112 262 130 270 164L262 190C262 220 296 270 296 370C296 460 272 520 246 536H150L106 544L128 500C100 420 110 300 160 226C172 200 164 150 196 130Z',
    createGradient(['#10142E', '#2E3A62'], [0, 0], [1, 0]),
  );
  const belly = fillPath(
    'M206 204Q236 216 262 200C266 230 296 270 296 370C296 460 272 520 246 536H176C150 450 166 300 206 204Z',
    createGradient(['#B9C9EE', '#FFFFFF', '#FFF3DC'], [0, 0], [1, 0]),
  );
  const neckPatch = fillPath(
    'M206 160C184 172 190 210 204 226Q200 270 240 290L282 270Q266 226 262 200Q228 212 222 190Q222 166 206 160Z',
    createGradient(['#FF9A1F', [0.4, '#FFDD66'], [0.85, '#FFF6D600']]),
  );
  const bill = [
    fillPath('M262 156Q300 176 318 214Q288 192 256 188Z', '#10142E'),
    strokePath('M268 181Q288 188 302 200', '#FF8A5C', 3.5),
  ];
  const flipper = fillPath(
    'M168 256C196 300 180 400 146 452C126 390 130 300 168 256Z',
    createGradient(['#3F4F80', '#10142E'], [0, 0], [1, 0]),
  );
  return [
    body,
    belly,
    neckPatch,
    bill,
    flipper,
    fillCircle(246, 158, 3.5, '#C9D6F5'),
    fillPath(traceEllipse(196, 538, 28, 8) + traceEllipse(252, 538, 26, 8), '#1A1A30'),
    strokePath('M214 123Q256 120 269 160', '#FFD9B0', 2.5),
  ];
}

function drawChick(): Layer {
  const body = fillPath(
    'M322 420C296 460 292 520 318 540H384C408 516 402 456 374 418Z',
    createGradient(['#8A96BC', '#E6E6F2'], [0, 0], [1, 0]),
  );
  const flippers = fillPath(
    traceLeaf([316, 442], 62, 112, 18) + traceLeaf([384, 442], 62, 66, 18),
    '#7A86AE',
  );
  const faceMask = fillPath(
    'M344 394C334 372 314 386 320 408Q330 428 350 426Q376 420 376 398C372 376 350 376 344 394Z',
    '#FFFFFF',
  );
  return [
    flippers,
    body,
    fillEllipse(348, 396, 35, 33, '#171B38'),
    faceMask,
    fillPath(
      traceCircles([
        [331, 399, 3.4],
        [360, 397, 3.4],
      ]) +
        'M338 404L346 400L352 404L344 414Z' +
        traceEllipse(334, 541, 14, 5) +
        traceEllipse(368, 541, 14, 5),
      '#171B38',
    ),
  ];
}

export default function drawAntarctica(): CardArt {
  const iceShelf = [
    fillPath(
      'M250 410V330L330 322L420 330L500 318V410ZM0 410V350L90 356L110 410Z',
      createGradient(['#FFF0F0', '#7FB8EB']),
    ),
    fillPath(
      'M300 326l12 84h-22ZM390 328l14 82h-26ZM460 324l10 86h-20ZM40 352l10 58H30Z',
      '#4F86D159',
    ),
  ];
  const colony = traceScattered(
    { seed: 3, count: 14, bounds: [400, 440, 100, 22] },
    (x, y) => traceEllipse(x, y, 5, 11) + traceCircle(x + 1, y - 13, 3.5),
  );

  return {
    background: [
      drawSky([0, '#3A3F9E'], [0.28, '#C98FD0'], [0.5, '#FFD0B0']),
      drawSun({ x: 410, y: 260, radius: 28 }),
      strokePath('M30 190H130M60 210H150M340 130H450', '#FFE3EB66', 9),
      iceShelf,
      fillRect(0, 406, 500, 30, '#2A5AA8'),
      fillPath(
        'M0 426Q250 412 500 430V700H0Z',
        createGradient(['#FFF0EB', [0.4, '#B9C9F5'], '#4A56A8']),
      ),
      fillPath(colony, '#3F467F'),
      fillPath('M150 534L0 570V610L390 544Z', '#4A56A859'),
    ],
    subject: [drawEmperorPenguin(), drawChick()],
    foreground: drawDots({
      seed: 4,
      count: 50,
      bounds: [0, 60, 500, 500],
      maxRadius: 2.4,
      color: '#FFFFFFB3',
    }),
  };
}
