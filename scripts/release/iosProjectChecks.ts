import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { listWidgetImages } from '@/widgets/ios/widgetImages';

import appJson from '../../app.json';
import { ASSET_CATALOG_NAME, WIDGET_TARGET_NAME } from '../../plugins/withIosWidgetResources';
import { EXPECTED_WIDGET_NAMES } from './expectedWidgets';
import type { Checks } from './runChecks';

/** The app never requests motion data, but App Store Connect rejects `expo-location` without it. */
const EXPECTED_REASON_KEYS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];

/** A build phase of `expo-dev-client` removes this key from a release build. */
const DEBUG_REASON_KEY = 'NSLocalNetworkUsageDescription';

/** WidgetKit rejects a timeline with too large an image. Logs show limits from 349,905. */
const MAX_IMAGE_PIXEL_COUNT = 250_000;

/** A PNG file holds its width at byte 16 and its height at byte 20. */
function countPngPixels(filePath: string): number {
  const bytes = readFileSync(filePath);
  return bytes.readUInt32BE(16) * bytes.readUInt32BE(20);
}

function listExtensionResources(projectRoot: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey(WIDGET_TARGET_NAME));
  return files.map(({ comment }: { comment: string }) => comment.replace(' in Resources', ''));
}

export function createIosProjectChecks(projectRoot: string): Checks {
  const resolvePath = (name: string): string => path.join(projectRoot, 'ios', name);
  const readText = (name: string): string => readFileSync(resolvePath(name), 'utf8');
  const readPlist = (name: string): ReturnType<typeof plist.parse> => ({
    ...plist.parse(readText(name)),
  });

  return {
    'iOS has exactly the five widgets': () => {
      const names = readText(`${WIDGET_TARGET_NAME}/index.swift`).match(/\w+(?=\(\)$)/gm) ?? [];
      assert.deepEqual(
        names.filter((name) => name !== 'WidgetLiveActivity').sort(),
        EXPECTED_WIDGET_NAMES,
      );
    },
    'iOS offers each widget on the home screen and the lock screen': () => {
      for (const name of EXPECTED_WIDGET_NAMES) {
        assert.match(
          readText(`${WIDGET_TARGET_NAME}/${name}.swift`),
          /\.systemMedium.*\.accessoryRectangular/,
        );
      }
    },
    'iOS bundles the art, picker texts and privacy manifest with the extension': () => {
      assert.deepEqual(listExtensionResources(projectRoot), [
        ASSET_CATALOG_NAME,
        'PrivacyInfo.xcprivacy',
        'Localizable.strings',
        'Localizable.strings',
      ]);
    },
    "iOS has an image within WidgetKit's size limit for every art key": () => {
      const catalogDirectory = resolvePath(`${WIDGET_TARGET_NAME}/${ASSET_CATALOG_NAME}`);
      const oversizedNames = listWidgetImages()
        .map(({ assetName }) => assetName)
        .filter(
          (name) =>
            countPngPixels(`${catalogDirectory}/${name}.imageset/image.png`) >
            MAX_IMAGE_PIXEL_COUNT,
        );
      assert.deepEqual(oversizedNames, []);
    },
    'iOS has a German text for each picker literal': () => {
      const germanStrings = readText(`${WIDGET_TARGET_NAME}/de.lproj/Localizable.strings`);
      const literals = EXPECTED_WIDGET_NAMES.flatMap(
        (name) => readText(`${WIDGET_TARGET_NAME}/${name}.swift`).match(/(?<=\()".+"(?=\))/g) ?? [],
      );
      assert.equal(
        literals.filter((literal) => germanStrings.includes(`${literal} = `)).length,
        10,
      );
    },
    'iOS has exactly the expected permission reasons, in both languages': () => {
      const keys = Object.keys(readPlist('Skyfolio/Info.plist')).filter((key) =>
        key.endsWith('UsageDescription'),
      );
      assert.deepEqual(keys.sort(), [DEBUG_REASON_KEY, ...EXPECTED_REASON_KEYS]);
      for (const language of ['en', 'de']) {
        const strings = readText(`Skyfolio/Supporting/${language}.lproj/InfoPlist.strings`);
        assert.deepEqual(strings.match(/^\w+/gm), EXPECTED_REASON_KEYS);
      }
    },
    'iOS asks for an approximate location': () => {
      assert.equal(readPlist('Skyfolio/Info.plist').NSLocationDefaultAccuracyReduced, true);
    },
    'iOS has the app group as its only entitlement': () => {
      for (const target of ['Skyfolio', WIDGET_TARGET_NAME]) {
        assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
          'com.apple.security.application-groups': [`group.${appJson.expo.ios.bundleIdentifier}`],
        });
      }
    },
    'iOS has processing as its only background mode': () => {
      assert.deepEqual(readPlist('Skyfolio/Info.plist').UIBackgroundModes, ['processing']);
    },
    'iOS declares no tracking': () => {
      assert.equal(readPlist('Skyfolio/PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
    },
    'iOS opens skyfolio:// links': () => {
      assert.ok(IOSConfig.Scheme.hasScheme('skyfolio', readPlist('Skyfolio/Info.plist')));
    },
  };
}
