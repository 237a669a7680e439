import { useContentWidth, useDisplay } from '@/hooks/useDisplay';

/** The content width of a 360 pt screen. */
const MIN_REGULAR_WIDTH = 328;

/** Returns whether the content column is narrower than `minWidth` times the font scale. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH): boolean {
  return useContentWidth() / useDisplay().fontScale < minWidth;
}
