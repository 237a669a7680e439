import { getLocalHour } from '@/domain/time';
import { isFogCode, isPrecipitationCode, isThunderCode } from '@/domain/weather/codeGroups';
import type { HourlyWeather } from '@/domain/weather/forecast';
import { getMax, getMean } from '@/domain/weather/statistics';

const WAKING_START_HOUR = 7;
const WAKING_END_HOUR = 21;

const WET_DAY_MIN_WAKING_HOURS = 2;
const WET_DAY_MIN_HOURS = 8;
const FOGGY_DAY_MIN_WAKING_HOURS = 4;

/** The lowest cloud cover in percent of the WMO codes 1, 2 and 3. */
const CLOUD_CODE_THRESHOLDS = [20, 50, 80];

/** Returns the WMO code from 0 (clear) to 3 (overcast) for `cloudCover` in percent. */
export function getCloudCode(cloudCover: number): number {
  return CLOUD_CODE_THRESHOLDS.filter((threshold) => cloudCover >= threshold).length;
}

function getCodes(hours: HourlyWeather[]): number[] {
  return hours.flatMap(({ code }) => code ?? []);
}

/** Among equally frequent codes, the highest is returned. */
function findMostFrequentCode(codes: number[]): number {
  const countOccurrences = (code: number): number => codes.filter((other) => other === code).length;
  return [...codes].sort(
    (first, second) => countOccurrences(second) - countOccurrences(first) || second - first,
  )[0];
}

/**
 * Describes one day's `hours` as people would: any thunder makes a thunderstorm, precipitation and
 * fog must last through several waking hours, and otherwise the cloud cover decides.
 */
export function deriveDailyCode(hours: HourlyWeather[], timezone: string): number | undefined {
  const codes = getCodes(hours);
  if (codes.some(isThunderCode)) return getMax(codes.filter(isThunderCode));

  const wakingHours = hours.filter(({ time }) => {
    const localHour = getLocalHour(time, timezone);
    return WAKING_START_HOUR <= localHour && localHour < WAKING_END_HOUR;
  });
  const wakingCodes = getCodes(wakingHours);

  const wakingWetCodes = wakingCodes.filter(isPrecipitationCode);
  if (wakingWetCodes.length >= WET_DAY_MIN_WAKING_HOURS)
    return findMostFrequentCode(wakingWetCodes);

  const wetCodes = codes.filter(isPrecipitationCode);
  if (wetCodes.length >= WET_DAY_MIN_HOURS) return findMostFrequentCode(wetCodes);

  const fogCodes = wakingCodes.filter(isFogCode);
  if (fogCodes.length >= FOGGY_DAY_MIN_WAKING_HOURS) return findMostFrequentCode(fogCodes);

  const cloudCover = getMean(wakingHours.flatMap((hour) => hour.cloudCover ?? []));
  return cloudCover === undefined ? undefined : getCloudCode(cloudCover);
}
