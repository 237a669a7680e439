import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { getTargetPosition } from '@/domain/sky/positions';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { getEventDate } from '@/domain/skyView/eventList';
import type { EpochMs } from '@/domain/time';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePlace } from '@/state/usePlace';
import { formatInterval, formatNearbyTime, formatPosition } from '@/translations/skyTexts';

import { ValueRow } from './ValueRow';

export function EventTimes({ event }: { event: SkyEvent }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const place = usePlace();
  const { timezone } = place;
  const { start, peak, end, eveningAt, centralPhase, measurements } = event;

  function formatEventTime(time: EpochMs): string {
    return formatNearbyTime(localizer, time, getEventDate(event, timezone), timezone);
  }

  /** The dials refer to the peak, so another time needs its own direction. */
  function describePositionAt(time: EpochMs): string | undefined {
    const target = event.bodies.at(0) ?? event.skyCoordinates;
    if (!target) return undefined;
    const position = getTargetPosition(target, place, time);
    return t('sky.detail.eveningPosition', formatPosition(localizer, position));
  }

  return (
    <ListGroup title={t('sky.detail.timesTitle')}>
      <ValueRow label={t('sky.detail.times.start')} value={formatEventTime(start)} />
      {eveningAt !== undefined && (
        <ValueRow
          label={t('sky.detail.times.evening')}
          value={formatEventTime(eveningAt)}
          detail={describePositionAt(eveningAt)}
        />
      )}
      <ValueRow label={t('sky.detail.times.peak')} value={formatEventTime(peak)} />
      {centralPhase && (
        <ValueRow
          label={t(`sky.detail.times.${measurements.eclipse === 'annular' ? 'ring' : 'totality'}`)}
          value={formatInterval(localizer, centralPhase, timezone)}
        />
      )}
      <ValueRow label={t('sky.detail.times.end')} value={formatEventTime(end)} />
    </ListGroup>
  );
}
