import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardIllustration } from '@/components/card/CardIllustration';
import { LinkSurface } from '@/components/LinkSurface';
import { getCard } from '@/domain/cards/catalogue';
import { getFact } from '@/domain/facts/factCatalogue';
import { getFactTeaser } from '@/domain/facts/factTeaser';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useFactText } from '@/state/useFactText';
import { usePackStatus } from '@/state/usePack';
import { radii } from '@/styles/tokens';

/** The first sentence of the fact in today's pack. Without a pack it renders nothing. */
export function FactTeaser(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const factId = usePackStatus().pack?.fact.factId;
  const factText = useFactText(factId);
  if (factId === undefined || factText === null) return null;

  const teaser = getFactTeaser(factText);
  return (
    <LinkSurface
      label={`${t('today.factOfTheDay')}: ${teaser}`}
      thumbnail={
        <View style={styles.illustration}>
          <CardIllustration artRef={getCard(getFact(factId).cardId).artRef} />
        </View>
      }
      onPress={() => navigation.navigate('Fact')}
    >
      <AppText variant="label" color="primary">
        {t('today.factOfTheDay')}
      </AppText>
      <AppText weight="medium" maxFontScale={1.7}>
        {teaser}
      </AppText>
    </LinkSurface>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 64, height: 64, borderRadius: radii.button, overflow: 'hidden' },
});
