import type { OwnedCards } from '../album/album';
import { recordSighting } from '../album/recordSighting';
import { selectSkySlot } from '../pack/selectSkySlot';
import type { SkyEvent } from '../sky/skyEvent';
import { addDays, type IsoDate } from '../time';
import { LISTED_DAY_COUNT } from './eventList';

/** By `SkyEvent.id`, the date of the pack in which the event brings a new card. */
export type NewCardDates = ReadonlyMap<string, IsoDate>;

/** Assumes that every pack from `firstPackDate` is opened. */
export function predictNewCardDates(
  events: SkyEvent[],
  firstPackDate: IsoDate,
  ownedCards: OwnedCards,
): NewCardDates {
  const predictedCards = { ...ownedCards };
  const newCardDates = new Map<string, IsoDate>();
  for (let dayIndex = 0; dayIndex < LISTED_DAY_COUNT; dayIndex++) {
    const date = addDays(firstPackDate, dayIndex);
    const { templateId, eventId } = selectSkySlot(events, date, predictedCards);
    if (!templateId || !eventId) continue;
    const previousCard = predictedCards[templateId];
    if (!previousCard && !newCardDates.has(eventId)) newCardDates.set(eventId, date);
    const sighting = { templateId, eventId, date, placeLabel: '', measurements: {} };
    predictedCards[templateId] = recordSighting(previousCard, sighting);
  }
  return newCardDates;
}
