import { getCalendars, getLocales, type Locale } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DeviceLocale } from '@/domain/locale/locale';
import type { LocaleProvider } from '@/services/services';

/**
 * On Android the library derives the unit from the region and ignores the user's choice, which the
 * system reports in the `mu` extension of the language tag.
 */
function getTemperatureUnit({
  temperatureUnit,
  languageTag,
}: Locale): DeviceLocale['temperatureUnit'] {
  if (Platform.OS === 'ios') return temperatureUnit;
  if (languageTag.includes('-mu-celsius')) return 'celsius';
  return languageTag.includes('-mu-fahrenhe') ? 'fahrenheit' : null;
}

function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const { regionCode, measurementSystem } = locales[0];
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode,
    temperatureUnit: getTemperatureUnit(locales[0]),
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
