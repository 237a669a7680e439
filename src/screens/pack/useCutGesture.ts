import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/haptics';

import { getCutProgress } from './cutProgress';

const HAPTIC_TICK_COUNT = 12;

/** The cut fractions that open the pack during the drag and at its end. */
const MIN_CUT_WHILE_DRAGGING = 0.96;
const MIN_CUT_ON_RELEASE = 0.75;

const SPRING_BACK = { duration: 350, dampingRatio: 1, overshootClamping: true };

interface CutGestureOptions {
  /** The pack's left edge within the gesture's view. */
  packLeft: number;
  packWidth: number;
  /** Resolves to whether the pack was opened; otherwise the seal closes again. */
  onCut(): Promise<boolean>;
}

interface CutGesture {
  gesture: PanGesture;
  /** See `getCutProgress`. */
  cutProgress: SharedValue<number>;
}

export function useCutGesture({ packLeft, packWidth, onCut }: CutGestureOptions): CutGesture {
  const cutProgress = useSharedValue(0);
  const isComplete = useSharedValue(false);
  // After a failed save, the rest of the same drag must not cut the seal again.
  const isDragConsumed = useSharedValue(false);

  async function openPack(): Promise<void> {
    if (await onCut()) return;
    isComplete.set(false);
    cutProgress.set(withSpring(0, SPRING_BACK));
  }

  function completeCutFrom(minProgress: number): void {
    'worklet';
    if (isDragConsumed.get() || Math.abs(cutProgress.get()) < minProgress) return;
    isDragConsumed.set(true);
    isComplete.set(true);
    scheduleOnRN(openPack);
  }

  const gesture = Gesture.Pan()
    .withTestId('pack-seal')
    .activeOffsetX([-6, 6])
    .failOffsetY([-24, 24])
    .onStart(() => isDragConsumed.set(isComplete.get()))
    .onUpdate(({ x, translationX }) => {
      if (isDragConsumed.get()) return;
      const progress = getCutProgress(x - packLeft, translationX, packWidth);
      const previousTickIndex = Math.trunc(cutProgress.get() * HAPTIC_TICK_COUNT);
      if (Math.trunc(progress * HAPTIC_TICK_COUNT) !== previousTickIndex) {
        scheduleOnRN(playHaptic, 'selection');
      }
      cutProgress.set(progress);
      completeCutFrom(MIN_CUT_WHILE_DRAGGING);
    })
    .onEnd((_, isReleased) => {
      if (isReleased) completeCutFrom(MIN_CUT_ON_RELEASE);
      if (!isComplete.get()) cutProgress.set(withSpring(0, SPRING_BACK));
    });

  return { gesture, cutProgress };
}
