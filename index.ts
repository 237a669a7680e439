/** The release entry. `app.config.ts` validates the build settings and embeds them as `extra`. */
import Constants from 'expo-constants';

import { createDeviceServices } from '@/adapters/deviceServices';
import { createHttpWeatherProvider } from '@/adapters/httpWeatherProvider';
import { registerDeviceApp } from '@/registerDeviceApp';
import { createRuntime } from '@/usecases/runtime';

const { weatherApiUrl = '', appLinkUrl = '' } = Constants.expoConfig?.extra ?? {};

registerDeviceApp(
  createRuntime({
    ...createDeviceServices(),
    appLinkUrl,
    weatherProvider: createHttpWeatherProvider(weatherApiUrl),
  }),
);
