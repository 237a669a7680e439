import type { Edition } from '@/domain/season/edition';
import { getYear, type IsoDate } from '@/domain/time';
import { formatEditionName } from '@/translations/editionName';
import type { Localizer } from '@/translations/localizer';

/** Returns "2026–2027". */
export function formatEditionYears({ startDate, endDate }: Edition): string {
  return `${getYear(startDate)}–${getYear(endDate)}`;
}

/** Returns "First Edition · since 1 December", or its variant before the start or after the end. */
export function describeEdition(
  { t, formatDate }: Localizer,
  edition: Edition,
  today: IsoDate,
): string {
  const name = formatEditionName(t, edition.number);
  if (today > edition.endDate) {
    return t('season.edition.ended', { name, years: formatEditionYears(edition) });
  }
  const status = today < edition.startDate ? 'upcoming' : 'current';
  return t(`season.edition.${status}`, { name, date: formatDate(edition.startDate, 'dayMonth') });
}
