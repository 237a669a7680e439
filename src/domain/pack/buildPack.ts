import type { OwnedCards } from '../album/album';
import { findMatchingCards } from '../cards/catalogue';
import type { Measurements } from '../cards/condition';
import type { DailyFact } from '../facts/fact';
import { getFact } from '../facts/factCatalogue';
import { selectDailyFact } from '../facts/selectDailyFact';
import type { Place } from '../place/place';
import { findSkyEvents } from '../sky/findSkyEvents';
import { addDays, type IsoDate } from '../time';
import { createEmptySlot, type DailyPack, type PackHistory, type PackSlot } from './dailyPack';
import { selectSkySlot } from './selectSkySlot';

export interface PackInput {
  place: Place;
  date: IsoDate;
  /** The result of `summarizeWeatherDay`, or `null` without a usable forecast. */
  weather: Measurements | null;
  ownedCards: OwnedCards;
  factShownDates: PackHistory['factShownDates'];
}

function createFactSlot({ factId, liveValues }: DailyFact, weather: Measurements | null): PackSlot {
  return {
    slot: 'fact',
    templateId: getFact(factId).cardId,
    triggerMeasurements: { ...weather, ...liveValues },
  };
}

function createWeatherSlot(weather: Measurements | null): PackSlot {
  const card = weather && findMatchingCards('weather', weather).at(0);
  return card
    ? { slot: 'weather', templateId: card.id, triggerMeasurements: weather }
    : createEmptySlot('weather');
}

/** Builds the pack for `date`. The result depends only on the input. */
export function buildPack(input: PackInput): DailyPack {
  const { place, date, weather, ownedCards } = input;
  const events = findSkyEvents(place, addDays(date, -1), 2);
  const skyEvents = events.filter((event) => event.visibleHere && event.packDate === date);
  const fact = selectDailyFact({ ...input, skyEvents });
  return {
    date,
    placeId: place.id,
    placeLabel: place.label,
    fact,
    slots: [
      createFactSlot(fact, weather),
      createWeatherSlot(weather),
      selectSkySlot(events, date, ownedCards),
    ],
    isAwaitingForecast: weather === null,
    state: 'ready',
    openedAt: null,
  };
}

/** Fills the weather slot of a pack that was built without a forecast. The other cards are kept. */
export function fillWeatherSlot(pack: DailyPack, weather: Measurements): DailyPack {
  const [factSlot, , skySlot] = pack.slots;
  const triggerMeasurements = { ...weather, ...factSlot.triggerMeasurements };
  return {
    ...pack,
    slots: [{ ...factSlot, triggerMeasurements }, createWeatherSlot(weather), skySlot],
    isAwaitingForecast: false,
  };
}
