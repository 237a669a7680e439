/** Matches up to the first sentence-ending mark; the separator in "1.016" is not one. */
const FIRST_SENTENCE_PATTERN = /^.*?[.!?](?= )/;

/** Returns the first sentence of a fact's formatted `text`, which is written to stand alone. */
export function getFactTeaser(text: string): string {
  return FIRST_SENTENCE_PATTERN.exec(text)?.[0] ?? text;
}
