import type { OwnedCards } from '../album/album';
import { findMatchingCards } from '../cards/catalogue';
import type { PackStatus } from '../pack/packStatus';
import type { Place } from '../place/place';
import type { IsoDate } from '../time';
import type { Forecast } from './forecast';
import { summarizeWeatherDay } from './summarizeWeatherDay';

export type CardIdsByDate = Partial<Record<IsoDate, string | null>>;

/** Returns the weather card that each day of `forecast` would award. */
export function predictWeatherCards(forecast: Forecast, place: Place): CardIdsByDate {
  return Object.fromEntries(
    forecast.daily.map(({ date }) => {
      const weather = summarizeWeatherDay(forecast, date, place);
      return [date, weather && findMatchingCards('weather', weather).at(0)?.id];
    }),
  );
}

/** Returns the dates from `today` whose card is not owned. A built pack overrides its prediction. */
export function findNewCardDates(
  predictedCardIds: CardIdsByDate,
  ownedCards: OwnedCards,
  today: IsoDate,
  { kind, pack }: PackStatus,
): IsoDate[] {
  const isPackBuilt = kind !== 'notDue' && kind !== 'preparing';
  const packCardId = pack?.slots.find(({ slot }) => slot === 'weather')?.templateId;
  const cardIds = isPackBuilt ? { ...predictedCardIds, [today]: packCardId } : predictedCardIds;
  return Object.entries(cardIds)
    .filter(([date, cardId]) => date >= today && cardId && !ownedCards[cardId])
    .map(([date]) => date);
}
