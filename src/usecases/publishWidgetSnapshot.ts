import { shallow } from 'zustand/vanilla/shallow';

import type { Place } from '@/domain/place/place';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { findNextEvent, LISTED_DAY_COUNT } from '@/domain/skyView/eventList';
import { addDays, getHourStart, getLocalDate } from '@/domain/time';
import { getTimelineEnd } from '@/domain/widgets/snapshotTimes';
import { buildWidgetTimeline } from '@/widgets/timeline/buildWidgetTimeline';
import type { Presentation } from '@/widgets/timeline/timelineInput';

import { getLocalizer, type Runtime } from './runtime';
import { getEventCache } from './skyEventCache';

/** The values from which each runtime built its last published timeline. */
const publishedDependencies = new WeakMap<Runtime, object>();

export function getWidgetPresentation(runtime: Runtime): Presentation {
  const { appearance, kidsMode, strongContrast } = runtime.database.settings.getState();
  const display = runtime.services.displayProvider.getState();
  return {
    localizer: getLocalizer(runtime),
    appearance,
    kidsMode,
    isStrongContrast: strongContrast || display.isStrongContrast,
  };
}

/** Computes one date in each task, up to the first notable event that outlasts the timeline. */
async function findTimelineEvents({ services }: Runtime, place: Place): Promise<SkyEvent[]> {
  const cache = getEventCache(place);
  const now = services.clock.getTime();
  const endTime = getTimelineEnd(now, place.timezone);
  // The night that began yesterday may not have ended.
  const startDate = addDays(getLocalDate(now, place.timezone), -1);

  let events: SkyEvent[] = [];
  for (let dayCount = 1; dayCount <= LISTED_DAY_COUNT + 1; dayCount += 1) {
    await services.yieldToEventLoop();
    cache.computeNextDate(startDate, dayCount);
    events = cache.readEvents(startDate, dayCount) ?? [];
    const nextEvent = findNextEvent(events, endTime);
    if (nextEvent && nextEvent.significance !== 'routine') break;
  }
  return events;
}

/** Publishes the widgets' timeline, unless the stored state and the hour are unchanged. */
export async function publishWidgetSnapshot(runtime: Runtime): Promise<void> {
  const { database, services } = runtime;
  const place = database.place.getState();
  const skyEvents = place ? await findTimelineEvents(runtime, place) : [];
  await services.yieldToEventLoop();
  // After a change of place, the job for the new place publishes.
  if (database.place.getState()?.id !== place?.id) return;

  const now = services.clock.getTime();
  const state = {
    ...getWidgetPresentation(runtime),
    place,
    forecast: database.forecast.getState(),
    packHistory: database.packHistory.getState(),
    album: database.album.getState(),
  };
  const dependencies = { ...state, hourStart: place && getHourStart(now, place.timezone) };
  if (shallow(publishedDependencies.get(runtime), dependencies)) return;

  const timeline = buildWidgetTimeline({ ...state, now, skyEvents });
  publishedDependencies.set(runtime, dependencies);
  await services.widgetPublisher.publishTimeline(timeline).catch((error) => {
    publishedDependencies.delete(runtime);
    throw error;
  });
}
