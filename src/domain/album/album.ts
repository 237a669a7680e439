import type { DailyPack, FilledSlot } from '../pack/dailyPack';
import type { IsoDate } from '../time';
import type { DateRange } from './dateRanges';
import type { Tier } from './tier';

export interface OwnedCard {
  templateId: string;
  firstFoundAt: IsoDate;
  firstPlaceLabel: string;
  sightings: number;
  tier: Tier;
  /** Record values by `RecordField.id`. */
  records: Record<string, number>;
  /** The date of each value in `records`. */
  recordDates: Record<string, IsoDate>;
  lastSeenDate: IsoDate;
  /** The `getSeasonIndex` of every season with a sighting. */
  seasonIndexes: number[];
  /** Whether the card has not been viewed in Card detail yet. */
  isNew: boolean;
  /** The facts collected with a fact card, in the order of collection. */
  factIds?: string[];
  /** The `SkyEvent.id` of the last sighting of a sky card. */
  lastEventId?: string;
}

export type OwnedCards = Partial<Record<string, OwnedCard>>;

/** What one card of an opened pack changed in the album. */
export interface Award extends FilledSlot {
  /** The card's sighting count, this sighting included. */
  sightings: number;
  /** The ids of existing records that this sighting improved. */
  improvedRecordIds: string[];
  /** Whether the user has turned the card over. */
  isRevealed: boolean;
}

export interface OpenedPack extends DailyPack {
  awards: Award[];
}

export interface Album {
  /** By `templateId`. Ids that are not in the catalogue are preserved. */
  ownedCards: OwnedCards;
  openedDateRanges: DateRange[];
  lastOpenedPack: OpenedPack | null;
}

export const EMPTY_ALBUM: Album = { ownedCards: {}, openedDateRanges: [], lastOpenedPack: null };
