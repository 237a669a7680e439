import {
  BERLIN,
  buildPlace,
  KATHMANDU,
  KIRITIMATI,
  SYDNEY,
  TROMSO,
} from '../../../../test/builders';
import { getErrorMinutes, getOnlyEvent } from '../../../../test/skyEvents';
import { findSkyEvents } from '../findSkyEvents';

const HELSINKI = buildPlace({ latRounded: 60.17, lonRounded: 24.94, timezone: 'Europe/Helsinki' });

describe('season start', () => {
  it('is at the published instant', () => {
    const { maximumAt } = getOnlyEvent('seasonStart', BERLIN, '2026-03-20');

    expect(getErrorMinutes(maximumAt, '2026-03-20T14:46Z')).toBeLessThan(3);
  });

  it.each([
    { place: BERLIN, date: '2026-12-21', cardTemplateId: 'shortest-day' },
    { place: KATHMANDU, date: '2026-12-22', cardTemplateId: 'shortest-day' },
    { place: KIRITIMATI, date: '2026-12-22', cardTemplateId: 'shortest-day' },
    { place: SYDNEY, date: '2026-12-22', cardTemplateId: 'longest-day' },
  ])(
    'in December is $cardTemplateId on $date in $place.label',
    ({ place, date, cardTemplateId }) => {
      expect(getOnlyEvent('seasonStart', place, date).cardTemplateId).toBe(cardTemplateId);
    },
  );

  it.each([
    ['2026-06-21', 1440],
    ['2026-12-21', 0],
  ])('counts in Tromsø on %s, with %i minutes of daylight', (date, dayLengthMinutes) => {
    expect(getOnlyEvent('seasonStart', TROMSO, date)).toMatchObject({
      visibleHere: true,
      hasDirection: false,
      measurements: { dayLengthMinutes },
    });
  });
});

describe('daylight milestones', () => {
  it('put the earliest sunset before the shortest day and the latest sunrise after it', () => {
    expect(findSkyEvents(BERLIN, '2026-12-05', 30, ['sunTimeExtreme'])).toMatchObject([
      { cardTemplateId: 'earliest-sunset', packDate: '2026-12-13' },
      { cardTemplateId: 'latest-sunrise', packDate: '2026-12-30' },
    ]);
  });

  it('omit the weaker pair of extremes near the equator', () => {
    expect(findSkyEvents(KIRITIMATI, '2027-05-01', 30, ['sunTimeExtreme'])).toEqual([]);
  });

  it('ignore the change to daylight saving time', () => {
    expect(findSkyEvents(BERLIN, '2027-03-26', 5, ['sunTimeExtreme'])).toEqual([]);
  });

  it('count each whole hour gained since the shortest day', () => {
    expect(findSkyEvents(BERLIN, '2027-01-20', 30, ['daylightChange'])).toMatchObject([
      { cardTemplateId: 'hour-of-light-gained', measurements: { changeHours: 1 } },
      { cardTemplateId: 'hour-of-light-gained', measurements: { changeHours: 2 } },
    ]);
  });

  it('count an hour lost in Sydney in the same weeks', () => {
    expect(findSkyEvents(SYDNEY, '2027-01-20', 30, ['daylightChange'])).toMatchObject([
      { cardTemplateId: 'hour-of-light-lost', measurements: { changeHours: 1 } },
    ]);
  });
});

describe('polar period', () => {
  it.each([
    { place: TROMSO, startDate: '2027-06-18', expectedIds: ['midnight-sun'] },
    { place: TROMSO, startDate: '2027-12-18', expectedIds: ['polar-night'] },
    { place: HELSINKI, startDate: '2027-06-18', expectedIds: ['white-nights'] },
    { place: BERLIN, startDate: '2027-06-18', expectedIds: [] },
  ])(
    'at $place.latRounded° in the week from $startDate is $expectedIds',
    ({ place, startDate, expectedIds }) => {
      const events = findSkyEvents(place, startDate, 7, ['polarPeriod']);

      expect(events.map(({ cardTemplateId }) => cardTemplateId)).toEqual(expectedIds);
    },
  );
});

describe('constellation', () => {
  it.each([
    { place: BERLIN, expectedAltitudeDeg: 36.5 },
    { place: SYDNEY, expectedAltitudeDeg: 57.1 },
  ])('culminates at $expectedAltitudeDeg° in $place.label', ({ place, expectedAltitudeDeg }) => {
    expect(getOnlyEvent('constellation', place, '2027-01-29')).toMatchObject({
      cardTemplateId: 'orion',
      altitudeDeg: expect.closeTo(expectedAltitudeDeg, 0),
    });
  });
});
