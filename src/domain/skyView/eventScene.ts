import { computeSunPath } from '../sky/daylight';
import { createIntervalAround, listSampleTimes } from '../sky/intervals';
import { getSunPosition, getTargetPosition, type HorizontalPosition } from '../sky/positions';
import type { SkyPlace } from '../sky/skyDay';
import type { SkyEvent } from '../sky/skyEvent';
import { DAY_MS, MINUTE_MS, type EpochMs } from '../time';
import { getDefaultTarget } from './directions';
import { isCalendarEvent } from './eventList';
import { computeSkyScene, type SkyScene } from './skyScene';
import type { ConstellationId } from './starCatalogue';
import { isAboveHorizon } from './starField';

export interface EventScene {
  scene: SkyScene;
  time: EpochMs;
  /** The positions, at least one, that the view must contain. */
  targets: HorizontalPosition[];
}

const SUN_PATH_STEP_MS = 20 * MINUTE_MS;

const CONSTELLATION_IDS_BY_NAME: Partial<Record<string, ConstellationId>> = {
  Orion: 'Ori',
  Leo: 'Leo',
  Cygnus: 'Cyg',
  Pegasus: 'Peg',
};

function computeNoonScene(event: SkyEvent, place: SkyPlace): EventScene {
  const time = computeSunPath(place, event.packDate).transitAt;
  const sunPath = listSampleTimes(createIntervalAround(time, DAY_MS / 2), SUN_PATH_STEP_MS).map(
    (sampleTime) => getSunPosition(place, sampleTime),
  );
  const scene = { ...computeSkyScene(place, time), sunPath: sunPath.filter(isAboveHorizon) };
  return { scene, time, targets: [scene.lightSource] };
}

/**
 * Returns the sky at `time`, from `visibleFrom` if `event` is not visible at `place`.
 * For a calendar event it returns the sky at solar noon, with the Sun's path on that date.
 */
export function computeEventScene(
  event: SkyEvent,
  place: SkyPlace,
  time: EpochMs = event.peak,
): EventScene {
  if (isCalendarEvent(event)) return computeNoonScene(event, place);

  const { bodies, skyCoordinates } = event;
  const viewpoint = event.visibleFrom ?? place;
  const fixedSubjects = skyCoordinates ? [skyCoordinates] : [];
  const scene = computeSkyScene(viewpoint, time, [...bodies, ...fixedSubjects]);
  const targets = [
    ...scene.bodies.filter(({ body }) => bodies.includes(body)),
    ...fixedSubjects.map((subject) => getTargetPosition(subject, viewpoint, time)),
  ];
  return {
    scene: {
      ...scene,
      radiant: event.kind === 'meteorShower' ? targets[0] : undefined,
      subjectConstellationId: CONSTELLATION_IDS_BY_NAME[String(event.measurements.constellation)],
    },
    time,
    targets: targets.length > 0 ? targets : [getDefaultTarget(viewpoint)],
  };
}
