import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Surface } from '@/components/Surface';
import { spacing } from '@/styles/tokens';

/** A titled card whose `children` extend to its side edges. */
export function ForecastCard({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Surface style={styles.card}>
      <AppText role="heading" weight="bold" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 14 },
  title: { marginBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
