import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { HOUR_MS } from '@/domain/time';
import type { SharedImage, ShareService } from '@/services/shareService';

/**
 * On Android `shareAsync` resolves when the chooser returns, which can be long before the receiving
 * app reads the file. The first launch or share after this period deletes it.
 */
const FILE_RETENTION_MS = HOUR_MS;

/** "Save Image" requires the photo library permission, which the app does not declare. */
const EXCLUDED_IOS_ACTIVITIES = ['com.apple.UIKit.activity.SaveToCameraRoll'];

function getImageDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-images');
}

function deleteFiles(shouldDelete: (file: File) => boolean): void {
  try {
    const directory = getImageDirectory();
    for (const entry of directory.exists ? directory.list() : []) {
      if (entry instanceof File && shouldDelete(entry)) entry.delete();
    }
  } catch {
    // A failed cleanup must not fail a launch or a share. The next cleanup tries again.
  }
}

function isExpired(file: File): boolean {
  return Date.now() - (file.lastModified ?? 0) >= FILE_RETENTION_MS;
}

function writeImageFile({ fileName, pngBase64 }: SharedImage): string {
  const file = new File(getImageDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(pngBase64, { encoding: 'base64' });
  return file.uri;
}

async function shareOnIos(fileUri: string, linkUrl: string): Promise<void> {
  try {
    await Share.share(
      { url: fileUri, message: linkUrl },
      { excludedActivityTypes: EXCLUDED_IOS_ACTIVITIES },
    );
  } finally {
    // The promise settles after the chosen activity has finished with the file.
    deleteFiles(() => true);
  }
}

/** `expo-sharing` sends no text with a file, so `linkUrl` is the title of the chooser. */
function shareOnAndroid(fileUri: string, linkUrl: string): Promise<void> {
  return Sharing.shareAsync(fileUri, { mimeType: 'image/png', dialogTitle: linkUrl });
}

export function createDeviceShareService(): ShareService {
  const shareFile = Platform.OS === 'ios' ? shareOnIos : shareOnAndroid;
  deleteFiles(isExpired);
  return {
    async shareImage(image) {
      deleteFiles(isExpired);
      await shareFile(writeImageFile(image), image.linkUrl);
    },
  };
}
