import { Body, Refraction } from 'astronomy-engine';
import * as fc from 'fast-check';

import { BERLIN, buildPlace, KATHMANDU, KIRITIMATI, TROMSO } from '../../../test/builders';
import { addDays, countDaysBetween, DAY_MS, getInstant, getLocalDate } from '../time';
import { createApparentTrack, TRACK_TOLERANCE_DEG } from './altitudeTrack';
import { createEphemeris } from './ephemeris';
import { findSkyEvents } from './findSkyEvents';
import { getMoonPosition, getSunPosition, getTargetPosition } from './positions';
import { createSkyDay } from './skyDay';

const DATE_LINE_EAST = buildPlace({ latRounded: -16.8, lonRounded: 180, timezone: 'Pacific/Fiji' });
const DATE_LINE_WEST = { ...DATE_LINE_EAST, lonRounded: -180 };
const NORTH_POLE = buildPlace({ latRounded: 90, lonRounded: 0, timezone: 'UTC' });
const SOUTH_POLE = buildPlace({ latRounded: -90, lonRounded: 0, timezone: 'Pacific/Auckland' });

const MAX_SUN_ALTITUDES_DEG = { fullMoon: 0, supermoon: 0, planet: -6, meteorShower: -12 };

/** The sign of an `Etc/GMT` zone is the opposite of its UTC offset. */
function getNauticalTimezone(longitude) {
  const offsetHours = Math.round(longitude / 15);
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

const placeArbitrary = fc.oneof(
  fc.constantFrom(NORTH_POLE, SOUTH_POLE, DATE_LINE_EAST, DATE_LINE_WEST, KIRITIMATI, TROMSO),
  fc
    .noBias(fc.tuple(fc.integer({ min: -90, max: 90 }), fc.integer({ min: -180, max: 180 })))
    .map(([latRounded, lonRounded]) =>
      buildPlace({ latRounded, lonRounded, timezone: getNauticalTimezone(lonRounded) }),
    ),
);
const dateArbitrary = fc
  .noBias(fc.nat(countDaysBetween('2026-01-01', '2050-12-31')))
  .map((dayIndex) => addDays('2026-01-01', dayIndex));

const listTargets = ({ bodies, skyCoordinates }) => [...bodies, skyCoordinates].filter(Boolean);

describe('in seeded samples of places and dates to 2050, every event', () => {
  const events = fc
    .sample(fc.tuple(placeArbitrary, dateArbitrary), { seed: 1, numRuns: 30 })
    .flatMap(([place, date]) =>
      findSkyEvents(place, date, 7).map((event) => ({ ...event, place })),
    );
  const visibleEvents = events.filter(({ visibleHere }) => visibleHere);
  const invisibleEvents = events.filter(({ visibleHere }) => !visibleHere);

  it('is one of many visible and invisible events', () => {
    expect(visibleEvents.length).toBeGreaterThan(100);
    expect(invisibleEvents.length).toBeGreaterThan(20);
  });

  it('has its peak inside its window', () => {
    expect(events.filter(({ start, peak, end }) => !(start <= peak && peak <= end))).toEqual([]);
  });

  it('has only finite numbers', () => {
    // JSON encodes NaN and Infinity as null.
    expect(events.filter((event) => JSON.stringify(event).includes('null'))).toEqual([]);
  });

  it('has all its targets above the horizon at its peak if it is visible', () => {
    const hasTargetBelowHorizon = (event) =>
      listTargets(event).some(
        (target) => getTargetPosition(target, event.place, event.peak).altitudeDeg <= 0,
      );

    expect(visibleEvents.filter(hasTargetBelowHorizon)).toEqual([]);
  });

  it('has the Sun below the limit of its type at its peak if it is visible', () => {
    const isSkyTooBright = ({ type, place, peak }) => {
      const limitDeg = MAX_SUN_ALTITUDES_DEG[type] ?? 90;
      return getSunPosition(place, peak).altitudeDeg > limitDeg + Refraction('normal', limitDeg);
    };

    expect(visibleEvents.filter(isSkyTooBright)).toEqual([]);
  });

  it('has an evening time only up to 22:00 and for a later peak', () => {
    const hasInvalidEveningTime = ({ eveningAt, peak, packDate, place }) => {
      const limit = getInstant(packDate, 22, place.timezone);
      return eveningAt !== undefined && (eveningAt > limit || peak <= limit);
    };

    expect(events.filter(hasInvalidEveningTime)).toEqual([]);
  });

  it('peaks at its astronomical instant if it is not visible', () => {
    expect(invisibleEvents.filter(({ peak, maximumAt }) => peak !== maximumAt)).toEqual([]);
  });

  it('is visible at visibleFrom if it is not visible here', () => {
    const isVisibleAtViewpoint = ({ id, kind, packDate, visibleFrom }) =>
      findSkyEvents({ ...visibleFrom, timezone: 'UTC' }, addDays(packDate, -2), 4, [kind]).some(
        (event) => event.id === id && event.visibleHere,
      );

    expect(invisibleEvents.filter((event) => !isVisibleAtViewpoint(event))).toEqual([]);
  });
});

describe('findSkyEvents', () => {
  it('returns the same events for a date whatever range includes it', () => {
    const property = fc.property(
      placeArbitrary,
      dateArbitrary,
      fc.nat(3),
      (place, date, offset) => {
        const rangeEvents = findSkyEvents(place, addDays(date, -offset), 4);

        expect(rangeEvents.filter(({ packDate }) => packDate === date)).toEqual(
          findSkyEvents(place, date, 1),
        );
      },
    );

    fc.assert(property, { seed: 2, numRuns: 15 });
  });

  it('sorts by peak', () => {
    const peaks = findSkyEvents(BERLIN, '2027-01-01', 5).map(({ peak }) => peak);

    expect(peaks).toEqual([...peaks].sort((first, second) => first - second));
  });

  it('treats the longitudes 180° and -180° as one place', () => {
    expect(findSkyEvents(DATE_LINE_WEST, '2027-02-17', 7)).toEqual(
      findSkyEvents(DATE_LINE_EAST, '2027-02-17', 7),
    );
  });

  it.each([KATHMANDU, KIRITIMATI, DATE_LINE_WEST])(
    'puts an evening event on its local date in $timezone',
    (place) => {
      const [{ peak }] = findSkyEvents(place, '2027-01-29', 1, ['constellation']);

      expect(getLocalDate(peak, place.timezone)).toBe('2027-01-29');
    },
  );

  it.each(['2027-03-26', '2027-10-29'])(
    'lists no event twice across the clock change after %s',
    (startDate) => {
      const ids = findSkyEvents(BERLIN, startDate, 5).map(({ id }) => id);

      expect(ids).toEqual([...new Set(ids)]);
    },
  );
});

describe('createApparentTrack', () => {
  it('is within its tolerance of the exact altitude of the Moon', () => {
    const property = fc.property(
      placeArbitrary,
      dateArbitrary,
      fc.noBias(fc.nat(DAY_MS)),
      (place, date, offsetMs) => {
        const day = createSkyDay(place, date, createEphemeris());
        const time = day.night.start + offsetMs;

        const errorDeg =
          createApparentTrack(day, Body.Moon)(time) - getMoonPosition(place, time).altitudeDeg;

        expect(Math.abs(errorDeg)).toBeLessThan(TRACK_TOLERANCE_DEG);
      },
    );

    fc.assert(property, { seed: 3, numRuns: 50 });
  });
});
