import { forecastReplySchema } from '@/adapters/forecastReplySchema';

import { createFakeDevice, launchRuntime } from '../../test/fakeDevice';
import { buildForecastReply } from '../../test/forecastReply';
import { runDailyJob } from './runDailyJob';

const { current, hourly, daily } = buildForecastReply();
const NULL_VALUES = { code: null, windKmh: null, cloudCover: null, sunrise: null, sunset: null };

/** Launches with a cached forecast. Later requests receive `reply`. */
async function launchWithNextReply(reply) {
  const device = await createFakeDevice({ time: '2026-12-02T06:00+01:00' });
  const runtime = await launchRuntime(device);
  device.services.weatherProvider.getForecast = async () => forecastReplySchema.parse(reply);
  return runtime;
}

it.each([
  ['only three days', { current, hourly: hourly.slice(0, 72), daily: daily.slice(0, 3) }],
  ['a null temperature', { current: { temp: null }, hourly, daily }],
])('keeps the cache after a reply with %s', async (_description, reply) => {
  const runtime = await launchWithNextReply(reply);
  const cache = runtime.database.forecast.getState();

  await runDailyJob(runtime, 'userRefresh');

  expect(runtime.database.forecast.getState()).toBe(cache);
});

it('stores the null optional values of a reply as absent and completes the job', async () => {
  const runtime = await launchWithNextReply({
    current: { ...current, ...NULL_VALUES },
    hourly: hourly.map((hour) => ({ ...hour, ...NULL_VALUES })),
    daily: daily.map((day) => ({ ...day, ...NULL_VALUES })),
  });

  expect(await runDailyJob(runtime, 'userRefresh')).toBe(true);
  expect(runtime.database.forecast.getState().current).toEqual({ temp: -3 });
});
