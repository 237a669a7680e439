import type { OwnedCard } from '@/domain/album/album';
import { resolveLocale, type DeviceLocale } from '@/domain/locale/locale';
import { createPlaceId, type Place } from '@/domain/place/place';
import { createLocalizer } from '@/translations/localizer';

export function buildPlace(overrides: Partial<Place> = {}): Place {
  const place = {
    label: 'Berlin',
    latRounded: 52.52,
    lonRounded: 13.41,
    timezone: 'Europe/Berlin',
    countryCode: 'DE',
    mode: 'fixed' as const,
    ...overrides,
  };
  return { id: createPlaceId(place), ...place };
}

function buildCity(
  label: string,
  countryCode: string,
  latRounded: number,
  lonRounded: number,
  timezone: string,
) {
  return buildPlace({ label, countryCode, latRounded, lonRounded, timezone });
}

export const BERLIN = buildPlace();
export const DENVER = buildCity('Denver', 'US', 39.74, -104.98, 'America/Denver');
export const HAMBURG = buildCity('Hamburg', 'DE', 53.55, 9.99, 'Europe/Berlin');
export const KATHMANDU = buildCity('Kathmandu', 'NP', 27.7, 85.32, 'Asia/Kathmandu');
export const KIRITIMATI = buildCity('Kiritimati', 'KI', 1.87, -157.43, 'Pacific/Kiritimati');
export const SYDNEY = buildCity('Sydney', 'AU', -33.87, 151.21, 'Australia/Sydney');
export const TROMSO = buildCity('Tromsø', 'NO', 69.65, 18.96, 'Europe/Oslo');

export function buildDeviceLocale(overrides: Partial<DeviceLocale> = {}): DeviceLocale {
  return {
    languageCodes: ['en'],
    regionCode: 'DE',
    temperatureUnit: null,
    measurementSystem: null,
    uses24HourClock: null,
    ...overrides,
  };
}

export function buildLocalizer(overrides: Partial<DeviceLocale> = {}) {
  return createLocalizer(resolveLocale(buildDeviceLocale(overrides)));
}

export function buildOwnedCard(overrides: Partial<OwnedCard> = {}): OwnedCard {
  return {
    templateId: 'rainy-day',
    firstFoundAt: '2026-12-02',
    firstPlaceLabel: 'Berlin',
    sightings: 1,
    tier: 'base',
    records: {},
    recordDates: {},
    lastSeenDate: '2026-12-02',
    seasonIndexes: [0],
    isNew: false,
    ...overrides,
  };
}

export const HOARFROST_CARD = buildOwnedCard({
  templateId: 'hoarfrost',
  firstFoundAt: '2026-12-14',
  firstPlaceLabel: 'Hamburg',
  records: { coldestNight: -1 },
  recordDates: { coldestNight: '2026-12-14' },
});
