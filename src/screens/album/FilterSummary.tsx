import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/tokens';

interface FilterSummaryProps {
  cardCount: number;
  onClear(): void;
}

export function FilterSummary({ cardCount, onClear }: FilterSummaryProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <AppText variant="detail" color="textMuted" maxFontScale={1.5}>
        {t('album.cardCount', { count: cardCount })}
      </AppText>
      <Touchable label={t('album.filters.clear')} onPress={onClear} style={styles.button}>
        <Icon name="close-circle" size={18} color={colors.primary} />
        <AppText variant="detail" weight="bold" color="primary" maxFontScale={1.5}>
          {t('album.filters.clear')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    borderBottomWidth: 1,
  },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
