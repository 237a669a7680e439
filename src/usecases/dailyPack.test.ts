import { getPackStatus } from '@/domain/pack/packStatus';

import { buildOwnedCard, buildPlace, DENVER, HAMBURG } from '../../test/builders';
import { createFakeDevice, launchRuntime } from '../../test/fakeDevice';
import { changePlace } from './changePlace';
import { openPack } from './openPack';
import { runDailyJob } from './runDailyJob';
import { createRuntime } from './runtime';
import { resetAlbum } from './updateAlbum';

const BERLIN_DEVICE_MODE = buildPlace({ mode: 'device' });

function getStatus({ database, services }) {
  const { packHistory, album, place } = database;
  return getPackStatus(
    packHistory.getState(),
    album.getState(),
    services.clock.getTime(),
    place.getState().timezone,
  );
}

const getWeatherCardId = (runtime) => getStatus(runtime).pack.slots[1].templateId;
const getOwnedCards = (runtime) => runtime.database.album.getState().ownedCards;

async function launchAt(device, time) {
  device.setTime(time);
  return launchRuntime(device);
}

describe('availability', () => {
  it.each([
    ['2027-01-08T04:59+01:00', 'notDue'],
    ['2027-01-08T05:00+01:00', 'ready'],
  ])('at %s the status is %s', async (time, expectedKind) => {
    const runtime = await launchRuntime(await createFakeDevice({ time }));

    expect(getStatus(runtime).kind).toBe(expectedKind);
  });

  it('follows the date at the fixed place', async () => {
    const runtime = await launchRuntime(await createFakeDevice({ place: DENVER }));

    expect(getStatus(runtime).pack.date).toBe('2027-01-07');
  });

  it('does not open a pack after midnight', async () => {
    const device = await createFakeDevice();
    const runtime = await launchRuntime(device);

    device.setTime('2027-01-09T00:00+01:00');
    await openPack(runtime);

    expect(getOwnedCards(runtime)).toEqual({});
  });

  it('builds the same pack from the same input', async () => {
    const firstRuntime = await launchRuntime(await createFakeDevice({ scenario: 'varied' }));
    const secondRuntime = await launchRuntime(await createFakeDevice({ scenario: 'varied' }));

    expect(getStatus(secondRuntime).pack).toEqual(getStatus(firstRuntime).pack);
  });

  it('builds the pack in a background run without writing the album', async () => {
    const device = await createFakeDevice();
    const runtime = createRuntime(device.services);

    await runDailyJob(runtime, 'background');

    expect(getStatus(runtime).kind).toBe('ready');
    expect(device.services.keyValueStore.values.has('skyfolio.album')).toBe(false);
  });
});

describe('weather slot', () => {
  it.each([
    ['2027-01-07T18:00+01:00', 'hoarfrost'],
    ['2027-01-07T17:59+01:00', null],
  ])('at 06:00 with a forecast from %s holds %s', async (time, expectedCardId) => {
    const device = await createFakeDevice({ time });
    await launchRuntime(device);
    device.weatherMode = 'offline';

    const runtime = await launchAt(device, '2027-01-08T06:00+01:00');

    expect(getWeatherCardId(runtime)).toBe(expectedCardId);
  });

  it('fills when a forecast arrives and keeps the fact', async () => {
    const device = await createFakeDevice({ weatherMode: 'offline' });
    const { fact } = getStatus(await launchRuntime(device)).pack;
    device.weatherMode = 'ok';

    const runtime = await launchRuntime(device);

    expect(getWeatherCardId(runtime)).toBe('hoarfrost');
    expect(getStatus(runtime).pack.fact).toEqual(fact);
  });

  it('stays empty in an opened pack', async () => {
    const device = await createFakeDevice({ weatherMode: 'offline' });
    await openPack(await launchRuntime(device));
    device.weatherMode = 'ok';

    expect(getWeatherCardId(await launchRuntime(device))).toBeNull();
  });

  it('is not replaced by a later forecast', async () => {
    const device = await createFakeDevice();
    await launchRuntime(device);
    device.scenario = 'rain';

    expect(getWeatherCardId(await launchAt(device, '2027-01-08T12:00+01:00'))).toBe('hoarfrost');
  });
});

describe('change of place', () => {
  it('rebuilds an unopened pack after the device moves', async () => {
    const device = await createFakeDevice({ place: BERLIN_DEVICE_MODE });
    await launchRuntime(device);
    device.position = HAMBURG;

    expect(getStatus(await launchRuntime(device)).pack.placeLabel).toBe('Hamburg');
  });

  it('keeps an unopened pack when the user selects a place', async () => {
    const runtime = await launchRuntime(await createFakeDevice());

    await changePlace(runtime, HAMBURG);
    await runDailyJob(runtime, 'foreground');

    expect(getStatus(runtime).pack.placeLabel).toBe('Berlin');
  });
});

describe('one pack for each date', () => {
  it('counts concurrent openings once', async () => {
    const runtime = await launchRuntime(await createFakeDevice());

    await Promise.all([openPack(runtime), openPack(runtime)]);

    expect(getOwnedCards(runtime).hoarfrost.sightings).toBe(1);
  });

  it('gives no second pack after travel to an earlier date', async () => {
    const device = await createFakeDevice({ place: BERLIN_DEVICE_MODE });
    await openPack(await launchAt(device, '2027-01-07T06:00+01:00'));
    await openPack(await launchAt(device, '2027-01-08T06:00+01:00'));
    device.position = DENVER;

    expect(getStatus(await launchRuntime(device)).kind).toBe('openedEarlier');
  });

  it('gives no second pack in the 25th hour of a day', async () => {
    const device = await createFakeDevice();
    await openPack(await launchAt(device, '2027-10-31T05:00+01:00'));

    expect(getStatus(await launchAt(device, '2027-10-31T23:30+01:00')).kind).toBe('opened');
  });

  it('gives no second pack after a reset', async () => {
    const device = await createFakeDevice();
    const runtime = await launchRuntime(device);
    await openPack(runtime);

    await resetAlbum(runtime);

    expect(getStatus(await launchRuntime(device)).kind).toBe('openedEarlier');
  });

  it('is not blocked by a pack opened with the clock set ahead', async () => {
    const device = await createFakeDevice();
    await openPack(await launchAt(device, '2031-05-01T12:00Z'));

    expect(getStatus(await launchAt(device, '2027-01-08T06:00+01:00')).kind).toBe('ready');
  });
});

it('counts one full moon once when two packs that hold it are opened in reverse order', async () => {
  const device = await createFakeDevice();
  const { templateId } = getStatus(await launchAt(device, '2027-04-20T06:00+02:00')).pack.slots[2];
  const runtime = await launchAt(device, '2027-04-21T06:00+02:00');
  await openPack(runtime);
  await changePlace(runtime, DENVER);

  await openPack(runtime);

  expect(getOwnedCards(runtime)[templateId].sightings).toBe(1);
});

it('keeps a stored card that is not in the catalogue', async () => {
  const unknownCard = buildOwnedCard({ templateId: 'card-from-a-later-version' });
  const device = await createFakeDevice({ ownedCards: [unknownCard] });

  await openPack(await launchRuntime(device));

  expect(getOwnedCards(await launchRuntime(device))['card-from-a-later-version']).toEqual(
    unknownCard,
  );
});
