import { ApsisKind, Body } from 'astronomy-engine';

import { createEphemeris } from '@/domain/sky/ephemeris';
import { findAdjacentApsides } from '@/domain/sky/moon';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { DAY_MS } from '@/domain/time';

import type { Comparer, CsvRow } from './comparer';
import { findTableEvents, matchEvents } from './matchEvents';

const PHASE_TOLERANCE_MINUTES = 3;
const APSIS_TOLERANCE_MINUTES = 60;
const APSIS_TOLERANCE_KM = 30;

const ID_PREFIXES_BY_PHASE: Record<string, string> = {
  new_moon: 'moonPhase-newMoon',
  first_quarter: 'moonPhase-firstQuarter',
  full_moon: 'fullMoon',
  last_quarter: 'moonPhase-lastQuarter',
};

export function checkMoonPhases(rows: CsvRow[], comparer: Comparer): void {
  const expectedEvents = rows.map((row) => ({
    idPrefix: ID_PREFIXES_BY_PHASE[row.phase],
    time: Date.parse(row.time_utc),
    row,
  }));
  const events = findTableEvents(['moonPhase', 'fullMoon']).filter(({ id }) =>
    Object.values(ID_PREFIXES_BY_PHASE).some((idPrefix) => id.startsWith(idPrefix)),
  );
  matchEvents(comparer, expectedEvents, events, PHASE_TOLERANCE_MINUTES);
}

/** Classifies a full moon by the published apsides before and after it. */
function getExpectedSize(rows: CsvRow[], { maximumAt }: SkyEvent): string {
  const nextIndex = rows.findIndex((row) => Date.parse(row.time_utc) > maximumAt);
  const distancesKm = rows
    .slice(nextIndex - 1, nextIndex + 1)
    .map((row) => Number(row.distance_km));
  const apogeeKm = Math.max(...distancesKm);
  const distanceKm = createEphemeris().getDistanceKm(Body.Moon, maximumAt);
  const proximity = (apogeeKm - distanceKm) / (apogeeKm - Math.min(...distancesKm));
  if (proximity >= 0.9) return 'supermoon';
  return proximity <= 0.1 ? 'micromoon' : 'ordinary';
}

export function checkLunarApsides(rows: CsvRow[], comparer: Comparer): void {
  for (const row of rows) {
    const time = Date.parse(row.time_utc);
    const [apsis] = findAdjacentApsides(time + DAY_MS);
    const label = `${row.event} of ${row.time_utc}`;
    comparer.compareValue(
      label,
      apsis.kind === ApsisKind.Pericenter ? 'perigee' : 'apogee',
      row.event,
    );
    comparer.compareTime(label, apsis.time.date.getTime(), time, APSIS_TOLERANCE_MINUTES);
    comparer.compareNumber(label, apsis.dist_km, Number(row.distance_km), APSIS_TOLERANCE_KM);
  }
  for (const event of findTableEvents(['fullMoon'])) {
    comparer.compareValue(
      `${event.id} size`,
      event.measurements.size,
      getExpectedSize(rows, event),
    );
  }
}
