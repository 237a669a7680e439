import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, AppState, Dimensions, Linking, Platform } from 'react-native';

import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import { HOUR_MS } from '@/domain/time';
import { registerDeviceApp } from '@/registerDeviceApp';
import { changePlace, locateDevice } from '@/usecases/changePlace';
import { openPack } from '@/usecases/openPack';
import { runDailyJob } from '@/usecases/runDailyJob';
import { setReminder } from '@/usecases/setReminder';

import { buildForecastResponse } from '../../test/forecastReply';
import { createDeviceServices } from './deviceServices';
import { widgetHost } from './widgetHost';

jest.mock('@/domain/place/gazetteer', () => ({
  loadGazetteer: () => jest.requireActual('../../test/cities').TEST_CITIES,
}));
jest.mock('@/registerDeviceApp', () => ({ registerDeviceApp: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { weatherApiUrl: 'https://weather.example.com' } },
}));
jest.mock('./deviceShareService', () => ({ createDeviceShareService: jest.fn() }));
jest.mock('./widgetHost', () => ({ widgetHost: { publishTimeline: jest.fn(async () => {}) } }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/build/Location.types').LocationAccuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };
const PERMISSION_CASES = [
  ['granted', GRANTED],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', DENIED],
];
const PRECISE_POSITION = { coords: { latitude: 52.516274, longitude: 13.377704 } };

function emitEvent(addEventListener, eventName, value) {
  for (const [name, listener] of addEventListener.mock.calls) {
    if (name === eventName) listener(value);
  }
}

const activateApp = () => emitEvent(AppState.addEventListener, 'change', 'active');

function setSystemLocale(overrides = {}) {
  getLocales.mockReturnValue([
    {
      languageTag: 'de-DE',
      languageCode: 'de',
      regionCode: 'DE',
      measurementSystem: 'metric',
      temperatureUnit: 'celsius',
      ...overrides,
    },
    { languageCode: null },
    { languageCode: 'en' },
  ]);
}

function resetLibraries() {
  jest.clearAllMocks();
  jest.clearAllTimers();
  setSystemLocale();
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
}

beforeEach(resetLibraries);

describe('notifier', () => {
  const FIRE_AT = new Date(2027, 0, 8, 18, 45).getTime();
  const RESPONSE = { notification: { request: { content: { data: { url: 'skyfolio://pack' } } } } };

  const createNotifier = () => createDeviceServices().notifier;
  const buildContent = (isSilent = false) => ({
    title: 'Supermoon',
    body: 'Best at 19:00',
    url: 'skyfolio://sky',
    channel: { id: 'skyEvents', name: 'Sky events', isSilent },
  });
  const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

  it.each(PERMISSION_CASES)('reports the permission as %s', async (expectedState, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotifier().permission()).toBe(expectedState);
  });

  it('requests alerts and sounds but no badge', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await createNotifier().requestPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('schedules a reminder under its event id', async () => {
    expect(await createNotifier().schedule('full-moon', FIRE_AT, buildContent())).toBe('full-moon');
    expect(getLastRequest()).toMatchObject({
      content: { title: 'Supermoon', sound: true, data: { url: 'skyfolio://sky' } },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'skyEvents' },
    });
  });

  it("repeats a daily notification at the device's local time", async () => {
    await createNotifier().scheduleDaily('morning-notice', FIRE_AT, buildContent());

    expect(getLastRequest().trigger).toMatchObject({ type: 'daily', hour: 18, minute: 45 });
  });

  it('schedules a silent reminder without sound or interruption', async () => {
    await createNotifier().schedule('full-moon', FIRE_AT, buildContent(true));

    expect(getLastRequest().content).toMatchObject({ sound: false, interruptionLevel: 'passive' });
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [
          ['skyEvents', { name: 'Sky events', importance: Notifications.AndroidImportance.LOW }],
        ],
      }),
    );
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'in the foreground, isSilent %s gives shouldPlaySound %s',
    async (isSilent, shouldPlaySound) => {
      await createNotifier().schedule('full-moon', FIRE_AT, buildContent(isSilent));
      const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

      expect(await handleNotification({ request: getLastRequest() })).toMatchObject({
        shouldShowBanner: true,
        shouldPlaySound,
      });
    },
  );

  it('rejects a reminder without the permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

    await expect(createNotifier().schedule('full-moon', FIRE_AT, buildContent())).rejects.toThrow(
      'permission',
    );
  });

  it('cancels by id', async () => {
    await createNotifier().cancel('full-moon');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('full-moon');
  });

  it('lists the scheduled ids', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      { identifier: 'full-moon' },
    ]);

    expect(await createNotifier().listScheduledIds()).toEqual(['full-moon']);
  });

  it.each([
    ['skyfolio://pack', RESPONSE],
    [null, null],
  ])('consumes the launch URL %s', (expectedUrl, response) => {
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    expect(createNotifier().consumeLaunchUrl()).toBe(expectedUrl);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('passes the URL of a tapped notification to the listener', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

    expect(listener).toHaveBeenCalledWith('skyfolio://pack');
  });
});

describe('locationProvider', () => {
  const createProvider = () => createDeviceServices().locationProvider;

  it.each(PERMISSION_CASES)(
    'reports the requested permission as %s',
    async (expectedState, response) => {
      Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

      expect(await createProvider().requestPermission()).toBe(expectedState);
    },
  );

  it('rounds a recent position without requesting a new one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(PRECISE_POSITION);

    expect(await createProvider().getPosition()).toEqual({ latRounded: 52.52, lonRounded: 13.38 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('requests a position of low accuracy, without a dialog, when none is recent', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(PRECISE_POSITION);

    expect(await createProvider().getPosition()).toEqual({ latRounded: 52.52, lonRounded: 13.38 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
  });

  it.each([
    [94, 90, 94],
    [-1, 90, 90],
    [-7, 5, 353],
  ])(
    'reports trueHeading %i with magHeading %i as %i',
    async (trueHeading, magHeading, expectedDeg) => {
      const listener = jest.fn();
      createProvider().watchHeading(listener);
      await jest.advanceTimersByTimeAsync(0);

      Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading, magHeading });

      expect(listener).toHaveBeenCalledWith(expectedDeg);
    },
  );

  it('does not start the compass without the permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);

    createProvider().watchHeading(jest.fn());
    await jest.advanceTimersByTimeAsync(0);

    expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
  });

  it('stops a compass that is still starting', async () => {
    const remove = jest.fn();
    Location.watchHeadingAsync.mockResolvedValueOnce({ remove });

    createProvider().watchHeading(jest.fn())();
    await jest.advanceTimersByTimeAsync(0);

    expect(remove).toHaveBeenCalled();
  });
});

describe('localeProvider', () => {
  it('reads the languages, region and clock format', () => {
    expect(createDeviceServices().localeProvider.getState()).toMatchObject({
      languageCodes: ['de', 'en'],
      regionCode: 'DE',
      measurementSystem: 'metric',
      uses24HourClock: true,
    });
  });

  it('reports Celsius for a US phone that is set to it', () => {
    setSystemLocale(
      Platform.select({
        ios: { regionCode: 'US', languageTag: 'en-US', temperatureUnit: 'celsius' },
        android: {
          regionCode: 'US',
          languageTag: 'en-US-u-mu-celsius',
          temperatureUnit: 'fahrenheit',
        },
      }),
    );

    expect(createDeviceServices().localeProvider.getState().temperatureUnit).toBe('celsius');
  });

  it('reads changed settings on activation', () => {
    const { localeProvider } = createDeviceServices();
    setSystemLocale({ regionCode: 'AT' });

    activateApp();

    expect(localeProvider.getState().regionCode).toBe('AT');
  });

  it('keeps the reference of unchanged settings', () => {
    const { localeProvider } = createDeviceServices();
    const previousState = localeProvider.getState();

    activateApp();

    expect(localeProvider.getState()).toBe(previousState);
  });
});

describe('displayProvider', () => {
  const [contrastGetterName, contrastEventName] = Platform.select({
    ios: ['isDarkerSystemColorsEnabled', 'darkerSystemColorsChanged'],
    android: ['isHighTextContrastEnabled', 'highTextContrastChanged'],
  });
  const setWindow = (changes) =>
    Dimensions.set({ window: { ...Dimensions.get('window'), ...changes } });

  it.each([
    ['isStrongContrast', contrastGetterName],
    ['isReducedMotion', 'isReduceMotionEnabled'],
  ])('reads %s at start-up', async (field, getterName) => {
    AccessibilityInfo[getterName].mockResolvedValueOnce(true);
    const { displayProvider } = createDeviceServices();

    await jest.advanceTimersByTimeAsync(0);

    expect(displayProvider.getState()[field]).toBe(true);
  });

  it.each([
    ['isStrongContrast', contrastEventName],
    ['isReducedMotion', 'reduceMotionChanged'],
  ])('follows a change of %s', (field, eventName) => {
    const { displayProvider } = createDeviceServices();

    emitEvent(AccessibilityInfo.addEventListener, eventName, true);

    expect(displayProvider.getState()[field]).toBe(true);
  });

  it('follows a change of the text size', () => {
    const { displayProvider } = createDeviceServices();

    setWindow({ fontScale: 1.35 });

    expect(displayProvider.getState().fontScale).toBe(1.35);
  });

  it('keeps its reference when only the window size changes', () => {
    const { displayProvider } = createDeviceServices();
    const previousState = displayProvider.getState();

    setWindow({ width: 1024 });

    expect(displayProvider.getState()).toBe(previousState);
  });
});

describe('clock', () => {
  function subscribeToClock() {
    jest.setSystemTime(Date.parse('2027-01-08T05:00:40Z'));
    const { clock } = createDeviceServices();
    const tickTimes = [];
    const unsubscribe = clock.subscribe(() =>
      tickTimes.push(new Date(clock.getTime()).toISOString().slice(11, 19)),
    );
    return { tickTimes, unsubscribe };
  }

  it('ticks at the start of each minute', () => {
    const { tickTimes } = subscribeToClock();

    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual(['05:01:00', '05:02:00']);
  });

  it('ticks on activation without doubling later ticks', () => {
    const { tickTimes } = subscribeToClock();

    activateApp();
    jest.advanceTimersByTime(30_000);

    expect(tickTimes).toEqual(['05:00:40', '05:01:00']);
  });

  it('stops after unsubscribing', () => {
    const { tickTimes, unsubscribe } = subscribeToClock();

    unsubscribe();
    jest.advanceTimersByTime(90_000);

    expect(tickTimes).toEqual([]);
  });
});

it("opens the app's system settings", async () => {
  await createDeviceServices().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

describe('a day of use through the release entry', () => {
  const requestedUrls = new Set();
  let storedText;

  async function replyWithForecast(url) {
    requestedUrls.add(url);
    return buildForecastResponse();
  }

  async function simulateDay(runtime) {
    await runtime.services.weatherProvider.searchPlace('Hamburg', 'en');
    const place = await locateDevice(runtime);
    await changePlace(runtime, place);
    for (const trigger of ['foreground', 'userRefresh', 'hourChange', 'background']) {
      await runDailyJob(runtime, trigger);
      jest.setSystemTime(Date.now() + 4 * HOUR_MS);
    }
    await openPack(runtime);
    await setReminder(runtime, findSkyEvents(place, '2026-12-13', 2, ['meteorShower'])[0], true);
  }

  beforeAll(async () => {
    resetLibraries();
    jest.setSystemTime(Date.parse('2026-12-02T06:00+01:00'));
    globalThis.fetch = replyWithForecast;
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.getLastKnownPositionAsync.mockResolvedValue(PRECISE_POSITION);
    jest.requireActual('../../index');

    await Promise.all([simulateDay(registerDeviceApp.mock.lastCall[0]), jest.runAllTimersAsync()]);

    storedText = JSON.stringify([
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      widgetHost.publishTimeline.mock.calls,
      Notifications.scheduleNotificationAsync.mock.calls,
    ]);
  });

  it('requests only the forecast, with rounded coordinates', () => {
    expect([...requestedUrls]).toEqual([
      'https://weather.example.com/forecast?lat=52.52&lon=13.38',
    ]);
  });

  it('stores no coordinate with more than two decimals', () => {
    expect(new Set(storedText.match(/\b(52\.5[12]|13\.3[78])\d*/g))).toEqual(
      new Set(['52.52', '13.38']),
    );
  });
});
