import type { Unit } from '../locale/units';

/** Selects a reading's icon and color. */
export type ReadingTopic =
  | 'temperature'
  | 'precipitation'
  | 'snow'
  | 'thunder'
  | 'cloud'
  | 'wind'
  | 'humidity'
  | 'sun'
  | 'earth'
  | 'moon'
  | 'planet';

export interface ReadingFormat {
  topic: ReadingTopic;
  /** `nightsAhead` is 0 for tonight. */
  unit: Unit | 'nightsAhead';
}
