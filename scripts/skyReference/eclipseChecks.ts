import { Body, DEG2RAD } from 'astronomy-engine';

import { wrapDegrees } from '@/domain/numeric';
import { EARTH_RADIUS_KM, getDistanceKm, roundCoordinates } from '@/domain/place/place';
import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import { findHorizonCrossing } from '@/domain/sky/horizonViewing';
import { createIntervalAround, type Interval } from '@/domain/sky/intervals';
import { MS_PER_DEGREE, type SkyPlace } from '@/domain/sky/skyDay';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { addDays, MINUTE_MS, type EpochMs } from '@/domain/time';

import type { Comparer, CsvRow } from './comparer';
import { findTableEvents, matchEvents } from './matchEvents';

const GLOBAL_TOLERANCE_MINUTES = 2;
const LOCAL_TOLERANCE_MINUTES = 1;
const POSITION_TOLERANCE_KM = 0.5 * DEG2RAD * EARTH_RADIUS_KM;
const ALTITUDE_TOLERANCE_DEG = 1;
const MIN_PENUMBRAL_MAGNITUDE = 0.6;

function matchEclipses(
  comparer: Comparer,
  rows: CsvRow[],
  kind: 'lunarEclipse' | 'solarEclipse',
): { event: SkyEvent; row: CsvRow }[] {
  const expectedEvents = rows.map((row) => ({
    idPrefix: kind,
    time: Date.parse(row.peak_time_utc),
    row,
  }));
  return matchEvents(comparer, expectedEvents, findTableEvents([kind]), GLOBAL_TOLERANCE_MINUTES);
}

function compareInterval(
  comparer: Comparer,
  label: string,
  actual: Interval | undefined,
  expected: Interval,
  toleranceMinutes: number,
): void {
  comparer.compareTime(`${label} start`, actual?.start, expected.start, toleranceMinutes);
  comparer.compareTime(`${label} end`, actual?.end, expected.end, toleranceMinutes);
}

function getRowPlace(row: CsvRow): SkyPlace {
  return {
    ...roundCoordinates(Number(row.latitude_deg), Number(row.longitude_deg)),
    timezone: 'UTC',
  };
}

function findEclipseAt(place: SkyPlace, row: CsvRow): SkyEvent | undefined {
  const startDate = addDays(row.peak_time_utc.slice(0, 10), -1);
  return findSkyEvents(place, startDate, 3, ['lunarEclipse', 'solarEclipse']).at(0);
}

/** Returns the place on the equator where it is midnight at `time`, so a full moon is high. */
function getMidnightPlace(time: EpochMs): SkyPlace {
  return { ...roundCoordinates(0, wrapDegrees(-time / MS_PER_DEGREE)), timezone: 'UTC' };
}

export function checkLunarEclipses(rows: CsvRow[], comparer: Comparer): void {
  const noticeableRows = rows.filter(
    (row) => Number(row.penumbral_magnitude) >= MIN_PENUMBRAL_MAGNITUDE,
  );
  for (const { row } of matchEclipses(comparer, noticeableRows, 'lunarEclipse')) {
    const label = row.peak_time_utc;
    const time = Date.parse(row.peak_time_utc);
    const event = findEclipseAt(getMidnightPlace(time), row);
    comparer.compareValue(`${label} visibleHere`, event?.visibleHere, true);
    comparer.compareValue(`${label} card`, event?.cardTemplateId, `${row.type}-lunar-eclipse`);

    for (const [phase, actual] of Object.entries({ partial: event, total: event?.centralPhase })) {
      const semiDurationMinutes = row[`${phase}_semi_duration_min`];
      if (semiDurationMinutes === '') continue;
      const expected = createIntervalAround(time, Number(semiDurationMinutes) * MINUTE_MS);
      compareInterval(comparer, `${label} ${phase}`, actual, expected, GLOBAL_TOLERANCE_MINUTES);
    }
  }
}

export function checkSolarEclipses(rows: CsvRow[], comparer: Comparer): void {
  for (const { event: greenwichEvent, row } of matchEclipses(comparer, rows, 'solarEclipse')) {
    const label = row.peak_time_utc;
    const place = getRowPlace(row);
    if (greenwichEvent.visibleFrom) {
      const errorKm = getDistanceKm(greenwichEvent.visibleFrom, place);
      comparer.compareNumber(`${label} visibleFrom error in km`, errorKm, 0, POSITION_TOLERANCE_KM);
    }

    const event = findEclipseAt(place, row);
    // A hybrid eclipse is total at greatest eclipse.
    const type = row.type === 'hybrid' ? 'total' : row.type;
    comparer.compareValue(`${label} visibleHere`, event?.visibleHere, true);
    comparer.compareValue(`${label} card`, event?.cardTemplateId, `${type}-solar-eclipse`);
    comparer.compareTime(
      `${label} peak`,
      event?.peak,
      Date.parse(row.peak_time_utc),
      GLOBAL_TOLERANCE_MINUTES,
    );
    comparer.compareNumber(
      `${label} altitudeDeg`,
      event?.altitudeDeg,
      Number(row.sun_altitude_deg),
      ALTITUDE_TOLERANCE_DEG,
    );
  }
}

function parsePhase(row: CsvRow, phase: 'partial' | 'central'): Interval {
  return {
    start: Date.parse(row[`${phase}_begin_time_utc`]),
    end: Date.parse(row[`${phase}_end_time_utc`]),
  };
}

/** The table includes contacts below the horizon, whereas the event is clipped. */
function getExpectedWindow(row: CsvRow): Interval {
  const phase = parsePhase(row, 'partial');
  return {
    start: findHorizonCrossing(Body.Sun, 'rise', getRowPlace(row), phase) ?? phase.start,
    end: findHorizonCrossing(Body.Sun, 'set', getRowPlace(row), phase) ?? phase.end,
  };
}

export function checkLocalSolarEclipses(rows: CsvRow[], comparer: Comparer): void {
  for (const row of rows) {
    const label = row.peak_time_utc;
    const event = findEclipseAt(getRowPlace(row), row);
    comparer.compareValue(`${label} card`, event?.cardTemplateId, `${row.type}-solar-eclipse`);
    comparer.compareTime(
      `${label} peak`,
      event?.peak,
      Date.parse(row.peak_time_utc),
      LOCAL_TOLERANCE_MINUTES,
    );
    comparer.compareNumber(
      `${label} altitudeDeg`,
      event?.altitudeDeg,
      Number(row.peak_altitude_deg),
      ALTITUDE_TOLERANCE_DEG,
    );
    compareInterval(
      comparer,
      `${label} window`,
      event,
      getExpectedWindow(row),
      LOCAL_TOLERANCE_MINUTES,
    );
    if (row.type !== 'partial') {
      const expected = parsePhase(row, 'central');
      compareInterval(
        comparer,
        `${label} central`,
        event?.centralPhase,
        expected,
        LOCAL_TOLERANCE_MINUTES,
      );
    }
  }
}
