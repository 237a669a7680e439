import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DisplayPreferences } from '@/domain/settings/displayPreferences';
import { MAX_CONTENT_WIDTH, MAX_FONT_SCALE, spacing } from '@/styles/tokens';

const LARGE_TEXT_MIN_FONT_SCALE = 1.3;

export const DisplayContext = createContext<DisplayPreferences>({
  fontScale: 1,
  isStrongContrast: false,
  isReducedMotion: false,
});

interface Display {
  /** The system's font scale, limited to `MAX_FONT_SCALE`. */
  fontScale: number;
  /** Whether rows should be laid out as columns. */
  isLargeText: boolean;
  isReducedMotion: boolean;
}

export function useDisplay(): Display {
  const { fontScale, isReducedMotion } = use(DisplayContext);
  return {
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
    isReducedMotion,
  };
}

/** Returns the width of a screen's content column, without its horizontal padding. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
}
