import { Body } from 'astronomy-engine';

import { roundCoordinates } from '@/domain/place/place';
import { findHorizonCrossing, type HorizonCrossing } from '@/domain/sky/horizonViewing';
import { createIntervalAround } from '@/domain/sky/intervals';
import { HOUR_MS } from '@/domain/time';

import type { Comparer, CsvRow } from './comparer';

const TOLERANCE_MINUTES = 2;
const SEARCH_RADIUS_MS = 6 * HOUR_MS;

/** Checks the search that clips eclipses and that times the earliest and latest sunrise and sunset. */
export function checkRiseAndSet(rows: CsvRow[], comparer: Comparer): void {
  for (const row of rows) {
    const expected = Date.parse(row.time_utc);
    const actual = findHorizonCrossing(
      row.body === 'sun' ? Body.Sun : Body.Moon,
      row.event as HorizonCrossing,
      roundCoordinates(Number(row.latitude_deg), Number(row.longitude_deg)),
      createIntervalAround(expected, SEARCH_RADIUS_MS),
    );
    comparer.compareTime(Object.values(row).join(' '), actual, expected, TOLERANCE_MINUTES);
  }
}
