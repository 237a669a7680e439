import { memo, useMemo, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import { CARD_HEIGHT, CARD_WIDTH } from '@/art/cards/cardArt';
import { DrawingView } from '@/art/DrawingView';
import { drawCardFace, type FaceLayout } from '@/art/pack/cardFace';
import type { Tier } from '@/domain/album/tier';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { useLocalizer } from '@/hooks/useLocalizer';
import { TIER_STYLES } from '@/styles/cardStyles';

import { ArtText } from './ArtText';
import { allowBreaksAfterHyphens, fitFontSize } from '../fitFontSize';

const LAYOUT: FaceLayout = {
  margin: 42,
  scrimHeight: 280,
  diamondY: 642,
  diamondRadius: 17,
  diamondSpacing: 37,
};

/** A longer title can wrap, and its first line needs a taller scrim. */
const MAX_SHORT_TITLE_LENGTH = 14;
const LONG_TITLE_LAYOUT: FaceLayout = { ...LAYOUT, scrimHeight: 350 };

const TITLE_BOX = { width: CARD_WIDTH - 2 * LAYOUT.margin, lineCount: 2, maxFontSize: 54 } as const;

interface CardThumbnailProps {
  card: CardTemplate;
  tier: Tier;
  width: number;
}

/**
 * A card for grids: one drawing and one text, hidden from screen readers. `describeCard` names the
 * control around it.
 */
export const CardThumbnail = memo(function CardThumbnail(props: CardThumbnailProps): ReactElement {
  const { card, tier, width } = props;
  const { formatContent } = useLocalizer();
  const title = allowBreaksAfterHyphens(formatContent(card, 'title'));
  const layout = title.length > MAX_SHORT_TITLE_LENGTH ? LONG_TITLE_LAYOUT : LAYOUT;
  const face = useMemo(() => drawCardFace(card, tier, layout), [card, tier, layout]);
  const scale = width / CARD_WIDTH;
  const titleStyle: TextStyle = {
    position: 'absolute',
    left: LAYOUT.margin * scale,
    bottom: 82 * scale,
    width: TITLE_BOX.width * scale,
  };
  return (
    <View aria-hidden style={{ width, height: CARD_HEIGHT * scale }}>
      <DrawingView drawing={face} />
      <ArtText
        size={fitFontSize(title, TITLE_BOX) * scale}
        color={TIER_STYLES[tier].titleColor}
        numberOfLines={TITLE_BOX.lineCount}
        style={titleStyle}
      >
        {title}
      </ArtText>
    </View>
  );
});
