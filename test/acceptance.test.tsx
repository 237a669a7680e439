import { screen, within } from '@testing-library/react-native';

import { createHttpWeatherProvider } from '@/adapters/httpWeatherProvider';

import { buildOwnedCard } from './builders';
import { createFakeDevice } from './fakeDevice';
import { buildForecastResponse } from './forecastReply';
import {
  advanceTimers,
  launchApp,
  openLink,
  openTab,
  pressButton,
  renderApp,
  setTime,
  typeSearchText,
} from './renderApp';
import {
  CAPTURE_MS,
  DAY_LABEL_PATTERN,
  EMBOSS_MS,
  EVENT_SEARCH_MS,
  GEMINIDS_ID,
  GEMINIDS_MORNING,
  getEmbossOpacity,
  HOUR_LABEL_PATTERN,
  listLabelPrefixes,
  PACK_URL,
  pressOpenPack,
  renderLastOnboardingPane,
  renderPack,
  renderWithCache,
  toggleGeminidsBell,
  turnAllCards,
  turnCard,
} from './userFlows';

const queryShareImage = () => screen.queryByTestId('share-image', { includeHiddenElements: true });

it('acceptance check 1: shows the forecast and an empty album after location is granted', async () => {
  await renderLastOnboardingPane();

  await pressButton('Use my location');
  await advanceTimers();

  expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: DAY_LABEL_PATTERN })).toHaveLength(10);
  await openTab('Album');
  expect(screen.getByText('0 of 240 cards found')).toBeOnTheScreen();
});

it('acceptance check 2: uses a searched place in fixed mode after location is denied', async () => {
  const { runtime } = await renderLastOnboardingPane({ locationPermission: 'denied' });
  await pressButton('Use my location');

  await typeSearchText(' MUENCHEN ');
  await pressButton(/^Munich/);

  expect(screen.getByRole('heading', { name: 'Munich' })).toBeOnTheScreen();
  expect(runtime.database.forecast.getState().placeId).toBe('48.14,11.58');
  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'Fixed place' })).toBeChecked();
});

it('acceptance check 3: awards hoarfrost with the date and place after a clear, calm night at −3 °C', async () => {
  await renderPack({ scenario: 'hoarfrost' });

  await pressOpenPack();
  await turnCard('Your weather');
  await pressButton('Hoarfrost, Uncommon, Slate frame');
  await pressButton('Turn the card over');

  expect(screen.getByLabelText('First found: 8 Jan 2027, Berlin')).toBeOnTheScreen();
});

it('acceptance check 4: awards no hoarfrost after a clear, calm night at +8 °C', async () => {
  const { runtime } = await renderPack({ scenario: 'mildClear' });

  await pressOpenPack();
  await turnCard('Your weather');

  expect(screen.getByRole('heading', { name: 'New card!' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Hoarfrost/)).toBeNull();
  expect(runtime.database.album.getState().ownedCards.hoarfrost).toBeUndefined();
});

it('acceptance check 5: awards no card for an eclipse below the horizon and lists it as not visible', async () => {
  const { device, runtime } = await renderPack({ time: '2026-03-03T09:00+01:00' });
  await pressButton('Open the pack');
  await openLink(device, 'skyfolio://sky');
  await advanceTimers(EVENT_SEARCH_MS);

  const { ownedCards } = runtime.database.album.getState();
  expect(ownedCards).toHaveProperty('worm-moon');
  expect(ownedCards).not.toHaveProperty('total-lunar-eclipse');
  expect(
    screen.getByRole('button', {
      name: 'Total Lunar Eclipse, Today · over the Pacific, Not visible here',
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /Eclipse/ })).toBeNull();
});

it('acceptance check 6: embosses the rain card in silver on its third sighting', async () => {
  await renderPack({
    scenario: 'rain',
    ownedCards: [buildOwnedCard({ templateId: 'rainy-day', sightings: 2 })],
  });
  await pressOpenPack();

  await turnCard('Your weather');
  expect(getEmbossOpacity()).toBe(0);
  await advanceTimers(EMBOSS_MS);
  expect(getEmbossOpacity()).toBe(1);
  expect(screen.getByRole('heading', { name: 'Now in silver!' })).toBeOnTheScreen();

  await pressButton('Rainy Day, Common, Silver frame');
  await pressButton('Turn the card over');
  expect(screen.getByLabelText('Seen: 3 times, 4 more to gold')).toBeOnTheScreen();
});

it('acceptance check 7: expires an unopened pack at midnight and has the next one ready at 05:00', async () => {
  const { device, runtime } = await renderPack({ time: '2027-01-08T23:59+01:00' });

  await setTime(device, '2027-01-09T00:00+01:00');
  expect(screen.getByText('Your pack comes at 05:00')).toBeOnTheScreen();

  await setTime(device, '2027-01-09T05:00+01:00');
  expect(screen.getByText(/Berlin · Saturday,? 9 January/)).toBeOnTheScreen();
  expect(runtime.database.packHistory.getState().packs).toMatchObject([
    { date: '2027-01-08', state: 'expired' },
    { date: '2027-01-09', state: 'ready' },
  ]);
});

it('acceptance check 8: schedules a reminder 3 hours before the peak of a shower and cancels it', async () => {
  const { device, runtime } = await renderApp({ url: 'skyfolio://sky', time: GEMINIDS_MORNING });
  const { notifier } = device.services;
  await advanceTimers(EVENT_SEARCH_MS);

  await toggleGeminidsBell();

  const [{ peak }] = runtime.database.reminders.getState();
  expect(peak - notifier.scheduled.get(GEMINIDS_ID).fireAt).toBe(3 * 3_600_000);
  expect(
    screen.getByRole('button', {
      name: /^Geminids, .*Visible, Clouds: good, Reminder \d\d:\d\d, .*new card$/,
    }),
  ).toBeOnTheScreen();

  await toggleGeminidsBell();

  expect(notifier.scheduled.size).toBe(0);
});

it('acceptance check 9: shows °F and mph in the US region', async () => {
  await renderApp({ locale: { regionCode: 'US' } });

  const conditions = screen.getByLabelText('Clear and frosty, 27 °F, high 39 °F, low 27 °F.');
  expect(within(conditions).getByText('27°')).toBeOnTheScreen();
  expect(screen.getByText('2 mph')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/°C|km\/h/)).toBeNull();
});

it('acceptance check 10: shows the simplified text when the condition is tapped in kids mode', async () => {
  await renderApp({ settings: { kidsMode: true } });

  await pressButton(/^Clear and frosty, −/);

  expect(screen.getByRole('heading', { name: 'Why does it get frosty?' })).toBeOnTheScreen();
  expect(
    screen.getByRole('group', {
      name: 'Step 1: With no clouds, the ground’s warmth escapes into the sky.',
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/radiates its heat/)).toBeNull();
});

it('acceptance check 11: shows a 2-hour-old cache offline with its update time and no error', async () => {
  await renderWithCache('2027-01-08T08:00+01:00');

  expect(screen.getByText('Updated 06:00')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Clear and frosty, −2 °C/)).toBeOnTheScreen();
  expect(listLabelPrefixes(HOUR_LABEL_PATTERN)[0]).toBe('08:00');
  expect(screen.queryByText(/connection|Try again/)).toBeNull();
});

it('acceptance check 12: shares an image of the card with the app link and no coordinates', async () => {
  const ownedCard = buildOwnedCard({
    templateId: 'hoarfrost',
    firstFoundAt: '2026-12-14',
    firstPlaceLabel: 'Hamburg',
  });
  const { device } = await renderApp({ url: 'skyfolio://card/hoarfrost', ownedCards: [ownedCard] });
  const shareImage = jest.spyOn(device.services.shareService, 'shareImage');

  await pressButton('Share');
  expect(queryShareImage()).toHaveTextContent(
    /Hoarfrost.*Hamburg · 14 Dec 2026.*example\.com\/skyfolio/,
  );
  expect(queryShareImage()).not.toHaveTextContent(/\d[.,]\d/);

  await advanceTimers(CAPTURE_MS);
  expect(shareImage.mock.calls).toEqual([
    [
      {
        pngBase64: 'iVBORw0KGgo=',
        fileName: 'skyfolio-hoarfrost.png',
        linkUrl: 'https://example.com/skyfolio',
      },
    ],
  ]);
  expect(queryShareImage()).toBeNull();
});

async function collectPackFromToday() {
  await pressButton(/^Your pack is ready/);
  await pressOpenPack();
  await turnAllCards();
  await pressButton('Done');
  await pressButton('No, thanks');
}

it('completes onboarding, the pack, a reminder and a share by role and name alone', async () => {
  const { device } = await renderLastOnboardingPane({ time: GEMINIDS_MORNING });
  const shareImage = jest.spyOn(device.services.shareService, 'shareImage');

  await pressButton('Use my location');
  await collectPackFromToday();
  await openTab('Sky');
  await advanceTimers(EVENT_SEARCH_MS);
  await toggleGeminidsBell();
  await openTab('Album');
  await pressButton('Search cards');
  await typeSearchText('hoarfrost');
  await pressButton(/^Hoarfrost, Uncommon/);
  await pressButton('Share');
  await advanceTimers(CAPTURE_MS);

  expect([...device.services.notifier.scheduled.keys()]).toEqual([GEMINIDS_ID]);
  expect(shareImage).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'skyfolio-hoarfrost.png' }),
  );
});

describe('a day of use with the HTTP weather provider', () => {
  let requestedUrls;
  let storedText;

  beforeAll(async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async () => buildForecastResponse());
    const device = await createFakeDevice({ place: null, time: '2026-12-02T06:00+01:00' });
    device.services.weatherProvider = createHttpWeatherProvider('https://weather.example.com');

    await launchApp(device);
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Use my location');
    for (const tabName of ['Sky', 'Album', 'Season', 'Settings']) await openTab(tabName);
    await pressButton(/Choose another place/);
    await typeSearchText('Munich');
    await pressButton(/^Munich/);
    await openLink(device, PACK_URL);
    await pressOpenPack();
    await setTime(device, '2026-12-02T22:00+01:00');
    await openLink(device, 'skyfolio://tonight');
    await setTime(device, '2026-12-03T06:00+01:00');

    requestedUrls = new Set(fetchSpy.mock.calls.map(([url]) => url));
    storedText = [...device.services.keyValueStore.values.values()].join();
    fetchSpy.mockRestore();
  });

  it('requests only the forecast of each place', () => {
    expect([...requestedUrls]).toEqual([
      'https://weather.example.com/forecast?lat=52.52&lon=13.41',
      'https://weather.example.com/forecast?lat=48.14&lon=11.58',
    ]);
  });

  it('stores no coordinate with more than two decimals', () => {
    expect(storedText.match(/"(lat|lon)(itude|gitude|Rounded|Deg)?":[-\d.]+/g)).toEqual([
      '"latRounded":48.14',
      '"lonRounded":11.58',
    ]);
  });
});
