import assert from 'node:assert/strict';
import { accessSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { EXPECTED_WIDGET_NAMES } from './expectedWidgets';
import { listLibraryPermissions } from './libraryPermissions';
import type { Checks } from './runChecks';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

function listMergedPermissions({ manifest }: Manifest): string[] {
  const entries = (manifest['uses-permission'] ?? []).map((element) => element.$);
  const names = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

export function createAndroidProjectChecks(projectRoot: string): Checks {
  const resolvePath = (name: string): string =>
    path.join(projectRoot, 'android/app/src/main', name);
  const readText = (name: string): string => readFileSync(resolvePath(name), 'utf8');
  const readManifest = (): Promise<Manifest> =>
    readAndroidManifestAsync(resolvePath('AndroidManifest.xml'));

  return {
    'Android has exactly the five widgets': async () => {
      const { receiver = [] } = getMainApplicationOrThrow(await readManifest());
      assert.deepEqual(
        receiver.map((element) => element.$['android:name']).sort(),
        EXPECTED_WIDGET_NAMES.map((name) => `.widget.${name}`),
      );
    },
    'Android updates each widget every 30 minutes': () => {
      for (const name of EXPECTED_WIDGET_NAMES) {
        assert.match(
          readText(`res/xml/widgetprovider_${name.toLowerCase()}.xml`),
          /updatePeriodMillis="1800000"/,
        );
      }
    },
    'Android has picker texts and previews in both languages': () => {
      for (const qualifier of ['', '-de']) {
        const strings = readText(`res/values${qualifier}/widget_picker.xml`);
        for (const name of EXPECTED_WIDGET_NAMES.map((text) => text.toLowerCase())) {
          assert.match(strings, new RegExp(`"picker_${name}_name">\\w`));
          assert.match(strings, new RegExp(`"picker_${name}_description">\\w`));
          accessSync(resolvePath(`res/drawable${qualifier}/${name}_preview.png`));
        }
      }
    },
    'Android has exactly the expected permissions, with those of libraries': async () => {
      assert.deepEqual(listMergedPermissions(await readManifest()), EXPECTED_PERMISSIONS);
    },
    'Android does not back up app data': async () => {
      assert.equal(
        getMainApplicationOrThrow(await readManifest()).$['android:allowBackup'],
        'false',
      );
    },
    'Android opens skyfolio:// links': async () => {
      assert.ok(AndroidConfig.Scheme.hasScheme('skyfolio', await readManifest()));
    },
    'Android lists English and German': () => {
      assert.deepEqual(readText('res/xml/locales_config.xml').match(/(?<=android:name=")\w+/g), [
        'en',
        'de',
      ]);
    },
  };
}
