import { BERLIN, buildPlace, DENVER, SYDNEY } from '../../../../test/builders';
import { getErrorMinutes, getOnlyEvent } from '../../../../test/skyEvents';
import { selectSkySlot } from '../../pack/selectSkySlot';
import { findSkyEvents } from '../findSkyEvents';

const KASSEL = buildPlace({ latRounded: 51.31, lonRounded: 9.49 });
const FINDLAY = buildPlace({ latRounded: 41.03, lonRounded: -83.65, timezone: 'America/New_York' });
const WARSAW = buildPlace({ latRounded: 52.23, lonRounded: 21.01, timezone: 'Europe/Warsaw' });

describe('lunar eclipse', () => {
  it('of 2028-12-31 is total in Berlin at the published times', () => {
    const event = getOnlyEvent('lunarEclipse', BERLIN, '2028-12-31');

    expect(event).toMatchObject({ visibleHere: true, cardTemplateId: 'total-lunar-eclipse' });
    expect(getErrorMinutes(event.start, '2028-12-31T15:07Z')).toBeLessThan(2);
    expect(getErrorMinutes(event.centralPhase.start, '2028-12-31T16:16Z')).toBeLessThan(2);
    expect(getErrorMinutes(event.peak, '2028-12-31T16:52Z')).toBeLessThan(2);
  });

  it('of 2028-12-31 is listed in Denver as visible from Asia', () => {
    const { visibleHere, visibleFrom } = getOnlyEvent('lunarEclipse', DENVER, '2028-12-30');

    expect(visibleHere).toBe(false);
    expect(visibleFrom).toEqual({
      latRounded: expect.closeTo(23, 0),
      lonRounded: expect.closeTo(108, 0),
    });
  });

  it.each(['2028-12-30', '2028-12-31'])('awards no card in Denver on %s', (date) => {
    const events = findSkyEvents(DENVER, '2028-12-29', 3, ['lunarEclipse']);

    expect(selectSkySlot(events, date, {}).templateId).toBeNull();
  });

  it.each([
    { place: DENVER, visibleHere: true },
    { place: BERLIN, visibleHere: false },
  ])('of 2026-03-03 has visibleHere $visibleHere in $place.label', ({ place, visibleHere }) => {
    expect(findSkyEvents(place, '2026-03-02', 2, ['lunarEclipse'])).toMatchObject([
      { id: 'lunarEclipse-2026-03-03', cardTemplateId: 'total-lunar-eclipse', visibleHere },
    ]);
  });

  it('is partial where the Moon sets before totality', () => {
    expect(getOnlyEvent('lunarEclipse', WARSAW, '2029-06-25')).toMatchObject({
      visibleHere: true,
      cardTemplateId: 'partial-lunar-eclipse',
      centralPhase: undefined,
    });
  });

  it('is not visible if it is penumbral and the Moon rises after its maximum', () => {
    expect(getOnlyEvent('lunarEclipse', DENVER, '2027-02-20').visibleHere).toBe(false);
  });

  it('is not listed with a penumbral magnitude of 0.57', () => {
    expect(findSkyEvents(DENVER, '2027-08-16', 2, ['lunarEclipse'])).toEqual([]);
  });
});

describe('solar eclipse', () => {
  it('of 2024-04-08 has the published contacts in Findlay, Ohio', () => {
    const event = getOnlyEvent('solarEclipse', FINDLAY, '2024-04-08');

    expect(getErrorMinutes(event.start, '2024-04-08T17:55:52Z')).toBeLessThan(1);
    expect(getErrorMinutes(event.centralPhase.start, '2024-04-08T19:10:42Z')).toBeLessThan(0.25);
    expect(getErrorMinutes(event.centralPhase.end, '2024-04-08T19:14:27Z')).toBeLessThan(0.25);
    expect(getErrorMinutes(event.end, '2024-04-08T20:26:37Z')).toBeLessThan(1);
  });

  it('of 2028-01-26 ends at sunset in Kassel', () => {
    const event = getOnlyEvent('solarEclipse', KASSEL, '2028-01-26');

    expect(getErrorMinutes(event.end, '2028-01-26T16:00Z')).toBeLessThan(1);
  });

  it('has the card of the deepest phase seen from the place', () => {
    expect(getOnlyEvent('solarEclipse', BERLIN, '2027-08-02').cardTemplateId).toBe(
      'partial-solar-eclipse',
    );
  });

  it('is a daytime event on its own local date', () => {
    expect(getOnlyEvent('solarEclipse', SYDNEY, '2035-03-10')).toMatchObject({
      id: 'solarEclipse-2035-03-09',
      visibleHere: true,
    });
  });

  it('names the point of greatest eclipse where it is not visible', () => {
    expect(getOnlyEvent('solarEclipse', BERLIN, '2028-07-22')).toMatchObject({
      visibleHere: false,
      cardTemplateId: 'total-solar-eclipse',
      visibleFrom: { latRounded: expect.closeTo(-15.6, 0), lonRounded: expect.closeTo(126.7, 0) },
    });
  });
});
