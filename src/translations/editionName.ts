import type { Translate } from './translate';

export function formatEditionName(t: Translate, editionNumber: number): string {
  const key = editionNumber === 1 ? 'first' : 'numbered';
  return t(`season.edition.${key}`, { number: editionNumber });
}
