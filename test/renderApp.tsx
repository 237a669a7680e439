import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';
import { createRuntime } from '@/usecases/runtime';

import { createFakeDevice, type DeviceOptions, type FakeDevice } from './fakeDevice';

const FRAME_MS = 17;

const appStateListeners = new Set<(state: string) => void>();

/** Advances the fake timers and flushes the promises and renders that result. */
export async function advanceTimers(durationMs = FRAME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Content that mounts after a screen's first frame needs a second frame.
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

/** Starts a new process on `device` and renders the app. `url` is the link that launches it. */
export async function launchApp(device: FakeDevice, url?: string) {
  device.services.notifier.launchUrl = url ?? null;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const runtime = createRuntime(device.services);
  render(<App runtime={runtime} />);
  await advanceTimers();
  await advanceTimers();
  return { device, runtime };
}

/** Renders the app on a new fake device. */
export async function renderApp({ url, ...options }: DeviceOptions & { url?: string } = {}) {
  return launchApp(await createFakeDevice(options), url);
}

export async function restartApp(device: FakeDevice, url?: string) {
  screen.unmount();
  return launchApp(device, url);
}

/** Opens `url` in the running app, as a tap on a notification does. */
export async function openLink(device: FakeDevice, url: string) {
  await act(async () => device.services.notifier.emitTap(url));
  await advanceTimers();
}

export async function returnToForeground() {
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await advanceTimers();
}

export async function setTime(device: FakeDevice, instant: string) {
  await act(async () => device.setTime(instant));
  await advanceTimers();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const openTab = (name: string) => pressControl('tab', name);

export async function setSwitch(name: string, isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTimers();
}

export async function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTimers();
}
