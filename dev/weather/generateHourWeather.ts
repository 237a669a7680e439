import { roundTo } from '@/domain/numeric';
import { addDays, getLocalDate, getLocalHour, type EpochMs, type IsoDate } from '@/domain/time';
import { isFogCode, isPrecipitationCode, isRainCode } from '@/domain/weather/codeGroups';
import type { HourlyWeather } from '@/domain/weather/forecast';
import { getWindChillC } from '@/domain/weather/windChill';

import { WMO_CODES, type DayProfile, type WeatherPeriod } from './dayProfile';
import { getCloudCode } from './deriveDailyCode';

const COLDEST_HOUR = 5;
const WARMING_HOUR_COUNT = 10;

/** Within this many hours of midnight, a day's values are blended with the adjacent day's. */
const BLEND_HOUR_COUNT = 5;

const GUST_FACTOR = 1.5;
const WIND_DIRECTION_DEG = 250;

/** Returns 0 at `COLDEST_HOUR` and 1 after `WARMING_HOUR_COUNT` hours, on a smooth daily cycle. */
function getWarmthFraction(localHour: number): number {
  const elapsedHours = (localHour - COLDEST_HOUR + 24) % 24;
  const phase = Math.min(
    elapsedHours / WARMING_HOUR_COUNT,
    (24 - elapsedHours) / (24 - WARMING_HOUR_COUNT),
  );
  return (1 - Math.cos(Math.PI * phase)) / 2;
}

/** Returns the relative humidity in percent by the Magnus formula. */
function getHumidity(tempC: number, dewPointC: number): number {
  const getExponent = (celsius: number): number => (17.62 * celsius) / (243.12 + celsius);
  return Math.round(100 * Math.exp(getExponent(dewPointC) - getExponent(tempC)));
}

function blendProfiles(profile: DayProfile, adjacent: DayProfile, localHour: number): DayProfile {
  const hoursFromMidnight = Math.min(localHour, 24 - localHour);
  const weight = Math.max(0, 1 - hoursFromMidnight / BLEND_HOUR_COUNT) / 2;
  const blendValue = (name: Exclude<keyof DayProfile, 'period'>): number =>
    profile[name] + (adjacent[name] - profile[name]) * weight;
  return {
    minTempC: blendValue('minTempC'),
    maxTempC: blendValue('maxTempC'),
    dewPointC: blendValue('dewPointC'),
    cloudCover: Math.round(blendValue('cloudCover')),
    windKmh: Math.round(blendValue('windKmh')),
    period: profile.period,
  };
}

function describeDrySky(cloudCover: number): Partial<HourlyWeather> {
  const code = getCloudCode(cloudCover);
  return { code, cloudCover, precipProb: code * 5, precipMm: 0, visibilityKm: 30 };
}

function describePeriodSky(
  { code, hourlyPrecipMm }: WeatherPeriod,
  tempC: number,
): Partial<HourlyWeather> {
  const isShower = code === WMO_CODES.rainShowers;
  const wetProbability = isShower ? 60 : 90;
  return {
    code: isRainCode(code) && tempC <= 1 ? WMO_CODES.snow : code,
    cloudCover: isShower ? 75 : 100,
    precipProb: isPrecipitationCode(code) ? wetProbability : 10,
    precipMm: hourlyPrecipMm,
    visibilityKm: isFogCode(code) ? 0.2 : 6,
  };
}

/** Generates the weather of the hour that starts at `time` from the profiles of the nearest dates. */
export function generateHourWeather(
  time: EpochMs,
  timezone: string,
  getProfile: (date: IsoDate) => DayProfile,
): HourlyWeather {
  const date = getLocalDate(time, timezone);
  const localHour = getLocalHour(time, timezone);
  const adjacentProfile = getProfile(addDays(date, localHour < 12 ? -1 : 1));
  const profile = blendProfiles(getProfile(date), adjacentProfile, localHour);
  const { minTempC, maxTempC, windKmh, period } = profile;

  const temp = roundTo(minTempC + (maxTempC - minTempC) * getWarmthFraction(localHour), 1);
  const dewPoint = roundTo(Math.min(temp, profile.dewPointC), 1);
  const isInPeriod = period && period.startHour <= localHour && localHour < period.endHour;
  return {
    time,
    temp,
    feelsLike: roundTo(getWindChillC(temp, windKmh), 1),
    dewPoint,
    humidity: getHumidity(temp, dewPoint),
    windKmh,
    gustKmh: Math.round(windKmh * GUST_FACTOR),
    windDirectionDeg: WIND_DIRECTION_DEG,
    ...(isInPeriod ? describePeriodSky(period, temp) : describeDrySky(profile.cloudCover)),
  };
}
