import { act, screen } from '@testing-library/react-native';

import * as resetAlbumRow from '@/screens/settings/ResetAlbumRow';

import { buildDeviceLocale, buildOwnedCard, HAMBURG } from '../builders';
import { createFakeDevice } from '../fakeDevice';
import {
  advanceTimers,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  returnToForeground,
  setSwitch,
  typeSearchText,
} from '../renderApp';

const DAY_ROW_PATTERN = /^(Today|\w+day \d+ \w+): .*high .*low /;

const renderSettings = (options = {}) => renderApp({ url: 'skyfolio://settings', ...options });

async function renderLastOnboardingPane(options = {}) {
  const context = await renderApp({ place: null, ...options });
  await pressButton('Next');
  await pressButton('Next');
  return context;
}

describe('onboarding', () => {
  it('acceptance check 1: shows the forecast and an empty album after location is granted', async () => {
    await renderLastOnboardingPane();

    await pressButton('Use my location');

    expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: DAY_ROW_PATTERN })).toHaveLength(10);
    await openTab('Album');
    expect(screen.getByText('0 of 240 cards found')).toBeOnTheScreen();
  });

  it('acceptance check 2: uses a searched place in fixed mode after location is denied', async () => {
    const { runtime } = await renderLastOnboardingPane({ locationPermission: 'denied' });
    await pressButton('Use my location');

    await typeSearchText(' MUENCHEN ');
    await pressButton(/^Munich/);

    expect(screen.getByRole('heading', { name: 'Munich' })).toBeOnTheScreen();
    expect(runtime.database.forecast.getState().placeId).toBe('48.14,11.58');
    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Fixed place' })).toBeChecked();
  });

  it('offers the search when the position never arrives', async () => {
    const { device } = await renderLastOnboardingPane();
    device.services.locationProvider.getPosition = () => new Promise(() => {});

    await pressButton('Use my location');
    await advanceTimers(12_000);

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
});

describe('settings', () => {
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
});

describe('recovery', () => {
  async function createDeviceWithTruncatedAlbum() {
    const device = await createFakeDevice({ ownedCards: [buildOwnedCard()] });
    const { values } = device.services.keyValueStore;
    values.set('skyfolio.album', values.get('skyfolio.album').slice(0, 60));
    return { device, values };
  }

  it('opens the app on a retry after one failed read', async () => {
    const device = await createFakeDevice();
    jest.spyOn(device.services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error());
    await launchApp(device);

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('writes nothing while the album is unreadable', async () => {
    const { device, values } = await createDeviceWithTruncatedAlbum();
    const expectedValues = new Map(values);

    await launchApp(device);
    await pressButton('Try again');

    expect(screen.getByText('Your album can’t be read')).toBeOnTheScreen();
    expect(values).toEqual(expectedValues);
  });

  it('archives the unreadable text when the user starts a new album', async () => {
    const { device, values } = await createDeviceWithTruncatedAlbum();
    const truncatedText = values.get('skyfolio.album');
    await launchApp(device);

    await pressButton('Start a new album');
    await pressButton('Yes, start again');
    await pressButton('Start with an empty album');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect([...values.values()]).toContain(truncatedText);
  });

  it('saves a change on a retry after the disk was full', async () => {
    const { device } = await renderSettings();
    jest.spyOn(device.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error());
    await setSwitch('Kids mode', true);

    await pressButton('Save again');

    expect(screen.getByRole('switch', { name: 'Kids mode' })).toBeChecked();
  });

  it('renders a screen again on a retry after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const renderRow = jest.spyOn(resetAlbumRow, 'ResetAlbumRow').mockImplementation(() => {
      throw new Error('render error');
    });
    await renderSettings();
    renderRow.mockRestore();
    consoleError.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
