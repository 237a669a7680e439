import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { captureRef } from 'react-native-view-shot';

import { SLOT_NAMES } from '@/domain/pack/dailyPack';
import { changePlace } from '@/usecases/changePlace';
import { openPack, revealAward } from '@/usecases/openPack';

import { buildOwnedCard, HAMBURG, TROMSO } from '../builders';
import { createFakeDevice, launchRuntime, type DeviceOptions } from '../fakeDevice';
import {
  advanceTimers,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  setTime,
} from '../renderApp';

// No test reads Today or an SVG node, and mounting them would dominate the duration of each test.
jest.mock('@/art/DrawingView', () => ({ DrawingView: () => null }));
jest.mock('@/screens/today/TodayScreen', () => ({ TodayScreen: () => null }));
// The sheet's own scroll view needs worklets, which Jest does not compile for this package.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  __esModule: true,
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw0KGgo=') }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
}));

const PACK_URL = 'skyfolio://pack';
const UNWRAP_MS = 300;
const REVEAL_MS = 500;

/** In the test window the pack spans x = 104 to 504 of the swipe target. */
const PACK_LEFT = 104;
const PACK_RIGHT = 504;

const RAIN_CARD_BEFORE_SILVER = buildOwnedCard({ templateId: 'rainy-day', sightings: 2 });

const HOARFROST_CARD = buildOwnedCard({
  templateId: 'hoarfrost',
  firstFoundAt: '2026-12-14',
  firstPlaceLabel: 'Hamburg',
  records: { coldestNight: -1 },
  recordDates: { coldestNight: '2026-12-14' },
});

const renderPack = (options?: DeviceOptions) => renderApp({ url: PACK_URL, ...options });

const renderCard = (options?: DeviceOptions) =>
  renderApp({ url: 'skyfolio://card/hoarfrost', ownedCards: [HOARFROST_CARD], ...options });

function launchPack(device) {
  device.services.notifier.launchUrl = PACK_URL;
  return launchApp(device);
}

function restartPack(device) {
  screen.unmount();
  return launchPack(device);
}

/** Opens today's pack and turns over its cards without the UI. */
async function revealStoredPack(device) {
  const runtime = await launchRuntime(device);
  await openPack(runtime);
  await Promise.all(SLOT_NAMES.map((slot) => revealAward(runtime, slot)));
}

async function renderRevealedPack(options?: DeviceOptions) {
  const device = await createFakeDevice(options);
  await revealStoredPack(device);
  return launchPack(device);
}

async function pressOpen() {
  await pressButton('Open the pack');
  await advanceTimers(UNWRAP_MS);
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

async function turnCard(slotName) {
  await pressControl('tab', `${slotName}: Face-down card`);
  await advanceTimers(REVEAL_MS);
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

const getEmbossOpacity = () => getAnimatedStyle(screen.getByTestId('embossed-card')).opacity;

const queryShareImage = () => screen.queryByTestId('share-image', { includeHiddenElements: true });

beforeEach(() => jest.clearAllMocks());

describe('the cards of a pack', () => {
  it('awards hoarfrost with the date and place after a clear, calm night at −3 °C', async () => {
    await renderPack({ scenario: 'hoarfrost' });

    await pressOpen();
    await turnCard('Your weather');
    await pressButton('Hoarfrost, Uncommon, Slate frame');
    await pressButton('Turn the card over');

    expect(screen.getByLabelText('First found: 8 Jan 2027, Berlin')).toBeOnTheScreen();
  });

  it('awards no hoarfrost after the same night at +8 °C', async () => {
    const { runtime } = await renderPack({ scenario: 'mildClear' });

    await pressOpen();
    await turnCard('Your weather');

    expect(screen.getByRole('heading', { name: 'New card!' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Hoarfrost/)).toBeNull();
    expect(runtime.database.album.getState().ownedCards.hoarfrost).toBeUndefined();
  });

  it('shows and announces the count, reason and new record, beside the safety line', async () => {
    await renderPack({ ownedCards: [HOARFROST_CARD] });

    await pressOpen();
    await turnCard('Your weather');

    expect(screen.getByRole('heading', { name: 'Seen 2 times' })).toBeOnTheScreen();
    expect(screen.getByText(/clear and calm, down to −3 °C/)).toBeOnTheScreen();
    expect(screen.getByText('New record! Coldest night: −3 °C')).toBeOnTheScreen();
    expect(screen.getByText(/Never step onto a frozen pond/)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Hoarfrost, Uncommon.*Seen 2 times.*clear and calm.*New record/s),
    );
  });

  it('embosses the rain card in silver on its third sighting', async () => {
    await renderPack({ scenario: 'rain', ownedCards: [RAIN_CARD_BEFORE_SILVER] });
    await pressOpen();

    await turnCard('Your weather');
    expect(getEmbossOpacity()).toBe(0);
    await advanceTimers(1000);
    expect(getEmbossOpacity()).toBe(1);
    expect(screen.getByRole('heading', { name: 'Now in silver!' })).toBeOnTheScreen();

    await pressButton('Rainy Day, Common, Silver frame');
    await pressButton('Turn the card over');
    expect(screen.getByLabelText('Seen: 3 times, 4 more to gold')).toBeOnTheScreen();
  });

  it('does not repeat the emboss when the card is shown again', async () => {
    await renderPack({ scenario: 'rain', ownedCards: [RAIN_CARD_BEFORE_SILVER] });
    await pressOpen();
    await turnCard('Your weather');
    await advanceTimers(1000);
    await turnCard('Fact of the day');

    await pressControl('tab', 'Your weather: Rainy Day');

    expect(getEmbossOpacity()).toBe(1);
  });

  it('holds back a legendary card during its build-up', async () => {
    const device = await createFakeDevice({
      time: '2028-12-31T06:00+01:00',
      display: { isReducedMotion: false },
    });
    await openPack(await launchRuntime(device));
    await launchPack(device);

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
    await pressOpen();

    await pressButton('Face-down card');
    await advanceTimers(REVEAL_MS);
    await pressButton('Read the whole fact');

    expect(screen.getByText(/^Source/)).toBeOnTheScreen();
  });

  it('returns to Today after the last card', async () => {
    await renderPack();
    await pressOpen();

    for (const label of ['Turn the card over', 'Turn the next card', 'Turn the next card']) {
      await pressButton(label);
      await advanceTimers(REVEAL_MS);
    }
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
    await restartPack(device);
    await pressButton('Turn the card over');
    await restartPack(device);
    await turnCard('Fact of the day');
    const { runtime } = await restartPack(device);

    expect(screen.getByRole('tab', { name: 'Your weather: Face-down card' })).toBeSelected();
    expect(listSightingCounts(runtime)).toEqual([1, 1, 1]);
  });

  it('shows a card whose flip cannot be saved', async () => {
    const { device } = await renderPack();
    await pressOpen();
    rejectWrites(device);

    await turnCard('Your weather');

    expect(screen.getByRole('tab', { name: 'Your weather: Hoarfrost' })).toBeOnTheScreen();
  });
});

describe('the states of the pack', () => {
  it('expires at midnight, and the next pack is ready at 05:00', async () => {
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

  it('is prepared on a retry after its first write failed', async () => {
    const device = await createFakeDevice({ time: '2027-12-01T06:00+01:00' });
    const setItem = rejectWrites(device);
    await launchPack(device);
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
    await launchPack(device);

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

    await restartPack(device);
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

describe('Card detail', () => {
  it('turns on a tap and shows each record with its date in the user’s units', async () => {
    await renderCard({ locale: { regionCode: 'US' } });

    await act(async () => fireGestureHandler(getByGestureTestId('card-tap')));

    expect(screen.getByLabelText('Coldest night: 30 °F, Dec 14, 2026')).toBeOnTheScreen();
  });

  it('shows the simple description in kids mode', async () => {
    const ownedCards = [buildOwnedCard({ templateId: 'sunny-day' })];
    await renderApp({ url: 'skyfolio://card/sunny-day', ownedCards, settings: { kidsMode: true } });

    await pressButton('Turn the card over');

    expect(screen.getByText(/^Sunlight is a mix of all colours/)).toBeOnTheScreen();
  });

  it('marks a new card as viewed', async () => {
    const { runtime } = await renderCard({ ownedCards: [{ ...HOARFROST_CARD, isNew: true }] });

    expect(runtime.database.album.getState().ownedCards.hoarfrost?.isNew).toBe(false);
  });

  it('opens a collected fact and skips an unknown one', async () => {
    const ownedCards = [
      buildOwnedCard({ templateId: 'spin-speed', factIds: ['removed-fact', 'spin-speed-here'] }),
    ];
    await renderApp({ url: 'skyfolio://card/spin-speed', ownedCards });

    await pressButton(/1,016 km\/h/);

    expect(screen.getByText(/^Source/)).toBeOnTheScreen();
  });

  it.each([
    ['perseids', 'Not found yet: Perseids'],
    ['constructor', 'There’s no such card'],
  ])('explains a link to the missing card %s', async (cardId, title) => {
    await renderApp({ url: `skyfolio://card/${cardId}` });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('sharing a card', () => {
  it('shares an image of the card with the app link and no coordinates', async () => {
    const { device } = await renderCard();
    const shareImage = jest.spyOn(device.services.shareService, 'shareImage');

    await pressButton('Share');
    expect(queryShareImage()).toHaveTextContent(
      /Hoarfrost.*Hamburg · 14 Dec 2026.*example\.com\/skyfolio/,
    );
    expect(queryShareImage()).not.toHaveTextContent(/\d[.,]\d/);

    await advanceTimers(100);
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

  it('reports a failed capture and shares on the next attempt', async () => {
    const { device } = await renderCard();
    const shareImage = jest.spyOn(device.services.shareService, 'shareImage');
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('capture failed'));

    await pressButton('Share');
    await advanceTimers(100);
    expect(screen.getByText(/Sharing didn’t work/)).toBeOnTheScreen();

    await pressButton('Share');
    await advanceTimers(100);
    expect(shareImage).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/Sharing didn’t work/)).toBeNull();
  });
});
