import type { Measurements } from '../cards/condition';
import type { DailyFact } from '../facts/fact';
import type { EpochMs, IsoDate } from '../time';

/** The local hour from which a date's pack is available. */
export const PACK_READY_HOUR = 5;

export const SLOT_NAMES = ['fact', 'weather', 'sky'] as const;

export type SlotName = (typeof SLOT_NAMES)[number];

export interface PackSlot {
  slot: SlotName;
  /** `null` if no card matched. */
  templateId: string | null;
  /** The values that earned the card; they fill its reason text and update its records. */
  triggerMeasurements: Measurements;
  /** The `SkyEvent.id` of a sky slot. */
  eventId?: string;
}

export interface FilledSlot extends PackSlot {
  templateId: string;
}

export interface DailyPack {
  date: IsoDate;
  placeId: string;
  placeLabel: string;
  fact: DailyFact;
  /** One entry for each of `SLOT_NAMES`, in that order. */
  slots: PackSlot[];
  /** Whether the weather slot is empty because no usable forecast was available. */
  isAwaitingForecast: boolean;
  state: 'ready' | 'opened' | 'expired';
  openedAt: EpochMs | null;
}

/** What pack generation stores. Background runs write it, so it is separate from the album. */
export interface PackHistory {
  /** The most recently built packs, in the order in which they were built. */
  packs: DailyPack[];
  /** For each fact id, the last date on which it was the fact of the day. */
  factShownDates: Record<string, IsoDate>;
}

export const EMPTY_PACK_HISTORY: PackHistory = { packs: [], factShownDates: {} };

export function createEmptySlot(slot: SlotName): PackSlot {
  return { slot, templateId: null, triggerMeasurements: {} };
}

export function getFilledSlots(pack: DailyPack): FilledSlot[] {
  return pack.slots.filter((slot): slot is FilledSlot => slot.templateId !== null);
}

/** A quiet pack has neither a weather card nor a sky card. */
export function isQuietPack(pack: DailyPack): boolean {
  return getFilledSlots(pack).length === 1;
}
