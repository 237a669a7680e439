import * as Location from 'expo-location';

import { roundCoordinates } from '@/domain/place/place';
import { MINUTE_MS } from '@/domain/time';
import type { LocationProvider } from '@/services/locationProvider';

import { getPermissionState } from './permissionState';

const MAX_CACHED_POSITION_AGE_MS = 10 * MINUTE_MS;

export const deviceLocationProvider: LocationProvider = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionState),

  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionState),

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        // With location switched off, Android would show its dialog on every activation.
        mayShowUserSettingsDialog: false,
      }));
    return roundCoordinates(coords.latitude, coords.longitude);
  },

  watchHeading(listener) {
    // `trueHeading` is -1 without the location permission. The call rejects without a compass.
    const subscription = Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
      listener(trueHeading >= 0 ? trueHeading : magHeading),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
