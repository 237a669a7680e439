import type { SlotName } from '@/domain/pack/dailyPack';
import { getPackStatus, type PackStatus } from '@/domain/pack/packStatus';
import { openPack, revealAward } from '@/usecases/openPack';

import { useAction, useObservable, useRuntime, type Action } from './RuntimeContext';
import { useNow } from './useNow';
import { usePlace } from './usePlace';

export function usePackStatus(): PackStatus {
  const { packHistory, album } = useRuntime().database;
  return getPackStatus(
    useObservable(packHistory),
    useObservable(album),
    useNow(),
    usePlace().timezone,
  );
}

export function useOpenPack(): Action {
  return useAction(openPack);
}

export function useRevealAward(): Action<[slot: SlotName]> {
  return useAction(revealAward);
}
