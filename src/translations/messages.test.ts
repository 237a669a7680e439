import { DE_MESSAGES } from './de';
import { EN_MESSAGES } from './en';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Singular forms are optional and may spell out the number. */
function listPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

it('has the same keys and placeholders in German and English', () => {
  expect(listPlaceholdersByKey(DE_MESSAGES)).toEqual(listPlaceholdersByKey(EN_MESSAGES));
});

it('has no empty message', () => {
  const messages = flattenMessages({ en: EN_MESSAGES, de: DE_MESSAGES });

  expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
});
