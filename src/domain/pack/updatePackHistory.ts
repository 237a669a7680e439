import type { Album } from '../album/album';
import { includesDate } from '../album/dateRanges';
import type { Measurements } from '../cards/condition';
import type { Place } from '../place/place';
import { getLocalDate, getLocalHour, type EpochMs, type IsoDate } from '../time';
import { isStale, selectForecast, type ForecastCache } from '../weather/forecast';
import { summarizeWeatherDay } from '../weather/summarizeWeatherDay';
import { buildPack, fillWeatherSlot } from './buildPack';
import { PACK_READY_HOUR, type DailyPack, type PackHistory } from './dailyPack';

/** Time zones span three dates at most, so travel can return to any of these packs. */
const STORED_PACK_COUNT = 3;

export interface PackContext {
  now: EpochMs;
  place: Place;
  forecast: ForecastCache | null;
  album: Album;
}

function getPackState(date: IsoDate, today: IsoDate, album: Album): DailyPack['state'] {
  if (includesDate(album.openedDateRanges, date)) return 'opened';
  return date < today ? 'expired' : 'ready';
}

function updatePackState(pack: DailyPack, today: IsoDate, album: Album): DailyPack {
  const state = getPackState(pack.date, today, album);
  if (state === pack.state) return pack;
  const openedAt = album.lastOpenedPack?.date === pack.date ? album.lastOpenedPack.openedAt : null;
  return { ...pack, state, openedAt };
}

function summarizeUsableForecast(context: PackContext, date: IsoDate): Measurements | null {
  const forecast = selectForecast(context.forecast, context.place.id);
  if (!forecast || isStale(forecast, context.now)) return null;
  return summarizeWeatherDay(forecast, date, context.place);
}

function replacePack(packs: DailyPack[], pack: DailyPack): DailyPack[] {
  return [...packs.filter(({ date }) => date !== pack.date), pack].slice(-STORED_PACK_COUNT);
}

function preparePack(history: PackHistory, context: PackContext, date: IsoDate): PackHistory {
  const { place, album } = context;
  const storedPack = history.packs.find((pack) => pack.date === date);
  const isForCurrentPlace = storedPack?.placeId === place.id;

  // A move of the device rebuilds the pack; a place picked by hand applies from the next pack.
  if (!storedPack || (!isForCurrentPlace && place.mode === 'device')) {
    const pack = buildPack({
      place,
      date,
      weather: summarizeUsableForecast(context, date),
      ownedCards: album.ownedCards,
      factShownDates: history.factShownDates,
    });
    return {
      packs: replacePack(history.packs, pack),
      factShownDates: { ...history.factShownDates, [pack.fact.factId]: date },
    };
  }

  if (!storedPack.isAwaitingForecast || !isForCurrentPlace) return history;
  const weather = summarizeUsableForecast(context, date);
  if (!weather) return history;
  return { ...history, packs: replacePack(history.packs, fillWeatherSlot(storedPack, weather)) };
}

/** Expires past packs and builds or completes today's. Returns `history` itself if it is current. */
export function updatePackHistory(history: PackHistory, context: PackContext): PackHistory {
  const { now, place, album } = context;
  const today = getLocalDate(now, place.timezone);
  const packs = history.packs.map((pack) => updatePackState(pack, today, album));
  const hasStateChange = packs.some((pack, index) => pack !== history.packs[index]);
  const updatedHistory = hasStateChange ? { ...history, packs } : history;

  const isPackDue =
    getLocalHour(now, place.timezone) >= PACK_READY_HOUR &&
    !includesDate(album.openedDateRanges, today);
  return isPackDue ? preparePack(updatedHistory, context, today) : updatedHistory;
}
