import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CardCover } from '@/components/card/CardCover';
import { CardIllustration } from '@/components/card/CardIllustration';
import { PackThumbnail } from '@/components/pack/PackThumbnail';
import type { Award } from '@/domain/album/album';
import { findCard } from '@/domain/cards/catalogue';
import type { PackStatus } from '@/domain/pack/packStatus';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLoopProgress } from '@/hooks/useLoopProgress';
import { CARD_HEIGHT_RATIO, TIER_STYLES } from '@/styles/cardStyles';

const PACK_WIDTH = 42;
const PACK_TILT_DEG = -8;
const FLOAT_PERIOD_MS = 3600;
const CARD_WIDTH = 34;
const FAN_STEP_X = 13;
const FAN_STEP_DEG = 12;

function FloatingPack(): ReactElement {
  const progress = useLoopProgress(FLOAT_PERIOD_MS);
  const floatStyle = useAnimatedStyle(() => {
    const wave = Math.sin(2 * Math.PI * progress.get());
    return {
      transform: [{ translateY: -1.5 * wave }, { rotate: `${PACK_TILT_DEG + 3 * wave}deg` }],
    };
  });
  return (
    <Animated.View style={floatStyle}>
      <PackThumbnail width={PACK_WIDTH} />
    </Animated.View>
  );
}

function CardFan({ awards }: { awards: Award[] }): ReactElement[] {
  const isAfterFirstFrame = useIsAfterFirstFrame();
  return awards.map(({ slot, templateId, isRevealed }, index) => {
    const offset = index - (awards.length - 1) / 2;
    const transform = [
      { translateX: offset * FAN_STEP_X },
      { rotate: `${offset * FAN_STEP_DEG}deg` },
    ];
    const card = isRevealed ? findCard(templateId) : undefined;
    return (
      <View key={slot} style={[styles.card, { transform }]}>
        {card ? (
          isAfterFirstFrame && <CardIllustration artRef={card.artRef} />
        ) : (
          <CardCover width={CARD_WIDTH} />
        )}
      </View>
    );
  });
}

/** The sealed pack, or its cards once it is open. */
export function PackPicture({ status }: { status: PackStatus }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      {status.kind === 'ready' && <FloatingPack />}
      {status.kind === 'opened' && <CardFan awards={status.pack.awards} />}
      {!status.pack && (
        <View style={styles.unavailablePack}>
          <PackThumbnail width={PACK_WIDTH} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 68, height: 64, alignItems: 'center', justifyContent: 'center' },
  unavailablePack: { opacity: 0.65, transform: [{ rotate: `${PACK_TILT_DEG}deg` }] },
  card: {
    position: 'absolute',
    width: CARD_WIDTH + 2,
    height: CARD_WIDTH * CARD_HEIGHT_RATIO + 2,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: TIER_STYLES.silver.accentColor,
    backgroundColor: TIER_STYLES.base.frameColors[1],
    overflow: 'hidden',
  },
});
