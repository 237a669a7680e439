import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createDeviceShareService } from './deviceShareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IMAGE = {
  pngBase64: 'iVBORw0KGgo=',
  fileName: 'skyfolio-hoarfrost.png',
  linkUrl: 'https://example.com/skyfolio',
};

const imageDirectory = new Directory(Paths.cache, 'shared-images');
const imageFile = new File(imageDirectory, IMAGE.fileName);

beforeEach(() => {
  // The mock of expo-file-system counts modification times from 0.
  jest.setSystemTime(0);
  jest.mocked(Sharing.shareAsync).mockReset();
  if (imageDirectory.exists) imageDirectory.delete();
});

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('passes the image file and the link to the share sheet, without "Save Image"', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await createDeviceShareService().shareImage(IMAGE);

    expect(share).toHaveBeenCalledWith(
      { url: imageFile.uri, message: 'https://example.com/skyfolio' },
      { excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'] },
    );
  });

  it('keeps the decoded image in the file while the sheet is open', async () => {
    jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));

    void createDeviceShareService().shareImage(IMAGE);

    expect([...(await imageFile.bytes())]).toEqual([137, 80, 78, 71, 13, 10, 26, 10]);
  });

  it.each(['sharedAction', 'dismissedAction'] as const)(
    'deletes the file after %s',
    async (action) => {
      jest.spyOn(Share, 'share').mockResolvedValue({ action });

      await createDeviceShareService().shareImage(IMAGE);

      expect(imageFile.exists).toBe(false);
    },
  );

  it('rejects and deletes the file when the sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('activity failed'));

    await expect(createDeviceShareService().shareImage(IMAGE)).rejects.toThrow('activity failed');
    expect(imageFile.exists).toBe(false);
  });

  it('resolves when only the cleanup fails', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    jest.spyOn(File.prototype, 'delete').mockImplementation(() => {
      throw new Error('file is locked');
    });

    await expect(createDeviceShareService().shareImage(IMAGE)).resolves.toBeUndefined();
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('shares the image file with the link as the title of the chooser', async () => {
    await createDeviceShareService().shareImage(IMAGE);

    expect(Sharing.shareAsync).toHaveBeenCalledWith(imageFile.uri, {
      mimeType: 'image/png',
      dialogTitle: 'https://example.com/skyfolio',
    });
  });

  it('keeps the file for the receiving app, also across an early relaunch', async () => {
    await createDeviceShareService().shareImage(IMAGE);

    jest.setSystemTime(5 * MINUTE_MS);
    createDeviceShareService();

    expect(imageFile.exists).toBe(true);
  });

  it('deletes an expired file at the next launch', async () => {
    await createDeviceShareService().shareImage(IMAGE);

    jest.setSystemTime(2 * HOUR_MS);
    createDeviceShareService();

    expect(imageFile.exists).toBe(false);
  });

  it('deletes an expired file at the next share', async () => {
    const shareService = createDeviceShareService();
    await shareService.shareImage(IMAGE);

    jest.setSystemTime(2 * HOUR_MS);
    await shareService.shareImage({ ...IMAGE, fileName: 'skyfolio-gale.png' });

    expect(imageDirectory.list().map(({ name }) => name)).toEqual(['skyfolio-gale.png']);
  });

  it('rejects when the chooser cannot open', async () => {
    jest.mocked(Sharing.shareAsync).mockRejectedValue(new Error('no activity'));

    await expect(createDeviceShareService().shareImage(IMAGE)).rejects.toThrow('no activity');
  });

  it('rejects without opening the chooser when the file cannot be written', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(createDeviceShareService().shareImage(IMAGE)).rejects.toThrow('ENOSPC');
    expect(Sharing.shareAsync).not.toHaveBeenCalled();
  });
});
