import type { Translate } from './translate';

const NAMED_EDITIONS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

/** Returns "First Edition" for `editionNumber` 1, and "Edition 6" once the ordinal words end. */
export function formatEditionName(t: Translate, editionNumber: number): string {
  const key = NAMED_EDITIONS.at(editionNumber - 1) ?? 'numbered';
  return t(`pack.editions.${key}`, { editionNumber });
}
