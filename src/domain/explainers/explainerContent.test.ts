import { PLACEHOLDER_PATTERN } from '@/translations/contentTemplate';

import { buildLocalizer } from '../../../test/builders';
import { OUTFITS } from '../weather/outfit';
import { EXPLAINERS, findExplainer } from './explainerCatalogue';
import { EXPLAINER_CONTENT } from './explainerContent';

const MAX_KIDS_SENTENCE_WORD_COUNT = 12;

const listModeFields = (path, text) => [
  ...['title', 'intro', 'activity'].map((name) => ({ path: `${path}.${name}`, entry: text, name })),
  ...text.steps.map((entry, index) => ({ path: `${path}.steps.${index}`, entry, name: 'text' })),
];

const FIELDS = Object.entries(EXPLAINER_CONTENT).flatMap(([id, content]) => [
  { path: `${id}.diagram`, entry: content, name: 'diagram' },
  ...listModeFields(`${id}.standard`, content.standard),
  ...listModeFields(`${id}.kids`, content.kids),
]);

const findPaths = (predicate) => FIELDS.filter(predicate).map(({ path }) => path);
const findExplainerIds = (predicate) => EXPLAINERS.filter(predicate).map(({ id }) => id);

describe('the explainers', () => {
  it('number at least 30', () => {
    expect(EXPLAINERS.length).toBeGreaterThanOrEqual(30);
  });

  it('have the same ids as their texts', () => {
    expect(Object.keys(EXPLAINER_CONTENT).sort()).toEqual(EXPLAINERS.map(({ id }) => id).sort());
  });

  it('have three or four steps', () => {
    expect(
      findExplainerIds(({ id }) => ![3, 4].includes(EXPLAINER_CONTENT[id].standard.steps.length)),
    ).toEqual([]);
  });

  it('have the same step count in both modes', () => {
    const hasDifferentCounts = ({ id }) =>
      EXPLAINER_CONTENT[id].standard.steps.length !== EXPLAINER_CONTENT[id].kids.steps.length;

    expect(findExplainerIds(hasDifferentCounts)).toEqual([]);
  });

  it('use only known outfits', () => {
    expect(findExplainerIds(({ outfit }) => !OUTFITS.includes(outfit))).toEqual([]);
  });

  it.each([
    ['thunderstorm', 'thunder'],
    ['hail', 'thunder'],
    ['gale', 'wind'],
    ['freezing-rain', 'ice'],
    ['thaw', 'ice'],
    ['deep-cold', 'cold'],
    ['heat', 'heat'],
  ])('give %s the %s safety line and an indoor activity', (id, safetyTopic) => {
    const { standard, kids } = EXPLAINER_CONTENT[id];

    expect(findExplainer(id).safetyTopic).toBe(safetyTopic);
    expect(standard.activityEn).toMatch(/indoors|room/i);
    expect(kids.activityEn).toMatch(/indoors/i);
  });

  it.each(['solar-eclipse', 'red-sunset', 'sunrise-sunset', 'polar-day', 'inner-planets'])(
    'give %s the eye-safety line',
    (id) => {
      expect(findExplainer(id).safetyTopic).toBe('sun');
    },
  );

  it('never pair the eye-safety line with an outfit that has sunglasses', () => {
    const hasUnsafeOutfit = ({ safetyTopic, outfit }) =>
      safetyTopic === 'sun' && ['sunglasses', 'sunHat'].includes(outfit);

    expect(findExplainerIds(hasUnsafeOutfit)).toEqual([]);
  });

  it('state the same quantities in both languages', () => {
    const listPlaceholders = (template) => String(template.match(PLACEHOLDER_PATTERN)?.sort());

    expect(
      findPaths(
        ({ entry, name }) =>
          listPlaceholders(entry[`${name}En`]) !== listPlaceholders(entry[`${name}De`]),
      ),
    ).toEqual([]);
  });
});

describe.each([
  { language: 'en', suffix: 'En' },
  { language: 'de', suffix: 'De' },
])('the texts in $language', ({ language, suffix }) => {
  const getTemplate = ({ entry, name }) => entry[name + suffix];

  it('are all present', () => {
    expect(findPaths((field) => !getTemplate(field)?.trim())).toEqual([]);
  });

  it.each(['DE', 'US'])(
    'have no unfilled placeholder or unknown unit in region %s',
    (regionCode) => {
      const { formatContent } = buildLocalizer({ languageCodes: [language], regionCode });

      expect(
        findPaths(({ entry, name }) => /[{}]|NaN|units\./.test(formatContent(entry, name))),
      ).toEqual([]);
    },
  );

  it('have no unit outside a placeholder', () => {
    expect(findPaths((field) => /[°%]|\d ?[kcm]?m\b/.test(getTemplate(field)))).toEqual([]);
  });

  it('have a question as each title', () => {
    expect(
      findPaths((field) => field.name === 'title' && !getTemplate(field).endsWith('?')),
    ).toEqual([]);
  });

  it('have no sentence of more than 12 words in kids mode', () => {
    const hasLongSentence = (template) =>
      template
        .split(/(?<=[.!?]) /)
        .some((sentence) => sentence.split(' ').length > MAX_KIDS_SENTENCE_WORD_COUNT);

    expect(
      findPaths((field) => field.path.includes('.kids.') && hasLongSentence(getTemplate(field))),
    ).toEqual([]);
  });
});
