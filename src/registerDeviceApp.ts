import type { ComponentType } from 'react';

import { registerBackgroundTask } from '@/adapters/backgroundTask';
import { syncNativeAppearance } from '@/adapters/nativeAppearance';
import { widgetHost } from '@/adapters/widgetHost';
import { getWidgetPresentation } from '@/usecases/publishWidgetSnapshot';
import { runDailyJob } from '@/usecases/runDailyJob';
import type { Runtime } from '@/usecases/runtime';
import { createNoticeContent } from '@/widgets/timeline/noticeContent';

import { registerApp } from './registerApp';

/**
 * Registers everything that the system can start: the UI, the background task and the widgets.
 * An entry point must call it synchronously, because a headless launch mounts no component.
 */
export function registerDeviceApp(
  runtime: Runtime,
  Root?: ComponentType<{ runtime: Runtime }>,
): void {
  registerApp(runtime, Root);
  syncNativeAppearance(runtime.database.settings);
  registerBackgroundTask(() => runDailyJob(runtime, 'background'));
  widgetHost.registerWidgets(() => createNoticeContent('notSetUp', getWidgetPresentation(runtime)));
}
