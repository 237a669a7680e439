import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { CardCover } from '@/components/card/CardCover';

const ROTATIONS_DEG = [4, -4];

interface StackedCardProps {
  width: number;
  /** 0 aligns the cards and 1 fans them out. */
  spread: DerivedValue<number>;
}

function StackedCard(props: StackedCardProps & { rotationDeg: number }): ReactElement {
  const { width, spread, rotationDeg } = props;
  const fanStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${spread.get() * rotationDeg}deg` }, { scale: 0.98 }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fanStyle]}>
      <CardCover width={width} />
    </Animated.View>
  );
}

/** The `cardCount` face-down cards below the top card of a pack. */
export function CardStack(props: StackedCardProps & { cardCount: number }): ReactElement[] {
  const { cardCount, ...cardProps } = props;
  return ROTATIONS_DEG.slice(0, cardCount).map((rotationDeg) => (
    <StackedCard key={rotationDeg} rotationDeg={rotationDeg} {...cardProps} />
  ));
}
