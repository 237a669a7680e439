import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layoutStyles';
import { useDisplay } from '@/hooks/useDisplay';
import { spacing } from '@/styles/tokens';

interface ValueRowProps {
  label: string;
  value: string;
  detail?: string;
}

export function ValueRow({ label, value, detail }: ValueRowProps): ReactElement {
  const { isLargeText } = useDisplay();
  return (
    <View
      accessible
      role="group"
      aria-label={detail ? `${label}: ${value}. ${detail}` : `${label}: ${value}`}
      style={[styles.item, !isLargeText && styles.row]}
    >
      <View style={!isLargeText && layoutStyles.fill}>
        <AppText variant="detail" color="textSecondary" maxFontScale={1.75}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontScale={1.75}>
            {detail}
          </AppText>
        )}
      </View>
      <AppText weight="bold" maxFontScale={1.5}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
