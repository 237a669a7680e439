import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

import { StepBadge } from './StepBadge';

export function StepList({ steps }: { steps: string[] }): ReactElement {
  const { t } = useLocalizer();
  const { isLargeText } = useDisplay();
  return (
    <View style={styles.list}>
      {steps.map((text, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={t('explainer.step', { number: index + 1, text })}
          style={isLargeText ? styles.column : styles.row}
        >
          <StepBadge stepNumber={index + 1} size={isLargeText ? 40 : 28} />
          <AppText maxFontScale={1.8} style={!isLargeText && styles.rowText}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.xs },
  // Centers the first line on the badge.
  rowText: { flex: 1, paddingTop: 3 },
});
