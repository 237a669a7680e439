import { findMatchingCards } from '../cards/catalogue';
import type { Measurements } from '../cards/condition';
import { roundTo } from '../numeric';
import type { Coordinates } from '../place/place';
import { getUtcDate, MINUTE_MS } from '../time';
import { intersectIntervals, type Interval } from './intervals';
import { ZENITH_ALTITUDE_DEG, type Viewing } from './nightViewing';
import {
  getTargetPosition,
  isBody,
  type HorizontalPosition,
  type SkyCoordinates,
  type SkyTarget,
} from './positions';
import type { SkyDay } from './skyDay';
import type { SkyEvent } from './skyEvent';
import { getNightViewpoint } from './viewpoint';

/** What a finder knows about an event. By default it is an ordinary event of type `other`. */
export interface EventDraft
  extends
    Pick<SkyEvent, 'kind' | 'maximumAt' | 'measurements' | 'centralPhase'>,
    Partial<Pick<SkyEvent, 'type' | 'significance' | 'canAwardNextNight'>> {
  /** The part of the id that distinguishes events of one kind. */
  variant?: string;
  /** The first target gives the direction. An event without targets has none. */
  targets: SkyTarget[];
  /** `undefined` if the event is not visible from the place. */
  viewing: Viewing | undefined;
  /** The window if the event is not visible. The default is the instant `maximumAt`. */
  globalWindow?: Interval;
  /** `visibleFrom` if the event is not visible. The default is `getNightViewpoint`. */
  viewpoint?: Coordinates;
}

const ZENITH: HorizontalPosition = { altitudeDeg: ZENITH_ALTITUDE_DEG, azimuthDeg: 0 };

/** An astronomical instant is dated in UTC, so that its id is the same at every place. */
function createEventId(
  day: SkyDay,
  { kind, variant, significance, maximumAt }: EventDraft,
): string {
  const date = significance === 'routine' ? day.date : getUtcDate(maximumAt);
  return variant ? `${kind}-${variant}-${date}` : `${kind}-${date}`;
}

function getCardTemplateId(measurements: Measurements): string {
  const card = findMatchingCards('sky', measurements).at(0);
  if (card) return card.id;
  throw new RangeError(`measurements must match a card, received ${JSON.stringify(measurements)}`);
}

export function createSkyEvent(day: SkyDay, draft: EventDraft): SkyEvent {
  const { kind, maximumAt, targets, viewing } = draft;
  const times = viewing ?? {
    start: maximumAt,
    peak: maximumAt,
    end: maximumAt,
    ...draft.globalWindow,
  };
  const target = targets.at(0);
  const position = target ? getTargetPosition(target, day.place, times.peak) : ZENITH;
  const centralPhase =
    viewing && draft.centralPhase && intersectIntervals(viewing, draft.centralPhase);
  const measurements = {
    kind,
    ...draft.measurements,
    ...(viewing && { windowMinutes: Math.ceil((viewing.end - viewing.start) / MINUTE_MS) }),
    ...(centralPhase && {
      centralSeconds: Math.ceil((centralPhase.end - centralPhase.start) / 1000),
    }),
    ...(viewing && target && { altitudeDeg: Math.max(1, Math.round(position.altitudeDeg)) }),
  };

  return {
    id: createEventId(day, draft),
    type: draft.type ?? 'other',
    kind,
    significance: draft.significance ?? 'ordinary',
    start: times.start,
    peak: times.peak,
    end: times.end,
    maximumAt,
    eveningAt: viewing?.eveningAt,
    centralPhase,
    visibleHere: viewing !== undefined,
    visibleFrom: viewing
      ? undefined
      : (draft.viewpoint ?? getNightViewpoint(day.ephemeris, target, maximumAt)),
    hasDirection: target !== undefined,
    altitudeDeg: roundTo(position.altitudeDeg, 2),
    azimuthDeg: roundTo(position.azimuthDeg, 2) % 360,
    bodies: targets.filter(isBody),
    skyCoordinates: targets.find((candidate): candidate is SkyCoordinates => !isBody(candidate)),
    cardTemplateId: getCardTemplateId(measurements),
    packDate: day.date,
    canAwardNextNight: draft.canAwardNextNight ?? false,
    measurements,
  };
}
