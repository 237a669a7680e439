import type { Comparer, CsvRow } from './comparer';
import { findTableEvents, matchEvents } from './matchEvents';

const TOLERANCE_MINUTES = 60;
const TOLERANCE_DEG = 0.2;

function getIdPrefix({ event, body }: CsvRow): string {
  const kind = event === 'opposition' ? 'opposition' : 'elongation';
  return `${kind}-${body[0].toUpperCase()}${body.slice(1)}`;
}

export function checkPlanetEvents(rows: CsvRow[], comparer: Comparer): void {
  const expectedEvents = rows
    .filter((row) => row.body !== 'neptune')
    .map((row) => ({ idPrefix: getIdPrefix(row), time: Date.parse(row.time_utc), row }));
  const events = findTableEvents(['opposition', 'elongation']);

  for (const { event, row } of matchEvents(comparer, expectedEvents, events, TOLERANCE_MINUTES)) {
    const { elongationDeg, sky } = event.measurements;
    comparer.compareNumber(
      `${event.id} elongationDeg`,
      elongationDeg,
      Number(row.elongation_deg),
      TOLERANCE_DEG,
    );
    if (event.kind === 'elongation') {
      comparer.compareValue(
        `${event.id} sky`,
        sky,
        row.event.endsWith('east') ? 'evening' : 'morning',
      );
    }
  }
}
