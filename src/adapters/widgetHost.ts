import { Platform } from 'react-native';

import type { WidgetContent } from '@/domain/widgets/widgetSnapshot';
import type { WidgetPublisher } from '@/services/widgetPublisher';

export interface WidgetHost extends WidgetPublisher {
  /** Call at start-up. Android displays `getSetupContent()` while no timeline is stored. */
  registerWidgets(getSetupContent: () => WidgetContent): void;
}

/* eslint-disable @typescript-eslint/no-require-imports -- A release bundle omits the other platform's branch and its library. */
export const widgetHost: WidgetHost =
  Platform.OS === 'ios'
    ? require('./iosWidgetHost').iosWidgetHost
    : require('./androidWidgetHost').androidWidgetHost;
