import { selectForecast } from '@/domain/weather/forecast';
import { getTimelineEnd, listSnapshotTimes } from '@/domain/widgets/snapshotTimes';
import { WIDGET_NAMES, type WidgetTimeline } from '@/domain/widgets/widgetSnapshot';

import { buildAdviceSnapshots } from './adviceSnapshots';
import { buildFactSnapshots } from './factSnapshots';
import { createNoticeContent } from './noticeContent';
import { buildSkyEventSnapshots } from './skyEventSnapshots';
import type { TimelineContext, TimelineInput } from './timelineInput';
import { buildWeatherSnapshots } from './weatherSnapshots';
import { buildWeatherWithFactSnapshots } from './weatherWithFactSnapshots';

function buildSetupTimeline(input: TimelineInput): WidgetTimeline {
  const snapshot = { time: input.now, content: createNoticeContent('notSetUp', input) };
  return Object.fromEntries(WIDGET_NAMES.map((name) => [name, [snapshot]])) as WidgetTimeline;
}

/**
 * Returns what each widget displays from `input.now` until it is out of date. The result depends
 * only on `input`.
 */
export function buildWidgetTimeline(input: TimelineInput): WidgetTimeline {
  const { now, place } = input;
  if (!place) return buildSetupTimeline(input);

  const context: TimelineContext = {
    ...input,
    place,
    forecast: selectForecast(input.forecast, place.id),
    snapshotTimes: listSnapshotTimes(now, place.timezone),
  };
  const weatherSnapshots = buildWeatherSnapshots(context);
  const factSnapshots = buildFactSnapshots(context);
  const lastSnapshot = {
    time: getTimelineEnd(now, place.timezone),
    content: createNoticeContent('outOfDate', context),
  };
  return {
    WeatherWithFact: [
      ...buildWeatherWithFactSnapshots(weatherSnapshots, factSnapshots, context),
      lastSnapshot,
    ],
    CurrentWeather: [...weatherSnapshots, lastSnapshot],
    NextSkyEvent: [...buildSkyEventSnapshots(context), lastSnapshot],
    DailyFact: [...factSnapshots, lastSnapshot],
    NimboAdvice: [...buildAdviceSnapshots(context), lastSnapshot],
  };
}
