import { BERLIN, DENVER, HAMBURG, SYDNEY, TROMSO } from '../../../../test/builders';
import { getErrorMinutes, getOnlyEvent } from '../../../../test/skyEvents';
import { findMatchingCards } from '../../cards/catalogue';
import { getLocalHour } from '../../time';
import { findSkyEvents } from '../findSkyEvents';
import { getSunPosition } from '../positions';

describe('full moon', () => {
  it.each([BERLIN, DENVER])(
    'of 2027-02-20T23:24Z is one event on 20 February in $label',
    (place) => {
      const events = findSkyEvents(place, '2027-02-18', 5, ['fullMoon']);

      expect(events).toMatchObject([{ id: 'fullMoon-2027-02-20', packDate: '2027-02-20' }]);
      expect(getErrorMinutes(events[0].maximumAt, '2027-02-20T23:24Z')).toBeLessThan(3);
    },
  );

  it('near perigee is one supermoon event that also matches the named moon', () => {
    const event = getOnlyEvent('fullMoon', BERLIN, '2026-12-23');

    expect(event).toMatchObject({
      type: 'supermoon',
      significance: 'major',
      canAwardNextNight: true,
    });
    expect(findMatchingCards('sky', event.measurements)).toMatchObject([
      { id: 'supermoon' },
      { id: 'cold-moon' },
    ]);
  });

  it('is blue if it is the second of the local month', () => {
    expect(getOnlyEvent('fullMoon', BERLIN, '2028-12-31').cardTemplateId).toBe('blue-moon');
  });

  it('is not blue where the same instant is in the next month', () => {
    expect(getOnlyEvent('fullMoon', SYDNEY, '2028-12-31').cardTemplateId).toBe('wolf-moon');
  });

  it('offers 22:00 because it is highest around midnight', () => {
    const { eveningAt } = getOnlyEvent('fullMoon', BERLIN, '2027-02-20');

    expect(getLocalHour(eveningAt, BERLIN.timezone)).toBe(22);
  });

  it('has a window in Hamburg at midsummer', () => {
    const { measurements } = getOnlyEvent('fullMoon', HAMBURG, '2027-06-18');

    expect(measurements.windowMinutes).toBeGreaterThan(300);
  });

  it('is not visible under the midnight sun', () => {
    const event = getOnlyEvent('fullMoon', TROMSO, '2027-06-18');

    expect(event).toMatchObject({ visibleHere: false, peak: event.maximumAt });
  });
});

describe('moon phases', () => {
  it('occur once each in a lunation, in order', () => {
    const events = findSkyEvents(BERLIN, '2027-01-07', 28, ['moonPhase']);

    expect(events.map(({ cardTemplateId }) => cardTemplateId)).toEqual([
      'new-moon',
      'earthshine',
      'waxing-crescent',
      'first-quarter',
      'waxing-gibbous',
      'waning-gibbous',
      'last-quarter',
      'waning-crescent',
    ]);
  });

  it('give the new moon no direction', () => {
    expect(getOnlyEvent('moonPhase', BERLIN, '2027-01-07')).toMatchObject({
      visibleHere: true,
      hasDirection: false,
      bodies: [],
    });
  });

  it('give no evening time to a Moon that rises after 22:00', () => {
    expect(getOnlyEvent('moonPhase', BERLIN, '2026-12-30')).toMatchObject({
      cardTemplateId: 'last-quarter',
      eveningAt: undefined,
    });
  });

  it.each([
    { place: BERLIN, side: 'right', expectedSign: 1 },
    { place: SYDNEY, side: 'left', expectedSign: -1 },
  ])('light the evening crescent from the $side in $place.label', ({ place, expectedSign }) => {
    const { peak, azimuthDeg } = getOnlyEvent('moonPhase', place, '2027-02-11');

    expect(Math.sign(getSunPosition(place, peak).azimuthDeg - azimuthDeg)).toBe(expectedSign);
  });
});

describe('golden handle', () => {
  it('is visible on the evening of 2007-12-19, the date of a published photograph', () => {
    expect(getOnlyEvent('goldenHandle', BERLIN, '2007-12-19').visibleHere).toBe(true);
  });

  it('is not visible if the Moon is down for all of its hours', () => {
    expect(getOnlyEvent('goldenHandle', BERLIN, '2026-12-18').visibleHere).toBe(false);
  });
});

describe('moon conjunction', () => {
  it('is listed for the occultation of Mars on the morning of 2022-12-08', () => {
    const event = getOnlyEvent('moonConjunction', BERLIN, '2022-12-07');

    expect(event).toMatchObject({ cardTemplateId: 'moon-and-mars', bodies: ['Moon', 'Mars'] });
    expect(event.measurements.separationDeg).toBeLessThan(1);
  });

  it('is not listed for a planet in conjunction with the Sun', () => {
    const events = findSkyEvents(BERLIN, '2027-08-29', 5, ['moonConjunction']);

    expect(events.map(({ cardTemplateId }) => cardTemplateId)).not.toContain('moon-and-jupiter');
  });
});
