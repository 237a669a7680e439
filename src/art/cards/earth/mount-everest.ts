import {
  clipLayer,
  createGradient,
  fillPath,
  formatPoint,
  interpolatePoint,
  strokePath,
  traceLine,
  traceRect,
  traceRepeated,
  type Layer,
  type Point,
} from '@/art/drawing';
import { drawBillows } from '@/art/layers/billows';
import { drawFogBand } from '@/art/layers/clouds';
import { drawGlow, drawSky, drawStars } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const MASSIF =
  'M-10 440L40 372L66 362L104 306L128 296L158 240L186 212L204 176L238 128L256 136L268 158L282 164L300 206L334 258L358 268L382 238L400 222L414 244L432 248L462 306L510 356V700H-10Z';

function drawMassif(): Layer {
  const sunlitFaces = fillPath(
    'M238 128L256 136L268 158L282 164L300 206L334 258L358 268L340 310L348 350L326 392L344 470L290 400L296 366L266 320L270 286L246 258L256 214L242 184ZM400 222L414 244L432 248L462 306L510 356V480L446 410L450 372L416 326L420 290L404 268ZM104 306L128 296L150 340L144 366L186 440L130 396L122 350Z',
    createGradient(['#FFF0B8', '#FFA57A', '#C9709A']),
  );
  const rockBands = fillPath(
    'M244 176L274 184L290 204L266 194L250 196ZM256 222L284 226L316 252L286 242L252 238ZM272 280L300 284L326 306L296 298ZM292 330L318 340L326 364ZM420 274L444 290L456 314L432 296ZM444 340L478 358L490 388Z',
    '#7A3F6680',
  );
  const couloirs = fillPath(
    'M238 128L242 184L230 170L222 196L212 190L190 216L204 176ZM232 214L236 250L218 272L220 304L190 346L176 392L174 338L200 296L204 262ZM170 238L186 232L166 274L150 284L134 312L140 280ZM250 300L266 350L256 378L276 440L236 390L242 350ZM100 322L104 366L80 392L66 440L58 396L82 362ZM398 232L400 280L386 306L394 350L366 400L368 330L360 300L382 268Z',
    createGradient(['#E3ECFF', '#8FA5E8']),
  );
  return [
    fillPath(MASSIF, createGradient(['#4A56A8', '#2A3478'])),
    sunlitFaces,
    rockBands,
    couloirs,
    strokePath('M238 132L262 146L290 190L330 262M398 226L420 250', '#FFFBE6', 3),
  ];
}
function drawBaseCamp(): Layer {
  return [
    drawGlow({ x: 150, y: 546, radius: 90, radiusY: 36, color: '#FFB84D', opacity: 0.6 }),
    fillPath(
      'M92 554a32 36 0 0 1 64 0ZM172 552a22 25 0 0 1 44 0Z',
      createGradient(['#FFE27A', '#F5822A']),
    ),
    fillPath('M114 554l10-24 10 24ZM187 552l7-16 7 16Z', '#8A3420'),
  ];
}
const FLAG_COLORS = ['#2F7FF0', '#FFFFFF', '#F0353C', '#22B06B', '#FFD22E'];

function drawPrayerFlags(from: Point, to: Point, size: number): Layer {
  const getCordPoint = (fraction: number): Point => {
    const [x, y] = interpolatePoint(from, to, fraction);
    return [x, y + 170 * fraction * (1 - fraction)];
  };
  const flags = FLAG_COLORS.map((color, colorIndex) =>
    fillPath(
      traceRepeated(3, (repeat) => {
        const fraction = (repeat * 5 + colorIndex) / 15;
        const start = getCordPoint(fraction);
        const end = getCordPoint(fraction + 0.055);
        return `${traceLine(start, end)}q${formatPoint([2, size / 2])} ${formatPoint([-8, size])}L${formatPoint([start[0] - 8, start[1] + size])}q10 ${-size / 2} 8 ${-size}Z`;
      }),
      color,
    ),
  );
  return [
    strokePath(
      traceLine(...Array.from({ length: 16 }, (_, index) => getCordPoint(index / 15))),
      '#F5E9DC',
      2,
    ),
    flags,
  ];
}

export default function drawMountEverest(): CardArt {
  const summitPlume = [
    fillPath(
      'M244 130C300 96 370 124 490 76V160C400 176 320 140 244 130Z',
      createGradient(['#FFF0E6CC', '#FFFFFF00'], [0, 0], [1, 0]),
    ),
    strokePath('M262 126Q330 104 400 112M290 142Q350 140 430 150', '#FFFFFF59', 2.5),
  ];

  return {
    background: [
      drawSky([0, '#0C1656'], [0.35, '#3A5FC0'], [0.62, '#F7B8B8']),
      drawStars({ seed: 7, count: 40, bounds: [0, 0, 500, 200] }),
      drawGlow({ x: 500, y: 300, radius: 240, color: '#FFD9A0', opacity: 0.8 }),
      summitPlume,
    ],
    subject: drawMassif(),
    silhouette: [
      clipLayer(traceRect(0, 0, 500, 372), drawMassif()),
      drawPrayerFlags([30, 400], [480, 420], 36),
    ],
    foreground: [
      drawFogBand(470, 150, '#E3D3F5CC'),
      drawBillows({ seed: 4, from: [0, 520], to: [500, 510], radius: 46 }, '#FFE9EB', '#8A8FD6'),
      fillPath(
        'M0 540L70 520L150 544L260 536L380 552L500 530V700H0Z',
        createGradient(['#3A4488', '#10143A']),
      ),
      drawBaseCamp(),
      drawPrayerFlags([-6, 366], [516, 420], 36),
    ],
  };
}
