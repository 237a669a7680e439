import { getSnapshotAt, type WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';

import type { FactSnapshot } from './factSnapshots';
import { listChanges } from './listChanges';
import type { TimelineContext } from './timelineInput';

export function buildWeatherWithFactSnapshots(
  weatherSnapshots: WidgetSnapshot[],
  factSnapshots: FactSnapshot[],
  { localizer, snapshotTimes }: TimelineContext,
): WidgetSnapshot[] {
  const factHeading = localizer.t('today.factOfTheDay');
  return listChanges(snapshotTimes, (time) => ({
    weather: getSnapshotAt(weatherSnapshots, time).content,
    fact: getSnapshotAt(factSnapshots, time).content,
  })).map(({ time, state: { weather, fact } }) => {
    // The lock screen has room for the subject of the fact, but not for its teaser.
    const lockScreen = { ...weather.lockScreen, lines: [factHeading, fact.lockScreen.inlineText] };
    return { time, content: { ...weather, lockScreen }, secondaryContent: fact };
  });
}
