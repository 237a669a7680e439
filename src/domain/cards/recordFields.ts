import factFields from '@/data/records/fact.json';
import skyFields from '@/data/records/sky.json';
import weatherFields from '@/data/records/weather.json';

import type { LocalizedFields } from '../locale/locale';
import type { Unit } from '../locale/units';
import type { CardTemplate } from './cardTemplate';

/** A personal record: the minimum or maximum of one measurement over a card's sightings. */
export interface RecordField extends LocalizedFields<'label'> {
  /** Permanent, because it is a key of `OwnedCard.records`. */
  id: string;
  measurement: string;
  aggregate: 'min' | 'max';
  unit: Unit;
}

export const RECORD_FIELDS = [weatherFields, skyFields, factFields].flat() as RecordField[];

export function getRecordFields(card: CardTemplate): RecordField[] {
  return card.recordFields.flatMap((id) => RECORD_FIELDS.filter((field) => field.id === id));
}
