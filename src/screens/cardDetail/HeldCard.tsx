import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  ReduceMotion,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { CardFront } from '@/components/card/CardFront';
import { describeCard } from '@/components/card/describeCard';
import { FlipFace } from '@/components/card/FlipFace';
import { useStageBounds } from '@/components/card/useStageBounds';
import { playHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { OwnedCard } from '@/domain/album/album';
import { getFirstFind } from '@/domain/album/firstFind';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { CARD_HEIGHT_RATIO } from '@/styles/cardStyles';
import { durationsMs, MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

import { CardBack } from './CardBack';
import { FoilReflection } from './FoilReflection';
import { useExpansionStyle, type CardOrigin } from './useExpansionStyle';
import { useTiltGesture } from './useTiltGesture';

/** A narrower back would not fit its text. */
const MIN_CARD_WIDTH = 272;
const MAX_CARD_WIDTH = 460;
const FLIP_DURATION_MS = 520;

/** Returns the card's width and its offset in the scrolling content and in the window. */
function useCardLayout(): { width: number; marginTop: number; windowTop: number } {
  const stage = useStageBounds();
  const maxWidth = Math.min(useContentWidth() - spacing.lg, MAX_CARD_WIDTH);
  const freeHeight = stage.height - MIN_TOUCH_TARGET - spacing.xxxl;
  const width = Math.round(clamp(freeHeight / CARD_HEIGHT_RATIO, MIN_CARD_WIDTH, maxWidth));
  const marginTop = Math.max(spacing.xxl, (freeHeight - width * CARD_HEIGHT_RATIO) / 3);
  return { width, marginTop, windowTop: stage.top + marginTop };
}

function FlipButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <Touchable label={t('card.turnOver')} onPress={onPress} style={styles.flipButton}>
      <Icon name="sync" size={18} color={colors.textSecondary} />
      <AppText variant="detail" weight="medium" color="textSecondary" maxFontScale={1.7}>
        {t('card.turnOver')}
      </AppText>
    </Touchable>
  );
}

interface HeldCardProps {
  card: CardTemplate;
  ownedCard: OwnedCard;
  origin: CardOrigin;
  onFlip(): void;
}

/** A card that tilts under the finger and turns over on a tap or with the button below it. */
export function HeldCard({ card, ownedCard, origin, onFlip }: HeldCardProps): ReactElement {
  const localizer = useLocalizer();
  const { isReducedMotion } = useDisplay();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const { width, marginTop, windowTop } = useCardLayout();
  const expansionStyle = useExpansionStyle(origin, windowTop, width);
  const { gesture: tiltGesture, tilt } = useTiltGesture(width);
  const [flipCount, setFlipCount] = useState(0);
  const isBackShown = flipCount % 2 === 1;
  const flipProgress = useDerivedValue<number>(() =>
    withTiming(isBackShown ? 1 : 0, {
      duration: isReducedMotion ? durationsMs.normal : FLIP_DURATION_MS,
      reduceMotion: ReduceMotion.Never,
    }),
  );
  useAnnouncement(
    flipCount > 0 ? localizer.t(isBackShown ? 'card.backShown' : 'card.frontShown') : null,
  );

  function flipCard(): void {
    playHaptic('light');
    setFlipCount((count) => count + 1);
    onFlip();
  }

  const tapGesture = Gesture.Tap()
    .withTestId('card-tap')
    .maxDistance(8)
    .runOnJS(true)
    .onStart(flipCard);
  const faceProps = { progress: flipProgress, tilt };
  const { tier } = ownedCard;

  return (
    <View style={[styles.container, { marginTop }]}>
      <GestureDetector gesture={Gesture.Race(tiltGesture, tapGesture)} touchAction="pan-y">
        <Animated.View style={expansionStyle}>
          <FlipFace {...faceProps} visibleAt={0} style={isBackShown && styles.avertedFace}>
            <View
              accessible
              role="img"
              aria-label={describeCard(localizer, card, tier)}
              aria-hidden={isBackShown}
            >
              <CardFront card={card} tier={tier} width={width} found={getFirstFind(ownedCard)} />
              {isAfterFirstFrame && <FoilReflection tier={tier} width={width} tilt={tilt} />}
            </View>
          </FlipFace>
          {isAfterFirstFrame && (
            <FlipFace {...faceProps} visibleAt={1} style={!isBackShown && styles.avertedFace}>
              <View aria-hidden={!isBackShown}>
                <CardBack card={card} ownedCard={ownedCard} width={width} canGrow={isBackShown} />
              </View>
            </FlipFace>
          )}
        </Animated.View>
      </GestureDetector>
      <FlipButton onPress={flipCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, zIndex: 1 },
  avertedFace: { position: 'absolute', top: 0 },
  flipButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
