import { assert, integer, property, record } from 'fast-check';

import { TEST_CITIES } from '../../../test/cities';
import { findNearestPlace } from './findNearestPlace';
import { loadGazetteer } from './gazetteer';
import { countCities, readCity } from './gazetteerFormat';
import { getDistanceKm } from './place';

function findPlace(latRounded, lonRounded, language = 'en') {
  return findNearestPlace(loadGazetteer(), { latRounded, lonRounded }, language);
}

it('keeps the given coordinates and takes the other fields from the town', () => {
  expect(findPlace(48.16, 11.55, 'de')).toEqual({
    id: '48.16,11.55',
    label: 'München',
    regionLabel: 'Bayern, Deutschland',
    latRounded: 48.16,
    lonRounded: 11.55,
    timezone: 'Europe/Berlin',
    countryCode: 'DE',
    mode: 'device',
  });
});

it.each([
  ['Spandau', 'Berlin', 52.54, 13.2],
  ['Brooklyn', 'New York', 40.65, -73.95],
  ['Islington', 'London', 51.54, -0.1],
])('labels the district %s as %s', (_, expectedLabel, latitude, longitude) => {
  expect(findPlace(latitude, longitude).label).toBe(expectedLabel);
});

it.each([
  ['Potsdam', 52.4, 13.06],
  ['Jersey City', 40.73, -74.08],
  ['Kehl', 48.57, 7.82],
])('keeps %s apart from its larger neighbour', (expectedLabel, latitude, longitude) => {
  expect(findPlace(latitude, longitude).label).toBe(expectedLabel);
});

it('labels a position in Death Valley as near a town', () => {
  expect(findPlace(36.46, -116.87).label).toBe('Near Beatty');
});

it.each([180, -180])('finds Fiji from longitude %i', (longitude) => {
  expect(findPlace(-16.8, longitude).timezone).toBe('Pacific/Fiji');
});

it('names no town or country in the middle of the Atlantic', () => {
  expect(findPlace(40, -45)).toEqual({
    id: '40.00,-45.00',
    label: 'Far from any town',
    latRounded: 40,
    lonRounded: -45,
    timezone: 'America/St_Johns',
    mode: 'device',
  });
});

it('agrees with an exhaustive search among cities of equal size', () => {
  const allCities = Array.from({ length: countCities(TEST_CITIES) }, (_, index) =>
    readCity(TEST_CITIES, index),
  );
  const positions = record({
    latRounded: integer({ min: -90, max: 90 }),
    lonRounded: integer({ min: -180, max: 180 }),
  });

  assert(
    property(positions, (position) => {
      const distances = allCities.map((city) => getDistanceKm(position, city));
      const { timezone } = allCities[distances.indexOf(Math.min(...distances))];
      expect(findNearestPlace(TEST_CITIES, position, 'en').timezone).toBe(timezone);
    }),
    { seed: 1 },
  );
});
