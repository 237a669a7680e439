import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRarityLevel, type Rarity } from '@/domain/cards/cardTemplate';
import { RARITY_COLORS } from '@/styles/cardStyles';
import { getTheme } from '@/styles/themes';
import { radii, spacing } from '@/styles/tokens';

/** One to five diamonds on the dark surface that `RARITY_COLORS` requires. */
export function RarityDiamonds({ rarity }: { rarity: Rarity }): ReactElement {
  return (
    <View style={styles.pill}>
      {Array.from({ length: getRarityLevel(rarity) }, (_, index) => (
        <View key={index} style={[styles.diamond, { backgroundColor: RARITY_COLORS[rarity] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: getTheme('night', false).colors.inset,
  },
  diamond: { width: 8, height: 8, transform: [{ rotate: '45deg' }] },
});
