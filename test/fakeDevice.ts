import { createStore } from 'zustand/vanilla';

import type { OwnedCard } from '@/domain/album/album';
import type { DeviceLocale } from '@/domain/locale/locale';
import type { Coordinates, Place } from '@/domain/place/place';
import type { DisplayPreferences } from '@/domain/settings/displayPreferences';
import type { PermissionState } from '@/domain/settings/permission';
import type { Settings } from '@/domain/settings/settings';
import { createDatabase } from '@/storage/database';
import { runDailyJob } from '@/usecases/runDailyJob';
import { createRuntime } from '@/usecases/runtime';

import {
  createFakeWeatherProvider,
  type WeatherMode,
  type WeatherScenario,
} from '../dev/fakeWeather';
import { createMemoryKeyValueStore } from '../dev/memoryKeyValueStore';
import { createStandInServices } from '../dev/standInServices';
import { BERLIN, buildDeviceLocale } from './builders';
import { TEST_CITIES } from './cities';
import { createFakeNotifier } from './fakeNotifier';

export interface DeviceOptions {
  /** An ISO 8601 instant. The default is 06:00 on 8 January 2027 in Berlin. */
  time?: string;
  scenario?: WeatherScenario;
  weatherMode?: WeatherMode;
  locationPermission?: PermissionState;
  /** `null` means that location services are switched off. */
  position?: Coordinates | null;
  locale?: Partial<DeviceLocale>;
  display?: Partial<DisplayPreferences>;
  /** The stored place; `null` is a fresh install. */
  place?: Place | null;
  settings?: Partial<Settings>;
  ownedCards?: OwnedCard[];
}

/** Creates the services and stored state of one phone. Its public fields can be reassigned. */
export async function createFakeDevice({
  time = '2027-01-08T06:00+01:00',
  scenario = 'hoarfrost',
  weatherMode = 'ok',
  locationPermission = 'granted',
  position = BERLIN,
  locale,
  display,
  place = BERLIN,
  settings,
  ownedCards,
}: DeviceOptions = {}) {
  const standIns = createStandInServices();
  const timeStore = createStore(() => Date.parse(time));

  const device = {
    scenario,
    weatherMode,
    locationPermission,
    position,
    setTime: (instant: string | number) => timeStore.setState(new Date(instant).getTime()),
    services: {
      ...standIns,
      clock: { getTime: timeStore.getState, subscribe: timeStore.subscribe },
      displayProvider: createStore(() => ({
        ...standIns.displayProvider.getState(),
        isReducedMotion: true,
        ...display,
      })),
      keyValueStore: createMemoryKeyValueStore(),
      localeProvider: createStore(() => buildDeviceLocale(locale)),
      locationProvider: {
        ...standIns.locationProvider,
        getPermission: async () => device.locationPermission,
        requestPermission: async () => device.locationPermission,
        async getPosition() {
          if (!device.position) throw new Error('location services are disabled');
          return { latRounded: device.position.latRounded, lonRounded: device.position.lonRounded };
        },
      },
      notifier: createFakeNotifier(),
      weatherProvider: createFakeWeatherProvider({
        getTime: timeStore.getState,
        cities: TEST_CITIES,
        getScenario: () => device.scenario,
        getMode: () => device.weatherMode,
      }),
    },
  };

  const database = createDatabase(device.services.keyValueStore);
  if (place) {
    await database.place.update(() => place);
    await database.settings.update((defaults) => ({
      ...defaults,
      onboarded: true,
      morningNoticeOffered: true,
      ...settings,
    }));
  }
  if (ownedCards) {
    const cardsById = Object.fromEntries(ownedCards.map((card) => [card.templateId, card]));
    await database.album.update((album) => ({ ...album, ownedCards: cardsById }));
  }
  return device;
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

/** Starts a new process on `device` without UI, runs the daily job and returns the runtime. */
export async function launchRuntime(device: FakeDevice) {
  const runtime = createRuntime(device.services);
  await runDailyJob(runtime, 'foreground');
  return runtime;
}
