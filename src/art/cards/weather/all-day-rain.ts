import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceRect,
  traceRepeated,
  traceScattered,
  type Layer,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawBuildingRow } from '@/art/layers/buildingRow';
import { drawRain } from '@/art/layers/particles';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky } from '@/art/layers/sky';
import { drawWaterBeads, generateBeads } from '@/art/layers/water';

import type { CardArt } from '../cardArt';

function drawCat(): Layer {
  const body =
    'M150 506C112 470 134 400 168 362Q178 346 172 334C150 320 148 290 160 270Q154 240 162 216Q186 226 198 246Q214 242 230 246Q244 226 268 218Q274 244 266 272C278 294 272 322 250 336Q248 350 258 366C292 410 304 474 270 506Z';
  const tail = 'M236 496C300 500 322 520 306 552C296 572 266 572 262 552';
  const stripes =
    traceRepeated(
      5,
      (index) =>
        traceLeaf([210, 366 + index * 26], 44 + index * 6, 164, 9) +
        traceLeaf([214, 366 + index * 26], 44 + index * 6, 16, 9),
    ) + traceRepeated(3, (index) => traceLeaf([198 + index * 16, 252], 48, 96 - index * 6, 7));
  const whiskers = 'M156 304l-36-8M157 312l-36 4M270 304l36-8M269 312l36 4';
  const rimLight =
    'M136 440Q144 390 168 362Q178 346 172 334C150 320 148 290 160 270Q154 240 162 216Q186 226 198 246';
  return [
    strokePath(tail, '#D9722A', 23),
    fillPath(body, createGradient(['#8F3F22', '#E5822F', '#FFB95E'], [0, 0], [1, 0.2])),
    fillPath(stripes, '#8A3A1899'),
    strokePath(whiskers, '#FFF7E6', 1.6),
    strokePath(rimLight, '#CDEBFA', 2.4),
  ];
}

function drawMug(): Layer {
  const handle = 'M392 460c28-4 28 32 0 30';
  const steam = 'M356 436c-14-18 14-26 0-48M376 436c-14-22 16-32 2-60';
  return [
    strokePath(handle, '#F7E6CC', 7),
    fillPath(
      traceRect(338, 448, 56, 58, 10),
      createGradient(['#C9B39C', '#FFF6E3'], [0, 0], [1, 0]),
    ),
    fillRect(338, 466, 56, 14, '#D6453D'),
    strokePath(steam, '#FFFFFF88', 4),
  ];
}

function drawRainyView(): Layer {
  const trickles = traceScattered(
    { seed: 7, count: 20, bounds: [60, 80, 380, 320] },
    (x, y) => `M${x} ${y}q5 16 0 30t1 36`,
  );
  return [
    drawSky('#3E5C86', '#7FA3C2', '#B4CFD9', '#B4CFD9'),
    drawBillows({ seed: 2, from: [40, 130], to: [480, 140], radius: 64 }, '#3E5680', '#6584A9'),
    drawBuildingRow({
      seed: 6,
      y: 510,
      height: 170,
      count: 6,
      fill: '#6487A8',
      windowColor: '#F7E3A8',
    }),
    drawRain({ seed: 3, count: 110, bounds: [50, 80, 420, 400] }),
    strokePath(trickles, '#E3F4FF55', 3),
    drawWaterBeads(
      generateBeads({ seed: 5, count: 34, bounds: [70, 110, 360, 370] }, 6),
      '#28406A',
    ),
  ];
}

function drawWindow(): Layer {
  const opening = 'M62 504V264a188 188 0 0 1 376 0V504Z';
  const glazingBars = 'M250 76V504M62 264H438';
  const curtains =
    'M0 0H130Q110 240 36 380Q62 450 56 560H0ZM500 0H370Q390 240 464 380Q438 450 444 560H500Z';
  const curtainFolds =
    'M84 0Q76 220 22 376M40 0Q40 200 10 370M20 392Q34 470 28 556M416 0Q424 220 478 376M460 0Q460 200 490 370M480 392Q466 470 472 556';
  const tiebacks = 'M0 386l36-6M500 386l-36-6';
  return [
    fillPath(traceRect(0, 0, 500, 700) + opening, createGradient(['#2C1B2B', '#6B3A2E']), {
      fillRule: 'evenodd',
    }),
    strokePath(opening + glazingBars, '#F0D5AE', 9),
    fillPath(traceRect(20, 498, 460, 28, 6), createGradient(['#FBE0B0', '#B9793F'])),
    fillPath(curtains, createGradient(['#5E1A33', '#B5343F'])),
    strokePath(curtainFolds, '#3F0F2566', 7),
    strokePath(tiebacks, '#F5B942', 9),
  ];
}

export default function drawAllDayRain(): CardArt {
  return {
    background: [drawRainyView(), drawWindow()],
    subject: [drawCat(), drawMug()],
    foreground: drawGlow({ x: 470, y: 500, radius: 260, color: '#FFB454', opacity: 0.35 }),
  };
}
