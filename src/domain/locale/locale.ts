export type Language = 'en' | 'de';

/** `LocalizedFields<'title'>` is `{ titleEn: string; titleDe: string }`. */
export type LocalizedFields<Field extends string> = Record<
  `${Field}${Capitalize<Language>}`,
  string
>;

/** The device's settings; `null` means that the system does not report the value. */
export interface DeviceLocale {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  uses24HourClock: boolean | null;
}

export interface Locale {
  language: Language;
  /** The BCP 47 tag for number and date formats. */
  formatTag: 'en-GB' | 'en-US' | 'de-DE';
  temperatureUnit: 'celsius' | 'fahrenheit';
  /** `uk` uses miles and mph, and metric units otherwise. */
  measurementSystem: 'metric' | 'us' | 'uk';
  uses24HourClock: boolean;
}

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode === 'en' || languageCode === 'de';
}

/** Explicit device settings take precedence over the region; the defaults are English and metric. */
export function resolveLocale(device: DeviceLocale): Locale {
  const language = device.languageCodes.find(isLanguage) ?? 'en';
  const isUsRegion = device.regionCode === 'US';
  const englishFormatTag = isUsRegion ? 'en-US' : 'en-GB';
  return {
    language,
    formatTag: language === 'de' ? 'de-DE' : englishFormatTag,
    temperatureUnit: device.temperatureUnit ?? (isUsRegion ? 'fahrenheit' : 'celsius'),
    measurementSystem: device.measurementSystem ?? (isUsRegion ? 'us' : 'metric'),
    uses24HourClock: device.uses24HourClock ?? !isUsRegion,
  };
}
