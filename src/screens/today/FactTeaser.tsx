import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardIllustration } from '@/components/card/CardIllustration';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { TouchableSurface } from '@/components/Surface';
import { getCard } from '@/domain/cards/catalogue';
import { getFact } from '@/domain/facts/factCatalogue';
import { getFactTeaser } from '@/domain/facts/factTeaser';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useFactText } from '@/state/useFactText';
import { usePackStatus } from '@/state/usePack';
import { radii, spacing } from '@/styles/tokens';

/** The first sentence of the fact in today's pack. Without a pack it renders nothing. */
export function FactTeaser(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const factId = usePackStatus().pack?.fact.factId;
  const factText = useFactText(factId);
  if (factId === undefined || factText === null) return null;

  const teaser = getFactTeaser(factText);
  return (
    <TouchableSurface
      label={`${t('today.factOfTheDay')}: ${teaser}`}
      onPress={() => navigation.navigate('Fact')}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <View style={styles.illustration}>
        <CardIllustration artRef={getCard(getFact(factId).cardId).artRef} />
      </View>
      <View style={[styles.texts, !isLargeText && layoutStyles.fill]}>
        <AppText variant="label" color="primary">
          {t('today.factOfTheDay')}
        </AppText>
        <AppText weight="medium" maxFontScale={1.7}>
          {teaser}
        </AppText>
      </View>
      <View style={isLargeText && styles.cornerChevron}>
        <Icon name="chevron-forward" color={colors.textMuted} />
      </View>
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  illustration: { width: 68, height: 68, borderRadius: radii.button, overflow: 'hidden' },
  texts: { gap: 2 },
  cornerChevron: { position: 'absolute', top: 40, right: spacing.lg },
});
