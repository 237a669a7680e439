import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/services';

import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createMemoryNotifier } from './memoryNotifier';

export const DEV_APP_LINK_URL = 'https://example.com/skyfolio';

const BERLIN_COORDINATES = { latRounded: 52.52, lonRounded: 13.41 };

/** An in-memory device in Berlin with every permission granted, for the browser, scripts and tests. */
export function createStandInServices(): Omit<Services, 'clock' | 'weatherProvider'> {
  return {
    appLinkUrl: DEV_APP_LINK_URL,
    displayProvider: createStore(() => ({
      fontScale: 1,
      isStrongContrast: false,
      isReducedMotion: false,
    })),
    keyValueStore: createMemoryKeyValueStore(),
    localeProvider: createStore(() => ({
      languageCodes: ['en'],
      regionCode: 'DE',
      temperatureUnit: null,
      measurementSystem: null,
      uses24HourClock: null,
    })),
    locationProvider: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      getPosition: async () => BERLIN_COORDINATES,
      watchHeading: () => () => {},
    },
    notifier: createMemoryNotifier(),
    shareService: { shareImage: async () => {} },
    widgetPublisher: { publishTimeline: async () => {} },
    openSystemSettings: async () => {},
    yieldToEventLoop: async () => {},
  };
}
