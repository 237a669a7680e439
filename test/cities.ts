import type { City } from '@/domain/place/gazetteerFormat';

import { packGazetteer } from '../scripts/gazetteer/packGazetteer';

/** Parses `English` or `English/German`. */
function parseName(names: string) {
  const [en, de = en] = names.split('/');
  return { en, de };
}

const COUNTRY_NAMES = {
  AU: 'Australia/Australien',
  DE: 'Germany/Deutschland',
  GB: 'United Kingdom/Vereinigtes Königreich',
  KI: 'Kiribati',
  NO: 'Norway/Norwegen',
  NP: 'Nepal',
  US: 'United States/Vereinigte Staaten',
};

function buildCity(
  names: string,
  regionNames: string,
  countryCode: keyof typeof COUNTRY_NAMES,
  latRounded: number,
  lonRounded: number,
  timezone: string,
): City {
  return {
    name: parseName(names),
    regionName: parseName(regionNames),
    countryName: parseName(COUNTRY_NAMES[countryCode]),
    countryCode,
    latRounded,
    lonRounded,
    timezone,
    radiusKm: 10,
  };
}

export const TEST_CITIES = packGazetteer([
  buildCity('London', 'England', 'GB', 51.51, -0.13, 'Europe/London'),
  buildCity('Sydney', 'New South Wales', 'AU', -33.87, 151.21, 'Australia/Sydney'),
  buildCity('Berlin', 'Berlin', 'DE', 52.52, 13.41, 'Europe/Berlin'),
  buildCity('Hamburg', 'Hamburg', 'DE', 53.55, 9.99, 'Europe/Berlin'),
  buildCity('Kathmandu', 'Bagmati Province', 'NP', 27.7, 85.32, 'Asia/Kathmandu'),
  buildCity('Munich/München', 'Bavaria/Bayern', 'DE', 48.14, 11.58, 'Europe/Berlin'),
  buildCity('Denver', 'Colorado', 'US', 39.74, -104.98, 'America/Denver'),
  buildCity('Portland', 'Oregon', 'US', 45.52, -122.68, 'America/Los_Angeles'),
  buildCity('Kassel', 'Hesse/Hessen', 'DE', 51.32, 9.5, 'Europe/Berlin'),
  buildCity('Portland', 'Maine', 'US', 43.66, -70.26, 'America/New_York'),
  buildCity('Tromsø', 'Troms', 'NO', 69.65, 18.96, 'Europe/Oslo'),
  buildCity('Kiritimati', 'Line Islands', 'KI', 1.87, -157.43, 'Pacific/Kiritimati'),
]);
