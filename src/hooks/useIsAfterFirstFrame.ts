import { startTransition, useEffect, useState } from 'react';

/** Returns `false` until the caller's first frame is drawn; the next render is interruptible. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsAfterFirstFrame(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
}
