// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { withAndroidWidgets } from './plugins/withAndroidWidgets';
import { withBuildSettings } from './plugins/withBuildSettings';
import { withIosPermissions } from './plugins/withIosPermissions';
import { withIosWidgets } from './plugins/withIosWidgets';

/** Native files are modified in reverse order: first by the plugins of app.json, last by these. */
const PLUGINS = [withBuildSettings, withIosPermissions, withIosWidgets, withAndroidWidgets];

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  return PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config as ExpoConfig);
}
