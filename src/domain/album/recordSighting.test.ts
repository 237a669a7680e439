import { buildOwnedCard } from '../../../test/builders';
import { recordSighting } from './recordSighting';

function buildSighting(overrides = {}) {
  return {
    templateId: 'hoarfrost',
    date: '2027-01-08',
    placeLabel: 'Hamburg',
    measurements: {},
    ...overrides,
  };
}

const FROST_CARD = buildOwnedCard({
  templateId: 'hoarfrost',
  records: { coldestNight: -5 },
  recordDates: { coldestNight: '2026-12-02' },
});

it('records the date and place of a first sighting', () => {
  expect(recordSighting(undefined, buildSighting())).toMatchObject({
    firstFoundAt: '2027-01-08',
    firstPlaceLabel: 'Hamburg',
    sightings: 1,
    isNew: true,
  });
});

it('keeps the first date and place on a later sighting', () => {
  expect(recordSighting(FROST_CARD, buildSighting())).toMatchObject({
    firstFoundAt: '2026-12-02',
    firstPlaceLabel: 'Berlin',
    lastSeenDate: '2027-01-08',
  });
});

it.each([
  [2, 'base'],
  [3, 'silver'],
  [6, 'silver'],
  [7, 'gold'],
])('gives sighting number %i the tier %s', (sightingNumber, expectedTier) => {
  const ownedCard = buildOwnedCard({ sightings: sightingNumber - 1 });

  expect(recordSighting(ownedCard, buildSighting()).tier).toBe(expectedTier);
});

it('replaces an improved record and its date', () => {
  const sighting = buildSighting({ measurements: { overnightMinTempC: -9 } });

  expect(recordSighting(FROST_CARD, sighting)).toMatchObject({
    records: { coldestNight: -9 },
    recordDates: { coldestNight: '2027-01-08' },
  });
});

it.each([-5, -1, undefined])(
  'keeps a record of -5 and its date for the value %s',
  (overnightMinTempC) => {
    const sighting = buildSighting({ measurements: { overnightMinTempC } });

    expect(recordSighting(FROST_CARD, sighting)).toMatchObject({
      records: { coldestNight: -5 },
      recordDates: { coldestNight: '2026-12-02' },
    });
  },
);

it('records each season with a sighting once', () => {
  const ownedCard = recordSighting(FROST_CARD, buildSighting({ date: '2027-02-28' }));

  expect(recordSighting(ownedCard, buildSighting({ date: '2027-03-01' })).seasonIndexes).toEqual([
    0, 1,
  ]);
});
