import { findNearestPlace } from '@/domain/place/findNearestPlace';
import { loadGazetteer } from '@/domain/place/gazetteer';
import { isSamePlace, type Coordinates, type Place } from '@/domain/place/place';

import { getLocalizer, type Runtime } from './runtime';
import { runWithTimeout } from './runWithTimeout';

/** The forecast request waits for the position, so this is shorter than the first fix's timeout. */
const POSITION_UPDATE_TIMEOUT_MS = 4000;

/** Resolves to `null` if the device reports no position within `timeoutMs`. */
export function findPosition(
  { services }: Runtime,
  timeoutMs: number,
): Promise<Coordinates | null> {
  return runWithTimeout(timeoutMs, () => services.locationProvider.getPosition()).catch(() => null);
}

/** Returns the stored place if `position` is near it, and otherwise a new place; both in device mode. */
export function getPlaceAtPosition(runtime: Runtime, position: Coordinates): Place {
  const storedPlace = runtime.database.place.getState();
  const place =
    storedPlace && isSamePlace(storedPlace, position)
      ? storedPlace
      : findNearestPlace(loadGazetteer(), position, getLocalizer(runtime).locale.language);
  return place.mode === 'device' ? place : { ...place, mode: 'device' };
}

/** Keeps the current place and stops following the device. */
export function switchToFixedMode({ database }: Runtime): Promise<void> {
  return database.place.update((place) => place && { ...place, mode: 'fixed' });
}

/** In device mode, moves the place to the device's position. Without one, the place is kept. */
export async function resolvePlace(runtime: Runtime): Promise<void> {
  const { database, services } = runtime;
  if (database.place.getState()?.mode !== 'device') return;
  if ((await services.locationProvider.getPermission()) !== 'granted') {
    return switchToFixedMode(runtime);
  }

  const position = await findPosition(runtime, POSITION_UPDATE_TIMEOUT_MS);
  if (!position) return;
  // The user may have selected a fixed place while the position was pending.
  await database.place.update((place) =>
    place?.mode === 'device' ? getPlaceAtPosition(runtime, position) : place,
  );
}
