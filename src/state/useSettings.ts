import type { Settings } from '@/domain/settings/settings';
import { updateSettings } from '@/usecases/updateSettings';

import { useAction, useObservable, useRuntime, type Action } from './RuntimeContext';

export function useSettings(): Settings {
  return useObservable(useRuntime().database.settings);
}

export function useUpdateSettings(): Action<[changes: Partial<Settings>]> {
  return useAction(updateSettings);
}

export function useOpenSystemSettings(): () => void {
  const { openSystemSettings } = useRuntime().services;
  return () => void openSystemSettings();
}
