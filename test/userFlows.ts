/** Interactions and queries that several rendered test files share. */
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { WeatherMode } from '../dev/fakeWeather';
import { createFakeDevice, launchRuntime, type DeviceOptions } from './fakeDevice';
import { advanceTimers, launchApp, pressButton, pressControl, renderApp } from './renderApp';

export const PACK_URL = 'skyfolio://pack';

export const RENDER_ERROR_TITLE = 'Something went wrong';

export const UNWRAP_MS = 300;
export const REVEAL_MS = 500;
export const EMBOSS_MS = 1000;
export const CAPTURE_MS = 100;

/** Long enough for one timer for each listed date. */
export const EVENT_SEARCH_MS = 100;

export const GEMINIDS_ID = 'meteorShower-geminids-2026-12-14';
export const GEMINIDS_MORNING = '2026-12-14T09:00+01:00';

export const DAY_LABEL_PATTERN = /^(Today|\w+day \d+ \w+): .*high .*low /;
export const HOUR_LABEL_PATTERN = /^(Now|\d\d:\d\d): /;

export const getLabel = (element) =>
  element.props.accessibilityLabel ?? element.props['aria-label'];

export const listLabelPrefixes = (pattern: RegExp) =>
  screen.getAllByLabelText(pattern).map((element) => getLabel(element).split(': ')[0]);

export async function renderLastOnboardingPane(options?: DeviceOptions) {
  const app = await renderApp({ place: null, ...options });
  await pressButton('Next');
  await pressButton('Next');
  return app;
}

/** Caches a forecast at 06:00 on 8 January, then launches the app at `instant` in `weatherMode`. */
export async function renderWithCache(instant: string, weatherMode: WeatherMode = 'offline') {
  const device = await createFakeDevice();
  await launchRuntime(device);
  device.weatherMode = weatherMode;
  device.setTime(instant);
  return launchApp(device);
}

export const renderPack = (options?: DeviceOptions) => renderApp({ url: PACK_URL, ...options });

export async function pressOpenPack() {
  await pressButton('Open the pack');
  await advanceTimers(UNWRAP_MS);
}

export async function turnCard(slotName: string) {
  await pressControl('tab', `${slotName}: Face-down card`);
  await advanceTimers(REVEAL_MS);
}

export async function turnAllCards() {
  for (const buttonName of ['Turn the card over', 'Turn the next card', 'Turn the next card']) {
    await pressButton(buttonName);
    await advanceTimers(REVEAL_MS);
  }
}

export const getEmbossOpacity = () => getAnimatedStyle(screen.getByTestId('embossed-card')).opacity;

export const toggleGeminidsBell = () => pressControl('switch', 'Reminder for Geminids');
