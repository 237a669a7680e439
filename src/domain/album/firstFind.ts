import type { IsoDate } from '../time';
import type { OwnedCard } from './album';

/** Where and when a card was first found. */
export interface FirstFind {
  placeLabel: string;
  date: IsoDate;
}

export function getFirstFind(ownedCard: OwnedCard): FirstFind {
  return { placeLabel: ownedCard.firstPlaceLabel, date: ownedCard.firstFoundAt };
}
