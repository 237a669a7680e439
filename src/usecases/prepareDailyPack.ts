import { updatePackHistory } from '@/domain/pack/updatePackHistory';

import type { Runtime } from './runtime';

/** Expires past packs and builds or completes today's. It never writes the album. */
export async function prepareDailyPack({ database, services }: Runtime): Promise<void> {
  await database.packHistory.update((history) => {
    const place = database.place.getState();
    if (!place) return history;
    return updatePackHistory(history, {
      now: services.clock.getTime(),
      place,
      forecast: database.forecast.getState(),
      album: database.album.getState(),
    });
  });
}
