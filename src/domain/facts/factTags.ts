import factTags from '@/data/factTags.json';

import { evaluateCondition, type Measurements } from '../cards/condition';
import type { LocalizedFields } from '../locale/locale';
import type { Coordinates } from '../place/place';
import type { SkyEvent } from '../sky/skyEvent';

export interface FactTag extends LocalizedFields<'reason'> {
  id: string;
  kind: 'sky' | 'weather' | 'place';
  /** Tells authors which facts take the tag. It is not displayed. */
  usage: string;
  /** Read by `evaluateCondition`. */
  condition: string;
}

export interface TagContext {
  place: Coordinates;
  /** The result of `summarizeWeatherDay`, or `null` without a usable forecast. */
  weather: Measurements | null;
  /** The events of the day that are visible from `place`. */
  skyEvents: SkyEvent[];
}

/** Every tag by descending priority: sky tags, then weather tags, then place tags. */
export const FACT_TAGS = factTags as FactTag[];

/** Returns `undefined` for an id that was stored by a version with other tags. */
export function findFactTag(tagId: string): FactTag | undefined {
  return FACT_TAGS.find(({ id }) => id === tagId);
}

/** Returns the tags whose condition holds, by descending priority. */
export function findMatchingTags({ place, weather, skyEvents }: TagContext): FactTag[] {
  const measurementsByKind: Record<FactTag['kind'], Measurements[]> = {
    sky: skyEvents.map(({ type, cardTemplateId, measurements }) => ({
      ...measurements,
      type,
      cardTemplateId,
    })),
    weather: weather ? [weather] : [],
    place: [{ latitudeDeg: place.latRounded, longitudeDeg: place.lonRounded }],
  };
  return FACT_TAGS.filter(({ kind, condition }) =>
    measurementsByKind[kind].some((measurements) => evaluateCondition(condition, measurements)),
  );
}
