import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import type { Clock } from '@/services/services';

export const systemClock: Clock = {
  getTime: () => Date.now(),

  subscribe(listener) {
    let timer = scheduleTick();

    function scheduleTick(): ReturnType<typeof setTimeout> {
      return setTimeout(emitTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function emitTick(): void {
      clearTimeout(timer);
      timer = scheduleTick();
      listener();
    }

    // Timers are suspended while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', emitTick);
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
    };
  },
};
