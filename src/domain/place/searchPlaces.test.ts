import { assert, integer, pre, property, string } from 'fast-check';

import { TEST_CITIES } from '../../../test/cities';
import { createCityPlace } from './createCityPlace';
import { loadGazetteer } from './gazetteer';
import { countCities, readCity } from './gazetteerFormat';
import { searchPlaces } from './searchPlaces';

const cities = loadGazetteer();

function searchFullLabels(text, language = 'en') {
  return searchPlaces(cities, text, language).map(
    ({ label, regionLabel }) => `${label}, ${regionLabel}`,
  );
}

it('returns a place in fixed mode', () => {
  expect(searchPlaces(cities, 'Denver', 'en')[0]).toEqual({
    id: '39.74,-104.98',
    label: 'Denver',
    regionLabel: 'Colorado, United States',
    latRounded: 39.74,
    lonRounded: -104.98,
    timezone: 'America/Denver',
    countryCode: 'US',
    mode: 'fixed',
  });
});

it.each(['München', 'Muenchen', 'munchen', ' MUNICH ', 'Mu\u0308nchen', 'muni'])(
  'lists Munich first for "%s"',
  (text) => {
    expect(searchFullLabels(text)[0]).toBe('Munich, Bavaria, Germany');
  },
);

it('labels results in German', () => {
  expect(searchFullLabels('Munich', 'de')[0]).toBe('München, Bayern, Deutschland');
});

it.each([
  ['St Louis', 'St. Louis, Missouri, United States'],
  ['Saint Louis', 'St. Louis, Missouri, United States'],
  ['Portland', 'Portland, Oregon, United States'],
  ['Portland, Maine', 'Portland, Maine, United States'],
  ['portland me', 'Portland, Maine, United States'],
  ['London, Canada', 'London, Ontario, Canada'],
  ['newyork', 'New York, United States'],
  ['York', 'York, England, United Kingdom'],
  ['Tromso', 'Tromsø, Norway'],
  ['Giessen', 'Gießen, Hesse, Germany'],
  ['Tölz', 'Bad Tölz, Bavaria, Germany'],
  ['Berlin-Spandau', 'Spandau, Berlin, Germany'],
])('for "%s" lists %s first', (text, expectedLabel) => {
  expect(searchFullLabels(text)[0]).toBe(expectedLabel);
});

it('lists both Frankfurts, the larger first', () => {
  expect(searchFullLabels('Frankfurt')).toEqual([
    'Frankfurt am Main, Hesse, Germany',
    'Frankfurt (Oder), Brandenburg, Germany',
  ]);
});

it('gives each of the 20 results for Springfield a distinct full label', () => {
  expect(new Set(searchFullLabels('Springfield')).size).toBe(20);
});

it.each(['', '  ', ',', '|', '\n', '.*', '%', '🌧️', 'xqzv'])('finds nothing for %j', (text) => {
  expect(searchFullLabels(text)).toEqual([]);
});

it('ignores text after 100 characters', () => {
  expect(searchFullLabels(`${'Munich'.padEnd(100)}xqzv`)).toEqual(['Munich, Bavaria, Germany']);
});

it('finds any city with a name of up to four words by its displayed labels', () => {
  assert(
    property(integer({ min: 0, max: countCities(cities) - 1 }), (cityIndex) => {
      const { id, label, regionLabel } = createCityPlace(readCity(cities, cityIndex), 'de');
      pre(label.split(/[ -]/).length <= 4);
      const places = searchPlaces(cities, `${label}, ${regionLabel}`, 'de');
      expect(places).toContainEqual(expect.objectContaining({ id }));
    }),
    { seed: 1 },
  );
});

it('ignores surrounding spaces in any text', () => {
  assert(
    property(string({ unit: 'binary' }), (text) => {
      expect(searchPlaces(TEST_CITIES, ` ${text}\t`, 'en')).toEqual(
        searchPlaces(TEST_CITIES, text, 'en'),
      );
    }),
    { seed: 1 },
  );
});
