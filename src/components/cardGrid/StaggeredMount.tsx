import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { durationsMs } from '@/styles/tokens';

/** In insertion order. */
const pendingMounts = new Set<() => void>();
let frameId = 0;

function runNextMount(): void {
  const [mount] = pendingMounts;
  pendingMounts.delete(mount);
  if (pendingMounts.size > 0) frameId = requestAnimationFrame(runNextMount);
  mount();
}

/** Returns a function that removes `mount` from the queue. */
function enqueueMount(mount: () => void): () => void {
  if (pendingMounts.size === 0) frameId = requestAnimationFrame(runNextMount);
  pendingMounts.add(mount);
  return () => {
    if (pendingMounts.delete(mount) && pendingMounts.size === 0) cancelAnimationFrame(frameId);
  };
}

/**
 * Fills its parent and fades `children` in. All instances share one queue that mounts one of them
 * per frame, because a list mounts a whole viewport of cells in one task when it opens or jumps.
 */
export function StaggeredMount({ children }: PropsWithChildren): ReactElement | null {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => enqueueMount(() => setIsMounted(true)), []);
  if (!isMounted) return null;
  return <Animated.View style={[StyleSheet.absoluteFill, styles.fadeIn]}>{children}</Animated.View>;
}

const styles = css.create({
  fadeIn: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: durationsMs.fast,
  },
});
