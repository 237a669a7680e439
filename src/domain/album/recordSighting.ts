import { findCard } from '../cards/catalogue';
import type { Measurements } from '../cards/condition';
import { getRecordFields } from '../cards/recordFields';
import { getSeasonIndex } from '../season/seasonIndex';
import type { IsoDate } from '../time';
import type { OwnedCard } from './album';
import { getTier } from './tier';

export interface Sighting {
  templateId: string;
  date: IsoDate;
  placeLabel: string;
  measurements: Measurements;
  factId?: string;
  eventId?: string;
}

function createOwnedCard({ templateId, date, placeLabel }: Sighting): OwnedCard {
  return {
    templateId,
    firstFoundAt: date,
    firstPlaceLabel: placeLabel,
    sightings: 0,
    tier: 'base',
    records: {},
    recordDates: {},
    lastSeenDate: date,
    seasonIndexes: [],
    isNew: true,
  };
}

function updateRecords(
  ownedCard: OwnedCard,
  { templateId, date, measurements }: Sighting,
): Pick<OwnedCard, 'records' | 'recordDates'> {
  const records = { ...ownedCard.records };
  const recordDates = { ...ownedCard.recordDates };
  const card = findCard(templateId);
  for (const { id, measurement, aggregate } of card ? getRecordFields(card) : []) {
    const value = measurements[measurement];
    if (typeof value !== 'number') continue;
    const isImprovement = aggregate === 'min' ? value < records[id] : value > records[id];
    if (isImprovement || !(id in records)) {
      records[id] = value;
      recordDates[id] = date;
    }
  }
  return { records, recordDates };
}

function appendUnique<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items : [...items, item];
}

/** Applies `sighting` to `previousCard`, which is `undefined` for a first sighting. */
export function recordSighting(previousCard: OwnedCard | undefined, sighting: Sighting): OwnedCard {
  const ownedCard = previousCard ?? createOwnedCard(sighting);
  const sightings = ownedCard.sightings + 1;
  return {
    ...ownedCard,
    ...updateRecords(ownedCard, sighting),
    sightings,
    tier: getTier(sightings),
    lastSeenDate: sighting.date,
    seasonIndexes: appendUnique(ownedCard.seasonIndexes, getSeasonIndex(sighting.date)),
    ...(sighting.factId && { factIds: appendUnique(ownedCard.factIds ?? [], sighting.factId) }),
    ...(sighting.eventId && { lastEventId: sighting.eventId }),
  };
}
