import type { Coordinates } from '@/domain/place/place';
import type { PermissionState } from '@/domain/settings/permission';

export interface LocationProvider {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects if no position is available. It may never settle, so callers apply a timeout. */
  getPosition(): Promise<Coordinates>;
  /** Returns the unsubscribe function. Without a compass, `listener` is never called. */
  watchHeading(listener: (headingDeg: number) => void): () => void;
}
