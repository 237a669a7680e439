import { useContentWidth, useDisplay } from '@/hooks/useDisplay';

/** The content width of a 360 pt screen. */
const MIN_REGULAR_WIDTH = 328;

/** Returns whether the content column is too narrow, for the size of its text, for regular rows. */
export function useIsNarrow(): boolean {
  return useContentWidth() / useDisplay().fontScale < MIN_REGULAR_WIDTH;
}
