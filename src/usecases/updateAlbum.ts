import { EMPTY_ALBUM } from '@/domain/album/album';

import type { Runtime } from './runtime';

/** Removes the "new" mark from the card `cardId`. */
export async function markCardViewed({ database }: Runtime, cardId: string): Promise<void> {
  await database.album.update((album) => {
    const ownedCard = album.ownedCards[cardId];
    if (!ownedCard?.isNew) return album;
    const ownedCards = { ...album.ownedCards, [cardId]: { ...ownedCard, isNew: false } };
    return { ...album, ownedCards };
  });
}

/** Removes every card. The opened dates are kept, because a date gives at most one pack. */
export async function resetAlbum({ database }: Runtime): Promise<void> {
  await database.album.update(({ openedDateRanges }) => ({ ...EMPTY_ALBUM, openedDateRanges }));
}
