import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useDerivedValue,
  useScrollOffset,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { describeCard } from '@/components/card/describeCard';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Touchable } from '@/components/Touchable';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';
import { spacing } from '@/styles/tokens';

import { AwardCaption } from './AwardCaption';
import { CardStack } from './CardStack';
import { DepartingCard } from './DepartingCard';
import { RarityGlow } from './RarityGlow';
import { SparkleBurst } from './SparkleBurst';
import { easeOut, getProgress } from './timeline';
import { TurningCard } from './TurningCard';
import { usePackLayout } from './usePackLayout';
import { useRevealAnimation, type RevealPhase } from './useRevealAnimation';

interface AwardRevealProps extends PropsWithChildren {
  award: AwardedCard;
  phase: RevealPhase;
  /** The card that was shown before this one. */
  departingAward?: AwardedCard;
  /** The number of face-down cards below this one. */
  stackedCardCount: number;
  onPressCard(): void;
  onFaceUp(): void;
}

/** One card of the pack over its light, with its caption and then `children` below it. */
export function AwardReveal(props: AwardRevealProps): ReactElement {
  const { award, phase, departingAward, stackedCardCount, onPressCard, onFaceUp, children } = props;
  const { card, tier, previousTier } = award;
  const localizer = useLocalizer();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const { cardWidth, cardTop } = usePackLayout();
  const cardSize = { width: cardWidth, height: cardWidth * CARD_HEIGHT_RATIO };

  const animation = useRevealAnimation(award, phase, onFaceUp);
  const { timeline, elapsedMs } = animation;
  const burst = useDerivedValue(() => getProgress(elapsedMs.get(), timeline.burst));
  const isFirstCard = departingAward === undefined;
  const stackSpread = useDerivedValue(() =>
    isFirstCard ? 1 - easeOut(getProgress(elapsedMs.get(), timeline.buildUp)) : 0,
  );

  // The scroll view would clip the light, so the light lies behind it and follows its offset.
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const scrollOffset = useScrollOffset(scrollViewRef);
  const lightStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: cardTop - scrollOffset.get() }],
  }));

  return (
    <>
      <View style={styles.lightAnchor}>
        <Animated.View style={[styles.light, cardSize, lightStyle]}>
          {isAfterFirstFrame && (
            <>
              <RarityGlow rarity={card.rarity} cardWidth={cardWidth} {...animation} />
              <SparkleBurst rarity={card.rarity} cardWidth={cardWidth} progress={burst} />
            </>
          )}
        </Animated.View>
      </View>
      <ScreenScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingTop: cardTop }]}
      >
        <Touchable
          label={
            phase === 'faceUp'
              ? describeCard(localizer, card, tier)
              : localizer.t('pack.reveal.faceDown')
          }
          pressedScale={0.98}
          onPress={onPressCard}
          style={[styles.card, cardSize]}
        >
          <CardStack cardCount={stackedCardCount} width={cardWidth} spread={stackSpread} />
          <TurningCard award={award} width={cardWidth} {...animation} />
          {departingAward && <DepartingCard award={departingAward} width={cardWidth} />}
        </Touchable>
        {phase === 'faceDown' && (
          <AppText weight="medium" align="center" maxFontScale={1.5} style={styles.hint}>
            {localizer.t('card.tapToTurn')}
          </AppText>
        )}
        {phase === 'faceUp' && <AwardCaption award={award} />}
        {children}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  lightAnchor: { zIndex: -1, alignItems: 'center', pointerEvents: 'none' },
  light: { position: 'absolute' },
  content: { gap: spacing.sm, paddingBottom: spacing.xs },
  card: { alignSelf: 'center', marginBottom: spacing.md },
  hint: { marginTop: spacing.md },
});
