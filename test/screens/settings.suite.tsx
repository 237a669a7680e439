import { act, screen } from '@testing-library/react-native';

import { buildDeviceLocale, buildOwnedCard, HAMBURG } from '../builders';
import {
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
  setSwitch,
  typeSearchText,
} from '../renderApp';

const renderSettings = (options = {}) => renderApp({ url: 'skyfolio://settings', ...options });

it('suggests a larger town when the search has no result', async () => {
  await renderSettings();
  await pressButton(/Choose another place/);

  await typeSearchText('Atlantis');

  expect(screen.getByText(/try a bigger town nearby/)).toBeOnTheScreen();
});

it('moves to the position of the device in device mode', async () => {
  await renderSettings({ position: HAMBURG });

  await pressControl('radio', 'Follow device');

  expect(screen.getByRole('button', { name: /^Hamburg/ })).toBeOnTheScreen();
});

it('offers the system settings when device mode is denied', async () => {
  await renderSettings({ locationPermission: 'denied' });

  await pressControl('radio', 'Follow device');

  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

it('shows a permission that changed in the system settings', async () => {
  const { device } = await renderSettings();

  device.locationPermission = 'denied';
  await returnToForeground();

  expect(screen.getByRole('button', { name: 'Location, Not allowed' })).toBeOnTheScreen();
});

it('applies the dark appearance', async () => {
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F8FAFC' });
});

it('follows the strong contrast setting of the system', async () => {
  await renderSettings({ display: { isStrongContrast: true } });

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#020617' });
});

it('follows a change of the system language', async () => {
  const { device } = await renderSettings();

  await act(async () =>
    device.services.localeProvider.setState(buildDeviceLocale({ languageCodes: ['de'] })),
  );

  expect(screen.getByRole('switch', { name: 'Kindermodus' })).toBeOnTheScreen();
});

it('schedules the morning notice when it is switched on', async () => {
  const { device } = await renderSettings();

  await setSwitch('Morning pack', true);

  expect([...device.services.notifier.scheduled.keys()]).toEqual(['morning-notice']);
});

it('explains a denied notification permission', async () => {
  const { device } = await renderSettings();
  device.services.notifier.promptResult = 'denied';

  await setSwitch('Morning pack', true);

  expect(screen.getByText('Notifications are switched off')).toBeOnTheScreen();
});

it.each([
  ['Cancel', ['rainy-day']],
  ['Delete my cards for good', []],
])(
  'after "%s" in the second reset step the album holds %j',
  async (buttonName, expectedCardIds) => {
    const { runtime } = await renderSettings({ ownedCards: [buildOwnedCard()] });
    await pressButton(/^Reset album/);
    await pressButton('Yes, reset the album');

    await pressButton(buttonName);

    expect(Object.keys(runtime.database.album.getState().ownedCards)).toEqual(expectedCardIds);
  },
);
