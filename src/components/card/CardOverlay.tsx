import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS_RATIO } from '@/styles/cardStyles';

/** Covers a card of `width` and clips `children` to its outline. */
export function CardOverlay({
  width,
  children,
}: PropsWithChildren<{ width: number }>): ReactElement {
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: width * CARD_RADIUS_RATIO }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
