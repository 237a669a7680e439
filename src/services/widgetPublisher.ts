import type { WidgetTimeline } from '@/domain/widgets/widgetSnapshot';

export interface WidgetPublisher {
  /** Replaces the stored timeline and redraws the widgets that the user has added. */
  publishTimeline(timeline: WidgetTimeline): Promise<void>;
}
