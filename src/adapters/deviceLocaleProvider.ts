import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DeviceLocale } from '@/domain/locale/locale';
import type { LocaleProvider } from '@/services/services';

function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const { regionCode, temperatureUnit, measurementSystem } = locales[0];
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode,
    temperatureUnit,
    measurementSystem,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}

/** System settings can change without a restart, so they are read again on each activation. */
export function createDeviceLocaleProvider(): LocaleProvider {
  const store = createStore(readDeviceLocale);
  AppState.addEventListener('change', () => {
    const locale = readDeviceLocale();
    if (JSON.stringify(locale) !== JSON.stringify(store.getState())) store.setState(locale);
  });
  return store;
}
