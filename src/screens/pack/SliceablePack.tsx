import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { PACK_HEIGHT, PACK_WIDTH, SEAL_Y } from '@/art/pack/foilPack';
import { drawGlowDisc } from '@/art/pack/lightEffects';
import { SoftLight } from '@/components/card/SoftLight';
import { playHaptic } from '@/components/haptics';
import { getFilledSlots, type DailyPack } from '@/domain/pack/dailyPack';
import { getCurrentEditionNumber } from '@/domain/season/edition';
import { useContentWidth, useDisplay } from '@/hooks/useDisplay';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import { durationsMs } from '@/styles/tokens';
import { formatEditionName } from '@/translations/editionName';

import { FoilWrapper } from './FoilWrapper';
import type { RevealLayout } from './packLayout';
import { RisingCards } from './RisingCards';
import { getProgress } from './timeline';
import { UNWRAP, UNWRAP_DURATION_MS } from './unwrapTimeline';
import { useCutGesture } from './useCutGesture';
import { useElapsedTime } from './useElapsedTime';

const INNER_GLOW = drawGlowDisc('#38BDF8');

interface SliceablePackProps {
  /** The wrapper comes off when `pack.state` becomes `opened`. */
  pack: DailyPack;
  width: number;
  revealLayout: RevealLayout;
  /** Resolves to whether the pack was opened. */
  onCut(): Promise<boolean>;
  onUnwrapped(): void;
}

export function SliceablePack(props: SliceablePackProps): ReactElement {
  const { pack, width, revealLayout, onCut, onUnwrapped } = props;
  const { t } = useLocalizer();
  const { isReducedMotion } = useDisplay();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const [packTop, setPackTop] = useState(0);
  const packLeft = (useContentWidth() - width) / 2;
  const height = (width * PACK_HEIGHT) / PACK_WIDTH;
  const sealOffset = (width * SEAL_Y) / PACK_WIDTH - height / 2;
  const cardCount = getFilledSlots(pack).length;
  const editionName = formatEditionName(t, getCurrentEditionNumber(pack.date));

  const { gesture, cutProgress: draggedCut } = useCutGesture({ packLeft, packWidth: width, onCut });
  const durationMs = isReducedMotion ? durationsMs.normal : UNWRAP_DURATION_MS;
  const elapsedMs = useElapsedTime({
    durationMs,
    isStarted: pack.state === 'opened',
    cues: [
      { atMs: UNWRAP.stripFall[0], run: () => playHaptic('medium') },
      { atMs: durationMs, run: onUnwrapped },
    ],
  });
  const unwrapMs = useDerivedValue(() => (isReducedMotion ? 0 : elapsedMs.get()));
  const cutProgress = useDerivedValue(() => {
    const cut = draggedCut.get();
    return cut + ((cut < 0 ? -1 : 1) - cut) * getProgress(unwrapMs.get(), UNWRAP.cut);
  });

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isReducedMotion ? 1 - elapsedMs.get() / durationMs : 1,
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(cutProgress.get()) * (1 - getProgress(unwrapMs.get(), UNWRAP.wrapperFall)),
    transform: [{ translateY: sealOffset }, { scaleY: 0.55 }],
  }));

  return (
    <View style={styles.area} onLayout={(event) => setPackTop(event.nativeEvent.layout.y)}>
      <Animated.View
        accessible
        role="img"
        aria-label={t('pack.sealed.description', { count: cardCount, editionName })}
        style={[{ width, height }, fadeStyle]}
      >
        {isAfterFirstFrame && (
          <>
            <SoftLight drawing={INNER_GLOW} size={width * 1.6} style={glowStyle} />
            <RisingCards
              cardCount={cardCount}
              packWidth={width}
              packTop={packTop}
              revealLayout={revealLayout}
              unwrapMs={unwrapMs}
            />
          </>
        )}
        <FoilWrapper
          width={width}
          editionName={editionName}
          cutProgress={cutProgress}
          unwrapMs={unwrapMs}
        />
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.swipeTarget} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', marginTop: 'auto', zIndex: 1 },
  swipeTarget: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
});
