import type { MessageKey } from '@/translations/translate';

import { WEATHER_SCENARIOS } from '../../dev/fakeWeather';
import type { AppDriver } from './appDriver';

type Step = (app: AppDriver) => Promise<unknown>;

/** A launch path, then the steps to the state. A message key presses the button with that name. */
export type ScreenState = [path: string, ...steps: (Step | MessageKey)[]];

export async function showState(app: AppDriver, [path, ...steps]: ScreenState) {
  await app.launch(path);
  for (const step of steps) await (typeof step === 'string' ? app.press(step) : step(app));
}

const relaunchAt =
  (path: string): Step =>
  (app) =>
    app.launch(path);
const pressNamed =
  (name: string | RegExp): Step =>
  (app) =>
    app.pressNamed(name);
const searchFor =
  (text: string): Step =>
  (app) =>
    app.search(text);

const setReminder: Step = (app) => app.press('sky.reminder.set', 'switch');
const enableKidsMode: Step = (app) =>
  app.replaceStoredText('skyfolio.settings', /"kidsMode":false/, '"kidsMode":true');
const truncateAlbum: Step = (app) => app.replaceStoredText('skyfolio.album', /.{20}$/, '');

/** Drops timers of 10 s or more after the next launch, so that a slow request stays pending. */
const disableTimeouts: Step = (app) =>
  app.page.addInitScript(() => {
    const scheduleTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= 10_000 ? 0 : scheduleTimer(callback, delayMs, ...args);
  });

const failStorageWrites: Step = (app) =>
  app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('disk is full');
    };
  });

/** Date formatting then throws during the next render. */
const failDateFormatting: Step = (app) =>
  app.page.evaluate(
    () => void Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null }),
  );

/** Drops the timer that starts the capture, so the image stays mounted, and hides what covers it. */
const showShareImage: Step = async (app) => {
  await app.page.evaluate(() => {
    const CAPTURE_DELAY_MS = 100;
    const scheduleTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === CAPTURE_DELAY_MS ? 0 : scheduleTimer(callback, delayMs, ...args);
  });
  await app.press('share.action');
  await app.page.addStyleTag({
    content: '[data-testid="share-image"] { zoom: 0.88; ~ * { opacity: 0 } }',
  });
  await app.page.getByTestId('share-image').waitFor();
};

const OPEN_PACK = 'pack.sealed.open';
const TURN_CARD = 'card.turnOver';
const TURN_NEXT = 'pack.reveal.turnNext';
const REVEAL_ALL = [OPEN_PACK, TURN_CARD, TURN_NEXT, TURN_NEXT] as const;
const QUIET_PACK_PATH = '/pack?city=tromso&date=2027-06-03&mode=offline';
const PERSEIDS_PATH = '/event/2027-08-12/meteorShower-perseids-2027-08-13?days=0&date=2027-08-09';

export const SCREEN_STATES: Record<string, ScreenState> = {
  'onboarding-forecast': ['/'],
  'onboarding-cards': ['/', 'onboarding.next'],
  'onboarding-privacy': ['/', 'onboarding.next', 'onboarding.next'],
  'place-denied': [
    '/place?days=0',
    relaunchAt('/place?locationPermission=denied'),
    'place.useLocation',
  ],
  'place-results': ['/place?days=0', searchFor('Springfield')],
  'place-no-results': ['/place?days=0', searchFor('Xyzzy')],

  today: ['/today?days=0'],
  'today-long-name': ['/today?days=0&city=garmisch&scenario=thunderstorm&hour=16'],
  'today-polar-night': ['/today?days=0&city=tromso&date=2027-12-21&hour=12'],
  'today-before-pack': ['/today?days=0&hour=3'],
  'today-pack-open': ['/pack?days=0', OPEN_PACK, TURN_CARD, relaunchAt('/today')],
  'today-loading': ['/', disableTimeouts, relaunchAt('/today?days=0&mode=slow')],
  'today-empty': ['/today?days=0&mode=offline'],
  'today-cached': ['/today?days=0', relaunchAt('/today?mode=offline&hour=10.5')],
  'today-stale': ['/today?days=0', relaunchAt('/today?mode=offline&date=2027-01-11')],
  'today-day-sheet': ['/today?days=0&scenario=rain', pressNamed(/^(Saturday|Samstag)/)],

  'pack-sealed': ['/pack?days=0'],
  'pack-preparing': ['/', disableTimeouts, relaunchAt('/pack?days=0&mode=slow')],
  'pack-no-forecast': ['/pack?days=0&mode=offline'],
  'pack-before-five': ['/pack?days=0&hour=3'],
  'pack-face-down': ['/pack?days=0', OPEN_PACK],
  'pack-fact': ['/pack?days=0', OPEN_PACK, TURN_CARD],
  'pack-silver': ['/pack?days=2&scenario=thunderstorm', OPEN_PACK, TURN_CARD, TURN_NEXT],
  'pack-legendary': ['/pack?days=0&date=2028-12-31', ...REVEAL_ALL],
  'pack-offer': ['/pack?days=0&date=2028-12-31', ...REVEAL_ALL, 'common.done'],
  'pack-opened': [
    '/pack?days=0&date=2028-12-31',
    ...REVEAL_ALL,
    relaunchAt('/pack?date=2028-12-31'),
  ],
  'pack-quiet': [`${QUIET_PACK_PATH}&days=0`, OPEN_PACK, TURN_CARD, relaunchAt(QUIET_PACK_PATH)],
  'pack-opened-earlier': ['/pack?days=3', relaunchAt('/pack?date=2027-01-06')],

  'card-front': ['/card/hoarfrost?days=3&scenario=hoarfrost'],
  'card-back': ['/card/hoarfrost?days=3&scenario=hoarfrost', TURN_CARD],
  'card-facts': ['/pack?days=0', OPEN_PACK, TURN_CARD, pressNamed(/ frame$/), TURN_CARD],
  'card-share-image': ['/card/hoarfrost?days=3&scenario=hoarfrost&city=garmisch', showShareImage],
  'card-not-found': ['/card/blue-moon?days=0'],
  'card-unknown': ['/card/unknown?days=0'],

  'album-empty': ['/album?days=0'],
  'album-month': ['/album?days=30'],
  'album-full': ['/album?album=full'],
  'album-filter': ['/album?days=0', 'album.filters.theme.any'],
  'album-jump': ['/album?days=7', 'album.jump'],
  'album-search': ['/album?album=full', 'album.search.open', searchFor('mars')],
  'album-hyphenated-titles': ['/album?album=full', 'album.search.open', searchFor('alpha')],
  'album-no-results': ['/album?days=0', 'album.search.open', searchFor('Xyzzy')],
  'album-hint': [
    '/album?days=0',
    'album.search.open',
    searchFor('Perseid'),
    pressNamed(/^Perseid/),
  ],

  'season-current': ['/season?days=30'],
  'season-countdown': ['/season?days=0&date=2026-11-20'],
  'season-ended': [
    '/season?days=30&date=2027-04-10',
    (app) => app.press('season.names.winter', 'radio'),
  ],
  'season-complete': ['/season?album=full'],
  'season-editions': ['/season?days=0&date=2028-01-10', 'season.edition.choose'],

  sky: ['/sky?days=0'],
  'sky-sydney': ['/sky?days=0&city=sydney&date=2027-06-10'],
  'sky-polar-day': ['/sky?days=0&city=tromso&date=2027-06-21&mode=offline'],
  'sky-tonight': ['/tonight?days=0&date=2027-01-20'],
  'sky-tonight-body': ['/tonight?days=0&date=2027-01-20', pressNamed(/^Moon in/)],
  'sky-reminder': ['/sky?days=0', (app) => app.pressNamed(/Earthshine/, 'switch')],
  'event-card-found': ['/event/2027-02-06/solarEclipse-2027-02-06?album=full'],
  'event-shower': [PERSEIDS_PATH],
  'event-reminder': [PERSEIDS_PATH, setReminder],
  'event-denied': [`${PERSEIDS_PATH}&notificationPermission=denied`, setReminder],
  'event-solar-eclipse': ['/event/2027-08-02/solarEclipse-2027-08-02?days=0&date=2027-07-20'],
  'event-not-visible': ['/event/2027-02-06/solarEclipse-2027-02-06?days=0'],
  'event-unknown': ['/event/never/unknown?days=0'],

  fact: ['/fact?days=0'],
  'fact-kids': ['/today?days=0', enableKidsMode, relaunchAt('/fact')],
  'fact-before-five': ['/fact?days=0&hour=3'],
  'fact-collected': ['/pack?days=0', OPEN_PACK, TURN_CARD, relaunchAt('/fact')],
  'fact-opened-earlier': ['/fact?days=3', relaunchAt('/fact?date=2027-01-06')],
  'fact-loading': ['/', disableTimeouts, relaunchAt('/fact?days=0&mode=slow')],
  'fact-unknown': ['/fact/unknown?days=0'],
  explainer: ['/explainer/thunderstorm?days=0&scenario=thunderstorm'],
  'explainer-kids': [
    '/today?days=0&scenario=hoarfrost',
    enableKidsMode,
    relaunchAt('/explainer/frost'),
  ],
  'explainer-loading': ['/', disableTimeouts, relaunchAt('/explainer/rain?days=0&mode=slow')],
  'explainer-unknown': ['/explainer/unknown?days=0'],
  'explainer-no-forecast': ['/explainer/rain?days=0&mode=offline'],

  settings: ['/settings?days=0'],
  'settings-reset': ['/settings?days=3', 'settings.reset.title'],
  'settings-reset-final': ['/settings?days=3', 'settings.reset.title', 'settings.reset.confirm'],
  'settings-privacy': ['/privacy?days=0'],
  'settings-credits': ['/credits?days=0'],
  'settings-licence': ['/credits?days=0', 'settings.credits.coastlines.title'],

  'recovery-storage': ['/today?days=1', truncateAlbum, relaunchAt('/today')],
  'recovery-retry': ['/today?days=1', truncateAlbum, relaunchAt('/today'), 'common.retry'],
  'recovery-save': ['/pack?days=0', failStorageWrites, OPEN_PACK],
  'recovery-render': [
    '/settings?days=0',
    failDateFormatting,
    (app) => app.press('common.tabs.Season', 'tab'),
  ],
};

/** Today in each kind of weather, by day and by night. */
export const WEATHER_STATES: Record<string, ScreenState> = Object.fromEntries(
  WEATHER_SCENARIOS.flatMap((scenario) => [
    [`weather-${scenario}-day`, [`/today?days=0&date=2027-03-19&scenario=${scenario}&hour=15`]],
    [`weather-${scenario}-night`, [`/today?days=0&date=2027-03-19&scenario=${scenario}&hour=22`]],
  ]),
);
