import { findNearestPlace } from '@/domain/place/findNearestPlace';
import type { Gazetteer } from '@/domain/place/gazetteerFormat';
import { searchPlaces } from '@/domain/place/searchPlaces';
import type { EpochMs, IsoDate } from '@/domain/time';
import type { Forecast } from '@/domain/weather/forecast';
import type { WeatherProvider } from '@/services/weatherProvider';

import { assembleForecast, buildForecastDay, type Site } from './weather/assembleForecast';
import type { DayProfile } from './weather/dayProfile';
import { FIXED_PROFILES } from './weather/fixedProfiles';
import { generateHourWeather } from './weather/generateHourWeather';
import { getVariedProfile } from './weather/variedProfile';

export const WEATHER_MODES = ['ok', 'slow', 'offline', 'refuse'] as const;

export type WeatherMode = (typeof WEATHER_MODES)[number];

export type WeatherScenario = 'varied' | keyof typeof FIXED_PROFILES;

export const WEATHER_SCENARIOS = ['varied', ...Object.keys(FIXED_PROFILES)] as WeatherScenario[];

/** Longer than the app's forecast timeout of 10 s. */
const SLOW_REPLY_DELAY_MS = 15_000;

export interface FakeWeatherOptions {
  getTime(): EpochMs;
  cities: Gazetteer;
  /** Read for each request. The default is `varied`. */
  getScenario?(): WeatherScenario;
  /** Read for each request. The default is `ok`. */
  getMode?(): WeatherMode;
}

/** Returns the forecast that `scenario` gives at `site` for a request at `now`. */
export function buildScenarioForecast(
  scenario: WeatherScenario,
  site: Site,
  now: EpochMs,
): Forecast {
  const getProfile = (date: IsoDate): DayProfile =>
    scenario === 'varied' ? getVariedProfile(site, date) : FIXED_PROFILES[scenario];
  return assembleForecast(now, site.timezone, (date) =>
    buildForecastDay(site, date, (time) => generateHourWeather(time, site.timezone, getProfile)),
  );
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Place search works in every mode, because the real provider searches on the device too. */
export function createFakeWeatherProvider({
  getTime,
  cities,
  getScenario = () => 'varied',
  getMode = () => 'ok',
}: FakeWeatherOptions): WeatherProvider {
  return {
    async getForecast(latRounded, lonRounded, signal) {
      const mode = getMode();
      if (mode === 'offline') throw new TypeError('network request failed in mode "offline"');
      if (mode === 'refuse') throw new Error('forecast request refused in mode "refuse"');
      if (mode === 'slow' && !signal?.aborted) await waitForDelay(SLOW_REPLY_DELAY_MS, signal);
      if (signal?.aborted) throw new Error('forecast request aborted through signal');

      const site = findNearestPlace(cities, { latRounded, lonRounded }, 'en');
      return buildScenarioForecast(getScenario(), site, getTime());
    },
    searchPlace: async (text, language) => searchPlaces(cities, text, language),
  };
}
