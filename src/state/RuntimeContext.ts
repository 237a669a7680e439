import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Observable } from '@/services/services';
import { runRetryable } from '@/usecases/runRetryable';
import type { Runtime, SessionState } from '@/usecases/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

export function useObservable<State>({ subscribe, getState }: Observable<State>): State {
  return useSyncExternalStore(subscribe, getState);
}

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRuntime().session, select);
}

/** Resolves to whether the change was saved. It never rejects: the app shows a failure itself. */
export type Action<Arguments extends unknown[] = []> = (...args: Arguments) => Promise<boolean>;

/** Binds the use case `runUseCase` to the runtime. */
export function useAction<Arguments extends unknown[]>(
  runUseCase: (runtime: Runtime, ...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const runtime = useRuntime();
  return useCallback(
    (...args) => runRetryable(runtime, () => runUseCase(runtime, ...args)),
    [runtime, runUseCase],
  );
}
