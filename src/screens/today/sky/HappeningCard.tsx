import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Surface } from '@/components/Surface';
import { selectHappening } from '@/domain/world/happenings';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/state/useNow';
import { spacing } from '@/styles/tokens';

export function HappeningCard(): ReactElement {
  const { t, formatContent } = useLocalizer();
  const { colors } = useTheme();
  const title = t('world.usuallyNow');
  const text = formatContent(selectHappening(useToday()), 'text');
  return (
    <Surface isTinted accessible role="group" aria-label={`${title}: ${text}`} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="leaf" size={14} color={colors.secondary} />
        <AppText variant="label" color="success" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText weight="medium" maxFontScale={1.6}>
        {text}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
