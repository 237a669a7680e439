import { shallow } from 'zustand/vanilla/shallow';

import type { EpochMs } from '@/domain/time';

/**
 * Returns the first of `times` and each at which the state differs by a shallow comparison from
 * the previous one. Formatting only these keeps a timeline short and quick to build.
 */
export function listChanges<State>(
  times: EpochMs[],
  getState: (time: EpochMs) => State,
): { time: EpochMs; state: State }[] {
  return times
    .map((time) => ({ time, state: getState(time) }))
    .filter(
      ({ state }, index, entries) => index === 0 || !shallow(state, entries[index - 1].state),
    );
}
