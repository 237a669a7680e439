import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Surface } from './Surface';

/** A card of rows separated by dividers, under an optional heading. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="heading" maxFontScale={1.6} style={styles.title}>
          {title}
        </AppText>
      )}
      <Surface style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Surface>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    title: { marginTop: spacing.xs },
    card: { paddingVertical: spacing.xs },
    dividedRow: { borderTopWidth: 1, borderColor: colors.divider },
  }),
);
