import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const label = t('onboarding.page', { number: pageIndex + 1, total: pageCount });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.silhouette },
    currentDot: { width: 24, backgroundColor: colors.primary },
  }),
);
