import { SearchSunLongitude } from 'astronomy-engine';

import { DAY_MS, type EpochMs } from '@/domain/time';

import type { Comparer, CsvRow } from './comparer';
import { findTableEvents, FIRST_YEAR, isInTableYears, LAST_YEAR, matchEvents } from './matchEvents';

/** Narrow enough to detect a solar longitude that is taken for the equinox of date. */
const TOLERANCE_MINUTES = 60;

const PRECESSION_DEG_PER_YEAR = 0.01397;
const YEAR_MS = 365.25 * DAY_MS;
const SEARCH_RADIUS_DAYS = 10;

/** The table's other showers have no card. */
const SHOWER_IDS_BY_IAU_CODE: Record<string, string> = {
  QUA: 'quadrantids',
  ACE: 'alphaCentaurids',
  LYR: 'lyrids',
  ETA: 'etaAquariids',
  CAP: 'alphaCapricornids',
  SDA: 'deltaAquariids',
  PER: 'perseids',
  DRA: 'draconids',
  ORI: 'orionids',
  STA: 'southernTaurids',
  NTA: 'northernTaurids',
  LEO: 'leonids',
  GEM: 'geminids',
  URS: 'ursids',
};

/** Returns the peak after the March equinox of `year`. Unlike the app, it precesses the longitude. */
function computePeakTime(j2000LongitudeDeg: number, year: number): EpochMs {
  const yearFraction = j2000LongitudeDeg / 360;
  const longitudeDeg = j2000LongitudeDeg + PRECESSION_DEG_PER_YEAR * (year + yearFraction - 2000);
  const estimate = Date.UTC(year, 2, 20) + yearFraction * YEAR_MS;
  const searchStart = new Date(estimate - SEARCH_RADIUS_DAYS * DAY_MS);
  const peak = SearchSunLongitude(longitudeDeg, searchStart, 2 * SEARCH_RADIUS_DAYS);
  if (!peak)
    throw new RangeError(`no instant in ${year} has j2000LongitudeDeg ${j2000LongitudeDeg}`);
  return peak.date.getTime();
}

export function checkMeteorShowers(rows: CsvRow[], comparer: Comparer): void {
  const years = Array.from({ length: LAST_YEAR - FIRST_YEAR + 2 }, (_, index) => LAST_YEAR - index);
  const expectedEvents = rows
    .filter((row) => row.iau_code in SHOWER_IDS_BY_IAU_CODE)
    .flatMap((row) =>
      years.map((year) => ({
        idPrefix: `meteorShower-${SHOWER_IDS_BY_IAU_CODE[row.iau_code]}`,
        time: computePeakTime(Number(row.peak_solar_longitude_deg), year),
        row,
      })),
    )
    .filter(({ time }) => isInTableYears(time));
  const events = findTableEvents(['meteorShower']);

  for (const { event, row } of matchEvents(comparer, expectedEvents, events, TOLERANCE_MINUTES)) {
    const { id, skyCoordinates, measurements } = event;
    comparer.compareValue(`${id} raDeg`, skyCoordinates?.raDeg, Number(row.radiant_ra_deg));
    comparer.compareValue(`${id} decDeg`, skyCoordinates?.decDeg, Number(row.radiant_dec_deg));
    comparer.compareValue(`${id} rate`, measurements.zenithalHourlyRate, Number(row.zhr));
  }
}
