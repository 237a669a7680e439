import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { drawGlowDisc } from '@/art/pack/lightEffects';
import { CardOverlay } from '@/components/card/CardOverlay';
import type { Tilt } from '@/components/card/FlipFace';
import { LightBand } from '@/components/card/LightBand';
import { SoftLight } from '@/components/card/SoftLight';
import type { Tier } from '@/domain/album/tier';
import { CARD_HEIGHT_RATIO, TIER_STYLES } from '@/styles/cardStyles';

const GLARE = drawGlowDisc('#FFFFFF');

const SHEEN_OPACITIES: Record<Tier, number> = { base: 0.14, silver: 0.4, gold: 0.5 };

interface FoilReflectionProps {
  tier: Tier;
  width: number;
  tilt: Tilt;
}

/** The glare follows the finger and the sheen moves against it. Both vanish on a level card. */
export function FoilReflection({ tier, width, tilt }: FoilReflectionProps): ReactElement {
  const sheenPosition = useDerivedValue(() => -0.35 * tilt.x.get() - 0.15 * tilt.y.get());
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2.5 * Math.hypot(tilt.x.get(), tilt.y.get())),
  }));
  const glareStyle = useAnimatedStyle(() => ({
    opacity: 0.4,
    transform: [
      { translateX: (tilt.x.get() * width) / 2 },
      { translateY: (tilt.y.get() * width * CARD_HEIGHT_RATIO) / 2 },
    ],
  }));
  return (
    <CardOverlay width={width}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <LightBand
          width={width}
          position={sheenPosition}
          color={TIER_STYLES[tier].titleColor}
          peakOpacity={SHEEN_OPACITIES[tier]}
        />
        <SoftLight drawing={GLARE} size={width * 1.5} style={glareStyle} />
      </Animated.View>
    </CardOverlay>
  );
}
