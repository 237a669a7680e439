import type { WidgetName } from '@/domain/widgets/widgetSnapshot';

/** Two launcher cells. Every widget is initially two cells high, and the user can enlarge it. */
export const MIN_WIDGET_SIZE_DP = 110;

const TWO_CELLS = { cellCount: 2, minWidthDp: MIN_WIDGET_SIZE_DP };
const FOUR_CELLS = { cellCount: 4, minWidthDp: 250 };

export const WIDGET_WIDTHS: Record<WidgetName, { cellCount: number; minWidthDp: number }> = {
  WeatherWithFact: FOUR_CELLS,
  CurrentWeather: TWO_CELLS,
  NextSkyEvent: TWO_CELLS,
  DailyFact: TWO_CELLS,
  NimboAdvice: TWO_CELLS,
};
