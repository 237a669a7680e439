import { readdirSync } from 'node:fs';
import path from 'node:path';

export const CARD_ART_DIRECTORY = path.join(__dirname, '../../src/art/cards');

/** Returns the `artRef` (`<theme>/<card id>`) of every illustration file, sorted. */
export function listArtRefs(): string[] {
  return readdirSync(CARD_ART_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name: theme }) =>
      readdirSync(path.join(CARD_ART_DIRECTORY, theme)).map(
        (fileName) => `${theme}/${path.basename(fileName, '.ts')}`,
      ),
    )
    .sort();
}
