/** An upper bound on the mean character width of a card title in Roboto Bold. */
const DEFAULT_CHARACTER_WIDTH_EM = 0.59;

interface TextBox {
  width: number;
  lineCount: 1 | 2;
  maxFontSize: number;
  /** The mean character width as a fraction of the font size. */
  characterWidthEm?: number;
}

/**
 * Inserts a zero-width space after each hyphen. With hyphenation disabled, Android does not break a
 * line at a hyphen.
 */
export function allowBreaksAfterHyphens(text: string): string {
  return text.replaceAll('-', '-\u200B');
}

/** Returns the length of the longer line at the most balanced space or zero-width space. */
function getTwoLineLength(text: string): number {
  const lineLengths = [...text.matchAll(/[ \u200B]/g)].map(({ index }) =>
    Math.max(index, text.length - index - 1),
  );
  return Math.min(text.length, ...lineLengths);
}

/** Returns the largest font size at which `text` fits the box without a break inside a word. */
export function fitFontSize(
  text: string,
  { width, lineCount, maxFontSize, characterWidthEm = DEFAULT_CHARACTER_WIDTH_EM }: TextBox,
): number {
  const lineLength = lineCount === 1 ? text.length : getTwoLineLength(text);
  return Math.min(maxFontSize, width / (lineLength * characterWidthEm));
}
