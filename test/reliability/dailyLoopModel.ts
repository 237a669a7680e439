/** Commands on a fake device, and the invariants that must hold after each of them. */
import * as fc from 'fast-check';

import { isPending } from '@/domain/reminders/reminder';
import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import { addDays, getLocalDate, HOUR_MS } from '@/domain/time';
import { STORAGE_KEYS } from '@/storage/database';
import { changePlace, locateDevice } from '@/usecases/changePlace';
import { openPack, revealAward } from '@/usecases/openPack';
import { republishState, runDailyJob } from '@/usecases/runDailyJob';
import { runRetryable } from '@/usecases/runRetryable';
import { createRuntime } from '@/usecases/runtime';
import { setReminder } from '@/usecases/setReminder';
import { resetAlbum } from '@/usecases/updateAlbum';
import { updateSettings } from '@/usecases/updateSettings';

import { BERLIN, buildPlace, DENVER, KATHMANDU, SYDNEY, TROMSO } from '../builders';
import { createFakeDevice } from '../fakeDevice';

const places = fc.constantFrom(BERLIN, DENVER, KATHMANDU, SYDNEY, TROMSO);

function createCommand(name, weight, argument = fc.constant(undefined)) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), argument) };
}

export const commandArbitrary = fc.oneof(
  createCommand('launch', 3),
  createCommand('openPack', 6),
  createCommand('kill', 2),
  createCommand('killWhileOpening', 2, fc.nat(3)),
  createCommand('runInBackground', 1),
  createCommand('shiftClock', 5, fc.constantFrom(1, 7, 19, 24, 24, -5, -24, 9000, -9000)),
  createCommand('travel', 2, places),
  createCommand('selectPlace', 1, places),
  createCommand('followDevice', 1),
  createCommand('setWeatherMode', 1, fc.constantFrom('ok', 'offline', 'refuse')),
  createCommand('failStorageCall', 2, fc.nat(8)),
  createCommand('toggleReminder', 2),
  createCommand(
    'changeSettings',
    1,
    fc.record({ reminderLeadMin: fc.constantFrom(60, 180, 1440), morningNotice: fc.boolean() }),
  ),
  createCommand('dropNotifications', 1),
  createCommand('resetAlbum', 1),
);

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

export async function createModel() {
  const device = await createFakeDevice({
    scenario: 'varied',
    place: buildPlace({ mode: 'device' }),
  });
  const { clock, keyValueStore, notifier } = device.services;
  const openedDates: string[] = [];
  let expectedSightings = {};
  let callsUntilFailure = -1;
  let process = null;

  const readStored = (name) =>
    JSON.parse(keyValueStore.values.get(STORAGE_KEYS[name]) ?? '{}').data;

  function throwIfFailureIsDue() {
    callsUntilFailure -= 1;
    if (callsUntilFailure === -1) throw new Error('injected storage failure');
  }

  /** Counts a write of the album that holds a pack with no revealed card as one opening. */
  function recordOpening(key) {
    const pack = key === STORAGE_KEYS.album && readStored('album').lastOpenedPack;
    if (!pack || pack.awards.some(({ isRevealed }) => isRevealed)) return;
    openedDates.push(pack.date);
    for (const { templateId } of pack.slots.filter((slot) => slot.templateId)) {
      expectedSightings[templateId] = (expectedSightings[templateId] ?? 0) + 1;
    }
  }

  /** A process stops at its first write after `remainingWriteCount` has reached 0. */
  function startProcess() {
    const newProcess = {
      remainingWriteCount: Infinity,
      runtime: createRuntime({
        ...device.services,
        keyValueStore: {
          ...keyValueStore,
          async getItem(key) {
            throwIfFailureIsDue();
            return keyValueStore.getItem(key);
          },
          async setItem(key, value) {
            if (newProcess.remainingWriteCount === 0) return new Promise(() => {});
            newProcess.remainingWriteCount -= 1;
            throwIfFailureIsDue();
            await keyValueStore.setItem(key, value);
            recordOpening(key);
          },
        },
      }),
    };
    return newProcess;
  }

  function assertScheduleMatchesReminders() {
    const now = clock.getTime();
    const expectedEntries = (readStored('reminders') ?? [])
      .filter((reminder) => isPending(reminder, now))
      .map(({ notificationId, fireAt }) => [notificationId, fireAt]);
    const scheduledEntries = [...notifier.scheduled]
      .filter(([, { fireAt, repeatsDaily }]) => !repeatsDaily && fireAt > now)
      .map(([id, { fireAt }]) => [id, fireAt]);
    expect(scheduledEntries.sort()).toEqual(expectedEntries.sort());
    expect(notifier.scheduled.has('morning-notice')).toBe(readStored('settings').morningNotice);
  }

  async function runJob(trigger) {
    process ??= startProcess();
    if (await runDailyJob(process.runtime, trigger)) assertScheduleMatchesReminders();
  }

  /** Brings the app to the foreground and runs `action`, unless the recovery screen is shown. */
  async function runUserAction(action) {
    await runJob('foreground');
    const { runtime } = process;
    if (runtime.session.getState().isStorageLoaded)
      await runRetryable(runtime, () => action(runtime));
  }

  async function openAndReveal(runtime) {
    await openPack(runtime);
    await revealAward(runtime, 'fact');
  }

  const commands = {
    launch: () => runJob('foreground'),
    runInBackground: () => runJob('background'),
    openPack: () => runUserAction(openAndReveal),
    kill: () => (process = null),
    async killWhileOpening(writeCount) {
      process ??= startProcess();
      process.remainingWriteCount = writeCount;
      void runUserAction(openAndReveal);
      await flushPromises();
      process = null;
    },
    shiftClock: (hours) => device.setTime(clock.getTime() + hours * HOUR_MS),
    travel: (place) => (device.position = place),
    selectPlace: (place) => runUserAction((runtime) => changePlace(runtime, place)),
    followDevice: () =>
      runUserAction(async (runtime) => changePlace(runtime, await locateDevice(runtime))),
    setWeatherMode: (mode) => (device.weatherMode = mode),
    failStorageCall: (callIndex) => (callsUntilFailure = callIndex),
    toggleReminder: () =>
      runUserAction(async (runtime) => {
        const place = runtime.database.place.getState();
        const date = addDays(getLocalDate(clock.getTime(), place.timezone), 2);
        const event = findSkyEvents(place, date, 2).find(({ visibleHere }) => visibleHere);
        const isOn = runtime.database.reminders
          .getState()
          .some(({ eventId }) => eventId === event?.id);
        if (event) await setReminder(runtime, event, !isOn);
      }),
    changeSettings: (changes) =>
      runUserAction(async (runtime) => {
        await updateSettings(runtime, changes);
        await republishState(runtime);
      }),
    dropNotifications: () => notifier.scheduled.clear(),
    resetAlbum: () =>
      runUserAction(async (runtime) => {
        await resetAlbum(runtime);
        expectedSightings = {};
      }),
  };

  function assertAlbumInvariants() {
    const ownedCards = Object.values(readStored('album')?.ownedCards ?? {});
    const storedSightings = ownedCards.map(({ templateId, sightings }) => [templateId, sightings]);
    expect(Object.fromEntries(storedSightings)).toEqual(expectedSightings);
    expect(openedDates).toEqual([...new Set(openedDates)]);
  }

  notifier.permissionState = 'granted';
  return {
    openedDates,
    async runCommand([name, argument]) {
      await commands[name](argument);
      await flushPromises();
      assertAlbumInvariants();
    },
  };
}
