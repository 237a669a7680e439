import { WIDGET_NAMES } from '@/domain/widgets/widgetSnapshot';
import type { WidgetPublisher } from '@/services/widgetPublisher';

/**
 * Widgets select their snapshot by the system clock. Adding `getOffsetMs()`, the system time minus
 * the dev clock's time, makes them display the same hour as the app.
 */
export function createDevWidgetPublisher(
  publisher: WidgetPublisher,
  getOffsetMs: () => number,
): WidgetPublisher {
  return {
    publishTimeline(timeline) {
      const offsetMs = getOffsetMs();
      const shiftedTimeline = { ...timeline };
      for (const name of WIDGET_NAMES) {
        shiftedTimeline[name] = timeline[name].map((snapshot) => ({
          ...snapshot,
          time: snapshot.time + offsetMs,
        }));
      }
      return publisher.publishTimeline(shiftedTimeline);
    },
  };
}
