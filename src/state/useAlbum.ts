import { useSyncExternalStore } from 'react';

import type { OwnedCards } from '@/domain/album/album';
import { markCardViewed, resetAlbum } from '@/usecases/updateAlbum';

import { useAction, useRuntime, type Action } from './RuntimeContext';

export function useOwnedCards(): OwnedCards {
  const { album } = useRuntime().database;
  return useSyncExternalStore(album.subscribe, () => album.getState().ownedCards);
}

export function useMarkCardViewed(): Action<[cardId: string]> {
  return useAction(markCardViewed);
}

export function useResetAlbum(): Action {
  return useAction(resetAlbum);
}
