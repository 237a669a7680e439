import type { Tier } from '@/domain/album/tier';
import type { CardTemplate } from '@/domain/cards/cardTemplate';
import { getCardNumber } from '@/domain/cards/catalogue';
import type { Localizer } from '@/translations/localizer';

/** Returns the accessible name of a found card: "Hoarfrost, Uncommon, Silver frame". */
export function describeCard(localizer: Localizer, card: CardTemplate, tier: Tier): string {
  const { t, formatContent } = localizer;
  return t('card.description', {
    title: formatContent(card, 'title'),
    rarity: t(`card.rarities.${card.rarity}`),
    tier: t(`card.tiers.${tier}`),
  });
}

/** Returns the card's number in the album with three digits: "066". */
export function formatCardNumber(card: CardTemplate): string {
  return String(getCardNumber(card)).padStart(3, '0');
}
