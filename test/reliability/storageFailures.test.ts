import * as fc from 'fast-check';

import { collectPack } from '@/domain/album/collectPack';
import { createDatabase, STORAGE_KEYS } from '@/storage/database';
import { openPack, revealAward } from '@/usecases/openPack';
import { runRetryable } from '@/usecases/runRetryable';

import { createFakeDevice, launchRuntime } from '../fakeDevice';
import formatVersion1 from '../fixtures/storageFormat1.json';

/** The day after the last pack in the fixture. */
const TIME = '2027-01-11T06:00+01:00';

const FIXTURE_ALBUM = formatVersion1['skyfolio.album'].data;
const FIXTURE_CARD_COUNT = Object.keys(FIXTURE_ALBUM.ownedCards).length;

async function createDeviceFromFixture() {
  const device = await createFakeDevice({ place: null, time: TIME });
  const { values } = device.services.keyValueStore;
  for (const [key, value] of Object.entries(formatVersion1)) values.set(key, JSON.stringify(value));
  const readOwnedCards = () => JSON.parse(values.get(STORAGE_KEYS.album)).data.ownedCards;
  return { device, values, readOwnedCards };
}

async function runDailyLoop(device) {
  const runtime = await launchRuntime(device);
  if (!runtime.session.getState().isStorageLoaded) return runtime;
  await runRetryable(runtime, () => openPack(runtime));
  await runRetryable(runtime, () => revealAward(runtime, 'fact'));
  return runtime;
}

describe('format version 1', () => {
  it.each(Object.entries(STORAGE_KEYS))('opens the %s unchanged', async (name, key) => {
    const { device } = await createDeviceFromFixture();
    const repository = createDatabase(device.services.keyValueStore)[name];

    await repository.load();

    expect(repository.getState()).toEqual(formatVersion1[key].data);
  });
});

it('does not overwrite a value from a later format version', async () => {
  const { device, values } = await createDeviceFromFixture();
  values.set(STORAGE_KEYS.album, '{"version":2,"data":{}}');

  const runtime = await runDailyLoop(device);

  expect(runtime.session.getState().loadErrors).toMatchObject([{ kind: 'newerVersion' }]);
  await expect(openPack(runtime)).rejects.toThrow('newerVersion');
  expect(values.get(STORAGE_KEYS.album)).toBe('{"version":2,"data":{}}');
});

/** The daily loop reads every key, then writes the forecast, pack, reminders and twice the album. */
const STORAGE_CALLS = [
  ...[0, 1, 2, 3, 4, 5].map((callIndex) => ['getItem', callIndex]),
  ...[0, 1, 2, 3, 4].map((callIndex) => ['setItem', callIndex]),
];

describe.each(STORAGE_CALLS)('when %s call %i of the daily loop fails', (method, callIndex) => {
  it('the album is the old one or holds one whole pack, and a second launch leaves one pack', async () => {
    const { device, readOwnedCards, values } = await createDeviceFromFixture();
    const { keyValueStore } = device.services;
    const callStore = keyValueStore[method];
    const spy = jest.spyOn(keyValueStore, method).mockImplementation(async (...args) => {
      if (spy.mock.calls.length === callIndex + 1) throw new Error('injected storage failure');
      return callStore(...args);
    });

    await runDailyLoop(device);
    const cardsAfterFailure = readOwnedCards();
    expect(spy.mock.calls.length).toBeGreaterThan(callIndex);
    await runDailyLoop(device);

    const { lastOpenedPack } = JSON.parse(values.get(STORAGE_KEYS.album)).data;
    const newCards = collectPack(FIXTURE_ALBUM, lastOpenedPack, 0).ownedCards;
    expect(lastOpenedPack.date).toBe('2027-01-11');
    expect([FIXTURE_ALBUM.ownedCards, newCards]).toContainEqual(cardsAfterFailure);
    expect(readOwnedCards()).toEqual(newCards);
  });
});

describe('a corrupted value', () => {
  const corruptions = fc.record({
    key: fc.constantFrom(...Object.values(STORAGE_KEYS)),
    positionFraction: fc.integer({ min: 0, max: 1000 }).map((permille) => permille / 1000),
    deleteCount: fc.constantFrom(0, 1, 5, 100_000),
    insertedText: fc.constantFrom('', '0', '-', '9e99', 'null', '"', '\u0000', 'x'),
  });

  it('is either loaded or left untouched, with every other value', async () => {
    await fc.assert(
      fc.asyncProperty(
        corruptions,
        async ({ key, positionFraction, deleteCount, insertedText }) => {
          const { device, values } = await createDeviceFromFixture();
          const text = values.get(key);
          const index = Math.floor(text.length * positionFraction);
          values.set(key, text.slice(0, index) + insertedText + text.slice(index + deleteCount));
          const valuesBeforeLaunch = new Map(values);

          const { database, session } = await runDailyLoop(device);

          if (session.getState().isStorageLoaded) {
            expect(Object.keys(database.album.getState().ownedCards).length).toBeGreaterThanOrEqual(
              FIXTURE_CARD_COUNT,
            );
          } else {
            expect(values).toEqual(valuesBeforeLaunch);
          }
        },
      ),
      { seed: 7, numRuns: 100 },
    );
  });
});
