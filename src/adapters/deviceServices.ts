import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type { Services } from '@/services/services';

import { createDeviceDisplayProvider } from './deviceDisplayProvider';
import { createDeviceLocaleProvider } from './deviceLocaleProvider';
import { deviceLocationProvider } from './deviceLocationProvider';
import { createDeviceShareService } from './deviceShareService';
import { createExpoNotifier } from './expoNotifier';
import { systemClock } from './systemClock';
import { widgetHost } from './widgetHost';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Creates every service that the phone provides. */
export function createDeviceServices(): Omit<Services, 'appLinkUrl' | 'weatherProvider'> {
  return {
    clock: systemClock,
    displayProvider: createDeviceDisplayProvider(),
    keyValueStore: AsyncStorage,
    localeProvider: createDeviceLocaleProvider(),
    locationProvider: deviceLocationProvider,
    notifier: createExpoNotifier(),
    shareService: createDeviceShareService(),
    widgetPublisher: widgetHost,
    openSystemSettings: () => Linking.openSettings(),
    yieldToEventLoop,
  };
}
