import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingView } from '@/art/DrawingView';
import { NEW_CARD_SYMBOL } from '@/art/symbols/newCardSymbol';
import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

export const NEW_CARD_MARK_SIZE = 18;

export function NewCardMark(): ReactElement {
  const size = NEW_CARD_MARK_SIZE * useDisplay().fontScale;
  return <DrawingView drawing={NEW_CARD_SYMBOL} width={size} height={size} />;
}

export function NewCardLegend(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.legend}>
      <NewCardMark />
      <AppText variant="caption" color="textMuted" style={layoutStyles.fill}>
        {t('today.days.newCardLegend')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
