import { clamp } from 'react-native-reanimated';

import { PACK_HEIGHT, PACK_WIDTH } from '@/art/pack/foilPack';
import { useStageBounds } from '@/components/card/useStageBounds';
import { useContentWidth } from '@/hooks/useDisplay';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';
import { spacing } from '@/styles/tokens';

/** The usual height of the caption below a revealed card. */
const CAPTION_HEIGHT = 160;
const TRAY_HEIGHT = 90;

/** Below this stage height the tray would make the card too small. */
const MIN_HEIGHT_WITH_TRAY = 560;

/** The usual height of the lines above and below the sealed pack. */
const SEALED_TEXT_HEIGHT = 140;

const MIN_WIDTH = 160;
const MAX_WIDTH = 400;

interface PackLayout {
  packWidth: number;
  cardWidth: number;
  /** The offset of a revealed card from the top of the scrolling content. */
  cardTop: number;
  hasRoomForTray: boolean;
}

/** `noticeHeight` is the space that a notice below the sealed pack needs. */
export function usePackLayout(noticeHeight = 0): PackLayout {
  const { height } = useStageBounds();
  const maxWidth = Math.min(useContentWidth() * 0.76, MAX_WIDTH);
  const fitWidth = (width: number): number => Math.round(clamp(width, MIN_WIDTH, maxWidth));
  const hasRoomForTray = height >= MIN_HEIGHT_WITH_TRAY;
  const cardAreaHeight = height - CAPTION_HEIGHT - (hasRoomForTray ? TRAY_HEIGHT : 0);
  const cardWidth = fitWidth((cardAreaHeight - spacing.lg) / CARD_HEIGHT_RATIO);
  const freeHeight = cardAreaHeight - cardWidth * CARD_HEIGHT_RATIO;
  return {
    packWidth: fitWidth(((height - SEALED_TEXT_HEIGHT - noticeHeight) * PACK_WIDTH) / PACK_HEIGHT),
    cardWidth,
    cardTop: Math.max(spacing.lg, freeHeight / 2),
    hasRoomForTray,
  };
}
