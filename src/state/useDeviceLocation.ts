import { useState } from 'react';

import { locateDevice, type LocationFailure } from '@/usecases/changePlace';

import { useRuntime } from './RuntimeContext';
import { useChangePlace } from './usePlace';

export type DeviceLocationStatus = 'idle' | 'locating' | LocationFailure;

interface DeviceLocation {
  status: DeviceLocationStatus;
  /** Switches to device mode. Resolves to the resulting status: `idle` after a success. */
  followDevice(): Promise<DeviceLocationStatus>;
}

export function useDeviceLocation(): DeviceLocation {
  const runtime = useRuntime();
  const changePlace = useChangePlace();
  const [status, setStatus] = useState<DeviceLocationStatus>('idle');

  async function followDevice(): Promise<DeviceLocationStatus> {
    setStatus('locating');
    const previousPlace = runtime.database.place.getState();
    const result = await locateDevice(runtime).catch((): LocationFailure => 'unavailable');
    // A place that the user selected while the position was pending takes precedence.
    const isSuperseded = runtime.database.place.getState() !== previousPlace;
    if (typeof result !== 'string' && !isSuperseded) await changePlace(result);
    const nextStatus = typeof result === 'string' && !isSuperseded ? result : 'idle';
    setStatus(nextStatus);
    return nextStatus;
  }

  return { status, followDevice };
}
