import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSlot } from '@/components/cardGrid/CardSlot';
import { Silhouette } from '@/components/cardGrid/Silhouette';
import { layoutStyles } from '@/components/layoutStyles';
import { SafetyNotice } from '@/components/SafetyNotice';
import { Sheet } from '@/components/Sheet';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

import { NextOccurrence } from './NextOccurrence';
import { RarityDiamonds } from './RarityDiamonds';

const SILHOUETTE_WIDTH = 120;

interface SilhouetteSheetProps {
  card: CardTemplate;
  onClose(): void;
}

/** Explains how to find a card that is not in the album. */
export function SilhouetteSheet({ card, onClose }: SilhouetteSheetProps): ReactElement {
  const { t, formatContent } = useLocalizer();
  const { isLargeText } = useDisplay();
  return (
    <Sheet
      title={formatContent(card, 'title')}
      subtitle={t(`card.themes.${card.theme}`)}
      onClose={onClose}
    >
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <CardSlot card={card} width={SILHOUETTE_WIDTH}>
          <Silhouette artRef={card.artRef} />
        </CardSlot>
        <View style={[styles.texts, !isLargeText && layoutStyles.fill]}>
          <View style={[styles.row, styles.rarity]}>
            <RarityDiamonds rarity={card.rarity} />
            <AppText weight="bold" maxFontScale={1.5}>
              {t(`card.rarities.${card.rarity}`)}
            </AppText>
          </View>
          <AppText role="heading" variant="label" color="textMuted" maxFontScale={1.6}>
            {t('album.hint.howToFind')}
          </AppText>
          <AppText color="textSecondary" maxFontScale={1.75}>
            {formatContent(card, 'hint')}
          </AppText>
        </View>
      </View>
      {card.trigger.kind === 'sky' && <NextOccurrence card={card} />}
      <SafetyNotice topic={card.safetyTopic} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, marginVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacing.xs },
  rarity: { flexWrap: 'wrap', columnGap: spacing.sm, marginBottom: spacing.md },
});
