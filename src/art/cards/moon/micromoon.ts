import { createGradient, createRadialGradient, fillPath, strokePath } from '@/art/drawing';
import { drawGlowingMoon } from '@/art/layers/moon';
import { drawRimLitShape } from '@/art/layers/rimLight';
import { drawSky, drawSparkles, drawStars } from '@/art/layers/sky';
import { drawHills, drawRidge } from '@/art/layers/terrain';
import { drawPines } from '@/art/layers/trees';

import type { CardArt } from '../cardArt';

const HAND =
  'M490 530L444 430Q436 320 386 250Q340 196 290 186Q230 186 166 208Q142 222 154 238Q164 248 184 242Q236 228 280 232' +
  'Q314 250 328 292Q334 344 286 352Q246 346 214 318Q190 296 164 298Q144 306 156 326Q186 372 232 396Q270 460 340 490L380 570Z';
const CURLED_FINGERS = [
  { pathData: 'M400 380Q330 330 280 346', color: '#6B3A32', width: 38 },
  { pathData: 'M390 330Q320 286 286 304Q268 320 268 350', color: '#824838', width: 38 },
  { pathData: 'M380 290Q310 240 266 262Q240 284 240 340', color: '#9E5C44', width: 38 },
];
const NAILS =
  'M158 214Q172 204 192 202Q196 212 188 217Q170 224 158 214ZM156 318Q168 316 184 334Q186 346 178 352Q164 338 156 318Z';
const CREASES = 'M226 230l-2-12M278 230l6-14M326 284l16-8M240 340l-8 14M322 340Q350 380 344 430';
const SLEEVE = 'M320 500L460 428L500 490V700H410Z';
const CUFF = 'M334 516L470 446';

export default function drawMicromoon(): CardArt {
  return {
    background: [
      drawSky('#0A1230', [0.5, '#173F5F'], [0.82, '#3E9A96']),
      drawStars({ seed: 13 }),
      drawGlowingMoon({ x: 168, y: 271, radius: 26, glowColor: '#E0F2FE' }),
      drawSparkles([
        [104, 246, 9],
        [92, 290, 6],
      ]),
      drawRidge({ seed: 5, y: 560, height: 80, fill: '#22687A' }),
      drawHills({ seed: 2, y: 600, height: 40, fill: '#0F3147' }),
      drawPines({ seed: 7, fromX: 0, toX: 260, y: 610, height: 110, count: 8, fill: '#0F3147' }),
    ],
    subject: [
      CURLED_FINGERS.map(({ pathData, color, width }) => strokePath(pathData, color, width)),
      drawRimLitShape({
        pathData: HAND,
        fill: createRadialGradient(['#F5BE91', [0.5, '#C97F58'], '#7A4438'], [0.05, 0.22], 1),
        rimColor: '#FFEFD9',
        shadowOffset: [4, 0],
        markings: [fillPath(NAILS, '#FFE0CC'), strokePath(CREASES, '#7A443880', 2.5)],
      }),
      fillPath(SLEEVE, createGradient(['#E8A92E', '#7A4A1C'])),
      strokePath(CUFF, '#F7C548', 50, { lineCap: 'butt' }),
      strokePath(CUFF, '#B87A1F', 50, { lineCap: 'butt', dashPattern: [4, 10] }),
    ],
  };
}
