/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

/** The spellings in each group are interchangeable at the start of a name. */
const PREFIX_GROUPS = [
  ['saint', 'sankt', 'st'],
  ['mount', 'mt'],
  ['fort', 'ft'],
];

/**
 * Removes case, accents, spacing and punctuation, and folds `ae`, `oe` and `ue` like the umlauts
 * that they spell. Line breaks and `|` are kept, so one call converts a whole gazetteer table.
 */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9|\n]/g, (character) => LETTER_REPLACEMENTS[character] ?? '')
    .replace(/([aou])e+/g, '$1');
}

/** Returns `key` with each spelling of its prefix: `stlouis`, `saintlouis` and `sanktlouis`. */
export function listKeySpellings(key: string): string[] {
  for (const prefixes of PREFIX_GROUPS) {
    const typedPrefix = prefixes.find((prefix) => key.startsWith(prefix));
    if (typedPrefix) return prefixes.map((prefix) => prefix + key.slice(typedPrefix.length));
  }
  return [key];
}
