import { addDays, HOUR_MS } from '@/domain/time';

const START_TIME = Date.parse('2026-12-02T00:00:00+01:00');

/** A minimal valid reply of docs/forecast-contract.md, for Berlin from 2 December 2026. */
export function buildForecastReply() {
  return {
    current: { temp: -3, code: 0, windKmh: 4 },
    hourly: Array.from({ length: 240 }, (_, index) => ({
      time: new Date(START_TIME + index * HOUR_MS).toISOString(),
      temp: -3,
    })),
    daily: Array.from({ length: 10 }, (_, index) => ({
      date: addDays('2026-12-02', index),
      min: -3,
      max: 4,
    })),
  };
}

/** The part of a `fetch` response that the HTTP weather provider reads. */
export function buildForecastResponse() {
  const chunks = [Buffer.from(JSON.stringify(buildForecastReply()))].values();
  return { ok: true, body: { getReader: () => ({ read: async () => chunks.next() }) } };
}
