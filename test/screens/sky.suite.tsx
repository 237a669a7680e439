import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { getCard } from '@/domain/cards/catalogue';

import { buildOwnedCard, TROMSO } from '../builders';
import { createFakeDevice } from '../fakeDevice';
import {
  advanceTimers,
  launchApp,
  openLink,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setTime,
} from '../renderApp';
import { EVENT_SEARCH_MS, GEMINIDS_ID, GEMINIDS_MORNING, toggleGeminidsBell } from '../userFlows';

const GEMINIDS_URL = `skyfolio://event/2026-12-14/${GEMINIDS_ID}`;
const SUPERMOON_URL = 'skyfolio://event/2027-01-22/fullMoon-2027-01-22';

async function renderWithEvents(url, options) {
  const app = await renderApp({ url, ...options });
  await advanceTimers(EVENT_SEARCH_MS);
  return { ...app, notifier: app.device.services.notifier };
}

const renderSkyTab = (options) =>
  renderWithEvents('skyfolio://sky', { time: GEMINIDS_MORNING, ...options });

/** Without a layout, the virtualized list mounts only its first rows. */
async function mountAllRows() {
  const list = screen.UNSAFE_getByType(ScrollView);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 4000 } } });
  fireEvent(list, 'contentSizeChange', 390, 4000);
  for (let batchIndex = 0; batchIndex < 4; batchIndex++) await advanceTimers(EVENT_SEARCH_MS);
}

describe('Sky tab', () => {
  it('offers the system settings when notifications are denied', async () => {
    const device = await createFakeDevice({ time: GEMINIDS_MORNING });
    device.services.notifier.promptResult = 'denied';
    const openSystemSettings = jest.spyOn(device.services, 'openSystemSettings');
    await launchApp(device, 'skyfolio://sky');
    await advanceTimers(EVENT_SEARCH_MS);

    await toggleGeminidsBell();
    await pressButton('Open system settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('switch', { name: 'Reminder for Geminids' })).not.toBeChecked();
  });

  it('lists the Quadrantids of the next year on 20 December, offline', async () => {
    await renderSkyTab({ time: '2026-12-20T09:00+01:00', weatherMode: 'offline' });

    await mountAllRows();

    expect(screen.getByRole('button', { name: /^Quadrantids, Sun 3 Jan/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^Clouds: /)).toBeNull();
  });

  it('keeps an event without its bell after its peak, past midnight', async () => {
    const { device } = await renderSkyTab();

    await setTime(device, '2026-12-15T05:30+01:00');

    expect(screen.getByRole('button', { name: /^Geminids, Today · until 06:/ })).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Reminder for Geminids' })).toBeNull();
  });

  it('scrolls to the top on a second press of the tab', async () => {
    await renderSkyTab();
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    await openTab('Sky');

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true });
  });

  it('describes polar day in words', async () => {
    await renderSkyTab({ place: TROMSO, time: '2027-06-21T12:00+02:00' });

    expect(
      screen.getByRole('button', {
        name: /The Sun stays up all night. Polar day: Never gets dark/,
      }),
    ).toBeOnTheScreen();
  });
});

describe('notification tap', () => {
  it('opens the event while the app runs', async () => {
    const { device, notifier } = await renderSkyTab();
    await toggleGeminidsBell();

    await openLink(device, notifier.scheduled.get(GEMINIDS_ID).url);

    expect(screen.getByRole('heading', { name: 'Geminids' })).toBeOnTheScreen();
  });

  it('opens the event from a cold start', async () => {
    const { device, notifier } = await renderWithEvents(GEMINIDS_URL, { time: GEMINIDS_MORNING });
    await pressControl('switch', 'Remind me');

    await restartApp(device, notifier.scheduled.get(GEMINIDS_ID).url);

    expect(screen.getByRole('heading', { name: 'Geminids' })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Reminder set' })).toBeChecked();
  });
});

describe('Event detail', () => {
  it('says where to look, with the evening time, the numbers and the pack date', async () => {
    await renderWithEvents(SUPERMOON_URL);

    expect(screen.getByRole('img', { name: /^Look south, / })).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: 'Six fists high, 56° above the horizon' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^In the evening: 22:00. In the south-east/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Distance to the Moon: 357,600\skm$/)).toBeOnTheScreen();
    expect(screen.getByText('Cloud outlook from 14 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Open your pack on 22 January to find its card.')).toBeOnTheScreen();
  });

  it('says that a shorter lead is used and that the reminder is silent', async () => {
    await renderWithEvents(SUPERMOON_URL, { time: '2027-01-22T22:30+01:00' });

    await pressControl('switch', 'Remind me');

    expect(
      screen.getByText(
        'Today, 23:45 (1 hour before). It is too late for “3 hours before”. It is silent at night.',
      ),
    ).toBeOnTheScreen();
  });

  it('links to a card that is in the album', async () => {
    await renderWithEvents(SUPERMOON_URL, {
      ownedCards: [buildOwnedCard({ templateId: 'supermoon' })],
    });

    await pressButton(/^In your album: Supermoon/);

    expect(screen.getByRole('button', { name: /^Share/ })).toBeOnTheScreen();
  });

  it('shows the eye-safety line for a solar eclipse', async () => {
    await renderWithEvents('skyfolio://event/2027-08-02/solarEclipse-2027-08-02', {
      time: '2027-08-01T09:00+02:00',
    });

    expect(screen.getByText(/^Never look straight at the Sun/)).toBeOnTheScreen();
  });

  it('turns the compass against the heading, by the shorter way across north', async () => {
    const device = await createFakeDevice();
    const watchHeading = jest.spyOn(device.services.locationProvider, 'watchHeading');
    await launchApp(device, SUPERMOON_URL);
    await advanceTimers(EVENT_SEARCH_MS);
    const [emitHeading] = watchHeading.mock.lastCall;

    act(() => emitHeading(350));
    await advanceTimers(300);

    expect(getAnimatedStyle(screen.getByTestId('compass-rose')).transform).toEqual([
      { rotate: '10deg' },
    ]);
  });

  it.each(['2027-01-22/comet-2027-01-22', 'tomorrow/fullMoon-2027-01-22'])(
    'leads from the invalid link %s to the Sky tab',
    async (path) => {
      await renderWithEvents(`skyfolio://event/${path}`);

      await pressButton('See what is coming up');

      expect(screen.getByRole('heading', { name: 'Sky' })).toBeOnTheScreen();
    },
  );
});

describe('highlights on Today', () => {
  it('show the daylight and a distant event around the world', async () => {
    await renderWithEvents('skyfolio://today');

    expect(
      screen.getByLabelText(/Midnight sun: South Pole. Polar night: Tromsø$/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Sat 6 Feb · in South America')).toBeOnTheScreen();
  });

  it('open the next event with its simplified description in kids mode', async () => {
    await renderWithEvents('skyfolio://today', { settings: { kidsMode: true } });

    await pressButton(/^Next in your sky: Earthshine/);

    expect(screen.getByText(getCard('earthshine').kidsDescriptionEn)).toBeOnTheScreen();
  });
});

describe('Tonight', () => {
  const renderTonight = () =>
    renderWithEvents('skyfolio://tonight', { time: '2027-01-13T09:00+01:00' });

  it('turns the view with a button', async () => {
    await renderTonight();

    await pressButton('Turn left');

    expect(screen.getByText('Facing south-west')).toBeOnTheScreen();
  });

  it('shows the sky of the selected hour', async () => {
    await renderTonight();

    await pressControl('radio', '06:00');

    expect(screen.getByRole('button', { name: /^Venus in the south-east/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Moon in the/ })).toBeNull();
  });

  it('says what a tapped body is', async () => {
    await renderTonight();
    const { width, height } = StyleSheet.flatten(
      screen.getByRole('img', { name: /^Map of the sky/ }).props.style,
    );

    // The view opens on the Moon, which is 13° high.
    await act(async () =>
      fireGestureHandler(getByGestureTestId('panorama-tap'), [{ x: width / 2, y: height - 120 }]),
    );
    await advanceTimers();

    expect(screen.getByText(/^Our nearest neighbour in space/)).toBeOnTheScreen();
  });
});
