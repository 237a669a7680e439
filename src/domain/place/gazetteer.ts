import bundledCities from '@/data/generated/gazetteer.json';

import type { Gazetteer } from './gazetteerFormat';

/** Returns the bundled cities (GeoNames, CC BY 4.0). They are decoded by the first lookup. */
export function loadGazetteer(): Gazetteer {
  return bundledCities;
}
