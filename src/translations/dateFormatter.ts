import type { Locale } from '@/domain/locale/locale';
import { memoize } from '@/domain/memoize';
import { getLocalHour, HOUR_MS, type EpochMs, type IsoDate } from '@/domain/time';

const DATE_STYLES = {
  /** Fri */
  weekdayShort: { weekday: 'short' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** 8 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** 8 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday 8 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 8 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NO_BREAK_SPACE = '\u00A0';

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: IsoDate, style: DateStyle): string;
  /** Formats an instant in `timezone` as "16:11" or "4:11 PM". */
  formatTime(time: EpochMs, timezone: string): string;
  /** Formats the hour of an instant in `timezone` as "16" or "4 PM". */
  formatHour(time: EpochMs, timezone: string): string;
  /** Formats a wall-clock time in hours like `formatTime`: 16.5 is "16:30". */
  formatHourOfDay(hourOfDay: number): string;
}

export function createDateFormatter({ formatTag, uses24HourClock }: Locale): DateFormatter {
  // Constructing an `Intl.DateTimeFormat` is slow on Hermes, so each is created once, on first use.
  const getFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(formatTag, { ...options, timeZone: 'UTC' }),
  );

  function formatUtc(time: EpochMs, options: Intl.DateTimeFormatOptions): string {
    return getFormat(options).format(time);
  }

  const twelveHourOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', hourCycle: 'h12' };
  const timeOptions: Intl.DateTimeFormatOptions = { ...twelveHourOptions, minute: '2-digit' };

  function formatHourOfDay(hourOfDay: number): string {
    const time = Math.round(hourOfDay * HOUR_MS);
    // Hermes on Android maps `hourCycle: 'h23'` to the ICU symbol `k`, which formats 00:30 as 24:30.
    return uses24HourClock
      ? new Date(time).toISOString().slice(11, 16)
      : formatUtc(time, timeOptions).replace(/\s/g, NO_BREAK_SPACE);
  }

  return {
    // A line must not end after a German ordinal such as "8.".
    formatDate: (date, style) =>
      formatUtc(Date.parse(date), DATE_STYLES[style]).replace(/(\d\.) /, `$1${NO_BREAK_SPACE}`),
    formatTime: (time, timezone) => formatHourOfDay(getLocalHour(time, timezone)),
    formatHour(time, timezone) {
      const hour = Math.floor(getLocalHour(time, timezone));
      return uses24HourClock
        ? String(hour).padStart(2, '0')
        : formatUtc(hour * HOUR_MS, twelveHourOptions);
    },
    formatHourOfDay,
  };
}
