import type { OwnedCards } from '../album/album';
import type { CardTemplate } from '../cards/cardTemplate';
import { compareRarityDescending, findMatchingCards } from '../cards/catalogue';
import type { SkyEvent } from '../sky/skyEvent';
import { addDays, type IsoDate } from '../time';
import { createEmptySlot, type PackSlot } from './dailyPack';

function isAwardableOn(event: SkyEvent, date: IsoDate): boolean {
  const isNextNight = event.canAwardNextNight && addDays(event.packDate, 1) === date;
  return event.visibleHere && (event.packDate === date || isNextNight);
}

/**
 * Selects the rarest card of the visible events, then one not yet found, then the least recently
 * seen. `events` must cover `date` and the day before it.
 */
export function selectSkySlot(events: SkyEvent[], date: IsoDate, ownedCards: OwnedCards): PackSlot {
  // A card that has not been found sorts before every found card.
  function getLastSeenTime(card: CardTemplate): number {
    const ownedCard = ownedCards[card.id];
    return ownedCard ? Date.parse(ownedCard.lastSeenDate) : 0;
  }

  const [selected] = events
    .filter((event) => isAwardableOn(event, date))
    .flatMap((event) =>
      findMatchingCards('sky', event.measurements).map((card) => ({ event, card })),
    )
    .filter(({ event, card }) => ownedCards[card.id]?.lastEventId !== event.id)
    .sort(
      (first, second) =>
        compareRarityDescending(first.card, second.card) ||
        getLastSeenTime(first.card) - getLastSeenTime(second.card),
    );

  if (!selected) return createEmptySlot('sky');
  return {
    slot: 'sky',
    templateId: selected.card.id,
    triggerMeasurements: selected.event.measurements,
    eventId: selected.event.id,
  };
}
