import type { Award, OpenedPack, OwnedCards } from '../album/album';
import { getFirstFind, type FirstFind } from '../album/firstFind';
import { getTier, isTierUpgrade, type Tier } from '../album/tier';
import type { CardTemplate } from '../cards/cardTemplate';
import { findCard } from '../cards/catalogue';

export interface AwardedCard extends Award {
  card: CardTemplate;
  tier: Tier;
  /** Set only if this sighting upgraded the card. */
  previousTier?: Tier;
  found: FirstFind;
  /** The fact of the day, for the fact slot. */
  factId?: string;
}

/** Joins the awards of `pack` with the catalogue, omitting cards that this version lacks. */
export function getAwardedCards(pack: OpenedPack, ownedCards: OwnedCards): AwardedCard[] {
  return pack.awards.flatMap((award) => {
    const card = findCard(award.templateId);
    const ownedCard = ownedCards[award.templateId];
    if (!card || !ownedCard) return [];
    return {
      ...award,
      card,
      tier: getTier(award.sightings),
      previousTier: isTierUpgrade(award.sightings) ? getTier(award.sightings - 1) : undefined,
      found: getFirstFind(ownedCard),
      factId: award.slot === 'fact' ? pack.fact.factId : undefined,
    };
  });
}
