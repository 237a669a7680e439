import { PACK_HEIGHT, PACK_WIDTH } from '@/art/pack/foilPack';
import { clamp } from '@/domain/numeric';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { findAwardSafetyTopic } from '@/domain/pack/awardSafetyTopic';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';
import { spacing } from '@/styles/tokens';

/** The parts of `AwardCaption` with their gaps. `text` is the headline and a two-line reason. */
const CAPTION_HEIGHTS = { text: 104, factLink: 40, pill: 30, safetyNotice: 80 };
const MIN_CAPTION_HEIGHT = 160;
const MAX_CAPTION_FONT_SCALE = 1.6;
const TRAY_HEIGHT = 90;

/** The tray is omitted if it would leave less than this height for the card. */
const MIN_CARD_AREA_HEIGHT = 300;

/** The usual height of the lines above and below the sealed pack. */
const SEALED_TEXT_HEIGHT = 140;
const SEALED_NOTICE_HEIGHT = 120;

const MIN_WIDTH = 160;
const MAX_WIDTH = 400;
const MAX_WIDTH_RATIO = 0.76;

/** The area between the title bar and the footer. */
export interface PackViewport {
  width: number;
  height: number;
  fontScale: number;
}

export interface RevealLayout {
  cardWidth: number;
  /** The offset of a revealed card from the top of the scrolling content. */
  cardTop: number;
  hasTray: boolean;
}

function clampWidth(width: number, viewport: PackViewport): number {
  const maxWidth = Math.min(viewport.width * MAX_WIDTH_RATIO, MAX_WIDTH);
  return Math.round(clamp(width, MIN_WIDTH, maxWidth));
}

function estimateCaptionHeight(award: AwardedCard): number {
  const { text, factLink, pill, safetyNotice } = CAPTION_HEIGHTS;
  const pillCount = award.improvedRecordIds.length + (award.previousTier ? 1 : 0);
  return (
    text +
    pillCount * pill +
    (award.factId === undefined ? 0 : factLink) +
    (findAwardSafetyTopic(award) ? safetyNotice : 0)
  );
}

export function getSealedPackWidth(viewport: PackViewport, hasNotice: boolean): number {
  const height = viewport.height - SEALED_TEXT_HEIGHT - (hasNotice ? SEALED_NOTICE_HEIGHT : 0);
  return clampWidth((height * PACK_WIDTH) / PACK_HEIGHT, viewport);
}

/** Reserves the height of the tallest caption in `awards`, so all cards of a pack have one size. */
export function getRevealLayout(viewport: PackViewport, awards: AwardedCard[]): RevealLayout {
  const captionHeight =
    Math.max(MIN_CAPTION_HEIGHT, ...awards.map(estimateCaptionHeight)) *
    Math.min(viewport.fontScale, MAX_CAPTION_FONT_SCALE);
  const freeHeight = viewport.height - captionHeight;
  const hasTray = awards.length > 1 && freeHeight - TRAY_HEIGHT >= MIN_CARD_AREA_HEIGHT;
  const cardAreaHeight = freeHeight - (hasTray ? TRAY_HEIGHT : 0);
  const cardWidth = clampWidth((cardAreaHeight - spacing.lg) / CARD_HEIGHT_RATIO, viewport);
  const cardTop = Math.max(spacing.lg, (cardAreaHeight - cardWidth * CARD_HEIGHT_RATIO) / 2);
  return { cardWidth, cardTop, hasTray };
}
