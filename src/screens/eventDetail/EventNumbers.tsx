import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import type { Unit } from '@/domain/locale/units';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlace } from '@/state/usePlace';

import { ValueRow } from './ValueRow';

/** The measurements that are shown, in order. */
const MEASUREMENT_UNITS = {
  hourlyCount: 'number',
  zenithalHourlyRate: 'number',
  moonlightPercent: 'percent',
  obscurationPercent: 'percent',
  separationDeg: 'degrees',
  illuminationPercent: 'percent',
  moonDistanceKm: 'km',
  planetDistanceKm: 'km',
  lightTravelMinutes: 'minutes',
  elongationDeg: 'degrees',
  planetCount: 'number',
  spanDeg: 'degrees',
  sunDistanceKm: 'km',
  dayLengthMinutes: 'minutes',
  noonAltitudeDeg: 'degrees',
} satisfies Record<string, Unit>;

type MeasurementName = keyof typeof MEASUREMENT_UNITS;

/** Measurements that exist for card triggers and records, and would mislead here. */
const HIDDEN_MEASUREMENTS: Partial<Record<SkyEvent['kind'], MeasurementName[]>> = {
  meteorShower: ['illuminationPercent', 'moonDistanceKm'],
  lunarEclipse: ['illuminationPercent'],
};

export function EventNumbers({ event }: { event: SkyEvent }): ReactElement | null {
  const { t, formatQuantity, formatTime } = useLocalizer();
  const { timezone } = usePlace();
  const { kind, measurements } = event;
  const names = (Object.keys(MEASUREMENT_UNITS) as MeasurementName[]).filter(
    (name) => name in measurements && !HIDDEN_MEASUREMENTS[kind]?.includes(name),
  );
  if (names.length === 0) return null;

  return (
    <ListGroup title={t('sky.detail.numbersTitle')}>
      {(kind === 'seasonStart' || kind === 'earthApsis') && (
        <ValueRow
          label={t('sky.detail.times.instant')}
          value={formatTime(event.maximumAt, timezone)}
        />
      )}
      {names.map((name) => (
        <ValueRow
          key={name}
          label={t(`sky.detail.measurements.${name}`)}
          value={formatQuantity(Number(measurements[name]), MEASUREMENT_UNITS[name])}
        />
      ))}
    </ListGroup>
  );
}
