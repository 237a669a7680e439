import { isSouthernHemisphere, type Place } from '../place/place';
import { getSeason, type SeasonName } from '../season/season';
import { getSeasonIndex } from '../season/seasonIndex';
import { getMoonPhaseDeg, getMoonPosition, getSunPosition } from '../sky/positions';
import { getLocalDate, type EpochMs } from '../time';
import { isSnowCode } from './codeGroups';
import { getWeatherCondition, type WeatherCondition } from './conditions';
import type { CurrentWeather, ForecastCache } from './forecast';
import { isStormy } from './hazards';
import { findHour, getWeatherAt } from './weatherAt';

/** A season stands for its vegetation, without frost or snow. */
export type GroundCover = SeasonName | 'frost' | 'snow';

/** A scene without the Moon, whose position costs twice as much as the rest. */
export interface MoonlessScene {
  condition: WeatherCondition;
  sunAltitudeDeg: number;
  groundCover: GroundCover;
  /** Whether the wind reaches the limit of the wind hazard. */
  hasGusts?: boolean;
}

/** Everything that a picture of the sky and landscape at one instant depends on. */
export interface WeatherScene extends MoonlessScene {
  moonAltitudeDeg: number;
  /** As returned by `getMoonPhaseDeg`. */
  moonPhaseDeg: number;
  isSouthern: boolean;
}

const MIN_SNOW_DEPTH_CM = 1;
const THAW_TEMP_C = 1.5;

/** Nearer to the equator than this, vegetation is green all year. */
const MIN_SEASONAL_LATITUDE_DEG = 35;

/** Without a reported depth, snow lies from the time it falls until the next thaw. */
function hasSnowCover(cache: ForecastCache, weather: CurrentWeather, time: EpochMs): boolean {
  const snowDepthCm = findHour(cache, time)?.snowDepthCm;
  if (snowDepthCm !== undefined) return snowDepthCm >= MIN_SNOW_DEPTH_CM;
  return [...cache.hourly.filter((hour) => hour.time <= time), weather].reduce(
    (isCovered, { code, temp }) => temp < THAW_TEMP_C && (isCovered || isSnowCode(code)),
    false,
  );
}

function getGroundCover(cache: ForecastCache | null, place: Place, time: EpochMs): GroundCover {
  const weather = cache && getWeatherAt(cache, time);
  if (weather && hasSnowCover(cache, weather, time)) return 'snow';
  if (weather && weather.temp <= 0) return 'frost';
  if (Math.abs(place.latRounded) < MIN_SEASONAL_LATITUDE_DEG) return 'summer';
  return getSeason(getSeasonIndex(getLocalDate(time, place.timezone)), place).name;
}

/** The condition is `unknown` if `cache` is `null` or does not cover `time`. */
export function getMoonlessScene(
  cache: ForecastCache | null,
  place: Place,
  time: EpochMs,
): MoonlessScene {
  const weather = cache && getWeatherAt(cache, time);
  return {
    condition: getWeatherCondition(weather?.code),
    sunAltitudeDeg: getSunPosition(place, time).altitudeDeg,
    groundCover: getGroundCover(cache, place, time),
    hasGusts: weather ? isStormy(weather) : false,
  };
}

export function getWeatherScene(
  cache: ForecastCache | null,
  place: Place,
  time: EpochMs,
): WeatherScene {
  return {
    ...getMoonlessScene(cache, place, time),
    moonAltitudeDeg: getMoonPosition(place, time).altitudeDeg,
    moonPhaseDeg: getMoonPhaseDeg(time),
    isSouthern: isSouthernHemisphere(place),
  };
}
