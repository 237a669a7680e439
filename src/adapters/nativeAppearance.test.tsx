import { Appearance, AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { syncNativeAppearance } from './nativeAppearance';

jest.mock('react-native/Libraries/Utilities/Appearance', () => ({ setColorScheme: jest.fn() }));

function startSync() {
  const setColorScheme = jest.mocked(Appearance.setColorScheme).mockClear();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const settings = createStore(() => DEFAULT_SETTINGS);
  syncNativeAppearance(settings);
  const [, emitAppState] = addEventListener.mock.lastCall;
  return { settings, setColorScheme, emitAppState };
}

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('applies the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  const { settings, setColorScheme } = startSync();

  settings.setState({ appearance });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('applies the appearance again when the app becomes active', () => {
  const { settings, setColorScheme, emitAppState } = startSync();
  settings.setState({ appearance: 'dark' });

  emitAppState('active');

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['dark']]);
});
