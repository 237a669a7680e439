import { findSkyEvents } from '../sky/findSkyEvents';
import type { SkyPlace } from '../sky/skyDay';
import { SKY_EVENT_KINDS, type SkyEvent, type SkyEventKind } from '../sky/skyEvent';
import { addDays, type IsoDate } from '../time';
import type { CardTemplate } from './cardTemplate';
import { evaluateCondition, parseCondition } from './condition';

/** Longer than the usual interval between two visible lunar eclipses of one kind at one place. */
export const SEARCH_SPAN_YEARS = 10;

const SEARCH_SPAN_DAYS = Math.ceil(SEARCH_SPAN_YEARS * 365.25);

export type Occurrence =
  | { status: 'searching' }
  /** `date` is the first pack that can hold the card; a rarer event can still displace it. */
  | { status: 'found'; date: IsoDate }
  /** The event is not visible from the place for `SEARCH_SPAN_YEARS`. */
  | { status: 'notVisible' };

/** An incremental search for the next visible event of one sky card. */
export interface OccurrenceSearch {
  getResult(): Occurrence;
  /** Examines one date. It does nothing once the search has ended. */
  examineNextDate(): void;
}

/** Returns the kinds that the trigger of `card` names, which are the only finders that it needs. */
export function listEventKinds({ trigger }: CardTemplate): SkyEventKind[] {
  const comparisons = parseCondition(trigger.condition).flat();
  return SKY_EVENT_KINDS.filter((kind) =>
    comparisons.some(({ name, operand }) => name === 'kind' && operand === kind),
  );
}

export function createOccurrenceSearch(
  card: CardTemplate,
  place: SkyPlace,
  firstPackDate: IsoDate,
): OccurrenceSearch {
  const kinds = listEventKinds(card);
  let result: Occurrence = { status: 'searching' };
  // The night before `firstPackDate` counts for an event with `canAwardNextNight`.
  let dayOffset = -1;

  function canAwardCard(event: SkyEvent): boolean {
    return (
      event.visibleHere &&
      (event.packDate >= firstPackDate || event.canAwardNextNight) &&
      evaluateCondition(card.trigger.condition, event.measurements)
    );
  }

  return {
    getResult: () => result,
    examineNextDate() {
      if (result.status !== 'searching') return;
      if (findSkyEvents(place, addDays(firstPackDate, dayOffset), 1, kinds).some(canAwardCard)) {
        result = { status: 'found', date: addDays(firstPackDate, Math.max(0, dayOffset)) };
      } else if (dayOffset === SEARCH_SPAN_DAYS) {
        result = { status: 'notVisible' };
      }
      dayOffset += 1;
    },
  };
}
