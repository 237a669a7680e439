import { CARD_HEIGHT, CARD_WIDTH } from '../cards/cardArt';
import {
  createRadialGradient,
  fillPath,
  fillRect,
  strokePath,
  traceCircles,
  traceRect,
  transformLayer,
  type Drawing,
} from '../drawing';
import { drawSparkles, drawStars, traceRays } from '../layers/sky';
import { drawFramedCard } from './cardFace';
import { drawEmblem, EMBLEM_GOLD } from './emblem';

const CENTER_X = CARD_WIDTH / 2;
const CENTER_Y = CARD_HEIGHT / 2;

/** The side that every card shows while it lies face down. */
export function drawCardCover(): Drawing {
  const sky = createRadialGradient(['#1272CE', '#16439E', '#1A1D66'], [0.5, 0.5], 0.68);
  const orbits = traceCircles([
    [CENTER_X, CENTER_Y, 192],
    [CENTER_X, CENTER_Y, 252],
  ]);
  const content = [
    fillRect(0, 0, CARD_WIDTH, CARD_HEIGHT, sky),
    fillPath(
      traceRays([CENTER_X, CENTER_Y], 430, 24),
      createRadialGradient(['#FFFFFF00', '#FFFFFF12', '#FFFFFF00']),
    ),
    drawStars({ seed: 31, count: 120, bounds: [0, 0, CARD_WIDTH, CARD_HEIGHT] }),
    strokePath(orbits, '#BAE6FD33', 1.5),
    strokePath(traceRect(32, 32, CARD_WIDTH - 64, CARD_HEIGHT - 64, 12), '#FDE68A8C', 2),
    transformLayer({ x: CENTER_X, y: CENTER_Y, scale: 1.08 }, drawEmblem()),
    drawSparkles(
      [
        [CENTER_X, CENTER_Y - 252, 24],
        [CENTER_X, CENTER_Y + 252, 24],
        [60, 60, 12],
        [440, 60, 12],
        [60, 640, 12],
        [440, 640, 12],
      ],
      EMBLEM_GOLD,
    ),
  ];
  return drawFramedCard(content, 'base');
}
