import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CardThumbnail } from '@/components/card/CardThumbnail';
import { describeCard } from '@/components/card/describeCard';
import { LinkSurface } from '@/components/LinkSurface';
import { Notice } from '@/components/Notice';
import type { Tier } from '@/domain/album/tier';
import { getCard } from '@/domain/cards/catalogue';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOwnedCards } from '@/state/useAlbum';
import { useNewCardDates, useNextPackDate } from '@/state/useNewCardDates';
import { useToday } from '@/state/useNow';
import { useUpcomingSkyEvents } from '@/state/useSkyEvents';
import type { MessageKey } from '@/translations/translate';

const THUMBNAIL_WIDTH = 72;

function PackNotice({ event }: { event: SkyEvent }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const nextPackDate = useNextPackDate();
  const upcomingEvents = useUpcomingSkyEvents();
  const newCardDate = useNewCardDates(upcomingEvents).get(event.id);
  const packDate = newCardDate ?? event.packDate;

  function selectMessageKey(): MessageKey {
    if (!event.visibleHere) return 'sky.detail.card.notVisible';
    if (packDate < nextPackDate) return 'sky.detail.card.nextTime';
    if (!newCardDate) return 'sky.detail.card.possibleDate';
    return packDate === today ? 'sky.detail.card.packToday' : 'sky.detail.card.packDate';
  }

  const date = formatDate(packDate, 'dayMonth');
  return <Notice icon="albums" text={t(selectMessageKey(), { date })} />;
}

function FoundCard({ event, tier }: { event: SkyEvent; tier: Tier }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatContent, formatDate } = localizer;
  const navigation = useNavigation();
  const nextPackDate = useNextPackDate();
  const card = getCard(event.cardTemplateId);
  const label = `${t('sky.detail.card.found')}: ${describeCard(localizer, card, tier)}`;
  const packText =
    event.visibleHere &&
    event.packDate >= nextPackDate &&
    t('sky.detail.card.repeatDate', { date: formatDate(event.packDate, 'dayMonth') });

  return (
    <LinkSurface
      label={packText ? `${label}. ${packText}` : label}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
      thumbnail={<CardThumbnail card={card} tier={tier} width={THUMBNAIL_WIDTH} />}
    >
      <AppText variant="label" color="primary">
        {t('sky.detail.card.found')}
      </AppText>
      <AppText weight="bold" maxFontScale={1.75}>
        {formatContent(card, 'title')}
      </AppText>
      {packText !== false && (
        <AppText variant="detail" color="textMuted">
          {packText}
        </AppText>
      )}
    </LinkSurface>
  );
}

/** The event's card if it is in the album, and otherwise the pack that brings it. */
export function RelatedCard({ event }: { event: SkyEvent }): ReactElement {
  const ownedCard = useOwnedCards()[event.cardTemplateId];
  return ownedCard ? (
    <FoundCard event={event} tier={ownedCard.tier} />
  ) : (
    <PackNotice event={event} />
  );
}
