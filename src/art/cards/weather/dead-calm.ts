import {
  createGradient,
  fadeLayer,
  fillPath,
  formatPoint,
  strokePath,
  traceLine,
  traceRepeated,
  transformLayer,
  type Bounds,
  type Layer,
} from '@/art/drawing';
import { traceLeaf } from '@/art/layers/plants';
import { drawGlow, drawSky, drawSun } from '@/art/layers/sky';

import type { CardArt } from '../cardArt';

const WATERLINE_Y = 440;
/** `[x, height]` of each mast. */
const MASTS = [
  [-92, 250],
  [0, 316],
  [92, 272],
];

/** A sail that hangs straight down from a yard centered on `x`, `top`. */
function traceSlackSail([x, top, width, height]: Bounds): string {
  const halfWidth = width / 2;
  const bottom = top + height;
  return `M${formatPoint([x - halfWidth, top])}h${width}Q${formatPoint([x + halfWidth - 9, top + height / 2])} ${formatPoint([x + halfWidth, bottom])}Q${formatPoint([x, bottom - 14])} ${formatPoint([x - halfWidth, bottom])}Q${formatPoint([x - halfWidth + 9, top + height / 2])} ${formatPoint([x - halfWidth, top])}Z`;
}

function drawShip(): Layer {
  const sails = MASTS.flatMap(([x, height]): Bounds[] => [
    [x, -height * 0.92, 48, height * 0.18],
    [x, -height * 0.72, 68, height * 0.24],
    [x, -height * 0.46, 84, height * 0.27],
  ]);
  const yards = sails
    .map(([x, top, width]) => traceLine([x - width / 2 - 4, top], [x + width / 2 + 4, top]))
    .join('');
  const folds = sails
    .map(([x, top, width, height]) =>
      traceRepeated(3, (index) =>
        traceLeaf([x + (index - 1) * width * 0.24, top], height * 0.88, 90, 5),
      ),
    )
    .join('');
  const mastsAndBowsprit =
    MASTS.map(([x, height]) => `M${x}-30V${-height}`).join('') + 'M140-38L208-66';
  const stays = 'M206-66L92-270L0-314L-92-248L-160-52M180-56L92-196';
  const jib = 'M138-186Q160-120 192-74Q164-76 146-62Q150-120 138-186Z';
  const limpPennants = MASTS.map(([x, height]) => traceLeaf([x + 1, -height], 26, 78, 9)).join('');
  const hull = 'M-166-56H-116V-42Q20-26 160-46Q146-14 122 0H-138Q-160-20-166-56Z';
  const hullStripe = 'M-150-28Q10-12 142-27';
  return [
    strokePath(stays, '#3F3A55', 1.2),
    strokePath(mastsAndBowsprit, '#4A3038', 5),
    fillPath(
      sails.map(traceSlackSail).join('') + jib,
      createGradient(['#FFFDF2', '#FFE8C9'], [0, 0], [1, 0]),
    ),
    fillPath(folds, '#B58F8A66'),
    strokePath(yards, '#4A3038', 3.4),
    fillPath(limpPennants, '#E5384B'),
    fillPath(hull, createGradient(['#6B3F38', '#261C30'])),
    strokePath(hullStripe, '#F5C771', 7, { dashPattern: [16, 6], lineCap: 'butt' }),
  ];
}

export default function drawDeadCalm(): CardArt {
  const mirrorImage = fadeLayer(
    0.42,
    transformLayer({ x: 238, y: WATERLINE_Y, rotationDeg: 180, isMirrored: true }, drawShip()),
  );
  const island = 'M390 400Q430 372 460 382T520 376V400Z';
  const waterGlints = 'M70 441H410M120 486h90M290 512h110M90 548h120';
  return {
    background: [
      drawSky(
        '#1F6F8F',
        [0.3, '#56ADB0'],
        [0.5, '#E8C9A0'],
        [0.571, '#FBB98A'],
        [0.573, '#FFDDB0'],
        [0.72, '#6FB8B5'],
        '#17506F',
      ),
      drawSun({ x: 52, y: 346, radius: 24, glowColor: '#FFE9C2' }),
      drawGlow({ x: 52, y: 454, radius: 56, color: '#FFFBEB', opacity: 1 }),
      fillPath(island, '#9A96A3'),
      mirrorImage,
      strokePath(waterGlints, '#FFFFFF66', 1.6),
    ],
    subject: transformLayer({ x: 238, y: WATERLINE_Y }, drawShip()),
  };
}
