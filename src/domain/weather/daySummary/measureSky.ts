import type { Measurements } from '../../cards/condition';
import { NAUTICAL_TWILIGHT_ALTITUDE_DEG } from '../../sky/sunAltitudes';
import { isFogCode, isPrecipitationCode, isRainCode } from '../codeGroups';
import { getMax, getMean, getMin, isAtLeast, isAtMost } from '../statistics';
import {
  AFTER_MIDDAY,
  AFTERNOON,
  countHours,
  EARLY_MORNING,
  MORNING,
  selectDaylight,
  selectPeriod,
  type DayHour,
} from './dayHours';

/** With the Sun any higher, the primary rainbow is below the horizon. */
const RAINBOW_MAX_SUN_ALTITUDE_DEG = 42;

/** Cloud cover up to six oktas leaves gaps for direct sunlight. */
const SUNSHINE_MAX_CLOUD_PERCENT = 75;

const MIST_MAX_VISIBILITY_KM = 5;
const MIST_MIN_HUMIDITY_PERCENT = 90;

/** Fog and precipitation obscure the sky, whatever the reported `cloudCover`. */
function getObscuredPercent({ code, cloudCover }: DayHour): number | undefined {
  return isFogCode(code) || isPrecipitationCode(code) ? 100 : cloudCover;
}

function isSunnyHour(hour: DayHour): boolean {
  return hour.sunAltitudeDeg > 0 && isAtMost(getObscuredPercent(hour), SUNSHINE_MAX_CLOUD_PERCENT);
}

function isRainbowHour({ code, cloudCover, sunAltitudeDeg }: DayHour): boolean {
  const isSunLow = sunAltitudeDeg > 0 && sunAltitudeDeg < RAINBOW_MAX_SUN_ALTITUDE_DEG;
  return isSunLow && isRainCode(code) && isAtMost(cloudCover, SUNSHINE_MAX_CLOUD_PERCENT);
}

function isMistyHour({ code, visibilityKm, humidity }: DayHour): boolean {
  const hasMist =
    isAtMost(visibilityKm, MIST_MAX_VISIBILITY_KM) &&
    isAtLeast(humidity, MIST_MIN_HUMIDITY_PERCENT);
  return isFogCode(code) || (hasMist && !isPrecipitationCode(code));
}

function isFreezingFogHour({ condition, temp }: DayHour): boolean {
  return condition === 'freezingFog' || (condition === 'fog' && temp < 0);
}

/** Counts the transitions between sunshine and precipitation; other hours are skipped. */
function countWeatherChanges(daylight: DayHour[]): number {
  const sunnyStates = daylight
    .filter((hour) => isSunnyHour(hour) || isPrecipitationCode(hour.code))
    .map(isSunnyHour);
  return sunnyStates.slice(1).filter((isSunny, index) => isSunny !== sunnyStates[index]).length;
}

/** Returns the last hour before sunset and the first after it; none if the Sun does not set. */
function selectSunsetHours(hours: DayHour[]): DayHour[] {
  const index = hours
    .slice(1)
    .findIndex((next, previous) => hours[previous].sunAltitudeDeg > 0 && next.sunAltitudeDeg <= 0);
  return index === -1 ? [] : hours.slice(index, index + 2);
}

export function measureClouds(hours: DayHour[]): Measurements {
  const darkEvening = selectPeriod(hours, AFTER_MIDDAY).filter(
    ({ sunAltitudeDeg }) => sunAltitudeDeg < NAUTICAL_TWILIGHT_ALTITUDE_DEG,
  );
  return {
    meanCloudPercent: getMean(hours.map(({ cloudCover }) => cloudCover)),
    maxDaylightCloudPercent: getMax(selectDaylight(hours).map(getObscuredPercent)),
    morningCloudPercent: getMean(selectPeriod(hours, MORNING).map(getObscuredPercent)),
    afternoonCloudPercent: getMean(selectPeriod(hours, AFTERNOON).map(getObscuredPercent)),
    sunsetCloudPercent: getMax(selectSunsetHours(hours).map(getObscuredPercent)),
    eveningCloudPercent: getMean(darkEvening.map(getObscuredPercent)),
  };
}

export function measureSunshine(hours: DayHour[]): Measurements {
  const sunnyHours = countHours(hours, (hour) =>
    getObscuredPercent(hour) === undefined ? undefined : isSunnyHour(hour),
  );
  if (sunnyHours === undefined) return {};
  return {
    sunnyHours,
    rainbowHours: countHours(hours, isRainbowHour),
    weatherChangeCount: countWeatherChanges(selectDaylight(hours)),
  };
}

export function measureFog(hours: DayHour[]): Measurements {
  return {
    fogHours: countHours(hours, ({ code }) => isFogCode(code)),
    freezingFogHours: countHours(hours, isFreezingFogHour),
    morningMistHours: countHours(selectPeriod(hours, EARLY_MORNING), isMistyHour),
    afternoonMistHours: countHours(selectPeriod(hours, AFTERNOON), isMistyHour),
    minVisibilityM: getMin(hours.map(({ visibilityKm }) => visibilityKm && visibilityKm * 1000)),
  };
}
