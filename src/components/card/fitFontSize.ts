/** An upper bound on the mean character width of a card title in Roboto Bold. */
const CHARACTER_WIDTH_EM = 0.59;

interface TextBox {
  width: number;
  lineCount: 1 | 2;
  maxFontSize: number;
}

/** Returns the length of the longer line when `text` is broken at the most balanced space. */
function getTwoLineLength(text: string): number {
  const lineLengths = [...text.matchAll(/ /g)].map(({ index }) =>
    Math.max(index, text.length - index - 1),
  );
  return Math.min(text.length, ...lineLengths);
}

/** Returns the largest font size at which `text` fits the box without a break inside a word. */
export function fitFontSize(text: string, { width, lineCount, maxFontSize }: TextBox): number {
  const lineLength = lineCount === 1 ? text.length : getTwoLineLength(text);
  return Math.min(maxFontSize, width / (lineLength * CHARACTER_WIDTH_EM));
}
