import { createStore } from 'zustand/vanilla';

import { loadGazetteer } from '@/domain/place/gazetteer';
import type { LocationProvider } from '@/services/locationProvider';
import type { Notifier } from '@/services/notifier';
import type { Clock, Observable, Services } from '@/services/services';
import type { WeatherProvider } from '@/services/weatherProvider';
import { createRuntime, type Runtime } from '@/usecases/runtime';

import { createDevClock } from './devClock';
import {
  CITY_COORDINATES,
  devSettings,
  subscribeWithSettings,
  type DevSettings,
} from './devSettings';
import { createFakeWeatherProvider } from './fakeWeather';

function overrideObservable<State>(
  source: Observable<State>,
  getOverrides: (settings: DevSettings) => Partial<State>,
): Observable<State> {
  const readState = (): State => ({
    ...source.getState(),
    ...getOverrides(devSettings.getState()),
  });
  const store = createStore(readState);
  subscribeWithSettings(source, () => {
    const state = readState();
    if (JSON.stringify(state) !== JSON.stringify(store.getState())) store.setState(state);
  });
  return store;
}

function overrideLocationProvider(provider: LocationProvider): LocationProvider {
  return {
    ...provider,
    getPermission: async () =>
      devSettings.getState().locationPermission ?? provider.getPermission(),
    requestPermission: async () =>
      devSettings.getState().locationPermission ?? provider.requestPermission(),
    async getPosition() {
      const { city } = devSettings.getState();
      return city ? CITY_COORDINATES[city] : provider.getPosition();
    },
  };
}

function overrideNotifier(notifier: Notifier): Notifier {
  return {
    ...notifier,
    permission: async () => devSettings.getState().notificationPermission ?? notifier.permission(),
    requestPermission: async () =>
      devSettings.getState().notificationPermission ?? notifier.requestPermission(),
  };
}

export function createDevWeatherProvider(clock: Clock): WeatherProvider {
  return createFakeWeatherProvider({
    getTime: clock.getTime,
    cities: loadGazetteer(),
    getScenario: () => devSettings.getState().scenario,
    getMode: () => devSettings.getState().mode,
  });
}

/** Adds fake weather to `baseServices` and applies the dev settings to them. */
export function createDevRuntime(baseServices: Omit<Services, 'weatherProvider'>): Runtime {
  const clock = createDevClock(
    baseServices.clock,
    () => runtime.database.place.getState()?.timezone ?? 'UTC',
  );
  const runtime: Runtime = createRuntime({
    ...baseServices,
    clock,
    weatherProvider: createDevWeatherProvider(clock),
    localeProvider: overrideObservable(baseServices.localeProvider, ({ language, region }) => ({
      ...(language && { languageCodes: [language] }),
      ...(region && {
        regionCode: region,
        temperatureUnit: null,
        measurementSystem: null,
        uses24HourClock: null,
      }),
    })),
    displayProvider: overrideObservable(
      baseServices.displayProvider,
      ({ fontScale, contrast, motion }) => ({
        ...(fontScale && { fontScale }),
        ...(contrast && { isStrongContrast: true }),
        ...(motion && { isReducedMotion: true }),
      }),
    ),
    locationProvider: overrideLocationProvider(baseServices.locationProvider),
    notifier: overrideNotifier(baseServices.notifier),
  });
  return runtime;
}
