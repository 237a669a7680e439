import { screen } from '@testing-library/react-native';

import { advanceTimers, pressButton, renderApp, restartApp, setSwitch } from '../renderApp';
import { renderLastOnboardingPane } from '../userFlows';

it('offers the search when the position never arrives', async () => {
  const { device } = await renderLastOnboardingPane();
  device.services.locationProvider.getPosition = () => new Promise(() => {});

  await pressButton('Use my location');
  await advanceTimers(12_000);

  expect(screen.getByText(/couldn’t tell where you are/)).toBeOnTheScreen();
});

it('offers the search when location services are switched off', async () => {
  await renderLastOnboardingPane({ position: null });

  await pressButton('Use my location');

  expect(screen.getByText(/couldn’t tell where you are/)).toBeOnTheScreen();
});

it('is not shown again after a restart', async () => {
  const { device } = await renderLastOnboardingPane();
  await pressButton('Use my location');

  await restartApp(device);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('offers kids mode', async () => {
  const { runtime } = await renderApp({ place: null });

  await setSwitch('Kids mode', true);

  expect(runtime.database.settings.getState().kidsMode).toBe(true);
});
