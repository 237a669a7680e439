import type { Measurements } from '../cards/condition';
import { roundTo } from '../numeric';
import type { Place } from '../place/place';
import type { IsoDate } from '../time';
import { getWeatherCondition } from './conditions';
import { getDayHours } from './daySummary/dayHours';
import {
  measureHumidity,
  measureOvernightAir,
  measureTemperatureChange,
  measureWind,
} from './daySummary/measureAir';
import {
  measurePrecipitation,
  measureRain,
  measureSnow,
  measureThunder,
} from './daySummary/measurePrecipitation';
import { measureClouds, measureFog, measureSunshine } from './daySummary/measureSky';
import type { Forecast } from './forecast';

function roundKnownValues(measurements: Measurements): Measurements {
  return Object.fromEntries(
    Object.entries(measurements)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'number' ? roundTo(value, 1) : value]),
  );
}

/**
 * Returns the values that weather triggers, records and fact selection read for `date`, rounded to
 * one decimal and without unknown values. Returns `null` if `forecast` does not cover `date`.
 */
export function summarizeWeatherDay(
  forecast: Forecast,
  date: IsoDate,
  place: Place,
): Measurements | null {
  const day = forecast.daily.find((entry) => entry.date === date);
  if (!day) return null;

  const condition = day.code === undefined ? undefined : getWeatherCondition(day.code);
  // An unrecognised code could mean any weather, so no measurement is offered to the triggers.
  if (condition === 'unknown') return { condition };

  const hours = getDayHours(forecast.hourly, date, place);
  return roundKnownValues({
    condition,
    minTempC: day.min,
    maxTempC: day.max,
    ...measureOvernightAir(hours),
    ...measureTemperatureChange(hours),
    ...measureHumidity(hours),
    ...measureWind(hours),
    ...measurePrecipitation(hours),
    ...measureRain(hours),
    ...measureSnow(hours),
    ...measureThunder(hours),
    ...measureClouds(hours),
    ...measureSunshine(hours),
    ...measureFog(hours),
  });
}
