import { collectPack } from '@/domain/album/collectPack';
import type { SlotName } from '@/domain/pack/dailyPack';
import { getPackStatus } from '@/domain/pack/packStatus';

import type { Runtime } from './runtime';

/** Saves the cards of today's ready pack in one write. Repeated calls change nothing. */
export async function openPack({ database, services }: Runtime): Promise<void> {
  await database.album.update((album) => {
    const place = database.place.getState();
    if (!place) return album;
    const now = services.clock.getTime();
    const status = getPackStatus(database.packHistory.getState(), album, now, place.timezone);
    return status.kind === 'ready' ? collectPack(album, status.pack, now) : album;
  });
}

/** Records that the card in `slot` was turned over, so the reveal resumes after a restart. */
export async function revealAward({ database }: Runtime, slot: SlotName): Promise<void> {
  await database.album.update((album) => {
    const pack = album.lastOpenedPack;
    if (!pack) return album;
    const awards = pack.awards.map((award) =>
      award.slot === slot ? { ...award, isRevealed: true } : award,
    );
    return { ...album, lastOpenedPack: { ...pack, awards } };
  });
}
