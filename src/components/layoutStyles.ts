import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/styles/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The padded content column of a screen, centered on a tablet. See `useContentWidth`. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
