import type { Locale } from '@/domain/locale/locale';
import { convertQuantity, type DisplayUnit, type Unit } from '@/domain/locale/units';

import type { DateFormatter } from './dateFormatter';
import type { Translate } from './translate';

export interface QuantityFormatter {
  /** Formats with digit grouping and a true minus sign, rounded to `fractionDigits` (default 0). */
  formatNumber(value: number, fractionDigits?: number): string;
  /** Formats a temperature without its scale: "−3°". */
  formatTemperature(celsius: number): string;
  /**
   * Converts `value` from `unit` to the user's units: "−3 °C", "4 mph", "7 h 52 min".
   * `significantDigits` replaces the default rounding.
   */
  formatQuantity(value: number, unit: Unit, significantDigits?: number): string;
}

const MAGNITUDES = [
  { name: 'trillion', factor: 1e12 },
  { name: 'billion', factor: 1e9 },
  { name: 'million', factor: 1e6 },
] as const;

/** By default these units are rounded to integers even below 10. */
const INTEGER_UNITS: Unit[] = ['celsius', 'celsiusDelta', 'kmh', 'percent', 'days'];

const MAX_FRACTION_DIGITS = 6;
const MAGNITUDE_SIGNIFICANT_DIGITS = 4;

function roundByDefault(value: number, unit: Unit): number {
  if (Math.abs(value) >= 1e6) return Number(value.toPrecision(MAGNITUDE_SIGNIFICANT_DIGITS));
  if (Math.abs(value) >= 10 || INTEGER_UNITS.includes(unit)) return Math.round(value);
  return Number(value.toFixed(Math.abs(value) < 1 ? 2 : 1));
}

export function createQuantityFormatter(
  locale: Locale,
  t: Translate,
  { formatHourOfDay }: DateFormatter,
): QuantityFormatter {
  const numberFormat = new Intl.NumberFormat(locale.formatTag, {
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  });

  function formatNumber(value: number, fractionDigits = 0): string {
    const roundedValue = Number(value.toFixed(fractionDigits));
    return (roundedValue < 0 ? '−' : '') + numberFormat.format(Math.abs(roundedValue));
  }

  function formatWithMagnitude(value: number): string {
    const magnitude = MAGNITUDES.find(({ factor }) => Math.abs(value) >= factor);
    if (!magnitude) return formatNumber(value, MAX_FRACTION_DIGITS);
    const count = value / magnitude.factor;
    return t(`units.${magnitude.name}`, { count, value: formatNumber(count, MAX_FRACTION_DIGITS) });
  }

  function appendUnit(value: number, unit: Exclude<DisplayUnit, 'hourOfDay'>): string {
    return t(`units.${unit}`, { count: value, value: formatWithMagnitude(value) });
  }

  /** Splits 60 or more minutes into hours and minutes, and seconds into minutes and seconds. */
  function formatDuration(value: number, unit: 'minutes' | 'seconds'): string {
    const quotient = appendUnit(Math.floor(value / 60), unit === 'minutes' ? 'hours' : 'minutes');
    return value % 60 === 0 ? quotient : `${quotient} ${appendUnit(value % 60, unit)}`;
  }

  function formatQuantity(
    sourceValue: number,
    sourceUnit: Unit,
    significantDigits?: number,
  ): string {
    const { value, unit } = convertQuantity(sourceValue, sourceUnit, locale);
    if (unit === 'hourOfDay') return formatHourOfDay(value);
    const roundedValue = significantDigits
      ? Number(value.toPrecision(significantDigits))
      : roundByDefault(value, sourceUnit);
    const isLongDuration = (unit === 'minutes' || unit === 'seconds') && roundedValue >= 60;
    return isLongDuration ? formatDuration(roundedValue, unit) : appendUnit(roundedValue, unit);
  }

  return {
    formatNumber,
    formatQuantity,
    formatTemperature: (celsius) =>
      `${formatNumber(Math.round(convertQuantity(celsius, 'celsius', locale).value))}°`,
  };
}
