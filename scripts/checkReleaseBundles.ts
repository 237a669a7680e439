/** Exports the release bundles to a temporary directory, checks them and reports Android's size. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readExportedBundle } from './release/exportedBundle';
import { runChecks } from './release/runChecks';
import { PROJECT_ROOT, runNodeModule } from './release/runNodeModule';
import { formatSizeReport } from './release/sizeReport';

const BUILD_SETTINGS = {
  WEATHER_API_URL: 'https://weather.example.com',
  APP_LINK_URL: 'https://example.com/skyfolio',
};

const MISSING_SETTINGS_PATTERN = /requires an https URL in WEATHER_API_URL and APP_LINK_URL/;

function exportBundles(outputDirectory: string, environment = {}): void {
  const args = [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  runNodeModule('expo/bin/cli', args, { environment });
}

/** The command that Xcode and Gradle run to bundle a release build. */
function embedBundle(outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, 'index.android.bundle');
  runNodeModule('expo/bin/cli', [
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--bundle-output',
    bundlePath,
  ]);
}

/** Runs the step with which Xcode and Gradle embed the config, and returns its `extra`. */
function readEmbeddedSettings(outputDirectory: string): string[] {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo-constants/scripts/getAppConfig.js');
  runNodeModule(scriptPath, [PROJECT_ROOT, outputDirectory], {
    environment: BUILD_SETTINGS,
  });
  const { extra } = JSON.parse(readFileSync(path.join(outputDirectory, 'app.config'), 'utf8'));
  return [extra.weatherApiUrl, extra.appLinkUrl];
}

function assertOnlyReleaseModules(exportDirectory: string, platform: string): void {
  const filePaths = readExportedBundle(exportDirectory, platform).modules.map(
    ({ filePath }) => filePath,
  );
  assert.deepEqual(
    filePaths.filter((filePath) => /^\/(dev|test|e2e|bench|scripts|plugins)\//.test(filePath)),
    [],
  );
  assert.deepEqual(
    filePaths.filter((filePath) => filePath.endsWith('WidgetHost.ts')),
    [`/src/adapters/${platform}WidgetHost.ts`],
  );
}

void runChecks('bundles', (directory) => ({
  'an export without the build settings fails and names them': () =>
    assert.throws(() => exportBundles(directory), MISSING_SETTINGS_PATTERN),
  'the bundling step of a native release build fails without them too': () =>
    assert.throws(() => embedBundle(directory), MISSING_SETTINGS_PATTERN),
  'the config step of a native build embeds the build settings': () =>
    assert.deepEqual(readEmbeddedSettings(directory), Object.values(BUILD_SETTINGS)),
  'expo export builds both platforms': () => {
    exportBundles(directory, BUILD_SETTINGS);
    console.log(`Android ${formatSizeReport(readExportedBundle(directory, 'android'))}`);
  },
  'the iOS bundle holds nothing from dev/ or test/': () =>
    assertOnlyReleaseModules(directory, 'ios'),
  'the Android bundle holds nothing from dev/ or test/': () =>
    assertOnlyReleaseModules(directory, 'android'),
}));
