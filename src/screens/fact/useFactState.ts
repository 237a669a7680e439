import type { DailyFact, Fact } from '@/domain/facts/fact';
import { findFact } from '@/domain/facts/factCatalogue';
import { useFactText } from '@/state/useFactText';
import { usePackStatus } from '@/state/usePack';
import { usePlace } from '@/state/usePlace';

export type UnavailableCause = 'notDue' | 'openedEarlier' | 'unknown' | 'untrueHere';

export interface AvailableFact {
  fact: Fact;
  text: string;
  /** Present if `fact` is the fact of the day. */
  dailyFact?: DailyFact;
  /** The place for which a live fact's values were computed. */
  placeLabel: string;
  isInSealedPack: boolean;
}

type FactState =
  | { kind: 'loading' }
  | { kind: 'unavailable'; cause: UnavailableCause }
  | ({ kind: 'available' } & AvailableFact);

/** Returns the state of the fact with `requestedFactId`, or without it of the fact of the day. */
export function useFactState(requestedFactId: string | undefined): FactState {
  const status = usePackStatus();
  const place = usePlace();
  const factId = requestedFactId ?? status.pack?.fact.factId;
  const text = useFactText(factId);

  if (factId === undefined) {
    return status.kind === 'notDue' || status.kind === 'openedEarlier'
      ? { kind: 'unavailable', cause: status.kind }
      : { kind: 'loading' };
  }
  const fact = findFact(factId);
  if (!fact) return { kind: 'unavailable', cause: 'unknown' };
  if (text === null) return { kind: 'unavailable', cause: 'untrueHere' };

  const pack = status.pack?.fact.factId === factId ? status.pack : undefined;
  return {
    kind: 'available',
    fact,
    text,
    dailyFact: pack?.fact,
    placeLabel: pack?.placeLabel ?? place.label,
    isInSealedPack: pack !== undefined && status.kind === 'ready',
  };
}
