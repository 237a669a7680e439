import { androidHomeScreen, nativeWidgetModule, readDrawnWidget } from './androidHomeScreen';
import { iosHomeScreen } from './iosHomeScreen';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { widgetHost } from '@/adapters/widgetHost';
import { WIDGET_NAMES } from '@/domain/widgets/widgetSnapshot';
import { registerDeviceApp } from '@/registerDeviceApp';
import { runDailyJob } from '@/usecases/runDailyJob';
import { createRuntime } from '@/usecases/runtime';

import { createFakeDevice } from '../fakeDevice';

jest.mock('@/registerApp', () => ({ registerApp: jest.fn() }));
jest.mock('expo-widgets', () => jest.requireActual('./iosHomeScreen'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async () => {}),
}));

const homeScreen = Platform.select({ ios: iosHomeScreen, android: androidHomeScreen });

const listVariants = (...names) =>
  names.flatMap((name) => homeScreen.listSizes(name).map((size) => [name, size]));
const ALL_VARIANTS = listVariants(...WIDGET_NAMES);
const HOME_SCREEN_VARIANTS = ALL_VARIANTS.filter(([, size]) => !size.startsWith('accessory'));

/** Starts a process on a new device at 06:00 on 8 January 2027 in Berlin. */
async function startProcess(options) {
  await AsyncStorage.clear();
  const { services } = await createFakeDevice(options);
  jest.setSystemTime(services.clock.getTime());
  const runtime = createRuntime({ ...services, widgetPublisher: widgetHost });
  registerDeviceApp(runtime);
  return runtime;
}

async function launchApp(options) {
  await runDailyJob(await startProcess(options), 'foreground');
}

describe('with a forecast', () => {
  const EXPECTED = {
    WeatherWithFact: { text: /−3°/, label: /^Berlin: Clear and frosty, −3\s°C/, url: /today$/ },
    CurrentWeather: { text: /−3°/, label: /^Berlin: Clear and frosty, −3\s°C/, url: /today$/ },
    NextSkyEvent: {
      text: /Earthshine|10 Jan/,
      label: /^Next in your sky: Earthshine/,
      url: /event\/2027-01-10/,
    },
    DailyFact: { text: /\w+ \w+.*\./, label: /^Fact of the day: \w/, url: /fact$/ },
    NimboAdvice: { text: /scarf/i, label: /^Nimbo says: Hat, scarf and gloves/, url: /today$/ },
  };

  beforeAll(() => launchApp());

  it.each(ALL_VARIANTS)('%s at %s has its text, label and link', async (name, size) => {
    const { texts, labels, urls } = await homeScreen.displayWidget(name, size);

    expect(texts.join(' ')).toMatch(EXPECTED[name].text);
    expect(labels[0]).toMatch(EXPECTED[name].label);
    expect(urls[0]).toMatch(EXPECTED[name].url);
  });

  it.each(HOME_SCREEN_VARIANTS)('%s at %s has art', async (name, size) => {
    expect((await homeScreen.displayWidget(name, size)).imageCount).toBeGreaterThan(0);
  });

  it.each(listVariants('WeatherWithFact').slice(0, 2))(
    '%s at %s links to both screens',
    async (name, size) => {
      const { urls } = await homeScreen.displayWidget(name, size);

      expect(urls).toEqual(['skyfolio://today', 'skyfolio://fact']);
    },
  );

  it.each([
    ['light', '#BAE6FD'],
    ['dark', '#1E3A78'],
  ])('follows the %s color scheme', async (colorScheme, expectedColor) => {
    const widget = await homeScreen.displayWidget('NimboAdvice', undefined, { colorScheme });

    expect(widget.backgroundColor).toBe(expectedColor);
  });
});

describe.each([
  { state: 'before onboarding', options: { place: null }, title: 'Hi, I’m Nimbo' },
  {
    state: 'without a forecast',
    options: { weatherMode: 'offline' },
    variants: listVariants('WeatherWithFact', 'CurrentWeather', 'NimboAdvice'),
    title: 'No forecast yet',
  },
  {
    state: 'after midnight',
    time: '2027-01-09T00:00+01:00',
    variants: listVariants('DailyFact'),
    title: 'Still asleep',
  },
  {
    state: 'on the next morning',
    time: '2027-01-09T05:00+01:00',
    variants: listVariants('DailyFact'),
    title: 'A new fact',
  },
  {
    state: 'after two days without a refresh',
    time: '2027-01-10T06:00+01:00',
    title: 'Out of date',
  },
])('$state', ({ options, time = '2027-01-08T06:00+01:00', variants = ALL_VARIANTS, title }) => {
  beforeAll(async () => {
    await launchApp(options);
    jest.setSystemTime(Date.parse(time));
  });

  it.each(variants)(`%s at %s says "${title}"`, async (name, size) => {
    const { texts, labels } = await homeScreen.displayWidget(name, size);

    expect(texts).toContain(size === 'accessoryCircular' ? 'Open' : title);
    expect(labels[0]).toContain(title);
  });
});

it('labels a stale forecast with its day and time', async () => {
  await launchApp();

  jest.setSystemTime(Date.parse('2027-01-09T08:00+01:00'));

  expect((await homeScreen.displayWidget('CurrentWeather')).texts).toContain('Updated Fri 06:00');
});

describe('background task', () => {
  const runTask = () => jest.mocked(defineTask).mock.lastCall[1]();

  it('registers the defined task with an interval in minutes', async () => {
    await startProcess();

    expect(defineTask).toHaveBeenLastCalledWith('daily-job', expect.any(Function));
    expect(registerTaskAsync).toHaveBeenLastCalledWith('daily-job', { minimumInterval: 120 });
  });

  it('updates the widgets with no UI mounted', async () => {
    await startProcess();

    expect(await runTask()).toBe(BackgroundTaskResult.Success);

    expect((await homeScreen.displayWidget('CurrentWeather')).texts).toContain('−3°');
  });

  it('reports a failure when storage is unreadable', async () => {
    const { services } = await startProcess();
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('read failed'));

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  });

  it('leaves the widgets working when the system refuses the registration', async () => {
    jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error('not permitted'));

    await launchApp();

    expect((await homeScreen.displayWidget('CurrentWeather')).texts).toContain('−3°');
  });
});

if (Platform.OS === 'ios') {
  it.each(ALL_VARIANTS)('%s at %s displays the app name for empty props', async (name, size) => {
    await startProcess();

    expect((await homeScreen.displayWidget(name, size)).texts).toEqual(['Skyfolio']);
  });

  it('omits the art behind text on a tinted home screen', async () => {
    await launchApp();

    const widget = await homeScreen.displayWidget('DailyFact', 'systemSmall', {
      widgetRenderingMode: 'accented',
    });

    expect(widget.imageCount).toBe(0);
  });
} else {
  it('redraws an added widget when the app publishes', async () => {
    nativeWidgetModule.getWidgetInfo.mockResolvedValueOnce([
      { widgetId: 7, width: 340, height: 160 },
    ]);

    await launchApp({ locale: { languageCodes: ['de'] } });

    expect(readDrawnWidget().texts).toContain('Klar und frostig');
  });

  it.each(WIDGET_NAMES)('draws %s before the launcher has measured it', async (name) => {
    await launchApp();

    expect((await homeScreen.displayWidget(name, '0x0')).imageCount).toBeGreaterThan(0);
  });

  it.each([
    ['absent', () => null],
    ['truncated', (text) => text.slice(0, 100)],
    ['from a version with other art', (text) => text.replace('"card-', '"removed-')],
  ])(
    'invites the user to open the app when the stored timeline is %s',
    async (_, transformText) => {
      await launchApp();
      const storedText = await AsyncStorage.getItem('skyfolio.widgets.DailyFact');
      jest.mocked(AsyncStorage.getItem).mockResolvedValueOnce(transformText(storedText));

      expect((await homeScreen.displayWidget('DailyFact')).texts).toContain('Hi, I’m Nimbo');
    },
  );
}

describe('location in pixels, which other Android apps can read', () => {
  it('names the place on iOS only', async () => {
    await launchApp();

    const { texts } = await homeScreen.displayWidget('CurrentWeather');

    expect(texts.includes('Berlin')).toBe(Platform.OS === 'ios');
  });

  it('shows the spin speed of the place on iOS only', async () => {
    await launchApp({ time: '2027-01-09T06:00+01:00', weatherMode: 'offline' });

    const { texts, labels } = await homeScreen.displayWidget('DailyFact');

    expect(labels[0]).toMatch(/km\/h/);
    expect(/km\/h/.test(texts.join())).toBe(Platform.OS === 'ios');
  });
});
