import { createEmptySlot, getFilledSlots, type DailyPack, type PackSlot } from '../pack/dailyPack';
import type { EpochMs } from '../time';
import type { Album, Award, OwnedCard } from './album';
import { includesDate, insertDate } from './dateRanges';
import { recordSighting } from './recordSighting';

function findImprovedRecordIds(previous: OwnedCard | undefined, updated: OwnedCard): string[] {
  return Object.entries(previous?.records ?? {})
    .filter(([id, value]) => updated.records[id] !== value)
    .map(([id]) => id);
}

/** Two consecutive packs can hold one sky event, and a change of zone can make both available. */
function isEventCollected({ templateId, eventId }: PackSlot, { ownedCards }: Album): boolean {
  if (templateId === null || eventId === undefined) return false;
  return ownedCards[templateId]?.lastEventId === eventId;
}

/** Adds the cards of `pack` to `album`. Returns `album` itself if `pack.date` is already opened. */
export function collectPack(album: Album, pack: DailyPack, openedAt: EpochMs): Album {
  if (includesDate(album.openedDateRanges, pack.date)) return album;

  const slots = pack.slots.map((slot) =>
    isEventCollected(slot, album) ? createEmptySlot(slot.slot) : slot,
  );
  const ownedCards = { ...album.ownedCards };
  const awards: Award[] = [];
  for (const slot of getFilledSlots({ ...pack, slots })) {
    const previousCard = ownedCards[slot.templateId];
    const updatedCard = recordSighting(previousCard, {
      templateId: slot.templateId,
      date: pack.date,
      placeLabel: pack.placeLabel,
      measurements: slot.triggerMeasurements,
      factId: slot.slot === 'fact' ? pack.fact.factId : undefined,
      eventId: slot.eventId,
    });
    ownedCards[slot.templateId] = updatedCard;
    awards.push({
      ...slot,
      sightings: updatedCard.sightings,
      improvedRecordIds: findImprovedRecordIds(previousCard, updatedCard),
      isRevealed: false,
    });
  }

  return {
    ownedCards,
    openedDateRanges: insertDate(album.openedDateRanges, pack.date),
    lastOpenedPack: { ...pack, slots, state: 'opened', openedAt, awards },
  };
}
