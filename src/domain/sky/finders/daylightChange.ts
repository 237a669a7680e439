import { DAY_MS, HOUR_MS } from '../../time';
import { createCalendarEvent } from '../calendarEvents';
import { getDayLengthRangeMs, getSunPath } from '../daylight';
import { getMidpoint } from '../intervals';
import type { SkyDay } from '../skyDay';
import type { SkyEvent } from '../skyEvent';

/** Finds each date on which the change in day length since the last solstice passes a whole hour. */
export function findDaylightChange(day: SkyDay): SkyEvent[] {
  const lengthMs = getSunPath(day, day.night.start).dayLengthMs;
  const previousLengthMs = getSunPath(day, day.night.start - DAY_MS).dayLengthMs;
  const change = lengthMs > previousLengthMs ? 'gained' : 'lost';
  const { min, max } = getDayLengthRangeMs(day.place);
  const solsticeLengthMs = change === 'gained' ? min : max;

  const [previousChangeHours, changeHours] = [previousLengthMs, lengthMs].map((dayLengthMs) =>
    Math.floor(Math.abs(dayLengthMs - solsticeLengthMs) / HOUR_MS),
  );
  if (changeHours <= previousChangeHours) return [];

  return [
    createCalendarEvent(day, {
      kind: 'daylightChange',
      variant: `${change}${changeHours}`,
      maximumAt: getMidpoint(day.calendarDay),
      measurements: { change, changeHours },
    }),
  ];
}
