import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Nimbo } from '@/art/mascot/Nimbo';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { Surface } from '@/components/Surface';
import type { Advice } from '@/domain/weather/advice';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

export function NimboTip({ advice }: { advice: Advice }): ReactElement {
  const { t } = useLocalizer();
  const { isLargeText } = useDisplay();
  const message = t(advice.messageKey);
  return (
    <Surface
      accessible
      isTinted
      role="group"
      aria-label={`${t('mascot.says')}: ${message}`}
      style={!isLargeText && styles.row}
    >
      <Nimbo size={78} outfit={advice.outfit} expression={advice.expression} />
      <View style={[styles.texts, !isLargeText && layoutStyles.fill]}>
        <AppText variant="label" color="primary">
          {t('mascot.says')}
        </AppText>
        <AppText weight="medium">{message}</AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xs,
  },
  texts: { gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
