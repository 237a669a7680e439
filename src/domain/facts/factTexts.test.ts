import { PLACEHOLDER_PATTERN } from '@/translations/contentTemplate';

import { BERLIN, buildLocalizer, SYDNEY } from '../../../test/builders';
import { CARDS } from '../cards/catalogue';
import { UNITS } from '../locale/units';
import { FACTS } from './factCatalogue';
import { getFactTeaser } from './factTeaser';
import { computeLiveValues } from './liveFormulas';

const DATE = '2027-02-10';
const FACT_CARDS = CARDS.filter(({ trigger }) => ['fact', 'place'].includes(trigger.kind));

const BARE_UNIT_PATTERN =
  /\d\s?(km|[cm]?m|k?g)(?!\p{L})|°\s?[CF]|celsius|\b(kilo|[cz]enti|milli)?(metres?|meter[ns]?|gramm?s?)\b|\b(litres?|liter[ns]?|tonne[ns]?|kilos?)\b/iu;

const findIds = (texts, predicate) => texts.filter(predicate).map(({ id }) => id);
const splitSentences = (text) => text.split(/(?<=[.!?]) /);
const getMeanWordCount = (text) => text.split(' ').length / splitSentences(text).length;
const getLiveValues = (fact) =>
  computeLiveValues(fact, BERLIN, DATE) ?? computeLiveValues(fact, SYDNEY, DATE);

describe.each([
  { language: 'en', suffix: 'En', regionCode: 'DE', maxTeaserLength: 100 },
  { language: 'en', suffix: 'En', regionCode: 'US', maxTeaserLength: 100 },
  { language: 'de', suffix: 'De', regionCode: 'DE', maxTeaserLength: 120 },
  { language: 'de', suffix: 'De', regionCode: 'US', maxTeaserLength: 120 },
])('texts in $language with the units of $regionCode', (options) => {
  const { language, suffix, regionCode, maxTeaserLength } = options;
  const localizer = buildLocalizer({ languageCodes: [language], regionCode });
  const formatFields = (entry, fields, values?) =>
    fields.map((field) => ({
      id: `${entry.id}.${field}`,
      template: entry[field + suffix] ?? '',
      text: localizer.formatContent(entry, field, values),
    }));
  const factTexts = FACTS.flatMap((fact) =>
    formatFields(fact, ['text', 'kidsText'], getLiveValues(fact)),
  );
  const cardTexts = FACT_CARDS.flatMap((card) =>
    formatFields(card, ['title', 'description', 'kidsDescription', 'hint']),
  );
  const texts = [...factTexts, ...cardTexts];

  it('are all present', () => {
    expect(findIds(texts, ({ text }) => text.trim() === '')).toEqual([]);
  });

  it('have no unfilled placeholder', () => {
    expect(findIds(texts, ({ text }) => /[{}]|NaN/.test(text))).toEqual([]);
  });

  it('have only known units', () => {
    const hasUnknownUnit = ({ template }) =>
      [...template.matchAll(PLACEHOLDER_PATTERN)].some(
        ([, , unit]) => unit && !UNITS.includes(unit),
      );

    expect(findIds(texts, hasUnknownUnit)).toEqual([]);
  });

  it('have no metric unit outside a placeholder', () => {
    expect(
      findIds(texts, ({ template }) =>
        BARE_UNIT_PATTERN.test(template.replace(PLACEHOLDER_PATTERN, '')),
      ),
    ).toEqual([]);
  });

  it('start with a teaser that fits a widget', () => {
    const hasLongTeaser = ({ text }) => getFactTeaser(text).length > maxTeaserLength;

    expect(findIds(factTexts, hasLongTeaser)).toEqual([]);
  });

  it('have no teaser that is truncated at an abbreviation or an ordinal', () => {
    const truncationPattern =
      /\s(Std|Min|Sek|St|Mt|Dr|ca|v|n|z|Chr)\.$|\s(am|im|dem|zum) \d\d?\.$/i;
    const isTruncated = ({ text }) => truncationPattern.test(` ${getFactTeaser(text)}`);

    expect(findIds(factTexts, isTruncated)).toEqual([]);
  });

  it('continue after the teaser', () => {
    expect(findIds(factTexts, ({ text }) => getFactTeaser(text) === text)).toEqual([]);
  });

  it('average at most 12 words a sentence in kids mode', () => {
    const kidsTexts = texts.filter(({ id }) => id.includes('.kids'));

    expect(findIds(kidsTexts, ({ template }) => getMeanWordCount(template) > 12)).toEqual([]);
  });
});

describe('getFactTeaser', () => {
  it('returns the first sentence', () => {
    expect(getFactTeaser('Hold on! Earth turns. You turn too.')).toBe('Hold on!');
  });

  it('does not split at a digit separator', () => {
    expect(getFactTeaser('Es sind 1.016 km/h. Du merkst nichts.')).toBe('Es sind 1.016 km/h.');
  });
});
