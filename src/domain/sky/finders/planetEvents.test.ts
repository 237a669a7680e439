import { BERLIN, HAMBURG, SYDNEY } from '../../../../test/builders';
import { getErrorMinutes, getOnlyEvent } from '../../../../test/skyEvents';
import { findSkyEvents } from '../findSkyEvents';

const listPackDates = (events, cardId) =>
  events.filter(({ cardTemplateId }) => cardTemplateId === cardId).map(({ packDate }) => packDate);

describe('evening planet', () => {
  it('repeats on the same weekday', () => {
    const events = findSkyEvents(BERLIN, '2026-12-01', 21, ['eveningPlanet']);

    expect(listPackDates(events, 'evening-saturn')).toEqual([
      '2026-12-03',
      '2026-12-10',
      '2026-12-17',
    ]);
  });

  it('is listed from the week in which it reaches 10° by 22:00', () => {
    const events = findSkyEvents(BERLIN, '2026-12-12', 21, ['eveningPlanet']);

    expect(listPackDates(events, 'evening-jupiter')).toEqual(['2026-12-26']);
  });

  it('has a window in Hamburg on 21 June', () => {
    expect(getOnlyEvent('eveningPlanet', HAMBURG, '2027-06-21')).toMatchObject({
      id: 'eveningPlanet-Mars-2027-06-21',
      significance: 'routine',
      visibleHere: true,
    });
  });
});

describe('morning planet', () => {
  it('is listed from 5° for Mercury', () => {
    expect(findSkyEvents(BERLIN, '2026-12-01', 1, ['morningPlanet'])).toContainEqual(
      expect.objectContaining({ bodies: ['Mercury'], altitudeDeg: expect.closeTo(6, 0) }),
    );
  });
});

describe('planet events', () => {
  it('include the opposition of Jupiter of 2026-01-10T08:42Z', () => {
    const event = getOnlyEvent('opposition', BERLIN, '2026-01-09');

    expect(event).toMatchObject({ cardTemplateId: 'jupiter-opposition', canAwardNextNight: true });
    expect(getErrorMinutes(event.maximumAt, '2026-01-10T08:42Z')).toBeLessThan(60);
  });

  it('include the eastern elongation of Mercury of 2026-02-19T17:41Z', () => {
    const event = getOnlyEvent('elongation', BERLIN, '2026-02-19');

    expect(event.measurements).toMatchObject({ sky: 'evening', elongationDeg: 18.1 });
    expect(getErrorMinutes(event.maximumAt, '2026-02-19T17:41Z')).toBeLessThan(60);
  });

  it('include the great conjunction of 2020-12-21', () => {
    expect(getOnlyEvent('planetConjunction', BERLIN, '2020-12-21')).toMatchObject({
      bodies: ['Jupiter', 'Saturn'],
      significance: 'major',
      measurements: { separationDeg: 0.1 },
    });
  });

  it('include the parade of all five bright planets in June 2022', () => {
    expect(getOnlyEvent('planetParade', SYDNEY, '2022-06-18').measurements.planetCount).toBe(5);
  });
});
