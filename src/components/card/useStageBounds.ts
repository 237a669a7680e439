import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

const TITLE_BAR_HEIGHT = MIN_TOUCH_TARGET + 2 * spacing.sm;
const ONE_BUTTON_FOOTER_HEIGHT = 76;

/**
 * Returns the window area between the title bar and the footer of a `DetailScreen`. It is computed
 * instead of measured, so a card has its final size in the first frame.
 */
export function useStageBounds(): { top: number; height: number } {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const top = insets.top + TITLE_BAR_HEIGHT;
  return { top, height: height - top - ONE_BUTTON_FOOTER_HEIGHT - insets.bottom };
}
