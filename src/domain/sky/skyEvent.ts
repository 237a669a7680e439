import type { Body } from 'astronomy-engine';

import type { Measurements } from '../cards/condition';
import type { Coordinates } from '../place/place';
import type { EpochMs, IsoDate } from '../time';
import type { Interval } from './intervals';
import type { SkyCoordinates } from './positions';

export type SkyEventType =
  'meteorShower' | 'fullMoon' | 'supermoon' | 'lunarEclipse' | 'solarEclipse' | 'planet' | 'other';

/** Each kind has one finder. docs/sky.md lists the measurements of each. */
export const SKY_EVENT_KINDS = [
  'moonPhase',
  'goldenHandle',
  'fullMoon',
  'lunarEclipse',
  'moonConjunction',
  'solarEclipse',
  'meteorShower',
  'eveningPlanet',
  'morningPlanet',
  'elongation',
  'venusBrightest',
  'opposition',
  'planetConjunction',
  'planetParade',
  'seasonStart',
  'earthApsis',
  'sunTimeExtreme',
  'daylightChange',
  'polarPeriod',
  'constellation',
] as const;

export type SkyEventKind = (typeof SKY_EVENT_KINDS)[number];

/** `routine` is the weekly repeat of an event that lasts for weeks. */
type SkyEventSignificance = 'major' | 'ordinary' | 'routine';

/** An event's `packDate` differs between places by at most this many days. */
export const MAX_PACK_DATE_SHIFT_DAYS = 2;

/** The fields that determine an event's name. Without the optional ones, it is the card's title. */
export interface EventNameFields {
  cardTemplateId: string;
  bodies?: string[];
  measurements?: Measurements;
}

export interface SkyEvent {
  /** Identical for one occurrence, whatever the date range that it was computed for. URL-safe. */
  id: string;
  type: SkyEventType;
  kind: SkyEventKind;
  significance: SkyEventSignificance;
  start: EpochMs;
  /** The best moment from this place, or `maximumAt` if the event is not visible. */
  peak: EpochMs;
  end: EpochMs;
  /** The astronomical instant, which can be outside the window. A routine event repeats `peak`. */
  maximumAt: EpochMs;
  /** The best moment up to 22:00, if `peak` is later and the event is visible by then. */
  eveningAt?: EpochMs;
  /** The part of the window in which a visible eclipse is total or annular. */
  centralPhase?: Interval;
  visibleHere: boolean;
  /** A point from which the event is visible, possibly at sea. Present unless `visibleHere`. */
  visibleFrom?: Coordinates;
  /** False for an event of the calendar or of the whole sky, whose position is the zenith. */
  hasDirection: boolean;
  /** Of the first of `bodies`, or else of `skyCoordinates`, at `peak`; likewise `azimuthDeg`. */
  altitudeDeg: number;
  azimuthDeg: number;
  /** The bodies to look at. `getTargetPosition` locates them and `skyCoordinates`. */
  bodies: Body[];
  /** The radiant of a shower, the center of a constellation, or the Pleiades. */
  skyCoordinates?: SkyCoordinates;
  /** The rarest card whose trigger matches `measurements`. */
  cardTemplateId: string;
  /** The local date on which the event's night begins, or its own date for a daytime event. */
  packDate: IsoDate;
  /** Whether a card that was displaced on `packDate` can be awarded one day later. */
  canAwardNextNight: boolean;
  /** `kind` and the rounded values that card triggers, reason texts and records read. */
  measurements: Measurements;
}
