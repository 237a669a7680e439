import type { Measurements } from '../cards/condition';
import type { EpochMs, IsoDate } from '../time';

export type SkyEventType =
  'meteorShower' | 'fullMoon' | 'supermoon' | 'lunarEclipse' | 'solarEclipse' | 'planet' | 'other';

export interface SkyEvent {
  /** Identical for one occurrence, whatever the date range that it was computed for. */
  id: string;
  type: SkyEventType;
  start: EpochMs;
  /** The best moment from this place, or `maximumAt` if the event is not visible. */
  peak: EpochMs;
  end: EpochMs;
  /** The astronomical instant. */
  maximumAt: EpochMs;
  visibleHere: boolean;
  /** At `peak`, like `azimuthDeg`. */
  altitudeDeg: number;
  azimuthDeg: number;
  /** The rarest card whose trigger matches `measurements`. */
  cardTemplateId: string;
  /** The local date on which the event's night begins, or its own date for a daytime event. */
  packDate: IsoDate;
  /** Whether a card that was displaced on `packDate` can be awarded one day later. */
  canAwardNextNight: boolean;
  measurements: Measurements;
}
