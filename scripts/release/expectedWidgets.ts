/** Repeats the names in the source on purpose: renaming a released widget removes it from phones. */
export const EXPECTED_WIDGET_NAMES = [
  'CurrentWeather',
  'DailyFact',
  'NextSkyEvent',
  'NimboAdvice',
  'WeatherWithFact',
];
