import { APP_LINKS } from '@/domain/links/appLinks';
import { getLocalDate, type EpochMs } from '@/domain/time';
import { getConditionMessageKey } from '@/domain/weather/conditionLabel';
import { getWeatherCondition } from '@/domain/weather/conditions';
import { isStale, type ForecastCache } from '@/domain/weather/forecast';
import { isDaylight, isDaylightAltitude } from '@/domain/weather/sunTimes';
import { getUpcomingHours, getWeatherAt } from '@/domain/weather/weatherAt';
import { getMoonlessScene } from '@/domain/weather/weatherScene';
import { getSceneKey, getSceneVariant, getSymbolKey } from '@/domain/widgets/artKeys';
import { getConditionSymbol } from '@/domain/widgets/systemSymbols';
import type { HourColumn, WeatherContent, WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

import { listChanges } from './listChanges';
import { createNoticeContent } from './noticeContent';
import { getArtPalettes } from './palettes';
import type { TimelineContext } from './timelineInput';
import { getForecastNoticeName, isForecastUsable } from './usableForecast';

const HOUR_COLUMN_COUNT = 4;

/** The texts that several snapshots share, so that each is formatted once. */
interface SharedTexts {
  hours: { time: EpochMs; column: HourColumn }[];
  staleLabel: string;
}

function formatSharedTexts(forecast: ForecastCache, context: TimelineContext): SharedTexts {
  const { place, now, snapshotTimes, localizer } = context;
  const { t, formatDate, formatHour, formatTemperature, formatTime } = localizer;
  const hours = getUpcomingHours(forecast, now, snapshotTimes.length + HOUR_COLUMN_COUNT);
  return {
    hours: hours.map(({ time, code, temp }) => ({
      time,
      column: {
        hour: formatHour(time, place.timezone),
        symbolKey: getSymbolKey(getWeatherCondition(code), isDaylight(place, time)),
        temperature: formatTemperature(temp),
      },
    })),
    staleLabel: t('widgets.updated', {
      weekday: formatDate(getLocalDate(forecast.fetchedAt, place.timezone), 'weekdayShort'),
      time: formatTime(forecast.fetchedAt, place.timezone),
    }),
  };
}

function createWeatherContent(
  time: EpochMs,
  sharedTexts: SharedTexts,
  context: TimelineContext,
): WeatherContent | null {
  const { forecast, place, localizer } = context;
  const { t, formatQuantity, formatTemperature } = localizer;
  if (!isForecastUsable(forecast, time)) return null;
  const weather = getWeatherAt(forecast, time);
  if (!weather) return null;

  const scene = getMoonlessScene(forecast, place, time);
  const isDay = isDaylightAltitude(scene.sunAltitudeDeg);
  const today = getLocalDate(time, place.timezone);
  const day = forecast.daily.find(({ date }) => date === today);
  const extremes = day && { max: formatTemperature(day.max), min: formatTemperature(day.min) };
  const extremeTexts = extremes ? [`↑${extremes.max}`, `↓${extremes.min}`] : [];
  const temperature = formatTemperature(weather.temp);
  const condition = t(getConditionMessageKey(weather, isDay));
  const staleLabel = isStale(forecast, time) ? sharedTexts.staleLabel : undefined;
  const spokenClauses = [
    condition,
    formatQuantity(weather.temp, 'celsius'),
    extremes && t('weather.spoken.highAndLow', extremes),
    staleLabel,
  ];

  return {
    layout: 'weather',
    artKey: getSceneKey(getSceneVariant(scene, isDay)),
    symbolKey: getSymbolKey(scene.condition, isDay),
    heading: place.label,
    anonymousTexts: { heading: t('widgets.yourWeather') },
    temperature,
    condition,
    extremes: extremeTexts,
    upcomingHours: sharedTexts.hours
      .filter((hour) => hour.time > time)
      .slice(0, HOUR_COLUMN_COUNT)
      .map(({ column }) => column),
    staleLabel,
    palettes: getArtPalettes(context),
    lockScreen: {
      symbol: getConditionSymbol(scene.condition, isDay),
      circularText: temperature,
      inlineText: `${temperature} ${condition}`,
      headline: `${temperature} ${place.label}`,
      lines: [condition, staleLabel ?? extremeTexts.join(' ')],
    },
    accessibilityLabel: `${place.label}: ${spokenClauses.filter(Boolean).join(', ')}`,
    url: APP_LINKS.today,
  };
}

export function buildWeatherSnapshots(context: TimelineContext): WidgetSnapshot[] {
  const { forecast, snapshotTimes } = context;
  const sharedTexts = forecast && formatSharedTexts(forecast, context);
  return listChanges(
    snapshotTimes,
    (time) => sharedTexts && createWeatherContent(time, sharedTexts, context),
  ).map(({ time, state: content }) => ({
    time,
    content: content ?? createNoticeContent(getForecastNoticeName(forecast), context),
  }));
}
