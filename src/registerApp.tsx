import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import type { Runtime } from '@/usecases/runtime';

import { App } from './App';

/** Registers the root component. The splash screen stays until fonts and storage are loaded. */
export function registerApp(
  runtime: Runtime,
  Root: ComponentType<{ runtime: Runtime }> = App,
): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <Root runtime={runtime} />);
}
