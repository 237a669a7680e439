import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CardThumbnail } from '@/components/card/CardThumbnail';
import { LinkSurface } from '@/components/LinkSurface';
import { Notice } from '@/components/Notice';
import { getCard } from '@/domain/cards/catalogue';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOwnedCards } from '@/state/useAlbum';

interface FactCardLinkProps {
  cardId: string;
  onOpenCard(cardId: string): void;
  onOpenAlbum(): void;
}

export function FactCardLink({ cardId, onOpenCard, onOpenAlbum }: FactCardLinkProps): ReactElement {
  const { t, formatContent } = useLocalizer();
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
    <LinkSurface
      isTinted
      label={t('fact.viewCard', { title })}
      thumbnail={<CardThumbnail card={card} tier={ownedCard.tier} width={56} />}
      onPress={() => onOpenCard(cardId)}
    >
      <AppText variant="label" color="textMuted">
        {t('fact.inAlbum')}
      </AppText>
      <AppText variant="heading" color="primary" maxFontScale={1.5}>
        {title}
      </AppText>
    </LinkSurface>
  );
}
