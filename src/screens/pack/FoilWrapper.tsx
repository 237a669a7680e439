import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { DrawingView } from '@/art/DrawingView';
import { drawFoilPack, PACK_HEIGHT, PACK_WIDTH, SEAL_Y } from '@/art/pack/foilPack';
import { LightBand } from '@/components/card/LightBand';
import { PackLettering } from '@/components/pack/PackLettering';
import { useLoopProgress } from '@/hooks/useLoopProgress';

import { CutLine } from './CutLine';
import { getProgress } from './timeline';
import { UNWRAP } from './unwrapTimeline';

/** The strip overlaps the body, so no seam appears at a fractional pixel. */
const STRIP = drawFoilPack(0, SEAL_Y + 2);
const BODY = drawFoilPack(SEAL_Y, PACK_HEIGHT);

const MAX_PEEL_DEG = 4;
const SHEEN_PERIOD_MS = 5600;

interface WrapperPartProps {
  width: number;
  /** See `getCutProgress`. */
  cutProgress: DerivedValue<number>;
  unwrapMs: DerivedValue<number>;
}

/** Peels up around the tip of the cut, then falls away in the direction of the cut. */
function Strip({ width, cutProgress, unwrapMs }: WrapperPartProps): ReactElement {
  // The native `Svg` truncates `height` to an integer, which would remove the overlap.
  const height = Math.ceil((width * STRIP.height) / PACK_WIDTH);
  const stripStyle = useAnimatedStyle(() => {
    const cut = cutProgress.get();
    const fall = getProgress(unwrapMs.get(), UNWRAP.stripFall);
    const pivotX = (cut - Math.sign(cut) / 2) * width;
    return {
      opacity: 1 - fall ** 4,
      transform: [
        { translateX: cut * fall * width * 1.1 },
        { translateY: (1.7 * fall - 0.9) * fall * width },
        { rotate: `${cut * fall * fall * 80}deg` },
        { translateX: pivotX },
        { translateY: height / 2 },
        { rotate: `${cut * MAX_PEEL_DEG}deg` },
        { translateX: -pivotX },
        { translateY: -height / 2 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.part, stripStyle]}>
      <DrawingView drawing={STRIP} width={width} height={height} />
    </Animated.View>
  );
}

interface FoilWrapperProps extends WrapperPartProps {
  editionName: string;
}

function Body({ width, unwrapMs, editionName }: FoilWrapperProps): ReactElement {
  const scale = width / PACK_WIDTH;
  const bodyStyle = useAnimatedStyle(() => {
    const fall = getProgress(unwrapMs.get(), UNWRAP.wrapperFall);
    return { opacity: 1 - fall ** 1.5, transform: [{ translateY: fall * fall * width * 1.9 }] };
  });
  return (
    <Animated.View style={[styles.part, { top: SEAL_Y * scale }, bodyStyle]}>
      <DrawingView drawing={BODY} width={width} height={BODY.height * scale} />
      <PackLettering width={width} editionName={editionName} />
    </Animated.View>
  );
}

/** The wrapper of the pack in two parts that separate along the seal. It fills its parent. */
export function FoilWrapper(props: FoilWrapperProps): ReactElement {
  const { width, cutProgress, unwrapMs } = props;
  const sheenLoop = useLoopProgress(SHEEN_PERIOD_MS);
  const sheenPosition = useDerivedValue(() => Math.min(1, sheenLoop.get() * 5 - 1));
  const lightsStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 10 * getProgress(unwrapMs.get(), UNWRAP.stripFall)),
  }));
  return (
    <>
      <Body {...props} />
      <Strip {...props} />
      <Animated.View style={[StyleSheet.absoluteFill, lightsStyle]}>
        <View style={styles.sheen}>
          <LightBand width={width} position={sheenPosition} color="#FFFFFF" peakOpacity={0.16} />
        </View>
        <CutLine width={width} top={(width * SEAL_Y) / PACK_WIDTH} cutProgress={cutProgress} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
  sheen: {
    position: 'absolute',
    top: '2%',
    bottom: '2%',
    left: '1.5%',
    right: '1.5%',
    overflow: 'hidden',
  },
});
