import type { Measurements } from '../../cards/condition';
import { CIVIL_TWILIGHT_ALTITUDE_DEG } from '../../sky/sunAltitudes';
import { isPrecipitationCode, isRainCode, isSnowCode, isThunderCode } from '../codeGroups';
import { getMax, getMin, getSum, isAtLeast } from '../statistics';
import { countHours, DAYTIME, isInPeriod, OVERNIGHT, selectPeriod, type DayHour } from './dayHours';

/** The gust speed of a blizzard warning, and the mean speed (Beaufort 6) that produces it. */
const BLIZZARD_GUST_KMH = 56;
const BLIZZARD_WIND_KMH = 39;

function isBlizzardHour({ code, windKmh, gustKmh }: DayHour): boolean {
  const isWindy = isAtLeast(windKmh, BLIZZARD_WIND_KMH) || isAtLeast(gustKmh, BLIZZARD_GUST_KMH);
  return isSnowCode(code) && isWindy;
}

/** A dark winter afternoon is not night. */
function isNight(hour: DayHour): boolean {
  return hour.sunAltitudeDeg < CIVIL_TWILIGHT_ALTITUDE_DEG && !isInPeriod(hour, DAYTIME);
}

export function measurePrecipitation(hours: DayHour[]): Measurements {
  const daytime = selectPeriod(hours, DAYTIME);
  return {
    precipHours: countHours(hours, ({ code }) => isPrecipitationCode(code)),
    daytimePrecipHours: countHours(daytime, ({ code }) => isPrecipitationCode(code)),
    precipMm: getSum(hours.map(({ precipMm }) => precipMm)),
  };
}

export function measureRain(hours: DayHour[]): Measurements {
  const rainyHours = hours.filter(({ code }) => isRainCode(code));
  return {
    rainHours: countHours(hours, ({ code }) => isRainCode(code)),
    overnightRainHours: countHours(selectPeriod(hours, OVERNIGHT), ({ code }) => isRainCode(code)),
    heavyRainHours: countHours(hours, ({ condition }) => condition === 'heavyRain'),
    freezingRainHours: countHours(hours, ({ condition }) => condition === 'freezingRain'),
    maxHourlyRainMm: getMax(rainyHours.map(({ precipMm }) => precipMm)),
    minRainTempC: getMin(rainyHours.map(({ temp }) => temp)),
  };
}

export function measureSnow(hours: DayHour[]): Measurements {
  const snowyHours = hours.filter(({ code }) => isSnowCode(code));
  return {
    snowHours: countHours(hours, ({ code }) => isSnowCode(code)),
    heavySnowHours: countHours(hours, ({ condition }) => condition === 'heavySnow'),
    blizzardHours: countHours(hours, isBlizzardHour),
    snowWaterMm: getSum(snowyHours.map(({ precipMm }) => precipMm)),
    maxSnowTempC: getMax(snowyHours.map(({ temp }) => temp)),
    maxSnowDepthCm: getMax(hours.map(({ snowDepthCm }) => snowDepthCm)),
  };
}

export function measureThunder(hours: DayHour[]): Measurements {
  const stormHours = hours.filter(({ code }) => isThunderCode(code));
  return {
    thunderHours: countHours(hours, ({ code }) => isThunderCode(code)),
    daytimeThunderHours: countHours(hours, (hour) => isThunderCode(hour.code) && !isNight(hour)),
    hailHours: countHours(hours, ({ condition }) => condition === 'hailstorm'),
    minThunderTempC: getMin(stormHours.map(({ temp }) => temp)),
  };
}
