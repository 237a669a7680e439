import type { Tier } from '@/domain/album/tier';
import { getRarityLevel, type CardTemplate, type Rarity } from '@/domain/cards/cardTemplate';
import {
  CARD_FRAME_RATIO,
  CARD_RADIUS_RATIO,
  RARITY_COLORS,
  TIER_STYLES,
} from '@/styles/cardStyles';

import { CARD_HEIGHT, CARD_WIDTH } from '../cards/cardArt';
import {
  clipLayer,
  createAbsoluteGradient,
  createGradient,
  fillPath,
  fillRect,
  setAlpha,
  strokePath,
  tracePolygon,
  traceRect,
  traceRepeated,
  type Drawing,
  type Layer,
} from '../drawing';
import { getIllustration } from './illustrationCache';

const FRAME_WIDTH = Math.round(CARD_WIDTH * CARD_FRAME_RATIO);
const CORNER_RADIUS = Math.round(CARD_WIDTH * CARD_RADIUS_RATIO);

/** Positions and sizes in view box units. */
export interface FaceLayout {
  /** The horizontal margin of the title and the diamonds. */
  margin: number;
  scrimHeight: number;
  diamondY: number;
  diamondRadius: number;
  diamondSpacing: number;
}

function traceInsetOutline(inset: number): string {
  const radius = CORNER_RADIUS - inset;
  return traceRect(inset, inset, CARD_WIDTH - 2 * inset, CARD_HEIGHT - 2 * inset, radius);
}

export function drawFrame(tier: Tier): Layer {
  const { frameColors, accentColor } = TIER_STYLES[tier];
  const metal = createAbsoluteGradient(frameColors, [0, 0], [600, 600]);
  return [
    fillPath(traceInsetOutline(0) + traceInsetOutline(FRAME_WIDTH), metal, { fillRule: 'evenodd' }),
    strokePath(traceInsetOutline(FRAME_WIDTH), '#02061766', 2),
    tier === 'base'
      ? strokePath(traceInsetOutline(1), '#FFFFFF24', 2)
      : strokePath(traceInsetOutline(FRAME_WIDTH + 10), setAlpha(accentColor, 0.7), 2),
  ];
}

/** Returns a card that shows `content` inside the frame of `tier`. */
export function drawFramedCard(content: Layer, tier: Tier): Drawing {
  // The clip edge lies under the frame, which hides its aliasing on Android.
  const layers = [clipLayer(traceInsetOutline(FRAME_WIDTH / 2), content), drawFrame(tier)];
  return { width: CARD_WIDTH, height: CARD_HEIGHT, layers };
}

/** Darkens the illustration behind the title, so the text holds its contrast on any card. */
function drawScrim(height: number): Layer {
  const gradient = createGradient([
    [0, '#0B102000'],
    [0.22, '#0B102052'],
    [0.5, '#0B1020CC'],
    [1, '#0B1020F5'],
  ]);
  return fillRect(0, CARD_HEIGHT - height, CARD_WIDTH, height, gradient);
}

function drawFoilSheen(): Layer {
  const gradient = createAbsoluteGradient(
    ['#FFFFFF00', '#FFFFFF2B', '#FFFFFF05', '#FFFFFF1A', '#FFFFFF00'],
    [175, 165],
    [345, 250],
  );
  return fillRect(0, 0, CARD_WIDTH, CARD_HEIGHT, gradient);
}

function drawDiamonds(rarity: Rarity, layout: FaceLayout): Layer {
  const { margin, diamondY: y, diamondRadius: radius, diamondSpacing } = layout;
  const diamonds = traceRepeated(getRarityLevel(rarity), (index) => {
    const x = margin + radius + index * diamondSpacing;
    return tracePolygon([x - radius, y], [x, y - radius], [x + radius, y], [x, y + radius]);
  });
  return fillPath(diamonds, RARITY_COLORS[rarity]);
}

/** Returns everything on the front of `card` except its text, as one drawing. */
export function drawCardFace(card: CardTemplate, tier: Tier, layout: FaceLayout): Drawing {
  const content = [
    getIllustration(card.artRef).layers,
    tier === 'base' ? [] : drawFoilSheen(),
    drawScrim(layout.scrimHeight),
    drawDiamonds(card.rarity, layout),
  ];
  return drawFramedCard(content, tier);
}
