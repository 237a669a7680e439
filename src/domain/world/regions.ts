import regionData from '@/data/worldRegions.json';

import type { LocalizedFields } from '../locale/locale';
import { getDistanceKm, type Coordinates } from '../place/place';

/** `phrase` is the name with its preposition and article: "in the South Pacific". */
export interface Region extends LocalizedFields<'name' | 'phrase'> {
  /** `[latitude, longitude]` pairs spread over the region. */
  anchors: number[][];
}

/** Returns the region with the anchor that is nearest to `point`. */
export function findRegion(point: Coordinates): Region {
  const regions: Region[] = regionData;
  const distancesKm = regions.map(({ anchors }) =>
    Math.min(
      ...anchors.map(([latRounded, lonRounded]) =>
        getDistanceKm(point, { latRounded, lonRounded }),
      ),
    ),
  );
  return regions[distancesKm.indexOf(Math.min(...distancesKm))];
}
