import * as Location from 'expo-location';

import { roundCoordinates } from '@/domain/place/place';
import { MINUTE_MS } from '@/domain/time';
import type { LocationProvider } from '@/services/locationProvider';

import { getPermissionState } from './permissionState';

const MAX_CACHED_POSITION_AGE_MS = 10 * MINUTE_MS;

const UNKNOWN_HEADING = -1;

/** Android adds the declination without normalizing, so a valid `trueHeading` can be negative. */
function getHeadingDeg({ trueHeading, magHeading }: Location.LocationHeadingObject): number {
  return trueHeading === UNKNOWN_HEADING ? magHeading : (trueHeading + 360) % 360;
}

async function subscribeToHeading(
  listener: (headingDeg: number) => void,
): Promise<Location.LocationSubscription | null> {
  // Without the permission no heading arrives, and on Android `remove` leaves a rejection unhandled.
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? Location.watchHeadingAsync((heading) => listener(getHeadingDeg(heading))) : null;
}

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
    const subscription = subscribeToHeading(listener).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
