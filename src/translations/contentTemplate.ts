import type { Measurements } from '@/domain/cards/condition';
import type { Unit } from '@/domain/locale/units';

import type { QuantityFormatter } from './quantityFormatter';

/** Captures the name or literal, and the optional unit, of `{name}`, `{name:unit}`, `{12.5:unit}`. */
export const PLACEHOLDER_PATTERN = /\{([\w.-]+)(?::(\w+))?\}/g;

const MIN_SIGNIFICANT_DIGITS = 2;

/** A converted literal keeps the precision of its source: 100 km is 62 miles, not 62.14. */
function countSignificantDigits(literal: string, unit: Unit): number | undefined {
  // The offset of the Fahrenheit scale needs whole degrees: 100 °C is 212 °F, not 210 °F.
  if (unit === 'celsius' && Math.abs(Number(literal)) <= 100) {
    return literal.includes('.') ? 3 : undefined;
  }
  const digits = literal.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  return Math.max(MIN_SIGNIFICANT_DIGITS, digits.length);
}

/**
 * Fills the placeholders of bundled content. `{name}` inserts `values[name]`; `{name:unit}` and
 * `{384400:km}` insert a quantity in the user's units. A placeholder without a value is kept.
 */
export function fillContentTemplate(
  template: string,
  values: Measurements,
  { formatQuantity }: QuantityFormatter,
): string {
  const text = template.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name: string, unit: Unit = 'number') => {
      if (Number.isFinite(Number(name))) {
        return formatQuantity(Number(name), unit, countSignificantDigits(name, unit));
      }
      const value = values[name] ?? placeholder;
      return typeof value === 'number' ? formatQuantity(value, unit) : value;
    },
  );
  // An abbreviated unit ("5 Std.") at the end of a sentence shares the sentence's full stop.
  return text.replace(/\.\./g, '.');
}
