import type { Language } from '../locale/locale';
import type { City } from './gazetteerFormat';
import { createPlaceId, type Place } from './place';

/** Returns `city` as a place in fixed mode. A region named like the city is not repeated. */
export function createCityPlace(city: City, language: Language): Place {
  const { latRounded, lonRounded, timezone, countryCode } = city;
  const label = city.name[language];
  const regionName = city.regionName[language];
  const countryName = city.countryName[language];
  return {
    id: createPlaceId(city),
    label,
    regionLabel: regionName && regionName !== label ? `${regionName}, ${countryName}` : countryName,
    latRounded,
    lonRounded,
    timezone,
    countryCode,
    mode: 'fixed',
  };
}
