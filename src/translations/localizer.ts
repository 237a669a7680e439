import type { Measurements } from '@/domain/cards/condition';
import type { Locale, LocalizedFields } from '@/domain/locale/locale';

import { fillContentTemplate } from './contentTemplate';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';
import { createTranslate, type Translate } from './translate';

/** Produces every user-facing string. It needs no React, so notifications and widgets use it too. */
export interface Localizer extends DateFormatter, QuantityFormatter {
  locale: Locale;
  t: Translate;
  /** Returns `entry.<field>En` or `entry.<field>De` with its placeholders filled from `values`. */
  formatContent<Field extends string>(
    entry: Partial<LocalizedFields<NoInfer<Field>>>,
    field: Field,
    values?: Measurements,
  ): string;
}

const FIELD_SUFFIXES = { en: 'En', de: 'De' } as const;

export function createLocalizer(locale: Locale): Localizer {
  const t = createTranslate(locale.language);
  const dateFormatter = createDateFormatter(locale);
  const quantityFormatter = createQuantityFormatter(locale, t, dateFormatter);
  return {
    locale,
    t,
    ...dateFormatter,
    ...quantityFormatter,
    formatContent(entry, field, values = {}) {
      const template = entry[`${field}${FIELD_SUFFIXES[locale.language]}`] ?? '';
      return fillContentTemplate(template, values, quantityFormatter);
    },
  };
}
