import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setAlpha } from '@/art/drawing';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { CARD_HEIGHT_RATIO, CARD_RADIUS_RATIO } from '@/styles/cardStyles';

import { ArtText } from '../card/ArtText';
import { formatCardNumber } from '../card/describeCard';
import { allowBreaksAfterHyphens, fitFontSize } from '../fitFontSize';

/** Fractions of the slot's width. */
const FONT_SIZE_RATIO = 0.108;
const PADDING_RATIO = 0.075;

const BORDER_WIDTH = 1;

interface CardSlotProps extends PropsWithChildren {
  card: CardTemplate;
  width: number;
  isTitleVisible?: boolean;
}

/** The numbered slot of a card that is missing, with `children` as its picture. */
export function CardSlot({ card, width, isTitleVisible, children }: CardSlotProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const title = allowBreaksAfterHyphens(useLocalizer().formatContent(card, 'title'));
  const padding = width * PADDING_RATIO;
  const maxFontSize = width * FONT_SIZE_RATIO;
  const titleWidth = width - 2 * (padding + BORDER_WIDTH);
  const size = {
    width,
    height: width * CARD_HEIGHT_RATIO,
    borderRadius: width * CARD_RADIUS_RATIO,
  };
  return (
    <View aria-hidden style={[styles.slot, size]}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <LinearGradient
        colors={[setAlpha(colors.inset, 0), colors.inset]}
        style={{ height: 2 * padding }}
      />
      <View style={[styles.caption, { paddingHorizontal: padding, paddingBottom: padding }]}>
        {isTitleVisible && (
          <ArtText
            size={fitFontSize(title, { width: titleWidth, lineCount: 2, maxFontSize })}
            color={colors.textSecondary}
            numberOfLines={2}
          >
            {title}
          </ArtText>
        )}
        <ArtText size={maxFontSize} color={colors.textMuted}>
          {formatCardNumber(card)}
        </ArtText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    slot: {
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderWidth: BORDER_WIDTH,
      borderColor: colors.divider,
      backgroundColor: colors.inset,
    },
    // The overlap prevents a seam below the gradient at a fractional position.
    caption: { marginTop: -1, backgroundColor: colors.inset },
  }),
);
