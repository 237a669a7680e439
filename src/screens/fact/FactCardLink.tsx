import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardThumbnail } from '@/components/card/CardThumbnail';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/layoutStyles';
import { Notice } from '@/components/Notice';
import { TouchableSurface } from '@/components/Surface';
import { getCard } from '@/domain/cards/catalogue';
import { useDisplay } from '@/hooks/useDisplay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { useOwnedCards } from '@/state/useAlbum';
import { spacing } from '@/styles/tokens';

interface FactCardLinkProps {
  cardId: string;
  onOpenCard(cardId: string): void;
  onOpenAlbum(): void;
}

export function FactCardLink({ cardId, onOpenCard, onOpenAlbum }: FactCardLinkProps): ReactElement {
  const { t, formatContent } = useLocalizer();
  const { colors } = useTheme();
  const { isLargeText } = useDisplay();
  const ownedCard = useOwnedCards()[cardId];
  if (!ownedCard) {
    return (
      <Notice
        tone="info"
        icon="albums"
        text={t('fact.cardNotFound')}
        action={{ label: t('card.openAlbum'), onPress: onOpenAlbum }}
      />
    );
  }

  const card = getCard(cardId);
  const title = formatContent(card, 'title');
  return (
    <TouchableSurface
      isTinted
      label={t('fact.viewCard', { title })}
      onPress={() => onOpenCard(cardId)}
      style={[styles.link, !isLargeText && styles.row]}
    >
      <CardThumbnail card={card} tier={ownedCard.tier} width={56} />
      <View style={!isLargeText && layoutStyles.fill}>
        <AppText variant="label" color="textMuted">
          {t('fact.inAlbum')}
        </AppText>
        <AppText variant="heading" color="primary" maxFontScale={1.5}>
          {title}
        </AppText>
      </View>
      {!isLargeText && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});
