import { BERLIN } from '../../../test/builders';
import { buildEdition, getCurrentEditionNumber } from './edition';

const INPUT = { cards: [], ownedCards: {}, place: BERLIN, today: '2028-04-01' };

it.each([
  ['2025-01-01', 1],
  ['2026-12-01', 1],
  ['2027-11-30', 1],
  ['2027-12-01', 2],
  ['2036-12-01', 11],
])('on %s the current edition is %i', (today, expectedNumber) => {
  expect(getCurrentEditionNumber(today)).toBe(expectedNumber);
});

it.each([
  [1, '2026-12-01', '2027-11-30'],
  [2, '2027-12-01', '2028-11-30'],
])('runs edition %i from %s to %s', (editionNumber, startDate, endDate) => {
  expect(buildEdition(editionNumber, INPUT)).toMatchObject({ startDate, endDate });
});

it('orders the four pages by date', () => {
  const { pages } = buildEdition(2, INPUT);

  expect(pages.map(({ status }) => status.kind)).toEqual([
    'ended',
    'current',
    'upcoming',
    'upcoming',
  ]);
});
