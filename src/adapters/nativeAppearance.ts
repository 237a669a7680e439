import { Appearance, AppState } from 'react-native';

import type { Settings } from '@/domain/settings/settings';
import type { Observable } from '@/services/services';

/** Applies the appearance setting to the views that the system draws inside the app. */
export function syncNativeAppearance(settings: Observable<Settings>): void {
  function applyAppearance(): void {
    const { appearance } = settings.getState();
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }

  settings.subscribe(applyAppearance);
  // iOS overrides only the windows of connected scenes, and a background launch can have none.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') applyAppearance();
  });
}
