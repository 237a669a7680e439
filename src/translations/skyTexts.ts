import { findMatchingCards, getCard } from '@/domain/cards/catalogue';
import type { Interval } from '@/domain/sky/intervals';
import type { HorizontalPosition } from '@/domain/sky/positions';
import type { EventNameFields, SkyEvent } from '@/domain/sky/skyEvent';
import { getCompassPoint } from '@/domain/skyView/directions';
import { getEventDate, isCalendarEvent } from '@/domain/skyView/eventList';
import type { Planet, SkyBody } from '@/domain/skyView/skyBodies';
import type { SkyScene } from '@/domain/skyView/skyScene';
import { countDaysBetween, getLocalDate, type EpochMs, type IsoDate } from '@/domain/time';
import { findRegion } from '@/domain/world/regions';

import type { DateStyle } from './dateFormatter';
import type { Localizer } from './localizer';

/** The date and the zone at the current place. */
export interface LocalCalendar {
  today: IsoDate;
  timezone: string;
}

const MAX_DESCRIBED_CONSTELLATIONS = 4;

/** Returns the title of the event's card, or a more specific name if the card covers many events. */
export function formatEventName(
  { t, formatContent }: Localizer,
  { cardTemplateId, bodies = [], measurements = {} }: EventNameFields,
): string {
  const { kind } = measurements;
  if (kind === 'planetConjunction') {
    const [first, second] = bodies.map((body) => t(`sky.bodies.${body as Planet}`));
    return t('sky.names.conjunction', { first, second });
  }
  if (kind === 'daylightChange' && measurements.changeHours !== 1) {
    const key = measurements.change === 'gained' ? 'sky.names.gained' : 'sky.names.lost';
    return t(key, { count: Number(measurements.changeHours) });
  }
  // The rarest card of a shower can be one that several showers share.
  const showerCard =
    kind === 'meteorShower'
      ? findMatchingCards('sky', { kind, shower: measurements.shower }).at(0)
      : undefined;
  return formatContent(showerCard ?? getCard(cardTemplateId), 'title');
}

function formatRelativeDate(
  { t, formatDate }: Localizer,
  date: IsoDate,
  today: IsoDate,
  style: DateStyle,
): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('sky.today');
  return dayCount === 1 ? t('sky.tomorrow') : formatDate(date, style);
}

/** Returns "Today, 19:00" or "Fri 22 Jan, 19:00". */
export function formatMoment(
  localizer: Localizer,
  time: EpochMs,
  { today, timezone }: LocalCalendar,
): string {
  const date = getLocalDate(time, timezone);
  const dateText = formatRelativeDate(localizer, date, today, 'weekdayDayMonthShort');
  return `${dateText}, ${localizer.formatTime(time, timezone)}`;
}

/** Returns the time alone on `referenceDate`, and "Sat 00:45" on another date. */
export function formatNearbyTime(
  { formatDate, formatTime }: Localizer,
  time: EpochMs,
  referenceDate: IsoDate,
  timezone: string,
): string {
  const date = getLocalDate(time, timezone);
  const timeText = formatTime(time, timezone);
  return date === referenceDate ? timeText : `${formatDate(date, 'weekdayShort')} ${timeText}`;
}

export function formatInterval(
  { formatTime }: Localizer,
  { start, end }: Interval,
  timezone: string,
): string {
  // U+2060 prevents a line break after the dash.
  return `${formatTime(start, timezone)}–\u2060${formatTime(end, timezone)}`;
}

/** Returns "in South America", or `undefined` for an event that is visible at the place. */
export function formatEventRegion(
  { formatContent }: Localizer,
  { visibleFrom }: SkyEvent,
): string | undefined {
  return visibleFrom && formatContent(findRegion(visibleFrom), 'phrase');
}

/** Returns the date, followed by the best window or by the region in which the event is visible. */
export function formatEventTiming(
  localizer: Localizer,
  event: SkyEvent,
  { today, timezone }: LocalCalendar,
  dateStyle: DateStyle = 'weekdayDayMonthShort',
): string {
  const { t, formatTime } = localizer;
  const eventDate = getEventDate(event, timezone);
  const dateText = formatRelativeDate(localizer, eventDate, today, dateStyle);
  if (isCalendarEvent(event)) return dateText;
  if (!event.visibleHere) return `${dateText} · ${formatEventRegion(localizer, event)}`;
  if (eventDate < today && getLocalDate(event.end, timezone) === today) {
    return `${t('sky.today')} · ${t('sky.until', { time: formatTime(event.end, timezone) })}`;
  }
  return `${dateText} · ${formatInterval(localizer, event, timezone)}`;
}

export function formatDirection({ t }: Localizer, azimuthDeg: number): string {
  return t(`sky.directions.${getCompassPoint(azimuthDeg)}`);
}

/** Returns the values of the `direction` and `altitude` placeholders. */
export function formatPosition(
  localizer: Localizer,
  { azimuthDeg, altitudeDeg }: HorizontalPosition,
): { direction: string; altitude: string } {
  return {
    direction: formatDirection(localizer, azimuthDeg),
    altitude: localizer.formatQuantity(Math.max(0, Math.round(altitudeDeg)), 'degrees'),
  };
}

export function describeBody(localizer: Localizer, appearance: SkyBody): string {
  const name = localizer.t(`sky.bodies.${appearance.body}`);
  return localizer.t('sky.view.bodyPosition', { name, ...formatPosition(localizer, appearance) });
}

/** Returns the accessible name of a picture of `scene`. */
export function describeScene(localizer: Localizer, { bodies, constellations }: SkyScene): string {
  const { t } = localizer;
  const names = constellations
    .slice(0, MAX_DESCRIBED_CONSTELLATIONS)
    .map(({ id }) => t(`sky.constellations.${id}`))
    .join(', ');
  return [
    t('sky.view.picture'),
    ...bodies.map((body) => describeBody(localizer, body)),
    ...(names ? [t('sky.view.constellations', { names })] : []),
  ].join('. ');
}
