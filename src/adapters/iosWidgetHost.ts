import { createWidget, type Widget } from 'expo-widgets';

import { WIDGET_NAMES, type WidgetName } from '@/domain/widgets/widgetSnapshot';
import { renderIosWidget, type IosWidgetProps } from '@/widgets/ios/widgetLayout';

import type { WidgetHost } from './widgetHost';

const widgetsByName = new Map<WidgetName, Widget<IosWidgetProps>>();

/** `UserDefaults` raises a native exception for a value that a property list cannot hold. */
function removeUndefinedValues(props: IosWidgetProps): IosWidgetProps {
  return JSON.parse(JSON.stringify(props));
}

export const iosWidgetHost: WidgetHost = {
  registerWidgets() {
    // `createWidget` stores the layout in the app group, from which the extension reads it.
    for (const name of WIDGET_NAMES) widgetsByName.set(name, createWidget(name, renderIosWidget));
  },

  async publishTimeline(timeline) {
    for (const [name, widget] of widgetsByName) {
      widget.updateTimeline(
        timeline[name].map(({ time, ...props }) => ({
          date: new Date(time),
          props: removeUndefinedValues(props),
        })),
      );
    }
  },
};
