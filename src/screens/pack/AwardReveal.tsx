import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { describeCard } from '@/components/card/describeCard';
import { layoutStyles } from '@/components/layoutStyles';
import { Touchable } from '@/components/Touchable';
import type { AwardedCard } from '@/domain/pack/awardedCards';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

import { AwardCaption } from './AwardCaption';
import { CardStack } from './CardStack';
import { DepartingCard } from './DepartingCard';
import type { RevealLayout } from './packLayout';
import { RevealLights } from './RevealLights';
import { easeOut, getProgress } from './timeline';
import { TurningCard } from './TurningCard';
import { useRevealAnimation, type RevealPhase } from './useRevealAnimation';

interface AwardRevealProps extends PropsWithChildren {
  award: AwardedCard;
  phase: RevealPhase;
  layout: RevealLayout;
  /** The card that was shown before this one. */
  departingAward?: AwardedCard;
  /** The number of face-down cards below this one. */
  stackedCardCount: number;
  onPressCard(): void;
  onFaceUp(): void;
}

/** One card of the pack over its light, with its caption and then `children` below it. */
export function AwardReveal(props: AwardRevealProps): ReactElement {
  const { award, phase, layout, departingAward, stackedCardCount, onPressCard, onFaceUp } = props;
  const localizer = useLocalizer();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const { cardWidth, cardTop } = layout;
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const animation = useRevealAnimation(award, phase, onFaceUp);
  const { timeline, elapsedMs } = animation;
  const stackSpread = useDerivedValue(
    () => 1 - easeOut(getProgress(elapsedMs.get(), timeline.buildUp)),
  );
  const stackStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, 4 * stackSpread.get()) }));

  return (
    <>
      {isAfterFirstFrame && (
        <RevealLights award={award} layout={layout} scrollOffset={scrollOffset} {...animation} />
      )}
      <Animated.ScrollView
        onScroll={trackScroll}
        style={layoutStyles.fill}
        alwaysBounceVertical={false}
        contentContainerStyle={[layoutStyles.column, styles.content, { paddingTop: cardTop }]}
      >
        <Touchable
          label={
            phase === 'faceUp'
              ? describeCard(localizer, award.card, award.tier)
              : localizer.t('pack.reveal.faceDown')
          }
          pressedScale={0.98}
          onPress={onPressCard}
          style={styles.card}
        >
          {!departingAward && (
            <Animated.View style={[StyleSheet.absoluteFill, stackStyle]}>
              <CardStack cardCount={stackedCardCount} width={cardWidth} spread={stackSpread} />
            </Animated.View>
          )}
          <TurningCard
            award={award}
            width={cardWidth}
            hasFront={isAfterFirstFrame || phase !== 'faceDown'}
            {...animation}
          />
          {departingAward && <DepartingCard award={departingAward} width={cardWidth} />}
        </Touchable>
        {phase === 'faceDown' && (
          <AppText weight="medium" align="center" maxFontScale={1.5} style={styles.hint}>
            {localizer.t('card.tapToTurn')}
          </AppText>
        )}
        {phase === 'faceUp' && <AwardCaption award={award} />}
        {props.children}
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xs },
  card: { alignSelf: 'center', marginBottom: spacing.md },
  hint: { marginTop: spacing.md },
});
