import type { Locale } from './locale';

/** The units in which values are stored and bundled. */
export const UNITS = [
  'celsius',
  'celsiusDelta',
  'kmh',
  'kmPerSecond',
  'km',
  'squareKm',
  'm',
  'cm',
  'mm',
  'tonnes',
  'kg',
  'g',
  'litres',
  'percent',
  'degrees',
  'days',
  'hours',
  'minutes',
  'seconds',
  /** A wall-clock time in hours: 16.5 is 16:30. */
  'hourOfDay',
  'number',
] as const;

export type Unit = (typeof UNITS)[number];

const US_CONVERSIONS = {
  kmh: { unit: 'mph', factor: 0.621371 },
  kmPerSecond: { unit: 'milesPerSecond', factor: 0.621371 },
  km: { unit: 'miles', factor: 0.621371 },
  squareKm: { unit: 'squareMiles', factor: 0.386102 },
  m: { unit: 'feet', factor: 3.28084 },
  cm: { unit: 'inches', factor: 1 / 2.54 },
  mm: { unit: 'inches', factor: 1 / 25.4 },
  tonnes: { unit: 'tons', factor: 1.10231 },
  kg: { unit: 'pounds', factor: 2.20462 },
  g: { unit: 'ounces', factor: 0.035274 },
  litres: { unit: 'gallons', factor: 0.264172 },
} as const;

type ConvertibleUnit = keyof typeof US_CONVERSIONS;

const CONVERTED_UNITS: Record<Locale['measurementSystem'], string[]> = {
  metric: [],
  uk: ['kmh', 'kmPerSecond', 'km', 'squareKm'],
  us: Object.keys(US_CONVERSIONS),
};

export type DisplayUnit = Unit | 'fahrenheit' | (typeof US_CONVERSIONS)[ConvertibleUnit]['unit'];

export interface Quantity {
  value: number;
  unit: DisplayUnit;
}

/** Converts `value` from `unit` to the unit that `locale` displays. The result is not rounded. */
export function convertQuantity(value: number, unit: Unit, locale: Locale): Quantity {
  if (locale.temperatureUnit === 'fahrenheit') {
    if (unit === 'celsius') return { value: value * 1.8 + 32, unit: 'fahrenheit' };
    if (unit === 'celsiusDelta') return { value: value * 1.8, unit };
  }
  if (!CONVERTED_UNITS[locale.measurementSystem].includes(unit)) return { value, unit };
  const conversion = US_CONVERSIONS[unit as ConvertibleUnit];
  return { value: value * conversion.factor, unit: conversion.unit };
}
