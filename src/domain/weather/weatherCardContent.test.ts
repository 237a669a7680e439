import weatherCards from '@/data/cards/weather.json';
import recordFields from '@/data/records/weather.json';
import { PLACEHOLDER_PATTERN } from '@/translations/contentTemplate';

import { summarizeDay } from '../../../test/weatherDays';
import { parseCondition } from '../cards/condition';
import { UNITS } from '../locale/units';

const ALWAYS_KNOWN_NAMES = ['minTempC', 'maxTempC'];

function listTexts(...fields) {
  return weatherCards.flatMap((card) =>
    fields.flatMap((field) => [card[`${field}En`], card[`${field}De`]]),
  );
}

function splitSentences(text) {
  return text.split(/(?<=[.!?]) /);
}

function findUnguaranteedNames({ trigger, reasonEn, reasonDe }) {
  const alternatives = parseCondition(trigger.condition).map((comparisons) => [
    ...ALWAYS_KNOWN_NAMES,
    ...comparisons.map(({ name }) => name),
  ]);
  return [...(reasonEn + reasonDe).matchAll(PLACEHOLDER_PATTERN)]
    .map(([, name]) => name)
    .filter((name) => !alternatives.every((names) => names.includes(name)));
}

const ALL_TEXTS = listTexts('title', 'description', 'kidsDescription', 'hint', 'reason');

it('has two sentences in each description', () => {
  expect(listTexts('description').filter((text) => splitSentences(text).length !== 2)).toEqual([]);
});

it('has at most 12 words in each sentence for kids', () => {
  const sentences = listTexts('kidsDescription').flatMap(splitSentences);

  expect(sentences.filter((sentence) => sentence.split(' ').length > 12)).toEqual([]);
});

it('has no number outside a placeholder, except hours, which need no conversion', () => {
  const hasLiteralNumber = (text) =>
    /\d(?!\d| hours| Stunden)/.test(text.replace(PLACEHOLDER_PATTERN, ''));

  expect(ALL_TEXTS.filter(hasLiteralNumber)).toEqual([]);
});

it('uses only known units in placeholders', () => {
  const units = [...ALL_TEXTS.join().matchAll(PLACEHOLDER_PATTERN)].flatMap(
    ([, , unit]) => unit ?? [],
  );

  expect(UNITS).toEqual(expect.arrayContaining(units));
});

it('words each reason with measurements that are present whenever its trigger matches', () => {
  expect(weatherCards.flatMap(findUnguaranteedNames)).toEqual([]);
});

it('refers only to defined record fields', () => {
  const usedIds = weatherCards.flatMap((card) => card.recordFields);

  expect(recordFields.map(({ id }) => id)).toEqual(expect.arrayContaining(usedIds));
});

it('bases each record field on a measurement of the day summary', () => {
  const summary = summarizeDay([
    { code: 61, gustKmh: 20, visibilityKm: 4, snowDepthCm: 2 },
    { code: 71, from: 12 },
  ]);

  expect(recordFields.filter(({ measurement }) => !(measurement in summary))).toEqual([]);
});
