import type { Place } from '@/domain/place/place';
import { changePlace } from '@/usecases/changePlace';
import { switchToFixedMode } from '@/usecases/resolvePlace';

import { useAction, useObservable, useRuntime, type Action } from './RuntimeContext';

/** Returns `null` before onboarding is complete. */
export function useOptionalPlace(): Place | null {
  return useObservable(useRuntime().database.place);
}

export function usePlace(): Place {
  const place = useOptionalPlace();
  if (!place) throw new Error('usePlace must not be called before onboarding is complete');
  return place;
}

export function useChangePlace(): Action<[place: Place]> {
  return useAction(changePlace);
}

export function useSwitchToFixedMode(): Action {
  return useAction(switchToFixedMode);
}
