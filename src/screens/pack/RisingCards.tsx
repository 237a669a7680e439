import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { CardCover } from '@/components/card/CardCover';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';

import { CardStack } from './CardStack';
import type { RevealLayout } from './packLayout';
import { easeInOut, easeOut, getProgress } from './timeline';
import { UNWRAP } from './unwrapTimeline';

interface RisingCardsProps {
  cardCount: number;
  packWidth: number;
  /** The offset of the pack from the top of the scrolling content. */
  packTop: number;
  revealLayout: RevealLayout;
  unwrapMs: DerivedValue<number>;
}

/** The cards inside the pack. They rise out of it and settle where the reveal draws them. */
export function RisingCards(props: RisingCardsProps): ReactElement {
  const { cardCount, packWidth, packTop, revealLayout, unwrapMs } = props;
  const { cardWidth, cardTop } = revealLayout;
  const cardHeight = cardWidth * CARD_HEIGHT_RATIO;
  const settle = useDerivedValue(() => easeInOut(getProgress(unwrapMs.get(), UNWRAP.cardsSettle)));

  const cardsStyle = useAnimatedStyle(() => {
    const rise = easeOut(getProgress(unwrapMs.get(), UNWRAP.cardsRise));
    const centerY = packWidth * interpolate(rise, [0, 1], [0.85, 0.42]);
    return {
      opacity: rise > 0 ? 1 : 0,
      transform: [
        {
          translateY: interpolate(
            settle.get(),
            [0, 1],
            [centerY - cardHeight / 2, cardTop - packTop],
          ),
        },
        { scale: interpolate(settle.get(), [0, 1], [(0.86 * packWidth) / cardWidth, 1]) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.cards, { left: (packWidth - cardWidth) / 2 }, cardsStyle]}>
      <CardStack cardCount={cardCount - 1} width={cardWidth} spread={settle} />
      <View>
        <CardCover width={cardWidth} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { position: 'absolute', top: 0 },
});
