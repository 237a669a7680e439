import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { AccessibilityInfo, RefreshControl, ScrollView } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { forecastReplySchema } from '@/adapters/forecastReplySchema';
import { openPack } from '@/usecases/openPack';

import { buildOwnedCard, buildPlace, DENVER, KATHMANDU, KIRITIMATI, TROMSO } from '../builders';
import { createFakeDevice } from '../fakeDevice';
import { buildForecastReply } from '../forecastReply';
import {
  advanceTimers,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  returnToForeground,
  setTime,
} from '../renderApp';
import {
  DAY_LABEL_PATTERN,
  getLabel,
  HOUR_LABEL_PATTERN,
  listLabelPrefixes,
  renderWithCache,
} from '../userFlows';

const EMPTY_STATE_TITLE = 'No forecast yet – check your connection';
const STALE_NOTICE_PATTERN = /^This forecast is from/;

function stubReply(device, reply) {
  device.services.weatherProvider.getForecast = async () => forecastReplySchema.parse(reply);
}

describe('screen reader sentences', () => {
  it('describes each day, each hour and the chart with values and units', async () => {
    await renderApp({ scenario: 'rain' });

    expect(listLabelPrefixes(DAY_LABEL_PATTERN)).toHaveLength(10);
    expect(
      screen.getByRole('button', {
        name: 'Saturday 9 January: Rain, high 12 °C, low 8 °C, 90 % chance of rain, may bring a new card.',
      }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('15:00: Rain, 12 °C, 90 % chance of rain.')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        /^Temperature chart from 06:00 to 05:00: lowest 8 °C at 05:00, highest 12 °C at 15:00\.$/,
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Nimbo says: Umbrella and wellies today!')).toBeOnTheScreen();
  });

  it('speaks the unabbreviated German name of a sun event', async () => {
    await renderApp({ locale: { languageCodes: ['de'] } });

    expect(screen.getByRole('button', { name: 'Sonnenaufgang: 08:14' })).toBeOnTheScreen();
  });

  it('marks no day whose card is already found', async () => {
    await renderApp({ ownedCards: [buildOwnedCard({ templateId: 'hoarfrost' })] });

    expect(listLabelPrefixes(DAY_LABEL_PATTERN)).toHaveLength(10);
    expect(screen.queryByLabelText(/may bring a new card/)).toBeNull();
  });
});

describe('a cached forecast without a connection', () => {
  it('is labelled as stale after 13 hours', async () => {
    await renderWithCache('2027-01-08T19:00+01:00');

    expect(screen.getByText(/^This forecast is from Friday 8 January/)).toBeOnTheScreen();
    expect(listLabelPrefixes(HOUR_LABEL_PATTERN)[0]).toBe('19:00');
    expect(screen.queryByText(/^Now\b/)).toBeNull();
  });

  it('drops past days after 3 days', async () => {
    await renderWithCache('2027-01-11T10:00+01:00');

    expect(screen.getByText('Updated 8 Jan, 06:00')).toBeOnTheScreen();
    expect(screen.getByText('Next 7 days')).toBeOnTheScreen();
    expect(listLabelPrefixes(DAY_LABEL_PATTERN).slice(0, 2)).toEqual([
      'Today',
      'Tuesday 12 January',
    ]);
  });

  it('is replaced by the empty state after 11 days', async () => {
    await renderWithCache('2027-01-19T06:00+01:00');

    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/^The forecast from 8 January has run out/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(DAY_LABEL_PATTERN)).toBeNull();
  });
});

describe('failed and malformed replies', () => {
  it('shows the skeleton until a slow request times out', async () => {
    await renderApp({ weatherMode: 'slow' });
    expect(screen.getByLabelText('Loading the forecast')).toBeOnTheScreen();

    await advanceTimers(10_000);

    expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
  });

  it('shows the cache during a slow request', async () => {
    await renderWithCache('2027-01-08T08:00+01:00', 'slow');

    expect(screen.getByText('Updated 06:00')).toBeOnTheScreen();
  });

  it('recovers from a refusal through the retry button', async () => {
    const { device } = await renderApp({ weatherMode: 'refuse' });
    device.weatherMode = 'ok';

    await pressButton('Try again');

    expect(screen.getByText('Now · updated 06:00')).toBeOnTheScreen();
  });

  it('keeps the cache after a reply with three days', async () => {
    const { device } = await renderApp();
    const reply = buildForecastReply();
    stubReply(device, {
      ...reply,
      daily: reply.daily.slice(0, 3),
      hourly: reply.hourly.slice(0, 72),
    });

    await pressButton(/Update the forecast/);

    expect(listLabelPrefixes(DAY_LABEL_PATTERN)).toHaveLength(10);
    expect(screen.queryByText(STALE_NOTICE_PATTERN)).toBeNull();
  });

  it('shows an unknown code as neutral, missing values as missing and −0.4 °C as 0°', async () => {
    const device = await createFakeDevice({ time: '2026-12-02T12:00+01:00' });
    stubReply(device, {
      ...buildForecastReply(),
      current: { temp: -0.4, code: 42, windKmh: null },
    });

    await launchApp(device);

    const conditions = within(screen.getByLabelText(/^Sky unknown, 0 °C/));
    expect(conditions.getByText('0°')).toBeOnTheScreen();
    expect(conditions.getByTestId('symbol-unknown-day')).toBeOnTheScreen();
    expect(listLabelPrefixes(/: no data$/)).toEqual(['Feels like', 'Wind', 'Humidity', 'Sun']);
    expect(screen.queryByText('0 %')).toBeNull();
  });

  const fieldsArbitrary = fc.dictionary(
    fc.constantFrom('code', 'windKmh', 'gustKmh', 'cloudCover', 'precipProb', 'dewPoint'),
    fc.option(fc.nat(55), { freq: 3 }),
    { minKeys: 3 },
  );

  it.each(fc.sample(fieldsArbitrary, { seed: 2027, numRuns: 4 }))(
    'shows no invalid value when every entry has the fuzzed fields %j',
    async (fields) => {
      const device = await createFakeDevice({ time: '2026-12-02T12:00+01:00' });
      const { current, hourly, daily } = buildForecastReply();
      const addFields = (entry) => ({ ...entry, ...fields });
      stubReply(device, {
        current: addFields(current),
        hourly: hourly.map(addFields),
        daily: daily.map(addFields),
      });

      await launchApp(device);

      expect(listLabelPrefixes(DAY_LABEL_PATTERN)).toHaveLength(10);
      expect(screen.queryByText(/NaN|undefined|null/)).toBeNull();
    },
  );
});

describe('refreshing', () => {
  it.each([
    ['the button', () => pressButton(/Update the forecast/)],
    ['a pull', () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())],
  ])('replaces a stale forecast through %s', async (_, requestRefresh) => {
    const { device } = await renderWithCache('2027-01-08T19:00+01:00');
    device.weatherMode = 'ok';

    await requestRefresh();

    expect(screen.getByText('Now · updated 19:00')).toBeOnTheScreen();
    expect(screen.queryByText(STALE_NOTICE_PATTERN)).toBeNull();
  });

  it.each([
    ['ok', 'The forecast is up to date.'],
    ['offline', 'The forecast couldn’t be updated. Check your connection.'],
  ])('announces the result with weatherMode %s', async (weatherMode, expectedMessage) => {
    const { device } = await renderApp();
    device.weatherMode = weatherMode;

    await pressButton(/Update the forecast/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
  });

  it('reports a failed request on the button before the forecast is stale', async () => {
    await renderWithCache('2027-01-08T08:00+01:00');

    expect(screen.getByLabelText(/^Updated 06:00\. The last update didn’t work/)).toBeOnTheScreen();
  });
});

describe('time at the place', () => {
  it.each([
    { place: DENVER, date: 'Thursday 7 January', nextHour: '23:00', sunEvent: /^Sunrise: 07:2\d/ },
    { place: KATHMANDU, date: 'Friday 8 January', nextHour: '11:00', sunEvent: /^Sunset: 17:2\d/ },
    {
      place: KIRITIMATI,
      date: 'Friday 8 January',
      nextHour: '20:00',
      sunEvent: /^Sunrise: 06:3\d/,
    },
  ])('follows the zone of $place.label', async ({ place, date, nextHour, sunEvent }) => {
    await renderApp({ place });

    expect(screen.getByLabelText(`${place.label}, ${date}. Change place`)).toBeOnTheScreen();
    expect(listLabelPrefixes(HOUR_LABEL_PATTERN).slice(0, 2)).toEqual(['Now', nextHour]);
    expect(screen.getByLabelText(sunEvent)).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-28T00:30+01:00', ['Now', '01:00', '03:00', '04:00'], '00:00'],
    ['2027-10-31T00:30+02:00', ['Now', '01:00', '02:00', '02:00'], '22:00'],
  ])('lists 24 consecutive hours from %s', async (time, firstHours, lastHour) => {
    await renderApp({ time });

    const hours = listLabelPrefixes(HOUR_LABEL_PATTERN);
    expect(hours.slice(0, 4)).toEqual(firstHours);
    expect(hours.slice(23)).toEqual([lastHour]);
  });

  it.each([
    ['2027-06-21T12:00+02:00', 'Sun: Polar day'],
    ['2027-12-21T12:00+01:00', 'Sun: Polar night'],
  ])('in Tromsø at %s says "%s"', async (time, label) => {
    await renderApp({ place: TROMSO, time });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.getByText('Your pack is ready')).toBeOnTheScreen();
  });

  it.each(['23:00', '16:40'])('shows night symbols for a clear sky at %s', async (clockTime) => {
    await renderApp({ scenario: 'clear', time: `2027-01-08T${clockTime}+01:00` });

    expect(
      within(screen.getByLabelText(/^Clear, /)).getByTestId('symbol-clear-night'),
    ).toBeOnTheScreen();
    expect(
      within(screen.getByLabelText(/^Now: /)).getByTestId('symbol-clear-night'),
    ).toBeOnTheScreen();
  });

  it('applies the zone of a new position on return to the foreground, without a second pack', async () => {
    const { device, runtime } = await renderApp({ place: buildPlace({ mode: 'device' }) });
    await act(() => openPack(runtime));
    await setTime(device, '2027-01-09T00:30+01:00');

    device.position = DENVER;
    await returnToForeground();
    await advanceTimers();

    expect(screen.getByLabelText('Denver, Friday 8 January. Change place')).toBeOnTheScreen();
    expect(listLabelPrefixes(HOUR_LABEL_PATTERN).slice(0, 2)).toEqual(['Now', '17:00']);
    expect(screen.queryByText('Your pack is ready')).toBeNull();
  });

  it('updates without a relaunch at midnight and at 05:00', async () => {
    const { device } = await renderApp({ time: '2027-01-08T23:59+01:00' });

    await setTime(device, '2027-01-09T00:00+01:00');
    expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
    expect(screen.getByText('Your pack comes at 05:00')).toBeOnTheScreen();

    await setTime(device, '2027-01-09T05:00+01:00');
    expect(screen.getByText('Your pack is ready')).toBeOnTheScreen();
  });
});

describe('interaction', () => {
  it('opens a day with its details', async () => {
    await renderApp({ scenario: 'rain' });

    await pressButton(/^Saturday 9 January/);

    expect(screen.getByLabelText('Dew point: 7°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gusts: 24 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rain chance: 90 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset: 16:12')).toBeOnTheScreen();
  });

  it('opens the explainer of a metric from the day sheet', async () => {
    await renderApp();
    await pressButton(/^Saturday 9 January/);

    await pressButton(/^Dew point/);

    expect(screen.getByRole('heading', { name: /dew point/i })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Gusts: /)).toBeNull();
  });

  it('opens the explainer of the condition', async () => {
    await renderApp({ scenario: 'fog' });

    await pressButton(/^Fog, /);

    expect(screen.getByRole('heading', { name: /fog/i })).toBeOnTheScreen();
  });

  it('opens the place search from the header', async () => {
    await renderApp({ weatherMode: 'offline' });

    await pressButton(/Change place/);

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  it('toggles the appearance', async () => {
    await renderApp({ weatherMode: 'offline' });

    await pressButton('Switch to dark mode');

    expect(screen.getByLabelText('Switch to light mode')).toBeOnTheScreen();
  });

  it('shows another fact teaser in kids mode', async () => {
    await renderApp({ weatherMode: 'offline' });
    const regularLabel = getLabel(screen.getByLabelText(/^Fact of the day: /));
    screen.unmount();

    await renderApp({ weatherMode: 'offline', settings: { kidsMode: true } });

    expect(getLabel(screen.getByLabelText(/^Fact of the day: /))).not.toBe(regularLabel);
  });

  it('scrolls to the top on a second tab press', async () => {
    await renderApp({ weatherMode: 'offline' });
    ScrollView.prototype.getScrollResponder.mockReturnThis();

    await openTab('Today');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
  });

  it('stops the rain while the featured card is outside the viewport', async () => {
    await renderApp({ scenario: 'rain', display: { isReducedMotion: false } });
    const rain = screen.getByTestId('scene-nearParticles', { includeHiddenElements: true });
    const getRainOffset = () => getAnimatedStyle(rain).transform[1].translateY;
    fireEvent(screen.getByLabelText(/^Wind: /), 'layout', {
      nativeEvent: { layout: { y: 16, height: 296 } },
    });
    await advanceTimers(100);
    expect(getRainOffset()).toBeGreaterThan(0);

    fireEvent.scroll(screen.getByTestId('today-scroll-view'), {
      nativeEvent: { contentOffset: { y: 400 } },
    });
    await advanceTimers(100);

    expect(getRainOffset()).toBe(0);
  });
});
