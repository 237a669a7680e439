import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { BERLIN, buildDeviceLocale, DENVER } from '../../test/builders';
import { createFakeDevice, launchRuntime } from '../../test/fakeDevice';
import { changePlace } from './changePlace';
import { republishState, runDailyJob } from './runDailyJob';
import { setReminder } from './setReminder';
import { updateSettings } from './updateSettings';

const findEvent = (date, type) =>
  findSkyEvents(BERLIN, date, 1).find((event) => event.type === type);

/** Peaks at 17:52 in Berlin and is not visible in Denver. */
const LUNAR_ECLIPSE = findEvent('2028-12-31', 'lunarEclipse');

async function launchWithPermission(options = {}) {
  const device = await createFakeDevice({ time: '2028-12-20T12:00Z', ...options });
  const { notifier } = device.services;
  notifier.permissionState = 'granted';
  const listScheduled = () => [...notifier.scheduled.values()];
  return { device, notifier, listScheduled, runtime: await launchRuntime(device) };
}

async function launchWithReminder(options = {}, event = LUNAR_ECLIPSE) {
  const context = await launchWithPermission(options);
  await setReminder(context.runtime, event, true);
  return context;
}

async function travelTo(runtime, place) {
  await changePlace(runtime, place);
  await runDailyJob(runtime, 'foreground');
}

describe('event reminders', () => {
  it.each([
    [240, 180],
    [120, 60],
    [30, 0],
  ])('set %i min before the peak use a lead of %i min', async (remainingMin, expectedLeadMin) => {
    const time = new Date(LUNAR_ECLIPSE.peak - remainingMin * MINUTE_MS).toISOString();

    const { listScheduled } = await launchWithReminder({ time });

    expect(listScheduled()).toMatchObject([
      { fireAt: LUNAR_ECLIPSE.peak - expectedLeadMin * MINUTE_MS },
    ]);
  });

  it.each([
    ['2027-03-28T04:00+02:00', '2027-03-28T00:00+01:00'],
    ['2027-10-31T04:00+01:00', '2027-10-31T02:00+02:00'],
  ])('for a peak at %s fire at %s, across the offset change', async (peakTime, expectedTime) => {
    const event = { ...LUNAR_ECLIPSE, peak: Date.parse(peakTime) };

    const { listScheduled } = await launchWithReminder({ time: '2027-03-27T12:00Z' }, event);

    expect(listScheduled()).toMatchObject([{ fireAt: Date.parse(expectedTime) }]);
  });

  it('move when the lead time changes', async () => {
    const { runtime, listScheduled } = await launchWithReminder();

    await updateSettings(runtime, { reminderLeadMin: 1440 });
    await republishState(runtime);

    expect(listScheduled()).toMatchObject([{ fireAt: LUNAR_ECLIPSE.peak - 24 * HOUR_MS }]);
  });

  it('follow a change of language', async () => {
    const { device, runtime, listScheduled } = await launchWithReminder();

    device.services.localeProvider.setState(buildDeviceLocale({ languageCodes: ['de'] }));
    await republishState(runtime);

    expect(listScheduled()[0].body).toMatch(/^Der beste Moment ist am Sonntag um 17:5\d\.$/);
  });

  it('have the name of the event as their title after a restart', async () => {
    const conjunction = findSkyEvents(BERLIN, '2026-06-07', 5).find(
      ({ kind }) => kind === 'planetConjunction',
    );
    const { device, listScheduled } = await launchWithReminder(
      { time: '2026-06-01T12:00Z' },
      conjunction,
    );

    await launchRuntime(device);

    expect(listScheduled()).toMatchObject([{ title: 'Venus meets Jupiter' }]);
  });

  it('are restored after the system drops them', async () => {
    const { device, notifier, listScheduled } = await launchWithReminder();
    notifier.scheduled.clear();

    await launchRuntime(device);

    expect(listScheduled()).toHaveLength(1);
  });

  it('are not scheduled again after delivery', async () => {
    const { device, notifier, listScheduled } = await launchWithReminder();
    notifier.scheduled.clear();
    device.setTime(LUNAR_ECLIPSE.peak - 2 * HOUR_MS);

    await launchRuntime(device);

    expect(listScheduled()).toEqual([]);
  });

  it('are cancelled at a place where the event is not visible', async () => {
    const { runtime, listScheduled } = await launchWithReminder();

    await travelTo(runtime, DENVER);

    expect(listScheduled()).toEqual([]);
  });

  it('resume after a return to a place where the event is visible', async () => {
    const { runtime, listScheduled } = await launchWithReminder();
    await travelTo(runtime, DENVER);

    await travelTo(runtime, BERLIN);

    expect(listScheduled()).toHaveLength(1);
  });

  it('are cancelled where the event is not visible even without permission', async () => {
    const { runtime, notifier, listScheduled } = await launchWithReminder();
    notifier.permissionState = 'denied';

    await travelTo(runtime, DENVER);

    expect(listScheduled()).toEqual([]);
  });

  it('are removed after the peak', async () => {
    const { device } = await launchWithReminder();
    device.setTime(LUNAR_ECLIPSE.peak + MINUTE_MS);

    const runtime = await launchRuntime(device);

    expect(runtime.database.reminders.getState()).toEqual([]);
  });

  it('are audible by day', async () => {
    const { listScheduled } = await launchWithReminder();

    expect(listScheduled()[0].channel.isSilent).toBe(false);
  });

  it('are silent at night', async () => {
    const perseids = findEvent('2027-08-12', 'meteorShower');

    const { listScheduled } = await launchWithReminder({ time: '2027-08-01T12:00Z' }, perseids);

    expect(listScheduled()[0].channel.isSilent).toBe(true);
  });

  it('carry the eye-safety line for a solar eclipse', async () => {
    const solarEclipse = findEvent('2027-08-02', 'solarEclipse');

    const { listScheduled } = await launchWithReminder({ time: '2027-07-20T12:00Z' }, solarEclipse);

    expect(listScheduled()[0].body).toContain('Never look straight at the Sun');
  });
});

describe('morning notice', () => {
  it('is scheduled once after five activations and ten launches', async () => {
    const { device, runtime, listScheduled } = await launchWithPermission();

    for (let count = 0; count < 5; count += 1) {
      await updateSettings(runtime, { morningNotice: true });
      await republishState(runtime);
    }
    for (let count = 0; count < 10; count += 1) await launchRuntime(device);

    expect(listScheduled()).toMatchObject([{ repeatsDaily: true, url: 'skyfolio://pack' }]);
  });

  it('fires at 07:00 at the place', async () => {
    const { listScheduled } = await launchWithPermission({
      place: DENVER,
      settings: { morningNotice: true },
    });

    expect(listScheduled()[0].fireAt).toBe(Date.parse('2028-12-21T07:00-07:00'));
  });

  it.each([
    ['2027-03-27T12:00+01:00', '2027-03-28T07:00+02:00'],
    ['2027-10-30T12:00+02:00', '2027-10-31T07:00+01:00'],
  ])('scheduled at %s fires at %s, after the offset change', async (time, expectedTime) => {
    const { listScheduled } = await launchWithPermission({
      time,
      settings: { morningNotice: true },
    });

    expect(listScheduled()[0].fireAt).toBe(Date.parse(expectedTime));
  });

  it('is cancelled even if the system refuses to schedule a reminder', async () => {
    const { runtime, notifier } = await launchWithReminder({ settings: { morningNotice: true } });
    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('refused'));

    await updateSettings(runtime, { morningNotice: false });
    await republishState(runtime);

    expect(notifier.scheduled.has('morning-notice')).toBe(false);
  });

  it('is scheduled even if the system refuses to schedule a reminder', async () => {
    const { runtime, notifier } = await launchWithReminder();
    jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('refused'));

    await updateSettings(runtime, { morningNotice: true });
    await republishState(runtime);

    expect(notifier.scheduled.has('morning-notice')).toBe(true);
  });

  it('is cancelled when it is switched off', async () => {
    const { runtime, listScheduled } = await launchWithPermission({
      settings: { morningNotice: true },
    });

    await updateSettings(runtime, { morningNotice: false });
    await republishState(runtime);

    expect(listScheduled()).toEqual([]);
  });
});
