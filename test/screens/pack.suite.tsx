import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SLOT_NAMES } from '@/domain/pack/dailyPack';
import { changePlace } from '@/usecases/changePlace';
import { openPack, revealAward } from '@/usecases/openPack';

import { buildOwnedCard, HAMBURG, HOARFROST_CARD, TROMSO } from '../builders';
import { createFakeDevice, launchRuntime, type DeviceOptions } from '../fakeDevice';
import { advanceTimers, launchApp, pressButton, pressControl, restartApp } from '../renderApp';
import {
  EMBOSS_MS,
  getEmbossOpacity,
  PACK_URL,
  pressOpenPack,
  renderPack,
  REVEAL_MS,
  turnAllCards,
  turnCard,
  UNWRAP_MS,
} from '../userFlows';

/** In the test window the pack spans x = 104 to 504 of the swipe target. */
const PACK_LEFT = 104;
const PACK_RIGHT = 504;

const RAIN_CARD_BEFORE_SILVER = buildOwnedCard({ templateId: 'rainy-day', sightings: 2 });

/** Opens today's pack and turns over its cards without the UI. */
async function revealStoredPack(device) {
  const runtime = await launchRuntime(device);
  await openPack(runtime);
  await Promise.all(SLOT_NAMES.map((slot) => revealAward(runtime, slot)));
}

async function renderRevealedPack(options?: DeviceOptions) {
  const device = await createFakeDevice(options);
  await revealStoredPack(device);
  return launchApp(device, PACK_URL);
}

function fireSwipe(fromX, toX, finalState: State = State.END) {
  const getEventAt = (x) => ({ x, translationX: x - fromX });
  fireGestureHandler(getByGestureTestId('pack-seal'), [
    { state: State.BEGAN, ...getEventAt(fromX) },
    { state: State.ACTIVE, ...getEventAt(fromX) },
    getEventAt((fromX + toX) / 2),
    getEventAt(toX),
    { state: finalState, ...getEventAt(toX) },
  ]);
}

async function swipeSeal(fromX, toX, finalState?: State) {
  await act(async () => fireSwipe(fromX, toX, finalState));
  await advanceTimers();
  await advanceTimers(UNWRAP_MS);
}

function listSightingCounts(runtime) {
  const { ownedCards } = runtime.database.album.getState();
  return Object.keys(ownedCards).map((cardId) => ownedCards[cardId].sightings);
}

function rejectWrites(device) {
  return jest
    .spyOn(device.services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
}

describe('the cards of a pack', () => {
  it('shows and announces the count, reason, new record and safety line', async () => {
    await renderPack({ ownedCards: [HOARFROST_CARD] });

    await pressOpenPack();
    await turnCard('Your weather');

    expect(screen.getByRole('heading', { name: 'Seen 2 times' })).toBeOnTheScreen();
    expect(screen.getByText(/clear and calm, down to −3 °C/)).toBeOnTheScreen();
    expect(screen.getByText('New record! Coldest night: −3 °C')).toBeOnTheScreen();
    expect(screen.getByText(/Never step onto a frozen pond/)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Hoarfrost, Uncommon.*Seen 2 times.*clear and calm.*New record.*frozen pond/s,
      ),
    );
  });

  it('does not repeat the emboss when the card is shown again', async () => {
    await renderPack({ scenario: 'rain', ownedCards: [RAIN_CARD_BEFORE_SILVER] });
    await pressOpenPack();
    await turnCard('Your weather');
    await advanceTimers(EMBOSS_MS);
    await turnCard('Fact of the day');

    await pressControl('tab', 'Your weather: Rainy Day');

    expect(getEmbossOpacity()).toBe(1);
  });

  it('delays the flip of a legendary card until its build-up ends', async () => {
    const device = await createFakeDevice({
      time: '2028-12-31T06:00+01:00',
      display: { isReducedMotion: false },
    });
    await openPack(await launchRuntime(device));
    await launchApp(device, PACK_URL);

    await pressControl('tab', 'Your sky: Face-down card');
    await advanceTimers(2000);
    expect(screen.getByRole('button', { name: 'Face-down card' })).toBeOnTheScreen();

    await advanceTimers(700);
    expect(
      screen.getByRole('button', { name: /^Total Lunar Eclipse, Legendary/ }),
    ).toBeOnTheScreen();
  });

  it('leads from the fact card to the whole fact', async () => {
    await renderPack();
    await pressOpenPack();

    await pressButton('Face-down card');
    await advanceTimers(REVEAL_MS);
    await pressButton('Read the whole fact');

    expect(screen.getByText(/^Source/)).toBeOnTheScreen();
  });

  it('returns to Today after the last card', async () => {
    await renderPack();
    await pressOpenPack();

    await turnAllCards();
    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });
});

describe('the seal', () => {
  it.each([
    ['right', PACK_LEFT, PACK_RIGHT],
    ['left', PACK_RIGHT, PACK_LEFT],
  ])('opens with haptic ticks in a swipe to the %s', async (_, fromX, toX) => {
    await renderPack();

    await swipeSeal(fromX, toX);

    expect(screen.getByRole('button', { name: 'Face-down card' })).toBeOnTheScreen();
    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
  });

  it('stays closed after a half swipe and after a cancelled one', async () => {
    const { runtime } = await renderPack();

    await swipeSeal(PACK_LEFT, 304);
    await swipeSeal(PACK_LEFT, 450, State.CANCELLED);

    expect(
      screen.getByRole('img', { name: 'Sealed pack with 3 cards, First Edition' }),
    ).toBeOnTheScreen();
    expect(listSightingCounts(runtime)).toEqual([]);
  });

  it('counts each card once after a double tap on the button', async () => {
    const { runtime } = await renderPack();
    const button = screen.getByRole('button', { name: 'Open the pack' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    expect(listSightingCounts(runtime)).toEqual([1, 1, 1]);
  });

  it('counts each card once after a swipe together with the button', async () => {
    const { runtime } = await renderPack();

    fireEvent.press(screen.getByRole('button', { name: 'Open the pack' }));
    await swipeSeal(PACK_LEFT, PACK_RIGHT);

    expect(listSightingCounts(runtime)).toEqual([1, 1, 1]);
  });

  it('stays closed while the disk is full and opens in a later swipe', async () => {
    const { device, runtime } = await renderPack();
    const setItem = rejectWrites(device);

    await swipeSeal(PACK_LEFT, PACK_RIGHT);
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open the pack' })).toBeEnabled();
    expect(listSightingCounts(runtime)).toEqual([]);

    setItem.mockRestore();
    await swipeSeal(PACK_LEFT, PACK_RIGHT);
    expect(listSightingCounts(runtime)).toEqual([1, 1, 1]);
  });
});

describe('an interrupted reveal', () => {
  it('resumes after a restart at each step and counts each card once', async () => {
    const { device } = await renderPack();

    await pressButton('Open the pack');
    await restartApp(device, PACK_URL);
    await pressButton('Turn the card over');
    await restartApp(device, PACK_URL);
    await turnCard('Fact of the day');
    const { runtime } = await restartApp(device, PACK_URL);

    expect(screen.getByRole('tab', { name: 'Your weather: Face-down card' })).toBeSelected();
    expect(listSightingCounts(runtime)).toEqual([1, 1, 1]);
  });

  it('shows a card whose flip cannot be saved', async () => {
    const { device } = await renderPack();
    await pressOpenPack();
    rejectWrites(device);

    await turnCard('Your weather');

    expect(screen.getByRole('tab', { name: 'Your weather: Hoarfrost' })).toBeOnTheScreen();
  });
});

describe('the states of the pack', () => {
  it('is prepared on a retry after its first write failed', async () => {
    const device = await createFakeDevice({ time: '2027-12-01T06:00+01:00' });
    const setItem = rejectWrites(device);
    await launchApp(device, PACK_URL);
    expect(screen.getByText('Nimbo is packing your cards')).toBeOnTheScreen();

    setItem.mockRestore();
    await pressButton('Try again');

    expect(screen.getByRole('img', { name: /^Sealed pack.*Edition 2$/ })).toBeOnTheScreen();
  });

  it('gains its weather card when a retry fetches the forecast', async () => {
    const { device } = await renderPack({ weatherMode: 'offline' });
    expect(screen.getByText(/waiting for a forecast/)).toBeOnTheScreen();

    device.weatherMode = 'ok';
    await pressButton('Try again');

    expect(screen.getByRole('img', { name: /^Sealed pack with 3 cards/ })).toBeOnTheScreen();
  });

  it('offers no retry for the pack of a previous place', async () => {
    const { runtime } = await renderPack({ weatherMode: 'offline' });

    await act(() => changePlace(runtime, HAMBURG));
    await advanceTimers();

    expect(screen.getByText(/^Berlin · /)).toBeOnTheScreen();
    expect(screen.queryByText(/waiting for a forecast/)).toBeNull();
  });

  it('lists the opened cards, which lead to Card detail', async () => {
    await renderRevealedPack();

    await pressButton(/^Hoarfrost/);

    expect(screen.getByRole('img', { name: 'Hoarfrost, Uncommon, Slate frame' })).toBeOnTheScreen();
  });

  it('calls a pack with only the fact a quiet sky', async () => {
    await renderRevealedPack({
      place: TROMSO,
      time: '2027-06-03T06:00+02:00',
      weatherMode: 'offline',
    });

    expect(screen.getByRole('heading', { name: 'A quiet sky today' })).toBeOnTheScreen();
  });

  it('gives no second pack when the clock returns to an opened date', async () => {
    const device = await createFakeDevice();
    await revealStoredPack(device);
    device.setTime('2027-01-09T06:00+01:00');
    await revealStoredPack(device);

    device.setTime('2027-01-08T12:00+01:00');
    await launchApp(device, PACK_URL);

    expect(screen.getByText('You’ve already opened this pack')).toBeOnTheScreen();
  });
});

describe('the offer of the morning notice', () => {
  async function renderOffer() {
    const app = await renderRevealedPack({ settings: { morningNoticeOffered: false } });
    await pressButton('Done');
    return app;
  }

  it('schedules the notice for 07:00 when accepted', async () => {
    const { device } = await renderOffer();
    const scheduleDaily = jest.spyOn(device.services.notifier, 'scheduleDaily');

    await pressButton('Yes, tell me');

    expect(scheduleDaily).toHaveBeenCalledWith(
      'morning-notice',
      Date.parse('2027-01-09T07:00+01:00'),
      expect.anything(),
    );
    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  it('is not repeated once declined', async () => {
    const { device } = await renderOffer();
    await pressButton('No, thanks');

    await restartApp(device, PACK_URL);
    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
    expect(device.services.notifier.permissionState).toBe('undetermined');
  });

  it('points to the system settings when notifications are denied', async () => {
    const { device, runtime } = await renderOffer();
    device.services.notifier.promptResult = 'denied';

    await pressButton('Yes, tell me');

    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
    expect(runtime.database.settings.getState().morningNotice).toBe(false);
  });
});
