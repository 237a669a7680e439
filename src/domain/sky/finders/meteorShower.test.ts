import { BERLIN, SYDNEY, TROMSO } from '../../../../test/builders';
import { getErrorMinutes, getOnlyEvent } from '../../../../test/skyEvents';
import { findMatchingCards } from '../../cards/catalogue';
import { findSkyEvents } from '../findSkyEvents';

const getMeasurements = (place, date) => getOnlyEvent('meteorShower', place, date).measurements;

describe('meteor shower', () => {
  it.each([
    ['quadrantids', '2027-01-03', '2027-01-04T03:26Z'],
    ['perseids', '2027-08-12', '2027-08-13T08:11Z'],
    ['geminids', '2027-12-14', '2027-12-14T19:54Z'],
  ])('%s peaks at its J2000 solar longitude', (cardId, date, expectedTime) => {
    const event = getOnlyEvent('meteorShower', BERLIN, date);

    expect(event.cardTemplateId).toBe(cardId);
    expect(getErrorMinutes(event.maximumAt, expectedTime)).toBeLessThan(60);
  });

  it('of the next year is listed on 20 December', () => {
    expect(findSkyEvents(BERLIN, '2026-12-20', 30).map(({ id }) => id)).toContain(
      'meteorShower-quadrantids-2027-01-04',
    );
  });

  it('has a lower hourly count under a full moon', () => {
    const moonlessCount = getMeasurements(BERLIN, '2026-12-14').hourlyCount;

    expect(getMeasurements(BERLIN, '2027-12-14').hourlyCount).toBeLessThan(moonlessCount / 2);
  });

  it('has a lower hourly count where the radiant is low', () => {
    const southernCount = getMeasurements(SYDNEY, '2027-05-06').hourlyCount;

    expect(getMeasurements(BERLIN, '2027-05-06').hourlyCount).toBeLessThan(southernCount / 5);
  });

  it.each([
    ['2026-08-12', ['perseids', 'moonless-peak']],
    ['2030-08-12', ['perseids']],
  ])('on %s matches the cards %j', (date, expectedIds) => {
    const cards = findMatchingCards('sky', getMeasurements(BERLIN, date));

    expect(cards.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('is not visible where its radiant never rises', () => {
    expect(getOnlyEvent('meteorShower', SYDNEY, '2026-12-22').visibleHere).toBe(false);
  });

  it('is not visible where the Sun stays above -12°', () => {
    expect(getOnlyEvent('meteorShower', TROMSO, '2027-08-12').visibleHere).toBe(false);
  });
});
