import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '@/adapters/systemClock';
import { registerApp } from '@/registerApp';

import { DevApp } from './DevApp';
import { createDevRuntime } from './devRuntime';
import { devSettings, devSettingsSchema } from './devSettings';
import { createStandInServices } from './standInServices';

const query = Object.fromEntries(new URLSearchParams(window.location.search));
devSettings.setState(devSettingsSchema.parse(query));
// React Navigation would otherwise read the dev settings as route parameters.
window.history.replaceState(null, '', window.location.pathname);
// The browser console and browser tests change settings through this global.
Object.assign(window, { devSettings });

const runtime = createDevRuntime({
  ...createStandInServices(),
  clock: systemClock,
  keyValueStore: AsyncStorage,
});
registerApp(runtime, DevApp);
