import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { NEW_CARD_SYMBOL } from '@/art/symbols/newCardSymbol';
import { radii } from '@/styles/tokens';

export function NewCardBadge({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <DrawingView drawing={NEW_CARD_SYMBOL} width={18} height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: '#F5F3FF',
  },
});
