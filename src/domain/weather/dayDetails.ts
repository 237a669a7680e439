import type { HourlyWeather } from './forecast';
import { getMax, getMean, getMin, getSum } from './statistics';

/** A value is absent if the provider reported too few samples of it. */
export interface DayDetails {
  minFeelsLike?: number;
  maxFeelsLike?: number;
  maxWindKmh?: number;
  maxGustKmh?: number;
  meanHumidity?: number;
  meanDewPoint?: number;
  precipMm?: number;
}

export function getDayDetails(hours: HourlyWeather[]): DayDetails {
  const getSamples = (name: keyof HourlyWeather): (number | undefined)[] =>
    hours.map((hour) => hour[name]);
  return {
    minFeelsLike: getMin(getSamples('feelsLike')),
    maxFeelsLike: getMax(getSamples('feelsLike')),
    maxWindKmh: getMax(getSamples('windKmh')),
    maxGustKmh: getMax(getSamples('gustKmh')),
    meanHumidity: getMean(getSamples('humidity')),
    meanDewPoint: getMean(getSamples('dewPoint')),
    precipMm: getSum(getSamples('precipMm')),
  };
}
