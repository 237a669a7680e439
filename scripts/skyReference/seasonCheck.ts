import type { Comparer, CsvRow } from './comparer';
import { findTableEvents, matchEvents } from './matchEvents';

const TOLERANCES_MINUTES = { seasonStart: 3, earthApsis: 180 };

/** The cards are those of the northern hemisphere. */
const EXPECTATIONS: Record<string, { kind: string; cardId: string }> = {
  march_equinox: { kind: 'seasonStart', cardId: 'spring-equinox' },
  june_solstice: { kind: 'seasonStart', cardId: 'longest-day' },
  september_equinox: { kind: 'seasonStart', cardId: 'autumn-equinox' },
  december_solstice: { kind: 'seasonStart', cardId: 'shortest-day' },
  perihelion: { kind: 'earthApsis', cardId: 'perihelion' },
  aphelion: { kind: 'earthApsis', cardId: 'aphelion' },
};

export function checkSeasons(rows: CsvRow[], comparer: Comparer): void {
  for (const kind of ['seasonStart', 'earthApsis'] as const) {
    const expectedEvents = rows
      .filter((row) => EXPECTATIONS[row.event].kind === kind)
      .map((row) => ({ idPrefix: kind, time: Date.parse(row.time_utc), row }));
    const pairs = matchEvents(
      comparer,
      expectedEvents,
      findTableEvents([kind]),
      TOLERANCES_MINUTES[kind],
    );
    for (const { event, row } of pairs) {
      comparer.compareValue(
        `${event.id} card`,
        event.cardTemplateId,
        EXPECTATIONS[row.event].cardId,
      );
    }
  }
}
