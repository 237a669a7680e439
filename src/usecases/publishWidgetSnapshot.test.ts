import * as fc from 'fast-check';

import { getAlpha, mixColors } from '@/art/drawing';
import { getFact } from '@/domain/facts/factCatalogue';
import { createEventLink } from '@/domain/links/appLinks';
import { findSkyEvents } from '@/domain/sky/findSkyEvents';
import { findNextEvent } from '@/domain/skyView/eventList';
import { HOUR_MS } from '@/domain/time';
import { getSnapshotAt } from '@/domain/widgets/widgetSnapshot';
import { getContrastRatio } from '@/styles/contrast';
import { WIDGET_ART } from '@/widgets/widgetArt';

import { WEATHER_SCENARIOS } from '../../dev/fakeWeather';
import {
  BERLIN,
  buildLocalizer,
  DENVER,
  KATHMANDU,
  KIRITIMATI,
  SYDNEY,
  TROMSO,
} from '../../test/builders';
import { createFakeDevice, launchRuntime } from '../../test/fakeDevice';
import { publishWidgetSnapshot } from './publishWidgetSnapshot';
import { runDailyJob } from './runDailyJob';
import { updateSettings } from './updateSettings';

/** By default, launches at 06:00 on 8 January 2027 in Berlin, in clear and frosty weather. */
async function launchWithWidgets(options) {
  const device = await createFakeDevice(options);
  const publishTimeline = jest.spyOn(device.services.widgetPublisher, 'publishTimeline');
  const runtime = await launchRuntime(device);
  const getTimeline = () => publishTimeline.mock.lastCall[0];
  const getContent = (name, time = device.services.clock.getTime()) =>
    getSnapshotAt(getTimeline()[name], new Date(time).getTime()).content;
  return { device, runtime, publishTimeline, getTimeline, getContent };
}

const listTexts = ({ paragraphs }) => paragraphs.map(({ text }) => text);

describe('weather', () => {
  it.each([
    ['12:00', 'symbol-clear-day', 'sun.max.fill'],
    ['23:00', 'symbol-clear-night', 'moon.stars.fill'],
  ])('has the symbols for a clear sky at %s', async (time, symbolKey, symbol) => {
    const { getContent } = await launchWithWidgets();

    expect(getContent('CurrentWeather', `2027-01-08T${time}+01:00`)).toMatchObject({
      symbolKey,
      lockScreen: { symbol },
    });
  });

  it('follows the language and the units', async () => {
    const { getContent } = await launchWithWidgets({
      locale: { languageCodes: ['de'], regionCode: 'US' },
    });

    expect(getContent('CurrentWeather')).toMatchObject({
      temperature: '27°',
      condition: 'Klar und frostig',
    });
  });

  it('advances on the hour in a zone with a fractional offset', async () => {
    const { getTimeline } = await launchWithWidgets({
      place: KATHMANDU,
      time: '2027-01-08T09:20+05:45',
    });

    const { time, content } = getTimeline().CurrentWeather[1];

    expect(time).toBe(Date.parse('2027-01-08T10:00+05:45'));
    expect(content.upcomingHours.map(({ hour }) => hour)).toEqual(['11', '12', '13', '14']);
  });

  it('is out of date 36 hours after the request, even after a later offline launch', async () => {
    const { device, runtime, getContent } = await launchWithWidgets();
    device.weatherMode = 'offline';
    device.setTime('2027-01-09T12:00+01:00');

    await runDailyJob(runtime, 'foreground');

    expect(getContent('CurrentWeather', '2027-01-09T17:59+01:00').staleLabel).toBe(
      'Updated Fri 06:00',
    );
    expect(listTexts(getContent('CurrentWeather', '2027-01-09T18:00+01:00'))).toContain(
      'Out of date',
    );
  });

  it('never displays the forecast of another place', async () => {
    const { runtime, getContent } = await launchWithWidgets();
    await runtime.database.place.update(() => DENVER);

    await publishWidgetSnapshot(runtime);

    expect(listTexts(getContent('CurrentWeather'))).toContain('No forecast yet');
  });
});

describe('fact', () => {
  it.each([
    [false, 'text'],
    [true, 'kidsText'],
  ])("with kidsMode %s, is the start of the pack's %s all day", async (kidsMode, field) => {
    const { runtime, getContent } = await launchWithWidgets({ settings: { kidsMode } });
    const { factId, liveValues } = runtime.database.packHistory.getState().packs[0].fact;

    const [teaser] = listTexts(getContent('DailyFact', '2027-01-08T23:59+01:00'));

    expect(buildLocalizer().formatContent(getFact(factId), field, liveValues)).toContain(teaser);
  });
});

describe('sky event', () => {
  it('is the next event of the Today tab in every hour', async () => {
    const { device, getContent } = await launchWithWidgets();
    const events = findSkyEvents(BERLIN, '2027-01-07', 14);
    const times = Array.from(
      { length: 36 },
      (_, index) => device.services.clock.getTime() + index * HOUR_MS,
    );

    expect(times.map((time) => getContent('NextSkyEvent', time).url)).toEqual(
      times
        .map((time) => findNextEvent(events, time))
        .map(({ id, packDate }) => createEventLink(id, packDate)),
    );
  });

  it('changes when an event ends within the hour', async () => {
    const { getContent } = await launchWithWidgets({ time: '2027-08-02T07:00+02:00' });

    expect(getContent('NextSkyEvent', '2027-08-02T12:05+02:00').url).toMatch(/eclipse/i);
    expect(getContent('NextSkyEvent', '2027-08-02T12:15+02:00').url).not.toMatch(/eclipse/i);
  });

  it('has an eye-safety line for a solar eclipse', async () => {
    const { getContent } = await launchWithWidgets({ time: '2027-08-02T07:00+02:00' });

    expect(listTexts(getContent('NextSkyEvent'))).toContain('Never look at the Sun');
  });
});

describe('colors', () => {
  it('uses the appearance from Settings in both color schemes', async () => {
    const { getContent } = await launchWithWidgets({ settings: { appearance: 'dark' } });

    expect(getContent('NimboAdvice').palettes).toMatchObject({
      light: { text: '#FFFFFF' },
      dark: { text: '#FFFFFF' },
    });
  });

  it.each([
    [4.5, {}],
    [7, { settings: { strongContrast: true } }],
    [7, { display: { isStrongContrast: true } }],
  ])('has a contrast ratio of %d with %j, also over white art', async (minRatio, options) => {
    const { getContent } = await launchWithWidgets(options);
    const palettes = ['NimboAdvice', 'DailyFact'].flatMap((name) =>
      Object.values(getContent(name).palettes),
    );

    const ratios = palettes.flatMap(({ text, accent, backgroundTop, backgroundBottom, scrim }) =>
      [backgroundTop, backgroundBottom, mixColors('#FFFFFF', scrim, getAlpha(scrim))].flatMap(
        (color) => [getContrastRatio(text, color), getContrastRatio(accent, color)],
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minRatio);
  });
});

describe('publishing', () => {
  it('is skipped while the state and the hour are unchanged', async () => {
    const { device, runtime, publishTimeline } = await launchWithWidgets();
    device.setTime('2027-01-08T06:10+01:00');

    await runDailyJob(runtime, 'foreground');

    expect(publishTimeline).toHaveBeenCalledTimes(1);
  });

  it('is repeated after a failure', async () => {
    const { runtime, publishTimeline } = await launchWithWidgets();
    await updateSettings(runtime, { kidsMode: true });
    publishTimeline.mockRejectedValueOnce(new Error('disk is full'));
    await runDailyJob(runtime, 'foreground');

    await runDailyJob(runtime, 'foreground');

    expect(publishTimeline).toHaveBeenCalledTimes(3);
  });

  it('is abandoned when the place changes during the event search', async () => {
    const { device, runtime, publishTimeline } = await launchWithWidgets();
    device.setTime('2027-01-08T09:00+01:00');
    jest
      .spyOn(device.services, 'yieldToEventLoop')
      .mockImplementationOnce(() => runtime.database.place.update(() => DENVER));

    await publishWidgetSnapshot(runtime);

    expect(publishTimeline).toHaveBeenCalledTimes(1);
  });
});

it('publishes ascending, small timelines with existing art for any place, time and weather', async () => {
  const optionsArbitrary = fc.record({
    place: fc.constantFrom(BERLIN, DENVER, KATHMANDU, KIRITIMATI, SYDNEY, TROMSO),
    scenario: fc.constantFrom(...WEATHER_SCENARIOS),
    time: fc
      .noBias(fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) }))
      .map((time) => new Date(time).toISOString()),
  });

  await fc.assert(
    fc.asyncProperty(optionsArbitrary, async (options) => {
      const { getTimeline } = await launchWithWidgets(options);
      for (const snapshots of Object.values(getTimeline())) {
        const text = JSON.stringify(snapshots);
        const times = snapshots.map(({ time }) => time);

        expect(times).toEqual([...new Set(times.map(Math.round))].sort());
        expect(text.length).toBeLessThan(200_000);
        expect(text.match(/(?<=Key":")[^"]+/g).filter((key) => !WIDGET_ART.has(key))).toEqual([]);
        expect(text).not.toMatch(/undefined|NaN|{{/);
      }
    }),
    { seed: 2027, numRuns: 15 },
  );
});
