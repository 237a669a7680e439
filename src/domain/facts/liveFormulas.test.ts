import * as fc from 'fast-check';

import { BERLIN, buildPlace, DENVER, KIRITIMATI, SYDNEY, TROMSO } from '../../../test/builders';
import { addDays } from '../time';
import { FACTS, getFact } from './factCatalogue';
import { computeLiveValues, LIVE_FORMULAS } from './liveFormulas';

const JUNE_SOLSTICE = '2027-06-21';
const DECEMBER_SOLSTICE = '2027-12-21';

/** Uses the nautical time zone of `lonRounded`; the sign of an `Etc/GMT` name is inverted. */
function buildPlaceAt(latRounded, lonRounded = 0) {
  const offsetHours = Math.round(lonRounded / 15);
  const timezone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  return buildPlace({ label: `${latRounded}, ${lonRounded}`, latRounded, lonRounded, timezone });
}

const EQUATOR = buildPlaceAt(0);
const NORTH_POLE = buildPlaceAt(90);
const SOUTH_POLE = buildPlaceAt(-90);
const MADRID = buildPlaceAt(40.42, -3.7);

const computeValues = (name, place, date = JUNE_SOLSTICE) => LIVE_FORMULAS[name]({ place, date });

const createDegreesArbitrary = (limit, edgeValues) =>
  fc.oneof(
    fc.constantFrom(limit, -limit, 0, ...edgeValues),
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100),
  );

const INPUT_ARBITRARY = fc.record({
  place: fc
    .tuple(
      createDegreesArbitrary(90, [66.56, -66.56, 23.44, -23.44]),
      createDegreesArbitrary(180, []),
    )
    .map(([latitude, longitude]) => buildPlaceAt(latitude, longitude)),
  date: fc.integer({ min: 0, max: 7300 }).map((dayCount) => addDays('2026-01-01', dayCount)),
});

/** Runs `assertValues` on every result of the formula `name` that is not `null`. */
function assertEverywhere(name, assertValues) {
  fc.assert(
    fc.property(INPUT_ARBITRARY, (input) => {
      const values = LIVE_FORMULAS[name](input);
      fc.pre(values !== null);
      assertValues(values, input);
    }),
    { seed: 1, numRuns: 40 },
  );
}

describe('computeLiveValues', () => {
  it('returns no values for a static fact', () => {
    expect(computeLiveValues(getFact('spin-speed-pendulum'), BERLIN, JUNE_SOLSTICE)).toEqual({});
  });

  it('adds the place label to the values of a live fact', () => {
    expect(computeLiveValues(getFact('spin-speed-here'), BERLIN, JUNE_SOLSTICE)).toEqual({
      place: 'Berlin',
      spinSpeedKmh: 1016,
    });
  });

  it('returns null for a fact that is untrue at the place', () => {
    expect(computeLiveValues(getFact('pole-star-height-north'), SYDNEY, JUNE_SOLSTICE)).toBeNull();
  });
});

describe('live formulas', () => {
  it('are each used by one fact', () => {
    const usedNames = FACTS.flatMap(({ liveFormula }) => liveFormula ?? []);

    expect(usedNames.sort()).toEqual(Object.keys(LIVE_FORMULAS).sort());
  });

  it.each([
    ['spinSpeed', { spinSpeedKmh: 1670 }, EQUATOR],
    ['spinSpeed', { spinSpeedKmh: 835 }, buildPlaceAt(-60)],
    ['latitudeCircle', { circleLengthKm: 40_080 }, EQUATOR],
    ['poleDistance', { poleDistanceKm: 10_000, walkingDays: 500 }, EQUATOR],
    ['poleDistance', { poleEn: 'South Pole', poleDe: 'Südpol' }, SYDNEY],
    ['equatorDistance', { equatorDistanceKm: 10_000, directionEn: 'north' }, SOUTH_POLE],
    ['centerDistance', { centerDistanceKm: 6378 }, EQUATOR],
    ['centerDistance', { centerDistanceKm: 6357 }, NORTH_POLE],
    ['weightGain', { weightGainG: 210 }, SOUTH_POLE],
    ['northPoleAltitude', { poleAltitudeDeg: 40 }, DENVER],
    ['southPoleAltitude', { poleAltitudeDeg: 34 }, SYDNEY],
    ['greenwichOffset', { offsetMinutes: 420, orderEn: 'later' }, DENVER],
    ['antipode', { cityEn: 'Wellington in New Zealand' }, MADRID],
    ['latitudeTwin', { cityEn: 'Cape Town', cityDe: 'Kapstadt' }, SYDNEY],
    ['meridianTwin', { cityEn: 'Luanda in Angola' }, BERLIN],
    ['cityBeyondSpace', { cityEn: 'Hamburg' }, BERLIN],
    ['noonShadow', { noonAltitudeDeg: 61, shadowLengthCm: 56 }, BERLIN],
    ['overheadSunDistance', { overheadDistanceKm: 2590, directionEn: 'north' }, EQUATOR],
    ['trueNoon', { trueNoonHour: expect.closeTo(13 + 8 / 60) }, BERLIN],
    ['trueNoon', { trueNoonHour: expect.closeTo(12 + 31 / 60) }, KIRITIMATI],
    ['dayLength', { dayLengthMinutes: 1010, dayLengthPercent: 70 }, BERLIN],
    ['dayLength', { dayLengthMinutes: 594 }, SYDNEY],
    ['daylightRange', { rangeMinutes: 551 }, BERLIN],
    ['daylightRange', { rangeMinutes: 1440 }, TROMSO],
    ['twilightLength', { twilightMinutes: 50 }, BERLIN],
    ['sunriseDirection', { sunriseOffsetDeg: 28, directionEn: 'north' }, SYDNEY],
    ['sunriseRange', { sunriseRangeDeg: 47 }, EQUATOR],
  ])('%s returns %j at the June solstice', (name, expectedValues, place) => {
    expect(computeValues(name, place)).toMatchObject(expectedValues);
  });

  it.each([
    ['voyagerDistance', '2027-01-28', { voyagerDistanceKm: 25_900_000_000 }],
    ['voyagerDistance', '2028-01-28', { voyagerDistanceKm: 26_430_000_000 }],
    ['halleyCountdown', '2027-07-28', { remainingYears: 34 }],
    ['plutoYearShare', '2054-02-18', { plutoYearPercent: 50 }],
    ['sunlightAge', '2027-01-03', { sunDistanceKm: 147_100_000, sunlightAgeSeconds: 491 }],
    ['orbitDistance', '2027-01-02', { orbitDistanceKm: 2_570_000 }],
    ['moonDistance', '2016-11-14', { moonDistanceKm: 357_000 }],
    ['marsSignalDelay', '2003-08-27', { marsDistanceKm: 56_000_000, signalDelayMinutes: 3 }],
    ['daylightChange', '2027-03-20', { changeEn: 'shorter', changeDe: 'kürzer' }],
  ])('%s in Sydney on %s returns %j', (name, date, expectedValues) => {
    expect(computeValues(name, SYDNEY, date)).toMatchObject(expectedValues);
  });

  it.each([
    ['spinSpeed', 'at a pole', NORTH_POLE, JUNE_SOLSTICE],
    ['poleDistance', 'at a pole', SOUTH_POLE, JUNE_SOLSTICE],
    ['trueNoon', 'at a pole', NORTH_POLE, JUNE_SOLSTICE],
    ['meridianTwin', 'at a pole', NORTH_POLE, JUNE_SOLSTICE],
    ['latitudeTwin', 'in Antarctica', buildPlaceAt(-75), JUNE_SOLSTICE],
    ['equatorDistance', 'on the equator', EQUATOR, JUNE_SOLSTICE],
    ['weightGain', 'on the equator', EQUATOR, JUNE_SOLSTICE],
    ['daylightRange', 'on the equator', EQUATOR, JUNE_SOLSTICE],
    ['northPoleAltitude', 'on the equator', EQUATOR, JUNE_SOLSTICE],
    ['southPoleAltitude', 'in the north', BERLIN, JUNE_SOLSTICE],
    ['greenwichOffset', 'on the prime meridian', buildPlaceAt(51.48), JUNE_SOLSTICE],
    ['dayLength', 'in polar day', TROMSO, JUNE_SOLSTICE],
    ['sunriseDirection', 'in polar night', TROMSO, DECEMBER_SOLSTICE],
    ['noonShadow', 'in polar night', TROMSO, DECEMBER_SOLSTICE],
    ['trueNoon', 'in polar night', TROMSO, DECEMBER_SOLSTICE],
    ['noonShadow', 'with the Sun in the zenith', buildPlaceAt(23.44), JUNE_SOLSTICE],
    ['twilightLength', 'in a white night', buildPlaceAt(63), JUNE_SOLSTICE],
    ['daylightChange', 'just after a solstice', BERLIN, '2027-06-25'],
    ['sunriseDirection', 'at an equinox', BERLIN, '2027-03-20'],
    ['orbitDistance', 'on 1 January', BERLIN, '2027-01-01'],
    ['halleyCountdown', 'in the year of the perihelion', BERLIN, '2061-01-01'],
    ['voyagerDistance', 'on a clock that was reset', BERLIN, '1970-01-01'],
  ])('%s returns null %s', (name, _situation, place, date) => {
    expect(computeValues(name, place, date)).toBeNull();
  });
});

describe('live formulas at any place and date', () => {
  it.each(Object.keys(LIVE_FORMULAS))('%s returns only names and positive numbers', (name) => {
    const isValid = (value) => typeof value === 'string' || (Number.isFinite(value) && value > 0);

    assertEverywhere(name, (values) => expect(Object.values(values).every(isValid)).toBe(true));
  });

  it.each([
    ['spinSpeed', 'spinSpeedKmh', 29, 1670],
    ['centerDistance', 'centerDistanceKm', 6357, 6378],
    ['weightGain', 'weightGainG', 10, 210],
    ['cityBeyondSpace', 'cityDistanceKm', 200, 6000],
    ['latitudeTwin', 'cityDistanceKm', 2000, 20_020],
    ['trueNoon', 'trueNoonHour', 11.2, 12.8],
    ['dayLength', 'dayLengthMinutes', 2, 1440],
    ['twilightLength', 'twilightMinutes', 20, 720],
    ['sunriseDirection', 'sunriseOffsetDeg', 3, 90],
    ['sunriseRange', 'sunriseRangeDeg', 47, 180],
    ['orbitSpeed', 'orbitSpeedKmh', 105_400, 109_100],
    ['orbitDistance', 'orbitDistanceKm', 2_500_000, 940_000_000],
    ['moonDistance', 'moonDistanceKm', 356_000, 407_000],
    ['sunlightAge', 'sunlightAgeSeconds', 490, 508],
    ['marsSignalDelay', 'signalDelayMinutes', 3, 22],
  ])('%s keeps %s between %d and %d', (name, valueName, min, max) => {
    assertEverywhere(name, (values) => {
      expect(values[valueName]).toBeGreaterThanOrEqual(min);
      expect(values[valueName]).toBeLessThanOrEqual(max);
    });
  });

  it('name the pole of the hemisphere of the place', () => {
    assertEverywhere('poleDistance', ({ poleEn }, { place }) => {
      expect(poleEn === 'South Pole').toBe(place.latRounded < 0);
    });
  });

  it('divide the meridian quadrant into the distances to the pole and the equator', () => {
    assertEverywhere('poleDistance', ({ poleDistanceKm }, input) => {
      const equatorValues = LIVE_FORMULAS.equatorDistance(input);
      fc.pre(equatorValues !== null);

      expect(Math.abs(poleDistanceKm + equatorValues.equatorDistanceKm - 10_002)).toBeLessThan(10);
    });
  });

  it('locate the overhead Sun towards the equator outside the tropics', () => {
    assertEverywhere('overheadSunDistance', ({ directionEn }, input) => {
      fc.pre(Math.abs(input.place.latRounded) > 23.5);

      expect(directionEn).toBe(LIVE_FORMULAS.equatorDistance(input).directionEn);
    });
  });
});
