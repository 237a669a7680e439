import {
  createGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircle,
  traceRepeated,
  type Layer,
} from '@/art/drawing';
import { drawFogBand } from '@/art/layers/fogBand';
import { drawGrassBlades, traceLeaf } from '@/art/layers/leavesAndGrass';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';
import { drawHills, drawPines, drawReflection } from '@/art/layers/terrain';
import { drawRippleRings } from '@/art/layers/waterDrops';

import type { CardArt } from '../cardArt';

function drawHeron(): Layer {
  const legs = 'M286 400L296 466L290 548M304 396L330 452L300 490l4 22';
  const body = 'M222 306C262 280 330 318 392 424C340 414 300 420 270 402C226 382 204 336 222 306Z';
  const neckAndHead =
    'M172 160C188 138 226 140 234 170C242 206 198 232 202 262C204 282 226 290 252 298L236 366C200 340 172 306 174 264C176 226 214 204 208 184Q190 184 170 176Z';
  const wing = 'M240 304C290 290 346 344 388 420C320 412 246 388 240 304Z';
  const wingFeathers = 'M270 322Q310 350 340 392M262 342Q290 378 318 394M296 326Q336 360 362 402';
  const crestAndShoulder =
    'M192 152Q220 138 238 156Q262 166 284 196Q254 172 228 166Q212 156 192 152ZM240 310Q238 350 262 376Q258 340 248 312Z';
  const breastPlumes = traceRepeated(4, (index) =>
    traceLeaf([190 + index * 9, 300 + index * 9], 66, 96 - index * 5, 7),
  );
  const bill = 'M176 158L96 182L178 177Z';
  const rimLight =
    'M180 166C190 142 226 140 234 170C242 206 198 232 202 262C204 282 226 290 252 298C300 298 350 352 391 422';
  return [
    strokePath(legs, '#4A3A52', 5.5),
    strokePath(rimLight, '#FFF3D1', 5),
    fillPath(body, '#8A86AD'),
    fillPath(breastPlumes, '#A9A0C2'),
    fillPath(neckAndHead, createGradient(['#FFFFFF', '#C9C0D9', '#9490B5'])),
    fillPath(wing, createGradient(['#7478A8', '#3A3F70'])),
    strokePath(wingFeathers, '#C3C2E388', 2),
    fillPath(crestAndShoulder + traceCircle(189, 162, 3.6), '#22244A'),
    fillPath(bill, '#F9B23C'),
  ];
}

function drawReeds(): Layer {
  const stalks = 'M40 700Q44 520 30 380M78 700Q70 560 84 440M462 700Q456 540 472 410';
  const seedHeads = 'M32 400l3 38M82 458l-3 34M470 428l-4 36';
  return [
    drawGrassBlades({ seed: 2, count: 14, bounds: [-10, 690, 100, 10], height: 270 }, '#3A2F5C'),
    drawGrassBlades({ seed: 5, count: 12, bounds: [420, 690, 90, 10], height: 240 }, '#3A2F5C'),
    strokePath(stalks, '#3A2F5C', 3),
    strokePath(seedHeads, '#4F2F4A', 12),
  ];
}

export default function drawMorningMist(): CardArt {
  return {
    background: [
      drawSky('#6F6BB8', [0.3, '#D194BB'], [0.54, '#FFCFA8']),
      drawSun({ x: 362, y: 262, radius: 50, color: '#FFF6DC', glowColor: '#FFE3B0' }),
      drawHills({ seed: 4, y: 360, height: 90, peakCount: 2, fill: '#C493B8' }),
      drawFogBand(366, 120, '#FFE3D1'),
      drawPines({ seed: 6, fromX: -10, toX: 510, y: 436, height: 110, count: 18, fill: '#9A78AD' }),
      fillRect(0, 424, 500, 276, createGradient(['#FFD9C2', '#B58ABB', '#4F4585'])),
      drawFogBand(426, 110, '#FFF0E6'),
      drawReflection({ seed: 4, x: 366, y: 470, width: 90, height: 100, color: '#FFF6DC99' }),
      drawRippleRings([[290, 548, 70]], '#FFF6E6AA'),
      drawReflection({ seed: 7, x: 288, y: 566, width: 70, height: 60, color: '#4A3F7A66' }),
    ],
    subject: drawHeron(),
    foreground: [
      drawGlow({ x: 180, y: 490, radius: 280, radiusY: 34, color: '#FFFFFF', opacity: 0.85 }),
      drawReeds(),
    ],
  };
}
