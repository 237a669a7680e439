import type { Place } from '@/domain/place/place';

import { findPosition, getPlaceAtPosition } from './resolvePlace';
import { runDailyJob } from './runDailyJob';
import type { Runtime } from './runtime';

const FIRST_POSITION_TIMEOUT_MS = 12_000;

export type LocationFailure = 'denied' | 'unavailable';

/** Requests the location permission and returns the place at the device's position. */
export async function locateDevice(runtime: Runtime): Promise<Place | LocationFailure> {
  const permission = await runtime.services.locationProvider.requestPermission();
  if (permission !== 'granted') return 'denied';
  const position = await findPosition(runtime, FIRST_POSITION_TIMEOUT_MS);
  return position ? getPlaceAtPosition(runtime, position) : 'unavailable';
}

/** Stores `place`, which also completes onboarding, and starts the daily job without awaiting it. */
export async function changePlace(runtime: Runtime, place: Place): Promise<void> {
  await runtime.database.place.update(() => place);
  await runtime.database.settings.update((settings) =>
    settings.onboarded ? settings : { ...settings, onboarded: true },
  );
  void runDailyJob(runtime, 'placeChange');
}
