import { recordSighting } from '@/domain/album/recordSighting';
import { GOLD_MIN_SIGHTINGS, SILVER_MIN_SIGHTINGS } from '@/domain/album/tier';
import { CARDS } from '@/domain/cards/catalogue';
import { addDays, getInstant, getLocalDate, type IsoDate } from '@/domain/time';
import { summarizeWeatherDay } from '@/domain/weather/summarizeWeatherDay';
import { openPack } from '@/usecases/openPack';
import { prepareDailyPack } from '@/usecases/prepareDailyPack';
import { refreshForecast } from '@/usecases/refreshForecast';
import type { Runtime } from '@/usecases/runtime';

import { createDevWeatherProvider } from './devRuntime';
import { devSettings } from './devSettings';

const PLAY_HOUR = 6;

export function getToday({ database, services }: Runtime): IsoDate {
  return getLocalDate(services.clock.getTime(), database.place.getState()?.timezone ?? 'UTC');
}

/** Opens the packs of `dayCount` days from `firstDate`, and leaves the clock on the day after them. */
export async function playDays(
  runtime: Runtime,
  firstDate: IsoDate,
  dayCount: number,
): Promise<void> {
  const place = runtime.database.place.getState();
  if (!place) return;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    // A separate clock keeps the mounted screens from recomputing for every played day.
    const time = getInstant(addDays(firstDate, dayIndex), PLAY_HOUR, place.timezone);
    const clock = { ...runtime.services.clock, getTime: () => time };
    const weatherProvider = createDevWeatherProvider(clock);
    const dayRuntime = { ...runtime, services: { ...runtime.services, clock, weatherProvider } };
    await refreshForecast(dayRuntime);
    await prepareDailyPack(dayRuntime);
    await openPack(dayRuntime);
  }
  devSettings.setState({ date: addDays(firstDate, dayCount) });
}

const SIGHTING_COUNTS = [1, SILVER_MIN_SIGHTINGS, 2, GOLD_MIN_SIGHTINGS];

/** Adds every missing card to the album, in a repeating sequence of tiers. */
export async function fillAlbum(runtime: Runtime): Promise<void> {
  const place = runtime.database.place.getState();
  if (!place) return;
  await refreshForecast(runtime);
  const date = getToday(runtime);
  const forecast = runtime.database.forecast.getState();
  const measurements = (forecast && summarizeWeatherDay(forecast, date, place)) ?? {};

  await runtime.database.album.update((album) => {
    const ownedCards = { ...album.ownedCards };
    CARDS.filter(({ id }) => !ownedCards[id]).forEach(({ id }, index) => {
      const sighting = { templateId: id, date, placeLabel: place.label, measurements };
      for (let count = SIGHTING_COUNTS[index % SIGHTING_COUNTS.length]; count > 0; count -= 1) {
        ownedCards[id] = recordSighting(ownedCards[id], sighting);
      }
    });
    return { ...album, ownedCards };
  });
}
