import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { TouchableSurface } from '@/components/Surface';
import { getFactTeaser } from '@/domain/facts/factTeaser';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useFactText } from '@/state/useFactText';
import { spacing } from '@/styles/tokens';

function FactRow({ factId }: { factId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const text = useFactText(factId);
  if (text === null) return null;
  const teaser = getFactTeaser(text);
  return (
    <TouchableSurface
      label={teaser}
      onPress={() => navigation.navigate('Fact', { factId })}
      style={styles.row}
    >
      <AppText maxFontScale={1.6} style={layoutStyles.fill}>
        {teaser}
      </AppText>
      {!isLargeText && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </TouchableSurface>
  );
}

export function CollectedFacts({ factIds }: { factIds: string[] }): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <AppText role="heading" variant="heading" maxFontScale={1.6}>
        {t('card.collectedFacts')}
      </AppText>
      {factIds.map((factId) => (
        <FactRow key={factId} factId={factId} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
