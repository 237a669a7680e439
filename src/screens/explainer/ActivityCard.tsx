import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { Surface } from '@/components/Surface';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/styles/tokens';

export function ActivityCard({ text }: { text: string }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <Icon name="flask" size={22} color={colors.secondary} />
        <AppText role="heading" weight="bold" maxFontScale={1.7} style={layoutStyles.fill}>
          {t('explainer.tryIt')}
        </AppText>
      </View>
      <AppText color="textSecondary" maxFontScale={1.7}>
        {text}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
