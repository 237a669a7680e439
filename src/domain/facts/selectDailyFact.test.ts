import { BERLIN, buildOwnedCard, DENVER, SYDNEY, TROMSO } from '../../../test/builders';
import { recordSighting } from '../album/recordSighting';
import { getCard } from '../cards/catalogue';
import { addDays, countDaysBetween } from '../time';
import { FACTS, getFact } from './factCatalogue';
import { LIVE_FORMULAS } from './liveFormulas';
import { selectDailyFact } from './selectDailyFact';

const DATE = '2027-01-10';
const PLAIN_WEATHER = { condition: 'partlyCloudy', minTempC: 5, maxTempC: 12 };
const SNOW_WEATHER = { condition: 'snow', minTempC: -6, maxTempC: -1, meanCloudPercent: 100 };
const FULL_MOON = { type: 'fullMoon', cardTemplateId: 'wolf-moon', measurements: {} };

const ALL_CARDS_OWNED = Object.fromEntries(
  FACTS.map(({ cardId }) => [cardId, buildOwnedCard({ templateId: cardId })]),
);

const buildShownDates = (facts, date) => Object.fromEntries(facts.map(({ id }) => [id, date]));
const findTaggedFacts = (tagId) => FACTS.filter(({ tags }) => tags.includes(tagId));

function selectFact(overrides = {}) {
  return selectDailyFact({
    place: BERLIN,
    date: DATE,
    weather: PLAIN_WEATHER,
    skyEvents: [],
    ownedCards: {},
    factShownDates: {},
    ...overrides,
  });
}

/** Selects and collects a fact on each day; `getOverrides` receives the index of the day. */
function replayDays(dayCount, getOverrides = (_dayIndex) => ({})) {
  const ownedCards = {};
  const factShownDates = {};
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDays(DATE, dayIndex);
    const overrides = getOverrides(dayIndex);
    const dailyFact = selectFact({ date, ownedCards, factShownDates, ...overrides });
    const { id, cardId } = getFact(dailyFact.factId);
    const daysSinceShown = factShownDates[id]
      ? countDaysBetween(factShownDates[id], date)
      : Infinity;
    factShownDates[id] = date;
    const sighting = { templateId: cardId, date, placeLabel: '', measurements: {} };
    ownedCards[cardId] = recordSighting(ownedCards[cardId], sighting);
    return { ...overrides, ...dailyFact, cardId, daysSinceShown };
  });
}

afterEach(() => jest.restoreAllMocks());

describe('preference', () => {
  it('selects a snow fact on a snow day', () => {
    const { factId, reason, matchedTag } = selectFact({ weather: SNOW_WEATHER });

    expect({ reason, matchedTag }).toEqual({ reason: 'weather', matchedTag: 'snow' });
    expect(getFact(factId).tags).toContain('snow');
  });

  it('selects an ice fact on a snow day once the snow facts are used', () => {
    const factShownDates = buildShownDates(findTaggedFacts('snow'), '2027-01-01');

    expect(selectFact({ weather: SNOW_WEATHER, factShownDates }).matchedTag).toBe('ice');
  });

  it('prefers the sky to the weather', () => {
    expect(selectFact({ weather: SNOW_WEATHER, skyEvents: [FULL_MOON] })).toMatchObject({
      reason: 'sky',
      matchedTag: 'full-moon',
    });
  });

  it('treats a supermoon as a full moon', () => {
    const supermoon = { ...FULL_MOON, type: 'supermoon', cardTemplateId: 'supermoon' };

    expect(selectFact({ skyEvents: [supermoon] }).matchedTag).toBe('full-moon');
  });

  it('ignores a routine sky event', () => {
    const eveningPlanet = { type: 'planet', cardTemplateId: 'evening-mars', measurements: {} };

    expect(selectFact({ skyEvents: [eveningPlanet] }).reason).toBe('newCard');
  });

  it('selects a fact without a forecast', () => {
    expect(selectFact({ weather: null }).factId).toBe('spin-speed-here');
  });

  it('prefers a card that is not yet found to the place', () => {
    const { factId, reason } = selectFact({ ownedCards: { ...ALL_CARDS_OWNED, pluto: undefined } });

    expect({ factId, reason }).toEqual({ factId: 'pluto-venetia', reason: 'newCard' });
  });

  it('prefers the place once every card is found', () => {
    expect(selectFact({ place: SYDNEY, ownedCards: ALL_CARDS_OWNED })).toMatchObject({
      reason: 'place',
      matchedTag: 'southern-hemisphere',
    });
  });

  it('selects the least recently shown fact when all were shown recently', () => {
    const factShownDates = { ...buildShownDates(FACTS, '2027-01-05'), 'titan-wings': '2027-01-04' };

    expect(selectFact({ ownedCards: ALL_CARDS_OWNED, factShownDates })).toEqual({
      factId: 'titan-wings',
      reason: 'leastRecent',
      liveValues: {},
    });
  });
});

describe('season page', () => {
  const NON_EUROPE_FACTS = FACTS.filter(({ tags }) => !tags.includes('europe'));

  /** No fact that matches the place is outside its cooldown. */
  const SHOWN_DATES = {
    ...buildShownDates(FACTS, '2027-01-01'),
    ...buildShownDates(NON_EUROPE_FACTS, '2025-06-01'),
  };

  /** Selects with every card found, and `cardId` alone not seen on the current page. */
  function selectWithMissingCard(cardId, overrides = {}) {
    const missingCard = buildOwnedCard({ templateId: cardId, seasonIndexes: [-1] });
    return selectFact({
      factShownDates: SHOWN_DATES,
      ...overrides,
      ownedCards: { ...ALL_CARDS_OWNED, [cardId]: missingCard, ...overrides.ownedCards },
    });
  }

  it('prefers an unreserved fact of a card that the current page needs', () => {
    expect(selectWithMissingCard('glacier').factId).toBe('glacier-ice-age');
  });

  it('uses a reserved fact of that card if the others are in their cooldown', () => {
    const factShownDates = { ...SHOWN_DATES, 'glacier-ice-age': '2026-10-01' };

    expect(selectWithMissingCard('glacier', { factShownDates }).factId).toBe('glacier-blue-ice');
  });

  it('prefers that card among the facts that match the weather', () => {
    expect(selectWithMissingCard('glacier', { weather: SNOW_WEATHER }).factId).toBe(
      'glacier-pink-snow',
    );
  });

  it.each([
    ['sky', { skyEvents: [FULL_MOON] }],
    ['weather', { weather: { condition: 'rain' } }],
    ['newCard', { ownedCards: { pulsar: undefined } }],
    ['place', { place: DENVER }],
  ])('gives the reason %s precedence over the page', (reason, overrides) => {
    expect(selectWithMissingCard('glacier', overrides).reason).toBe(reason);
  });

  it('defers the facts of a card on another page', () => {
    const factShownDates = {
      ...SHOWN_DATES,
      'our-sun-million-earths': '2025-01-01',
      'pulsar-sugar-cube': '2025-01-02',
    };

    expect(selectWithMissingCard('our-sun', { factShownDates }).factId).toBe('pulsar-sugar-cube');
  });
});

describe('history', () => {
  it.each([
    [300, 'newCard'],
    [301, 'sky'],
  ])(
    'with every Moon fact shown %d days ago, a full moon gives the reason %s',
    (dayCount, reason) => {
      const factShownDates = buildShownDates(
        findTaggedFacts('full-moon'),
        addDays(DATE, -dayCount),
      );

      expect(selectFact({ skyEvents: [FULL_MOON], factShownDates }).reason).toBe(reason);
    },
  );

  it('keeps the fact of the date after a move and recomputes its values', () => {
    const factShownDates = { 'spin-speed-here': DATE };

    expect(selectFact({ place: DENVER, weather: SNOW_WEATHER, factShownDates })).toMatchObject({
      factId: 'spin-speed-here',
      liveValues: { place: 'Denver', spinSpeedKmh: 1284 },
    });
  });

  it('drops the weather reason of a kept fact when the weather no longer matches', () => {
    expect(selectFact({ factShownDates: { 'pluto-snowy-peaks': DATE } })).toEqual({
      factId: 'pluto-snowy-peaks',
      reason: 'newCard',
      liveValues: {},
    });
  });

  it('replaces the fact of the date if it is untrue at the new place', () => {
    const factShownDates = { 'pole-star-height-north': DATE };

    expect(selectFact({ place: SYDNEY, factShownDates }).factId).toBe('voyager-1-distance');
  });

  it('ignores a shown date in the future', () => {
    const factShownDates = { 'spin-speed-here': '2031-01-01' };

    expect(selectFact({ factShownDates }).factId).toBe('spin-speed-here');
  });

  it('ignores a shown fact that is not in the catalogue', () => {
    expect(selectFact({ factShownDates: { unknown: DATE } }).factId).toBe('spin-speed-here');
  });

  it('does not evaluate the formula of a fact that is not selected', () => {
    const formulaSpy = jest.spyOn(LIVE_FORMULAS, 'dayLength');

    selectFact();

    expect(formulaSpy).not.toHaveBeenCalled();
  });
});

describe('days without notable sky or weather', () => {
  const days = replayDays(90);

  it('start with the spin speed and Voyager 1', () => {
    expect([days[0].factId, days[1].factId]).toEqual(['spin-speed-here', 'voyager-1-distance']);
  });

  it('change the theme on each of the first 30 days', () => {
    const themes = days.slice(0, 30).map(({ cardId }) => getCard(cardId).theme);

    expect(themes.filter((theme, index) => theme === themes[index - 1])).toEqual([]);
  });

  it.each(['full-moon', 'snow', 'rain'])('use no %s fact', (tagId) => {
    expect(days.flatMap(({ factId }) => getFact(factId).tags)).not.toContain(tagId);
  });
});

describe.each([BERLIN, SYDNEY, TROMSO])('a year in $label', (place) => {
  const otherWeather = [
    PLAIN_WEATHER,
    { condition: 'rain' },
    { meanCloudPercent: 10 },
    PLAIN_WEATHER,
    { meanCloudPercent: 95, maxWindKmh: 40 },
    { thunderHours: 1, maxTempC: 31 },
    { fogHours: 3 },
  ];
  const isSnowDay = (dayIndex) => (dayIndex < 60 || dayIndex >= 305) && dayIndex % 3 === 0;
  const days = replayDays(365, (dayIndex) => ({
    place,
    weather: isSnowDay(dayIndex) ? SNOW_WEATHER : otherWeather[dayIndex % otherWeather.length],
    skyEvents: dayIndex % 30 === 1 ? [FULL_MOON] : [],
  }));

  it('shows at least 300 different facts', () => {
    expect(new Set(days.map(({ factId }) => factId)).size).toBeGreaterThanOrEqual(300);
  });

  it('repeats no fact within 300 days', () => {
    expect(days.filter(({ daysSinceShown }) => daysSinceShown <= 300)).toEqual([]);
  });

  it('finds at least 100 cards', () => {
    expect(new Set(days.map(({ cardId }) => cardId)).size).toBeGreaterThanOrEqual(100);
  });

  it('has a snow or ice fact on each of 40 snow days', () => {
    const snowDays = days.filter(({ weather }) => weather === SNOW_WEATHER);

    expect(snowDays.filter(({ matchedTag }) => ['snow', 'ice'].includes(matchedTag))).toHaveLength(
      40,
    );
  });

  it('has a Moon fact at each of 13 full moons', () => {
    expect(days.filter(({ matchedTag }) => matchedTag === 'full-moon')).toHaveLength(13);
  });
});
