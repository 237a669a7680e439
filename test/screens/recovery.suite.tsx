import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildOwnedCard } from '../builders';
import { createFakeDevice } from '../fakeDevice';
import { launchApp, openTab, pressButton, renderApp, setSwitch } from '../renderApp';
import { RENDER_ERROR_TITLE } from '../userFlows';

describe('storage failures', () => {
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

  it('reports a retry that fails', async () => {
    const { device } = await createDeviceWithTruncatedAlbum();
    await launchApp(device);

    await pressButton('Try again');

    expect(screen.getByText(/^That didn’t work either/)).toBeOnTheScreen();
  });

  it('announces the second question before a new album', async () => {
    const { device } = await createDeviceWithTruncatedAlbum();
    await launchApp(device);

    await pressButton('Start a new album');
    await pressButton('Yes, start again');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Are you quite sure\?/),
    );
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
    const { device } = await renderApp({ url: 'skyfolio://settings' });
    jest.spyOn(device.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error());
    await setSwitch('Kids mode', true);

    await pressButton('Save again');

    expect(screen.getByRole('switch', { name: 'Kids mode' })).toBeChecked();
  });
});

describe('a render error', () => {
  it('is replaced by the screen after a retry', async () => {
    const { runtime } = await renderApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const subscribe = jest.spyOn(runtime.database.reminders, 'subscribe').mockImplementation(() => {
      throw new Error('subscribe failed');
    });
    await openTab('Settings');
    subscribe.mockRestore();
    consoleError.mockRestore();
    expect(screen.getByText(RENDER_ERROR_TITLE)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
