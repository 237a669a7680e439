import { BERLIN, buildPlace, DENVER, HAMBURG } from '../../test/builders';
import { createFakeDevice, launchRuntime } from '../../test/fakeDevice';
import { changePlace } from './changePlace';
import { runDailyJob } from './runDailyJob';
import { runRetryable } from './runRetryable';
import { createRuntime } from './runtime';
import { updateSettings } from './updateSettings';

jest.useFakeTimers();

const createPendingPromise = () => new Promise<never>(() => {});

describe('forecast requests', () => {
  it('shares one request between overlapping runs', async () => {
    const { services } = await createFakeDevice();
    const getForecast = jest.spyOn(services.weatherProvider, 'getForecast');
    const runtime = createRuntime(services);

    await Promise.all([runDailyJob(runtime, 'foreground'), runDailyJob(runtime, 'userRefresh')]);

    expect(getForecast).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['06:14', 'foreground', 0],
    ['06:15', 'foreground', 1],
    ['06:01', 'userRefresh', 1],
  ])(
    'with a cache from 06:00, a run at %s for %s makes %i',
    async (time, trigger, expectedCount) => {
      const device = await createFakeDevice();
      await launchRuntime(device);
      const getForecast = jest.spyOn(device.services.weatherProvider, 'getForecast');
      device.setTime(`2027-01-08T${time}+01:00`);

      await runDailyJob(createRuntime(device.services), trigger);

      expect(getForecast).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    [9999, null],
    [10_000, BERLIN.id],
  ])('after %i ms without a reply, the failed place is %s', async (durationMs, expectedPlaceId) => {
    const { services } = await createFakeDevice();
    jest.spyOn(services.weatherProvider, 'getForecast').mockImplementation(createPendingPromise);
    const runtime = createRuntime(services);

    void runDailyJob(runtime, 'foreground');
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(runtime.session.getState().failedForecastPlaceId).toBe(expectedPlaceId);
  });

  it('ignores a reply for the previous place', async () => {
    const { services } = await createFakeDevice();
    const berlinForecast = await services.weatherProvider.getForecast(52.52, 13.41);
    jest
      .spyOn(services.weatherProvider, 'getForecast')
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 5000, berlinForecast)),
      );
    const runtime = createRuntime(services);
    void runDailyJob(runtime, 'foreground');
    await jest.advanceTimersByTimeAsync(1000);

    await changePlace(runtime, DENVER);
    await jest.advanceTimersByTimeAsync(5000);

    expect(runtime.database.forecast.getState().placeId).toBe(DENVER.id);
  });
});

describe('overlapping runs', () => {
  /** Starts a run that is still publishing the widgets, as in an app that the system suspends. */
  async function startUnfinishedRun({ services }) {
    jest
      .spyOn(services.widgetPublisher, 'publishTimeline')
      .mockImplementationOnce(createPendingPromise);
    const runtime = createRuntime(services);
    void runDailyJob(runtime, 'foreground');
    await jest.advanceTimersByTimeAsync(100);
    return runtime;
  }

  /** Starts a run and delays the reply to each request by the next of `delaysMs`. */
  async function startRunWithDelays({ services }, ...delaysMs) {
    const forecast = await services.weatherProvider.getForecast(52.52, 13.41);
    const getForecast = jest.spyOn(services.weatherProvider, 'getForecast');
    for (const delayMs of delaysMs) {
      getForecast.mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, delayMs, forecast)),
      );
    }
    const runtime = createRuntime(services);
    void runDailyJob(runtime, 'foreground');
    await jest.advanceTimersByTimeAsync(100);
    return runtime;
  }

  it('builds the pack of a new date while the previous run is unfinished', async () => {
    const device = await createFakeDevice();
    const runtime = await startUnfinishedRun(device);
    device.setTime('2027-01-09T06:00+01:00');

    void runDailyJob(runtime, 'foreground');
    await jest.advanceTimersByTimeAsync(100);

    expect(runtime.database.packHistory.getState().packs.at(-1).date).toBe('2027-01-09');
  });

  it('requests a forecast for a user refresh while the previous run is unfinished', async () => {
    const device = await createFakeDevice();
    const runtime = await startUnfinishedRun(device);
    const getForecast = jest.spyOn(device.services.weatherProvider, 'getForecast');

    void runDailyJob(runtime, 'userRefresh');
    await jest.advanceTimersByTimeAsync(100);

    expect(getForecast).toHaveBeenCalledTimes(1);
  });

  it('replaces a request that was pending while the app was suspended for a day', async () => {
    const device = await createFakeDevice();
    const runtime = await startRunWithDelays(device, 1000);
    device.setTime('2027-01-09T06:00+01:00');

    void runDailyJob(runtime, 'foreground');
    await jest.advanceTimersByTimeAsync(1000);

    expect(runtime.database.forecast.getState().daily[0].date).toBe('2027-01-09');
  });

  it('builds no pack for a new place while its forecast is pending', async () => {
    const runtime = await startRunWithDelays(await createFakeDevice(), 1000, 5000);

    await changePlace(runtime, HAMBURG);
    await jest.advanceTimersByTimeAsync(2000);

    expect(runtime.database.packHistory.getState().packs).toEqual([]);
  });
});

it('keeps the retry of a failed user action when the job also fails to write', async () => {
  const device = await createFakeDevice();
  const runtime = await launchRuntime(device);
  jest.spyOn(device.services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
  const enableKidsMode = () => updateSettings(runtime, { kidsMode: true });
  await runRetryable(runtime, enableKidsMode);

  await runDailyJob(runtime, 'userRefresh');

  expect(runtime.session.getState().failedOperation).toBe(enableKidsMode);
});

describe('device mode', () => {
  const place = buildPlace({ mode: 'device' });

  async function resolveStoredPlace(options) {
    const runtime = await launchRuntime(await createFakeDevice({ place, ...options }));
    return runtime.database.place.getState();
  }

  it('keeps the place within 10 km', async () => {
    expect(await resolveStoredPlace({ position: { latRounded: 52.6, lonRounded: 13.41 } })).toEqual(
      place,
    );
  });

  it('changes the place beyond 10 km', async () => {
    const { id } = await resolveStoredPlace({ position: { latRounded: 52.62, lonRounded: 13.41 } });

    expect(id).toBe('52.62,13.41');
  });

  it('keeps the place when location services are off', async () => {
    expect(await resolveStoredPlace({ position: null })).toEqual(place);
  });

  it('switches to fixed mode when the permission is revoked', async () => {
    expect(await resolveStoredPlace({ position: HAMBURG, locationPermission: 'denied' })).toEqual(
      BERLIN,
    );
  });

  it('loads the forecast for the stored place when the position never arrives', async () => {
    const { services } = await createFakeDevice({ place });
    jest.spyOn(services.locationProvider, 'getPosition').mockImplementation(createPendingPromise);
    const runtime = createRuntime(services);

    void runDailyJob(runtime, 'foreground');
    await jest.advanceTimersByTimeAsync(5000);

    expect(runtime.database.forecast.getState().placeId).toBe(place.id);
  });

  it('does not request a position in a background run', async () => {
    const { services } = await createFakeDevice({ place });
    const getPosition = jest.spyOn(services.locationProvider, 'getPosition');

    await runDailyJob(createRuntime(services), 'background');

    expect(getPosition).not.toHaveBeenCalled();
  });

  it('builds the pack after the location step has failed', async () => {
    const device = await createFakeDevice({ place });
    jest.spyOn(device.services.locationProvider, 'getPermission').mockRejectedValue(new Error());

    const runtime = await launchRuntime(device);

    expect(runtime.database.packHistory.getState().packs).toHaveLength(1);
  });
});
