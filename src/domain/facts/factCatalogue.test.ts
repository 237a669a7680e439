import { CARDS } from '../cards/catalogue';
import { RECORD_FIELDS } from '../cards/recordFields';
import { FACTS, findFact, getFact } from './factCatalogue';
import { FACT_TAGS, findFactTag } from './factTags';
import { LIVE_FORMULAS } from './liveFormulas';

const FACT_CARDS = CARDS.filter(({ trigger }) => ['fact', 'place'].includes(trigger.kind));

const findIds = (entries, predicate) => entries.filter(predicate).map(({ id }) => id);
const getCardFacts = (card) => FACTS.filter(({ cardId }) => cardId === card.id);
const getReservingTags = (fact) => fact.tags.filter((id) => findFactTag(id)?.kind !== 'place');

describe('fact lookup', () => {
  it('returns the fact with the given id', () => {
    expect(getFact('spin-speed-here').cardId).toBe('spin-speed');
  });

  it('finds nothing for an unknown id', () => {
    expect(findFact('unknown')).toBeUndefined();
  });

  it('throws when an unknown id is required', () => {
    expect(() => getFact('unknown')).toThrow('factId must be in the catalogue, received "unknown"');
  });
});

describe('facts', () => {
  it('have unique ids', () => {
    expect(findIds(FACTS, (fact) => getFact(fact.id) !== fact)).toEqual([]);
  });

  it('belong to a fact card', () => {
    const cardIds = FACT_CARDS.map(({ id }) => id);

    expect(findIds(FACTS, ({ cardId }) => !cardIds.includes(cardId))).toEqual([]);
  });

  it('have only known tags', () => {
    expect(findIds(FACTS, ({ tags }) => !tags.every(findFactTag))).toEqual([]);
  });

  it('have only known formulas', () => {
    const validValues = [null, ...Object.keys(LIVE_FORMULAS)];

    expect(findIds(FACTS, ({ liveFormula }) => !validValues.includes(liveFormula))).toEqual([]);
  });

  it('include at least 16 that are reserved for the full moon alone', () => {
    const moonFacts = FACTS.filter((fact) => getReservingTags(fact).join() === 'full-moon');

    expect(moonFacts.length).toBeGreaterThanOrEqual(16);
  });

  it('name a source', () => {
    expect(findIds(FACTS, ({ source }) => !source.name)).toEqual([]);
  });

  it('have only HTTP source URLs', () => {
    const hasInvalidUrl = ({ source }) => 'url' in source && !/^https?:\/\/\S+$/.test(source.url);

    expect(findIds(FACTS, hasInvalidUrl)).toEqual([]);
  });
});

describe('fact cards', () => {
  it('have at least three facts', () => {
    expect(findIds(FACT_CARDS, (card) => getCardFacts(card).length < 3)).toEqual([]);
  });

  it('are common only if one of their facts needs no particular sky or weather', () => {
    const isReservedOnly = (card) =>
      getCardFacts(card).every((fact) => getReservingTags(fact).length > 0);
    const commonCards = FACT_CARDS.filter(({ rarity }) => rarity === 'common');

    expect(findIds(commonCards, isReservedOnly)).toEqual([]);
  });

  it('have record ids that each identify one record field', () => {
    const isUnambiguous = (id) => RECORD_FIELDS.filter((field) => field.id === id).length === 1;

    expect(findIds(FACT_CARDS, (card) => !card.recordFields.every(isUnambiguous))).toEqual([]);
  });
});

describe('fact tags', () => {
  it('are ordered by kind: sky, weather, place', () => {
    const kinds = FACT_TAGS.map(({ kind }) => kind).join(' ');

    expect(kinds).toMatch(/^(sky )+(weather )+(place ?)+$/);
  });

  it('have a usage note and a reason in both languages', () => {
    expect(findIds(FACT_TAGS, (tag) => !(tag.usage && tag.reasonEn && tag.reasonDe))).toEqual([]);
  });
});
