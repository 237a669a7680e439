import { getCard } from '@/domain/cards/catalogue';
import { createEventLink } from '@/domain/links/appLinks';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { findCloudOutlook } from '@/domain/skyView/cloudOutlook';
import { findNextEvent, getEventDate, isCalendarEvent } from '@/domain/skyView/eventList';
import { countDaysBetween, getLocalDate, type IsoDate } from '@/domain/time';
import type { Forecast } from '@/domain/weather/forecast';
import { getCardKey } from '@/domain/widgets/artKeys';
import { getTimelineEnd } from '@/domain/widgets/snapshotTimes';
import { EVENT_SYMBOLS } from '@/domain/widgets/systemSymbols';
import type { MessageContent, WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { formatEventName, formatEventTiming, formatInterval } from '@/translations/skyTexts';
import type { Translate } from '@/translations/translate';

import { listChanges } from './listChanges';
import { createNoticeContent } from './noticeContent';
import { getArtPalettes } from './palettes';
import { createDetail, createTitle } from './paragraphs';
import type { TimelineContext } from './timelineInput';
import { isForecastUsable } from './usableForecast';

interface SkyState {
  event: SkyEvent | undefined;
  today: IsoDate;
  forecast: Forecast | null;
}

/** `dayCount` is negative while a window that opened before midnight is still open. */
function formatCountdown(t: Translate, dayCount: number): string {
  if (dayCount < 0) return t('widgets.now');
  if (dayCount === 0) return t('sky.today');
  return dayCount === 1 ? t('sky.tomorrow') : t('widgets.inDays', { dayCount });
}

/** There is room for one note, and eye safety takes precedence over the cloud outlook. */
function listNotes(t: Translate, event: SkyEvent, forecast: Forecast | null): string[] {
  if (getCard(event.cardTemplateId).safetyTopic === 'sun') return [t('widgets.sunSafety')];
  const outlook = findCloudOutlook(event, forecast);
  return outlook ? [t(`sky.clouds.${outlook}`)] : [];
}

function createSkyEventContent(
  { event, today, forecast }: SkyState,
  context: TimelineContext,
): MessageContent {
  if (!event) return createNoticeContent('noSkyEvent', context);
  const { localizer } = context;
  const { t, formatDate } = localizer;
  const { timezone } = context.place;

  const date = getEventDate(event, timezone);
  const name = formatEventName(localizer, event);
  const countdown = formatCountdown(t, countDaysBetween(today, date));
  const timing = isCalendarEvent(event)
    ? formatDate(date, 'weekdayDayMonthShort')
    : `${formatDate(date, 'weekdayShort')} ${formatInterval(localizer, event, timezone)}`;
  const spokenTiming = formatEventTiming(localizer, event, { today, timezone }, 'weekdayDayMonth');
  const notes = listNotes(t, event, forecast);

  return {
    layout: 'card',
    artKey: getCardKey(event.cardTemplateId),
    heading: countdown.toUpperCase(),
    paragraphs: [
      createTitle(name),
      createDetail(timing),
      ...notes.map((note) => createDetail(note, 2)),
    ],
    palettes: getArtPalettes(context),
    lockScreen: {
      symbol: EVENT_SYMBOLS[event.type],
      circularText: formatDate(date, 'dayMonthShort'),
      inlineText: `${countdown}: ${name}`,
      headline: name,
      lines: [timing, ...notes],
    },
    accessibilityLabel: `${t('sky.nextEvent')}: ${[name, spokenTiming, ...notes].join(', ')}`,
    url: createEventLink(event.id, event.packDate),
  };
}

export function buildSkyEventSnapshots(context: TimelineContext): WidgetSnapshot[] {
  const { skyEvents, forecast, now, place, snapshotTimes } = context;
  const eventEndTimes = skyEvents
    .map(({ end }) => Math.ceil(end))
    .filter((time) => now < time && time < getTimelineEnd(now, place.timezone));
  const times = [...snapshotTimes, ...eventEndTimes].sort((first, second) => first - second);
  return listChanges<SkyState>(times, (time) => ({
    event: findNextEvent(skyEvents, time),
    today: getLocalDate(time, place.timezone),
    forecast: isForecastUsable(forecast, time) ? forecast : null,
  })).map(({ time, state }) => ({ time, content: createSkyEventContent(state, context) }));
}
