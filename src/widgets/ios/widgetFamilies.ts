import type { WidgetFamily } from 'expo-widgets';

import type { WidgetName } from '@/domain/widgets/widgetSnapshot';

const HOME_SCREEN_FAMILIES: WidgetFamily[] = ['systemSmall', 'systemMedium'];
const LOCK_SCREEN_FAMILIES: WidgetFamily[] = [
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];

export const WIDGET_FAMILIES: Record<WidgetName, WidgetFamily[]> = {
  WeatherWithFact: ['systemMedium', 'systemLarge', 'accessoryRectangular'],
  CurrentWeather: [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES],
  NextSkyEvent: [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES],
  DailyFact: [...HOME_SCREEN_FAMILIES, 'accessoryRectangular'],
  NimboAdvice: [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES],
};
