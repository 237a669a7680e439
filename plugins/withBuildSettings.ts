import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ConfigPlugin } from 'expo/config-plugins';

const SETTING_NAMES = ['WEATHER_API_URL', 'APP_LINK_URL'];

/**
 * In a build that Xcode or Gradle starts, the step that embeds the config has no `NODE_ENV` and
 * skips these files. Their values would pass validation and then be missing from the app.
 */
const UNSUPPORTED_ENV_FILES = ['.env.production', '.env.production.local'];

/**
 * `expo export` and the bundling step of a native release build set `NODE_ENV`. So does the build
 * of the iOS widget runtime, which is part of debug builds too and has its own Metro config.
 */
function isReleaseBuild(): boolean {
  return process.env.NODE_ENV === 'production' && !process.env.EXPO_OVERRIDE_METRO_CONFIG;
}

function isHttpsUrl(text = ''): boolean {
  return text.startsWith('https://') && URL.canParse(text);
}

function validateSettings(environment: NodeJS.ProcessEnv): void {
  const envFile = UNSUPPORTED_ENV_FILES.find((name) =>
    existsSync(path.join(__dirname, '..', name)),
  );
  if (envFile)
    throw new Error(`${SETTING_NAMES.join(' and ')} must be set in .env, not in ${envFile}.`);

  const invalidNames = SETTING_NAMES.filter((name) => !isHttpsUrl(environment[name]));
  if (invalidNames.length > 0) {
    throw new Error(
      `A release build requires an https URL in ${invalidNames.join(' and ')}. See .env.example.`,
    );
  }
}

/** Embeds the build settings as `extra`. In a release build, it throws unless they are valid. */
export const withBuildSettings: ConfigPlugin = (config) => {
  if (isReleaseBuild()) validateSettings(process.env);
  const settings = {
    weatherApiUrl: process.env.WEATHER_API_URL,
    appLinkUrl: process.env.APP_LINK_URL,
  };
  return { ...config, extra: { ...config.extra, ...settings } };
};
